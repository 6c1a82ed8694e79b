from datetime import date, datetime
from enum import StrEnum, auto
from types import MappingProxyType
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, Computed, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kaizhang.core.models import Base, PrimaryKey, StoreId
from kaizhang.core.schemas import MAX_NAME_LENGTH
from kaizhang.core.text import RECEIPT_NUMBER_LENGTH, mask_phone
from kaizhang.marketing.models import CardPlanType, Coupon
from kaizhang.staff.models import Staff

MAX_CARD_NUMBER_LENGTH = 32
MAX_LICENCE_PLATE_LENGTH = 16
MAX_REASON_LENGTH = 200


class CardStatus(StrEnum):
    ACTIVE = auto()
    USED_UP = auto()
    EXPIRED = auto()
    CANCELLED = auto()


class MemberCouponStatus(StrEnum):
    ISSUED = auto()
    REDEEMED = auto()
    EXPIRED = auto()


class LedgerEntryType(StrEnum):
    TOPUP = auto()
    SPEND = auto()
    REFUND = auto()
    DEBT = auto()
    DEBT_SETTLE = auto()
    POINTS = auto()
    OPENING = auto()
    BALANCE_RETURN = auto()


class PayoutMethod(StrEnum):
    CASH = auto()
    EXTERNAL = auto()


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("store_id", "reversed_phone"),
        UniqueConstraint("store_id", "code"),
        UniqueConstraint("store_id", "card_number"),
        # With `last_active_at`, a search sorts its matches without reading their rows.
        Index(None, "store_id", "name", "last_active_at"),
        Index(None, "store_id", "reversed_name", "last_active_at"),
        Index(None, "store_id", "name_length", "name_middle", "last_active_at"),
        Index(None, "store_id", "pinyin_initials", "last_active_at"),
        Index(None, "store_id", "reversed_licence_plate"),
        Index(None, "store_id", "erased_at", "last_active_at"),
        Index(None, "store_id", "birth_month", "last_active_at"),
        Index(None, "store_id", "debt_cents"),
        Index(None, "store_id", "has_balance", "balance_cents"),
        Index(None, "store_id", "joined_on"),
        CheckConstraint("bonus_cents >= 0 AND bonus_cents <= balance_cents", name="bonus_within_balance"),
        CheckConstraint("debt_cents >= 0", name="debt_not_negative"),
    )
    # The computed columns serve queries only, so an INSERT need not read them back.
    __mapper_args__ = MappingProxyType({"eager_defaults": False})

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    # Empty once the member is erased.
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    pinyin_initials: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(11))
    birthday: Mapped[date | None]
    code: Mapped[str] = mapped_column(String(8))
    # The number of a card that the store's previous system issued.
    card_number: Mapped[str | None] = mapped_column(String(MAX_CARD_NUMBER_LENGTH))
    licence_plate: Mapped[str | None] = mapped_column(String(MAX_LICENCE_PLATE_LENGTH))
    # After creation, only `ledger.append_entry` changes these four. The balance includes its bonus part.
    balance_cents: Mapped[int]
    bonus_cents: Mapped[int]
    debt_cents: Mapped[int]
    points: Mapped[int]
    created_at: Mapped[datetime]
    # The store's day of `created_at`. Null for an imported member, whom reports do not count as new.
    joined_on: Mapped[date | None]
    last_visit_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    # An index matches only prefixes, so searches by suffix use reversed copies. No code loads the deferred ones.
    reversed_name: Mapped[str | None] = mapped_column(
        String(MAX_NAME_LENGTH), Computed("reverse(name)", persisted=True), deferred=True
    )
    name_length: Mapped[int | None] = mapped_column(Computed("char_length(name)", persisted=True), deferred=True)
    # The name without its first and last character.
    name_middle: Mapped[str | None] = mapped_column(
        String(MAX_NAME_LENGTH), Computed("substr(name, 2, char_length(name) - 2)", persisted=True), deferred=True
    )
    reversed_phone: Mapped[str | None] = mapped_column(
        String(11), Computed("reverse(phone)", persisted=True), deferred=True
    )
    reversed_licence_plate: Mapped[str | None] = mapped_column(
        String(MAX_LICENCE_PLATE_LENGTH), Computed("reverse(licence_plate)", persisted=True), deferred=True
    )
    # MySQL sums the entries of one index value faster than those of a range.
    has_balance: Mapped[bool | None] = mapped_column(Computed("balance_cents > 0", persisted=True), deferred=True)
    birth_month: Mapped[int | None] = mapped_column(Computed("month(birthday)", persisted=True), deferred=True)
    last_active_at: Mapped[datetime | None] = mapped_column(
        Computed("coalesce(last_visit_at, created_at)", persisted=True)
    )

    cards: Mapped[list["MemberCard"]] = relationship(lazy="raise", order_by="MemberCard.id")

    @property
    def masked_phone(self) -> str | None:
        return None if self.phone is None else mask_phone(self.phone)


class MemberCard(Base):
    """A discount or visit card, with a copy of its plan's terms at the time of sale."""

    __tablename__ = "member_cards"
    __table_args__ = (CheckConstraint("remaining_visits >= 0", name="visits_not_negative"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("card_plans.id"))
    # Null for a paper card that the owner entered.
    order_id: Mapped[UUID | None]
    type: Mapped[CardPlanType]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    price_cents: Mapped[int]
    discount_pct: Mapped[int | None]
    visits: Mapped[int | None]
    remaining_visits: Mapped[int | None]
    service_product_ids: Mapped[list[str]] = mapped_column(JSON)
    # The last day on which the card is valid.
    expires_at: Mapped[date | None]
    cancelled: Mapped[bool]
    created_at: Mapped[datetime]

    def get_status(self, today: date) -> CardStatus:
        if self.cancelled:
            return CardStatus.CANCELLED
        if self.remaining_visits == 0:
            return CardStatus.USED_UP
        if self.expires_at is not None and today > self.expires_at:
            return CardStatus.EXPIRED
        return CardStatus.ACTIVE


class MemberCoupon(Base):
    __tablename__ = "member_coupons"
    __table_args__ = (Index(None, "store_id", "redeemed_at"), Index(None, "coupon_id", "redeemed_at"))

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    coupon_id: Mapped[UUID] = mapped_column(ForeignKey("coupons.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    issued_at: Mapped[datetime]
    redeemed_at: Mapped[datetime | None]
    # Copies of the order's fields, because this package cannot import `orders`.
    redeemed_order_id: Mapped[UUID | None]
    redeemed_order_number: Mapped[str | None] = mapped_column(String(RECEIPT_NUMBER_LENGTH))
    redeemed_order_total_cents: Mapped[int | None]

    coupon: Mapped[Coupon] = relationship(lazy="raise")
    member: Mapped[Member] = relationship(lazy="raise")

    def get_status(self, today: date) -> MemberCouponStatus:
        if self.redeemed_at is not None:
            return MemberCouponStatus.REDEEMED
        return MemberCouponStatus.EXPIRED if today > self.coupon.valid_to else MemberCouponStatus.ISSUED


class LedgerEntry(Base):
    """One change of a member's balance, debt or points, with the totals that it left. Only erasure updates it."""

    __tablename__ = "ledger_entries"

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # Null when a job made the change.
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    order_id: Mapped[UUID | None]
    type: Mapped[LedgerEntryType]
    balance_delta_cents: Mapped[int]
    bonus_delta_cents: Mapped[int]
    debt_delta_cents: Mapped[int]
    points_delta: Mapped[int]
    balance_cents: Mapped[int]
    bonus_cents: Mapped[int]
    debt_cents: Mapped[int]
    points: Mapped[int]
    payment_method: Mapped[str | None] = mapped_column(String(32))
    reason: Mapped[str | None] = mapped_column(String(MAX_REASON_LENGTH))
    created_at: Mapped[datetime]

    member: Mapped[Member] = relationship(lazy="raise")
    staff: Mapped[Staff | None] = relationship(lazy="raise")

    @property
    def amount_cents(self) -> int:
        """The signed change of the balance, or of the debt when the balance is unchanged."""
        return self.balance_delta_cents or self.debt_delta_cents

    @property
    def staff_name(self) -> str | None:
        return None if self.staff is None else self.staff.name


class BalanceReturn(Base):
    """A member's whole balance, closed in exchange for `payout_cents`."""

    __tablename__ = "balance_returns"
    __table_args__ = (Index(None, "store_id", "created_at"),)

    # Also the id of the return's ledger entry.
    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    number: Mapped[str] = mapped_column(String(RECEIPT_NUMBER_LENGTH))
    balance_cents: Mapped[int]
    bonus_cents: Mapped[int]
    payout_cents: Mapped[int]
    method: Mapped[PayoutMethod]
    created_at: Mapped[datetime]
