"""Assembles a report from the daily summaries."""

from collections import Counter
from datetime import timedelta

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.quantities import divide_half_up
from kaizhang.orders.models import PaymentMethod
from kaizhang.reports import queries
from kaizhang.reports.queries import Totals
from kaizhang.reports.schemas import (
    ClerkTakingsOutput,
    DailyRevenueOutput,
    GrossProfitOutput,
    HourlyRevenueOutput,
    MethodAmountOutput,
    ReportOutput,
    ReportRange,
    StaffServicesOutput,
)
from kaizhang.reports.top_products import load_top_products
from kaizhang.staff.models import Staff
from kaizhang.summaries.models import Metric

HOURS_PER_DAY = 24


def build_report(transaction: StoreTransaction, period: ReportRange, *, include_costs: bool) -> ReportOutput:
    totals = queries.load_totals(transaction, period)
    previous_first_date = period.first_date - timedelta(days=period.day_count)
    revenue_by_date = queries.load_revenue_by_date(transaction, previous_first_date, period.last_date)
    members = queries.load_member_figures(transaction, period)
    staff = queries.load_staff(transaction)
    revenue_cents = totals[Metric.REVENUE].total()
    order_count = totals[Metric.CLERK_ORDER_COUNT].total()
    return ReportOutput(
        revenue_cents=revenue_cents,
        previous_revenue_cents=sum(cents for day, cents in revenue_by_date.items() if day < period.first_date),
        order_count=order_count,
        average_ticket_cents=divide_half_up(revenue_cents, order_count) if order_count else 0,
        revenue_by_method=_list_method_amounts(totals[Metric.REVENUE]),
        daily_revenue=[DailyRevenueOutput(date=day, amount_cents=revenue_by_date[day]) for day in period.dates],
        hourly_revenue=[
            HourlyRevenueOutput(hour=hour, amount_cents=totals[Metric.HOURLY_REVENUE][str(hour)])
            for hour in range(HOURS_PER_DAY)
        ],
        refund_cents=totals[Metric.REFUND].total(),
        discount_cents=totals[Metric.DISCOUNT].total(),
        received_cents=totals[Metric.RECEIVED].total(),
        received_by_method=_list_method_amounts(totals[Metric.RECEIVED]),
        topup_cents=totals[Metric.TOPUP].total(),
        topup_bonus_cents=totals[Metric.TOPUP_BONUS].total(),
        stored_value_spend_cents=totals[Metric.REVENUE][PaymentMethod.STORED_VALUE],
        stored_value_bonus_spend_cents=totals[Metric.BONUS_SPEND].total(),
        settlement_cents=totals[Metric.SETTLEMENT].total(),
        balance_payout_cents=totals[Metric.BALANCE_PAYOUT].total(),
        coupon_count=totals[Metric.COUPON_COUNT].total(),
        coupon_discount_cents=totals[Metric.COUPON_DISCOUNT].total(),
        new_member_count=members.new_member_count,
        outstanding_debt_cents=members.debt_cents,
        debtor_count=members.debtor_count,
        outstanding_balance_cents=members.balance_cents,
        top_products=load_top_products(transaction, period, revenue_by_date),
        takings_by_clerk=_list_clerk_takings(totals, staff),
        services_by_staff=_list_staff_services(totals, staff),
        gross_profit=_calculate_gross_profit(totals) if include_costs else None,
    )


def _list_method_amounts(cents_by_method: Counter[str]) -> list[MethodAmountOutput]:
    return [
        MethodAmountOutput(method=PaymentMethod(method), amount_cents=cents)
        for method, cents in cents_by_method.most_common()
        if cents
    ]


def _list_clerk_takings(totals: Totals, staff: list[Staff]) -> list[ClerkTakingsOutput]:
    takings = [
        ClerkTakingsOutput(
            staff_id=clerk.id,
            name=clerk.name,
            revenue_cents=totals[Metric.CLERK_REVENUE][str(clerk.id)],
            order_count=totals[Metric.CLERK_ORDER_COUNT][str(clerk.id)],
            external_cents=totals[Metric.CLERK_EXTERNAL][str(clerk.id)],
        )
        for clerk in staff
    ]
    active_takings = [row for row in takings if row.revenue_cents or row.order_count or row.external_cents]
    return sorted(active_takings, key=lambda row: row.revenue_cents, reverse=True)


def _list_staff_services(totals: Totals, staff: list[Staff]) -> list[StaffServicesOutput]:
    services = [
        StaffServicesOutput(
            staff_id=performer.id,
            name=performer.name,
            qty_thousandths=totals[Metric.SERVICE_QTY][str(performer.id)],
            amount_cents=totals[Metric.SERVICE_VALUE][str(performer.id)],
        )
        for performer in staff
        if str(performer.id) in totals[Metric.SERVICE_QTY]
    ]
    return sorted(services, key=lambda row: row.amount_cents, reverse=True)


def _calculate_gross_profit(totals: Totals) -> GrossProfitOutput:
    cost_cents = totals[Metric.COST].total()
    return GrossProfitOutput(
        amount_cents=totals[Metric.REVENUE].total() - cost_cents,
        cost_cents=cost_cents,
        uncosted_line_count=totals[Metric.UNCOSTED_LINE_COUNT].total(),
    )
