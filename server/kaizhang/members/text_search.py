"""Matches typed text through indexes, so that a search does not slow down as a store grows."""

import re
from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Subquery, and_, or_, select, union

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.paging import PageQuery, limit_to_page
from kaizhang.core.text import MOBILE_PHONE_PATTERN
from kaizhang.members.models import Member
from kaizhang.members.schemas import normalize_identifier

MIN_PHONE_SUFFIX_LENGTH = 4
MIN_PLATE_SUFFIX_LENGTH = 3
MAX_SORTED_MATCH_COUNT = 2000
SORT_COLUMNS = (Member.last_active_at, Member.id)
SORT_INDEX = "ix_members_store_id_erased_at_last_active_at"
NAME_INDEX = "ix_members_store_id_name_last_active_at"
INITIALS_INDEX = "ix_members_store_id_pinyin_initials_last_active_at"

Row = TypeVar("Row")


def select_matching_members(
    transaction: StoreTransaction, conditions: Sequence[ColumnElement[bool]], text: str, query: PageQuery
) -> Select[Member]:
    """The result includes the page `query`, by `SORT_COLUMNS`, of the members who meet `conditions` and match."""
    member_ids = select(Member.id).where(*conditions)
    if _is_common_first_character(transaction, member_ids, text):
        is_match = or_(*_build_conditions_by_index(text).values())
        return _force_index(select(Member), SORT_INDEX).where(*conditions, is_match)
    matches = _select_matches(member_ids, text, query)
    return select(Member).join(matches, matches.c.id == Member.id)


def _force_index(statement: Select[Row], index_name: str) -> Select[Row]:
    """For a text that matches many members, MySQL would otherwise read all the store's rows."""
    return statement.with_hint(Member, f"FORCE INDEX ({index_name})")


def _is_common_first_character(transaction: StoreTransaction, member_ids: Select[UUID], text: str) -> bool:
    """For a common surname or initial, reading members in sort order fills a page sooner than sorting the matches."""
    if len(text) > 1:
        return False
    conditions = _build_conditions_by_index(text)
    index_name = INITIALS_INDEX if INITIALS_INDEX in conditions else NAME_INDEX
    matches = _force_index(member_ids, index_name).where(conditions[index_name])
    return transaction.session.scalar(matches.offset(MAX_SORTED_MATCH_COUNT).limit(1)) is not None


def _select_matches(member_ids: Select[UUID], text: str, query: PageQuery) -> Subquery:
    """Each condition supplies one page from its own index."""
    pages = [
        limit_to_page(_force_index(member_ids, index_name).where(condition), query, SORT_COLUMNS)
        for index_name, condition in _build_conditions_by_index(text).items()
    ]
    return union(*pages).subquery()


def _build_conditions_by_index(text: str) -> dict[str, ColumnElement[bool]]:
    identifier = normalize_identifier(text)
    conditions = {
        NAME_INDEX: _build_prefix_condition(Member.name, text),
        "ix_members_store_id_reversed_name_last_active_at": _build_prefix_condition(Member.reversed_name, text[::-1]),
        "ix_members_store_id_name_length_name_middle_last_active_at": _build_name_middle_condition(text),
        "uq_members_store_id_card_number": Member.card_number == identifier,
    }
    if len(identifier) >= MIN_PLATE_SUFFIX_LENGTH:
        has_plate_suffix = _build_prefix_condition(Member.reversed_licence_plate, identifier[::-1])
        conditions["ix_members_store_id_reversed_licence_plate"] = has_plate_suffix
    if re.fullmatch("[A-Z]+", identifier):
        conditions[INITIALS_INDEX] = _build_prefix_condition(Member.pinyin_initials, identifier.lower())
    full_phone = MOBILE_PHONE_PATTERN.fullmatch(identifier)
    digits = full_phone[1] if full_phone else identifier
    if digits.isdigit() and len(digits) >= MIN_PHONE_SUFFIX_LENGTH:
        conditions["uq_members_store_id_reversed_phone"] = _build_prefix_condition(Member.reversed_phone, digits[::-1])
        conditions["uq_members_store_id_code"] = Member.code == digits
    return conditions


def _build_prefix_condition(column: SQLColumnExpression[str | None], prefix: str) -> ColumnElement[bool]:
    return column.startswith(prefix, autoescape=True)


def _build_name_middle_condition(text: str) -> ColumnElement[bool]:
    """Only names with a middle longer than `text` are scanned. Few Chinese names have more than three characters."""
    shortest_name_length = len(text) + 2
    can_contain_text = or_(
        and_(Member.name_length == shortest_name_length, Member.name_middle == text),
        Member.name_length > shortest_name_length,
    )
    return and_(can_contain_text, Member.name_middle.contains(text, autoescape=True))
