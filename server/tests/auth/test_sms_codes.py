from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from kaizhang.auth.errors import SmsUnavailableError
from kaizhang.auth.models import SmsCode
from tests.support.api_client import generate_phone, get_error
from tests.support.concurrency import run_concurrently


def request_code(http, phone):
    return http.post("/auth/sms/request", json={"phone": phone})


def verify_code(http, phone, code):
    return http.post("/auth/sms/verify", json={"phone": phone, "code": code})


@pytest.fixture
def code(http, phone, sms_gateway):
    request_code(http, phone)
    return sms_gateway.last_code_by_phone[phone]


def test_new_number_signs_in_without_staff(http, phone, code):
    body = verify_code(http, phone, code).json()

    assert (body["isNew"], body["staff"]) == (True, None)


def test_known_number_signs_in_as_its_staff_member(http, owner, sms_gateway):
    phone = owner.staff["phone"]
    request_code(http, phone)

    body = verify_code(http, phone, sms_gateway.last_code_by_phone[phone]).json()

    assert (body["isNew"], body["staff"]["id"]) == (False, owner.staff["id"])


def test_wrong_code_is_refused(http, phone, code):
    assert get_error(verify_code(http, phone, "wrong")) == (422, "wrong_sms_code")


def test_code_is_single_use(http, phone, code):
    verify_code(http, phone, code)

    assert get_error(verify_code(http, phone, code)) == (422, "sms_code_expired")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(299, 200), (300, 422)])
def test_code_lasts_five_minutes(http, phone, code, clock, elapsed_seconds, expected_status):
    clock.advance(timedelta(seconds=elapsed_seconds))

    assert verify_code(http, phone, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(http, phone, code, wrong_attempt_count, expected_status):
    run_concurrently([lambda: verify_code(http, phone, "wrong")] * wrong_attempt_count)

    assert verify_code(http, phone, code).status_code == expected_status


def test_resend_invalidates_the_previous_code(http, phone, code, clock):
    clock.advance(timedelta(minutes=1))
    request_code(http, phone)

    assert get_error(verify_code(http, phone, code)) == (422, "wrong_sms_code")


def test_code_is_not_stored_as_text(runtime, phone, code):
    with runtime.session_factory() as session:
        stored = session.scalar(select(SmsCode.code_hash).where(SmsCode.phone == phone))

    assert code.encode() not in stored


@pytest.mark.parametrize(
    ("allowed_count", "interval_seconds", "expected_retry_seconds"),
    [(1, 20, 40), (5, 60, 3300), (10, 3600, 50400)],
)
def test_phone_limits(http, phone, clock, allowed_count, interval_seconds, expected_retry_seconds):
    for _ in range(allowed_count):
        assert request_code(http, phone).status_code == 200
        clock.advance(timedelta(seconds=interval_seconds))

    response = request_code(http, phone)

    assert (response.status_code, response.json()["details"]) == (429, {"retryAfterSeconds": expected_retry_seconds})


def test_concurrent_requests_send_one_code(http, phone):
    responses = run_concurrently([lambda: request_code(http, phone)] * 6)

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429, 429, 429]


def test_address_limit_spans_phones(http, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "sms_hourly_limit_per_address", 2)

    assert [request_code(http, generate_phone()).status_code for _ in range(3)] == [200, 200, 429]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:2::1", "2001:db8:0:3::1", 200),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("192.0.2.2", "192.0.2.3", 200),
    ],
)
def test_address_limit_applies_per_subscriber(
    shared_app, runtime, monkeypatch, first_host, second_host, expected_status
):
    monkeypatch.setattr(runtime.settings, "sms_hourly_limit_per_address", 1)
    request_code(TestClient(shared_app, client=(first_host, 50000)), generate_phone())

    response = request_code(TestClient(shared_app, client=(second_host, 50000)), generate_phone())

    assert response.status_code == expected_status


def test_forwarded_host_that_is_not_an_address_is_accepted(shared_app, runtime, phone):
    assert request_code(TestClient(shared_app, client=("x" * 100, 50000)), phone).status_code == 200


def test_failed_delivery_can_be_retried_at_once(http, phone, sms_gateway, monkeypatch):
    def fail_delivery(*_):
        raise SmsUnavailableError("The SMS webhook failed")

    with monkeypatch.context() as patch:
        patch.setattr(sms_gateway, "send_code", fail_delivery)
        failed = request_code(http, phone)

    assert (failed.status_code, request_code(http, phone).status_code) == (503, 200)
