"""A long Schemathesis run: `python -m tests.fuzzing [options of schemathesis run]`."""

import logging
import sys
import tempfile
from pathlib import Path

from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.fake_providers import FakeProviderFactory
from dev.fakes import FakeSmsGateway, FixedClock
from dev.settings import create_dev_settings
from kaizhang.app import create_app
from kaizhang.core.logs import configure_logging
from kaizhang.events.bus import EventBus
from kaizhang.runtime import Services
from tests.conftest import START_TIME
from tests.fuzzing.runner import run_schemathesis
from tests.support.api_client import ApiClient


def main():
    configure_logging(logging.ERROR)
    clock = FixedClock(START_TIME)
    services = Services(clock, FakeSmsGateway(), FakeProviderFactory(clock), EventBus(), None)
    with create_temporary_database() as database_url, tempfile.TemporaryDirectory() as upload_directory:
        app = create_app(create_dev_settings(database_url, Path(upload_directory)), services)
        return run_schemathesis(app, ApiClient.register(TestClient(app), app.state.runtime), sys.argv[1:])


if __name__ == "__main__":
    sys.exit(main())
