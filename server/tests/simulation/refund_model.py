"""The rules of refunds and cancellations, restated with exact fractions. Amounts are in fen."""

from fractions import Fraction

from tests.simulation.entities import MEMBER_METHODS, Refund, refuse_if
from tests.simulation.order_model import OrderModel, calculate_points, round_half_up, split_amount


def get_refund_rank(payment):
    return MEMBER_METHODS.index(payment.method) if payment.method in MEMBER_METHODS else len(MEMBER_METHODS)


class RefundModel(OrderModel):
    def refund_amount(self, order, payment, amount):
        self.check_refundable(order)
        refuse_if(refund_exceeds_paid=amount > payment.refundable)
        return self.start_refund(Refund(order, {payment: amount}, {}, {}, restock=False))

    def refund_lines(self, order, qty_by_line, restock):
        """Without `qty_by_line`, refund all that remains."""
        self.check_refundable(order)
        remaining_qty = {line: line.qty - line.returned_qty for line in order.lines if line.returned_qty < line.qty}
        qty_by_line = qty_by_line or remaining_qty
        refuse_if(refund_exceeds_sold=any(qty > remaining_qty.get(line, 0) for line, qty in qty_by_line.items()))
        line_amounts = [
            max(0, round_half_up(line.net * (line.returned_qty + qty) / line.qty) - line.returned_amount)
            for line, qty in qty_by_line.items()
        ]
        if order.card:
            unused_share = Fraction(order.card.remaining_visits, order.plan.visits) if order.plan.visits else 1
            amount = max(0, round_half_up(order.total * unused_share) - order.total + order.refundable)
        else:
            amount = order.refundable if qty_by_line == remaining_qty else min(order.refundable, sum(line_amounts))
        refuse_if(nothing_to_refund=not amount and not qty_by_line)

        amount_by_line = dict(zip(qty_by_line, split_amount(amount, line_amounts), strict=True))
        return self.start_refund(
            Refund(order, self.assign_payments(order, amount), qty_by_line, amount_by_line, restock)
        )

    def cancel_order(self, order):
        refuse_if(order_not_pending=order.status not in ("pending", "failed"))
        refund = Refund(order, self.assign_payments(order, order.refundable), {}, {}, restock=False)
        self.check_settlement(refund)
        if order.status == "pending":
            self.fail_order(order)
        self.reserve_refund(refund, sign=1)
        return refund

    def check_refundable(self, order):
        refuse_if(order_not_refundable=order.status not in ("paid", "partially_refunded"))

    def check_settlement(self, refund):
        has_debt_part = any(payment.method == "on_account" for payment in refund.amount_by_payment)
        refuse_if(settlement_pending=has_debt_part and refund.order.member.pending_settlement)

    def assign_payments(self, order, amount):
        amount_by_payment = {}
        for payment in sorted(order.payments, key=get_refund_rank):
            if share := min(payment.refundable, amount - sum(amount_by_payment.values())):
                amount_by_payment[payment] = share
        return amount_by_payment

    def start_refund(self, refund):
        order, member = refund.order, refund.order.member
        self.check_settlement(refund)
        if order.kind == "topup" and order.refundable == order.total:
            refuse_if(
                partial_topup_refund=refund.amount < order.total,
                topup_already_spent=member.balance - member.bonus < order.total or member.bonus < order.bonus,
            )
            self.change_credit(order, sign=-1)
        if order.card:
            order.card.is_cancelled = True
        self.reserve_refund(refund, sign=1)
        return refund

    def reserve_refund(self, refund, sign):
        for payment, amount in refund.amount_by_payment.items():
            payment.reserved += sign * amount
        for line, qty in refund.qty_by_line.items():
            line.returned_qty += sign * qty
            line.returned_amount += sign * refund.amount_by_line[line]

    def finish_refund(self, refund, refusing_methods):
        """End a reserved refund, given the providers that refuse their parts."""
        order = refund.order
        self.reserve_refund(refund, sign=-1)
        if refund.provider_methods and refund.provider_methods <= refusing_methods:
            if order.status == "paid" and order.refundable == order.total:
                self.restore_prepayment(order)
            return

        parts = refund.amount_by_payment
        refund.amount_by_payment = {each: parts[each] for each in parts if each.method not in refusing_methods}
        line_amounts = split_amount(refund.amount, list(refund.amount_by_line.values()))
        for (line, qty), amount in zip(refund.qty_by_line.items(), line_amounts, strict=True):
            self.return_line(line, qty, amount, refund.restock)
        for payment, amount in refund.amount_by_payment.items():
            self.return_money(order, payment, amount)
        if order.status != "failed":
            self.update_refunded_order(order, refund.amount)

    def restore_prepayment(self, order):
        if order.card:
            order.card.is_cancelled = False
        elif order.kind == "topup":
            self.change_credit(order, sign=1)

    def return_line(self, line, qty, amount, restock):
        line.returned_qty += qty
        line.returned_amount += amount
        if line.card:
            line.card.remaining_visits += qty
        if restock:
            self.change_stock(line.product, qty)

    def return_money(self, order, payment, amount):
        member = order.member
        cash_excess = 0
        if payment.method == "stored_value":
            ratio = Fraction(payment.bonus, payment.amount)
            member.balance += amount
            member.bonus += round_half_up(ratio * (payment.refunded + amount)) - round_half_up(ratio * payment.refunded)
        elif payment.method == "on_account":
            settling = member.pending_settlement.total if member.pending_settlement else 0
            cash_excess = max(0, amount - (member.debt - settling))
            member.debt -= amount - cash_excess
        payment.refunded += amount
        self.provider_balances[payment.method] -= amount
        if order.status != "failed":
            self.report_money(order, payment.method, -amount)
        self.report[self.today, "received", "cash"] -= cash_excess

    def update_refunded_order(self, order, amount):
        if order.member:
            order.member.points += calculate_points(order) - order.points
            order.points = calculate_points(order)
        if order.kind == "debt_settlement":
            order.member.debt += amount
        has_visits = any(line.card and line.returned_qty < line.qty for line in order.lines)
        order.status = "partially_refunded" if has_visits or order.refunded < order.total else "refunded"
        has_goods = any(line.returned_qty < line.qty for line in order.lines)
        is_full = order.status == "refunded" and (order.total or not has_goods)
        if is_full and order.coupon and self.today <= order.coupon.last_day:
            order.coupon.is_taken = False
