from datetime import timedelta

import pytest

from kaizhang.order_search import listing
from tests.support.api_client import get_error
from tests.support.catalog import create_product
from tests.support.members import issue_coupon
from tests.support.orders import build_line, create_order, create_sale, pay_order, refund_payment, top_up
from tests.support.statements import record_statements


def list_totals(client, **params):
    return [order["totalCents"] for order in client.get("/orders", **params)["items"]]


def test_pages_list_each_order_once_newest_first(owner):
    for total_cents in range(1, 6):
        create_sale(owner, total_cents)

    first_page = owner.get("/orders", limit=3)

    assert [order["totalCents"] for order in first_page["items"]] == [5, 4, 3]
    assert list_totals(owner, limit=3, cursor=first_page["nextCursor"]) == [2, 1]


def test_date_range_follows_the_store_day(owner):
    times = ["2027-01-07T23:59:59", "2027-01-08T00:00:00", "2027-01-09T23:59:59", "2027-01-10T00:00:00"]
    for total_cents, time in enumerate(times, start=1):
        create_sale(owner, total_cents, soldAt=f"{time}+08:00")

    assert list_totals(owner, **{"from": "2027-01-08", "to": "2027-01-09"}) == [3, 2]


def test_each_filter_selects_its_orders(owner, clerk, member):
    product = create_product(owner, 100)
    clerk_sale = create_order(clerk, build_line(product), paid={"cash": 100})
    top_up(owner, member, 200)
    create_sale(owner, 310, member=member, memberCouponId=issue_coupon(owner, member, 10))
    pay_order(owner, create_sale(owner, 400), "wechat", 400)

    assert list_totals(owner, clerkId=clerk.staff["id"]) == [100]
    assert list_totals(owner, productId=product["id"]) == [100]
    assert list_totals(owner, number=clerk_sale["number"].lower()) == [100]
    assert list_totals(owner, kind="topup") == [200]
    assert list_totals(owner, memberId=member["id"]) == [300, 200]
    assert list_totals(owner, hasCoupon=True) == [300]
    assert list_totals(owner, status="pending") == [300]
    assert list_totals(owner, method="wechat") == [400]


def test_filter_by_a_common_value_selects_the_same_orders(owner, monkeypatch):
    monkeypatch.setattr(listing, "MAX_SORTED_MATCH_COUNT", 0)
    product = create_product(owner, 100)
    create_order(owner, build_line(product), build_line(product), paid={"cash": 200})
    pay_order(owner, create_sale(owner, 400), "wechat", 400)

    page = owner.get("/orders", productId=product["id"])

    assert [order["totalCents"] for order in page["items"]] == [200]
    assert page["days"] == [{"date": "2027-01-10", "orderCount": 1, "totalCents": 200}]
    assert list_totals(owner, method="wechat") == [400]


@pytest.mark.parametrize(("has_discount", "expected_totals"), [(True, [100]), (False, [200])])
def test_discount_filter_selects_its_orders(owner, has_discount, expected_totals):
    create_sale(owner, 110, manualReductionCents=10)
    create_sale(owner, 200)

    assert list_totals(owner, hasDiscount=has_discount) == expected_totals


def test_service_staff_filter_selects_the_orders_with_their_lines(owner, clerk):
    create_sale(owner, 100)
    create_order(owner, build_line(create_product(owner, 200), staffId=clerk.staff["id"]))

    assert list_totals(owner, serviceStaffId=clerk.staff["id"]) == [200]


def test_refund_filter_selects_by_the_day_of_the_refund(owner, clock):
    orders = [create_sale(owner, total_cents, paid={"cash": total_cents}) for total_cents in (100, 200, 300)]
    refund_payment(owner, orders[0]["payments"][0], 1)
    clock.advance(timedelta(days=1))
    refund_payment(owner, orders[1]["payments"][0], 1)

    assert list_totals(owner, hasRefund=True, **{"from": "2027-01-11", "to": "2027-01-11"}) == [200]
    assert list_totals(owner, hasRefund=True) == [200, 100]


def test_method_filter_ignores_a_failed_attempt(owner):
    order = create_sale(owner, 100)
    pay_order(owner, order, "wechat", 100, last_digit="1")
    pay_order(owner, order, "cash", 100)

    assert list_totals(owner, method="wechat") == []


def test_day_figures_cover_the_whole_day_and_total_only_revenue(owner, member):
    create_sale(owner, 700, soldAt="2027-01-09T10:00:00+08:00")
    refund_payment(owner, create_sale(owner, 1000, paid={"cash": 1000})["payments"][0], 300)
    create_sale(owner, 2000)
    top_up(owner, member, 5000)

    assert owner.get("/orders", limit=1)["days"] == [{"date": "2027-01-10", "orderCount": 3, "totalCents": 700}]


def test_list_takes_the_same_statements_for_any_number_of_orders(owner, member, runtime):
    for _ in range(5):
        create_sale(owner, 100, member=member, paid={"cash": 100})

    with record_statements(runtime) as statements:
        owner.get("/orders")

    assert len(statements) == 8


def test_pending_orders_are_counted(owner, clerk):
    create_sale(owner, 100)

    assert clerk.get("/orders/attention")["pendingCount"] == 1


def test_list_has_no_order_of_another_store(owner, other_owner):
    create_sale(owner, 100)

    assert list_totals(other_owner) == []


@pytest.mark.parametrize("suffix", ["", "/refunds"])
def test_order_of_another_store_is_not_found(owner, other_owner, suffix):
    order = create_sale(owner, 100)

    assert get_error(other_owner.request("GET", f"/orders/{order['id']}{suffix}")) == (404, "not_found")
