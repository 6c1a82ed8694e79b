"""Alembic's entry. Migrations only go forward: MySQL cannot roll DDL back, so recovery is from a backup."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from kaizhang.core.database import create_database_engine
from kaizhang.core.models import BinaryUuid, UtcDateTime
from kaizhang.features import METADATA


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write our column types as their database types, so that a migration does not import application code."""
    if isinstance(item, BinaryUuid):
        return "sa.BINARY(16)"
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=METADATA, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
