"""Member lists, their filters and their counts."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Select, func, select, true
from sqlalchemy.orm import selectinload

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.paging import fetch_page
from kaizhang.members.models import Member
from kaizhang.members.schemas import MemberCountsOutput, MemberFilter, MemberQuery
from kaizhang.members.text_search import SORT_COLUMNS, select_matching_members

INACTIVITY_PERIOD = timedelta(days=30)


def select_members(transaction: StoreTransaction, member_filter: MemberFilter = MemberFilter.ALL) -> Select[Member]:
    return select(Member).where(
        Member.store_id == transaction.store.id,
        Member.erased_at.is_(None),
        _build_filter_condition(transaction, member_filter),
    )


def _build_filter_condition(transaction: StoreTransaction, member_filter: MemberFilter) -> ColumnElement[bool]:
    conditions: dict[MemberFilter, ColumnElement[bool]] = {
        MemberFilter.ALL: true(),
        MemberFilter.HAS_BALANCE: Member.balance_cents > 0,
        MemberFilter.HAS_DEBT: Member.debt_cents > 0,
        MemberFilter.BIRTHDAY_THIS_MONTH: Member.birth_month == transaction.today.month,
        MemberFilter.INACTIVE: Member.last_active_at < transaction.now - INACTIVITY_PERIOD,
    }
    return conditions[member_filter]


def list_members(transaction: StoreTransaction, query: MemberQuery) -> tuple[list[Member], str | None]:
    """Return one page, with the most recent visit first."""
    conditions = [Member.store_id == transaction.store.id, _build_filter_condition(transaction, query.filter)]
    if query.joined_from is not None:
        conditions.append(Member.joined_on >= query.joined_from)
    if query.joined_to is not None:
        conditions.append(Member.joined_on <= query.joined_to)
    if query.search:
        statement = select_matching_members(transaction, conditions, query.search, query)
    else:
        statement = select(Member).where(*conditions)
    # Not among `conditions`, because the search indexes do not cover it.
    statement = statement.where(Member.erased_at.is_(None)).options(selectinload(Member.cards))
    return fetch_page(transaction.session, statement, query, SORT_COLUMNS)


def count_rows(transaction: StoreTransaction, statement: Select[Member]) -> int:
    return transaction.session.scalars(statement.with_only_columns(func.count(Member.id))).one()


def count_members(transaction: StoreTransaction) -> MemberCountsOutput:
    members = select_members(transaction)
    return MemberCountsOutput(
        total_count=count_rows(transaction, members),
        joined_today_count=count_rows(transaction, members.where(Member.joined_on == transaction.today)),
    )
