"""The only writer of stock levels. Every change appends a stock entry."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from sqlalchemy import BigInteger, Update, bindparam, case, insert, update
from sqlalchemy.orm.attributes import set_committed_value

from kaizhang.access.transactions import StaffTransaction, StoreTransaction
from kaizhang.catalog.models import Product, StockEntry, StockEntryType
from kaizhang.core.models import BinaryUuid, generate_id
from kaizhang.stores.models import Store


@dataclass(frozen=True)
class StockChange:
    product: Product
    change_thousandths: int
    unit_cost_cents: int | None = None


def change_stock(
    transaction: StoreTransaction,
    changes: Sequence[StockChange],
    entry_type: StockEntryType,
    *,
    order_id: UUID | None = None,
    reason: str | None = None,
) -> None:
    """Apply `changes` in two statements. Untracked products are skipped, and stock may become negative."""
    stock_by_product: dict[Product, int] = {}
    entries = []
    for change in changes:
        if change.product.stock_thousandths is None:
            continue
        stock = stock_by_product.get(change.product, change.product.stock_thousandths) + change.change_thousandths
        stock_by_product[change.product] = stock
        entry = build_stock_entry(transaction, change.product.id, entry_type, change.change_thousandths, stock)
        entries.append(entry | {"unit_cost_cents": change.unit_cost_cents, "order_id": order_id, "reason": reason})
    if entries:
        _write_stock_levels(transaction, stock_by_product)
        insert_stock_entries(transaction, entries)


def start_tracking(transaction: StoreTransaction, product: Product, initial_thousandths: int) -> None:
    product.stock_thousandths = 0
    change_stock(transaction, [StockChange(product, initial_thousandths)], StockEntryType.INITIAL)


def stop_tracking(transaction: StoreTransaction, product: Product) -> None:
    if product.stock_thousandths is not None:
        change_stock(transaction, [StockChange(product, -product.stock_thousandths)], StockEntryType.TRACKING_STOPPED)
        product.stock_thousandths = None


def build_stock_entry(
    transaction: StoreTransaction,
    product_id: UUID,
    entry_type: StockEntryType,
    change_thousandths: int,
    stock_thousandths: int,
) -> dict[str, object]:
    return {
        "id": generate_id(),
        "store_id": transaction.store.id,
        "product_id": product_id,
        "type": entry_type,
        "change_thousandths": change_thousandths,
        "stock_thousandths": stock_thousandths,
        "staff_id": transaction.staff.id if isinstance(transaction, StaffTransaction) else None,
        "created_at": transaction.now,
    }


def insert_stock_entries(transaction: StoreTransaction, entries: Sequence[dict[str, object]]) -> None:
    """`entries` have equal keys, and their products are already flushed. The connection sends one statement."""
    transaction.session.connection().execute(insert(StockEntry), entries)


@lru_cache
def _build_stock_update(product_count: int) -> Update:
    """One multiple-table UPDATE also advances the catalog version, which saves every sale a statement.

    Such an UPDATE locks every row that it reads, and the optimizer prefers to scan a small table. The store's id and
    the index hint keep it off other stores' rows, where it would deadlock.
    """
    stock_by_id = {
        bindparam(f"id_{index}", type_=BinaryUuid): bindparam(f"stock_{index}", type_=BigInteger)
        for index in range(product_count)
    }
    version = bindparam("new_version", type_=BigInteger)
    return (
        update(Product)
        .with_hint("FORCE INDEX (PRIMARY)")
        .where(Product.id.in_(stock_by_id), Store.id == Product.store_id, Store.id == bindparam("locked_store_id"))
        .values({Product.stock_thousandths: case(stock_by_id, value=Product.id)})
        .values({Product.version: version, Store.catalog_version: version})
    )


def _write_stock_levels(transaction: StoreTransaction, stock_by_product: dict[Product, int]) -> None:
    version = transaction.store.catalog_version + 1
    parameters: dict[str, object] = {"locked_store_id": transaction.store.id, "new_version": version}
    for index, (product, stock) in enumerate(stock_by_product.items()):
        parameters |= {f"id_{index}": product.id, f"stock_{index}": stock}
    # A product that was just added must have its row first.
    transaction.session.flush()
    transaction.session.connection().execute(_build_stock_update(len(stock_by_product)), parameters)
    set_committed_value(transaction.store, "catalog_version", version)
    for product, stock in stock_by_product.items():
        set_committed_value(product, "stock_thousandths", stock)
        set_committed_value(product, "version", version)
    transaction.publish("catalog")
