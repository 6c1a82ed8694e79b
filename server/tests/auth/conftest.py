import secrets
from ipaddress import IPv4Address

import pytest
from fastapi.testclient import TestClient

from tests.support.api_client import generate_phone


@pytest.fixture
def phone():
    return generate_phone()


@pytest.fixture
def http(shared_app, runtime):
    """Each test has its own client address, so that tests do not share the per-address limit."""
    return TestClient(shared_app, client=(str(IPv4Address("10.0.0.0") + secrets.randbits(24)), 50000))
