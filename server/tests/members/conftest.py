import pytest

from tests.support.members import add_member


@pytest.fixture
def member(owner):
    return add_member(owner)
