"""The dev entry: `python -m dev`. Reads PORT, HOST, DATABASE_URL and REDIS_URL."""

import argparse
import logging
import os
import signal
import sys
import tempfile
from contextlib import ExitStack
from pathlib import Path

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.app import create_dev_app
from dev.databases import SERVER_DIRECTORY, create_temporary_database, get_dev_database_url, prepare_database
from dev.demo.loader import load_demo_data
from dev.settings import create_dev_settings
from kaizhang.core.logs import configure_logging
from kaizhang.settings import Settings


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the API with fake services.")
    parser.add_argument("--no-demo-data", action="store_true", help="do not load the demo stores")
    parser.add_argument("--temporary-database", action="store_true", help="use a new database and drop it on exit")
    return parser.parse_args()


def _prepare_storage(cleanup: ExitStack, *, is_temporary: bool) -> Settings:
    if is_temporary:
        database_url = cleanup.enter_context(create_temporary_database())
        return create_dev_settings(database_url, Path(cleanup.enter_context(tempfile.TemporaryDirectory())))
    prepare_database(get_dev_database_url())
    return create_dev_settings(get_dev_database_url(), SERVER_DIRECTORY / "var" / "uploads")


def run_dev_server() -> None:
    arguments = _parse_arguments()
    configure_logging(logging.WARNING)
    # uvicorn raises SIGTERM again after its shutdown; the default action would skip the cleanup below.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with ExitStack() as cleanup:
        try:
            settings = _prepare_storage(cleanup, is_temporary=arguments.temporary_database)
        except OperationalError as error:
            url = make_url(get_dev_database_url())
            sys.exit(f"Cannot use MySQL at {url}: {error.orig}. Start it, or set DATABASE_URL.")
        if not arguments.no_demo_data:
            load_demo_data(settings)
        host, port = os.environ.get("HOST", "127.0.0.1"), int(os.environ.get("PORT", "8000"))
        uvicorn.run(create_dev_app(settings), host=host, port=port, access_log=False, timeout_graceful_shutdown=2)


if __name__ == "__main__":
    run_dev_server()
