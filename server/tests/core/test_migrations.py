from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database, prepare_database
from dev.settings import create_dev_settings
from kaizhang.app import create_app
from kaizhang.audit.stores import audit_store
from kaizhang.core.database import create_database_engine
from kaizhang.features import METADATA
from tests.support.api_client import ApiClient, pick_fields
from tests.support.reports import get_report

RELEASED_STORE_SCRIPT = Path(__file__).with_name("store_at_revision_0001.sql")
RELEASED_STORE_OWNER_PHONE = "13007013566"


@pytest.fixture(scope="module")
def upgraded_database_url():
    with create_temporary_database("0001") as url:
        engine = create_database_engine(url)
        with engine.begin() as connection:
            connection.exec_driver_sql("SET foreign_key_checks = 0")
            for statement in RELEASED_STORE_SCRIPT.read_text(encoding="utf-8").split(";\n")[:-1]:
                connection.exec_driver_sql(statement)
        engine.dispose()
        prepare_database(url)
        yield url


@pytest.fixture
def upgraded_owner(upgraded_database_url, services, tmp_path):
    app = create_app(create_dev_settings(upgraded_database_url, tmp_path), services)
    yield ApiClient.sign_in(TestClient(app), app.state.runtime, RELEASED_STORE_OWNER_PHONE)
    app.state.runtime.engine.dispose()


def test_migrations_produce_the_schema_of_the_models(runtime):
    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), METADATA) == []


def test_upgraded_store_passes_the_audit(upgraded_owner):
    assert audit_store(upgraded_owner.runtime.engine, upgraded_owner.store_id) == []


def test_upgraded_store_finds_its_member_by_the_middle_of_the_name(upgraded_owner):
    (member,) = upgraded_owner.get("/members", search="小")["items"]

    assert pick_fields(member, "name", "balanceCents", "remainingVisits") == ("王小明", 10000, 10)


def test_upgraded_store_reports_its_top_product(upgraded_owner):
    (product,) = get_report(upgraded_owner)["topProducts"]

    assert pick_fields(product, "name", "qty", "amountCents") == ("苹果", "2", 2000)
