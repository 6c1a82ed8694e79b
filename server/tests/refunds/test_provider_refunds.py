from datetime import timedelta
from functools import partial

import pytest

from kaizhang.refunds.jobs import resume_pending_refunds
from tests.support.api_client import generate_client_ref, get_error, pick_fields
from tests.support.catalog import create_product, get_stock
from tests.support.concurrency import run_concurrently
from tests.support.members import get_member
from tests.support.orders import (
    build_line,
    create_order,
    create_plan,
    create_sale,
    get_order,
    pay_order,
    post_payment_refund,
    post_refund,
    refund_order,
    refund_payment,
    top_up,
)
from tests.support.refund_faults import RefundFault
from tests.support.reports import get_report


class ProcessKilledError(Exception):
    pass


@pytest.fixture
def product(owner):
    return create_product(owner, 4500, stock="10")


@pytest.fixture
def order(owner, member, product, wechat):
    """45.00, paid as 30.00 stored value and 15.00 WeChat."""
    top_up(owner, member, 3000)
    order = create_order(owner, build_line(product), member=member, paid={"stored_value": 3000})
    pay_order(owner, order, "wechat", 1500)
    return get_order(owner, order)


def get_refund(owner, order):
    return owner.get(f"/orders/{order['id']}/refunds")["items"][-1]


def list_refunded_amounts(provider, payment):
    number = payment["providerOrderNumber"]
    return [request.amount_cents for request in provider.refunds.values() if request.trade.order_number == number]


def count_requests(provider, payment):
    return sum(request.trade.order_number == payment["providerOrderNumber"] for request in provider.refund_requests)


def test_confirmed_refund_succeeds_within_the_request(owner, order, wechat):
    assert refund_order(owner, order)["status"] == "succeeded"
    assert list_refunded_amounts(wechat, order["payments"][1]) == [1500]


def test_pending_refund_has_no_effect_until_the_provider_confirms(
    owner, member, product, order, wechat, run_refund_job
):
    def get_state():
        figures = pick_fields(get_member(owner, member), "balanceCents", "points")
        return get_order(owner, order)["status"], *figures, get_stock(owner, product)

    wechat.fault = RefundFault.REPLY_LOST
    refund = refund_order(owner, order, restock=True)
    assert pick_fields(refund, "status", "errorCode") == ("pending", "provider_unreachable")
    assert get_state() == ("paid", 0, 15, "9")

    run_refund_job()

    assert get_state() == ("refunded", 3000, 0, "10")


def test_pending_refund_reserves_its_amount(owner, order, wechat):
    wechat.fault = RefundFault.REQUEST_LOST
    refund_payment(owner, order["payments"][1], 1000)

    assert get_error(post_payment_refund(owner, order["payments"][1], 501)) == (409, "refund_exceeds_paid")


def test_refused_refund_leaves_the_order_as_it_was(owner, order, wechat):
    wechat.fault = RefundFault.REFUSED

    refund = refund_order(owner, order)

    assert pick_fields(refund, "status", "errorCode") == ("failed", "merchant_balance_insufficient")
    assert get_order(owner, order) == order


@pytest.mark.parametrize(("fault", "request_count"), [(RefundFault.REQUEST_LOST, 2), (RefundFault.REPLY_LOST, 1)])
def test_job_resends_only_a_refund_that_the_provider_lacks(owner, order, wechat, run_refund_job, fault, request_count):
    wechat.fault = fault
    refund_order(owner, order)
    wechat.fault = None

    run_refund_job()

    assert get_refund(owner, order)["status"] == "succeeded"
    assert count_requests(wechat, order["payments"][1]) == request_count
    assert list_refunded_amounts(wechat, order["payments"][1]) == [1500]


def test_repeated_request_does_not_call_the_provider_again(owner, order, wechat):
    wechat.fault = RefundFault.REQUEST_LOST
    send_refund = partial(refund_order, owner, order, clientRef=generate_client_ref())

    assert send_refund() == send_refund()
    assert count_requests(wechat, order["payments"][1]) == 1


def test_jobs_of_several_processes_make_one_attempt(owner, member, order, wechat, runtime, clock):
    wechat.fault = RefundFault.REQUEST_LOST
    refund_order(owner, order)
    wechat.fault = None
    clock.advance(timedelta(seconds=10))

    run_concurrently([partial(resume_pending_refunds, runtime)] * 4)

    assert count_requests(wechat, order["payments"][1]) == 2
    assert get_member(owner, member)["balanceCents"] == 3000


@pytest.mark.parametrize(
    "interrupted_function",
    ["kaizhang.refunds.router.attempt_refund_part", "kaizhang.refunds.provider_attempts._record_result"],
    ids=["before the call", "after the call"],
)
def test_job_completes_the_refund_of_a_process_that_died(
    owner, order, wechat, run_refund_job, monkeypatch, interrupted_function
):
    def end_process(*_):
        raise ProcessKilledError

    with monkeypatch.context() as patches:
        patches.setattr(interrupted_function, end_process)
        assert get_error(post_refund(owner, order)) == (500, "internal_error")

    run_refund_job()

    assert get_order(owner, order)["status"] == "refunded"
    assert count_requests(wechat, order["payments"][1]) == 1


def test_refund_counts_on_the_day_that_it_succeeds(owner, order, wechat, clock, run_refund_job):
    wechat.fault = RefundFault.REPLY_LOST
    refund_order(owner, order)
    clock.advance(timedelta(hours=12))

    run_refund_job()

    assert get_report(owner, "2027-01-11")["revenueCents"] == -4500


def test_top_up_credit_is_removed_at_once_and_restored_if_the_refund_fails(owner, member, wechat, run_refund_job):
    plan = create_plan(owner, "stored_value", 10000, bonusCents=2000)
    order = create_order(owner, kind="topup", member=member, planId=plan["id"])
    pay_order(owner, order, "wechat", 10000)
    wechat.fault = RefundFault.REQUEST_LOST
    refund_order(owner, order)
    assert get_member(owner, member)["balanceCents"] == 0

    wechat.fault = RefundFault.REFUSED
    run_refund_job()

    assert pick_fields(get_member(owner, member), "balanceCents", "bonusCents") == (12000, 2000)


def test_card_is_cancelled_at_once_and_restored_if_the_refund_fails(owner, member, wechat, run_refund_job):
    plan = create_plan(owner, "discount", 9900, discountPct=10)
    order = create_order(owner, kind="card", member=member, planId=plan["id"])
    pay_order(owner, order, "wechat", 9900)
    wechat.fault = RefundFault.REQUEST_LOST
    refund_order(owner, order)
    assert get_member(owner, member)["cards"][0]["status"] == "cancelled"

    wechat.fault = RefundFault.REFUSED
    run_refund_job()

    assert get_member(owner, member)["cards"][0]["status"] == "active"


def test_settlement_that_starts_during_a_pending_refund_can_still_be_paid(owner, member, wechat, run_refund_job):
    order = create_sale(owner, 4000, member=member, paid={"on_account": 3000})
    pay_order(owner, order, "wechat", 1000)
    wechat.fault = RefundFault.REPLY_LOST
    refund_order(owner, order)
    settlement = create_order(owner, kind="debt_settlement", member=member, amountCents=2000)

    run_refund_job()
    pay_order(owner, settlement, "cash", 2000)

    assert get_refund(owner, order)["parts"][0]["cashCents"] == 2000
    assert get_member(owner, member)["debtCents"] == 0


class TestOneOfTwoProvidersRefuses:
    @pytest.fixture
    def topup(self, owner, member, wechat):
        order = create_order(owner, kind="topup", member=member, amountCents=10000)
        pay_order(owner, order, "wechat", 4000)
        pay_order(owner, order, "alipay", 6000)
        wechat.fault = RefundFault.REFUSED
        return order

    def test_refund_stands_with_the_part_that_was_returned(self, owner, topup):
        refund = refund_order(owner, topup)

        assert pick_fields(refund, "status", "amountCents") == ("succeeded", 6000)
        assert [part["status"] for part in refund["parts"]] == ["failed", "succeeded"]

    def test_refused_part_is_refunded_later_without_removing_the_credit_again(self, owner, member, topup, wechat):
        refund_order(owner, topup)
        top_up(owner, member, 20000)
        wechat.fault = None

        assert refund_order(owner, topup)["amountCents"] == 4000
        assert get_member(owner, member)["balanceCents"] == 20000
