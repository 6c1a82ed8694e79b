"""Each balance, debt, points total and stock level equals the sum of its entries."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kaizhang.audit.discrepancies import Discrepancy
from kaizhang.catalog.models import Product, StockEntry
from kaizhang.members.models import LedgerEntry, Member

# The model, its total, the entry's reference to the model's row, and the entry's change.
RUNNING_TOTALS = (
    (Member, Member.balance_cents, LedgerEntry.member_id, LedgerEntry.balance_delta_cents),
    (Member, Member.bonus_cents, LedgerEntry.member_id, LedgerEntry.bonus_delta_cents),
    (Member, Member.debt_cents, LedgerEntry.member_id, LedgerEntry.debt_delta_cents),
    (Member, Member.points, LedgerEntry.member_id, LedgerEntry.points_delta),
    (Product, Product.stock_thousandths, StockEntry.product_id, StockEntry.change_thousandths),
)


def audit_running_totals(session: Session, store_id: UUID) -> Iterator[Discrepancy]:
    for model, total_column, reference_column, change_column in RUNNING_TOTALS:
        # An untracked product's stock is null, and its entries sum to 0.
        total = func.coalesce(total_column, 0)
        entry_sum = select(func.coalesce(func.sum(change_column), 0)).where(reference_column == model.id)
        statement = select(model.id, total, entry_sum.scalar_subquery()).where(
            model.store_id == store_id, total != entry_sum.scalar_subquery()
        )
        for row_id, stored, expected in session.execute(statement):
            yield Discrepancy(f"{model.__name__.lower()} {row_id}", total_column.key, stored, int(expected))
