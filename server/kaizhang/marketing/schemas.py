from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from kaizhang.core.paging import Page, PageQuery
from kaizhang.core.schemas import (
    CalendarDate,
    Cents,
    InputModel,
    Name,
    OutputModel,
    PatchModel,
    PositiveCents,
    Timestamp,
)
from kaizhang.marketing.models import CampaignKind, CardPlanType, CouponKind, CouponState

MAX_DISCOUNT_PCT = 99
MAX_POINTS = 100_000_000

DiscountPct = Annotated[int, Field(strict=True, ge=1, le=MAX_DISCOUNT_PCT)]
VisitCount = Annotated[int, Field(strict=True, ge=1, le=9999)]
DayCount = Annotated[int, Field(strict=True, ge=1, le=3650)]
CouponCount = Annotated[int, Field(strict=True, ge=1, le=1_000_000)]
PointsCost = Annotated[int, Field(strict=True, ge=1, le=MAX_POINTS)]
IdList = Annotated[list[UUID], Field(max_length=500)]


class CardPlanInput(InputModel):
    type: CardPlanType
    name: Name
    price_cents: Cents
    bonus_cents: Cents = 0
    discount_pct: DiscountPct | None = None
    visits: VisitCount | None = None
    service_product_ids: IdList = Field(default_factory=list)
    valid_days: DayCount | None = None


class CardPlanPatch(PatchModel):
    name: Name | None = None
    price_cents: Cents | None = None
    bonus_cents: Cents | None = None
    discount_pct: DiscountPct | None = None
    visits: VisitCount | None = None
    service_product_ids: IdList | None = None
    valid_days: DayCount | None = None
    retired: bool | None = None


class CardPlanOutput(OutputModel):
    id: UUID
    type: CardPlanType
    name: str
    price_cents: int
    bonus_cents: int
    discount_pct: int | None
    visits: int | None
    service_product_ids: list[UUID]
    valid_days: int | None
    retired: bool


class CardPlanPage(Page[CardPlanOutput]):
    pass


class CouponInput(InputModel):
    name: Name
    kind: CouponKind
    value: PositiveCents
    min_spend_cents: Cents
    valid_from: CalendarDate
    valid_to: CalendarDate
    total_qty: CouponCount
    points_cost: PointsCost | None = None

    @model_validator(mode="after")
    def check_terms(self) -> Self:
        if self.kind is CouponKind.PERCENT_OFF and self.value > MAX_DISCOUNT_PCT:
            raise ValueError(f"value of a percent_off coupon must be at most {MAX_DISCOUNT_PCT}")
        if self.valid_to < self.valid_from:
            raise ValueError(f"validTo {self.valid_to} is before validFrom {self.valid_from}")
        return self


class CouponPatch(PatchModel):
    """The discount, minimum and dates are fixed, because members hold coupons that were issued on those terms."""

    name: Name | None = None
    total_qty: CouponCount | None = None
    points_cost: PointsCost | None = None
    stopped: bool | None = None


class CouponTermsOutput(OutputModel):
    name: str
    kind: CouponKind
    value: int
    min_spend_cents: int
    valid_from: date
    valid_to: date


class CouponOutput(CouponTermsOutput):
    id: UUID
    total_qty: int
    points_cost: int | None
    stopped: bool
    issued_count: int
    redeemed_count: int
    state: CouponState


class CouponPage(Page[CouponOutput]):
    pass


class PromotionQuery(PageQuery):
    current: bool = Field(False, description="Leave out those that have ended")


class DiscountParams(InputModel):
    discount_pct: DiscountPct
    category_ids: IdList = Field(default_factory=list, description="Empty means all lines")


class TopupBonusParams(InputModel):
    min_topup_cents: Cents
    bonus_cents: PositiveCents


class CampaignInput(InputModel):
    name: Name
    kind: CampaignKind
    params: DiscountParams | TopupBonusParams
    starts_at: Timestamp
    ends_at: Timestamp
    active: bool = True


class CampaignPatch(PatchModel):
    name: Name | None = None
    params: DiscountParams | TopupBonusParams | None = None
    starts_at: Timestamp | None = None
    ends_at: Timestamp | None = None
    active: bool | None = None


class DiscountParamsOutput(OutputModel):
    discount_pct: int
    category_ids: list[UUID]


class TopupBonusParamsOutput(OutputModel):
    min_topup_cents: int
    bonus_cents: int


class BaseCampaignOutput(OutputModel):
    id: UUID
    name: str
    starts_at: datetime
    ends_at: datetime
    active: bool


class DiscountCampaignOutput(BaseCampaignOutput):
    kind: Literal[CampaignKind.DISCOUNT]
    params: DiscountParamsOutput


class TopupBonusCampaignOutput(BaseCampaignOutput):
    kind: Literal[CampaignKind.TOPUP_BONUS]
    params: TopupBonusParamsOutput


CampaignOutput = DiscountCampaignOutput | TopupBonusCampaignOutput


class CampaignPage(Page[CampaignOutput]):
    pass
