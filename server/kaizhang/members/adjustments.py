"""Changes to a member's totals that no order causes."""

from uuid import UUID

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.errors import InvalidInputError
from kaizhang.marketing.models import CardPlan
from kaizhang.members.cards import create_card
from kaizhang.members.errors import InsufficientPointsError
from kaizhang.members.ledger import append_entry
from kaizhang.members.lookup import get_member
from kaizhang.members.models import LedgerEntryType, Member
from kaizhang.members.schemas import OpeningCardInput, OpeningInput


def change_points(transaction: StoreTransaction, member_id: UUID, points_delta: int, reason: str) -> Member:
    """Only a refund may take points below 0."""
    member = get_member(transaction, member_id)
    if points_delta < 0 and member.points + points_delta < 0:
        raise InsufficientPointsError(member.points, -points_delta)
    append_entry(transaction, member, LedgerEntryType.POINTS, points_delta=points_delta, reason=reason)
    return member


def record_opening(transaction: StoreTransaction, member_id: UUID, body: OpeningInput) -> Member:
    """Add what remains on a paper card. The store took that money earlier, so it is not takings."""
    member = get_member(transaction, member_id)
    card_description = None if body.card is None else _create_opening_card(transaction, member, body.card)
    append_entry(
        transaction,
        member,
        LedgerEntryType.OPENING,
        balance_delta_cents=body.balance_cents,
        bonus_delta_cents=body.bonus_cents,
        points_delta=body.points,
        reason=card_description,
    )
    transaction.publish("reports")
    return member


def _create_opening_card(transaction: StoreTransaction, member: Member, body: OpeningCardInput) -> str:
    """Return the card's description for the ledger. A retired plan is allowed, since paper cards outlive plans."""
    plan = transaction.get_row(CardPlan, body.plan_id)
    if body.remaining_visits > (plan.visits or 0):
        raise InvalidInputError(f"remainingVisits {body.remaining_visits} exceeds the visits of plan {plan.id}")
    card = create_card(transaction, member, plan, order_id=None)
    card.remaining_visits = body.remaining_visits
    card.expires_at = body.expires_at or card.expires_at
    return f"{plan.name} × {body.remaining_visits}"
