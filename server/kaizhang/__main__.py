"""The production entry: `python -m kaizhang`. Checks the settings and the schema, then starts the workers."""

import sys
from pathlib import Path

import uvicorn
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, DBAPIError

from kaizhang.core.database import create_database_engine
from kaizhang.core.logs import configure_logging
from kaizhang.main import ProductionSettings, set_process_time_zone

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# A phone sends one message, its token. uvicorn's default lets a client that is not signed in send 16 MB.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Above the app's 15 s request timeout, so that every request that a phone still waits for can finish.
SHUTDOWN_TIMEOUT_SECONDS = 20
# Above the usual 60 s of proxies, which would otherwise send a request on a connection that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# uvloop accepts one connection in each iteration, which makes new clients of a saturated worker wait for seconds.
EVENT_LOOP = "asyncio"


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        names_and_messages = [
            (problem["loc"][0] if problem["loc"] else "settings", problem["msg"]) for problem in error.errors()
        ]
        sys.exit("\n".join(f"{str(name).upper()}: {message}" for name, message in names_and_messages))


def read_schema_revision(settings: ProductionSettings) -> str | None:
    try:
        engine = create_database_engine(settings.database_url, 1, settings.database_timeout_seconds)
        with engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except ArgumentError:
        sys.exit("DATABASE_URL: must have the form mysql+pymysql://user:password@host:port/name")
    except DBAPIError as error:
        sys.exit(f"DATABASE_URL: {error.orig}")
    engine.dispose()
    return revision


def check_schema_revision(revision: str | None) -> None:
    """An unknown revision is a later release's, which this one must run on during an upgrade."""
    migrations = ScriptDirectory(MIGRATIONS_DIRECTORY)
    earlier_revisions = {
        None,
        *(migration.revision for migration in migrations.walk_revisions() if not migration.is_head),
    }
    if revision in earlier_revisions:
        sys.exit(f"The schema is at revision {revision}, not {migrations.get_current_head()}: run alembic upgrade head")


def run_server() -> None:
    set_process_time_zone()
    settings = load_settings()
    check_schema_revision(read_schema_revision(settings))
    configure_logging()
    uvicorn.run(
        "kaizhang.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        loop=EVENT_LOOP,
        log_config=None,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


if __name__ == "__main__":
    run_server()
