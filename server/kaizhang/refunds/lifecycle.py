"""A refund's states. One without a provider part succeeds at once; any other is pending until its providers answer."""

from datetime import timedelta

from kaizhang.access.transactions import StoreTransaction
from kaizhang.orders.models import Order
from kaizhang.refunds.effects import apply_effects, count_refunded_lines
from kaizhang.refunds.models import Refund, RefundPart, RefundStatus
from kaizhang.refunds.planning import fit_lines_to_amount
from kaizhang.refunds.prepayments import restore_prepayment, revoke_prepayment

# The request's handler makes the first attempt. After this delay the job makes it, in case that process has ended.
FIRST_ATTEMPT_DELAY = timedelta(seconds=10)


def start_refund(transaction: StoreTransaction, order: Order, refund: Refund) -> None:
    transaction.session.add(refund)
    revoke_prepayment(transaction, order, refund)
    provider_parts = list_provider_parts(refund)
    for part in provider_parts:
        part.next_attempt_at = transaction.now + FIRST_ATTEMPT_DELAY
    if provider_parts:
        _change_reservation(refund, sign=1)
    else:
        apply_effects(transaction, order, refund)
    transaction.session.flush()
    transaction.publish("orders", "payments")


def resolve_refund(transaction: StoreTransaction, order: Order, refund: Refund) -> None:
    """End a pending refund once every provider has answered."""
    provider_statuses = {part.status for part in list_provider_parts(refund)}
    if RefundStatus.PENDING in provider_statuses:
        return

    _change_reservation(refund, sign=-1)
    if RefundStatus.SUCCEEDED in provider_statuses:
        # Money that one provider has returned cannot be taken back, so the refund stands without the other's part.
        refund.amount_cents = sum(part.amount_cents for part in refund.active_parts)
        fit_lines_to_amount(refund.lines, refund.amount_cents)
        apply_effects(transaction, order, refund)
    else:
        refund.status = RefundStatus.FAILED
        for part in refund.parts:
            part.status = RefundStatus.FAILED
        restore_prepayment(transaction, order, refund)


def list_provider_parts(refund: Refund) -> list[RefundPart]:
    return [part for part in refund.parts if part.method.needs_provider]


def _change_reservation(refund: Refund, *, sign: int) -> None:
    """Reserve the refund's money and quantities against further refunds (`sign` 1), or release them (-1)."""
    for part in refund.parts:
        part.payment.pending_refund_cents += sign * part.amount_cents
    count_refunded_lines(refund, sign=sign)
