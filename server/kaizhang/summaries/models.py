"""Running totals for each store and day. Reports read these instead of the orders."""

from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, StoreId


class Metric(StrEnum):
    """Amounts are in fen and net of refunds. A comment names the metric's dimension, where it has one."""

    REVENUE = auto()  # payment method
    HOURLY_REVENUE = auto()  # hour of the store's day
    CLERK_REVENUE = auto()  # staff id
    CLERK_ORDER_COUNT = auto()  # staff id
    CLERK_EXTERNAL = auto()  # staff id
    SERVICE_VALUE = auto()  # staff id
    SERVICE_QTY = auto()  # staff id; in thousandths
    RECEIVED = auto()  # payment method
    REFUND = auto()
    DISCOUNT = auto()
    COUPON_COUNT = auto()
    COUPON_DISCOUNT = auto()
    TOPUP = auto()
    TOPUP_BONUS = auto()
    BONUS_SPEND = auto()
    SETTLEMENT = auto()
    BALANCE_PAYOUT = auto()
    COST = auto()
    UNCOSTED_LINE_COUNT = auto()


class DailyTotal(Base):
    __tablename__ = "daily_totals"

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    business_date: Mapped[date] = mapped_column(primary_key=True)
    metric: Mapped[Metric] = mapped_column(primary_key=True)
    dimension: Mapped[str] = mapped_column(String(36), primary_key=True)
    value: Mapped[int]


class DailyProductTotal(Base):
    __tablename__ = "daily_product_totals"
    # For `reports/top_products.py`: a day's best sellers, and a product's sums.
    __table_args__ = (
        Index(None, "store_id", "business_date", "net_cents"),
        Index("ix_daily_product_totals_product_sums", "product_id", "business_date", "net_cents", "qty_thousandths"),
    )

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    business_date: Mapped[date] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    qty_thousandths: Mapped[int]
    net_cents: Mapped[int]
