"""Polls, cancels and the job."""

from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import timedelta

from kaizhang.payments.jobs import JOBS, reconcile_due_payments
from tests.payments.gateways import alipay, wechat
from tests.support.concurrency import run_concurrently
from tests.support.payments import (
    PASSWORD_CODE,
    UNCONFIRMED_CODE,
    UNREACHABLE_CODE,
    cancel_payment,
    get_payment_order,
    get_stored_payment,
    poll_payment,
    scan_code,
)


def test_poll_pays_the_order_once_the_password_is_entered(owner, clock):
    payment = scan_code(owner, PASSWORD_CODE)
    statuses = [payment["status"]]

    for _ in range(2):
        clock.advance(timedelta(seconds=3))
        statuses.append(poll_payment(owner, payment)["status"])

    assert statuses == ["user_paying", "user_paying", "succeeded"]
    assert get_payment_order(owner, payment)["status"] == "paid"


def test_unconfirmed_payment_fails_in_the_poll_at_60_seconds(owner, clock):
    payment = scan_code(owner, UNCONFIRMED_CODE)

    clock.advance(timedelta(seconds=59))
    earlier = poll_payment(owner, payment)
    clock.advance(timedelta(seconds=1))
    final = poll_payment(owner, payment)

    assert earlier["status"] == "user_paying"
    assert (final["status"], final["errorCode"], final["chargeReturned"]) == ("failed", "timed_out", False)


def test_payment_confirmed_before_the_poll_at_60_seconds_succeeds(owner, clock):
    payment = scan_code(owner, PASSWORD_CODE)

    clock.advance(timedelta(seconds=60))

    assert poll_payment(owner, payment)["status"] == "succeeded"


def test_clerk_cancels_a_waiting_payment(owner, clerk):
    cancelled = cancel_payment(clerk, scan_code(owner, UNCONFIRMED_CODE))

    assert (cancelled["status"], cancelled["errorCode"]) == ("failed", "cancelled")


def test_cancel_returns_a_succeeded_payment_unchanged(owner):
    payment = scan_code(owner)

    assert cancel_payment(owner, payment) == payment


def test_unconfirmed_cancel_stays_pending_and_frees_the_amount(owner):
    payment = cancel_payment(owner, scan_code(owner, UNREACHABLE_CODE))

    owner.post(f"/orders/{payment['orderId']}/payments", {"method": "cash", "amountCents": 1250})

    assert payment["status"] == "pending"
    assert payment["cancelRequestedAt"] is not None
    assert get_payment_order(owner, payment)["status"] == "paid"


def test_debit_found_after_the_cancel_decision_is_returned(owner, clock):
    payment = scan_code(owner, PASSWORD_CODE)
    clock.advance(timedelta(seconds=6))

    cancelled = cancel_payment(owner, payment)

    assert (cancelled["status"], cancelled["chargeReturned"]) == ("failed", True)
    assert get_payment_order(owner, payment)["status"] == "pending"


def test_concurrent_polls_complete_the_order_once(owner, clock):
    product = owner.post("/products", {"name": "苹果", "priceCents": 1250, "stock": "10"})
    line = {"productId": product["id"], "qty": "1"}
    order = owner.post("/orders", {"clientRef": "7f3a9c21-0000-4000-8000-000000000002", "lines": [line]})
    payment = scan_code(owner, PASSWORD_CODE, order)
    clock.advance(timedelta(seconds=6))

    run_concurrently([lambda: poll_payment(owner, payment)] * 6)

    assert float(owner.get(f"/products/{product['id']}")["stock"]) == 9


def test_job_pays_the_order_when_the_phone_has_gone(owner, run_job_after):
    payment = scan_code(owner, PASSWORD_CODE)

    run_job_after(seconds=5)

    assert get_payment_order(owner, payment)["status"] == "paid"


def test_job_cancels_at_60_seconds_when_the_phone_has_gone(owner, run_job_after):
    payment = scan_code(owner, UNCONFIRMED_CODE)

    run_job_after(seconds=60)

    assert get_stored_payment(owner, payment)["status"] == "failed"


def test_jobs_of_several_processes_query_a_payment_once(run_job_after, alipay_merchant, runtime, clock):
    alipay_merchant.scan_code(trade_state="paying")
    clock.advance(timedelta(seconds=5))

    run_concurrently([lambda: reconcile_due_payments(runtime)] * 4)

    assert alipay_merchant.gateway.operations == ["charge", "query"]


def test_claim_of_a_stalled_process_passes_to_another(owner, run_job_after, alipay_merchant, alipay_gateway):
    payment = alipay_merchant.scan_code(trade_state="paying")
    barrier = alipay_gateway.delay_reply("query")

    with ThreadPoolExecutor() as executor:
        executor.submit(run_job_after, seconds=5)
        barrier.wait_until_reached()
        alipay_gateway.enter_password()
        run_job_after(seconds=45)
        barrier.release_call()

    assert get_stored_payment(owner, payment)["status"] == "succeeded"


def test_job_stops_after_a_cancel_has_been_confirmed_twice(owner, run_job_after, alipay_merchant):
    cancel_payment(owner, alipay_merchant.scan_code(trade_state="paying"))

    run_job_after(seconds=150)
    run_job_after(seconds=3600)

    assert alipay_merchant.gateway.operations == ["charge", "query", "cancel", "query"]


def test_declined_charge_fails_at_once_and_is_cancelled_later(run_job_after, wechat_merchant, wechat_gateway):
    wechat_gateway.script_reply("charge", wechat.build_error("NOT_ENOUGH", 403), is_processed=True)

    payment = wechat_merchant.scan_code(trade_state="paying")
    run_job_after(seconds=15)

    assert (payment["status"], payment["errorCode"]) == ("failed", "insufficient_funds")
    assert wechat_gateway.trades[payment["providerOrderNumber"]].state == "closed"


def test_wechat_reverse_waits_until_15_seconds_after_the_charge(owner, run_job_after, wechat_merchant):
    payment = cancel_payment(owner, wechat_merchant.scan_code(trade_state="paying"))

    run_job_after(seconds=14)
    earlier_operations = wechat_merchant.gateway.operations
    run_job_after(seconds=1)

    assert (payment["status"], earlier_operations) == ("pending", ["charge", "query"])
    assert get_stored_payment(owner, payment)["status"] == "failed"


def test_charge_that_never_arrived_fails_only_after_its_code_has_expired(owner, run_job_after, wechat_merchant):
    wechat_merchant.gateway.script_reply("charge", (502, "<html>Bad Gateway</html>"))
    payment = wechat_merchant.scan_code()

    run_job_after(seconds=60)
    earlier_status = get_stored_payment(owner, payment)["status"]
    run_job_after(seconds=90)

    assert (earlier_status, get_stored_payment(owner, payment)["status"]) == ("pending", "failed")


def test_debit_is_refunded_when_its_cancel_is_refused(owner, alipay_merchant, alipay_gateway):
    payment = alipay_merchant.scan_code(trade_state="paying")
    alipay_gateway.enter_password()
    alipay_gateway.script_reply("cancel", alipay.build_error("ACQ.TRADE_CANCEL_TIME_OUT"))

    cancelled = cancel_payment(owner, payment)

    assert (cancelled["status"], cancelled["chargeReturned"]) == ("failed", True)
    assert alipay_gateway.retained_cents == 0


def test_accepted_reverse_that_returned_nothing_is_sent_again(owner, run_job_after, wechat_merchant, wechat_gateway):
    payment = cancel_payment(owner, wechat_merchant.scan_code(trade_state="paying"))
    wechat_gateway.enter_password()
    wechat_gateway.script_reply("cancel", (204, ""))

    run_job_after(seconds=600)
    earlier = get_stored_payment(owner, payment)
    run_job_after(seconds=50)

    assert (earlier["status"], earlier["chargeReturned"]) == ("failed", False)
    assert (get_stored_payment(owner, payment)["chargeReturned"], wechat_gateway.retained_cents) == (True, 0)


def test_stalled_provider_does_not_delay_the_job_of_another(
    owner, runtime, clock, without_earlier_charges, wechat_merchant, alipay_merchant
):
    wechat_merchant.scan_code(trade_state="paying")
    alipay_payment = alipay_merchant.scan_code(trade_state="paying")
    alipay_merchant.gateway.enter_password()
    barrier = wechat_merchant.gateway.delay_reply("query")
    clock.advance(timedelta(seconds=5))

    with ThreadPoolExecutor() as executor:
        finished_runs = as_completed(executor.submit(job.run, runtime) for job in JOBS)
        for _ in range(2):
            next(finished_runs).result()
        barrier.wait_until_reached()
        status = get_stored_payment(owner, alipay_payment)["status"]
        barrier.release_call()

    assert status == "succeeded"
