from datetime import timedelta
from functools import partial

import pytest

from tests.support.api_client import generate_client_ref, get_error, pick_fields
from tests.support.catalog import create_product, get_stock
from tests.support.concurrency import run_concurrently
from tests.support.members import get_member, issue_coupon
from tests.support.orders import (
    build_line,
    create_order,
    create_sale,
    get_order,
    post_payment_refund,
    post_refund,
    refund_order,
    refund_payment,
    select_line,
    sell_visit_card,
)


@pytest.fixture
def cash_order(owner):
    return create_sale(owner, 3000, paid={"cash": 3000})


@pytest.fixture
def coupon_order(owner, member):
    lines = [build_line(create_product(owner, 4000)), build_line(create_product(owner, 2000))]
    coupon_id = issue_coupon(owner, member, 1000)
    return create_order(owner, *lines, member=member, memberCouponId=coupon_id, paid={"cash": 5000})


def test_full_refund_sets_refunded_and_removes_the_points(owner, member):
    owner.patch("/stores/current", {"pointsPerYuan": "0.1"})
    order = create_sale(owner, 5000, member=member, paid={"cash": 5000})

    refund = refund_order(owner, order)

    assert pick_fields(refund, "status", "amountCents", "pointsDelta") == ("succeeded", 5000, -5)
    refunded_order = get_order(owner, order)
    assert (refunded_order["status"], refunded_order["payments"][0]["status"]) == ("refunded", "refunded")
    assert get_member(owner, member)["points"] == 0


def test_line_refunds_follow_the_net_amounts(owner, coupon_order):
    refunds = [refund_order(owner, coupon_order, lines=[select_line(coupon_order, index)]) for index in (1, 0)]

    assert [refund["amountCents"] for refund in refunds] == [1667, 3333]


def test_unit_refunds_of_a_line_sum_to_its_net_amount(owner):
    order = create_order(owner, build_line(create_product(owner, 40), "3"), manualReductionCents=20, paid={"cash": 100})

    amounts = [refund_order(owner, order, lines=[select_line(order, 0)])["amountCents"] for _ in range(3)]

    assert amounts == [33, 34, 33]


def test_line_refund_is_capped_by_what_remains_paid(owner, cash_order):
    refund_payment(owner, cash_order["payments"][0], 1000)

    refund = refund_order(owner, cash_order, lines=[select_line(cash_order, 0)])

    assert (refund["amountCents"], refund["lines"][0]["amountCents"]) == (2000, 2000)


def test_quantity_is_capped_cumulatively_by_what_was_sold(owner, coupon_order):
    refund_order(owner, coupon_order, lines=[select_line(coupon_order, 0, "0.5")])

    response = post_refund(owner, coupon_order, lines=[select_line(coupon_order, 0, "0.3")] * 2)

    assert get_error(response) == (409, "refund_exceeds_sold")


def test_amount_is_capped_cumulatively_by_what_was_paid(owner, cash_order):
    refund_payment(owner, cash_order["payments"][0], 1000)

    assert get_error(post_payment_refund(owner, cash_order["payments"][0], 2001)) == (409, "refund_exceeds_paid")


def test_status_becomes_partially_refunded_and_then_refunded(owner, cash_order):
    statuses = []
    for amount_cents in (1000, 2000):
        refund_payment(owner, cash_order["payments"][0], amount_cents)
        statuses.append(get_order(owner, cash_order)["status"])

    assert statuses == ["partially_refunded", "refunded"]


def test_refunded_order_is_not_refunded_again(owner, cash_order):
    refund_order(owner, cash_order)

    assert get_error(post_payment_refund(owner, cash_order["payments"][0], 1)) == (409, "order_not_refundable")


def test_pending_order_is_not_refunded(owner):
    order = create_sale(owner, 3000, paid={"cash": 1000})

    assert get_error(post_refund(owner, order)) == (409, "order_not_refundable")


def test_line_of_another_order_is_not_found(owner, cash_order, coupon_order):
    assert get_error(post_refund(owner, cash_order, lines=[select_line(coupon_order, 0)])) == (404, "not_found")


@pytest.mark.parametrize(("fields", "stock"), [({"restock": True}, "10"), ({"restock": False}, "9"), ({}, "9")])
def test_restocking_is_the_clerks_choice(owner, fields, stock):
    product = create_product(owner, 100, stock="10")
    order = create_order(owner, build_line(product), paid={"cash": 100})

    refund_order(owner, order, **fields)

    assert get_stock(owner, product) == stock


def test_only_the_final_refund_returns_the_coupon(owner, member, coupon_order):
    refund_order(owner, coupon_order, lines=[select_line(coupon_order, 0)])
    assert get_member(owner, member)["coupons"][0]["status"] == "redeemed"

    assert refund_order(owner, coupon_order)["couponReturned"] is True
    assert get_member(owner, member)["coupons"][0]["status"] == "issued"


def test_expired_coupon_is_not_returned(owner, coupon_order, clock):
    clock.advance(timedelta(days=22))

    assert refund_order(owner, coupon_order)["couponReturned"] is False


class TestVisits:
    @pytest.fixture
    def visit_order(self, owner, member):
        haircut = create_product(owner, 3800)
        _, card_id = sell_visit_card(owner, member, haircut, visits=2)
        lines = [build_line(haircut, "2", memberCardId=card_id), build_line(create_product(owner, 1500))]
        return create_order(owner, *lines, member=member, paid={"cash": 1500})

    def test_refunded_visit_returns_to_the_card(self, owner, member, visit_order):
        refund = refund_order(owner, visit_order, lines=[select_line(visit_order, 0)])

        assert pick_fields(refund, "amountCents", "visitCount") == (0, 1)
        assert pick_fields(get_member(owner, member)["cards"][0], "remainingVisits", "status") == (1, "active")

    def test_order_is_refunded_only_once_its_visits_are_returned_too(self, owner, visit_order):
        refund_payment(owner, visit_order["payments"][0], 1500)
        assert get_order(owner, visit_order)["status"] == "partially_refunded"

        refund_order(owner, visit_order)

        assert get_order(owner, visit_order)["status"] == "refunded"

    def test_fraction_of_a_visit_is_refused(self, owner, visit_order):
        response = post_refund(owner, visit_order, lines=[select_line(visit_order, 0, "0.5")])

        assert get_error(response) == (422, "invalid_input")


class TestRetries:
    def test_repeated_second_refund_leaves_two_refunds(self, owner, cash_order):
        payment = cash_order["payments"][0]
        refund_payment(owner, payment, 1000, clientRef=generate_client_ref())
        send_second = partial(refund_payment, owner, payment, 1000, clientRef=generate_client_ref())

        assert send_second() == send_second()
        assert [each["amountCents"] for each in owner.get(f"/orders/{cash_order['id']}/refunds")["items"]] == [1000] * 2

    def test_client_ref_with_another_amount_is_refused(self, owner, cash_order):
        client_ref = generate_client_ref()
        refund_payment(owner, cash_order["payments"][0], 1000, clientRef=client_ref)

        response = post_payment_refund(owner, cash_order["payments"][0], 500, clientRef=client_ref)

        assert get_error(response) == (409, "client_ref_reused")

    def test_concurrent_repeats_make_one_refund(self, owner, cash_order):
        refunds = run_concurrently([partial(refund_order, owner, cash_order, clientRef=generate_client_ref())] * 6)

        assert len({refund["id"] for refund in refunds}) == 1

    def test_concurrent_refunds_never_exceed_the_payment(self, owner, cash_order):
        responses = run_concurrently([partial(post_payment_refund, owner, cash_order["payments"][0], 1200)] * 6)

        assert sorted(response.status_code for response in responses) == [201, 201, 409, 409, 409, 409]


class TestPreview:
    def test_preview_equals_the_refund_that_follows(self, owner, coupon_order):
        preview = owner.post(f"/orders/{coupon_order['id']}/refunds/preview", {"restock": True})

        refund = refund_order(owner, coupon_order, restock=True)

        assert pick_fields(preview, "amountCents", "pointsDelta", "couponReturned") == (5000, -50, True)
        assert preview["lines"] == refund["lines"]
        assert [part | {"status": "succeeded"} for part in preview["parts"]] == refund["parts"]

    def test_preview_changes_nothing(self, owner, coupon_order):
        owner.post(f"/orders/{coupon_order['id']}/refunds/preview", {})

        assert get_order(owner, coupon_order) == coupon_order
        assert owner.get(f"/orders/{coupon_order['id']}/refunds")["items"] == []


class TestAccess:
    def test_clerk_without_the_permission_is_refused(self, clerk, cash_order):
        assert get_error(post_refund(clerk, cash_order)) == (403, "permission_denied")
        assert get_error(post_payment_refund(clerk, cash_order["payments"][0], 1)) == (403, "permission_denied")

    def test_clerk_with_the_permission_is_recorded(self, owner, cash_order):
        assert refund_order(owner.create_clerk("refund"), cash_order)["staffName"] == "小林"

    def test_another_store_cannot_refund(self, other_owner, cash_order):
        assert get_error(post_refund(other_owner, cash_order)) == (404, "not_found")
        assert get_error(post_payment_refund(other_owner, cash_order["payments"][0], 1)) == (404, "not_found")


@pytest.mark.parametrize(("refunded_qty", "coupon_status"), [("1", "redeemed"), ("2", "issued")])
def test_coupon_that_covered_the_whole_total_returns_only_with_all_the_goods(
    owner, member, refunded_qty, coupon_status
):
    line = build_line(create_product(owner, 1000), "2")
    order = create_order(owner, line, member=member, memberCouponId=issue_coupon(owner, member, 2000))

    refund_order(owner, order, lines=[select_line(order, 0, refunded_qty)])

    assert get_member(owner, member)["coupons"][0]["status"] == coupon_status
