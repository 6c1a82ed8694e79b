"""Ranks a period's best sellers exactly, without summing every product's days.

1. A sample of likely best sellers is summed. If its tenth sold N fen, each of the real top ten sold at least N.
2. A product's days of less than N / 2 / day_count sum to less than N / 2, so the other days of each of the top ten sum
   to at least N / 2. An index finds those days, and so the few candidates.
3. The candidates are summed.
"""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.models import Product
from kaizhang.reports.schemas import ReportRange, TopProductOutput
from kaizhang.summaries.models import DailyProductTotal

TOP_PRODUCT_COUNT = 10
SAMPLE_PRODUCT_COUNT = 50

_SELECT_PRODUCT_IDS = select(DailyProductTotal.product_id).where(DailyProductTotal.store_id == bindparam("store_id"))
SELECT_BEST_SELLERS_OF_DAY = (
    _SELECT_PRODUCT_IDS.where(DailyProductTotal.business_date == bindparam("date"))
    .order_by(DailyProductTotal.net_cents.desc())
    .limit(SAMPLE_PRODUCT_COUNT)
)
# With a list of dates in place of BETWEEN, MySQL can also use the index for a condition on the amount.
SELECT_SOLD_PRODUCTS = _SELECT_PRODUCT_IDS.where(DailyProductTotal.business_date.in_(bindparam("dates"))).group_by(
    DailyProductTotal.product_id
)
SELECT_CANDIDATES = SELECT_SOLD_PRODUCTS.where(DailyProductTotal.net_cents >= bindparam("min_daily_cents")).having(
    func.sum(DailyProductTotal.net_cents) >= bindparam("min_total_cents")
)

_QTY_THOUSANDTHS = func.sum(DailyProductTotal.qty_thousandths).label("qty_thousandths")
_AMOUNT_CENTS = func.sum(DailyProductTotal.net_cents).label("amount_cents")
_RANKING = (
    select(DailyProductTotal.product_id, _QTY_THOUSANDTHS, _AMOUNT_CENTS)
    .where(
        DailyProductTotal.product_id.in_(bindparam("product_ids")),
        DailyProductTotal.business_date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .group_by(DailyProductTotal.product_id)
    .having(_QTY_THOUSANDTHS > 0)
    .order_by(_AMOUNT_CENTS.desc(), DailyProductTotal.product_id)
    .limit(TOP_PRODUCT_COUNT)
    .subquery()
)
SELECT_RANKING = (
    select(_RANKING, Product.name, Product.unit)
    .join(Product, Product.id == _RANKING.c.product_id)
    .order_by(_RANKING.c.amount_cents.desc(), _RANKING.c.product_id)
)


def load_top_products(
    transaction: StoreTransaction, period: ReportRange, revenue_by_date: Counter[date]
) -> list[TopProductOutput]:
    parameters = {"store_id": transaction.store.id, "date": _choose_typical_date(period, revenue_by_date)}
    sample_ids = transaction.session.scalars(SELECT_BEST_SELLERS_OF_DAY, parameters).all()
    sample = _rank_products(transaction, period, sample_ids)
    lower_bound_cents = sample[-1].amount_cents if len(sample) == TOP_PRODUCT_COUNT else 0
    return _rank_products(transaction, period, _find_candidates(transaction, period, lower_bound_cents))


def _choose_typical_date(period: ReportRange, revenue_by_date: Counter[date]) -> date:
    """Return the trading day of median revenue, whose best sellers are the sample. It affects only the speed."""
    trading_dates = sorted((day for day in period.dates if revenue_by_date[day]), key=lambda day: revenue_by_date[day])
    return trading_dates[len(trading_dates) // 2] if trading_dates else period.last_date


def _find_candidates(transaction: StoreTransaction, period: ReportRange, lower_bound_cents: int) -> Sequence[UUID]:
    """The result includes every product that sold at least a positive `lower_bound_cents`, or else all products."""
    parameters = {"store_id": transaction.store.id, "dates": period.dates}
    if lower_bound_cents <= 0:
        return transaction.session.scalars(SELECT_SOLD_PRODUCTS, parameters).all()
    half_cents = lower_bound_cents // 2
    thresholds = {"min_daily_cents": half_cents // period.day_count, "min_total_cents": half_cents}
    return transaction.session.scalars(SELECT_CANDIDATES, parameters | thresholds).all()


def _rank_products(
    transaction: StoreTransaction, period: ReportRange, product_ids: Sequence[UUID]
) -> list[TopProductOutput]:
    parameters = {"product_ids": product_ids, "first_date": period.first_date, "last_date": period.last_date}
    rows = transaction.session.execute(SELECT_RANKING, parameters)
    return [
        TopProductOutput(product_id=product_id, name=name, unit=unit, qty_thousandths=int(qty), amount_cents=int(cents))
        for product_id, qty, cents, name, unit in rows
    ]
