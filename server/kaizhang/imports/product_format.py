"""The columns of a product file and the rules of one row."""

import unicodedata
from datetime import date
from typing import NamedTuple

from kaizhang.catalog.barcodes import normalize_barcode
from kaizhang.catalog.models import (
    JIN_UNIT,
    KILOGRAM_UNIT,
    MAX_BARCODE_LENGTH,
    MAX_PLU,
    MAX_UNIT_LENGTH,
    PIECE_UNIT,
)
from kaizhang.core.schemas import MAX_NAME_LENGTH
from kaizhang.core.text import get_pinyin_initials
from kaizhang.imports import cells
from kaizhang.imports.cells import RowErrorCode
from kaizhang.imports.parsing import RecordFormat, UniqueKey
from kaizhang.imports.rows import RowReader

ALIASES = {
    "name": [
        "商品名称",
        "名称",
        "品名",
        "菜品名称",
        "商品名",
        "产品名称",
        "项目名称",
        "productname",
        "name",
        "product",
    ],
    "price": ["销售价", "零售价", "售卖价", "售价", "销售单价", "单价", "价格", "price", "retailprice", "saleprice"],
    "category": ["分类", "商品分类", "菜品分类", "类别", "商品类别", "分类名称", "类别名称", "category"],
    "barcode": ["条码", "商品条码", "条形码", "国际条码", "barcode", "货号"],
    "specification": ["规格", "商品规格", "规格型号", "specification"],
    "unit": ["主单位", "单位", "销售单位", "计量单位", "unit"],
    "cost": ["进货价", "成本价", "进价", "成本", "采购价", "cost", "costprice"],
    "stock": ["库存量", "库存", "库存数量", "当前库存", "stock"],
    "lowStockThreshold": ["库存下限", "库存预警", "最低库存", "lowstockthreshold"],
    "plu": ["称编码", "秤编码", "秤码", "称重码", "plu", "plu码"],
    "weighed": ["是否称重", "计价方式", "weighed"],
    "isService": ["是否服务", "service"],
    "status": ["商品状态", "状态", "售卖状态", "status"],
}

WEIGHT_UNITS_BY_ALIAS = {
    **dict.fromkeys(["kg", "千克", "公斤"], KILOGRAM_UNIT),
    **dict.fromkeys(["斤", "市斤", "500g", "500克"], JIN_UNIT),
}
YES_NO_CHOICES = {
    **dict.fromkeys(["是", "yes", "y", "true", "1"], True),
    **dict.fromkeys(["否", "no", "n", "false", "0"], False),
}
WEIGHED_CHOICES = {
    **YES_NO_CHOICES,
    **dict.fromkeys(["称重", "计重"], True),
    **dict.fromkeys(["普通", "计件", "计数", "计份"], False),
}
ARCHIVED_CHOICES = {
    **dict.fromkeys(["禁用", "停用", "下架", "已下架", "停售", "淘汰", "archived"], True),
    **dict.fromkeys(["启用", "正常", "上架", "已上架", "在售", "销售中", "已售罄", "active"], False),
}


class ProductRecord(NamedTuple):
    name: str
    pinyin_initials: str
    price_cents: int
    category_name: str | None
    barcode: str | None
    plu: int | None
    unit: str
    weighed: bool
    is_service: bool
    cost_cents: int | None
    stock_thousandths: int | None
    low_stock_threshold_thousandths: int | None
    archived: bool


def _read_product(reader: RowReader, _today: date) -> ProductRecord:
    name = _read_name(reader)
    unit, weighed = _read_unit(reader)
    return ProductRecord(
        name=name,
        pinyin_initials=get_pinyin_initials(name),
        price_cents=reader.read_required("price", cells.parse_cents) or 0,
        category_name=reader.read_optional("category", cells.parse_text),
        barcode=reader.read_optional("barcode", _parse_barcode),
        # Other systems write 0 for a product without a PLU.
        plu=reader.read_optional("plu", lambda text: cells.parse_integer(text, range(MAX_PLU + 1))) or None,
        unit=unit,
        weighed=weighed,
        is_service=bool(reader.read_optional("isService", lambda text: cells.parse_choice(text, YES_NO_CHOICES))),
        cost_cents=reader.read_optional("cost", cells.parse_cents),
        stock_thousandths=reader.read_optional("stock", cells.parse_thousandths),
        low_stock_threshold_thousandths=reader.read_optional("lowStockThreshold", _parse_threshold),
        archived=bool(reader.read_optional("status", lambda text: cells.parse_choice(text, ARCHIVED_CHOICES))),
    )


def _read_name(reader: RowReader) -> str:
    """Append the specification, which is often all that tells two sizes of one product apart."""
    name = reader.read_required("name", cells.parse_text) or ""
    specification = reader.read_optional("specification", cells.parse_text)
    if specification and specification not in name:
        name = f"{name} {specification}"
    if len(name) > MAX_NAME_LENGTH:
        reader.add_error("specification", RowErrorCode.TOO_LONG)
    return name


def _read_unit(reader: RowReader) -> tuple[str, bool]:
    """Return the unit and the weighed flag. A weight unit implies the flag, unless the file has it as a column."""
    unit = reader.read_optional("unit", lambda text: cells.parse_text(text, MAX_UNIT_LENGTH)) or PIECE_UNIT
    weight_unit = WEIGHT_UNITS_BY_ALIAS.get(unicodedata.normalize("NFKC", unit).lower())
    weighed = reader.read_optional("weighed", lambda text: cells.parse_choice(text, WEIGHED_CHOICES))
    if weighed and weight_unit is None:
        reader.add_error("unit", RowErrorCode.INVALID_WEIGHT_UNIT)
    return (unit, False) if weight_unit is None or weighed is False else (weight_unit, True)


def _parse_barcode(text: str) -> str:
    code = cells.parse_identifier(text, MAX_BARCODE_LENGTH)
    try:
        return normalize_barcode(code)
    except ValueError as error:
        raise cells.CellValueError(RowErrorCode.INVALID_VALUE) from error


def _parse_threshold(text: str) -> int:
    thousandths = cells.parse_thousandths(text)
    if thousandths < 0:
        raise cells.CellValueError(RowErrorCode.OUT_OF_RANGE)
    return thousandths


def _get_unique_keys(product: ProductRecord) -> list[UniqueKey]:
    if product.barcode is None:
        keys = [UniqueKey("name", product, RowErrorCode.DUPLICATE_ROW)]
    else:
        keys = [UniqueKey("barcode", product.barcode.upper(), RowErrorCode.DUPLICATE_BARCODE)]
    if product.plu is not None:
        keys.append(UniqueKey("plu", product.plu, RowErrorCode.DUPLICATE_PLU))
    return keys


PRODUCT_FORMAT = RecordFormat("products", ALIASES, ["name", "price"], _read_product, _get_unique_keys)
