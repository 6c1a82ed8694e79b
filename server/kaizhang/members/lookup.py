from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.errors import NotFoundError
from kaizhang.members.errors import MemberErasedError
from kaizhang.members.models import Member

SELECT_MEMBER_WITH_CARDS = (
    select(Member)
    .options(joinedload(Member.cards))
    .where(Member.id == bindparam("member_id"), Member.store_id == bindparam("store_id"))
)


def get_member(transaction: StoreTransaction, member_id: UUID, *, include_erased: bool = False) -> Member:
    """Load a member and their cards in one statement."""
    parameters = {"member_id": member_id, "store_id": transaction.store.id}
    member = transaction.session.scalars(SELECT_MEMBER_WITH_CARDS, parameters).unique().one_or_none()
    if member is None:
        raise NotFoundError("Member", member_id)
    if member.erased_at is not None and not include_erased:
        raise MemberErasedError(member_id)
    return member
