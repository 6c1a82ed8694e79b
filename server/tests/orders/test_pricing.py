import json
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kaizhang.orders.errors import CouponMinSpendNotMetError
from kaizhang.orders.pricing import CampaignDiscount, Cart, CartLine, CouponDiscount, allocate_cents, price_cart

CONTRACT_CASES = json.loads((Path(__file__).parents[3] / "contracts" / "pricing.json").read_text(encoding="utf-8"))
PRICED_CASES = [case for case in CONTRACT_CASES if "error" not in case["expected"]]
REFUSED_CASES = [case for case in CONTRACT_CASES if "error" in case["expected"]]

percentages = st.integers(1, 99)
category_ids = st.sampled_from(["berries", "citrus", "melons"])
carts = st.builds(
    Cart,
    lines=st.lists(
        st.builds(CartLine, st.integers(1, 99_999), st.integers(0, 100_000), category_ids, st.booleans()),
        min_size=1,
        max_size=12,
    ),
    member_discount_pct=st.integers(0, 99),
    campaigns=st.lists(st.builds(CampaignDiscount, percentages, st.frozensets(category_ids)), max_size=3),
    coupon=st.none()
    | st.builds(CouponDiscount, percentages, st.just(True), st.just(0))
    | st.builds(CouponDiscount, st.integers(1, 100_000), st.just(False), st.just(0)),
    manual_reduction_cents=st.integers(0, 100_000),
)


def parse_cart(cart):
    coupon = cart.get("coupon")
    return Cart(
        lines=[
            CartLine(
                int(Decimal(line["qty"]) * 1000),
                line["unitPriceCents"],
                line.get("categoryId"),
                line.get("usesVisitCard", False),
            )
            for line in cart["lines"]
        ],
        member_discount_pct=cart.get("memberDiscountPct", 0),
        campaigns=[
            CampaignDiscount(campaign["discountPct"], campaign.get("categoryIds", ()))
            for campaign in cart.get("campaigns", [])
        ],
        coupon=coupon and CouponDiscount(coupon["value"], coupon["kind"] == "percent_off", coupon["minSpendCents"]),
        manual_reduction_cents=cart.get("manualReductionCents", 0),
    )


@pytest.mark.parametrize("case", PRICED_CASES, ids=lambda case: case["name"])
def test_cart_is_priced_as_the_contract_states(case):
    pricing = price_cart(parse_cart(case["cart"]))

    assert {
        "lineCents": pricing.line_cents,
        "subtotalCents": pricing.subtotal_cents,
        "memberDiscountCents": pricing.member_discount_cents,
        "campaignDiscountCents": pricing.campaign_discount_cents,
        "couponDiscountCents": pricing.coupon_discount_cents,
        "manualReductionCents": pricing.manual_reduction_cents,
        "netCents": pricing.net_cents,
        "totalCents": pricing.total_cents,
    } == case["expected"]


@pytest.mark.parametrize("case", REFUSED_CASES, ids=lambda case: case["name"])
def test_cart_is_refused_as_the_contract_states(case):
    with pytest.raises(CouponMinSpendNotMetError) as error:
        price_cart(parse_cart(case["cart"]))

    assert error.value.code == case["expected"]["error"]


@given(carts)
def test_net_amounts_sum_to_the_subtotal_less_all_discounts(cart):
    pricing = price_cart(cart)

    assert sum(pricing.net_cents) == (
        sum(pricing.line_cents)
        - pricing.member_discount_cents
        - pricing.campaign_discount_cents
        - pricing.coupon_discount_cents
        - pricing.manual_reduction_cents
    )


@given(carts)
def test_net_amount_is_between_zero_and_the_line_amount(cart):
    pricing = price_cart(cart)

    assert all(0 <= net <= line for net, line in zip(pricing.net_cents, pricing.line_cents, strict=True))


@given(st.integers(0, 10_000), st.lists(st.integers(0, 10_000), max_size=12))
def test_shares_sum_to_the_amount_capped_at_the_weights(amount_cents, weights_cents):
    assert sum(allocate_cents(amount_cents, weights_cents)) == min(amount_cents, sum(weights_cents))


@given(st.integers(0, 1_000), st.lists(st.integers(1_000, 10_000), min_size=1, max_size=12))
def test_share_is_within_one_fen_of_its_exact_proportion(amount_cents, weights_cents):
    total_cents = sum(weights_cents)

    shares = allocate_cents(amount_cents, weights_cents)

    assert all(
        abs(share * total_cents - amount_cents * weight) < total_cents
        for share, weight in zip(shares, weights_cents, strict=True)
    )
