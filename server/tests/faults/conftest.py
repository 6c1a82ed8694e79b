import pytest

from dev.databases import create_temporary_database


@pytest.fixture(scope="session")
def production_database_url():
    """A database apart from the other tests' one, whose open payments the production entry's jobs must not query."""
    with create_temporary_database() as url:
        yield url
