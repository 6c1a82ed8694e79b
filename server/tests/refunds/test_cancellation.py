from datetime import timedelta
from functools import partial

import pytest

from kaizhang.refunds.jobs import cancel_abandoned_orders
from tests.support.api_client import get_error, pick_fields, read_body
from tests.support.catalog import create_product
from tests.support.concurrency import run_concurrently
from tests.support.members import get_member, issue_coupon
from tests.support.orders import (
    build_line,
    create_order,
    create_sale,
    get_order,
    pay_order,
    post_payment,
    sell_visit_card,
    top_up,
)
from tests.support.refund_faults import RefundFault


def post_cancel(client, order):
    return client.request("POST", f"/orders/{order['id']}/cancel")


def cancel_order(client, order):
    return read_body(post_cancel(client, order))


def get_coupon_status_and_visits(owner, member):
    details = get_member(owner, member)
    return details["coupons"][0]["status"], details["cards"][0]["remainingVisits"]


@pytest.fixture
def order_with_coupon_and_visit(owner, member):
    haircut = create_product(owner, 3800)
    _, card_id = sell_visit_card(owner, member, haircut, visits=1)
    lines = [build_line(haircut, memberCardId=card_id), build_line(haircut)]
    return create_order(owner, *lines, member=member, memberCouponId=issue_coupon(owner, member, 100))


def test_cancel_fails_the_order_and_releases_its_coupon_and_visits_once(
    owner, clerk, member, order_with_coupon_and_visit
):
    orders = run_concurrently([partial(cancel_order, clerk, order_with_coupon_and_visit)] * 3)

    assert {order["status"] for order in orders} == {"failed"}
    assert get_coupon_status_and_visits(owner, member) == ("issued", 1)


@pytest.mark.parametrize("method", ["stored_value", "on_account"])
def test_member_payment_is_returned_without_the_refund_permission(owner, clerk, member, method):
    top_up(owner, member, 3000, 600)
    order = create_sale(owner, 4500, member=member, paid={method: 3000})

    cancel_order(clerk, order)

    assert pick_fields(get_member(owner, member), "balanceCents", "bonusCents", "debtCents") == (3600, 600, 0)


@pytest.mark.parametrize("method", ["cash", "wechat"])
def test_returning_other_money_needs_the_refund_permission(owner, clerk, method):
    order = create_sale(owner, 4500)
    pay_order(owner, order, method, 1000)

    assert get_error(post_cancel(clerk, order)) == (403, "permission_denied")
    assert cancel_order(owner, order)["payments"][0]["status"] == "refunded"


def test_on_account_payment_that_was_settled_needs_the_refund_permission(owner, clerk, member):
    order = create_sale(owner, 4500, member=member, paid={"on_account": 1000})
    create_order(owner, kind="debt_settlement", member=member, amountCents=1000, paid={"cash": 1000})

    assert get_error(post_cancel(clerk, order)) == (403, "permission_denied")


@pytest.mark.parametrize("kind", ["topup", "debt_settlement"])
def test_cancelling_a_partly_paid_member_order_leaves_the_member_unchanged(owner, member, kind):
    create_sale(owner, 5000, member=member, paid={"on_account": 5000})
    order = create_order(owner, kind=kind, member=member, amountCents=3000, paid={"cash": 1000})

    cancel_order(owner, order)

    assert pick_fields(get_member(owner, member), "balanceCents", "debtCents", "points") == (0, 5000, 50)


def test_cancel_resolves_the_open_payment(clerk, owner):
    order = create_sale(owner, 4500)
    pay_order(clerk, order, "wechat", 4500, last_digit="3")

    assert cancel_order(clerk, order)["payments"][0]["status"] == "failed"


def test_order_fails_even_while_its_provider_is_unreachable(owner):
    order = create_sale(owner, 4500)
    pay_order(owner, order, "wechat", 4500, last_digit="4")

    cancelled_order = cancel_order(owner, order)

    assert (cancelled_order["status"], cancelled_order["payments"][0]["status"]) == ("failed", "pending")


def test_second_cancel_retries_a_refund_that_the_provider_refused(owner, wechat):
    order = create_sale(owner, 4500)
    pay_order(owner, order, "wechat", 1000)
    wechat.fault = RefundFault.REFUSED
    assert pick_fields(cancel_order(owner, order), "status", "refundableCents") == ("failed", 1000)

    wechat.fault = None

    assert pick_fields(cancel_order(owner, order), "status", "refundableCents") == ("failed", 0)


def test_paid_order_is_not_cancelled(owner):
    assert get_error(post_cancel(owner, create_sale(owner, 100, paid={"cash": 100}))) == (409, "order_not_pending")


def test_cancelled_order_takes_no_payment(owner):
    order = cancel_order(owner, create_sale(owner, 100))

    assert get_error(post_payment(owner, order, "cash", 100)) == (409, "order_not_pending")


class TestAbandonedOrders:
    @pytest.mark.parametrize(("age_seconds", "status"), [(899, "pending"), (900, "failed")])
    def test_job_cancels_an_order_after_15_minutes(self, owner, runtime, clock, age_seconds, status):
        order = create_sale(owner, 100)
        pay_order(owner, order, "wechat", 100, last_digit="1")
        clock.advance(timedelta(seconds=age_seconds))

        cancel_abandoned_orders(runtime)

        assert get_order(owner, order)["status"] == status

    def test_jobs_of_several_processes_release_the_coupon_and_visits_once(
        self, owner, member, runtime, clock, order_with_coupon_and_visit
    ):
        clock.advance(timedelta(minutes=15))

        run_concurrently([partial(cancel_abandoned_orders, runtime)] * 3)

        assert get_coupon_status_and_visits(owner, member) == ("issued", 1)

    @pytest.mark.parametrize("last_digit", ["0", "4"], ids=["succeeded", "unresolved"])
    def test_job_keeps_an_order_with_a_payment(self, owner, runtime, clock, last_digit):
        order = create_sale(owner, 100)
        pay_order(owner, order, "wechat", 50, last_digit=last_digit)
        clock.advance(timedelta(hours=1))

        cancel_abandoned_orders(runtime)

        assert get_order(owner, order)["status"] == "pending"
