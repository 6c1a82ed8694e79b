"""Every change of a member's balance, debt or points passes through `append_entry`."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from kaizhang.access.transactions import StaffTransaction, StoreTransaction
from kaizhang.core.models import generate_id
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.core.quantities import divide_half_up
from kaizhang.members.errors import InsufficientBalanceError, SettlementExceedsDebtError
from kaizhang.members.models import LedgerEntry, LedgerEntryType, Member


def append_entry(
    transaction: StoreTransaction,
    member: Member,
    entry_type: LedgerEntryType,
    *,
    balance_delta_cents: int = 0,
    bonus_delta_cents: int = 0,
    debt_delta_cents: int = 0,
    points_delta: int = 0,
    order_id: UUID | None = None,
    staff_id: UUID | None = None,
    payment_method: str | None = None,
    reason: str | None = None,
) -> LedgerEntry:
    """Apply the deltas to `member` and record them. Points may become negative; the balance and debt may not.

    `balance_delta_cents` includes `bonus_delta_cents`. `staff_id` defaults to the signed-in staff member.
    """
    if member.balance_cents + balance_delta_cents < 0:
        raise InsufficientBalanceError(member.balance_cents, -balance_delta_cents)
    if member.debt_cents + debt_delta_cents < 0:
        raise SettlementExceedsDebtError(member.debt_cents, -debt_delta_cents)
    if staff_id is None and isinstance(transaction, StaffTransaction):
        staff_id = transaction.staff.id

    member.balance_cents += balance_delta_cents
    member.bonus_cents += bonus_delta_cents
    member.debt_cents += debt_delta_cents
    member.points += points_delta
    entry = LedgerEntry(
        id=generate_id(),
        store_id=member.store_id,
        member_id=member.id,
        staff_id=staff_id,
        order_id=order_id,
        type=entry_type,
        balance_delta_cents=balance_delta_cents,
        bonus_delta_cents=bonus_delta_cents,
        debt_delta_cents=debt_delta_cents,
        points_delta=points_delta,
        balance_cents=member.balance_cents,
        bonus_cents=member.bonus_cents,
        debt_cents=member.debt_cents,
        points=member.points,
        payment_method=payment_method,
        reason=reason,
        created_at=transaction.now,
    )
    transaction.session.add(entry)
    transaction.publish("members")
    return entry


def spend_balance(transaction: StoreTransaction, member: Member, amount_cents: int, order_id: UUID) -> int:
    """Take a positive `amount_cents` from the balance, and from its bonus part in proportion. Return that share."""
    if amount_cents > member.balance_cents:
        raise InsufficientBalanceError(member.balance_cents, amount_cents)
    bonus_share_cents = divide_half_up(amount_cents * member.bonus_cents, member.balance_cents)
    append_entry(
        transaction,
        member,
        LedgerEntryType.SPEND,
        balance_delta_cents=-amount_cents,
        bonus_delta_cents=-bonus_share_cents,
        order_id=order_id,
    )
    return bonus_share_cents


def list_entries(
    transaction: StoreTransaction, member_id: UUID, query: PageQuery
) -> tuple[list[LedgerEntry], str | None]:
    member = transaction.get_row(Member, member_id)
    statement = select(LedgerEntry).options(joinedload(LedgerEntry.staff)).where(LedgerEntry.member_id == member.id)
    return fetch_page(transaction.session, statement, query, [LedgerEntry.id])
