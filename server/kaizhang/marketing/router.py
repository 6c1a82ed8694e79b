"""Clerks read plans, coupons and campaigns in order to sell. Only the owner changes them."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.core.paging import PageQuery
from kaizhang.marketing import campaigns, card_plans, coupons
from kaizhang.marketing.models import Coupon
from kaizhang.marketing.schemas import (
    CampaignInput,
    CampaignOutput,
    CampaignPage,
    CampaignPatch,
    CardPlanInput,
    CardPlanOutput,
    CardPlanPage,
    CardPlanPatch,
    CouponInput,
    CouponOutput,
    CouponPage,
    CouponPatch,
    PromotionQuery,
)

router = APIRouter(tags=["marketing"])


@router.get("/card-plans")
def list_card_plans(query: Annotated[PageQuery, Query()], access: ReadAccess) -> CardPlanPage:
    with access.read() as transaction:
        rows, next_cursor = card_plans.list_plans(transaction, query)
        return CardPlanPage.model_validate({"items": rows, "next_cursor": next_cursor})


@router.post("/card-plans", status_code=201)
def create_card_plan(body: CardPlanInput, access: WriteAccess) -> CardPlanOutput:
    with access.write(OWNER) as transaction:
        return CardPlanOutput.model_validate(card_plans.create_plan(transaction, body))


@router.patch("/card-plans/{plan_id}")
def update_card_plan(plan_id: UUID, body: CardPlanPatch, access: WriteAccess) -> CardPlanOutput:
    with access.write(OWNER) as transaction:
        return CardPlanOutput.model_validate(card_plans.update_plan(transaction, plan_id, body))


@router.get("/coupons")
def list_coupons(query: Annotated[PromotionQuery, Query()], access: ReadAccess) -> CouponPage:
    with access.read() as transaction:
        rows, next_cursor = coupons.list_coupons(transaction, query)
        items = [coupons.build_coupon_output(row, transaction.today) for row in rows]
        return CouponPage(items=items, next_cursor=next_cursor)


@router.post("/coupons", status_code=201)
def create_coupon(body: CouponInput, access: WriteAccess) -> CouponOutput:
    with access.write(OWNER) as transaction:
        return coupons.build_coupon_output(coupons.create_coupon(transaction, body), transaction.today)


@router.get("/coupons/{coupon_id}")
def get_coupon(coupon_id: UUID, access: ReadAccess) -> CouponOutput:
    with access.read() as transaction:
        return coupons.build_coupon_output(transaction.get_row(Coupon, coupon_id), transaction.today)


@router.patch("/coupons/{coupon_id}")
def update_coupon(coupon_id: UUID, body: CouponPatch, access: WriteAccess) -> CouponOutput:
    with access.write(OWNER) as transaction:
        return coupons.build_coupon_output(coupons.update_coupon(transaction, coupon_id, body), transaction.today)


@router.get("/campaigns")
def list_campaigns(query: Annotated[PromotionQuery, Query()], access: ReadAccess) -> CampaignPage:
    with access.read() as transaction:
        rows, next_cursor = campaigns.list_campaigns(transaction, query)
        return CampaignPage.model_validate({"items": rows, "next_cursor": next_cursor})


@router.post("/campaigns", status_code=201)
def create_campaign(body: CampaignInput, access: WriteAccess) -> CampaignOutput:
    with access.write(OWNER) as transaction:
        return campaigns.build_campaign_output(campaigns.create_campaign(transaction, body))


@router.patch("/campaigns/{campaign_id}")
def update_campaign(campaign_id: UUID, body: CampaignPatch, access: WriteAccess) -> CampaignOutput:
    with access.write(OWNER) as transaction:
        return campaigns.build_campaign_output(campaigns.update_campaign(transaction, campaign_id, body))
