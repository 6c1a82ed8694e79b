"""Creates a demo store's card plans, members, coupons and campaigns."""

from datetime import date, timedelta

from dev.demo.client import DemoClient, Resource
from dev.demo.stores import DemoStore
from kaizhang.core.clock import get_day_start
from kaizhang.stores.models import Industry

MEMBER_NAMES = [
    "王芳",
    "陈思雨",
    "李建国",
    "赵磊",
    "刘晓敏",
    "孙浩",
    "周丽",
    "吴桂英",
    "郑凯",
    "冯静",
    "许文博",
    "何秀兰",
]
TOPUP_TIERS_YUAN = [(100, 10), (300, 40), (500, 80), (1000, 200), (2000, 500)]


def create_members(owner: DemoClient, store: DemoStore, products: list[Resource], today: date) -> list[Resource]:
    """Every second member has a balance. The first has a discount card, and the second a visit card."""
    members = [
        owner.post(
            "/members",
            name=name,
            phone=f"1390000{6621 + 257 * index}",
            birthday=date(1975 + 2 * index, (today.month + index + 7) % 12 + 1, 12).isoformat(),
            licencePlate=f"沪A{12345 + 1111 * index}" if store.industry is Industry.AUTO else None,
        )
        for index, name in enumerate(MEMBER_NAMES[: store.member_count])
    ]
    topup_plans = [
        owner.post(
            "/card-plans",
            type="stored_value",
            name=f"充{price}送{bonus}",
            priceCents=price * 100,
            bonusCents=bonus * 100,
        )
        for price, bonus in TOPUP_TIERS_YUAN
    ]
    for index, member in enumerate(members[1::2]):
        _sell_plan(owner, member, topup_plans[3 - index % 2])
    discount_plan = owner.post(
        "/card-plans", type="discount", name="银卡", priceCents=2900, discountPct=5, validDays=365
    )
    _sell_plan(owner, members[0], discount_plan)
    _sell_plan(owner, members[0], topup_plans[1])
    if store.visit_card:
        _sell_plan(owner, members[1], _create_visit_plan(owner, store.visit_card, products))
    return members


def _create_visit_plan(owner: DemoClient, terms: tuple[str, str, int, int], products: list[Resource]) -> Resource:
    name, product_name, visits, price_cents = terms
    product_ids = [product["id"] for product in products if product["name"] == product_name]
    return owner.post(
        "/card-plans",
        type="visit",
        name=name,
        priceCents=price_cents,
        visits=visits,
        serviceProductIds=product_ids,
        validDays=180,
    )


def _sell_plan(owner: DemoClient, member: Resource, plan: Resource) -> None:
    owner.post(
        "/orders",
        kind="topup" if plan["type"] == "stored_value" else "card",
        memberId=member["id"],
        planId=plan["id"],
        payments=[{"method": "cash", "amountCents": plan["priceCents"]}],
    )


def create_coupons(owner: DemoClient, today: date) -> None:
    validity = {"validFrom": today.isoformat(), "validTo": (today + timedelta(days=60)).isoformat()}
    coupon = owner.post(
        "/coupons", name="满50减10", kind="amount_off", value=1000, minSpendCents=5000, totalQty=30, **validity
    )
    owner.post(f"/coupons/{coupon['id']}/issues", filter="all")
    reward = owner.post(
        "/coupons",
        name="老客回馈券",
        kind="percent_off",
        value=12,
        minSpendCents=10000,
        totalQty=50,
        pointsCost=100,
        **validity,
    )
    owner.post(f"/coupons/{reward['id']}/issues", filter="has_balance")


def create_campaigns(owner: DemoClient, today: date) -> None:
    """One is running, one upcoming and one ended."""
    for name, kind, params, first_day_offset, last_day_offset in (
        ("充值加赠", "topup_bonus", {"minTopupCents": 50000, "bonusCents": 2000}, 0, 25),
        ("周末全场 9 折", "discount", {"discountPct": 10}, 6, 7),
        ("开业特惠", "discount", {"discountPct": 15}, -40, -35),
    ):
        starts_at = get_day_start(today + timedelta(days=first_day_offset))
        ends_at = get_day_start(today + timedelta(days=last_day_offset + 1))
        owner.post(
            "/campaigns",
            name=name,
            kind=kind,
            params=params,
            startsAt=starts_at.isoformat(),
            endsAt=ends_at.isoformat(),
        )
