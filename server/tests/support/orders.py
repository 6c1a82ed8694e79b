"""Builds orders, and what they need, through the API."""

from uuid import uuid4

from tests.support.api_client import generate_client_ref, read_body
from tests.support.catalog import create_product
from tests.support.members import get_member

PAYMENT_CODE_PREFIXES = {"wechat": "13", "alipay": "28", "bestpay": "51"}


def create_plan(owner, plan_type, price_cents, **terms):
    return owner.post("/card-plans", {"type": plan_type, "name": "会员卡", "priceCents": price_cents, **terms})


def create_campaign(owner, kind, **params):
    period = {"startsAt": "2027-01-01T00:00:00+08:00", "endsAt": "2100-01-01T00:00:00+08:00"}
    return owner.post("/campaigns", {"name": "新年活动", "kind": kind, "params": params, **period})


def build_line(product, qty="1", **fields):
    return {"productId": product["id"], "qty": qty, **fields}


def build_payments(**cents_by_method):
    return [{"method": method, "amountCents": cents} for method, cents in cents_by_method.items()]


def build_order(*lines, member=None, paid=None, **fields):
    """`paid` maps payment methods to amounts."""
    body = {"clientRef": generate_client_ref(), **fields}
    if lines:
        body["lines"] = list(lines)
    if member:
        body["memberId"] = member["id"]
    if paid:
        body["payments"] = build_payments(**paid)
    return body


def post_order(client, *lines, **fields):
    return client.request("POST", "/orders", build_order(*lines, **fields))


def create_order(client, *lines, **fields):
    return read_body(post_order(client, *lines, **fields))


def create_sale(owner, total_cents, **fields):
    """Sell one new product at `total_cents`."""
    return create_order(owner, build_line(create_product(owner, total_cents)), **fields)


def top_up(owner, member, price_cents, bonus_cents=0):
    plan = create_plan(owner, "stored_value", price_cents, bonusCents=bonus_cents)
    return create_order(owner, kind="topup", member=member, planId=plan["id"], paid={"cash": price_cents})


def sell_card(owner, member, plan_type, price_cents, **terms):
    """Return the order and the id of the new card."""
    plan = create_plan(owner, plan_type, price_cents, **terms)
    order = create_order(owner, kind="card", member=member, planId=plan["id"], paid={"cash": price_cents})
    return order, next(card["id"] for card in get_member(owner, member)["cards"] if card["planId"] == plan["id"])


def sell_visit_card(owner, member, product, visits, price_cents=30000, **terms):
    return sell_card(owner, member, "visit", price_cents, visits=visits, serviceProductIds=[product["id"]], **terms)


def build_payment(method, amount_cents, last_digit="0"):
    """`last_digit` selects the fake provider's outcome."""
    body = {"clientRef": generate_client_ref(), "method": method, "amountCents": amount_cents}
    if method in PAYMENT_CODE_PREFIXES:
        body["code"] = f"{PAYMENT_CODE_PREFIXES[method]}{uuid4().int % 10**15:015d}{last_digit}"
    return body


def post_payment(client, order, method, amount_cents, **options):
    return client.request("POST", f"/orders/{order['id']}/payments", build_payment(method, amount_cents, **options))


def pay_order(client, order, method, amount_cents, **options):
    return read_body(post_payment(client, order, method, amount_cents, **options))


def post_refund(client, order, **fields):
    return client.request("POST", f"/orders/{order['id']}/refunds", {"clientRef": generate_client_ref(), **fields})


def refund_order(client, order, **fields):
    return read_body(post_refund(client, order, **fields))


def select_line(order, index, qty="1"):
    return {"orderLineId": order["lines"][index]["id"], "qty": qty}


def post_payment_refund(client, payment, amount_cents, **fields):
    return client.request("POST", f"/payments/{payment['id']}/refund", {"amountCents": amount_cents, **fields})


def refund_payment(client, payment, amount_cents, **fields):
    return read_body(post_payment_refund(client, payment, amount_cents, **fields))


def get_order(client, order):
    return client.get(f"/orders/{order['id']}")
