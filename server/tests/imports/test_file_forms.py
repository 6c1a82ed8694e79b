"""Each ordinary form of a file gives the records of a clean file."""

from datetime import date, datetime

import pytest

from kaizhang.imports.member_format import MEMBER_FORMAT
from kaizhang.imports.parsing import parse_file
from kaizhang.imports.product_format import PRODUCT_FORMAT
from tests.support.imports import build_csv, build_workbook, read_fixture

TODAY = date(2027, 1, 10)
SAMPLE_TEXT = read_fixture("products-utf8.csv").decode("utf-8-sig")
SAMPLE_PRODUCTS = [
    ("矿泉水 550ml", "饮料", "6901234500018", "瓶", False, 48_000, 110, 200),
    ("进口燕麦片", "食品", "0012345678905", "袋", False, -2_000, 1235, 1990),
    ("红富士苹果", "水果", None, "斤", True, 86_500, 380, 598),
    ("年货礼盒", "食品", "LH-001", "盒", False, 5_000, 80_000, 128_800),
]
PRODUCT_FILES = {
    "utf-8": SAMPLE_TEXT.encode(),
    "utf-8 with BOM": SAMPLE_TEXT.encode("utf-8-sig"),
    "gbk": read_fixture("products-gbk.csv"),
    "utf-16": SAMPLE_TEXT.encode("utf-16"),
    "xls": read_fixture("products.xls"),
    "semicolons": SAMPLE_TEXT.replace(",", ";").replace("1;288", "1,288").encode(),
    "tabs": SAMPLE_TEXT.replace(",", "\t").replace("1\t288", "1,288").encode(),
    "title and filter rows": f"商品资料\n筛选条件：分类,全部\n\n{SAMPLE_TEXT}".encode(),
    "empty rows": SAMPLE_TEXT.replace("\n", "\n,,,,,,\n\n").encode(),
    "total row": f"{SAMPLE_TEXT}合计,,,,137.5,,\n".encode(),
    "repeated header": (SAMPLE_TEXT + SAMPLE_TEXT.splitlines()[0]).encode(),
    "starred headers": SAMPLE_TEXT.replace("（必填）", "*").replace("销售价*", "* 销售价(元)").encode(),
}


def read_records(record_format, content):
    parsed = parse_file(record_format, content, None, TODAY)
    assert parsed.errors == []
    return list(parsed.records_by_row.values())


def read_product(header, cell):
    return read_records(PRODUCT_FORMAT, build_workbook([["名称", "售价", header], ["苹果", 5, cell]]))[0]


def read_member(headers, *cells):
    return read_records(MEMBER_FORMAT, build_workbook([["姓名", *headers.split()], ["王芳", *cells]]))[0]


@pytest.mark.parametrize("form", PRODUCT_FILES)
def test_file_form_gives_the_sample_products(form):
    products = read_records(PRODUCT_FORMAT, PRODUCT_FILES[form])

    fields = ["name", "category_name", "barcode", "unit", "weighed", "stock_thousandths", "cost_cents", "price_cents"]
    assert [tuple(getattr(product, field) for field in fields) for product in products] == SAMPLE_PRODUCTS


@pytest.mark.parametrize("total_row", ["合计,,120", "120,合计,", ",总计：2 人,120", ",合计2人,120", "Total,,120"])
def test_total_row_is_not_a_member(total_row):
    content = build_csv("积分,姓名,余额", "5,王芳,120", total_row)

    assert [member.name for member in read_records(MEMBER_FORMAT, content)] == ["王芳"]


@pytest.mark.parametrize("name", ["Total 5W-30", "合计本", "👨‍🔬"])
def test_name_is_kept_as_written(name):
    assert read_records(PRODUCT_FORMAT, build_csv("名称,售价", f"{name},5"))[0].name == name


def test_sheet_with_known_headers_is_chosen_over_an_instruction_sheet():
    content = build_workbook([["填写说明"], ["请勿修改表头"]], [["名称", "售价"], ["苹果", 5]])

    assert parse_file(PRODUCT_FORMAT, content, None, TODAY).layout.sheet_name == "表2"


def test_row_numbers_count_empty_leading_rows():
    content = build_workbook([[], [], [None, "名称", "售价"], [None, "苹果", 5]])

    assert list(parse_file(PRODUCT_FORMAT, content, None, TODAY).records_by_row) == [4]


@pytest.mark.parametrize(
    ("headers", "expected_fields"),
    [
        (
            "名称（必填） 分类 条码 主单位 库存量 进货价 销售价（必填） 会员价 货号 称编码 商品状态",
            "name category barcode unit stock cost price - - plu status",
        ),
        (
            "货号 自编码 品名 规格 单位 类别 进货价 零售价 计价方式",
            "barcode - name specification unit category cost price weighed",
        ),
        ("商品名称 商品条码 商品分类 单位 零售价 成本价 库存", "name barcode category unit price cost stock"),
        ("菜品名称 菜品分类 单位 售卖价", "name category unit price"),
    ],
)
def test_product_headers_are_matched_by_alias(headers, expected_fields):
    content = build_workbook([headers.split(), ["苹果"]])

    mapping = parse_file(PRODUCT_FORMAT, content, None, TODAY).layout.mapping

    assert mapping == {field: index for index, field in enumerate(expected_fields.split()) if field != "-"}


@pytest.mark.parametrize(
    ("headers", "expected_fields"),
    [
        (
            "会员号（必填） 姓名（必填） 折扣 余额 积分 电话 生日 加入日期",
            "cardNumber name - balance points phone birthday -",
        ),
        ("卡号 姓名 手机 储值余额 积分", "cardNumber name phone balance points"),
        ("卡号 手机号 姓名 本金余额 赠送余额 积分", "cardNumber phone name principal bonus points"),
        ("会员名称 会员号 身份证 手机号码 生日日期 车牌号 密码", "name cardNumber - phone birthday licencePlate -"),
        ("姓名 余额(分)", "name -"),
    ],
)
def test_member_headers_are_matched_by_alias(headers, expected_fields):
    content = build_workbook([headers.split(), ["王芳"]])

    mapping = parse_file(MEMBER_FORMAT, content, None, TODAY).layout.mapping

    assert mapping == {field: index for index, field in enumerate(expected_fields.split()) if field != "-"}


@pytest.mark.parametrize(
    "cell", ["00123456", "\t00123456", "00123456\t", "'00123456", '="00123456"', '"=""00123456"""']
)
def test_wrapped_identifier_keeps_its_leading_zeros(cell):
    products = read_records(PRODUCT_FORMAT, build_csv("名称,条码,售价", f"苹果,{cell},5"))

    assert products[0].barcode == "00123456"


@pytest.mark.parametrize("cell", [6901234500018, "6901234500018.0", "6,901,234,500,018"])
def test_numeric_cell_gives_the_digits_of_a_barcode(cell):
    assert read_product("条码", cell).barcode == "6901234500018"


@pytest.mark.parametrize("cell", ["￥1,288.10", "¥ 1288.1", "1288.10元", "１２８８．１", 1288.1, 1288.1000000000001])
def test_money_form_gives_exact_fen(cell):
    assert read_product("进货价", cell).cost_cents == 128_810


@pytest.mark.parametrize(
    ("unit", "expected_unit"),
    [("kg", "kg"), ("KG", "kg"), ("千克", "kg"), ("公斤", "kg"), ("斤", "斤"), ("市斤", "斤"), ("500g", "斤")],
)
def test_weight_unit_marks_a_weighed_product(unit, expected_unit):
    product = read_product("单位", unit)

    assert (product.weighed, product.unit) == (True, expected_unit)


def test_disabled_product_is_archived():
    assert read_product("商品状态", "禁用").archived


def test_specification_is_appended_to_the_name():
    assert read_product("规格", "5斤装").name == "苹果 5斤装"


@pytest.mark.parametrize(
    "cell",
    [date(1990, 1, 2), datetime.fromisoformat("1990-01-02T08:00"), "1990/1/2", "1990.1.2", "1990年1月2日", 19900102],
)
def test_birthday_form_gives_the_date(cell):
    assert read_member("生日", cell).birthday == date(1990, 1, 2)


@pytest.mark.parametrize("cell", [13800000001, "138 0000 0001", "+86-138-0000-0001", "'13800000001"])
def test_phone_form_gives_11_digits(cell):
    assert read_member("手机号", cell).phone == "13800000001"


@pytest.mark.parametrize(
    ("headers", "cells"),
    [
        ("本金余额 赠送余额", [100, 20]),
        ("余额 赠送余额", [120, 20]),
        ("余额 本金余额", [120, 100]),
        ("余额 本金余额 赠送余额", [120, 100, 20]),
    ],
)
def test_balance_columns_give_the_balance_and_its_bonus_part(headers, cells):
    member = read_member(headers, *cells)

    assert (member.balance_cents, member.bonus_cents) == (12_000, 2_000)


def test_member_without_a_name_is_named_by_the_masked_phone():
    assert read_records(MEMBER_FORMAT, build_csv("姓名,手机号", ",13800000001"))[0].name == "138****0001"
