"""Decides what a refund returns and to which payments. Nothing here changes the order or the member."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.errors import InvalidInputError, NotFoundError
from kaizhang.core.models import generate_id
from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT, divide_half_up
from kaizhang.members.errors import MemberErasedError
from kaizhang.orders.models import Order, OrderKind, OrderLine, OrderStatus, Payment, PaymentMethod
from kaizhang.orders.pricing import allocate_cents
from kaizhang.orders.queries import check_no_pending_settlement
from kaizhang.refunds.effects import calculate_effects
from kaizhang.refunds.errors import (
    NothingToRefundError,
    OrderNotRefundableError,
    RefundExceedsPaidError,
    RefundExceedsSoldError,
)
from kaizhang.refunds.models import Refund, RefundLine, RefundPart, RefundStatus
from kaizhang.refunds.prepayments import plan_revocation, propose_card_refund_cents
from kaizhang.refunds.schemas import RefundLineInput, RefundSelection

METHODS_REFUNDED_FIRST = (PaymentMethod.ON_ACCOUNT, PaymentMethod.STORED_VALUE)


def plan_refund(transaction: StaffTransaction, order: Order, selection: RefundSelection) -> Refund:
    """Return an unsaved refund of `selection`, or raise if a rule refuses it."""
    if order.status not in (OrderStatus.PAID, OrderStatus.PARTIALLY_REFUNDED):
        raise OrderNotRefundableError(order.id, order.status)

    lines = [] if selection.amount_cents else _build_lines(order, selection.lines)
    amount_cents = selection.amount_cents or _calculate_amount(order, lines)
    if not (amount_cents or lines or order.total_cents == 0):
        raise NothingToRefundError(order.id)
    fit_lines_to_amount(lines, amount_cents)

    refund = _build_refund(transaction, order, _select_payments(order, selection.payment_id), amount_cents)
    refund.lines, refund.restock = lines, selection.restock and bool(lines)
    _check_member_not_erased(order, refund)
    plan_revocation(order, refund)
    calculate_effects(transaction, order, refund)
    return refund


def plan_cancellation_refund(transaction: StaffTransaction, order: Order) -> Refund:
    refund = _build_refund(transaction, order, order.payments, order.refundable_cents)
    refund.is_cancellation = True
    calculate_effects(transaction, order, refund)
    return refund


def fit_lines_to_amount(lines: Sequence[RefundLine], amount_cents: int) -> None:
    """Reduce the lines in proportion when together they exceed `amount_cents`."""
    shares_cents = allocate_cents(amount_cents, [line.amount_cents for line in lines])
    for line, share_cents in zip(lines, shares_cents, strict=True):
        line.amount_cents = share_cents


def _check_member_not_erased(order: Order, refund: Refund) -> None:
    """Nobody could spend a balance, or settle a debt, that a refund left on an erased member."""
    adds_balance = any(part.method is PaymentMethod.STORED_VALUE for part in refund.parts)
    if order.member and order.member.erased_at and (adds_balance or order.kind is OrderKind.DEBT_SETTLEMENT):
        raise MemberErasedError(order.member.id)


def _build_lines(order: Order, line_inputs: Sequence[RefundLineInput] | None) -> list[RefundLine]:
    if line_inputs is None:
        open_lines = [line for line in order.lines if line.refundable_qty_thousandths]
        return [_build_line(line, line.refundable_qty_thousandths) for line in open_lines]

    qty_by_line_id: Counter[UUID] = Counter()
    for line_input in line_inputs:
        qty_by_line_id[line_input.order_line_id] += line_input.qty_thousandths
    if unknown_ids := qty_by_line_id.keys() - {line.id for line in order.lines}:
        raise NotFoundError("OrderLine", min(unknown_ids))
    return [_build_line(line, qty_by_line_id[line.id]) for line in order.lines if line.id in qty_by_line_id]


def _build_line(line: OrderLine, qty_thousandths: int) -> RefundLine:
    if qty_thousandths > line.refundable_qty_thousandths:
        raise RefundExceedsSoldError(line.id, line.name, line.refundable_qty_thousandths)
    if line.member_card_id and qty_thousandths % THOUSANDTHS_PER_UNIT:
        raise InvalidInputError(f"Line {line.id} used a visit card, so its refunded qty must be whole")

    # Rounding the cumulative amount makes a line's refunds sum to exactly its net amount.
    cumulative_qty = line.refunded_qty_thousandths + qty_thousandths
    cumulative_cents = divide_half_up(line.net_cents * cumulative_qty, line.qty_thousandths)
    return RefundLine(
        id=generate_id(),
        store_id=line.store_id,
        order_line=line,
        order_line_id=line.id,
        qty_thousandths=qty_thousandths,
        amount_cents=max(0, cumulative_cents - line.refunded_cents),
    )


def _calculate_amount(order: Order, lines: Sequence[RefundLine]) -> int:
    if order.kind is OrderKind.CARD:
        return propose_card_refund_cents(order)
    returned_qty = sum(line.qty_thousandths for line in lines)
    if returned_qty == sum(line.refundable_qty_thousandths for line in order.lines):
        return order.refundable_cents
    return min(sum(line.amount_cents for line in lines), order.refundable_cents)


def _select_payments(order: Order, payment_id: UUID | None) -> list[Payment]:
    if payment_id is None:
        return [
            *(payment for method in METHODS_REFUNDED_FIRST for payment in order.payments if payment.method is method),
            *(payment for payment in order.payments if payment.method not in METHODS_REFUNDED_FIRST),
        ]
    payments = [payment for payment in order.payments if payment.id == payment_id]
    if not payments:
        raise NotFoundError("Payment", payment_id)
    return payments


def _build_refund(
    transaction: StaffTransaction, order: Order, payments: Sequence[Payment], amount_cents: int
) -> Refund:
    refundable_cents = sum(payment.refundable_cents for payment in payments)
    if amount_cents > refundable_cents:
        raise RefundExceedsPaidError(amount_cents, refundable_cents)

    parts = []
    unassigned_cents = amount_cents
    for payment in payments:
        if part_cents := min(unassigned_cents, payment.refundable_cents):
            parts.append(_build_part(transaction, payment, part_cents))
            unassigned_cents -= part_cents
    if any(part.method is PaymentMethod.ON_ACCOUNT for part in parts):
        check_no_pending_settlement(transaction, order.get_member())

    return Refund(
        id=generate_id(),
        store_id=order.store_id,
        order=order,
        order_id=order.id,
        staff=transaction.staff,
        staff_id=transaction.staff.id,
        status=RefundStatus.PENDING,
        amount_cents=amount_cents,
        is_cancellation=False,
        restock=False,
        balance_removed_cents=0,
        card_cancelled=False,
        created_at=transaction.now,
        lines=[],
        parts=parts,
    )


def _build_part(transaction: StaffTransaction, payment: Payment, amount_cents: int) -> RefundPart:
    return RefundPart(
        id=generate_id(),
        store_id=payment.store_id,
        payment=payment,
        payment_id=payment.id,
        staff_id=transaction.staff.id,
        method=payment.method,
        status=RefundStatus.PENDING,
        amount_cents=amount_cents,
        cash_cents=0,
        bonus_cents=0,
    )
