import pytest

from tests.support.orders import create_member


@pytest.fixture
def member(owner):
    return create_member(owner)
