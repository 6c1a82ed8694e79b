"""Discount and visit cards. These functions work on `member.cards`, which `lookup.get_member` loads."""

from datetime import date, timedelta
from uuid import UUID

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.errors import NotFoundError
from kaizhang.core.models import generate_id
from kaizhang.marketing.models import CardPlan
from kaizhang.members.errors import (
    CardCancelledError,
    CardExpiredError,
    CardNotExtendedError,
    CardOfOtherMemberError,
    InsufficientVisitsError,
    ProductNotCoveredError,
)
from kaizhang.members.models import CardStatus, Member, MemberCard


def list_active_cards(member: Member, today: date) -> list[MemberCard]:
    return [card for card in member.cards if card.get_status(today) is CardStatus.ACTIVE]


def find_discount_pct(member: Member, today: date) -> int:
    """Return the highest percentage of the member's active discount cards, or 0."""
    return max((card.discount_pct or 0 for card in list_active_cards(member, today)), default=0)


def count_remaining_visits(member: Member, today: date) -> int:
    return sum(card.remaining_visits or 0 for card in list_active_cards(member, today))


def _get_card(member: Member, card_id: UUID) -> MemberCard:
    card = next((card for card in member.cards if card.id == card_id), None)
    if card is None:
        raise CardOfOtherMemberError(card_id, member.id)
    return card


def get_order_card(member: Member, order_id: UUID) -> MemberCard:
    card = next((card for card in member.cards if card.order_id == order_id), None)
    if card is None:
        raise NotFoundError("MemberCard of order", order_id)
    return card


def create_card(transaction: StoreTransaction, member: Member, plan: CardPlan, order_id: UUID | None) -> MemberCard:
    card = MemberCard(
        id=generate_id(),
        store_id=member.store_id,
        member_id=member.id,
        plan_id=plan.id,
        order_id=order_id,
        type=plan.type,
        name=plan.name,
        price_cents=plan.price_cents,
        discount_pct=plan.discount_pct,
        visits=plan.visits,
        remaining_visits=plan.visits,
        service_product_ids=plan.service_product_ids,
        # The day of purchase is day 1.
        expires_at=None if plan.valid_days is None else transaction.today + timedelta(days=plan.valid_days - 1),
        cancelled=False,
        created_at=transaction.now,
    )
    member.cards.append(card)
    transaction.publish("members")
    return card


def take_visits(member: Member, card_id: UUID, product_id: UUID | None, visit_count: int, today: date) -> MemberCard:
    card = _get_card(member, card_id)
    status = card.get_status(today)
    if status is CardStatus.CANCELLED:
        raise CardCancelledError(card)
    if status is CardStatus.EXPIRED:
        raise CardExpiredError(card)
    if card.remaining_visits is None or str(product_id) not in card.service_product_ids:
        raise ProductNotCoveredError(card, product_id)
    if visit_count > card.remaining_visits:
        raise InsufficientVisitsError(card, visit_count)
    card.remaining_visits -= visit_count
    return card


def release_visits(member: Member, card_id: UUID, visit_count: int) -> None:
    card = _get_card(member, card_id)
    card.remaining_visits = (card.remaining_visits or 0) + visit_count


def cancel_card(card: MemberCard) -> None:
    card.cancelled = True


def restore_card(card: MemberCard) -> None:
    """Undo `cancel_card` after the provider has failed the card's refund."""
    card.cancelled = False


def extend_card(transaction: StoreTransaction, card_id: UUID, expires_at: date | None) -> MemberCard:
    """Move the expiry to a later day, or remove it when `expires_at` is None."""
    card = transaction.get_row(MemberCard, card_id)
    if card.cancelled:
        raise CardCancelledError(card)
    if expires_at is not None and (card.expires_at is None or expires_at < max(card.expires_at, transaction.today)):
        raise CardNotExtendedError(card, expires_at)
    card.expires_at = expires_at
    transaction.publish("members")
    return card
