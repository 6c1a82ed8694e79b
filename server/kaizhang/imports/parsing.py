"""Turns a file into records and row errors, without the database."""

from collections.abc import Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Generic, NamedTuple, TypeVar

from kaizhang.imports.cells import RowErrorCode
from kaizhang.imports.errors import ImportColumnsMissingError, ImportMappingInvalidError
from kaizhang.imports.rows import MAX_QUOTED_VALUE_LENGTH, RowError, RowReader
from kaizhang.imports.schemas import ImportColumn, ImportLayout
from kaizhang.imports.tables import FieldAliases, Table, match_columns, read_table

SAMPLE_ROW_COUNT = 3

# Records are named tuples: unpickling a file's records peaks at half the memory that dataclasses need.
Record = TypeVar("Record")


class UniqueKey(NamedTuple):
    """A value that two rows of one file must not share, and the error of the later row."""

    field: str
    value: Hashable
    code: RowErrorCode


@dataclass(frozen=True)
class RecordFormat(Generic[Record]):
    name: str
    aliases: FieldAliases
    required_fields: Sequence[str]
    read_record: Callable[[RowReader, date], Record]
    """Takes the store's date. The record is discarded if the reader has errors afterwards."""
    get_unique_keys: Callable[[Record], list[UniqueKey]]


@dataclass(frozen=True)
class ParsedFile(Generic[Record]):
    layout: ImportLayout
    row_count: int
    records_by_row: dict[int, Record]
    errors: list[RowError]


def parse_file(
    record_format: RecordFormat[Record], content: bytes, mapping: Mapping[str, int] | None, today: date
) -> ParsedFile[Record]:
    table = read_table(content, record_format.aliases)
    layout = _build_layout(
        table, match_columns(table.header.cells, record_format.aliases) if mapping is None else mapping
    )
    _check_mapping(record_format, layout)

    records_by_row = {}
    errors = []
    seen_keys: set[UniqueKey] = set()
    for row in table.rows:
        reader = RowReader(row, layout.mapping)
        record = record_format.read_record(reader, today)
        if any(row.cells[len(layout.columns) :]):
            # An unquoted delimiter, as in 1,288.00, has moved the later cells into the wrong columns.
            reader.add_error(record_format.required_fields[0], RowErrorCode.EXTRA_CELLS)
        keys = [] if reader.errors else record_format.get_unique_keys(record)
        for key in keys:
            if key in seen_keys:
                reader.add_error(key.field, key.code)
        if reader.errors:
            errors += reader.errors
        else:
            records_by_row[row.number] = record
            seen_keys.update(keys)
    return ParsedFile(layout, len(table.rows), records_by_row, errors)


def _build_layout(table: Table, mapping: Mapping[str, int]) -> ImportLayout:
    sample_rows = [row.cells for row in table.rows[:SAMPLE_ROW_COUNT]]
    columns = [
        ImportColumn(
            header=header[:MAX_QUOTED_VALUE_LENGTH],
            samples=[cells[index][:MAX_QUOTED_VALUE_LENGTH] for cells in sample_rows if any(cells[index : index + 1])],
        )
        for index, header in enumerate(table.header.cells)
    ]
    return ImportLayout(sheet_name=table.sheet_name, header_row=table.header.number, columns=columns, mapping=mapping)


def _check_mapping(record_format: RecordFormat[Record], layout: ImportLayout) -> None:
    for field, column_index in layout.mapping.items():
        if field not in record_format.aliases or column_index not in range(len(layout.columns)):
            raise ImportMappingInvalidError(field, column_index)
    missing_fields = [field for field in record_format.required_fields if field not in layout.mapping]
    if missing_fields:
        raise ImportColumnsMissingError(missing_fields, layout.model_dump(by_alias=True))
