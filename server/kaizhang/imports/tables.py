"""Finds the header row and the data rows in a file, and matches its columns to import fields."""

import re
import unicodedata
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice

from kaizhang.imports.errors import ImportFileEmptyError, ImportRowLimitError
from kaizhang.imports.grids import read_grids

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 30
TOTAL_LABEL_PATTERN = re.compile(
    r"(本页)?([合总小共]\s*计|汇总)(金额|数量|余额|人数)?\s*([\d:：(（].*)?|(grand |sub)?totals?:?", re.IGNORECASE
)
# Other notes in brackets, such as 余额(分) or 价格(会员), change the meaning of a column and must not match.
HEADER_DECORATION_PATTERN = re.compile(
    r"[(\[【]\s*(必填|选填|可选|非必填|(单位:)?元|¥|格式|如|例|最多|rmb|cny|yuan|required|optional|yyyy).*?[)\]】]"
    r"|[\s*:_\-\ufeff\u200b]"
)

# Field name to its header aliases, in order of preference.
FieldAliases = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class TableRow:
    number: int
    """The 1-based row number that a spreadsheet program shows."""
    cells: list[str]


@dataclass(frozen=True)
class Table:
    sheet_name: str | None
    header: TableRow
    rows: list[TableRow]


def read_table(content: bytes, aliases: FieldAliases) -> Table:
    """Read the grid whose header row names the most fields; without a known name, the first widest row."""
    candidates = []
    for grid in read_grids(content):
        rows = _number_rows(grid.rows)
        leading_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
        if leading_rows:
            header = max(leading_rows, key=lambda row: _score_header(row, aliases))
            candidates.append((header, grid.sheet_name, leading_rows, rows))
    if not candidates:
        raise ImportFileEmptyError

    header, sheet_name, leading_rows, remaining_rows = max(candidates, key=lambda item: _score_header(item[0], aliases))
    data_rows = [row for row in leading_rows if row.number > header.number and _is_data_row(row, header)]
    data_rows += islice((row for row in remaining_rows if _is_data_row(row, header)), MAX_ROW_COUNT + 1)
    if len(data_rows) > MAX_ROW_COUNT:
        raise ImportRowLimitError(MAX_ROW_COUNT)
    if not data_rows:
        raise ImportFileEmptyError
    return Table(sheet_name, header, data_rows)


def match_columns(header_cells: Sequence[str], aliases: FieldAliases) -> dict[str, int]:
    """Return the column index of each field that has an alias among `header_cells`."""
    names = [_normalize_header(cell) for cell in header_cells]
    mapping = {}
    for field, field_aliases in aliases.items():
        alias = next((alias for alias in field_aliases if alias in names), None)
        if alias is not None:
            mapping[field] = names.index(alias)
    return mapping


def _number_rows(rows: Iterator[list[str]]) -> Iterator[TableRow]:
    for number, cells in enumerate(rows, start=1):
        stripped_cells = [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]]
        if any(stripped_cells):
            yield TableRow(number, stripped_cells)


def _normalize_header(cell: str) -> str:
    return HEADER_DECORATION_PATTERN.sub("", unicodedata.normalize("NFKC", cell[:100]).lower())


def _score_header(row: TableRow, aliases: FieldAliases) -> tuple[int, int]:
    return len(match_columns(row.cells, aliases)), sum(1 for cell in row.cells if cell)


def _is_data_row(row: TableRow, header: TableRow) -> bool:
    """A total row's label can be in any column, but it is the row's first text: the other cells are sums."""
    first_text = next((cell for cell in row.cells if any(map(str.isalpha, cell))), "")
    return row.cells != header.cells and TOTAL_LABEL_PATTERN.fullmatch(first_text) is None
