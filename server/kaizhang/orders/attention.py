"""The orders that wait for someone: pending ones, and queued sales flagged for review."""

from sqlalchemy import ColumnElement, and_, func, select, true, update

from kaizhang.access.transactions import StaffTransaction
from kaizhang.orders.models import Order, OrderStatus
from kaizhang.orders.schemas import OrderAttentionOutput


def count_orders_needing_attention(transaction: StaffTransaction) -> OrderAttentionOutput:
    def count_orders(condition: ColumnElement[bool]) -> int:
        statement = select(func.count()).where(Order.store_id == transaction.store.id, condition)
        return transaction.session.scalars(statement).one()

    return OrderAttentionOutput(
        needs_review_count=count_orders(Order.needs_review == true()) if transaction.staff.is_owner else 0,
        pending_count=count_orders(Order.status == OrderStatus.PENDING),
    )


def clear_review_flags(transaction: StaffTransaction) -> None:
    is_flagged = and_(Order.needs_review == true(), Order.store_id == transaction.store.id)
    transaction.session.execute(update(Order).where(is_flagged).values(needs_review=False))
    transaction.publish("orders")
