from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT
from kaizhang.core.schemas import MAX_NAME_LENGTH, Cents, InputModel, PositiveCents, Quantity, Timestamp
from kaizhang.members.models import MAX_LICENCE_PLATE_LENGTH
from kaizhang.orders.models import OrderKind, PaymentMethod

MAX_LINE_COUNT = 500
MAX_PAYMENT_COUNT = 2

ShortText = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH)]
LicencePlate = Annotated[str, StringConstraints(max_length=MAX_LICENCE_PLATE_LENGTH)]


class OrderLineInput(InputModel):
    product_id: UUID | None = None
    name: ShortText | None = None
    qty_thousandths: Quantity = Field(alias="qty")
    unit_price_cents: Cents | None = None
    staff_id: UUID | None = None
    member_card_id: UUID | None = None
    note: ShortText | None = None
    net_cents: Cents | None = Field(None, description="Only with soldAt. Defaults to the line's amount.")

    @model_validator(mode="after")
    def check_fields(self) -> Self:
        if self.product_id is None and self.unit_price_cents is None:
            raise ValueError("a line without productId requires unitPriceCents")
        if self.member_card_id and (self.product_id is None or self.qty_thousandths % THOUSANDTHS_PER_UNIT):
            raise ValueError("a line with memberCardId requires productId and a whole qty")
        return self


class PaymentAmountInput(InputModel):
    method: PaymentMethod
    amount_cents: Cents
    received_cents: Cents | None = Field(None, description="The cash handed over. Ignored for other methods.")

    @model_validator(mode="after")
    def check_received_amount(self) -> Self:
        if self.received_cents is not None and self.received_cents < self.amount_cents:
            raise ValueError(f"receivedCents {self.received_cents} is below amountCents {self.amount_cents}")
        return self


class OrderInput(InputModel):
    client_ref: UUID
    kind: OrderKind = OrderKind.SALE
    member_id: UUID | None = None
    lines: list[OrderLineInput] = Field([], max_length=MAX_LINE_COUNT)
    apply_member_discount: bool = True
    member_coupon_id: UUID | None = None
    manual_reduction_cents: Cents = 0
    plan_id: UUID | None = None
    amount_cents: PositiveCents | None = None
    total_cents: Cents | None = Field(None, description="The total that the clerk saw.")
    payments: list[PaymentAmountInput] = Field([], max_length=MAX_PAYMENT_COUNT)
    sold_at: Timestamp | None = Field(None, description="Marks a completed cash sale, which is recorded as charged.")
    clerk_id: UUID | None = Field(None, description="Who made the sale. Ignored without soldAt.")
    table_no: ShortText | None = None
    licence_plate: LicencePlate | None = None

    @model_validator(mode="after")
    def check_kind_fields(self) -> Self:
        if self.kind is OrderKind.SALE:
            if not self.lines or self.plan_id or self.amount_cents:
                raise ValueError("kind sale requires lines, and takes no planId or amountCents")
        elif self.lines or self.member_coupon_id or self.manual_reduction_cents:
            raise ValueError(f"kind {self.kind} takes no lines, memberCouponId or manualReductionCents")
        elif self.kind is OrderKind.CARD and not self.plan_id:
            raise ValueError("kind card requires planId")
        elif self.kind is OrderKind.TOPUP and not (self.plan_id or self.amount_cents):
            raise ValueError("kind topup requires planId or amountCents")
        elif self.kind is OrderKind.DEBT_SETTLEMENT and (self.plan_id or not self.amount_cents):
            raise ValueError("kind debt_settlement requires amountCents, and takes no planId")
        return self

    @model_validator(mode="after")
    def check_queued_sale_fields(self) -> Self:
        if self.sold_at is None:
            if any(line.net_cents is not None for line in self.lines):
                raise ValueError("netCents requires soldAt")
        elif self.kind is not OrderKind.SALE or any(each.method is not PaymentMethod.CASH for each in self.payments):
            raise ValueError("soldAt requires kind sale and cash payments")
        elif self.member_id or self.member_coupon_id or any(line.member_card_id for line in self.lines):
            raise ValueError("soldAt excludes memberId, memberCouponId and memberCardId")
        return self

    @model_validator(mode="after")
    def check_payment_methods(self) -> Self:
        for payment in self.payments:
            if payment.method.needs_provider:
                raise ValueError(f"method {payment.method} requires POST /orders/{{id}}/payments")
        return self
