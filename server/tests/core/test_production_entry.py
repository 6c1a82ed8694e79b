import pytest
from cryptography.fernet import Fernet
from fastapi.testclient import TestClient
from pydantic import ValidationError

from kaizhang.main import create_production_app
from tests.support.api_client import generate_phone
from tests.support.webhook_receiver import run_webhook_receiver

REQUIRED_SETTINGS = ["DATABASE_URL", "TOKEN_SECRET", "CREDENTIAL_KEYS", "SMS_WEBHOOK_URL", "SMS_WEBHOOK_SECRET"]


@pytest.fixture(autouse=True)
def webhook_requests(monkeypatch, database_url, tmp_path):
    """Sets a complete production environment, whose SMS webhook is a loopback receiver."""
    with run_webhook_receiver() as (url, requests):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("TOKEN_SECRET", Fernet.generate_key().decode())
        monkeypatch.setenv("CREDENTIAL_KEYS", f"{Fernet.generate_key().decode()},{Fernet.generate_key().decode()}")
        monkeypatch.setenv("UPLOAD_DIRECTORY", str(tmp_path))
        monkeypatch.setenv("SMS_WEBHOOK_URL", url)
        monkeypatch.setenv("SMS_WEBHOOK_SECRET", "whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw")
        yield requests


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
        ("CREDENTIAL_KEYS", "secret"),
        ("SMS_WEBHOOK_SECRET", "whsec_c2hvcnQ="),
        ("SMS_WEBHOOK_URL", "http://sms.invalid/send"),
    ],
)
def test_weak_setting_prevents_the_start(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()
