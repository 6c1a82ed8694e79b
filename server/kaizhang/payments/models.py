from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kaizhang.core.models import Base, StoreId
from kaizhang.orders.models import Payment
from kaizhang.payments.provider import ProviderMethod, Trade


class PaymentAccount(Base):
    """A store's own merchant account at one provider."""

    __tablename__ = "payment_accounts"

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    method: Mapped[ProviderMethod] = mapped_column(primary_key=True)
    merchant_id: Mapped[str] = mapped_column(String(64))
    encrypted_credentials: Mapped[str] = mapped_column(Text)
    verified_at: Mapped[datetime]


class ProviderCharge(Base):
    """The reconciliation state of one scan-to-pay payment."""

    __tablename__ = "provider_charges"
    __table_args__ = (Index(None, "store_id", "next_check_at"),)

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    store_id: Mapped[StoreId]
    # Null once nothing is left to ask the provider. A process claims the charge by moving this time forward.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
    # The provider reported a debit after the payment was abandoned.
    was_debited: Mapped[bool] = mapped_column(default=False)
    closed_at: Mapped[datetime | None]
    closed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))

    payment: Mapped[Payment] = relationship(lazy="joined", innerjoin=True)


def get_trade(payment: Payment) -> Trade:
    if payment.provider_order_number is None:
        raise ValueError(f"Payment {payment.id} has method {payment.method}, which has no provider trade")
    return Trade(payment.provider_order_number, payment.amount_cents)
