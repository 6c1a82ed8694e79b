from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import insert, select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.categories import get_or_create_categories
from kaizhang.catalog.models import Product, StockEntryType
from kaizhang.catalog.stock import build_stock_entry, insert_stock_entries
from kaizhang.catalog.versions import advance_catalog_version
from kaizhang.core.models import generate_id
from kaizhang.imports.cells import RowErrorCode
from kaizhang.imports.importing import Importer, ImportResult
from kaizhang.imports.product_format import PRODUCT_FORMAT, ProductRecord
from kaizhang.imports.rows import RowError
from kaizhang.imports.schemas import ProductImportOutput


def _find_conflicts(transaction: StoreTransaction, records: Mapping[int, ProductRecord]) -> list[RowError]:
    """A row is already in the store if its barcode is, or, lacking a barcode, if its name and unit are."""
    statement = select(Product.barcode, Product.plu, Product.name, Product.unit)
    existing = transaction.session.execute(statement.where(Product.store_id == transaction.store.id)).all()
    barcodes = {product.barcode.upper() for product in existing if product.barcode}
    plus = {product.plu for product in existing if product.plu}
    names = {(product.name.casefold(), product.unit) for product in existing}
    conflicts = []
    for row, record in records.items():
        if record.barcode and record.barcode.upper() in barcodes:
            conflicts.append(RowError(row, "barcode", RowErrorCode.ALREADY_EXISTS, record.barcode))
        elif not record.barcode and (record.name.casefold(), record.unit) in names:
            conflicts.append(RowError(row, "name", RowErrorCode.ALREADY_EXISTS, record.name))
        elif record.plu in plus:
            conflicts.append(RowError(row, "plu", RowErrorCode.DUPLICATE_PLU, str(record.plu)))
    return conflicts


def _insert_products(transaction: StoreTransaction, records: Sequence[ProductRecord]) -> None:
    category_names = dict.fromkeys(record.category_name for record in records if record.category_name)
    categories = get_or_create_categories(transaction, list(category_names))
    category_ids: dict[str | None, UUID] = {name: category.id for name, category in categories.items()}
    shared_values = {"store_id": transaction.store.id, "version": advance_catalog_version(transaction)}
    products = []
    entries = []
    for record in records:
        product_id = generate_id()
        values = {"id": product_id, **shared_values, **record._asdict()}
        values["category_id"] = category_ids.get(values.pop("category_name"))
        products.append(values)
        if (stock := record.stock_thousandths) is not None:
            entries.append(build_stock_entry(transaction, product_id, StockEntryType.INITIAL, stock, stock))
    # The connection skips the ORM's work per row, which shortens the time that the tills wait for the store lock.
    transaction.session.connection().execute(insert(Product), products)
    if entries:
        insert_stock_entries(transaction, entries)


def build_output(result: ImportResult[ProductRecord]) -> ProductImportOutput:
    records = result.accepted_records
    return ProductImportOutput(
        **dict(result.summary),
        category_count=len({record.category_name.casefold() for record in records if record.category_name}),
        total_price_cents=sum(record.price_cents for record in records),
        total_stock_thousandths=sum(record.stock_thousandths or 0 for record in records),
    )


IMPORTER = Importer(PRODUCT_FORMAT, _find_conflicts, _insert_products)
