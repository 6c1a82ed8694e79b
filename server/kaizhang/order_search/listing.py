"""The filtered order list, newest first. It has its own package because one filter reads refunds."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, and_, case, func, or_, select
from sqlalchemy.orm import selectinload

from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.paging import fetch_page
from kaizhang.core.periods import build_period_condition
from kaizhang.order_search.schemas import OrderDayOutput, OrderListQuery, OrderPage
from kaizhang.orders.models import Order, OrderKind, OrderLine, OrderStatus, Payment, PaymentStatus
from kaizhang.orders.schemas import build_order_output
from kaizhang.refunds.models import Refund, RefundStatus

Conditions = list[ColumnElement[bool]]

MAX_SORTED_MATCH_COUNT = 2000

# Nothing is joined: with a join, MySQL sorts all the store's orders instead of reading one page from the index.
SELECT_ORDERS = select(Order).options(
    selectinload(Order.clerk),
    selectinload(Order.member),
    selectinload(Order.lines).joinedload(OrderLine.staff),
    selectinload(Order.payments),
)


def list_orders(transaction: StaffTransaction, query: OrderListQuery) -> OrderPage:
    conditions = _build_conditions(transaction, query)
    if query.has_refund:
        conditions.append(_build_refund_condition(transaction, query.from_date, query.to_date))
    else:
        # The indexes hold `sold_at`, not `business_date`.
        conditions.append(build_period_condition(Order.sold_at, query.from_date, query.to_date))
    statement = SELECT_ORDERS.where(*conditions)
    orders, next_cursor = fetch_page(transaction.session, statement, query, [Order.sold_at, Order.id])
    return OrderPage(
        items=[build_order_output(order) for order in orders],
        next_cursor=next_cursor,
        days=_summarize_days(transaction, orders, conditions, query.kind) if orders else [],
    )


def _build_conditions(transaction: StaffTransaction, query: OrderListQuery) -> Conditions:
    column_filters = (
        (Order.store_id, transaction.store.id),
        (Order.status, query.status),
        (Order.kind, query.kind),
        (Order.member_id, query.member_id),
        (Order.clerk_id, query.clerk_id),
        (Order.needs_review, query.needs_review),
    )
    conditions: Conditions = [column == value for column, value in column_filters if value is not None]
    if query.number:
        conditions.append(Order.number.startswith(query.number, autoescape=True))
    flag_filters = (
        (Order.member_coupon_id.is_not(None), query.has_coupon),
        (Order.total_cents < Order.subtotal_cents, query.has_discount),
        (Order.status.in_([OrderStatus.PARTIALLY_REFUNDED, OrderStatus.REFUNDED]), query.has_refund),
    )
    conditions += [condition if flag else ~condition for condition, flag in flag_filters if flag is not None]
    for column, row_id in ((OrderLine.staff_id, query.service_staff_id), (OrderLine.product_id, query.product_id)):
        if row_id:
            conditions.append(_build_child_condition(transaction, OrderLine, column == row_id))
    if query.method:
        has_method = and_(Payment.store_id == transaction.store.id, Payment.method == query.method)
        # A failed attempt does not make an order one of that method, unless the order itself failed.
        is_relevant = or_(Payment.status != PaymentStatus.FAILED, Order.status == OrderStatus.FAILED)
        conditions.append(_build_child_condition(transaction, Payment, has_method, is_relevant))
    return conditions


def _build_child_condition(
    transaction: StaffTransaction,
    model: type[OrderLine | Payment],
    indexed_condition: ColumnElement[bool],
    *other_conditions: ColumnElement[bool],
) -> ColumnElement[bool]:
    """Match the orders that have a row of `model` that meets all the conditions.

    For EXISTS, MySQL reads every matching child row and sorts their orders, which suits only a rare value. For a scalar
    subquery it reads the orders in list order and stops after one page, which suits only a common value.
    """
    children = select(model.id).where(indexed_condition)
    is_common = transaction.session.scalar(children.offset(MAX_SORTED_MATCH_COUNT).limit(1)) is not None
    matches = children.where(model.order_id == Order.id, *other_conditions)
    return matches.limit(1).scalar_subquery().is_not(None) if is_common else matches.exists()


def _build_refund_condition(
    transaction: StaffTransaction, from_date: date | None, to_date: date | None
) -> ColumnElement[bool]:
    refunded_order_ids = select(Refund.order_id).where(
        Refund.store_id == transaction.store.id,
        Refund.status == RefundStatus.SUCCEEDED,
        Refund.business_date.between(from_date or date.min, to_date or date.max),
    )
    return Order.id.in_(refunded_order_ids)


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
        .where(*conditions, build_period_condition(Order.sold_at, orders[-1].business_date, orders[0].business_date))
        .group_by(Order.business_date)
        .order_by(Order.business_date.desc())
    )
    return [OrderDayOutput.model_validate(row) for row in transaction.session.execute(statement)]
