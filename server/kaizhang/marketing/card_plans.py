from uuid import UUID

from sqlalchemy import select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.models import Product
from kaizhang.core.models import generate_id
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.marketing.errors import CardPlanRetiredError, MissingPlanTermError
from kaizhang.marketing.models import CardPlan, CardPlanType
from kaizhang.marketing.references import check_catalog_ids
from kaizhang.marketing.schemas import CardPlanInput, CardPlanPatch


def list_plans(transaction: StoreTransaction, query: PageQuery) -> tuple[list[CardPlan], str | None]:
    statement = select(CardPlan).where(CardPlan.store_id == transaction.store.id)
    return fetch_page(transaction.session, statement, query, [CardPlan.price_cents, CardPlan.id], descending=False)


def get_plan_for_sale(transaction: StoreTransaction, plan_id: UUID) -> CardPlan:
    plan = transaction.get_row(CardPlan, plan_id)
    if plan.retired:
        raise CardPlanRetiredError(plan_id)
    return plan


def create_plan(transaction: StoreTransaction, body: CardPlanInput) -> CardPlan:
    check_catalog_ids(transaction, Product, body.service_product_ids)
    plan = CardPlan(id=generate_id(), store_id=transaction.store.id, retired=False, **body.model_dump())
    _normalize_terms(plan)
    transaction.session.add(plan)
    transaction.publish("marketing")
    return plan


def update_plan(transaction: StoreTransaction, plan_id: UUID, body: CardPlanPatch) -> CardPlan:
    plan = transaction.get_row(CardPlan, plan_id)
    check_catalog_ids(transaction, Product, body.service_product_ids or [])
    for name, value in body.get_changes(frozenset({"valid_days"})).items():
        setattr(plan, name, value)
    _normalize_terms(plan)
    transaction.publish("marketing")
    return plan


def _normalize_terms(plan: CardPlan) -> None:
    """Require the terms of the plan's type, and clear those of the other types."""
    if plan.type is CardPlanType.STORED_VALUE:
        _require_term(plan, "a priceCents above 0", plan.price_cents)
        plan.valid_days = None
    else:
        plan.bonus_cents = 0

    if plan.type is CardPlanType.DISCOUNT:
        _require_term(plan, "discountPct", plan.discount_pct)
    else:
        plan.discount_pct = None

    if plan.type is CardPlanType.VISIT:
        _require_term(plan, "visits", plan.visits)
        _require_term(plan, "at least one of serviceProductIds", plan.service_product_ids)
        plan.service_product_ids = [str(product_id) for product_id in dict.fromkeys(plan.service_product_ids)]
    else:
        plan.visits = None
        plan.service_product_ids = []


def _require_term(plan: CardPlan, description: str, value: object) -> None:
    if not value:
        raise MissingPlanTermError(plan.type, description)
