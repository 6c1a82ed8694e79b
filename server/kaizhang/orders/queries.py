"""Loads single orders. Lists are in `order_search`."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, selectinload

from kaizhang.access.idempotency import check_same_request
from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.errors import NotFoundError
from kaizhang.members.models import Member
from kaizhang.orders.errors import SettlementPendingError
from kaizhang.orders.models import Order, OrderKind, OrderLine, OrderStatus

SELECT_ORDER = (
    select(Order)
    .where(Order.store_id == bindparam("store_id"), Order.id == bindparam("order_id"))
    .options(
        joinedload(Order.clerk),
        joinedload(Order.member).selectinload(Member.cards),
        selectinload(Order.lines).options(joinedload(OrderLine.staff), joinedload(OrderLine.product)),
        selectinload(Order.payments),
    )
)
SELECT_ORDER_REQUEST = select(Order.id, Order.request_hash).where(
    Order.store_id == bindparam("store_id"), Order.client_ref == bindparam("client_ref")
)


def load_order(transaction: StoreTransaction, order_id: UUID) -> Order:
    """Load an order with all that paying, cancelling, refunding or returning it needs."""
    order = transaction.session.scalar(SELECT_ORDER, {"store_id": transaction.store.id, "order_id": order_id})
    if order is None:
        raise NotFoundError("Order", order_id)
    return order


def find_repeated_order(transaction: StoreTransaction, client_ref: UUID, request_hash: bytes) -> Order | None:
    parameters = {"store_id": transaction.store.id, "client_ref": client_ref}
    stored = transaction.session.execute(SELECT_ORDER_REQUEST, parameters).first()
    if stored is None:
        return None
    check_same_request(client_ref, stored.request_hash, request_hash)
    return load_order(transaction, stored.id)


def find_pending_settlement(transaction: StoreTransaction, member: Member) -> Order | None:
    return transaction.session.scalar(
        select(Order).where(
            Order.status == OrderStatus.PENDING,
            Order.store_id == transaction.store.id,
            Order.member_id == member.id,
            Order.kind == OrderKind.DEBT_SETTLEMENT,
        )
    )


def check_no_pending_settlement(transaction: StoreTransaction, member: Member) -> None:
    """While a settlement is pending, nothing else may reduce the debt that it is about to pay."""
    if settlement := find_pending_settlement(transaction, member):
        raise SettlementPendingError(settlement.id)
