"""Random operations that create and pay orders."""

from datetime import timedelta
from decimal import Decimal
from fractions import Fraction
from functools import partial

from tests.simulation.checks import assert_equal, check_order
from tests.simulation.entities import PROVIDER_METHODS, Coupon, Line, Member, Order, Payment
from tests.support import members
from tests.support import orders as api

LOCAL_METHODS = ("cash", "cash", "external", "stored_value", "on_account")
# The fake provider's outcomes: success, failure, password entry, no confirmation, outage.
CODE_DIGITS = "000001234"


def format_qty(qty):
    return str(Decimal(qty.numerator) / qty.denominator)


def choose_lines(store):
    def choose_qty():
        return (
            Fraction(store.random.randint(1, 3000), 1000) if store.flip_coin() else Fraction(store.random.randint(1, 3))
        )

    return [Line(store.random.choice(store.products), choose_qty()) for _ in range(store.random.randint(1, 4))]


def choose_payments(store, total):
    """No payment, a part of the total, the total, or a split."""
    part = store.random.randint(0, total)
    amounts = store.random.choice([[], [part], [total], [total], [part, total - part]])
    return [Payment(store.random.choice(LOCAL_METHODS), amount) for amount in amounts if amount]


def submit_order(store, order, payments, subtotal=0, **fields):
    body = api.build_order(
        kind=order.kind,
        memberId=order.member and order.member.id,
        totalCents=order.total,
        payments=[{"method": payment.method, "amountCents": payment.amount} for payment in payments],
        **fields,
    )
    if reply := store.send_request("/orders", body, partial(store.model.create_order, order, subtotal, payments)):
        order.id = reply["id"]
        check_order(store, order, reply)
        store.recent_orders.append(order)
        if order.status == "pending":
            store.pending_orders.append(order)


def build_line_inputs(order):
    return [
        {"productId": line.product.id, "qty": format_qty(line.qty), "memberCardId": line.card and line.card.id}
        for line in order.lines
    ]


def sell_products(store):
    member = store.choose_member() if store.flip_coin(0.75) else None
    order = Order("sale", member, store.model.clock.now(), lines=choose_lines(store))
    if member and member.coupons and store.flip_coin(0.4):
        order.coupon = store.random.choice(member.coupons[-2:])
    visit_cards = [card for card in member.cards if card.remaining_visits is not None] if member else []
    if visit_cards and store.flip_coin(0.3):
        card = visit_cards[-1]
        order.lines.append(
            Line(store.service, Fraction(store.random.randint(1, int(card.remaining_visits) or 1)), card)
        )
    reduction = store.random.choice([0, 0, 0, store.random.randint(1, 3000)])
    subtotal = store.model.price_sale(order, reduction)
    fields = {"memberCouponId": order.coupon and order.coupon.id, "manualReductionCents": reduction}
    submit_order(store, order, choose_payments(store, order.total), subtotal, lines=build_line_inputs(order), **fields)


def upload_queued_sale(store):
    order = Order("sale", None, store.model.clock.now(), lines=choose_lines(store))
    store.model.price_sale(order, reduction=0)
    lines = [each | {"netCents": line.net} for each, line in zip(build_line_inputs(order), order.lines, strict=True)]
    payments = [Payment("cash", order.total)] if order.total else []
    submit_order(store, order, payments, lines=lines, soldAt=order.created_at.isoformat())


def submit_member_order(store, kind, member, plan=None, amount=None):
    order = Order(kind, member, store.model.clock.now(), plan=plan)
    store.model.price_member_order(order, amount)
    submit_order(store, order, choose_payments(store, order.total), planId=plan and plan.id, amountCents=amount)


def top_up_balance(store):
    terms = {"plan": store.topup_plan} if store.flip_coin() else {"amount": store.random.randint(1, 20000)}
    submit_member_order(store, "topup", store.choose_member(), **terms)


def sell_card(store):
    submit_member_order(store, "card", store.choose_member(), plan=store.random.choice(store.card_plans))


def settle_debt(store):
    member = store.choose_member()
    amount = store.random.choice([member.debt, store.random.randint(0, member.debt + 100)]) or 1
    submit_member_order(store, "debt_settlement", member, amount=amount)


def pay_order(store):
    order = choose_pending_order(store)
    if order is None:
        return
    amount = (order.due if store.flip_coin(0.7) else store.random.randint(0, order.total)) or 1
    payment = Payment(store.random.choice(PROVIDER_METHODS if store.flip_coin(0.7) else LOCAL_METHODS), amount)
    digit = store.random.choice(CODE_DIGITS) if payment.method in PROVIDER_METHODS else "0"
    body = api.build_payment(payment.method, amount, digit)
    if store.send_request(f"/orders/{order.id}/payments", body, partial(store.model.add_payment, order, payment)):
        if digit == "0":
            store.model.succeed_payment(order, payment)
        elif digit == "1":
            payment.state = "failed"
        payment.succeeds_later = digit in "24"
        store.outcome_counts[f"payment code ending in {digit}"] += 1
    check_order(store, order)


def cancel_payment(store):
    for order in store.pending_orders:
        for payment in order.payments:
            if payment.state == "open":
                store.owner.post(f"/payments/{payment.id}/cancel")
                payment.state = "failed"
                check_order(store, order)
                return


def choose_pending_order(store):
    """Now and then the order is one that has been paid or cancelled since."""
    is_any_order = store.flip_coin(0.1)
    orders = [order for order in store.pending_orders if is_any_order or order.status == "pending"]
    return store.random.choice(orders) if orders else None


def repeat_request(store):
    if store.recent_requests:
        path, body, resource_id = store.random.choice(store.recent_requests)
        assert_equal(f"id of the repeated {path}", store.owner.post(path, body)["id"], resource_id)


def issue_coupon(store):
    member, today = store.choose_member(), store.model.today
    is_percentage = store.flip_coin()
    value = store.random.randint(1, 99 if is_percentage else 3000)
    coupon = Coupon(value, is_percentage, store.random.choice([0, 3000]), today + timedelta(store.random.randint(0, 1)))
    coupon.id = members.issue_coupon(
        store.owner,
        {"id": member.id},
        value,
        kind="percent_off" if is_percentage else "amount_off",
        minSpendCents=coupon.min_spend,
        validTo=coupon.last_day.isoformat(),
    )
    member.coupons.append(coupon)


def create_member(store):
    """The new member replaces the oldest active one, which bounds the cards and coupons of any one member."""
    store.members.append(Member(members.create_member(store.owner)["id"]))
