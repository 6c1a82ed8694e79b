from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BINARY, JSON, CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kaizhang.catalog.models import MAX_UNIT_LENGTH, Product
from kaizhang.core.models import Base, PrimaryKey, StoreId
from kaizhang.core.schemas import MAX_NAME_LENGTH
from kaizhang.core.text import RECEIPT_NUMBER_LENGTH
from kaizhang.members.models import MAX_LICENCE_PLATE_LENGTH, Member
from kaizhang.orders.errors import MemberRequiredError
from kaizhang.staff.models import Staff


class OrderKind(StrEnum):
    SALE = auto()
    TOPUP = auto()
    CARD = auto()
    DEBT_SETTLEMENT = auto()

    @property
    def is_revenue(self) -> bool:
        """Top-ups and settlements are not: that money is revenue when it is spent or charged to the account."""
        return self in (OrderKind.SALE, OrderKind.CARD)


class OrderStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    FAILED = auto()
    PARTIALLY_REFUNDED = auto()
    REFUNDED = auto()


class ReviewReason(StrEnum):
    PRICE_DIFFERS = auto()
    OTHER_CLERK = auto()
    EARLIER_DAY = auto()


class PaymentMethod(StrEnum):
    WECHAT = auto()
    ALIPAY = auto()
    BESTPAY = auto()
    CASH = auto()
    STORED_VALUE = auto()
    ON_ACCOUNT = auto()
    EXTERNAL = auto()

    @property
    def needs_provider(self) -> bool:
        return self in (PaymentMethod.WECHAT, PaymentMethod.ALIPAY, PaymentMethod.BESTPAY)

    @property
    def needs_member(self) -> bool:
        """These methods change a member's balance or debt, and no money changes hands."""
        return self in (PaymentMethod.STORED_VALUE, PaymentMethod.ON_ACCOUNT)


class PaymentStatus(StrEnum):
    PENDING = auto()
    USER_PAYING = auto()
    SUCCEEDED = auto()
    FAILED = auto()
    REFUNDED = auto()


class Order(Base):
    __tablename__ = "orders"
    # Only one index starts with store_id, so that the optimizer cannot scan a whole store through another one.
    __table_args__ = (
        UniqueConstraint("client_ref", "store_id"),
        Index(None, "store_id", "sold_at"),
        Index(None, "member_id", "sold_at"),
        Index(None, "clerk_id", "sold_at"),
        Index(None, "number", "store_id"),
        Index(None, "status", "store_id", "sold_at"),
        Index(None, "kind", "store_id", "sold_at"),
        Index(None, "needs_review", "store_id", "sold_at"),
        CheckConstraint("refunded_cents BETWEEN 0 AND total_cents", "refunded_cents"),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    client_ref: Mapped[UUID]
    request_hash: Mapped[bytes] = mapped_column(BINARY(32))
    number: Mapped[str] = mapped_column(String(RECEIPT_NUMBER_LENGTH))
    kind: Mapped[OrderKind]
    status: Mapped[OrderStatus]
    clerk_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    table_no: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    licence_plate: Mapped[str | None] = mapped_column(String(MAX_LICENCE_PLATE_LENGTH))

    subtotal_cents: Mapped[int]
    member_discount_cents: Mapped[int] = mapped_column(default=0)
    campaign_discount_cents: Mapped[int] = mapped_column(default=0)
    coupon_discount_cents: Mapped[int] = mapped_column(default=0)
    manual_reduction_cents: Mapped[int] = mapped_column(default=0)
    total_cents: Mapped[int]
    refunded_cents: Mapped[int] = mapped_column(default=0)

    member_discount_pct: Mapped[int] = mapped_column(default=0)
    member_coupon_id: Mapped[UUID | None]
    coupon_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))

    # Copied when the order is created, so that editing the plan does not change what a pending order delivers.
    plan_id: Mapped[UUID | None]
    plan_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    card_terms: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    topup_bonus_cents: Mapped[int] = mapped_column(default=0)

    points_per_yuan_thousandths: Mapped[int]
    points_earned: Mapped[int] = mapped_column(default=0)
    points_reversed: Mapped[int] = mapped_column(default=0)
    # The member's figures once the order was paid, so that a reprinted receipt equals the original.
    member_balance_cents: Mapped[int] = mapped_column(default=0)
    member_debt_cents: Mapped[int] = mapped_column(default=0)
    member_points: Mapped[int] = mapped_column(default=0)

    created_at: Mapped[datetime]
    # The time of payment; until then, the time of creation. Reports count the order on its `business_date`.
    sold_at: Mapped[datetime]
    business_date: Mapped[date]

    # Set only on a queued cash sale.
    uploader_id: Mapped[UUID | None]
    synced_at: Mapped[datetime | None]
    needs_review: Mapped[bool] = mapped_column(default=False)
    review_reasons: Mapped[list[ReviewReason] | None] = mapped_column(JSON(none_as_null=True))

    clerk: Mapped[Staff] = relationship(lazy="raise")
    member: Mapped[Member | None] = relationship(lazy="raise")
    lines: Mapped[list["OrderLine"]] = relationship(lazy="raise", order_by="OrderLine.position")
    payments: Mapped[list["Payment"]] = relationship(lazy="raise", order_by="(Payment.created_at, Payment.id)")

    def get_member(self) -> Member:
        if self.member is None:
            raise MemberRequiredError
        return self.member

    @property
    def clerk_name(self) -> str:
        return self.clerk.name

    @property
    def was_paid(self) -> bool:
        return self.status not in (OrderStatus.PENDING, OrderStatus.FAILED)

    @property
    def discount_cents(self) -> int:
        return self.subtotal_cents - self.total_cents

    @property
    def paid_payments(self) -> list["Payment"]:
        return [payment for payment in self.payments if payment.is_paid]

    @property
    def paid_cents(self) -> int:
        return sum(payment.amount_cents for payment in self.paid_payments)

    @property
    def due_cents(self) -> int:
        """What a further payment may cover."""
        if self.status is not OrderStatus.PENDING:
            return 0
        return self.total_cents - sum(payment.amount_cents for payment in self.payments if payment.counts_toward_total)

    @property
    def refundable_cents(self) -> int:
        return sum(payment.refundable_cents for payment in self.payments)

    @property
    def change_cents(self) -> int:
        return sum(payment.change_cents for payment in self.payments)


class OrderLine(Base):
    __tablename__ = "order_lines"
    __table_args__ = (
        CheckConstraint("refunded_cents BETWEEN 0 AND net_cents", "refunded_cents"),
        CheckConstraint("refunded_qty_thousandths BETWEEN 0 AND qty_thousandths", "refunded_qty"),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    position: Mapped[int]
    # Null for a typed amount.
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    unit: Mapped[str] = mapped_column(String(MAX_UNIT_LENGTH))
    weighed: Mapped[bool]
    is_service: Mapped[bool]
    note: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))

    qty_thousandths: Mapped[int]
    list_price_cents: Mapped[int]
    unit_price_cents: Mapped[int]
    unit_cost_cents: Mapped[int | None]
    line_cents: Mapped[int]
    net_cents: Mapped[int]

    member_card_id: Mapped[UUID | None]
    card_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    # The visits left on the card after this order.
    remaining_visits: Mapped[int | None]
    # The whole line at the card's price per visit.
    visit_value_cents: Mapped[int] = mapped_column(default=0)

    # Both include pending refunds, and are reduced again if the provider refuses one.
    refunded_qty_thousandths: Mapped[int] = mapped_column(default=0)
    refunded_cents: Mapped[int] = mapped_column(default=0)

    product: Mapped[Product | None] = relationship(lazy="raise")
    staff: Mapped[Staff | None] = relationship(lazy="raise")

    @property
    def staff_name(self) -> str | None:
        return self.staff.name if self.staff else None

    @property
    def refundable_qty_thousandths(self) -> int:
        return self.qty_thousandths - self.refunded_qty_thousandths


class Payment(Base):
    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("client_ref", "store_id"),
        Index(None, "staff_id", "succeeded_at"),
        Index(None, "status", "store_id"),
        Index(None, "store_id", "method"),
        CheckConstraint("refunded_cents + pending_refund_cents BETWEEN 0 AND amount_cents", "refunded_cents"),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    # Null for a payment that was sent with its order, or without a `clientRef`.
    client_ref: Mapped[UUID | None]
    request_hash: Mapped[bytes | None] = mapped_column(BINARY(32))
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    amount_cents: Mapped[int]
    received_cents: Mapped[int | None]
    # The part of a stored-value payment that came from the balance's bonus part.
    bonus_cents: Mapped[int] = mapped_column(default=0)
    refunded_cents: Mapped[int] = mapped_column(default=0)
    pending_refund_cents: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    # The server's time, also for a queued sale: a shift counts the payments recorded during it.
    succeeded_at: Mapped[datetime | None]

    provider_order_number: Mapped[str | None] = mapped_column(String(32), unique=True)
    provider_txn_id: Mapped[str | None] = mapped_column(String(64))
    merchant_id: Mapped[str | None] = mapped_column(String(64))
    error_code: Mapped[str | None] = mapped_column(String(64))
    # Once set, the payment never pays its order, even while the provider has yet to confirm the cancel.
    cancel_requested_at: Mapped[datetime | None]
    # A cancelled payment proved to have been charged, and the money went back to the customer.
    charge_returned: Mapped[bool] = mapped_column(default=False)
    # The owner's note on closing a payment that the provider never resolved.
    close_reason: Mapped[str | None] = mapped_column(String(200))

    @property
    def is_paid(self) -> bool:
        return self.status in (PaymentStatus.SUCCEEDED, PaymentStatus.REFUNDED)

    @property
    def is_unresolved(self) -> bool:
        return self.status in (PaymentStatus.PENDING, PaymentStatus.USER_PAYING)

    @property
    def counts_toward_total(self) -> bool:
        return self.is_paid or (self.is_unresolved and self.cancel_requested_at is None)

    @property
    def refundable_cents(self) -> int:
        return self.amount_cents - self.refunded_cents - self.pending_refund_cents if self.is_paid else 0

    @property
    def change_cents(self) -> int:
        return 0 if self.received_cents is None else self.received_cents - self.amount_cents
