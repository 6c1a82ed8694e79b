"""Keyset paging: a cursor holds the sort values of the last row of the previous page."""

import base64
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, and_, or_
from sqlalchemy.orm import InstrumentedAttribute, Session

from kaizhang.core.errors import InvalidInputError
from kaizhang.core.schemas import InputModel, OutputModel, Timestamp

MAX_PAGE_SIZE = 200

Item = TypeVar("Item")
SortColumns = Sequence[InstrumentedAttribute[Any]]


class PageQuery(InputModel):
    """Subclass it to add filters, and take it as `query: Annotated[PageQuery, Query()]`."""

    cursor: str | None = Field(None, max_length=1000)
    limit: int = Field(50, ge=1, le=MAX_PAGE_SIZE)


class Page(OutputModel, Generic[Item]):
    """Subclass it (`class StaffPage(Page[StaffOutput])`) to give the generated type a name."""

    items: list[Item]
    next_cursor: str | None


def fetch_page(
    session: Session, statement: Select[Item], query: PageQuery, sort_columns: SortColumns, *, descending: bool = True
) -> tuple[list[Item], str | None]:
    """Return one page of `statement` and the next cursor. `sort_columns` are not null and end with a unique one."""
    rows = list(session.scalars(limit_to_page(statement, query, sort_columns, descending=descending)))
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    return rows[: query.limit], _encode_cursor([getattr(last_row, column.key) for column in sort_columns])


def limit_to_page(
    statement: Select[Item], query: PageQuery, sort_columns: SortColumns, *, descending: bool = True
) -> Select[Item]:
    """Select the page's rows and one more, which shows whether another page follows."""
    if query.cursor:
        values = _decode_cursor(query.cursor, sort_columns)
        statement = statement.where(_build_after_condition(sort_columns, values, descending))
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    return statement.order_by(*ordering).limit(query.limit + 1)


def _build_after_condition(columns: SortColumns, values: Sequence[object], descending: bool) -> ColumnElement[bool]:
    # MySQL uses an index for this expanded form, but not for a row comparison `(a, b) < (x, y)`.
    column, value = columns[0], values[0]
    is_after: ColumnElement[bool] = column < value if descending else column > value
    if len(columns) == 1:
        return is_after
    return or_(is_after, and_(column == value, _build_after_condition(columns[1:], values[1:], descending)))


def _encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def _decode_cursor(cursor: str, columns: SortColumns) -> list[object]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            _get_sort_value_adapter(column.type.python_type).validate_python(value)
            for column, value in zip(columns, values, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidInputError("cursor is not a nextCursor of this list") from error


@cache
def _get_sort_value_adapter(value_type: type) -> TypeAdapter[object]:
    # A datetime at either end of Python's range overflows when it is converted to UTC.
    return TypeAdapter(Timestamp if value_type is datetime else value_type)
