from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from kaizhang.core.paging import Page, PageQuery
from kaizhang.core.schemas import (
    MAX_NAME_LENGTH,
    CalendarDate,
    Cents,
    InputModel,
    Name,
    OutputModel,
    PatchModel,
    Phone,
)
from kaizhang.core.text import normalize_code
from kaizhang.marketing.models import CardPlanType
from kaizhang.marketing.schemas import MAX_POINTS, CouponTermsOutput, VisitCount
from kaizhang.members.models import (
    MAX_CARD_NUMBER_LENGTH,
    MAX_LICENCE_PLATE_LENGTH,
    MAX_REASON_LENGTH,
    CardStatus,
    LedgerEntryType,
    MemberCouponStatus,
    PayoutMethod,
)


def normalize_identifier(text: str) -> str:
    """Return the stored form of a card number or licence plate: `沪A12345` for `沪a·12345`."""
    return normalize_code(text).replace("·", "").upper()


CardNumber = Annotated[
    str, AfterValidator(normalize_identifier), Field(min_length=1, max_length=MAX_CARD_NUMBER_LENGTH)
]
LicencePlate = Annotated[
    str, AfterValidator(normalize_identifier), Field(min_length=1, max_length=MAX_LICENCE_PLATE_LENGTH)
]


class MemberFilter(StrEnum):
    ALL = "all"
    HAS_BALANCE = "has_balance"
    HAS_DEBT = "has_debt"
    BIRTHDAY_THIS_MONTH = "birthday_this_month"
    INACTIVE = "inactive"


class MemberQuery(PageQuery):
    search: str = Field("", max_length=MAX_NAME_LENGTH)
    filter: MemberFilter = MemberFilter.ALL
    joined_from: CalendarDate | None = None
    joined_to: CalendarDate | None = None


class MemberInput(InputModel):
    name: Name
    phone: Phone
    birthday: CalendarDate | None = None
    card_number: CardNumber | None = None
    licence_plate: LicencePlate | None = None


class MemberPatch(PatchModel):
    name: Name | None = None
    phone: Phone | None = None
    birthday: CalendarDate | None = None
    card_number: CardNumber | None = None
    licence_plate: LicencePlate | None = None


class MemberOutput(OutputModel):
    id: UUID
    name: str
    phone: str | None
    masked_phone: str | None
    birthday: date | None
    code: str
    card_number: str | None
    licence_plate: str | None
    balance_cents: int
    bonus_cents: int
    debt_cents: int
    points: int
    discount_pct: int = Field(description="Of the best active discount card, or 0")
    remaining_visits: int = Field(description="On all active visit cards")
    created_at: datetime
    last_visit_at: datetime | None
    erased_at: datetime | None


class MemberPage(Page[MemberOutput]):
    pass


class MemberCountsOutput(OutputModel):
    total_count: int
    joined_today_count: int


class MemberCardOutput(OutputModel):
    id: UUID
    plan_id: UUID
    order_id: UUID | None
    type: Literal[CardPlanType.DISCOUNT, CardPlanType.VISIT]
    name: str
    price_cents: int
    discount_pct: int | None
    visits: int | None
    remaining_visits: int | None
    service_product_ids: list[UUID]
    expires_at: date | None
    status: CardStatus


class MemberCardPatch(InputModel):
    expires_at: CalendarDate | None = Field(description="Null removes the expiry")


class MemberCouponOutput(CouponTermsOutput):
    id: UUID
    coupon_id: UUID
    status: MemberCouponStatus
    redeemed_order_id: UUID | None


class MemberDetailOutput(MemberOutput):
    cards: list[MemberCardOutput]
    coupons: list[MemberCouponOutput]


class LedgerEntryOutput(OutputModel):
    id: UUID
    member_id: UUID
    type: LedgerEntryType
    amount_cents: int = Field(description="The signed change of the balance or of the debt")
    balance_delta_cents: int
    bonus_delta_cents: int
    debt_delta_cents: int
    points_delta: int
    balance_cents: int
    debt_cents: int
    points: int
    order_id: UUID | None
    payment_method: str | None
    reason: str | None
    staff_name: str | None
    created_at: datetime


class LedgerEntryPage(Page[LedgerEntryOutput]):
    pass


class IdempotentInput(InputModel):
    client_ref: UUID


class CreatedRowOutput(OutputModel):
    id: UUID


class MemberTotalsOutput(OutputModel):
    balance_cents: int
    bonus_cents: int
    debt_cents: int
    points: int


class PointsAdjustmentInput(IdempotentInput):
    points_delta: int = Field(strict=True, ge=-MAX_POINTS, le=MAX_POINTS)
    reason: Annotated[str, StringConstraints(min_length=1, max_length=MAX_REASON_LENGTH)]

    @model_validator(mode="after")
    def check_change(self) -> Self:
        if self.points_delta == 0:
            raise ValueError("pointsDelta must not be 0")
        return self


class OpeningCardInput(InputModel):
    plan_id: UUID
    remaining_visits: VisitCount
    expires_at: CalendarDate | None = Field(None, description="Defaults to the plan's validDays, counted from today")


class OpeningInput(IdempotentInput):
    balance_cents: Cents = Field(0, description="Includes bonusCents")
    bonus_cents: Cents = 0
    points: int = Field(0, strict=True, ge=0, le=MAX_POINTS)
    card: OpeningCardInput | None = None

    @model_validator(mode="after")
    def check_amounts(self) -> Self:
        if self.bonus_cents > self.balance_cents:
            raise ValueError(f"bonusCents {self.bonus_cents} exceeds balanceCents {self.balance_cents}")
        if not (self.balance_cents or self.points or self.card):
            raise ValueError("one of balanceCents, points and card is required")
        return self


class BalanceReturnInput(IdempotentInput):
    balance_cents: int = Field(strict=True, gt=0, description="The balance that the owner saw")
    payout_cents: Cents
    method: PayoutMethod


class BalanceReturnOutput(OutputModel):
    id: UUID
    number: str
    member_id: UUID
    member_name: str
    masked_phone: str | None
    staff_name: str
    balance_cents: int
    bonus_cents: int
    refundable_cents: int
    payout_cents: int
    method: PayoutMethod
    created_at: datetime
