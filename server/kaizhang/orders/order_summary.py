"""What a paid order adds to the daily summaries."""

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT, divide_half_up
from kaizhang.orders.models import Order, OrderKind, OrderLine
from kaizhang.summaries.changes import SummaryChanges, apply_changes
from kaizhang.summaries.models import Metric


def record_paid_order(transaction: StoreTransaction, order: Order) -> None:
    apply_changes(transaction, order.business_date, summarize_order(order))


def summarize_order(order: Order) -> SummaryChanges:
    changes = SummaryChanges()
    for payment in order.paid_payments:
        if not payment.method.needs_member:
            changes.add_received(payment.amount_cents, payment.method, payment.staff_id)
    if order.kind is OrderKind.TOPUP:
        changes.add_total(Metric.TOPUP, order.total_cents)
        changes.add_total(Metric.TOPUP_BONUS, order.topup_bonus_cents)
    elif order.kind is OrderKind.DEBT_SETTLEMENT:
        changes.add_total(Metric.SETTLEMENT, order.total_cents)
    else:
        _add_sale(changes, order)
    return changes


def _add_sale(changes: SummaryChanges, order: Order) -> None:
    changes.add_total(Metric.CLERK_ORDER_COUNT, 1, order.clerk_id)
    changes.add_total(Metric.DISCOUNT, order.discount_cents)
    if order.member_coupon_id is not None:
        changes.add_total(Metric.COUPON_COUNT, 1)
        changes.add_total(Metric.COUPON_DISCOUNT, order.coupon_discount_cents)
    for payment in order.paid_payments:
        changes.add_revenue(payment.amount_cents, payment.method, order.clerk_id, order.sold_at)
        changes.add_total(Metric.BONUS_SPEND, payment.bonus_cents)
    for line in order.lines:
        add_line(changes, line, line.qty_thousandths, line.net_cents)
        if line.unit_cost_cents is None:
            changes.add_total(Metric.UNCOSTED_LINE_COUNT, 1)
        add_line_cost(changes, line, line.qty_thousandths)


def add_line(changes: SummaryChanges, line: OrderLine, qty_thousandths: int, net_cents: int) -> None:
    """Count a quantity of `line` for its product and for whoever performed it. A refund passes negative values."""
    if line.product_id is not None:
        changes.add_product(line.product_id, qty_thousandths, net_cents)
    if line.staff_id is not None:
        visit_value_cents = divide_half_up(line.visit_value_cents * qty_thousandths, line.qty_thousandths)
        changes.add_total(Metric.SERVICE_VALUE, net_cents + visit_value_cents, line.staff_id)
        changes.add_total(Metric.SERVICE_QTY, qty_thousandths, line.staff_id)


def add_line_cost(changes: SummaryChanges, line: OrderLine, qty_thousandths: int) -> None:
    changes.add_total(Metric.COST, divide_half_up((line.unit_cost_cents or 0) * qty_thousandths, THOUSANDTHS_PER_UNIT))
