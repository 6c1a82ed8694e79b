"""Abandoning a payment: the stored decision, the provider's cancel, and the return of any debit."""

from enum import Enum, auto

from kaizhang.access.transactions import StoreTransaction
from kaizhang.orders.models import Payment, PaymentStatus
from kaizhang.payments.provider import (
    CancelStatus,
    ChargeStatus,
    PaymentErrorCode,
    PaymentProvider,
    RefundRequest,
    RefundStatus,
    Trade,
)
from kaizhang.payments.provider_refunds import resume_refund


class CancelOutcome(Enum):
    # The provider accepted the cancel, which does not prove that a debit went back.
    ACCEPTED = auto()
    # A query shows the trade as closed, so the merchant holds none of its money.
    CLOSED = auto()
    DEBIT_RETURNED = auto()
    TRADE_NOT_FOUND = auto()
    UNCONFIRMED = auto()


def is_abandoned(payment: Payment) -> bool:
    """Whether the payment can no longer pay its order, whatever the provider reports."""
    return payment.cancel_requested_at is not None or payment.status is PaymentStatus.FAILED


def request_cancel(
    transaction: StoreTransaction, payment: Payment, reason: PaymentErrorCode = PaymentErrorCode.CANCELLED
) -> None:
    """Store the decision to cancel an unresolved payment; any other is left unchanged.

    A provider refunds a paid trade when it cancels it, so the decision must be committed before that call.
    """
    if payment.is_unresolved and not is_abandoned(payment):
        payment.cancel_requested_at = transaction.now
        payment.status = PaymentStatus.PENDING
        payment.error_code = reason
        transaction.publish("orders", "payments")


def cancel_trade(provider: PaymentProvider, trade: Trade, queried_status: ChargeStatus) -> CancelOutcome:
    """Make sure that the merchant keeps no money from `trade`, which has just been queried. Calls the provider."""
    if queried_status is ChargeStatus.FAILED:
        return CancelOutcome.CLOSED
    match provider.cancel_charge(trade):
        case CancelStatus.CLOSED if queried_status is ChargeStatus.SUCCEEDED:
            is_closed = provider.query_charge(trade).status is ChargeStatus.FAILED
            return CancelOutcome.CLOSED if is_closed else CancelOutcome.ACCEPTED
        case CancelStatus.CLOSED:
            return CancelOutcome.ACCEPTED
        case CancelStatus.REFUNDED:
            return CancelOutcome.DEBIT_RETURNED
        case CancelStatus.NOT_FOUND if queried_status is ChargeStatus.NOT_FOUND:
            return CancelOutcome.TRADE_NOT_FOUND
        case CancelStatus.REFUSED if queried_status is ChargeStatus.SUCCEEDED:
            return _refund_trade(provider, trade)
        case _:
            return CancelOutcome.UNCONFIRMED


def _refund_trade(provider: PaymentProvider, trade: Trade) -> CancelOutcome:
    # The refund number derives from the order number, so every process and every retry sends the same refund.
    result = resume_refund(provider, RefundRequest(trade, f"C{trade.order_number}", trade.amount_cents))
    return CancelOutcome.DEBIT_RETURNED if result.status is RefundStatus.SUCCEEDED else CancelOutcome.UNCONFIRMED
