"""Product lists, and the change feed from which phones update their cached catalog."""

from contextlib import suppress

from sqlalchemy import ColumnElement, func, or_, select

from kaizhang.access.transactions import StaffTransaction
from kaizhang.catalog.barcodes import normalize_barcode
from kaizhang.catalog.categories import list_categories
from kaizhang.catalog.models import Product
from kaizhang.catalog.schemas import (
    CatalogChanges,
    CatalogQuery,
    CategoryOutput,
    ProductOutput,
    ProductPage,
    ProductQuery,
)
from kaizhang.core.paging import fetch_page

IS_LOW_STOCK = Product.stock_thousandths <= func.coalesce(Product.low_stock_threshold_thousandths, 0)


def build_product_output(transaction: StaffTransaction, product: Product) -> ProductOutput:
    output = ProductOutput.model_validate(product)
    if not transaction.staff.is_owner:
        output.cost_cents = None
    return output


def list_products(transaction: StaffTransaction, query: ProductQuery) -> ProductPage:
    statement = select(Product).where(Product.store_id == transaction.store.id, Product.archived == query.archived)
    if query.search:
        statement = statement.where(_build_search_condition(query.search))
    if query.category_id:
        statement = statement.where(Product.category_id == query.category_id)
    if query.low_stock:
        statement = statement.where(IS_LOW_STOCK)
    products, next_cursor = fetch_page(transaction.session, statement, query, [Product.id])
    items = [build_product_output(transaction, product) for product in products]
    return ProductPage(items=items, next_cursor=next_cursor)


def _build_search_condition(search: str) -> ColumnElement[bool]:
    conditions = [column.contains(search, autoescape=True) for column in (Product.name, Product.pinyin_initials)]
    with suppress(ValueError):  # Text that cannot be a barcode is searched in names only.
        conditions.append(Product.barcode.contains(normalize_barcode(search), autoescape=True))
    return or_(*conditions)


def get_catalog_changes(transaction: StaffTransaction, query: CatalogQuery) -> CatalogChanges:
    """A product that changes between two pages gets a higher version, so a later page or request delivers it."""
    statement = select(Product).where(Product.store_id == transaction.store.id, Product.version > query.since_version)
    sort_columns = [Product.version, Product.id]
    products, next_cursor = fetch_page(transaction.session, statement, query, sort_columns, descending=False)
    return CatalogChanges(
        # Read before the products, so it never claims a change that they lack.
        version=transaction.store.catalog_version,
        categories=[CategoryOutput.model_validate(category) for category in list_categories(transaction)],
        items=[build_product_output(transaction, product) for product in products],
        next_cursor=next_cursor,
    )
