"""The filtered order list, newest first."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, case, func, or_, select, true

from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.clock import get_day_start
from kaizhang.core.paging import fetch_page
from kaizhang.orders.input_schemas import OrderListQuery
from kaizhang.orders.models import Order, OrderKind, OrderLine, OrderStatus, Payment, PaymentStatus
from kaizhang.orders.queries import SELECT_ORDERS_FOR_OUTPUT
from kaizhang.orders.schemas import OrderAttentionOutput, OrderDayOutput, OrderPage, build_order_output

Conditions = list[ColumnElement[bool]]


def list_orders(transaction: StaffTransaction, query: OrderListQuery) -> OrderPage:
    conditions = [Order.store_id == transaction.store.id, *_build_conditions(query)]
    statement = SELECT_ORDERS_FOR_OUTPUT.where(*conditions, *_build_date_conditions(query.from_date, query.to_date))
    orders, next_cursor = fetch_page(transaction.session, statement, query, [Order.sold_at, Order.id])
    return OrderPage(
        items=[build_order_output(order) for order in orders],
        next_cursor=next_cursor,
        days=_summarize_days(transaction, orders, conditions, query.kind) if orders else [],
    )


def count_orders_needing_attention(transaction: StaffTransaction) -> OrderAttentionOutput:
    def count_orders(condition: ColumnElement[bool]) -> int:
        statement = select(func.count()).where(Order.store_id == transaction.store.id, condition)
        return transaction.session.scalars(statement).one()

    return OrderAttentionOutput(
        needs_review_count=count_orders(Order.needs_review == true()) if transaction.staff.is_owner else 0,
        pending_count=count_orders(Order.status == OrderStatus.PENDING),
    )


def _build_conditions(query: OrderListQuery) -> Conditions:
    column_filters = (
        (Order.status, query.status),
        (Order.kind, query.kind),
        (Order.member_id, query.member_id),
        (Order.clerk_id, query.clerk_id),
        (Order.needs_review, query.needs_review),
    )
    conditions: Conditions = [column == value for column, value in column_filters if value is not None]
    if query.number:
        conditions.append(Order.number.startswith(query.number, autoescape=True))
    if query.has_coupon is not None:
        has_coupon = Order.member_coupon_id.is_not(None)
        conditions.append(has_coupon if query.has_coupon else ~has_coupon)
    if query.product_id:
        conditions.append(Order.lines.any(OrderLine.product_id == query.product_id))
    if query.method:
        # A failed attempt does not make an order one of that method, unless the order itself failed.
        is_relevant = or_(Payment.status != PaymentStatus.FAILED, Order.status == OrderStatus.FAILED)
        conditions.append(Order.payments.any(and_(Payment.method == query.method, is_relevant)))
    return conditions


def _build_date_conditions(from_date: date | None, to_date: date | None) -> Conditions:
    """Compare `sold_at`, which the indexes hold, rather than `business_date`."""
    conditions: Conditions = []
    if from_date:
        conditions.append(Order.sold_at >= get_day_start(from_date))
    if to_date:
        conditions.append(Order.sold_at < get_day_start(to_date + timedelta(days=1)))
    return conditions


def _summarize_days(
    transaction: StaffTransaction, orders: Sequence[Order], conditions: Conditions, kind: OrderKind | None
) -> list[OrderDayOutput]:
    counted_kinds = [kind] if kind else [each for each in OrderKind if each.is_revenue]
    is_counted = and_(Order.status.not_in([OrderStatus.PENDING, OrderStatus.FAILED]), Order.kind.in_(counted_kinds))
    statement = (
        select(
            Order.business_date,
            func.count().label("order_count"),
            func.sum(case((is_counted, Order.total_cents - Order.refunded_cents), else_=0)).label("total_cents"),
        )
        .where(*conditions, *_build_date_conditions(orders[-1].business_date, orders[0].business_date))
        .group_by(Order.business_date)
        .order_by(Order.business_date.desc())
    )
    return [OrderDayOutput.model_validate(row) for row in transaction.session.execute(statement)]
