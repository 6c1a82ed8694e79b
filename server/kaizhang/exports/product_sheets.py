from uuid import UUID

from sqlalchemy import select

from kaizhang.catalog.models import Category, Product
from kaizhang.core.labels import Label
from kaizhang.exports.labels import ARCHIVED, YES_NO
from kaizhang.exports.workbooks import INTEGER, LONG_TEXT, QUANTITY, YUAN, Column, Sheet

# Each header is an alias in `imports.product_format`.
PRODUCT_COLUMNS = [
    Column(Label("商品名称", "Product name"), Product.name, LONG_TEXT),
    Column(Label("分类", "Category"), Category.name),
    Column(Label("条码", "Barcode"), Product.barcode),
    Column(Label("单位", "Unit"), Product.unit),
    Column(Label("销售价(元)", "Price (CNY)"), Product.price_cents, YUAN),
    Column(Label("进货价(元)", "Cost (CNY)"), Product.cost_cents, YUAN),
    Column(Label("库存", "Stock"), Product.stock_thousandths, QUANTITY),
    Column(Label("库存下限", "Low-stock threshold"), Product.low_stock_threshold_thousandths, QUANTITY),
    Column(Label("秤码", "PLU"), Product.plu, INTEGER),
    Column(Label("是否称重", "Weighed"), Product.weighed, value_labels=YES_NO),
    Column(Label("是否服务", "Service"), Product.is_service, value_labels=YES_NO),
    Column(Label("商品状态", "Status"), Product.archived, value_labels=ARCHIVED),
]


def build_product_sheets(store_id: UUID) -> list[Sheet]:
    products = select(Product).outerjoin(Category).where(Product.store_id == store_id)
    return [Sheet(Label("商品", "Products"), PRODUCT_COLUMNS, products.order_by(Category.sort, Product.id))]
