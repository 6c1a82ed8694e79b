"""The statements behind a report."""

from collections import Counter, defaultdict
from datetime import date
from typing import NamedTuple

from sqlalchemy import and_, func, or_, select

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
    # Without the hints, MySQL would choose indexes that do not cover these queries.
    new_member_count = (
        members.with_hint(Member, "USE INDEX (ix_members_store_id_joined_on)")
        .where(Member.joined_on.between(period.first_date, period.last_date))
        .add_columns(func.count())
        .correlate(None)
        .scalar_subquery()
    )
    statement = (
        members.with_hint(Member, "FORCE INDEX (ix_members_store_id_debt_cents_balance_cents)")
        # In this form the condition is two ranges of the index, which leave out members without balance or debt.
        .where(or_(Member.debt_cents > 0, and_(Member.debt_cents == 0, Member.balance_cents > 0)))
        .add_columns(
            new_member_count,
            func.sum(Member.debt_cents),
            func.count(func.nullif(Member.debt_cents, 0)),
            func.sum(Member.balance_cents),
        )
    )
    return MemberFigures(*(int(value or 0) for value in transaction.session.execute(statement).one()))


def load_staff(transaction: StoreTransaction) -> list[Staff]:
    statement = select(Staff).where(Staff.store_id == transaction.store.id).order_by(Staff.id)
    return list(transaction.session.scalars(statement))
