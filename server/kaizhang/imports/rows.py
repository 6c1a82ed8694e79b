"""Reads the fields of one table row and collects its errors."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import TypeVar

from kaizhang.imports.cells import CellValueError, RowErrorCode, unwrap_cell
from kaizhang.imports.tables import TableRow

MAX_QUOTED_VALUE_LENGTH = 40

Value = TypeVar("Value")


@dataclass(frozen=True)
class RowError:
    row: int
    field: str
    code: RowErrorCode
    value: str


class RowReader:
    def __init__(self, row: TableRow, mapping: Mapping[str, int]) -> None:
        self.row_number = row.number
        self.errors: list[RowError] = []
        self._texts = {
            field: unwrap_cell(row.cells[index]) for field, index in mapping.items() if index < len(row.cells)
        }

    def read_optional(self, field: str, parse: Callable[[str], Value]) -> Value | None:
        """Return None for an unmapped field, an empty cell, or an invalid cell, whose error is recorded."""
        text = self._texts.get(field)
        if not text:
            return None
        try:
            return parse(text)
        except CellValueError as error:
            self.add_error(field, error.code)
            return None

    def read_required(self, field: str, parse: Callable[[str], Value]) -> Value | None:
        if not self._texts.get(field):
            self.add_error(field, RowErrorCode.MISSING_VALUE)
        return self.read_optional(field, parse)

    def add_error(self, field: str, code: RowErrorCode) -> None:
        self.errors.append(RowError(self.row_number, field, code, self._texts.get(field, "")[:MAX_QUOTED_VALUE_LENGTH]))
