"""A top-up's credit or a card is revoked when its first refund starts, so that it cannot be spent meanwhile."""

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.quantities import divide_half_up
from kaizhang.members.cards import cancel_card, get_order_card, restore_card
from kaizhang.members.ledger import append_entry
from kaizhang.members.models import LedgerEntryType
from kaizhang.orders.models import Order, OrderKind
from kaizhang.refunds.errors import PartialTopupRefundError, TopupAlreadySpentError
from kaizhang.refunds.models import Refund


def propose_card_refund_cents(order: Order) -> int:
    """Return the price, prorated by the remaining visits, less what earlier refunds cover."""
    card = get_order_card(order.get_member(), order.id)
    value_cents = order.total_cents
    if card.visits:
        value_cents = divide_half_up(order.total_cents * (card.remaining_visits or 0), card.visits)
    return max(0, value_cents - (order.total_cents - order.refundable_cents))


def plan_revocation(order: Order, refund: Refund) -> None:
    if order.kind is OrderKind.CARD:
        refund.card_cancelled = not _has_refund(order)
    elif order.kind is OrderKind.TOPUP and not _has_refund(order):
        _check_topup_refund(order, refund.amount_cents)
        refund.balance_removed_cents = order.total_cents + order.topup_bonus_cents


def revoke_prepayment(transaction: StoreTransaction, order: Order, refund: Refund) -> None:
    if refund.card_cancelled:
        cancel_card(get_order_card(order.get_member(), order.id))
        transaction.publish("members")
    elif refund.balance_removed_cents:
        _change_topup_credit(transaction, order, refund, sign=-1)


def restore_prepayment(transaction: StoreTransaction, order: Order, failed_refund: Refund) -> None:
    """Undo the revocation, unless another refund of the order is pending or has succeeded."""
    if failed_refund.is_cancellation or _has_refund(order):
        return
    if order.kind is OrderKind.CARD:
        restore_card(get_order_card(order.get_member(), order.id))
        transaction.publish("members")
    elif order.kind is OrderKind.TOPUP:
        _change_topup_credit(transaction, order, failed_refund, sign=1)


def _has_refund(order: Order) -> bool:
    return order.refundable_cents < order.total_cents


def _check_topup_refund(order: Order, amount_cents: int) -> None:
    if amount_cents < order.total_cents:
        raise PartialTopupRefundError(amount_cents, order.total_cents)
    member = order.get_member()
    paid_balance_cents = member.balance_cents - member.bonus_cents
    if paid_balance_cents < order.total_cents or member.bonus_cents < order.topup_bonus_cents:
        raise TopupAlreadySpentError(paid_balance_cents, order.total_cents, member.bonus_cents, order.topup_bonus_cents)


def _change_topup_credit(transaction: StoreTransaction, order: Order, refund: Refund, *, sign: int) -> None:
    append_entry(
        transaction,
        order.get_member(),
        LedgerEntryType.REFUND,
        balance_delta_cents=sign * (order.total_cents + order.topup_bonus_cents),
        bonus_delta_cents=sign * order.topup_bonus_cents,
        order_id=order.id,
        staff_id=refund.staff_id,
    )
