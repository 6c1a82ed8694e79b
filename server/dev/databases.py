"""Creates, migrates and drops the databases of development and tests."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from kaizhang.core.database import create_database_engine

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_SERVER_URL = "mysql+pymysql://root@127.0.0.1:3306"
DEFAULT_DATABASE_NAME = "kaizhang_dev"


def get_dev_database_url() -> str:
    url = os.environ.get("DATABASE_URL", DEFAULT_SERVER_URL)
    return replace_database_name(url, make_url(url).database or DEFAULT_DATABASE_NAME)


def replace_database_name(url: str, database_name: str) -> str:
    return make_url(url).set(database=database_name).render_as_string(hide_password=False)


def _execute_database_statement(url: str, statement_prefix: str) -> None:
    """Run `statement_prefix` followed by the quoted name of the database in `url`."""
    engine = create_database_engine(replace_database_name(url, ""))
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(str(make_url(url).database))
    with engine.connect() as connection:
        connection.exec_driver_sql(f"{statement_prefix} {quoted_name}")
    engine.dispose()


def _create_alembic_config(url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": url})


def prepare_database(url: str, revision: str = "head") -> None:
    _execute_database_statement(url, "CREATE DATABASE IF NOT EXISTS")
    command.upgrade(_create_alembic_config(url), revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the address of a new, migrated database on the dev database's server, and drop it afterwards."""
    url = replace_database_name(get_dev_database_url(), f"kaizhang_test_{secrets.token_hex(6)}")
    try:
        prepare_database(url, revision)
        yield url
    finally:
        _execute_database_statement(url, "DROP DATABASE IF EXISTS")
