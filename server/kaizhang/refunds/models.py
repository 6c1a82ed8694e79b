from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BINARY, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kaizhang.core.models import Base, PrimaryKey, StoreId
from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT
from kaizhang.members.models import Member
from kaizhang.orders.models import Order, OrderLine, Payment, PaymentMethod
from kaizhang.staff.models import Staff


class RefundStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class Refund(Base):
    __tablename__ = "refunds"
    __table_args__ = (UniqueConstraint("client_ref", "store_id"), Index(None, "store_id", "business_date"))

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    client_ref: Mapped[UUID | None]
    request_hash: Mapped[bytes | None] = mapped_column(BINARY(32))
    status: Mapped[RefundStatus]
    # The sum of the parts. If one provider refuses its part and another does not, the sum of those that succeeded.
    amount_cents: Mapped[int]
    # Returns the payment of a cancelled order. That payment was never counted, so neither is its return.
    is_cancellation: Mapped[bool]
    restock: Mapped[bool]
    points_delta: Mapped[int] = mapped_column(default=0)
    coupon_returned: Mapped[bool] = mapped_column(default=False)
    balance_removed_cents: Mapped[int] = mapped_column(default=0)
    debt_restored_cents: Mapped[int] = mapped_column(default=0)
    card_cancelled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    succeeded_at: Mapped[datetime | None]
    business_date: Mapped[date | None]

    order: Mapped[Order] = relationship(lazy="raise")
    staff: Mapped[Staff] = relationship(lazy="raise")
    lines: Mapped[list["RefundLine"]] = relationship(lazy="raise", order_by="RefundLine.id")
    parts: Mapped[list["RefundPart"]] = relationship(lazy="raise", order_by="RefundPart.id")

    @property
    def member(self) -> Member | None:
        return self.order.member

    @property
    def staff_name(self) -> str:
        return self.staff.name

    @property
    def active_parts(self) -> list["RefundPart"]:
        """The parts that have not failed."""
        return [part for part in self.parts if part.status is not RefundStatus.FAILED]

    @property
    def visit_count(self) -> int:
        return sum(line.visit_count for line in self.lines)

    @property
    def error_code(self) -> str | None:
        return next((part.error_code for part in self.parts if part.error_code), None)


class RefundLine(Base):
    __tablename__ = "refund_lines"

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    refund_id: Mapped[UUID] = mapped_column(ForeignKey("refunds.id"))
    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"))
    qty_thousandths: Mapped[int]
    amount_cents: Mapped[int]

    order_line: Mapped[OrderLine] = relationship(lazy="raise")

    @property
    def name(self) -> str:
        return self.order_line.name

    @property
    def unit(self) -> str:
        return self.order_line.unit

    @property
    def visit_count(self) -> int:
        return self.qty_thousandths // THOUSANDTHS_PER_UNIT if self.order_line.member_card_id else 0

    @property
    def tracks_stock(self) -> bool:
        product = self.order_line.product
        return product is not None and product.stock_thousandths is not None


class RefundPart(Base):
    """The share of a refund that goes back to one payment."""

    __tablename__ = "refund_parts"
    __table_args__ = (Index(None, "staff_id", "succeeded_at"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    refund_id: Mapped[UUID] = mapped_column(ForeignKey("refunds.id"))
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"))
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    method: Mapped[PaymentMethod]
    status: Mapped[RefundStatus]
    amount_cents: Mapped[int]
    # What leaves the drawer: all of a cash part, or the excess of an on-account part over the member's debt.
    cash_cents: Mapped[int] = mapped_column(default=0)
    # What a stored-value part returns to the balance's bonus part.
    bonus_cents: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[str | None] = mapped_column(String(64))
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set while a provider has yet to answer. A process claims the part by moving this time forward.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    succeeded_at: Mapped[datetime | None]

    payment: Mapped[Payment] = relationship(lazy="raise")
