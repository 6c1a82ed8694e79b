"""Member codes are random, so that one member's code does not reveal another's."""

from secrets import randbelow

from sqlalchemy import select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.members.models import Member

SMALLEST_CODE = 10_000_000
CODE_COUNT = 90_000_000


def generate_codes(transaction: StoreTransaction, count: int) -> list[str]:
    """Return `count` 8-digit codes that the store does not use. The caller holds the store lock."""
    codes: set[str] = set()
    while len(codes) < count:
        candidates = {str(SMALLEST_CODE + randbelow(CODE_COUNT)) for _ in range(count - len(codes))}
        used_codes = select(Member.code).where(Member.store_id == transaction.store.id, Member.code.in_(candidates))
        codes |= candidates.difference(transaction.session.scalars(used_codes))
    return list(codes)
