"""Each order equals its lines, payments and refunds."""

from collections import Counter
from collections.abc import Iterator, Sequence
from uuid import UUID

from kaizhang.audit.discrepancies import Discrepancy, compare_fields
from kaizhang.orders.lines import build_cart_line
from kaizhang.orders.models import Order, OrderKind
from kaizhang.orders.pricing import calculate_line_cents
from kaizhang.refunds.models import Refund, RefundStatus


def audit_order(order: Order, refunds: Sequence[Refund]) -> Iterator[Discrepancy]:
    active_refunds = [refund for refund in refunds if refund.status is not RefundStatus.FAILED]
    yield from _audit_totals(order, [refund for refund in refunds if refund.status is RefundStatus.SUCCEEDED])
    yield from _audit_lines(order, active_refunds)
    yield from _audit_payments(order, active_refunds)


def _audit_totals(order: Order, succeeded_refunds: Sequence[Refund]) -> Iterator[Discrepancy]:
    stage_cents = (
        order.member_discount_cents
        + order.campaign_discount_cents
        + order.coupon_discount_cents
        + order.manual_reduction_cents
    )
    values: dict[str, tuple[object, object]] = {
        "discount_cents": (order.discount_cents, stage_cents),
        "refunded_cents": (order.refunded_cents, sum(refund.amount_cents for refund in succeeded_refunds)),
        "points_reversed": (order.points_reversed, -sum(refund.points_delta for refund in succeeded_refunds)),
    }
    if order.kind is OrderKind.SALE:
        values["subtotal_cents"] = (order.subtotal_cents, sum(line.line_cents for line in order.lines))
        values["total_cents"] = (order.total_cents, sum(line.net_cents for line in order.lines))
    if order.was_paid:
        values["paid_cents"] = (order.paid_cents, order.total_cents)
    elif order.paid_cents >= order.total_cents:
        values["status"] = (order.status, "paid")
    yield from compare_fields(f"order {order.id}", values)

    for refund in succeeded_refunds:
        part_cents = sum(part.amount_cents for part in refund.active_parts)
        yield from compare_fields(f"refund {refund.id}", {"amount_cents": (refund.amount_cents, part_cents)})


def _audit_lines(order: Order, active_refunds: Sequence[Refund]) -> Iterator[Discrepancy]:
    refunded_qty: Counter[UUID] = Counter()
    refunded_cents: Counter[UUID] = Counter()
    for refund in active_refunds:
        for refund_line in refund.lines:
            refunded_qty[refund_line.order_line_id] += refund_line.qty_thousandths
            refunded_cents[refund_line.order_line_id] += refund_line.amount_cents

    for line in order.lines:
        values = {
            "line_cents": (line.line_cents, calculate_line_cents(build_cart_line(line, line.unit_price_cents))),
            "refunded_qty_thousandths": (line.refunded_qty_thousandths, refunded_qty[line.id]),
            "refunded_cents": (line.refunded_cents, refunded_cents[line.id]),
        }
        yield from compare_fields(f"order {order.id} line {line.position}", values)


def _audit_payments(order: Order, active_refunds: Sequence[Refund]) -> Iterator[Discrepancy]:
    refunded_cents: Counter[UUID] = Counter()
    pending_cents: Counter[UUID] = Counter()
    for refund in active_refunds:
        if refund.status is RefundStatus.PENDING:
            pending_cents.update({part.payment_id: part.amount_cents for part in refund.parts})
        else:
            refunded_cents.update({part.payment_id: part.amount_cents for part in refund.active_parts})

    for payment in order.payments:
        values = {
            "refunded_cents": (payment.refunded_cents, refunded_cents[payment.id]),
            "pending_refund_cents": (payment.pending_refund_cents, pending_cents[payment.id]),
        }
        yield from compare_fields(f"payment {payment.id}", values)
