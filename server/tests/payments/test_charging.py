"""POST /orders/{id}/payments, with the fake providers."""

import pytest

from tests.support.api_client import get_error
from tests.support.concurrency import run_concurrently
from tests.support.payments import (
    FAILING_CODE,
    UNCONFIRMED_CODE,
    UNREACHABLE_CODE,
    build_scan,
    create_pending_order,
    get_payment_order,
    request_payment,
    scan_code,
)


@pytest.fixture
def wechat_trades(payment_providers):
    return payment_providers.providers["wechat"].trades


@pytest.mark.parametrize(
    ("method", "code"),
    [
        ("wechat", "100061098828009400"),
        ("wechat", "１５００ ６１０９ ８８２８ ００９４ ００"),
        ("alipay", "2576344382566430"),
        ("alipay", "307634438256643900000000"),
        ("bestpay", "515665002854886970"),
    ],
)
def test_successful_charge_pays_the_order(owner, method, code):
    payment = scan_code(owner, code, method=method)

    assert (payment["status"], payment["errorCode"]) == ("succeeded", None)
    assert payment["providerTxnId"]
    assert get_payment_order(owner, payment)["status"] == "paid"


@pytest.mark.parametrize(
    ("code", "expected_error"),
    [
        (None, "unsupported_payment_code"),
        ("6901234500018", "unsupported_payment_code"),
        ("160061098828009400", "unsupported_payment_code"),
        ("13006109882800940", "unsupported_payment_code"),
        ("2576344382566430", "payment_code_mismatch"),
    ],
)
def test_code_of_another_format_is_refused_and_stores_nothing(owner, code, expected_error):
    order = create_pending_order(owner)

    response = request_payment(owner, order, build_scan(order, code))

    assert get_error(response) == (422, expected_error)
    assert owner.get(f"/orders/{order['id']}")["payments"] == []


def test_failed_charge_leaves_the_whole_amount_due(owner):
    payment = scan_code(owner, FAILING_CODE)

    order = get_payment_order(owner, payment)
    assert (payment["status"], payment["errorCode"]) == ("failed", "insufficient_funds")
    assert (order["status"], order["dueCents"]) == ("pending", 1250)


def test_unreachable_provider_leaves_the_payment_pending_with_an_error(owner):
    payment = scan_code(owner, UNREACHABLE_CODE)

    assert (payment["status"], payment["errorCode"]) == ("pending", "provider_unreachable")
    assert get_payment_order(owner, payment)["status"] == "pending"


def test_cash_is_refused_while_a_charge_covers_the_amount(owner):
    order = create_pending_order(owner)
    scan_code(owner, UNCONFIRMED_CODE, order)

    response = request_payment(owner, order, {"method": "cash", "amountCents": 1250})

    assert get_error(response) == (409, "payment_exceeds_due")


def test_scan_pays_the_remainder_of_a_split(owner):
    order = create_pending_order(owner)
    cash = owner.post(f"/orders/{order['id']}/payments", {"method": "cash", "amountCents": 250, "receivedCents": 500})

    payment = scan_code(owner, order=order, amountCents=1000)

    assert (cash["status"], cash["changeCents"]) == ("succeeded", 250)
    assert get_payment_order(owner, payment)["status"] == "paid"


def test_top_up_is_credited_when_its_charge_succeeds(owner):
    member = owner.post("/members", {"name": "王芳", "phone": "13800001234"})
    client_ref = "7f3a9c21-0000-4000-8000-000000000001"
    order = owner.post(
        "/orders", {"clientRef": client_ref, "kind": "topup", "memberId": member["id"], "amountCents": 10000}
    )

    scan_code(owner, order=order)

    assert owner.get(f"/members/{member['id']}")["balanceCents"] == 10000


def test_concurrent_repeats_of_one_request_charge_once(owner, wechat_trades):
    order = create_pending_order(owner)
    body = build_scan(order)

    responses = run_concurrently([lambda: request_payment(owner, order, body)] * 6)

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(wechat_trades) == 1


def test_repeated_cash_payment_is_recorded_once(owner):
    order = create_pending_order(owner)
    body = build_scan(order, None, method="cash", amountCents=500)

    payments = [request_payment(owner, order, body).json() for _ in range(2)]

    assert payments[0] == payments[1]
    assert get_payment_order(owner, payments[0])["dueCents"] == 750


def test_client_ref_with_another_code_is_refused(owner):
    order = create_pending_order(owner)
    body = build_scan(order, FAILING_CODE)
    request_payment(owner, order, body)

    response = request_payment(owner, order, body | {"code": UNCONFIRMED_CODE})

    assert get_error(response) == (409, "client_ref_reused")


def test_another_store_cannot_pay_the_order(owner, other_owner, wechat_trades):
    order = create_pending_order(owner)

    assert get_error(request_payment(other_owner, order, build_scan(order))) == (404, "not_found")
    assert wechat_trades == {}


@pytest.mark.parametrize(("http_method", "suffix"), [("GET", ""), ("POST", "/cancel"), ("POST", "/close")])
def test_another_store_cannot_reach_the_payment(owner, other_owner, http_method, suffix):
    payment = scan_code(owner, UNCONFIRMED_CODE)

    response = other_owner.request(http_method, f"/payments/{payment['id']}{suffix}", {"reason": "已核对"})

    assert get_error(response) == (404, "not_found")
