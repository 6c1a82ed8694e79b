"""What a succeeded refund takes from the summaries of the day on which it succeeded."""

from datetime import datetime

from kaizhang.access.transactions import StoreTransaction
from kaizhang.orders.models import Order, OrderKind, PaymentMethod
from kaizhang.orders.order_summary import add_line, add_line_cost
from kaizhang.refunds.models import Refund
from kaizhang.summaries.changes import SummaryChanges, apply_changes
from kaizhang.summaries.models import Metric


def record_succeeded_refund(transaction: StoreTransaction, order: Order, refund: Refund) -> None:
    apply_changes(transaction, transaction.today, summarize_refund(order, refund, transaction.now))


def summarize_refund(order: Order, refund: Refund, succeeded_at: datetime) -> SummaryChanges:
    changes = SummaryChanges()
    for part in refund.active_parts:
        # Cash beyond the debt returns a settlement, which was counted even if this order never was.
        if part.method is PaymentMethod.ON_ACCOUNT:
            changes.add_received(-part.cash_cents, PaymentMethod.CASH, part.staff_id)
        elif not part.method.needs_member and not refund.is_cancellation:
            changes.add_received(-part.amount_cents, part.method, part.staff_id)
    if refund.is_cancellation:
        return changes

    if order.kind is OrderKind.TOPUP:
        changes.add_total(Metric.TOPUP, -refund.amount_cents)
        changes.add_total(Metric.TOPUP_BONUS, -order.topup_bonus_cents if refund.balance_removed_cents else 0)
    elif order.kind is OrderKind.DEBT_SETTLEMENT:
        changes.add_total(Metric.SETTLEMENT, -refund.amount_cents)
    else:
        _subtract_sale(changes, order, refund, succeeded_at)
    return changes


def _subtract_sale(changes: SummaryChanges, order: Order, refund: Refund, succeeded_at: datetime) -> None:
    changes.add_total(Metric.REFUND, refund.amount_cents)
    for part in refund.active_parts:
        changes.add_revenue(-part.amount_cents, part.method, order.clerk_id, succeeded_at)
        changes.add_total(Metric.BONUS_SPEND, -part.bonus_cents)
    for line in refund.lines:
        add_line(changes, line.order_line, -line.qty_thousandths, -line.amount_cents)
        # Goods that are not restocked are lost, so their cost stands.
        if refund.restock:
            add_line_cost(changes, line.order_line, -line.qty_thousandths)
