"""Stock receipts, counts and write-offs, and a product's stock history."""

from uuid import UUID

from sqlalchemy import select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.errors import StockNotTrackedError
from kaizhang.catalog.models import Product, StockEntry, StockEntryType
from kaizhang.catalog.products import load_products
from kaizhang.catalog.schemas import StockAdjustmentInput, StockAdjustmentLine, StockEntryOutput, StockEntryPage
from kaizhang.catalog.stock import StockChange, change_stock
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.staff.models import Staff


def adjust_stock(transaction: StoreTransaction, body: StockAdjustmentInput) -> list[Product]:
    """Apply all lines or none. A receipt or a count starts tracking an untracked product from 0."""
    entry_type = StockEntryType(body.type)
    products = load_products(transaction, [line.product_id for line in body.lines])
    changes = []
    for line in body.lines:
        product = products[line.product_id]
        if product.stock_thousandths is None:
            if product.is_service or entry_type is StockEntryType.WASTE:
                raise StockNotTrackedError(product)
            product.stock_thousandths = 0
        if line.unit_cost_cents is not None:
            product.cost_cents = line.unit_cost_cents
        change_thousandths = _calculate_change(entry_type, line, product.stock_thousandths)
        changes.append(StockChange(product, change_thousandths, line.unit_cost_cents))
    change_stock(transaction, changes, entry_type, reason=body.reason or None)
    return [change.product for change in changes]


def _calculate_change(entry_type: StockEntryType, line: StockAdjustmentLine, stock_thousandths: int) -> int:
    if entry_type is StockEntryType.COUNT:
        return line.qty_thousandths - stock_thousandths
    return -line.qty_thousandths if entry_type is StockEntryType.WASTE else line.qty_thousandths


def list_stock_entries(transaction: StoreTransaction, product_id: UUID, query: PageQuery) -> StockEntryPage:
    product = transaction.get_row(Product, product_id)
    statement = select(StockEntry).where(StockEntry.product_id == product.id)
    entries, next_cursor = fetch_page(transaction.session, statement, query, [StockEntry.id])
    store_staff = transaction.session.scalars(select(Staff).where(Staff.store_id == transaction.store.id))
    staff_names: dict[UUID | None, str] = {staff.id: staff.name for staff in store_staff}
    items = [
        StockEntryOutput.model_validate(entry).model_copy(update={"staff_name": staff_names.get(entry.staff_id)})
        for entry in entries
    ]
    return StockEntryPage(items=items, next_cursor=next_cursor)
