import time

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from kaizhang.__main__ import check_schema_revision, load_settings, read_schema_revision
from kaizhang.main import create_production_app
from tests.support.api_client import generate_phone
from tests.support.production_server import build_production_environment
from tests.support.server_process import find_free_port
from tests.support.webhook_receiver import run_webhook_receiver

REQUIRED_SETTINGS = ["DATABASE_URL", "TOKEN_SECRET", "CREDENTIAL_KEYS", "SMS_WEBHOOK_URL", "SMS_WEBHOOK_SECRET"]


@pytest.fixture(autouse=True)
def webhook_requests(monkeypatch, database_url, tmp_path):
    """Sets a complete production environment, whose SMS webhook is a loopback receiver."""
    with run_webhook_receiver() as (url, requests):
        for name, value in build_production_environment(database_url, tmp_path, url).items():
            monkeypatch.setenv(name, value)
        monkeypatch.setenv("TZ", "UTC")
        time.tzset()
        yield requests
    monkeypatch.undo()
    time.tzset()


def test_code_sent_to_the_webhook_signs_in(webhook_requests):
    http, phone = TestClient(create_production_app()), generate_phone()
    http.post("/auth/sms/request", json={"phone": phone})

    response = http.post("/auth/sms/verify", json={"phone": phone, "code": webhook_requests[0][1]["code"]})

    assert response.json()["isNew"] is True


@pytest.mark.parametrize("path", ["/dev/logins", "/dev/sms/13800138000"])
def test_dev_routes_are_absent(path):
    assert TestClient(create_production_app()).get(path).json()["message"] == "Not Found"


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_prevents_the_start(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", "secret"),
        ("TOKEN_SECRET", "ab" * 32),
        ("SECONDARY_TOKEN_SECRET", "secret"),
        ("CREDENTIAL_KEYS", "secret"),
        ("UPLOAD_DIRECTORY", ""),
        ("UPLOAD_DIRECTORY", "missing-directory"),
        ("SMS_WEBHOOK_SECRET", "whsec_c2hvcnQ="),
        ("SMS_WEBHOOK_URL", "http://sms.invalid/send"),
    ],
)
def test_weak_setting_prevents_the_start(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


def test_refused_settings_are_named_without_their_values(monkeypatch):
    monkeypatch.setenv("TOKEN_SECRET", "hunter2")
    monkeypatch.delenv("SMS_WEBHOOK_URL")

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert exit_info.value.code.splitlines() == [
        "TOKEN_SECRET: Value error, must be a random string of at least 32 characters",
        "SMS_WEBHOOK_URL: Field required",
    ]


def test_several_workers_require_redis(monkeypatch):
    monkeypatch.setenv("WORKER_COUNT", "2")
    monkeypatch.delenv("REDIS_URL", raising=False)

    with pytest.raises(SystemExit, match="REDIS_URL is required"):
        load_settings()


def test_unreachable_database_prevents_the_start(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"mysql+pymysql://root@127.0.0.1:{find_free_port()}/kaizhang")

    with pytest.raises(SystemExit, match=r"DATABASE_URL: .*Can't connect"):
        read_schema_revision(load_settings())


def test_unmigrated_database_prevents_the_start():
    with pytest.raises(SystemExit, match="alembic upgrade head"):
        check_schema_revision(None)


def test_schema_of_a_later_release_is_accepted():
    assert check_schema_revision("9999") is None


def test_local_time_is_beijing_time_whatever_the_hosts_zone():
    create_production_app()

    assert time.strftime("%Y-%m-%d %H:%M", time.localtime(0)) == "1970-01-01 08:00"
