"""Normalization of typed text."""

import re
import unicodedata
from uuid import UUID

from pypinyin import Style, lazy_pinyin

RECEIPT_NUMBER_LENGTH = 8
MOBILE_PHONE_PATTERN = re.compile(r"(?:\+86|0086|86)?(1[3-9][0-9]{9})")
SEPARATOR_PATTERN = re.compile(r"[\s\-‐–—]")


def normalize_code(text: str) -> str:
    """Convert full-width characters to ASCII and remove spaces and hyphens."""
    return SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))


def normalize_phone(text: str) -> str:
    match = MOBILE_PHONE_PATTERN.fullmatch(normalize_code(text))
    if match is None:
        raise ValueError("phone must be an 11-digit mainland China mobile number")
    return match[1]


def mask_phone(phone: str) -> str:
    return f"{phone[:3]}****{phone[-4:]}"


def get_pinyin_initials(name: str) -> str:
    """Return `hfspg` for 红富士苹果. Latin letters and digits are kept; the result is no longer than `name`."""
    initials = "".join(lazy_pinyin(name, style=Style.FIRST_LETTER))
    return re.sub(r"[^a-z0-9]", "", initials.lower())[: len(name)]


def format_receipt_number(client_ref: UUID) -> str:
    return client_ref.hex[:RECEIPT_NUMBER_LENGTH].upper()
