import pytest

from tests.support.api_client import get_error, pick_fields
from tests.support.catalog import create_product
from tests.support.members import create_member, get_member
from tests.support.orders import create_plan, post_order, sell_card


def post_plan(client, **fields):
    return client.request("POST", "/card-plans", {"name": "会员卡", "priceCents": 10000, **fields})


def test_clerk_lists_plans_by_price(owner, clerk):
    for price_cents in (30000, 10000):
        create_plan(owner, "stored_value", price_cents)

    assert [plan["priceCents"] for plan in clerk.get("/card-plans")["items"]] == [10000, 30000]


def test_terms_of_other_types_are_dropped(owner):
    plan = create_plan(owner, "stored_value", 10000, bonusCents=2000, discountPct=5, visits=3, validDays=30)

    assert pick_fields(plan, "bonusCents", "discountPct", "visits", "validDays") == (2000, None, None, None)


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "stored_value", "priceCents": 0},
        {"type": "discount"},
        {"type": "discount", "discountPct": 100},
        {"type": "visit", "visits": 10},
    ],
)
def test_plan_without_the_terms_of_its_type_is_refused(owner, fields):
    assert get_error(post_plan(owner, **fields)) == (422, "invalid_input")


def test_visit_plan_cannot_cover_a_product_of_another_store(owner, other_owner):
    product = create_product(other_owner, 3800)

    response = post_plan(owner, type="visit", visits=10, serviceProductIds=[product["id"]])

    assert get_error(response) == (404, "not_found")


def test_null_removes_the_expiry_of_a_plan(owner):
    plan = create_plan(owner, "discount", 1000, discountPct=5, validDays=30)

    assert owner.patch(f"/card-plans/{plan['id']}", {"validDays": None})["validDays"] is None


def test_editing_and_retiring_a_plan_leaves_sold_cards_as_they_were(owner):
    member = create_member(owner)
    sell_card(owner, member, "discount", 1000, discountPct=5, validDays=30)
    [card] = get_member(owner, member)["cards"]

    owner.patch(f"/card-plans/{card['planId']}", {"name": "金卡", "discountPct": 20, "validDays": 1, "retired": True})

    assert get_member(owner, member)["cards"] == [card]


def test_retired_plan_is_not_sold(owner):
    plan = create_plan(owner, "stored_value", 10000)
    owner.patch(f"/card-plans/{plan['id']}", {"retired": True})

    response = post_order(owner, kind="topup", member=create_member(owner), planId=plan["id"])

    assert get_error(response) == (409, "card_plan_retired")
