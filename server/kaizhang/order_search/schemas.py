from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kaizhang.core.paging import Page, PageQuery
from kaizhang.core.schemas import MAX_NAME_LENGTH, CalendarDate, OutputModel
from kaizhang.core.text import normalize_code
from kaizhang.orders.models import OrderKind, OrderStatus, PaymentMethod
from kaizhang.orders.schemas import OrderOutput

OrderNumberPrefix = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), AfterValidator(normalize_code)]


class OrderListQuery(PageQuery):
    from_date: CalendarDate | None = Field(None, alias="from")
    to_date: CalendarDate | None = Field(None, alias="to")
    method: PaymentMethod | None = None
    status: OrderStatus | None = None
    kind: OrderKind | None = None
    number: OrderNumberPrefix | None = Field(None, description="The order number or its first characters.")
    member_id: UUID | None = None
    clerk_id: UUID | None = None
    product_id: UUID | None = None
    has_coupon: bool | None = None
    has_discount: bool | None = None
    service_staff_id: UUID | None = Field(None, description="The staff member of one of the lines.")
    has_refund: bool | None = Field(None, description="If true, `from` and `to` select the day of the refund.")
    needs_review: bool | None = None


class OrderDayOutput(OutputModel):
    """The orders of one day that match the list's filters, on this page or any other."""

    business_date: date = Field(alias="date")
    order_count: int
    total_cents: int = Field(
        description="The paid totals less their refunds. Without a `kind` filter, of sales and cards only."
    )


class OrderPage(Page[OrderOutput]):
    days: list[OrderDayOutput] = Field(description="One entry for each day that has an order in `items`.")


class CouponSalesOutput(OutputModel):
    month_sales_cents: int
