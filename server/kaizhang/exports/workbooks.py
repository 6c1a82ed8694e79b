"""Writes query results to an .xlsx file row by row, so that memory does not grow with the store."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import chain, count, islice
from typing import IO, Any, NamedTuple

from sqlalchemy import Select, SQLColumnExpression
from sqlalchemy.orm import Session
from xlsxwriter import Workbook

from kaizhang.core.clock import STORE_TIME_ZONE
from kaizhang.core.labels import Label, Labels, Language

FETCH_SIZE = 1000
# Excel's limit, less the header row.
MAX_SHEET_ROW_COUNT = 1_048_575


class CellType(NamedTuple):
    number_format: str
    width: int
    convert: Callable[[Any], object] = lambda value: value


def _convert_to_store_time(timestamp: datetime) -> datetime:
    return timestamp.astimezone(STORE_TIME_ZONE).replace(tzinfo=None, microsecond=0)


# The text format also keeps leading zeros when the owner edits the cell.
TEXT = CellType("@", 16)
LONG_TEXT = CellType("@", 30)
INTEGER = CellType("0", 10)
YUAN = CellType("#,##0.00", 14, lambda cents: Decimal(cents).scaleb(-2))
QUANTITY = CellType("General", 12, lambda thousandths: Decimal(thousandths).scaleb(-3))
DATE = CellType("yyyy-mm-dd", 12)
TIMESTAMP = CellType("yyyy-mm-dd hh:mm:ss", 20, _convert_to_store_time)


@dataclass(frozen=True)
class Column:
    header: Label
    expression: SQLColumnExpression[Any]
    cell_type: CellType = TEXT
    value_labels: Labels | None = None


@dataclass(frozen=True)
class Sheet:
    name: Label
    columns: Sequence[Column]
    source: Select[Any]
    """Supplies the tables, conditions and order. Its selected columns are replaced by `columns`."""


def write_workbook(session: Session, sheets: Sequence[Sheet], language: Language, file: IO[bytes]) -> None:
    with Workbook(file, {"constant_memory": True, "use_zip64": True}) as workbook:
        for sheet in sheets:
            _write_sheet(workbook, session, sheet, language)


def _write_sheet(workbook: Workbook, session: Session, sheet: Sheet, language: Language) -> None:
    """Rows beyond MAX_SHEET_ROW_COUNT continue on numbered worksheets."""
    expressions = [column.expression for column in sheet.columns]
    statement = sheet.source.with_only_columns(*expressions, maintain_column_froms=True)
    rows = iter(session.execute(statement.execution_options(yield_per=FETCH_SIZE)))
    formats = [workbook.add_format({"num_format": column.cell_type.number_format}) for column in sheet.columns]
    name = sheet.name.get_text(language)
    for number in count(1):
        worksheet = workbook.add_worksheet(name if number == 1 else f"{name} {number}")
        worksheet.freeze_panes(1, 0)
        for index, column in enumerate(sheet.columns):
            worksheet.set_column(index, index, column.cell_type.width, formats[index])
        headers = [column.header.get_text(language) for column in sheet.columns]
        worksheet.write_row(0, 0, headers, workbook.add_format({"bold": True, "bottom": 1}))
        for row_index, row in enumerate(islice(rows, MAX_SHEET_ROW_COUNT), start=1):
            for index, (column, value) in enumerate(zip(sheet.columns, row, strict=True)):
                if value is not None:
                    cell = _convert_value(column, value, language)
                    # `write` would turn text that starts with "=" into a formula, and a URL into a link.
                    write_cell = worksheet.write_string if isinstance(cell, str) else worksheet.write
                    write_cell(row_index, index, cell, formats[index])
        next_row = next(rows, None)
        if next_row is None:
            return
        rows = chain([next_row], rows)


def _convert_value(column: Column, value: object, language: Language) -> object:
    if column.value_labels is not None:
        return column.value_labels[value].get_text(language)
    return column.cell_type.convert(value)
