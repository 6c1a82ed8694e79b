from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from kaizhang.core.schemas import OutputModel, QuantityOutput
from kaizhang.marketing.models import CardPlanType
from kaizhang.orders.models import Order, OrderKind, OrderStatus, PaymentMethod, PaymentStatus, ReviewReason


class PaymentOutput(OutputModel):
    id: UUID
    order_id: UUID
    client_ref: UUID | None
    method: PaymentMethod
    status: PaymentStatus
    amount_cents: int
    received_cents: int | None
    change_cents: int
    bonus_cents: int
    refunded_cents: int
    pending_refund_cents: int
    refundable_cents: int
    provider_order_number: str | None
    provider_txn_id: str | None
    error_code: str | None
    charge_returned: bool
    close_reason: str | None
    created_at: datetime
    succeeded_at: datetime | None
    cancel_requested_at: datetime | None


class OrderLineOutput(OutputModel):
    id: UUID
    product_id: UUID | None
    name: str = Field(description="Empty for a typed amount without a name.")
    unit: str
    weighed: bool
    is_service: bool
    note: str | None
    staff_id: UUID | None
    staff_name: str | None
    qty_thousandths: QuantityOutput = Field(alias="qty")
    list_price_cents: int
    unit_price_cents: int
    line_cents: int
    net_cents: int
    member_card_id: UUID | None
    card_name: str | None
    remaining_visits: int | None = Field(description="The visits left on the card after this order.")
    refunded_qty_thousandths: QuantityOutput = Field(alias="refundedQty", description="Includes pending refunds.")
    refunded_cents: int = Field(description="Includes pending refunds.")


class CardTerms(OutputModel):
    """The terms of the plan that a card order sells."""

    type: CardPlanType
    discount_pct: int | None
    visits: int | None
    service_product_ids: list[str]
    valid_days: int | None


class OrderMemberOutput(OutputModel):
    id: UUID
    name: str
    masked_phone: str | None
    balance_cents: int
    debt_cents: int
    points: int


class OrderOutput(OutputModel):
    id: UUID
    client_ref: UUID
    number: str
    kind: OrderKind
    status: OrderStatus
    clerk_id: UUID
    clerk_name: str
    member_id: UUID | None
    member: OrderMemberOutput | None = Field(description="Once the order is paid, with the figures of that time.")
    table_no: str | None
    licence_plate: str | None

    subtotal_cents: int
    member_discount_cents: int
    campaign_discount_cents: int
    coupon_discount_cents: int
    manual_reduction_cents: int
    discount_cents: int
    total_cents: int
    paid_cents: int
    due_cents: int = Field(description="What no succeeded or unresolved payment of a pending order covers.")
    change_cents: int
    refunded_cents: int
    refundable_cents: int

    member_discount_pct: int
    member_coupon_id: UUID | None
    coupon_name: str | None
    plan_id: UUID | None
    plan_name: str | None
    card_terms: CardTerms | None
    topup_bonus_cents: int
    points_earned: int
    points_reversed: int

    created_at: datetime
    sold_at: datetime
    business_date: date
    uploader_id: UUID | None
    synced_at: datetime | None
    needs_review: bool
    review_reasons: list[ReviewReason] | None

    lines: list[OrderLineOutput]
    payments: list[PaymentOutput]


def build_order_output(order: Order) -> OrderOutput:
    output = OrderOutput.model_validate(order)
    if output.member and order.was_paid:
        output.member.balance_cents = order.member_balance_cents
        output.member.debt_cents = order.member_debt_cents
        output.member.points = order.member_points
    return output


class OrderAttentionOutput(OutputModel):
    needs_review_count: int
    pending_count: int
