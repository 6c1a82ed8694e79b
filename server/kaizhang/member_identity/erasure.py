"""Removes a member's identity and keeps their amounts."""

from uuid import UUID

from sqlalchemy import or_, select, update

from kaizhang.access.transactions import StoreTransaction
from kaizhang.member_identity.errors import MemberHasOpenOrderError, MemberNotSettledError
from kaizhang.members.lookup import get_member
from kaizhang.members.models import LedgerEntry, Member
from kaizhang.orders.models import Order, OrderLine, OrderStatus, Payment


def erase_member(transaction: StoreTransaction, member_id: UUID) -> None:
    member = get_member(transaction, member_id, include_erased=True)
    if member.erased_at is not None:
        return
    _check_settled(transaction, member)
    member.name = member.pinyin_initials = ""
    member.phone = member.card_number = member.licence_plate = None
    member.birthday = None
    member.erased_at = transaction.now
    _clear_typed_text(transaction, member)
    transaction.publish("members", "orders")


def _check_settled(transaction: StoreTransaction, member: Member) -> None:
    """A pending order or refund may still change the balance or the debt."""
    if member.balance_cents or member.debt_cents:
        raise MemberNotSettledError(member)
    is_open = or_(Order.status == OrderStatus.PENDING, Order.payments.any(Payment.pending_refund_cents > 0))
    order_number = transaction.session.scalar(
        select(Order.number).where(Order.member_id == member.id, is_open).limit(1)
    )
    if order_number is not None:
        raise MemberHasOpenOrderError(member, order_number)


def _clear_typed_text(transaction: StoreTransaction, member: Member) -> None:
    """A plate, a note or a reason can name the member. This is the only update of a ledger entry."""
    order_ids = select(Order.id).where(Order.member_id == member.id)
    noted_line_ids = select(OrderLine.id).where(OrderLine.order_id.in_(order_ids), OrderLine.note.is_not(None))
    # MariaDB 10 does not use an index for the subquery of an UPDATE.
    line_ids = transaction.session.scalars(noted_line_ids).all()
    for statement in (
        update(Order).where(Order.member_id == member.id).values(licence_plate=None),
        update(OrderLine).where(OrderLine.id.in_(line_ids)).values(note=None),
        update(LedgerEntry).where(LedgerEntry.member_id == member.id).values(reason=None),
    ):
        transaction.session.execute(statement)
