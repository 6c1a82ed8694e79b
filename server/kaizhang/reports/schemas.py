import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kaizhang.core.schemas import CalendarDate, InputModel, OutputModel, QuantityOutput
from kaizhang.orders.models import PaymentMethod

MAX_REPORT_DAYS = 366


class ReportRange(InputModel):
    """Both dates are included."""

    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1

    @property
    def dates(self) -> list[datetime.date]:
        return [self.first_date + datetime.timedelta(days=offset) for offset in range(self.day_count)]

    @model_validator(mode="after")
    def check_day_count(self) -> Self:
        if not 1 <= self.day_count <= MAX_REPORT_DAYS:
            raise ValueError(f"from and to must span 1 to {MAX_REPORT_DAYS} days, not {self.day_count}")
        return self


class MethodAmountOutput(OutputModel):
    method: PaymentMethod
    amount_cents: int


class DailyRevenueOutput(OutputModel):
    date: datetime.date
    amount_cents: int


class HourlyRevenueOutput(OutputModel):
    hour: int
    amount_cents: int


class TopProductOutput(OutputModel):
    product_id: UUID
    name: str
    unit: str
    qty_thousandths: QuantityOutput = Field(alias="qty")
    amount_cents: int


class ClerkTakingsOutput(OutputModel):
    staff_id: UUID
    name: str
    revenue_cents: int
    order_count: int
    external_cents: int


class StaffServicesOutput(OutputModel):
    staff_id: UUID
    name: str
    qty_thousandths: QuantityOutput = Field(alias="qty")
    amount_cents: int


class GrossProfitOutput(OutputModel):
    amount_cents: int
    cost_cents: int
    # Lines sold without a cost, which count as all profit.
    uncosted_line_count: int


class ReportOutput(OutputModel):
    revenue_cents: int
    # The revenue of as many days, immediately before the range.
    previous_revenue_cents: int
    order_count: int
    average_ticket_cents: int
    revenue_by_method: list[MethodAmountOutput]
    daily_revenue: list[DailyRevenueOutput]
    hourly_revenue: list[HourlyRevenueOutput]
    refund_cents: int
    discount_cents: int
    received_cents: int
    received_by_method: list[MethodAmountOutput]
    topup_cents: int
    topup_bonus_cents: int
    stored_value_spend_cents: int
    stored_value_bonus_spend_cents: int
    settlement_cents: int
    balance_payout_cents: int
    coupon_count: int
    coupon_discount_cents: int
    new_member_count: int
    outstanding_debt_cents: int
    debtor_count: int
    outstanding_balance_cents: int
    top_products: list[TopProductOutput]
    takings_by_clerk: list[ClerkTakingsOutput]
    services_by_staff: list[StaffServicesOutput]
    # Null for a clerk, who may not see costs.
    gross_profit: GrossProfitOutput | None
