"""Faults that integrators of WeChat Pay and Alipay have reported, replayed through the API and the real adapters."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.payments.gateways import alipay, wechat
from tests.payments.merchant import request_account
from tests.support.api_client import get_error
from tests.support.concurrency import run_concurrently
from tests.support.payments import (
    build_scan,
    cancel_payment,
    create_pending_order,
    get_payment_order,
    get_stored_payment,
    poll_payment,
    request_payment,
)

ONE_MINUTE = timedelta(seconds=60)


def test_http_202_is_polled_until_it_succeeds(owner, wechat_merchant):
    payment = wechat_merchant.scan_code(trade_state="paying")
    wechat_merchant.gateway.enter_password()

    assert payment["status"] == "user_paying"
    assert poll_payment(owner, payment)["status"] == "succeeded"


def test_refused_reverse_is_repeated_until_it_is_accepted(owner, run_job_after, wechat_merchant, wechat_gateway):
    payment = wechat_merchant.scan_code(trade_state="paying")
    wechat_gateway.script_reply("cancel", wechat.build_error("USERPAYING", 403))

    run_job_after(seconds=60)
    earlier_status = get_stored_payment(owner, payment)["status"]
    run_job_after(seconds=5)

    assert (earlier_status, get_stored_payment(owner, payment)["status"]) == ("pending", "failed")


def test_payment_after_a_refused_reverse_is_returned(owner, run_job_after, wechat_merchant, wechat_gateway):
    payment = wechat_merchant.scan_code(trade_state="paying")
    wechat_gateway.script_reply("cancel", wechat.build_error("USERPAYING", 403))
    run_job_after(seconds=60)

    wechat_gateway.enter_password()
    final = poll_payment(owner, payment)

    assert (final["status"], final["chargeReturned"]) == ("failed", True)
    assert (get_payment_order(owner, payment)["status"], wechat_gateway.retained_cents) == ("pending", 0)


def test_payerror_fails_only_after_a_reverse(owner, clock, wechat_merchant, wechat_gateway):
    payment = wechat_merchant.scan_code(trade_state="paying")
    wechat_gateway.enter_password()
    for _ in range(2):
        wechat_gateway.script_reply("query", wechat.build_trade_reply(payment["providerOrderNumber"], "PAYERROR", 1250))

    earlier_status = poll_payment(owner, payment)["status"]
    clock.advance(timedelta(seconds=15))
    final = poll_payment(owner, payment)

    assert (earlier_status, final["status"], final["errorCode"]) == ("pending", "failed", "declined")
    assert wechat_gateway.retained_cents == 0


def test_payment_between_the_last_query_and_the_cancel_leaves_the_order_unpaid(owner, clock, merchant, gateway):
    payment = merchant.scan_code(trade_state="paying")
    barrier = gateway.delay_request("cancel")
    clock.advance(ONE_MINUTE)

    with ThreadPoolExecutor() as executor:
        final_poll = executor.submit(poll_payment, owner, payment)
        barrier.wait_until_reached()
        gateway.enter_password()
        barrier.release_call()

    assert final_poll.result()["status"] == "failed"
    assert (get_payment_order(owner, payment)["status"], gateway.retained_cents) == ("pending", 0)


def test_success_reply_that_arrives_after_the_cancel_does_not_pay_the_order(owner, clock, merchant, gateway):
    order = create_pending_order(owner)
    barrier = gateway.delay_reply("charge")

    with ThreadPoolExecutor() as executor:
        scan = executor.submit(merchant.scan_code, order)
        barrier.wait_until_reached()
        clock.advance(timedelta(seconds=15))
        cancel_payment(owner, owner.get(f"/orders/{order['id']}")["payments"][0])
        barrier.release_call()

    assert (scan.result()["status"], scan.result()["chargeReturned"]) == ("failed", True)
    assert (owner.get(f"/orders/{order['id']}")["status"], gateway.retained_cents) == ("pending", 0)


def test_concurrent_scans_of_two_codes_charge_once(owner, alipay_merchant, alipay_gateway):
    order = create_pending_order(owner)
    scans = [build_scan(order, code, method="alipay") for code in ("28763443825664394", "28763443825664395")]

    responses = run_concurrently([lambda scan=scan: request_payment(owner, order, scan) for scan in scans])

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert alipay_gateway.operations == ["charge"]


def test_merchant_cannot_change_during_a_pending_payment(owner, wechat_merchant, wechat_gateway):
    wechat_merchant.scan_code(trade_state="paying")
    wechat_gateway.merchant_ids.add("1900000110")

    response = request_account(owner, wechat_gateway, merchantId="1900000110")

    assert get_error(response) == (409, "payment_account_in_use")


def test_charge_that_arrives_after_its_cancel_is_returned(owner, run_job_after, alipay_merchant, alipay_gateway):
    order = create_pending_order(owner)
    barrier = alipay_gateway.delay_request("charge")
    alipay_gateway.script_reply("charge", 504, is_processed=True)

    with ThreadPoolExecutor() as executor:
        executor.submit(alipay_merchant.scan_code, order)
        barrier.wait_until_reached()
        payment = cancel_payment(owner, owner.get(f"/orders/{order['id']}")["payments"][0])
        barrier.release_call()
    debited_cents = alipay_gateway.retained_cents
    run_job_after(seconds=150)

    assert (payment["status"], debited_cents) == ("failed", 1250)
    assert (get_stored_payment(owner, payment)["chargeReturned"], alipay_gateway.retained_cents) == (True, 0)


@pytest.mark.parametrize(
    ("merchant_fixture", "reply"),
    [
        ("wechat_merchant", wechat.build_error("BANK_ERROR", 403)),
        ("wechat_merchant", wechat.build_error("SYSTEM_ERROR", 500)),
        ("alipay_merchant", alipay.build_error("ACQ.SYSTEM_ERROR")),
        ("alipay_merchant", alipay.build_error("isp.unknow-error", "20000")),
    ],
)
def test_charge_that_succeeded_despite_an_error_reply_pays_the_order(request, owner, merchant_fixture, reply):
    merchant = request.getfixturevalue(merchant_fixture)
    merchant.gateway.script_reply("charge", reply, is_processed=True)

    payment = merchant.scan_code()

    assert (payment["status"], poll_payment(owner, payment)["status"]) == ("pending", "succeeded")
    assert merchant.gateway.operations == ["charge", "query"]


def test_scan_after_a_cancel_uses_a_new_order_number(owner, clock, merchant):
    order = create_pending_order(owner)
    first = merchant.scan_code(order, trade_state="paying")
    clock.advance(ONE_MINUTE)
    poll_payment(owner, first)

    second = merchant.scan_code(order)

    assert second["status"] == "succeeded"
    assert second["providerOrderNumber"] != first["providerOrderNumber"]
