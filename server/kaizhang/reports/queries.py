"""The statements behind a report."""

from collections import Counter, defaultdict
from datetime import date
from typing import NamedTuple

from sqlalchemy import func, select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.models import Product
from kaizhang.members.models import Member
from kaizhang.reports.schemas import ReportRange, TopProductOutput
from kaizhang.staff.models import Staff
from kaizhang.summaries.models import DailyProductTotal, DailyTotal, Metric

TOP_PRODUCT_COUNT = 10

# For each metric, its value by dimension. A missing metric or dimension reads as 0.
Totals = defaultdict[Metric, Counter[str]]


class MemberFigures(NamedTuple):
    new_member_count: int
    debt_cents: int
    debtor_count: int
    balance_cents: int


def load_totals(transaction: StoreTransaction, period: ReportRange) -> Totals:
    rows = transaction.session.execute(
        select(DailyTotal.metric, DailyTotal.dimension, func.sum(DailyTotal.value))
        .where(
            DailyTotal.store_id == transaction.store.id,
            DailyTotal.business_date.between(period.first_date, period.last_date),
        )
        .group_by(DailyTotal.metric, DailyTotal.dimension)
    )
    totals: Totals = defaultdict(Counter)
    for metric, dimension, value in rows:
        totals[metric][dimension] = int(value)
    return totals


def load_revenue_by_date(transaction: StoreTransaction, first_date: date, last_date: date) -> Counter[date]:
    rows = transaction.session.execute(
        select(DailyTotal.business_date, func.sum(DailyTotal.value))
        .where(
            DailyTotal.store_id == transaction.store.id,
            DailyTotal.business_date.between(first_date, last_date),
            DailyTotal.metric == Metric.REVENUE,
        )
        .group_by(DailyTotal.business_date)
    )
    return Counter({business_date: int(value) for business_date, value in rows})


def load_top_products(transaction: StoreTransaction, period: ReportRange) -> list[TopProductOutput]:
    qty_thousandths = func.sum(DailyProductTotal.qty_thousandths).label("qty_thousandths")
    net_cents = func.sum(DailyProductTotal.net_cents).label("net_cents")
    ranking = (
        select(DailyProductTotal.product_id, qty_thousandths, net_cents)
        .where(
            DailyProductTotal.store_id == transaction.store.id,
            DailyProductTotal.business_date.between(period.first_date, period.last_date),
        )
        .group_by(DailyProductTotal.product_id)
        .having(qty_thousandths > 0)
        .order_by(net_cents.desc(), DailyProductTotal.product_id)
        .limit(TOP_PRODUCT_COUNT)
        .subquery()
    )
    rows = transaction.session.execute(
        select(Product.id, Product.name, Product.unit, ranking.c.qty_thousandths, ranking.c.net_cents)
        .join(ranking, ranking.c.product_id == Product.id)
        .order_by(ranking.c.net_cents.desc(), Product.id)
    )
    return [
        TopProductOutput(product_id=product_id, name=name, unit=unit, qty_thousandths=int(qty), amount_cents=int(cents))
        for product_id, name, unit, qty, cents in rows
    ]


def load_member_figures(transaction: StoreTransaction, period: ReportRange) -> MemberFigures:
    members = select().select_from(Member).where(Member.store_id == transaction.store.id)
    debtors = members.where(Member.debt_cents > 0)
    new_members = members.where(Member.joined_on.between(period.first_date, period.last_date))
    figures = (
        # For a period in which most members joined, MySQL would choose an index that does not cover the query.
        new_members.with_hint(Member, "USE INDEX (ix_members_store_id_joined_on)").add_columns(func.count()),
        debtors.add_columns(func.sum(Member.debt_cents)),
        debtors.add_columns(func.count()),
        members.add_columns(func.sum(Member.balance_cents)),
    )
    row = transaction.session.execute(select(*(figure.scalar_subquery() for figure in figures))).one()
    return MemberFigures(*(int(value or 0) for value in row))


def load_staff(transaction: StoreTransaction) -> list[Staff]:
    statement = select(Staff).where(Staff.store_id == transaction.store.id).order_by(Staff.id)
    return list(transaction.session.scalars(statement))
