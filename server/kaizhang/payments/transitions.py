"""Applies provider results to a payment, under the store lock.

A request, a poll and several jobs can each hold a result for the same payment, so any result may be stale.
"""

import logging

from kaizhang.access.transactions import StoreTransaction
from kaizhang.orders.completion import record_payment_success
from kaizhang.orders.models import Payment, PaymentStatus
from kaizhang.orders.queries import load_order
from kaizhang.payments.cancellation import CancelOutcome, is_abandoned, request_cancel
from kaizhang.payments.models import ProviderCharge
from kaizhang.payments.provider import ChargeResult, ChargeStatus, PaymentErrorCode
from kaizhang.payments.timing import FIRST_CHECK_DELAY, LATE_CHARGE_WINDOW, get_next_check_time

logger = logging.getLogger(__name__)


def record_charge_result(transaction: StoreTransaction, charge: ProviderCharge, result: ChargeResult) -> None:
    """Record the result of the charge call or of a query."""
    payment = charge.payment
    if payment.is_paid or charge.closed_at is not None:
        return
    if is_abandoned(payment):
        if result.status is ChargeStatus.SUCCEEDED:
            _record_late_debit(transaction, charge, result)
        return

    charge.next_check_at = get_next_check_time(payment.created_at, transaction.now)
    match result.status:
        case ChargeStatus.SUCCEEDED:
            charge.next_check_at = None
            payment.provider_txn_id = result.transaction_id
            payment.error_code = None
            record_payment_success(transaction, load_order(transaction, payment.order_id), payment)
        case ChargeStatus.FAILED:
            charge.next_check_at = None
            update_status(transaction, payment, PaymentStatus.FAILED, result.error_code)
        case ChargeStatus.DECLINED:
            charge.next_check_at = transaction.now + FIRST_CHECK_DELAY
            update_status(transaction, payment, PaymentStatus.FAILED, result.error_code)
        case ChargeStatus.CANCEL_REQUIRED:
            request_cancel(transaction, payment, PaymentErrorCode.DECLINED)
        case ChargeStatus.USER_PAYING:
            update_status(transaction, payment, PaymentStatus.USER_PAYING, None)
        case ChargeStatus.NOT_FOUND | ChargeStatus.UNKNOWN:
            update_status(transaction, payment, PaymentStatus.PENDING, result.error_code)


def record_cancel_outcome(transaction: StoreTransaction, charge: ProviderCharge, outcome: CancelOutcome) -> None:
    payment = charge.payment
    if charge.next_check_at is None:
        return
    window_end = payment.created_at + LATE_CHARGE_WINDOW
    can_charge_arrive = transaction.now < window_end
    if outcome is CancelOutcome.UNCONFIRMED or (outcome is CancelOutcome.TRADE_NOT_FOUND and can_charge_arrive):
        charge.next_check_at = get_next_check_time(payment.created_at, transaction.now)
        return

    update_status(transaction, payment, PaymentStatus.FAILED, payment.error_code)
    if outcome is CancelOutcome.DEBIT_RETURNED or (outcome is CancelOutcome.CLOSED and charge.was_debited):
        payment.charge_returned = True
        transaction.publish("orders", "payments")
    if charge.was_debited and not payment.charge_returned:
        charge.next_check_at = get_next_check_time(payment.created_at, transaction.now)
    else:
        charge.next_check_at = window_end if can_charge_arrive else None


def update_status(
    transaction: StoreTransaction, payment: Payment, status: PaymentStatus, error_code: str | None
) -> None:
    if (payment.status, payment.error_code) != (status, error_code):
        payment.status = status
        payment.error_code = error_code
        transaction.publish("orders", "payments")


def _record_late_debit(transaction: StoreTransaction, charge: ProviderCharge, result: ChargeResult) -> None:
    payment = charge.payment
    logger.warning("Abandoned payment %s was debited; order_number=%s", payment.id, payment.provider_order_number)
    charge.was_debited = True
    charge.next_check_at = get_next_check_time(payment.created_at, transaction.now)
    payment.provider_txn_id = result.transaction_id
