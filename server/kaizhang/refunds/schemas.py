from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kaizhang.core.paging import Page
from kaizhang.core.schemas import InputModel, OutputModel, PositiveCents, Quantity, QuantityOutput
from kaizhang.orders.input_schemas import MAX_LINE_COUNT
from kaizhang.orders.models import PaymentMethod
from kaizhang.orders.schemas import OrderMemberOutput
from kaizhang.refunds.models import RefundStatus


class RefundLineInput(InputModel):
    order_line_id: UUID
    qty_thousandths: Quantity = Field(alias="qty")


class RefundSelection(InputModel):
    """What to refund. Without `lines` and `amountCents`, all that remains, or a card's proposed amount."""

    lines: list[RefundLineInput] | None = Field(None, min_length=1, max_length=MAX_LINE_COUNT)
    amount_cents: PositiveCents | None = None
    payment_id: UUID | None = Field(None, description="With amountCents: the one payment that is refunded.")
    restock: bool = False

    @model_validator(mode="after")
    def check_fields(self) -> Self:
        if self.lines and self.amount_cents:
            raise ValueError("lines and amountCents exclude each other")
        if self.payment_id and not self.amount_cents:
            raise ValueError("paymentId requires amountCents")
        return self


class OrderRefundInput(RefundSelection):
    client_ref: UUID


class PaymentRefundInput(InputModel):
    client_ref: UUID | None = None
    amount_cents: PositiveCents


class RefundLineOutput(OutputModel):
    order_line_id: UUID
    name: str
    unit: str
    qty_thousandths: QuantityOutput = Field(alias="qty")
    amount_cents: int
    visit_count: int
    tracks_stock: bool


class RefundPartOutput(OutputModel):
    payment_id: UUID
    method: PaymentMethod
    status: RefundStatus
    amount_cents: int
    cash_cents: int = Field(description="The cash to hand over: a cash part, or an on-account part beyond the debt.")
    bonus_cents: int
    error_code: str | None


class RefundEffectsOutput(OutputModel):
    amount_cents: int
    lines: list[RefundLineOutput]
    parts: list[RefundPartOutput]
    restock: bool
    points_delta: int = Field(description="0 or negative.")
    coupon_returned: bool
    visit_count: int = Field(description="The visits that return to the member's cards.")
    balance_removed_cents: int = Field(description="A top-up's price and bonus, taken from the member's balance.")
    debt_restored_cents: int = Field(description="A settlement's amount, added to the member's debt.")
    card_cancelled: bool


class RefundOutput(RefundEffectsOutput):
    """The effects of a pending refund are those expected when it was requested."""

    id: UUID
    order_id: UUID
    client_ref: UUID | None
    status: RefundStatus
    error_code: str | None
    is_cancellation: bool
    staff_id: UUID
    staff_name: str
    member: OrderMemberOutput | None = Field(description="With the current figures.")
    created_at: datetime
    succeeded_at: datetime | None


class RefundPage(Page[RefundOutput]):
    pass
