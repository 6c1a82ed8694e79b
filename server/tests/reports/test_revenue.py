from datetime import datetime, timedelta

import pytest

from tests.support.api_client import get_error, pick_fields
from tests.support.catalog import create_product
from tests.support.members import create_member, return_balance_in_cash
from tests.support.orders import (
    build_line,
    create_order,
    create_sale,
    pay_order,
    refund_order,
    refund_payment,
    sell_card,
    top_up,
)
from tests.support.reports import get_report, index_by_method


def test_three_sales_give_revenue_count_and_average(owner):
    create_sale(owner, 1000, paid={"cash": 1000})
    create_sale(owner, 2000, paid={"cash": 2000})
    pay_order(owner, create_sale(owner, 3000), "wechat", 3000)

    assert pick_fields(get_report(owner), "revenueCents", "orderCount", "averageTicketCents") == (6000, 3, 2000)


def test_period_without_orders_has_an_average_of_0(owner):
    assert pick_fields(get_report(owner), "revenueCents", "averageTicketCents", "revenueByMethod") == (0, 0, [])


def test_cash_counts_the_amount_due_not_the_amount_received(owner):
    create_sale(owner, 1250, payments=[{"method": "cash", "amountCents": 1250, "receivedCents": 2000}])

    assert index_by_method(get_report(owner)["revenueByMethod"]) == {"cash": 1250}


def test_refund_reduces_the_revenue_of_its_method(owner):
    cash_order = create_sale(owner, 4000, paid={"cash": 4000})
    pay_order(owner, create_sale(owner, 3000), "wechat", 3000)

    refund_payment(owner, cash_order["payments"][0], 1500)

    report = get_report(owner)
    assert index_by_method(report["revenueByMethod"]) == {"cash": 2500, "wechat": 3000}
    assert pick_fields(report, "revenueCents", "refundCents", "orderCount") == (5500, 1500, 2)


def test_refund_counts_on_the_day_it_succeeds(owner, clock):
    order = create_sale(owner, 4000, paid={"cash": 4000})
    clock.advance(timedelta(days=1))

    refund_order(owner, order)

    assert get_report(owner, "2027-01-10", "2027-01-12")["dailyRevenue"] == [
        {"date": "2027-01-10", "amountCents": 4000},
        {"date": "2027-01-11", "amountCents": -4000},
        {"date": "2027-01-12", "amountCents": 0},
    ]


def test_early_sale_and_late_queued_sale_count_on_the_stores_day(owner, clock):
    clock.set_time(datetime.fromisoformat("2027-01-10T07:30:00+08:00"))
    create_sale(owner, 1000, paid={"cash": 1000})
    clock.set_time(datetime.fromisoformat("2027-01-11T09:00:00+08:00"))
    create_sale(owner, 2000, paid={"cash": 2000}, soldAt="2027-01-10T23:50:00+08:00")

    hours = get_report(owner)["hourlyRevenue"]

    assert [(row["hour"], row["amountCents"]) for row in hours if row["amountCents"]] == [(7, 1000), (23, 2000)]


def test_previous_revenue_covers_as_many_days_before_the_range(owner, clock):
    for cents in (100, 200, 400, 800, 1600):
        create_sale(owner, cents, paid={"cash": cents})
        clock.advance(timedelta(days=1))

    report = get_report(owner, "2027-01-13", "2027-01-14")

    assert pick_fields(report, "revenueCents", "previousRevenueCents") == (2400, 600)


def test_half_paid_order_that_is_cancelled_is_not_counted(owner):
    order = create_sale(owner, 4000)
    pay_order(owner, order, "cash", 1000)

    owner.post(f"/orders/{order['id']}/cancel")

    assert pick_fields(get_report(owner), "revenueCents", "orderCount", "receivedCents", "refundCents") == (0, 0, 0, 0)


def test_stored_value_is_received_when_topped_up_and_revenue_when_spent(owner):
    member = create_member(owner)
    top_up(owner, member, 10000, bonus_cents=2000)

    create_sale(owner, 3000, member=member, paid={"stored_value": 3000})

    report = get_report(owner)
    assert pick_fields(report, "revenueCents", "receivedCents", "topupCents", "orderCount") == (3000, 10000, 10000, 1)
    assert pick_fields(report, "storedValueSpendCents", "storedValueBonusSpendCents") == (3000, 500)


def test_debt_is_revenue_when_charged_and_received_when_settled(owner):
    member = create_member(owner)
    create_sale(owner, 8600, member=member, paid={"on_account": 8600})

    create_order(owner, kind="debt_settlement", member=member, amountCents=5000, paid={"cash": 5000})

    report = get_report(owner)
    assert pick_fields(report, "revenueCents", "receivedCents", "settlementCents") == (8600, 5000, 5000)
    assert pick_fields(report, "outstandingDebtCents", "debtorCount") == (3600, 1)


def test_refund_of_a_settled_debt_leaves_the_drawer(owner):
    member = create_member(owner)
    order = create_sale(owner, 8600, member=member, paid={"on_account": 8600})
    create_order(owner, kind="debt_settlement", member=member, amountCents=5000, paid={"cash": 5000})

    refund_order(owner, order)

    assert pick_fields(get_report(owner), "revenueCents", "receivedCents") == (0, 0)


def test_refunded_top_up_is_not_a_sales_refund(owner):
    refund_order(owner, top_up(owner, create_member(owner), 10000, bonus_cents=2000))

    report = get_report(owner)

    assert pick_fields(report, "topupCents", "topupBonusCents", "receivedCents", "refundCents") == (0, 0, 0, 0)


def test_card_sale_is_revenue(owner):
    sell_card(owner, create_member(owner), "discount", 9900, discountPct=10)

    assert pick_fields(get_report(owner), "revenueCents", "orderCount") == (9900, 1)


def test_returned_balance_reduces_money_received_but_not_revenue(owner):
    member = create_member(owner)
    top_up(owner, member, 10000, bonus_cents=2000)

    return_balance_in_cash(owner, member, 12000, 7500)

    report = get_report(owner)
    assert pick_fields(report, "revenueCents", "receivedCents", "balancePayoutCents") == (0, 2500, 7500)


def test_another_stores_sales_are_not_counted(owner, other_owner):
    create_order(other_owner, build_line(create_product(other_owner, 1000)), paid={"cash": 1000})

    assert pick_fields(get_report(owner), "revenueCents", "topProducts") == (0, [])


@pytest.mark.parametrize("last_date", ["2026-12-31", "2028-01-02"])
def test_reversed_or_too_long_range_is_refused(owner, last_date):
    response = owner.request("GET", f"/reports/summary?from=2027-01-01&to={last_date}")

    assert get_error(response) == (422, "invalid_input")


def test_cash_returned_by_cancelling_a_settled_on_account_payment_leaves_the_drawer(owner):
    member = create_member(owner)
    order = create_sale(owner, 4500, member=member, paid={"on_account": 1000})
    create_order(owner, kind="debt_settlement", member=member, amountCents=1000, paid={"cash": 1000})

    owner.post(f"/orders/{order['id']}/cancel")

    assert get_report(owner)["receivedCents"] == 0
