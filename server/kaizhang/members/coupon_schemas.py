from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kaizhang.core.paging import Page, PageQuery
from kaizhang.core.schemas import OutputModel
from kaizhang.members.schemas import IdempotentInput, MemberFilter


class CouponIssueInput(IdempotentInput):
    member_ids: list[UUID] | None = Field(None, min_length=1, max_length=10_000)
    filter: MemberFilter | None = Field(None, description="Skips members who hold this coupon unused")

    @model_validator(mode="after")
    def check_recipients(self) -> Self:
        if (self.member_ids is None) == (self.filter is None):
            raise ValueError("exactly one of memberIds and filter is required")
        return self


class CouponIssueOutput(OutputModel):
    issued_count: int


class RecipientCountOutput(OutputModel):
    recipient_count: int


class CouponExchangeInput(IdempotentInput):
    coupon_id: UUID


class CouponIssueQuery(PageQuery):
    redeemed: bool = Field(False, description="List the redeemed coupons in place of the unused ones")


class IssuedCouponOutput(OutputModel):
    id: UUID
    member_id: UUID
    member_name: str
    masked_phone: str | None
    issued_at: datetime
    redeemed_at: datetime | None
    redeemed_order_id: UUID | None
    redeemed_order_number: str | None
    redeemed_order_total_cents: int | None


class IssuedCouponPage(Page[IssuedCouponOutput]):
    pass
