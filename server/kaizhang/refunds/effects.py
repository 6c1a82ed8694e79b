"""What a refund does to the member, the stock and the order. The preview calculates; a success also applies."""

from functools import partial

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.models import StockEntryType
from kaizhang.catalog.stock import StockChange, change_stock
from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT, divide_half_up
from kaizhang.members.cards import release_visits
from kaizhang.members.coupons import is_coupon_returnable, release_coupon
from kaizhang.members.ledger import append_entry
from kaizhang.members.models import LedgerEntryType, Member
from kaizhang.orders.models import Order, OrderKind, OrderStatus, Payment, PaymentMethod, PaymentStatus
from kaizhang.orders.points import calculate_points, earns_points
from kaizhang.orders.queries import find_pending_settlement
from kaizhang.refunds.models import Refund, RefundStatus
from kaizhang.refunds.refund_summary import record_succeeded_refund


def calculate_effects(transaction: StoreTransaction, order: Order, refund: Refund) -> None:
    """Fill in the figures of `refund` from the current state, in which it must be neither reserved nor applied."""
    _calculate_parts(transaction, order, refund)
    is_counted = not refund.is_cancellation
    refund.points_delta = _calculate_points_delta(order, refund) if is_counted else 0
    refund.debt_restored_cents = refund.amount_cents if is_counted and order.kind is OrderKind.DEBT_SETTLEMENT else 0
    refund.coupon_returned = (
        order.member_coupon_id is not None
        and _is_full_refund(order, refund)
        and is_coupon_returnable(transaction, order.member_coupon_id)
    )


def apply_effects(transaction: StoreTransaction, order: Order, refund: Refund) -> None:
    calculate_effects(transaction, order, refund)
    if not refund.is_cancellation:
        order.status = OrderStatus.REFUNDED if _is_final_refund(order, refund) else OrderStatus.PARTIALLY_REFUNDED
    order.refunded_cents += refund.amount_cents
    order.points_reversed -= refund.points_delta
    refund.status = RefundStatus.SUCCEEDED
    refund.succeeded_at, refund.business_date = transaction.now, transaction.today

    for part in refund.active_parts:
        part.status, part.succeeded_at = RefundStatus.SUCCEEDED, transaction.now
        part.payment.refunded_cents += part.amount_cents
        if part.payment.refunded_cents == part.payment.amount_cents:
            part.payment.status = PaymentStatus.REFUNDED
    count_refunded_lines(refund, sign=1)
    if order.member:
        _update_member(transaction, order, order.member, refund)
    if refund.restock:
        _restock_lines(transaction, refund)
    record_succeeded_refund(transaction, order, refund)


def count_refunded_lines(refund: Refund, *, sign: int) -> None:
    for line in refund.lines:
        line.order_line.refunded_qty_thousandths += sign * line.qty_thousandths
        line.order_line.refunded_cents += sign * line.amount_cents


def _calculate_parts(transaction: StoreTransaction, order: Order, refund: Refund) -> None:
    has_debt_part = any(part.method is PaymentMethod.ON_ACCOUNT for part in refund.parts)
    debt_cents = _get_reducible_debt_cents(transaction, order.get_member()) if has_debt_part else 0
    for part in refund.active_parts:
        if part.method is PaymentMethod.CASH:
            part.cash_cents = part.amount_cents
        elif part.method is PaymentMethod.STORED_VALUE:
            part.bonus_cents = _calculate_bonus_cents(part.payment, part.amount_cents)
        elif part.method is PaymentMethod.ON_ACCOUNT:
            part.cash_cents = max(0, part.amount_cents - debt_cents)
            debt_cents -= part.amount_cents - part.cash_cents


def _get_reducible_debt_cents(transaction: StoreTransaction, member: Member) -> int:
    # A settlement can start while a refund waits for its provider. The debt that it is about to pay must remain.
    settlement = find_pending_settlement(transaction, member)
    return member.debt_cents - (settlement.total_cents if settlement else 0)


def _calculate_bonus_cents(payment: Payment, amount_cents: int) -> int:
    """Rounding the cumulative share makes a payment's refunds restore exactly the bonus that it took."""
    restored_cents = divide_half_up(payment.bonus_cents * payment.refunded_cents, payment.amount_cents)
    cumulative_cents = payment.refunded_cents + amount_cents
    return divide_half_up(payment.bonus_cents * cumulative_cents, payment.amount_cents) - restored_cents


def _calculate_points_delta(order: Order, refund: Refund) -> int:
    eligible_cents = sum(
        payment.amount_cents - payment.refunded_cents for payment in order.paid_payments if earns_points(order, payment)
    )
    eligible_cents -= sum(part.amount_cents for part in refund.active_parts if earns_points(order, part.payment))
    return calculate_points(order, eligible_cents) - (order.points_earned - order.points_reversed)


def _is_final_refund(order: Order, refund: Refund) -> bool:
    """Whether `refund` leaves no money or visits to return."""
    visit_qty = sum(line.refundable_qty_thousandths for line in order.lines if line.member_card_id)
    returns_all_visits = refund.visit_count * THOUSANDTHS_PER_UNIT == visit_qty
    return returns_all_visits and order.refunded_cents + refund.amount_cents == order.total_cents


def _is_full_refund(order: Order, refund: Refund) -> bool:
    """With a total of 0, any refund leaves no money to return, so only the returned quantities can tell."""
    remaining_qty = sum(line.refundable_qty_thousandths for line in order.lines)
    returns_all_lines = sum(line.qty_thousandths for line in refund.lines) == remaining_qty
    return _is_final_refund(order, refund) and (order.total_cents > 0 or returns_all_lines)


def _update_member(transaction: StoreTransaction, order: Order, member: Member, refund: Refund) -> None:
    append_refund_entry = partial(append_entry, transaction, member, order_id=order.id, staff_id=refund.staff_id)
    for part in refund.active_parts:
        if part.method is PaymentMethod.STORED_VALUE:
            append_refund_entry(
                LedgerEntryType.REFUND, balance_delta_cents=part.amount_cents, bonus_delta_cents=part.bonus_cents
            )
        elif part.method is PaymentMethod.ON_ACCOUNT and part.cash_cents < part.amount_cents:
            append_refund_entry(LedgerEntryType.REFUND, debt_delta_cents=part.cash_cents - part.amount_cents)
    if refund.debt_restored_cents:
        append_refund_entry(LedgerEntryType.REFUND, debt_delta_cents=refund.debt_restored_cents)
    if refund.points_delta:
        append_refund_entry(LedgerEntryType.POINTS, points_delta=refund.points_delta)

    for line in refund.lines:
        if line.order_line.member_card_id:
            release_visits(member, line.order_line.member_card_id, line.visit_count)
    if refund.coupon_returned and order.member_coupon_id:
        release_coupon(transaction, order.member_coupon_id)
    transaction.publish("members")


def _restock_lines(transaction: StoreTransaction, refund: Refund) -> None:
    changes = [
        StockChange(line.order_line.product, line.qty_thousandths) for line in refund.lines if line.order_line.product
    ]
    change_stock(transaction, changes, StockEntryType.REFUND, order_id=refund.order_id)
