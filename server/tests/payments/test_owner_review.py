from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from tests.support.payments import UNREACHABLE_CODE, get_payment_order, scan_code


@pytest.fixture
def overdue_payment(owner, clock):
    payment = scan_code(owner, UNREACHABLE_CODE)
    clock.advance(timedelta(minutes=10))
    return payment


def list_order_numbers(client):
    return [payment["providerOrderNumber"] for payment in client.get("/payments/unresolved")["items"]]


def request_closure(client, payment, reason="商户平台查无此单"):
    return client.request("POST", f"/payments/{payment['id']}/close", {"reason": reason})


def test_payment_is_listed_once_it_has_been_unresolved_for_10_minutes(owner, clock):
    scan_code(owner)
    payment = scan_code(owner, UNREACHABLE_CODE)

    clock.advance(timedelta(minutes=9, seconds=59))
    earlier_numbers = list_order_numbers(owner)
    clock.advance(timedelta(seconds=1))

    assert (earlier_numbers, list_order_numbers(owner)) == ([], [payment["providerOrderNumber"]])


def test_list_omits_other_stores(other_owner, overdue_payment):
    assert list_order_numbers(other_owner) == []


def test_closing_fails_the_payment_and_removes_it_from_the_list(owner, overdue_payment):
    payment = request_closure(owner, overdue_payment).json()

    assert (payment["status"], payment["errorCode"]) == ("failed", "closed_by_owner")
    assert get_payment_order(owner, payment)["dueCents"] == 1250
    assert list_order_numbers(owner) == []


def test_order_shows_the_reason_for_closing(owner, overdue_payment):
    payment = request_closure(owner, overdue_payment).json()

    assert get_payment_order(owner, payment)["payments"][0]["closeReason"] == "商户平台查无此单"


def test_repeated_closing_returns_the_same_payment(owner, overdue_payment):
    assert request_closure(owner, overdue_payment).json() == request_closure(owner, overdue_payment).json()


def test_closing_requires_a_reason(owner, overdue_payment):
    assert get_error(request_closure(owner, overdue_payment, reason=" ")) == (422, "invalid_input")


def test_recent_payment_cannot_be_closed(owner):
    assert get_error(request_closure(owner, scan_code(owner, UNREACHABLE_CODE))) == (409, "payment_not_closable")


def test_succeeded_payment_cannot_be_closed(owner, clock):
    payment = scan_code(owner)
    clock.advance(timedelta(minutes=10))

    assert get_error(request_closure(owner, payment)) == (409, "payment_not_closable")


def test_clerk_can_neither_list_nor_close(clerk, overdue_payment):
    responses = [clerk.request("GET", "/payments/unresolved"), request_closure(clerk, overdue_payment)]

    assert [response.status_code for response in responses] == [403, 403]
