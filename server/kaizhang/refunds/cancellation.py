"""Cancels pending orders."""

from kaizhang.access.transactions import StaffTransaction, StoreTransaction
from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT
from kaizhang.members.cards import release_visits
from kaizhang.members.coupons import release_coupon
from kaizhang.orders.errors import OrderNotPendingError
from kaizhang.orders.models import Order, OrderStatus
from kaizhang.payments.cancellation import request_cancel
from kaizhang.refunds.creation import save_refund
from kaizhang.refunds.models import Refund
from kaizhang.refunds.planning import plan_cancellation_refund
from kaizhang.runtime import Runtime
from kaizhang.staff.models import Permission


def cancel_order(runtime: Runtime, transaction: StaffTransaction, order: Order) -> Refund | None:
    """Return the refund of what was paid, if anything was.

    A repeat changes nothing, except that it starts another refund if the provider refused the previous one.
    """
    if order.was_paid:
        raise OrderNotPendingError(order.id, order.status)

    refund = None
    if order.refundable_cents:
        refund = plan_cancellation_refund(transaction, order)
        if any(part.cash_cents or not part.method.needs_member for part in refund.parts):
            transaction.require(Permission.REFUND)
        save_refund(runtime, transaction, order, refund)
    if order.status is OrderStatus.PENDING:
        for payment in order.payments:
            request_cancel(transaction, payment)
        fail_order(transaction, order)
    return refund


def fail_order(transaction: StoreTransaction, order: Order) -> None:
    """Set the pending `order` to failed, and release its coupon and visits."""
    order.status = OrderStatus.FAILED
    if order.member_coupon_id:
        release_coupon(transaction, order.member_coupon_id)
    for line in order.lines:
        if line.member_card_id:
            release_visits(order.get_member(), line.member_card_id, line.qty_thousandths // THOUSANDTHS_PER_UNIT)
            transaction.publish("members")
    transaction.publish("orders")
