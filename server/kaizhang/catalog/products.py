from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.errors import (
    DuplicateBarcodeError,
    DuplicatePluError,
    InvalidWeightUnitError,
    StockAlreadyTrackedError,
)
from kaizhang.catalog.models import KILOGRAM_UNIT, PIECE_UNIT, WEIGHT_UNITS, Category, Product
from kaizhang.catalog.schemas import ProductInput, ProductPatch
from kaizhang.catalog.stock import start_tracking, stop_tracking
from kaizhang.catalog.versions import advance_catalog_version
from kaizhang.core.errors import NotFoundError
from kaizhang.core.models import generate_id
from kaizhang.core.text import get_pinyin_initials

NULLABLE_FIELDS = frozenset(
    {"category_id", "cost_cents", "barcode", "plu", "stock_thousandths", "low_stock_threshold_thousandths", "photo_url"}
)

SELECT_PRODUCTS = select(Product).where(Product.id.in_(bindparam("product_ids")))


def load_products(transaction: StoreTransaction, product_ids: Iterable[UUID]) -> dict[UUID, Product]:
    """Load products in one statement, archived ones included. Another store's id is not found."""
    unique_ids = set(product_ids)
    if not unique_ids:
        return {}
    rows = transaction.session.scalars(SELECT_PRODUCTS, {"product_ids": list(unique_ids)})
    # The store is compared here, so that the optimizer has only the primary key to choose.
    products = {product.id: product for product in rows if product.store_id == transaction.store.id}
    missing_ids = unique_ids - products.keys()
    if missing_ids:
        raise NotFoundError("Product", min(missing_ids))
    return products


def create_product(transaction: StoreTransaction, body: ProductInput) -> Product:
    values = {name: value for name, value in body if name not in {"client_ref", "stock_thousandths"}}
    values["unit"] = body.unit or _get_default_unit(body.weighed)
    product = Product(id=generate_id(), store_id=transaction.store.id, archived=False, **values)
    _save_product(transaction, product)
    if body.stock_thousandths is not None:
        start_tracking(transaction, product, body.stock_thousandths)
    return product


def update_product(transaction: StoreTransaction, product_id: UUID, body: ProductPatch) -> Product:
    product = transaction.get_row(Product, product_id)
    changes = body.get_changes(NULLABLE_FIELDS)
    stock_thousandths = changes.pop("stock_thousandths", product.stock_thousandths)
    for name, value in changes.items():
        setattr(product, name, value)
    _save_product(transaction, product)

    if stock_thousandths is None:
        stop_tracking(transaction, product)
    elif product.stock_thousandths is None:
        start_tracking(transaction, product, stock_thousandths)
    elif stock_thousandths != product.stock_thousandths:
        raise StockAlreadyTrackedError(product)
    return product


def _get_default_unit(weighed: bool) -> str:
    return KILOGRAM_UNIT if weighed else PIECE_UNIT


def _save_product(transaction: StoreTransaction, product: Product) -> None:
    # A flush before the checks would hit the unique constraints, which cannot name the other product.
    with transaction.session.no_autoflush:
        _check_product(transaction, product)
    product.pinyin_initials = get_pinyin_initials(product.name)
    product.version = advance_catalog_version(transaction)
    transaction.session.add(product)
    transaction.session.flush()


def _check_product(transaction: StoreTransaction, product: Product) -> None:
    if product.weighed and product.unit not in WEIGHT_UNITS:
        raise InvalidWeightUnitError(product.unit)
    if product.category_id is not None:
        transaction.get_row(Category, product.category_id)
    if product.photo_url is not None and transaction.store.id.hex != product.photo_url.split("/")[2]:
        raise NotFoundError("Photo", product.photo_url)
    if product.barcode and (other := _find_other_product(transaction, product, Product.barcode == product.barcode)):
        raise DuplicateBarcodeError(other)
    if product.plu and (other := _find_other_product(transaction, product, Product.plu == product.plu)):
        raise DuplicatePluError(other)


def _find_other_product(
    transaction: StoreTransaction, product: Product, condition: ColumnElement[bool]
) -> Product | None:
    statement = select(Product).where(Product.store_id == product.store_id, Product.id != product.id, condition)
    return transaction.session.scalar(statement)
