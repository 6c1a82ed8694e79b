from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.models import Category
from kaizhang.core.errors import InvalidInputError
from kaizhang.core.models import generate_id
from kaizhang.core.paging import fetch_page
from kaizhang.marketing.models import Campaign, CampaignKind
from kaizhang.marketing.references import check_catalog_ids
from kaizhang.marketing.schemas import (
    CampaignInput,
    CampaignOutput,
    CampaignPatch,
    DiscountParams,
    PromotionQuery,
    TopupBonusParams,
)

CAMPAIGN_OUTPUT_ADAPTER: TypeAdapter[CampaignOutput] = TypeAdapter(CampaignOutput)

SELECT_RUNNING_PARAMS = (
    select(Campaign.params)
    .where(
        Campaign.store_id == bindparam("store_id"),
        Campaign.kind == bindparam("kind"),
        Campaign.active,
        Campaign.starts_at <= bindparam("at"),
        Campaign.ends_at > bindparam("at"),
    )
    .order_by(Campaign.id)
)


def _list_running_params(transaction: StoreTransaction, kind: CampaignKind, at: datetime) -> list[dict[str, Any]]:
    parameters = {"store_id": transaction.store.id, "kind": kind, "at": at}
    return list(transaction.session.scalars(SELECT_RUNNING_PARAMS, parameters))


def list_running_discounts(transaction: StoreTransaction, at: datetime) -> list[DiscountParams]:
    return [
        DiscountParams.model_validate(each) for each in _list_running_params(transaction, CampaignKind.DISCOUNT, at)
    ]


def find_topup_bonus_cents(transaction: StoreTransaction, topup_cents: int) -> int:
    """Return the largest bonus of the running campaigns whose minimum `topup_cents` reaches, or 0."""
    running_params = _list_running_params(transaction, CampaignKind.TOPUP_BONUS, transaction.now)
    offers = map(TopupBonusParams.model_validate, running_params)
    return max((offer.bonus_cents for offer in offers if topup_cents >= offer.min_topup_cents), default=0)


def list_campaigns(transaction: StoreTransaction, query: PromotionQuery) -> tuple[list[Campaign], str | None]:
    statement = select(Campaign).where(Campaign.store_id == transaction.store.id)
    if query.current:
        statement = statement.where(Campaign.ends_at > transaction.now)
    return fetch_page(transaction.session, statement, query, [Campaign.ends_at, Campaign.id])


def create_campaign(transaction: StoreTransaction, body: CampaignInput) -> Campaign:
    campaign = Campaign(
        id=generate_id(), store_id=transaction.store.id, params={}, **body.model_dump(exclude={"params"})
    )
    _set_params(transaction, campaign, body.params)
    _check_period(campaign)
    transaction.session.add(campaign)
    transaction.publish("marketing")
    return campaign


def update_campaign(transaction: StoreTransaction, campaign_id: UUID, body: CampaignPatch) -> Campaign:
    campaign = transaction.get_row(Campaign, campaign_id)
    changes = body.get_changes()
    if "params" in changes:
        _set_params(transaction, campaign, changes.pop("params"))
    for name, value in changes.items():
        setattr(campaign, name, value)
    _check_period(campaign)
    transaction.publish("marketing")
    return campaign


def _set_params(transaction: StoreTransaction, campaign: Campaign, params: DiscountParams | TopupBonusParams) -> None:
    params_kind = CampaignKind.DISCOUNT if isinstance(params, DiscountParams) else CampaignKind.TOPUP_BONUS
    if params_kind is not campaign.kind:
        raise InvalidInputError(f"params are those of kind '{params_kind}', but kind is '{campaign.kind}'")
    if isinstance(params, DiscountParams):
        # A category that the campaign already has may have been deleted since, which must not block an edit.
        stored_ids = {UUID(each) for each in campaign.params.get("category_ids", [])}
        check_catalog_ids(transaction, Category, set(params.category_ids) - stored_ids)
    campaign.params = params.model_dump(mode="json")


def _check_period(campaign: Campaign) -> None:
    if campaign.ends_at <= campaign.starts_at:
        raise InvalidInputError(f"endsAt {campaign.ends_at} is not after startsAt {campaign.starts_at}")


def build_campaign_output(campaign: Campaign) -> CampaignOutput:
    return CAMPAIGN_OUTPUT_ADAPTER.validate_python(campaign)
