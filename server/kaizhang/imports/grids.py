"""Turns the bytes of a workbook or a CSV file into rows of text."""

import csv
import io
import zipfile
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

import charset_normalizer
from python_calamine import CalamineError, CalamineWorkbook, CellError, SheetVisibleEnum

from kaizhang.core.units import MEGABYTE
from kaizhang.imports.errors import (
    ImportFilePasswordProtectedError,
    ImportFileUnreadableError,
    ImportResourceLimitError,
)

XLSX_SIGNATURE = b"PK\x03\x04"
# A password-protected .xlsx file has this signature too.
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
# 50,000 rows of 50 columns are about 150 MB of XML.
MAX_UNCOMPRESSED_MEGABYTES = 256
CSV_ENCODINGS = ["utf_8", "gb18030", "utf_16"]
CSV_DELIMITERS = ",;\t"


@dataclass(frozen=True)
class Grid:
    """One way to read a file: a worksheet, or CSV text split at one delimiter."""

    sheet_name: str | None
    rows: Iterator[list[str]]


def read_grids(content: bytes) -> list[Grid]:
    if content.startswith(XLSX_SIGNATURE):
        _check_uncompressed_size(content)
    if content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE)):
        return _read_worksheets(content)
    text = charset_normalizer.from_bytes(content, cp_isolation=CSV_ENCODINGS, threshold=1).best()
    if text is None:
        raise ImportFileUnreadableError(f"content is not text in one of {CSV_ENCODINGS}")
    return [Grid(None, _read_csv_rows(str(text), delimiter)) for delimiter in CSV_DELIMITERS]


def _check_uncompressed_size(content: bytes) -> None:
    """Reads the declared sizes. The time limit of the parser process stops a file that understates them."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            uncompressed_bytes = sum(part.file_size for part in archive.infolist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError) as error:
        raise ImportFileUnreadableError(str(error)) from error
    if uncompressed_bytes > MAX_UNCOMPRESSED_MEGABYTES * MEGABYTE:
        raise ImportResourceLimitError(f"{MAX_UNCOMPRESSED_MEGABYTES} MB uncompressed")


def _read_csv_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    try:
        yield from csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    except csv.Error as error:
        raise ImportFileUnreadableError(str(error)) from error


def _read_worksheets(content: bytes) -> list[Grid]:
    try:
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        sheets = [
            workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            for metadata in workbook.sheets_metadata
            if metadata.visible == SheetVisibleEnum.Visible
        ]
    except CalamineError as error:
        # The library raises its PasswordError only for a path with a file extension.
        if ENCRYPTED_STREAM_NAME in content:
            raise ImportFilePasswordProtectedError from error
        if "Cell limit exceeded" in str(error):
            raise MemoryError from error
        raise ImportFileUnreadableError(str(error)) from error
    return [
        Grid(sheet.name, ([_format_cell(cell) for cell in row] for row in sheet.iter_rows(preserve_errors=True)))
        for sheet in sheets
        if sheet.height > 0
    ]


def _format_cell(cell: object) -> str:
    if isinstance(cell, float):
        # Spreadsheets keep 15 significant digits. Longer identifiers come out in scientific notation and are refused.
        return f"{cell:.15g}"
    if isinstance(cell, date):
        return cell.isoformat()
    if isinstance(cell, CellError):
        return cell.value
    return str(cell)
