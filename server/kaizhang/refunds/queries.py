from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.errors import NotFoundError
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.orders.models import Order, OrderLine
from kaizhang.refunds.models import Refund, RefundLine, RefundPart

SELECT_REFUNDS = select(Refund).options(
    joinedload(Refund.order).joinedload(Order.member),
    joinedload(Refund.staff),
    selectinload(Refund.lines).joinedload(RefundLine.order_line).joinedload(OrderLine.product),
    selectinload(Refund.parts).joinedload(RefundPart.payment),
)


def load_refund(transaction: StoreTransaction, refund_id: UUID) -> Refund:
    statement = SELECT_REFUNDS.where(Refund.id == refund_id, Refund.store_id == transaction.store.id)
    refund = transaction.session.scalar(statement)
    if refund is None:
        raise NotFoundError("Refund", refund_id)
    return refund


def list_order_refunds(
    transaction: StoreTransaction, order_id: UUID, query: PageQuery
) -> tuple[list[Refund], str | None]:
    order = transaction.get_row(Order, order_id)
    statement = SELECT_REFUNDS.where(Refund.order_id == order.id)
    return fetch_page(transaction.session, statement, query, [Refund.id], descending=False)
