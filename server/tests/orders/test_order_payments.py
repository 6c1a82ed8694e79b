from datetime import timedelta

import pytest

from tests.support.api_client import get_error, pick_fields
from tests.support.catalog import create_product, get_stock
from tests.support.members import get_ledger, get_member
from tests.support.orders import (
    build_line,
    create_order,
    create_sale,
    get_order,
    pay_order,
    post_order,
    post_payment,
    top_up,
)


def test_stored_value_payment_is_refused_when_balance_is_below_amount(owner, member):
    top_up(owner, member, 3000)

    response = post_order(owner, build_line(create_product(owner, 4500)), member=member, paid={"stored_value": 4500})

    assert get_error(response) == (409, "insufficient_balance")
    assert response.json()["details"]["balanceCents"] == 3000


def test_split_of_stored_value_and_cash_earns_points_on_the_cash(owner, member):
    top_up(owner, member, 3000)

    order = create_sale(owner, 4500, member=member, paid={"stored_value": 3000, "cash": 1500})

    assert pick_fields(order, "status", "pointsEarned") == ("paid", 15)
    assert pick_fields(get_member(owner, member), "balanceCents", "points") == (0, 15)


def test_refused_second_payment_undoes_the_first_and_stores_no_order(owner, member):
    response = post_order(
        owner, build_line(create_product(owner, 4500)), member=member, paid={"on_account": 1500, "stored_value": 3000}
    )

    assert get_error(response) == (409, "insufficient_balance")
    assert get_member(owner, member)["debtCents"] == 0
    assert owner.get("/orders")["items"] == []


def test_stored_value_takes_from_the_bonus_part_in_proportion(owner, member):
    top_up(owner, member, 100000, 20000)

    order = create_sale(owner, 30000, member=member, paid={"stored_value": 30000})

    assert order["payments"][0]["bonusCents"] == 5000


def test_on_account_payment_adds_to_the_debt_and_earns_points(owner, member):
    create_sale(owner, 2599, member=member, paid={"on_account": 2599})

    assert pick_fields(get_member(owner, member), "debtCents", "points") == (2599, 25)


@pytest.mark.parametrize("method", ["stored_value", "on_account"])
def test_member_method_is_refused_without_a_member(owner, method):
    assert get_error(post_payment(owner, create_sale(owner, 100), method, 100)) == (409, "member_required")


def test_external_payment_is_refused_until_the_owner_enables_it(owner):
    order = create_sale(owner, 100)
    assert get_error(post_payment(owner, order, "external", 100)) == (409, "external_payments_disabled")

    owner.patch("/stores/current", {"externalPaymentsEnabled": True})

    assert pay_order(owner, order, "external", 100)["status"] == "succeeded"


def test_balance_changes_with_its_payment_but_stock_and_points_wait_for_the_total(owner, member):
    top_up(owner, member, 3000)
    product = create_product(owner, 4500, stock="10")
    order = create_order(owner, build_line(product), member=member, paid={"stored_value": 3000})
    assert pick_fields(get_member(owner, member), "balanceCents", "points") == (0, 0)
    assert (order["status"], order["dueCents"], get_stock(owner, product)) == ("pending", 1500, "10")

    pay_order(owner, order, "wechat", 1500)

    assert (get_order(owner, order)["status"], get_stock(owner, product)) == ("paid", "9")
    assert [entry["type"] for entry in get_ledger(owner, member)] == ["topup", "spend", "points"]


@pytest.mark.parametrize(("amount_cents", "code"), [(2001, "payment_exceeds_due"), (1999, "second_payment_below_due")])
def test_second_payment_must_equal_the_remainder(owner, amount_cents, code):
    order = create_sale(owner, 3000, paid={"cash": 1000})

    assert get_error(post_payment(owner, order, "cash", amount_cents)) == (409, code)


def test_unresolved_payment_counts_toward_the_total(owner):
    order = create_sale(owner, 3000)
    pay_order(owner, order, "wechat", 3000, last_digit="3")

    assert get_error(post_payment(owner, order, "cash", 3000)) == (409, "payment_exceeds_due")


def test_failed_payment_leaves_the_order_open_to_a_split(owner):
    order = create_sale(owner, 3000)
    pay_order(owner, order, "wechat", 3000, last_digit="1")

    pay_order(owner, order, "cash", 1000)
    pay_order(owner, order, "alipay", 2000)

    assert get_order(owner, order)["status"] == "paid"


def test_paid_order_takes_no_further_payment(owner):
    order = create_sale(owner, 100, paid={"cash": 100})

    assert get_error(post_payment(owner, order, "cash", 100)) == (409, "order_not_pending")


def test_order_counts_on_the_day_that_it_is_paid(owner, clock):
    order = create_sale(owner, 3000, paid={"cash": 1000})
    clock.advance(timedelta(hours=12))

    pay_order(owner, order, "cash", 2000)

    assert get_order(owner, order)["businessDate"] == "2027-01-11"
