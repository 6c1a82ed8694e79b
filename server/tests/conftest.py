"""Each test process migrates one database. Each test registers its own store in it."""

from contextlib import nullcontext
from datetime import datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from dev.fake_providers import FakeProviderFactory
from dev.fakes import FakeSmsGateway, FixedClock, LoggingMailer
from dev.settings import create_dev_settings
from kaizhang.app import create_app
from kaizhang.core.clock import STORE_TIME_ZONE
from kaizhang.events.bus import EventBus
from kaizhang.runtime import Services
from tests.support.api_client import ApiClient
from tests.support.members import create_member

START_TIME = datetime(2027, 1, 10, 12, 0, tzinfo=STORE_TIME_ZONE)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def clock():
    return FixedClock(START_TIME)


@pytest.fixture
def sms_gateway():
    return FakeSmsGateway()


@pytest.fixture
def payment_providers(clock):
    return FakeProviderFactory(clock)


@pytest.fixture
def mailer():
    return LoggingMailer()


@pytest.fixture
def services(clock, sms_gateway, payment_providers, mailer):
    return Services(clock, sms_gateway, payment_providers, EventBus(), mailer)


@pytest.fixture(scope="session")
def shared_app(database_url, tmp_path_factory):
    """Built once, because routes, connections and compiled statements are slow to create."""
    clock = FixedClock(START_TIME)
    services = Services(clock, FakeSmsGateway(), FakeProviderFactory(clock), EventBus(), None)
    app = create_app(create_dev_settings(database_url, tmp_path_factory.mktemp("uploads")), services)
    # An asyncio semaphore belongs to one event loop, and each request of the test client has its own. Without it the
    # store lock alone orders concurrent requests, as it does between server processes.
    app.state.runtime.queue_write = lambda _store_id: nullcontext()
    app.state.runtime.queue_read = lambda _store_id: nullcontext()
    yield app
    app.state.runtime.engine.dispose()


@pytest.fixture
def runtime(shared_app, services, monkeypatch):
    monkeypatch.setattr(shared_app.state.runtime, "services", services)
    return shared_app.state.runtime


@pytest.fixture
def http(shared_app, runtime):
    """A client without a token. The scheduler does not run: a test calls a job with `runtime`."""
    return TestClient(shared_app)


@pytest.fixture
def owner(http, runtime):
    return ApiClient.register(http, runtime)


@pytest.fixture
def clerk(owner):
    """A clerk of `owner`'s store without any permission."""
    return owner.create_clerk()


@pytest.fixture
def other_owner(http, runtime):
    return ApiClient.register(http, runtime, name="隔壁小店")


@pytest.fixture
def member(owner):
    return create_member(owner)
