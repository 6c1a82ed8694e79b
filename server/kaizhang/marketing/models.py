from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import JSON, CheckConstraint, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, PrimaryKey, StoreId
from kaizhang.core.schemas import MAX_NAME_LENGTH


class CardPlanType(StrEnum):
    STORED_VALUE = auto()
    DISCOUNT = auto()
    VISIT = auto()


class CouponKind(StrEnum):
    AMOUNT_OFF = auto()
    PERCENT_OFF = auto()


class CouponState(StrEnum):
    ISSUING = auto()
    STOPPED = auto()
    FULLY_ISSUED = auto()
    EXPIRED = auto()


class CampaignKind(StrEnum):
    TOPUP_BONUS = auto()
    DISCOUNT = auto()


class CardPlan(Base):
    __tablename__ = "card_plans"

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    type: Mapped[CardPlanType]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    price_cents: Mapped[int]
    bonus_cents: Mapped[int]
    discount_pct: Mapped[int | None]
    visits: Mapped[int | None]
    service_product_ids: Mapped[list[str]] = mapped_column(JSON)
    valid_days: Mapped[int | None]
    retired: Mapped[bool]


class Coupon(Base):
    __tablename__ = "coupons"
    __table_args__ = (CheckConstraint("issued_count <= total_qty", name="issued_within_total"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    kind: Mapped[CouponKind]
    # Fen for `amount_off`; the percentage taken off for `percent_off`.
    value: Mapped[int]
    min_spend_cents: Mapped[int]
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    total_qty: Mapped[int]
    points_cost: Mapped[int | None]
    stopped: Mapped[bool]
    issued_count: Mapped[int]
    redeemed_count: Mapped[int]

    def get_state(self, today: date) -> CouponState:
        if today > self.valid_to:
            return CouponState.EXPIRED
        if self.stopped:
            return CouponState.STOPPED
        return CouponState.FULLY_ISSUED if self.issued_count == self.total_qty else CouponState.ISSUING


class Campaign(Base):
    __tablename__ = "campaigns"
    __table_args__ = (Index(None, "store_id", "ends_at"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    kind: Mapped[CampaignKind]
    # `DiscountParams` or `TopupBonusParams`, according to `kind`.
    params: Mapped[dict[str, Any]] = mapped_column(JSON)
    starts_at: Mapped[datetime]
    # Exclusive.
    ends_at: Mapped[datetime]
    active: Mapped[bool]
