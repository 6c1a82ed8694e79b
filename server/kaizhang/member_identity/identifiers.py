"""Whoever gives a member's phone number or shows their card number at the counter can spend that member's money."""

from sqlalchemy import exists, select

from kaizhang.access.transactions import StaffTransaction
from kaizhang.member_identity.errors import PhoneChangeDeniedError
from kaizhang.members.cards import list_active_cards
from kaizhang.members.models import Member
from kaizhang.members.profiles import NULLABLE_FIELDS
from kaizhang.members.schemas import MemberPatch
from kaizhang.orders.models import Order, OrderLine, OrderStatus, Payment, PaymentMethod

IDENTIFIER_FIELDS = ("phone", "card_number")


def check_identifier_change(transaction: StaffTransaction, member: Member, body: MemberPatch) -> None:
    changes = body.get_changes(NULLABLE_FIELDS)
    is_changed = any(changes[name] != getattr(member, name) for name in IDENTIFIER_FIELDS if name in changes)
    if is_changed and not transaction.staff.is_owner and _has_balance_or_card(transaction, member):
        raise PhoneChangeDeniedError(member.id)


def _has_balance_or_card(transaction: StaffTransaction, member: Member) -> bool:
    if member.balance_cents or list_active_cards(member, transaction.today):
        return True
    # Any clerk can cancel a pending order, which returns the balance and the visits that it took.
    has_stored_value = Order.payments.any(Payment.method == PaymentMethod.STORED_VALUE)
    has_visits = Order.lines.any(OrderLine.member_card_id.is_not(None))
    is_reserved = exists().where(
        Order.member_id == member.id, Order.status == OrderStatus.PENDING, has_stored_value | has_visits
    )
    return transaction.session.scalars(select(is_reserved)).one()
