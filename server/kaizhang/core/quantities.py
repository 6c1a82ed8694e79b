"""Exact arithmetic on integer fen and integer thousandths."""

import re
from decimal import Decimal

THOUSANDTHS_PER_UNIT = 1000
DECIMAL_PATTERN = re.compile(r"-?[0-9]{1,12}(\.[0-9]{1,3})?")


def parse_thousandths(text: object) -> int:
    if not isinstance(text, str) or not DECIMAL_PATTERN.fullmatch(text):
        raise ValueError('must be a decimal string with at most 3 decimal places, such as "0.456"')
    return int(Decimal(text) * THOUSANDTHS_PER_UNIT)


def format_thousandths(thousandths: int) -> str:
    """Return the shortest decimal string: 1250 gives `1.25` and 9000 gives `9`."""
    return f"{Decimal(thousandths).scaleb(-3).normalize():f}"


def format_yuan(cents: int) -> str:
    return f"{Decimal(cents).scaleb(-2):f}"


def divide_half_up(numerator: int, denominator: int) -> int:
    """Divide by a positive `denominator`, rounding a half away from zero."""
    magnitude = (2 * abs(numerator) + denominator) // (2 * denominator)
    return magnitude if numerator >= 0 else -magnitude
