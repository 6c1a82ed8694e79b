"""The rules of orders and payments, restated with exact fractions. Amounts are in fen."""

from collections import Counter
from datetime import timedelta, timezone
from fractions import Fraction
from math import floor

from tests.simulation.entities import MEMBER_METHODS, Card, refuse_if

POINTS_PER_YUAN = "0.7"
CAMPAIGN_PCT = 15
TOPUP_CAMPAIGN_MINIMUM = 15000
TOPUP_CAMPAIGN_BONUS = 777


def round_half_up(value):
    return floor(value + Fraction(1, 2))


def split_amount(amount, weights):
    """Split by largest remainder, capped at the sum of `weights`."""
    if amount >= sum(weights):
        return list(weights)
    exact_shares = [Fraction(amount * weight, sum(weights)) for weight in weights]
    shares = [floor(share) for share in exact_shares]
    while sum(shares) < amount:
        remainders = [exact - share for exact, share in zip(exact_shares, shares, strict=True)]
        shares[remainders.index(max(remainders))] += 1
    return shares


def discount_lines(lines, amount=0, percentage=0):
    amount += round_half_up(Fraction(percentage, 100) * sum(line.net for line in lines))
    for line, share in zip(lines, split_amount(amount, [line.net for line in lines]), strict=True):
        line.net -= share


def calculate_points(order):
    if order.member is None or order.kind not in ("sale", "card"):
        return 0
    payments = [each for each in order.payments if each.state == "paid" and each.method != "stored_value"]
    return floor(Fraction(sum(each.amount - each.refunded for each in payments), 100) * Fraction(POINTS_PER_YUAN))


class OrderModel:
    def __init__(self, clock):
        self.clock = clock
        # Keyed by (day, figure, payment method).
        self.report = Counter()
        # The money that each provider holds for the store.
        self.provider_balances = Counter()

    @property
    def today(self):
        return self.clock.now().astimezone(timezone(timedelta(hours=8))).date()

    def is_card_valid(self, card):
        return not card.is_cancelled and self.today <= card.last_day

    def price_sale(self, order, reduction):
        for line in order.lines:
            line.net = 0 if line.card else round_half_up(line.qty * line.product.price)
        subtotal = sum(line.net for line in order.lines)
        cards = order.member.cards if order.member else []
        percentages = [card.order.plan.discount_pct for card in cards if self.is_card_valid(card)]
        discount_lines(order.lines, percentage=max(percentages, default=0))
        discount_lines([line for line in order.lines if line.product.is_in_campaign], percentage=CAMPAIGN_PCT)
        if order.coupon:
            discount_lines(
                order.lines, **{"percentage" if order.coupon.is_percentage else "amount": order.coupon.value}
            )
        discount_lines(order.lines, amount=reduction)
        order.total = sum(line.net for line in order.lines)
        return subtotal

    def price_member_order(self, order, amount):
        order.total = order.plan.price if order.plan else amount
        if order.kind == "topup":
            order.bonus = order.plan.bonus if order.plan else 0
            order.bonus += TOPUP_CAMPAIGN_BONUS if order.total >= TOPUP_CAMPAIGN_MINIMUM else 0

    def create_order(self, order, subtotal, payments):
        member, coupon = order.member, order.coupon
        visit_lines = [line for line in order.lines if line.card]
        is_settlement = order.kind == "debt_settlement"
        refuse_if(
            coupon_redeemed=coupon and coupon.is_taken,
            coupon_expired=coupon and self.today > coupon.last_day,
            coupon_min_spend_not_met=coupon and subtotal < coupon.min_spend,
            card_cancelled=any(line.card.is_cancelled for line in visit_lines),
            card_expired=any(self.today > line.card.last_day for line in visit_lines),
            insufficient_visits=any(line.qty > line.card.remaining_visits for line in visit_lines),
            settlement_pending=is_settlement and member.pending_settlement,
            settlement_exceeds_debt=is_settlement and order.total > member.debt,
            **self.find_method_violations(order, payments),
        )
        self.take_coupon_and_visits(order, sign=1)
        if is_settlement:
            member.pending_settlement = order
        for payment in payments:
            order.payments.append(payment)
            self.succeed_payment(order, payment)
        self.complete_if_paid(order)

    def find_method_violations(self, order, payments):
        has_member_method = any(payment.method in MEMBER_METHODS for payment in payments)
        spend = sum(payment.amount for payment in payments if payment.method == "stored_value")
        return {
            "member_required": has_member_method and order.member is None,
            "payment_method_not_allowed": has_member_method and order.kind in ("topup", "debt_settlement"),
            "insufficient_balance": order.member and spend > order.member.balance,
        }

    def add_payment(self, order, payment):
        refuse_if(
            order_not_pending=order.status != "pending",
            payment_exceeds_due=payment.amount > order.due,
            second_payment_below_due=payment.amount < order.due < order.total,
            **self.find_method_violations(order, [payment]),
        )
        order.payments.append(payment)

    def succeed_payment(self, order, payment):
        payment.state = "paid"
        member = order.member
        if payment.method == "stored_value":
            payment.bonus = round_half_up(Fraction(payment.amount * member.bonus, member.balance))
            member.balance -= payment.amount
            member.bonus -= payment.bonus
        elif payment.method == "on_account":
            member.debt += payment.amount
        self.provider_balances[payment.method] += payment.amount
        self.complete_if_paid(order)

    def complete_if_paid(self, order):
        if order.status != "pending" or order.refundable < order.total:
            return
        order.status = "paid"
        order.points = calculate_points(order)
        for line in order.lines:
            self.change_stock(line.product, -line.qty)
        for payment in order.payments:
            self.report_money(order, payment.method, payment.refundable)
        if order.kind in ("sale", "card"):
            self.report[self.today, "orders", None] += 1
        if order.member:
            self.deliver_order(order, order.member)

    def deliver_order(self, order, member):
        member.points += order.points
        if order.kind == "topup":
            self.change_credit(order, sign=1)
        elif order.kind == "debt_settlement":
            member.debt -= order.total
            member.pending_settlement = None
        elif order.kind == "card":
            order.card = Card(order, order.plan.visits, self.today + timedelta(days=order.plan.valid_days - 1))
            member.cards.append(order.card)

    def fail_order(self, order):
        order.status = "failed"
        self.take_coupon_and_visits(order, sign=-1)
        for payment in order.payments:
            if payment.state == "open":
                payment.state = "failed"
        if order.kind == "debt_settlement":
            order.member.pending_settlement = None

    def take_coupon_and_visits(self, order, sign):
        if order.coupon:
            order.coupon.is_taken = sign > 0
        for line in order.lines:
            if line.card:
                line.card.remaining_visits -= sign * line.qty

    def change_credit(self, order, sign):
        order.member.balance += sign * (order.total + order.bonus)
        order.member.bonus += sign * order.bonus

    def change_stock(self, product, qty):
        if product.stock is not None:
            product.stock += qty

    def report_money(self, order, method, amount):
        self.report[self.today, "revenue" if order.kind in ("sale", "card") else order.kind, method] += amount
        if method not in MEMBER_METHODS:
            self.report[self.today, "received", method] += amount
