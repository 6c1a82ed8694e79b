from datetime import timedelta

import pytest

from tests.support.api_client import pick_fields
from tests.support.catalog import create_product
from tests.support.members import create_member, issue_coupon
from tests.support.orders import (
    build_line,
    create_order,
    create_sale,
    refund_order,
    select_line,
    sell_visit_card,
    top_up,
)
from tests.support.reports import get_report


def test_top_products_are_ranked_by_amount_net_of_refunds(owner):
    apples, pears = create_product(owner, 1000, name="苹果"), create_product(owner, 700, name="梨")
    order = create_order(owner, build_line(apples, "3"), build_line(pears, "2.5"), paid={"cash": 4750})

    refund_order(owner, order, lines=[select_line(order, 0, "2")])

    products = [pick_fields(row, "name", "qty", "amountCents") for row in get_report(owner)["topProducts"]]
    assert products == [("梨", "2.5", 1750), ("苹果", "1", 1000)]


def test_coupon_counts_as_a_use_and_as_a_discount(owner):
    member = create_member(owner)
    coupon_id = issue_coupon(owner, member, 1000)

    create_sale(owner, 6025, member=member, memberCouponId=coupon_id, manualReductionCents=25, paid={"cash": 5000})

    assert pick_fields(get_report(owner), "couponCount", "couponDiscountCents", "discountCents") == (1, 1000, 1025)


def test_new_members_are_counted_on_their_day(owner, clock):
    create_member(owner)
    clock.advance(timedelta(days=1))
    create_member(owner)

    assert get_report(owner)["newMemberCount"] == 1


def test_outstanding_balance_is_current_whatever_the_range(owner):
    top_up(owner, create_member(owner), 10000, bonus_cents=2000)

    assert get_report(owner, "2026-06-01")["outstandingBalanceCents"] == 12000


def test_gross_profit_counts_the_lines_without_a_cost(owner):
    costed, uncosted = create_product(owner, 1000, costCents=600), create_product(owner, 500)

    create_order(owner, build_line(costed, "1.5"), build_line(uncosted), paid={"cash": 2000})

    assert get_report(owner)["grossProfit"] == {"amountCents": 1100, "costCents": 900, "uncostedLineCount": 1}


@pytest.mark.parametrize(("restock", "expected_profit_cents"), [(True, 0), (False, -600)])
def test_refund_returns_the_cost_only_with_the_goods(owner, restock, expected_profit_cents):
    product = create_product(owner, 1000, costCents=600, stock="10")

    refund_order(owner, create_order(owner, build_line(product), paid={"cash": 1000}), restock=restock)

    assert get_report(owner)["grossProfit"]["amountCents"] == expected_profit_cents


def test_clerk_does_not_get_gross_profit(owner):
    assert get_report(owner.create_clerk("viewReports"))["grossProfit"] is None


def test_takings_show_each_clerks_external_payments(owner, clerk):
    owner.patch("/stores/current", {"externalPaymentsEnabled": True})
    product = create_product(owner, 1000)
    create_order(owner, build_line(product), paid={"cash": 1000})
    create_order(clerk, build_line(product, "3"), paid={"cash": 500, "external": 2500})

    rows = get_report(owner)["takingsByClerk"]

    assert [pick_fields(row, "name", "revenueCents", "orderCount", "externalCents") for row in rows] == [
        ("小林", 3000, 1, 2500),
        ("店主", 1000, 1, 0),
    ]


def test_visit_counts_for_its_performer_at_the_cards_price_per_visit(owner, clerk):
    member, haircut = create_member(owner), create_product(owner, 3800, isService=True)
    _, card_id = sell_visit_card(owner, member, haircut, visits=10, price_cents=30000)
    paid_line = build_line(haircut, staffId=clerk.staff["id"])

    create_order(owner, paid_line, {**paid_line, "memberCardId": card_id}, member=member, paid={"cash": 3800})

    rows = get_report(owner)["servicesByStaff"]
    assert [pick_fields(row, "name", "qty", "amountCents") for row in rows] == [("小林", "2", 6800)]
