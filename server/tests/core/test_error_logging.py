import io
import logging

import pytest
from sqlalchemy import text, update

from kaizhang.core.logs import RequestLogFormatter, redact_secrets
from kaizhang.core.schemas import ErrorOutput
from kaizhang.staff.models import Staff
from tests.support.api_client import get_error


@pytest.fixture
def log_output():
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(RequestLogFormatter())
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


@pytest.fixture
def request_with_fault(owner, clock, monkeypatch):
    """Return a function that sends a request during which `cause_fault` runs."""

    def send_request(cause_fault):
        monkeypatch.setattr(clock, "now", cause_fault)
        return owner.request("GET", "/auth/session")

    return send_request


def execute_statement(runtime, statement):
    with runtime.engine.begin() as connection:
        connection.execute(statement)


def test_unexpected_exception_has_the_error_body(request_with_fault):
    response = request_with_fault(lambda: 1 / 0)

    assert get_error(response) == (500, "internal_error")
    assert response.json()["details"] == {"requestId": response.headers["X-Request-Id"]}


def test_unexpected_exception_is_logged_with_the_request_id(request_with_fault, log_output):
    response = request_with_fault(lambda: 1 / 0)

    assert f"ERROR [{response.headers['X-Request-Id']}]" in log_output.getvalue()
    assert "ZeroDivisionError" in log_output.getvalue()


def test_permanent_database_error_does_not_ask_for_a_retry(request_with_fault, runtime):
    response = request_with_fault(lambda: execute_statement(runtime, text("SELECT missing_column FROM stores")))

    assert get_error(response) == (500, "internal_error")


def test_duplicate_entry_is_logged_without_the_phone(owner, clerk, request_with_fault, runtime, log_output):
    statement = update(Staff).where(Staff.phone == clerk.staff["phone"]).values(active_phone=owner.staff["phone"])

    request_with_fault(lambda: execute_statement(runtime, statement))

    assert "Duplicate entry [redacted] for key" in log_output.getvalue()
    assert owner.staff["phone"] not in log_output.getvalue()


def test_validation_error_is_logged_without_its_input(request_with_fault, log_output):
    key = "k" * 32

    request_with_fault(lambda: ErrorOutput.model_validate({"apiV3Key": key}))

    assert "Field required" in log_output.getvalue()
    assert "kkkk" not in log_output.getvalue()


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("GET '/members/13800138000' 422", "GET '/members/138****8000' 422"),
        ("会员+8613800138000欠款", "会员+86138****8000欠款"),
        ("auth_code=134567890123456789&", "auth_code=[redacted]&"),
        ("WebSocket /events?token=eyJhbGciOiJIUzI1NiJ9.e30.c2ln", "WebSocket /events?token=[redacted]"),
        ("key -----BEGIN PRIVATE KEY-----\nMIIE\n-----END PRIVATE KEY----- failed", "key [redacted] failed"),
        ("Incorrect string value: '482913' for column 'a'", "Incorrect string value: [redacted] for column 'a'"),
        ("syntax to use near '482913)' at line 1", "syntax to use near [redacted] at line 1"),
        ("order_number=13800138000A1234567890123456B0", "order_number=13800138000A1234567890123456B0"),
    ],
)
def test_secret_is_redacted(message, expected):
    assert redact_secrets(message) == expected
