from datetime import date

import pytest
from hypothesis import given, strategies

from kaizhang.imports.member_format import MEMBER_FORMAT
from kaizhang.imports.parsing import parse_file
from kaizhang.imports.product_format import PRODUCT_FORMAT
from kaizhang.imports.rows import RowReader
from kaizhang.imports.tables import TableRow
from tests.support.imports import build_csv, build_workbook

TODAY = date(2027, 1, 10)


def list_errors(record_format, content):
    return [(error.row, error.field, error.code) for error in parse_file(record_format, content, None, TODAY).errors]


@pytest.mark.parametrize(
    ("row", "expected_field", "expected_code"),
    [
        ("苹果,5,6.90123E+12,,", "barcode", "scientific_notation"),
        ("苹果,5,散装,,", "barcode", "invalid_value"),
        ("苹果,5.005,,,", "price", "fraction_of_fen"),
        ("苹果,时价,,,", "price", "invalid_number"),
        ('苹果,"5,98",,,', "price", "invalid_number"),
        ("苹果,-5,,,", "price", "out_of_range"),
        ("苹果,1000000.01,,,", "price", "out_of_range"),
        ("苹果,,,,", "price", "missing_value"),
        (",5,,,", "name", "missing_value"),
        (f"{'果' * 101},5,,,", "name", "too_long"),
        ("苹果,5,,1.0005,", "stock", "too_many_decimals"),
        ("苹果,5,,,计重", "unit", "invalid_weight_unit"),
        ("苹果,1,288.00,,7,计件", "name", "extra_cells"),
    ],
)
def test_invalid_product_cell_is_a_row_error(row, expected_field, expected_code):
    content = build_csv("名称,售价,条码,库存,计价方式", row)

    assert (2, expected_field, expected_code) in list_errors(PRODUCT_FORMAT, content)


@pytest.mark.parametrize(
    ("row", "expected_field", "expected_code"),
    [
        ("王芳,138****0001,,,", "phone", "masked_phone"),
        ("王芳,1.38E+10,,,", "phone", "scientific_notation"),
        ("王芳,12345,,,", "phone", "invalid_phone"),
        ("王芳,,01/02/1990,,", "birthday", "invalid_date"),
        ("王芳,,1990/2/30,,", "birthday", "invalid_date"),
        ("王芳,,2027/1/11,,", "birthday", "invalid_date"),
        ("王芳,,,10,20", "balance", "balance_mismatch"),
        ("王芳,,,#N/A,", "balance", "invalid_value"),
    ],
)
def test_invalid_member_cell_is_a_row_error(row, expected_field, expected_code):
    content = build_csv("姓名,手机号,生日,余额,赠送余额", row)

    assert list_errors(MEMBER_FORMAT, content) == [(2, expected_field, expected_code)]


def test_numeric_cell_with_more_than_15_digits_is_not_guessed():
    content = build_workbook([["姓名", "卡号"], ["王芳", 6225880112345678901]])

    assert list_errors(MEMBER_FORMAT, content) == [(2, "cardNumber", "scientific_notation")]


def test_footer_text_in_the_card_column_is_not_a_member():
    content = build_csv("卡号,姓名,余额", "001,王芳,120", "以上1条记录,,120")

    assert list_errors(MEMBER_FORMAT, content) == [(3, "name", "missing_value")]


def test_spreadsheet_error_cell_is_not_read_as_a_zero_balance():
    content = build_workbook([["姓名", "余额"], ["王芳", "#REF!"]])

    assert list_errors(MEMBER_FORMAT, content) == [(2, "balance", "invalid_value")]


@pytest.mark.parametrize(
    ("record_format", "lines", "expected_field", "expected_code"),
    [
        (PRODUCT_FORMAT, ["名称,售价,条码", "甲,1,012345678905", "乙,2,0012345678905"], "barcode", "duplicate_barcode"),
        (PRODUCT_FORMAT, ["名称,售价,称编码", "甲,1,7", "乙,2,007"], "plu", "duplicate_plu"),
        (PRODUCT_FORMAT, ["名称,售价", "甲,1", "甲,1"], "name", "duplicate_row"),
        (MEMBER_FORMAT, ["姓名,手机", "甲,13800000001", "乙,138 0000 0001"], "phone", "duplicate_phone"),
        (MEMBER_FORMAT, ["姓名,卡号", "甲,a01", "乙,A01"], "cardNumber", "duplicate_card_number"),
        (MEMBER_FORMAT, ["姓名,余额", "王姐,10", "王姐,20"], "name", "duplicate_row"),
    ],
)
def test_later_of_two_duplicate_rows_is_a_row_error(record_format, lines, expected_field, expected_code):
    assert list_errors(record_format, build_csv(*lines)) == [(3, expected_field, expected_code)]


@pytest.mark.parametrize("record_format", [PRODUCT_FORMAT, MEMBER_FORMAT], ids=["products", "members"])
@given(text=strategies.text() | strategies.text("0123456789.,+-eE￥/年月 ='\"*"))
def test_any_cell_text_is_read_or_reported_without_an_exception(record_format, text):
    reader = RowReader(TableRow(2, [text]), dict.fromkeys(record_format.aliases, 0))

    record = record_format.read_record(reader, TODAY)

    assert record.name or reader.errors
