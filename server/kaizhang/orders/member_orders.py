"""Prices the orders that have no lines: top-ups, card sales and debt settlements."""

from kaizhang.access.transactions import StaffTransaction
from kaizhang.marketing.campaigns import find_topup_bonus_cents
from kaizhang.marketing.card_plans import get_plan_for_sale
from kaizhang.marketing.models import CardPlan, CardPlanType
from kaizhang.members.errors import SettlementExceedsDebtError
from kaizhang.members.models import Member
from kaizhang.orders.errors import PlanTypeMismatchError, PriceChangedError
from kaizhang.orders.input_schemas import OrderInput
from kaizhang.orders.models import Order, OrderKind
from kaizhang.orders.queries import check_no_pending_settlement
from kaizhang.orders.schemas import CardTerms


def prepare_member_order(transaction: StaffTransaction, order: Order, body: OrderInput) -> None:
    member = order.get_member()
    plan = get_plan_for_sale(transaction, body.plan_id) if body.plan_id else None
    if plan:
        _copy_plan(order, plan)
    order.subtotal_cents = order.total_cents = plan.price_cents if plan else body.amount_cents or 0
    if body.amount_cents and body.amount_cents != order.total_cents:
        raise PriceChangedError(body.amount_cents, order.total_cents)

    if order.kind is OrderKind.TOPUP:
        plan_bonus_cents = plan.bonus_cents if plan else 0
        order.topup_bonus_cents = plan_bonus_cents + find_topup_bonus_cents(transaction, order.total_cents)
    elif order.kind is OrderKind.DEBT_SETTLEMENT:
        _check_settlement(transaction, member, order.total_cents)


def _copy_plan(order: Order, plan: CardPlan) -> None:
    if (plan.type is CardPlanType.STORED_VALUE) != (order.kind is OrderKind.TOPUP):
        raise PlanTypeMismatchError(plan.type, order.kind)
    order.plan_id, order.plan_name = plan.id, plan.name
    if order.kind is OrderKind.CARD:
        order.card_terms = CardTerms.model_validate(plan).model_dump(mode="json")


def _check_settlement(transaction: StaffTransaction, member: Member, amount_cents: int) -> None:
    check_no_pending_settlement(transaction, member)
    if amount_cents > member.debt_cents:
        raise SettlementExceedsDebtError(member.debt_cents, amount_cents)
