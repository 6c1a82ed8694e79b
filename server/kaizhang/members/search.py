"""Finds members through indexes, so that a search does not slow down as a store grows."""

import re
from datetime import timedelta

from sqlalchemy import ColumnElement, Select, func, select, true, union
from sqlalchemy.orm import selectinload

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.paging import fetch_page
from kaizhang.core.text import MOBILE_PHONE_PATTERN
from kaizhang.members.models import Member
from kaizhang.members.schemas import MemberCountsOutput, MemberFilter, MemberQuery, normalize_identifier

INACTIVITY_PERIOD = timedelta(days=30)
MIN_PHONE_SUFFIX_LENGTH = 4
MIN_PLATE_SUFFIX_LENGTH = 3
MAX_INFIX_MATCH_COUNT = 1000


def select_members(transaction: StoreTransaction, member_filter: MemberFilter = MemberFilter.ALL) -> Select[Member]:
    conditions: dict[MemberFilter, ColumnElement[bool]] = {
        MemberFilter.ALL: true(),
        MemberFilter.HAS_BALANCE: Member.balance_cents > 0,
        MemberFilter.HAS_DEBT: Member.debt_cents > 0,
        MemberFilter.BIRTHDAY_THIS_MONTH: Member.birth_month == transaction.today.month,
        MemberFilter.INACTIVE: Member.last_active_at < transaction.now - INACTIVITY_PERIOD,
    }
    return select(Member).where(
        Member.store_id == transaction.store.id, Member.erased_at.is_(None), conditions[member_filter]
    )


def list_members(transaction: StoreTransaction, query: MemberQuery) -> tuple[list[Member], str | None]:
    """Return one page, with the most recent visit first."""
    statement = select_members(transaction, query.filter).options(selectinload(Member.cards))
    if query.joined_from is not None:
        statement = statement.where(Member.joined_on >= query.joined_from)
    if query.joined_to is not None:
        statement = statement.where(Member.joined_on <= query.joined_to)
    if query.search:
        statement = _restrict_to_matches(transaction, statement, query.search)
    return fetch_page(transaction.session, statement, query, [Member.last_active_at, Member.id])


def _restrict_to_matches(transaction: StoreTransaction, statement: Select[Member], text: str) -> Select[Member]:
    in_store = Member.store_id == transaction.store.id
    # With OR in place of UNION, MySQL scans the store in sort order and uses none of the search indexes.
    matches = union(*(select(Member.id).where(in_store, each) for each in _build_search_conditions(text))).subquery()
    if normalize_identifier(text).isdigit() or transaction.session.scalar(select(matches).limit(1)) is not None:
        return statement.join(matches, matches.c.id == Member.id)
    # The middle of a name needs a scan, so it is the last resort. As its own statement it reads only the name index.
    infix_matches = select(Member.id).where(in_store, Member.name.contains(text, autoescape=True))
    return statement.where(Member.id.in_(transaction.session.scalars(infix_matches.limit(MAX_INFIX_MATCH_COUNT)).all()))


def _build_search_conditions(text: str) -> list[ColumnElement[bool]]:
    identifier = normalize_identifier(text)
    conditions = [
        Member.name.startswith(text, autoescape=True),
        Member.reversed_name.startswith(text[::-1], autoescape=True),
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


def count_rows(transaction: StoreTransaction, statement: Select[Member]) -> int:
    return transaction.session.scalars(statement.with_only_columns(func.count(Member.id))).one()


def count_members(transaction: StoreTransaction) -> MemberCountsOutput:
    members = select_members(transaction)
    return MemberCountsOutput(
        total_count=count_rows(transaction, members),
        joined_today_count=count_rows(transaction, members.where(Member.joined_on == transaction.today)),
    )
