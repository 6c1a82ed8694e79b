"""Adding members and editing their identity."""

from uuid import UUID

from sqlalchemy import ColumnElement

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.models import generate_id
from kaizhang.core.text import get_pinyin_initials
from kaizhang.members.codes import generate_codes
from kaizhang.members.errors import DuplicateCardNumberError, DuplicatePhoneError
from kaizhang.members.models import Member
from kaizhang.members.schemas import MemberInput, MemberPatch
from kaizhang.members.search import select_members

NULLABLE_FIELDS = frozenset({"birthday", "card_number", "licence_plate"})


def create_member(transaction: StoreTransaction, body: MemberInput) -> Member:
    member_id = generate_id()
    _check_unique_fields(transaction, member_id, body)
    member = Member(
        id=member_id,
        store_id=transaction.store.id,
        pinyin_initials=get_pinyin_initials(body.name),
        code=generate_codes(transaction, 1)[0],
        balance_cents=0,
        bonus_cents=0,
        debt_cents=0,
        points=0,
        created_at=transaction.now,
        joined_on=transaction.today,
        cards=[],
        **body.model_dump(),
    )
    transaction.session.add(member)
    transaction.publish("members", "reports")
    return member


def update_member(transaction: StoreTransaction, member: Member, body: MemberPatch) -> None:
    _check_unique_fields(transaction, member.id, body)
    for name, value in body.get_changes(NULLABLE_FIELDS).items():
        setattr(member, name, value)
    member.pinyin_initials = get_pinyin_initials(member.name)
    transaction.publish("members")


def _check_unique_fields(transaction: StoreTransaction, member_id: UUID, body: MemberInput | MemberPatch) -> None:
    def find_other_member(condition: ColumnElement[bool]) -> Member | None:
        return transaction.session.scalar(select_members(transaction).where(Member.id != member_id, condition))

    if body.phone and (other_member := find_other_member(Member.reversed_phone == body.phone[::-1])):
        raise DuplicatePhoneError(other_member)
    if body.card_number and (other_member := find_other_member(Member.card_number == body.card_number)):
        raise DuplicateCardNumberError(other_member)
