"""The statements behind a report."""

from collections import Counter, defaultdict
from datetime import date
from typing import NamedTuple

from sqlalchemy import func, select, true

from kaizhang.access.transactions import StoreTransaction
from kaizhang.members.models import Member
from kaizhang.reports.schemas import ReportRange
from kaizhang.staff.models import Staff
from kaizhang.summaries.models import DailyTotal, Metric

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


def load_member_figures(transaction: StoreTransaction, period: ReportRange) -> MemberFigures:
    members = select().select_from(Member).where(Member.store_id == transaction.store.id)
    # With BETWEEN, MySQL would convert both dates again for each row.
    new_members = members.where(Member.joined_on >= period.first_date, Member.joined_on <= period.last_date)
    debtors = members.where(Member.debt_cents > 0)
    figures = (
        # For a period in which most members joined, MySQL would choose an index that does not cover the query.
        new_members.with_hint(Member, "USE INDEX (ix_members_store_id_joined_on)").add_columns(func.count()),
        debtors.add_columns(func.sum(Member.debt_cents)),
        debtors.add_columns(func.count()),
        members.where(Member.has_balance == true()).add_columns(func.sum(Member.balance_cents)),
    )
    row = transaction.session.execute(select(*(figure.scalar_subquery() for figure in figures))).one()
    return MemberFigures(*(int(value or 0) for value in row))


def load_staff(transaction: StoreTransaction) -> list[Staff]:
    statement = select(Staff).where(Staff.store_id == transaction.store.id).order_by(Staff.id)
    return list(transaction.session.scalars(statement))
