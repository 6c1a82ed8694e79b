"""Parsers for the text of one non-empty cell. Each raises CellValueError with the cause."""

import re
import unicodedata
from datetime import date
from decimal import Decimal
from enum import StrEnum, auto

from kaizhang.core.schemas import MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_QUANTITY_THOUSANDTHS
from kaizhang.core.text import normalize_phone

EARLIEST_BIRTH_YEAR = 1900

NUMBER_PATTERN = re.compile(r"[+-]?(\d{1,3}(,\d{3})+|\d+|(?=\.\d))(\.\d*)?", re.ASCII)
FORMATTED_INTEGER_PATTERN = re.compile(r"(\d{1,3}(,\d{3})+|\d+)(\.0+)?")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[+-]?\d([.,]\d+e[+-]?|e[+-])\d+", re.IGNORECASE)
CURRENCY_PATTERN = re.compile(r"[¥元]|RMB|CNY", re.IGNORECASE)
DATE_PATTERN = re.compile(r"(\d{4})\s*[-/.年]\s*(\d{1,2})\s*[-/.月]\s*(\d{1,2})\s*[日号]?([T\s]\s*\d{1,2}:\d{2}.*)?")
COMPACT_DATE_PATTERN = re.compile(r"(\d{4})(\d{2})(\d{2})")
TEXT_FORMULA_PATTERN = re.compile(r'="(.*)"', re.DOTALL)
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
EMPTY_PLACEHOLDERS = {"-", "--", "—", "——", "/", "无", "null"}
SPREADSHEET_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#SPILL!"}


class RowErrorCode(StrEnum):
    MISSING_VALUE = auto()
    INVALID_VALUE = auto()
    TOO_LONG = auto()
    INVALID_NUMBER = auto()
    OUT_OF_RANGE = auto()
    SCIENTIFIC_NOTATION = auto()
    FRACTION_OF_FEN = auto()
    TOO_MANY_DECIMALS = auto()
    INVALID_DATE = auto()
    INVALID_PHONE = auto()
    MASKED_PHONE = auto()
    EXTRA_CELLS = auto()
    INVALID_WEIGHT_UNIT = auto()
    BALANCE_MISMATCH = auto()
    DUPLICATE_BARCODE = auto()
    DUPLICATE_PLU = auto()
    DUPLICATE_PHONE = auto()
    DUPLICATE_CARD_NUMBER = auto()
    DUPLICATE_ROW = auto()
    ALREADY_EXISTS = auto()


class CellValueError(ValueError):
    def __init__(self, code: RowErrorCode) -> None:
        super().__init__(code)
        self.code = code


def unwrap_cell(text: str) -> str:
    """Remove what exporters add to keep a value as text, and turn a placeholder for no value into ""."""
    formula = TEXT_FORMULA_PATTERN.fullmatch(text)
    value = INVISIBLE_CHARACTER_PATTERN.sub("", formula[1] if formula else text).removeprefix("'").strip()
    return "" if value.lower() in EMPTY_PLACEHOLDERS else value


def parse_text(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    if text in SPREADSHEET_ERRORS:
        raise CellValueError(RowErrorCode.INVALID_VALUE)
    value = " ".join(unicodedata.normalize("NFC", text).split())
    if len(value) > max_length:
        raise CellValueError(RowErrorCode.TOO_LONG)
    return value


def parse_identifier(text: str, max_length: int) -> str:
    value = _normalize_number_text(parse_text(text))
    if len(value) > max_length:
        raise CellValueError(RowErrorCode.TOO_LONG)
    # A number format turns 6901234500018 into 6901234500018.0 or 6,901,234,500,018.
    number = FORMATTED_INTEGER_PATTERN.fullmatch(value)
    return number[1].replace(",", "") if number else value


def parse_cents(text: str) -> int:
    number = _parse_decimal(CURRENCY_PATTERN.sub("", unicodedata.normalize("NFKC", text)))
    return _scale_to_integer(number, 2, RowErrorCode.FRACTION_OF_FEN, range(MAX_AMOUNT_CENTS + 1))


def parse_thousandths(text: str) -> int:
    bounds = range(-MAX_QUANTITY_THOUSANDTHS, MAX_QUANTITY_THOUSANDTHS + 1)
    return _scale_to_integer(_parse_decimal(text), 3, RowErrorCode.TOO_MANY_DECIMALS, bounds)


def parse_integer(text: str, bounds: range) -> int:
    return _scale_to_integer(_parse_decimal(text), 0, RowErrorCode.TOO_MANY_DECIMALS, bounds)


def parse_choice(text: str, choices: dict[str, bool]) -> bool:
    value = choices.get(text.lower())
    if value is None:
        raise CellValueError(RowErrorCode.INVALID_VALUE)
    return value


def parse_phone(text: str) -> str:
    value = parse_identifier(text, MAX_NAME_LENGTH)
    if re.search(r"\d[*xX×]{2,}", value):
        raise CellValueError(RowErrorCode.MASKED_PHONE)
    try:
        return normalize_phone(value)
    except ValueError as error:
        raise CellValueError(RowErrorCode.INVALID_PHONE) from error


def parse_birthday(text: str, today: date) -> date:
    value = unicodedata.normalize("NFKC", text)
    match = DATE_PATTERN.fullmatch(value) or COMPACT_DATE_PATTERN.fullmatch(value)
    if match is None:
        raise CellValueError(RowErrorCode.INVALID_DATE)
    try:
        birthday = date(int(match[1]), int(match[2]), int(match[3]))
    except ValueError as error:
        raise CellValueError(RowErrorCode.INVALID_DATE) from error
    if birthday.year < EARLIEST_BIRTH_YEAR or birthday > today:
        raise CellValueError(RowErrorCode.INVALID_DATE)
    return birthday


def _normalize_number_text(text: str) -> str:
    value = "".join(unicodedata.normalize("NFKC", text).split())
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(value):
        raise CellValueError(RowErrorCode.SCIENTIFIC_NOTATION)
    return value


def _parse_decimal(text: str) -> Decimal:
    value = _normalize_number_text(parse_text(text, 24)).replace("。", ".").replace("−", "-")
    if NUMBER_PATTERN.fullmatch(value) is None:
        raise CellValueError(RowErrorCode.INVALID_NUMBER)
    return Decimal(value.replace(",", ""))


def _scale_to_integer(number: Decimal, decimal_count: int, fraction_code: RowErrorCode, bounds: range) -> int:
    scaled = number.scaleb(decimal_count)
    if scaled != scaled.to_integral_value():
        raise CellValueError(fraction_code)
    if int(scaled) not in bounds:
        raise CellValueError(RowErrorCode.OUT_OF_RANGE)
    return int(scaled)
