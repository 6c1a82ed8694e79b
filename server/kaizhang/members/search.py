"""Finds members through indexes, so that a search does not slow down as a store grows."""

import re
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, and_, func, or_, select, true, union
from sqlalchemy.orm import selectinload

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.paging import PageQuery, fetch_page, limit_to_page
from kaizhang.core.text import MOBILE_PHONE_PATTERN
from kaizhang.members.models import Member
from kaizhang.members.schemas import MemberCountsOutput, MemberFilter, MemberQuery, normalize_identifier

INACTIVITY_PERIOD = timedelta(days=30)
MIN_PHONE_SUFFIX_LENGTH = 4
MIN_PLATE_SUFFIX_LENGTH = 3
SORT_COLUMNS = (Member.last_active_at, Member.id)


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
    statement = select(Member).where(Member.erased_at.is_(None)).options(selectinload(Member.cards))
    if query.search:
        matches = _select_matches(select(Member.id).where(*conditions), query.search, query)
        statement = statement.join(matches, matches.c.id == Member.id)
    else:
        statement = statement.where(*conditions)
    return fetch_page(transaction.session, statement, query, SORT_COLUMNS)


def _select_matches(member_ids: Select[UUID], text: str, query: PageQuery) -> Subquery:
    """Each condition supplies one page from its own index. With OR, MySQL would scan the store in sort order."""
    pages = [limit_to_page(member_ids.where(each), query, SORT_COLUMNS) for each in _build_search_conditions(text)]
    return union(*pages).subquery()


def _build_search_conditions(text: str) -> list[ColumnElement[bool]]:
    identifier = normalize_identifier(text)
    conditions = [
        Member.name.startswith(text, autoescape=True),
        Member.reversed_name.startswith(text[::-1], autoescape=True),
        _build_name_middle_condition(text),
        Member.card_number == identifier,
    ]
    if len(identifier) >= MIN_PLATE_SUFFIX_LENGTH:
        conditions.append(Member.reversed_licence_plate.startswith(identifier[::-1], autoescape=True))
    if re.fullmatch("[A-Z]+", identifier):
        conditions.append(Member.pinyin_initials.startswith(identifier.lower(), autoescape=True))
    full_phone = MOBILE_PHONE_PATTERN.fullmatch(identifier)
    digits = full_phone[1] if full_phone else identifier
    if digits.isdigit() and len(digits) >= MIN_PHONE_SUFFIX_LENGTH:
        conditions += [Member.reversed_phone.startswith(digits[::-1], autoescape=True), Member.code == digits]
    return conditions


def _build_name_middle_condition(text: str) -> ColumnElement[bool]:
    """Only names with a middle longer than `text` are scanned. Few Chinese names have more than three characters."""
    shortest_name_length = len(text) + 2
    can_contain_text = or_(
        and_(Member.name_length == shortest_name_length, Member.name_middle == text),
        Member.name_length > shortest_name_length,
    )
    return and_(can_contain_text, Member.name_middle.contains(text, autoescape=True))


def count_rows(transaction: StoreTransaction, statement: Select[Member]) -> int:
    return transaction.session.scalars(statement.with_only_columns(func.count(Member.id))).one()


def count_members(transaction: StoreTransaction) -> MemberCountsOutput:
    members = select_members(transaction)
    return MemberCountsOutput(
        total_count=count_rows(transaction, members),
        joined_today_count=count_rows(transaction, members.where(Member.joined_on == transaction.today)),
    )
