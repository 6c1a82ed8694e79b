"""Compares what the API shows with the model."""

from collections import Counter
from fractions import Fraction

from kaizhang.audit.stores import audit_store
from tests.simulation.entities import PROVIDER_METHODS
from tests.support.api_client import pick_fields


def assert_equal(subject, actual, expected):
    assert actual == expected, f"{subject}: the server has {actual}, the model has {expected}"


def check_order(store, order, output=None):
    """Also copies the ids that the server assigned into the model."""
    output = output or store.owner.get(f"/orders/{order.id}")
    assert_equal(
        f"order {order.id}",
        pick_fields(output, "status", "totalCents", "refundedCents", "refundableCents"),
        (order.status, order.total, order.refunded, order.refundable),
    )
    for line, line_output in zip(order.lines, output["lines"], strict=True):
        line.id = line_output["id"]
        actual = line_output["netCents"], Fraction(line_output["refundedQty"]), line_output["refundedCents"]
        assert_equal(f"line {line.id}", actual, (line.net, line.returned_qty, line.returned_amount))
    for payment, payment_output in zip(order.payments, output["payments"], strict=True):
        payment.id = payment_output["id"]
        actual = pick_fields(payment_output, "method", "amountCents", "refundedCents")
        assert_equal(f"payment {payment.id}", actual, (payment.method, payment.amount, payment.refunded))
    if order.member:
        check_member(store, order.member)


def check_member(store, member):
    output = store.owner.get(f"/members/{member.id}")
    assert_equal(
        f"member {member.id}",
        pick_fields(output, "balanceCents", "bonusCents", "debtCents", "points"),
        (member.balance, member.bonus, member.debt, member.points),
    )
    cards = {card["orderId"]: card for card in output["cards"]}
    assert_equal(
        f"cards of member {member.id}",
        {order_id: (card["remainingVisits"], card["status"] == "cancelled") for order_id, card in cards.items()},
        {card.order.id: (card.remaining_visits, card.is_cancelled) for card in member.cards},
    )
    for card in member.cards:
        card.id = cards[card.order.id]["id"]
    assert_equal(
        f"coupons of member {member.id}",
        {coupon["id"]: coupon["status"] == "redeemed" for coupon in output["coupons"]},
        {coupon.id: coupon.is_taken for coupon in member.coupons},
    )


def check_report(store, day):
    report = store.owner.get("/reports/summary", **{"from": day, "to": day})
    expected = {key[1:]: value for key, value in store.model.report.items() if key[0] == day and value}
    expected_totals = Counter()
    for (figure, _), value in expected.items():
        expected_totals[figure] += value
    assert_equal(
        f"report of {day}",
        pick_fields(report, "revenueCents", "orderCount", "topupCents", "settlementCents"),
        pick_fields(expected_totals, "revenue", "orders", "topup", "debt_settlement"),
    )
    for figure in ("revenue", "received"):
        assert_equal(
            f"{figure} of {day}",
            {each["method"]: each["amountCents"] for each in report[f"{figure}ByMethod"] if each["amountCents"]},
            {method: value for (name, method), value in expected.items() if name == figure},
        )


def check_stock(store):
    for product in store.products:
        stock = store.owner.get(f"/products/{product.id}")["stock"]
        assert_equal(f"stock of {product.id}", stock and Fraction(stock), product.stock)


def check_final_state(store):
    """No payment or refund may be open."""
    for member in store.members:
        check_member(store, member)
    check_stock(store)
    check_report(store, store.model.today)
    for method in PROVIDER_METHODS:
        balance = store.providers[method].calculate_balance()
        assert_equal(f"money held at {method}", balance, store.model.provider_balances[method])
    assert_equal("audit", audit_store(store.runtime.engine, store.owner.store_id), [])
