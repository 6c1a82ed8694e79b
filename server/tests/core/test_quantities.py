import pytest
from hypothesis import given
from hypothesis import strategies as st

from kaizhang.core.quantities import divide_half_up, format_thousandths, parse_thousandths


@pytest.mark.parametrize(("thousandths", "expected"), [(0, "0"), (456, "0.456"), (-1250, "-1.25"), (100_000, "100")])
def test_quantity_is_formatted_without_trailing_zeros(thousandths, expected):
    assert format_thousandths(thousandths) == expected


@given(st.integers(-(10**14), 10**14))
def test_formatted_quantity_parses_back(thousandths):
    assert parse_thousandths(format_thousandths(thousandths)) == thousandths


@pytest.mark.parametrize("text", ["0.0001", "1e3", "NaN", "", 1, 0.5])
def test_inexact_quantity_is_refused(text):
    with pytest.raises(ValueError, match="decimal string"):
        parse_thousandths(text)


@pytest.mark.parametrize(("numerator", "expected"), [(124, 12), (125, 13), (-125, -13)])
def test_half_rounds_away_from_zero(numerator, expected):
    assert divide_half_up(numerator, 10) == expected
