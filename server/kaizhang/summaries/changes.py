"""What one order, refund or balance return adds to its day's totals."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.dialects.mysql import Insert, insert

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.clock import STORE_TIME_ZONE
from kaizhang.core.models import Base
from kaizhang.summaries.models import DailyProductTotal, DailyTotal, Metric


def _build_increment(model: type[Base], *column_names: str) -> Insert:
    """An INSERT that adds to `column_names` when the row exists."""
    statement = insert(model)
    columns = statement.table.columns
    return statement.on_duplicate_key_update({name: columns[name] + statement.inserted[name] for name in column_names})


INCREMENT_TOTALS = _build_increment(DailyTotal, "value")
INCREMENT_PRODUCT_TOTALS = _build_increment(DailyProductTotal, "qty_thousandths", "net_cents")


@dataclass
class SummaryChanges:
    totals: Counter[tuple[Metric, str]] = field(default_factory=Counter)
    product_qty_thousandths: Counter[UUID] = field(default_factory=Counter)
    product_net_cents: Counter[UUID] = field(default_factory=Counter)

    def add_total(self, metric: Metric, value: int, dimension: object = "") -> None:
        if value:
            self.totals[metric, str(dimension)] += value

    def add_revenue(self, amount_cents: int, method: str, clerk_id: UUID, timestamp: datetime) -> None:
        self.add_total(Metric.REVENUE, amount_cents, method)
        self.add_total(Metric.CLERK_REVENUE, amount_cents, clerk_id)
        self.add_total(Metric.HOURLY_REVENUE, amount_cents, timestamp.astimezone(STORE_TIME_ZONE).hour)

    def add_received(self, amount_cents: int, method: str, staff_id: UUID) -> None:
        self.add_total(Metric.RECEIVED, amount_cents, method)
        if method == "external":
            self.add_total(Metric.CLERK_EXTERNAL, amount_cents, staff_id)

    def add_product(self, product_id: UUID, qty_thousandths: int, net_cents: int) -> None:
        self.product_qty_thousandths[product_id] += qty_thousandths
        self.product_net_cents[product_id] += net_cents


def apply_changes(transaction: StoreTransaction, business_date: date, changes: SummaryChanges) -> None:
    day = {"store_id": transaction.store.id, "business_date": business_date}
    total_rows = [
        {**day, "metric": metric, "dimension": dimension, "value": value}
        for (metric, dimension), value in changes.totals.items()
    ]
    product_rows = [
        {**day, "product_id": product_id, "qty_thousandths": qty, "net_cents": changes.product_net_cents[product_id]}
        for product_id, qty in changes.product_qty_thousandths.items()
    ]
    connection = transaction.session.connection()
    if total_rows:
        connection.execute(INCREMENT_TOTALS, total_rows)
    if product_rows:
        connection.execute(INCREMENT_PRODUCT_TOTALS, product_rows)
    transaction.publish("reports", "shifts")
