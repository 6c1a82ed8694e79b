"""Payments that the provider has not resolved in 10 minutes. The owner looks them up in the merchant console."""

from sqlalchemy import Select, select

from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.orders.models import Payment, PaymentStatus
from kaizhang.payments.cancellation import request_cancel
from kaizhang.payments.errors import PaymentNotClosableError
from kaizhang.payments.models import ProviderCharge
from kaizhang.payments.provider import PaymentErrorCode
from kaizhang.payments.timing import OWNER_REVIEW_DELAY
from kaizhang.payments.transitions import update_status


def list_unresolved_payments(transaction: StaffTransaction, query: PageQuery) -> tuple[list[Payment], str | None]:
    return fetch_page(transaction.session, _select_overdue(transaction), query, [Payment.created_at, Payment.id])


def close_payment(transaction: StaffTransaction, payment: Payment, reason: str) -> None:
    """Mark the payment failed and stop asking the provider. Any debit is then the owner's to return."""
    if payment.error_code == PaymentErrorCode.CLOSED_BY_OWNER:
        return
    if transaction.session.scalar(_select_overdue(transaction).where(Payment.id == payment.id)) is None:
        raise PaymentNotClosableError(payment.id)
    request_cancel(transaction, payment)
    update_status(transaction, payment, PaymentStatus.FAILED, PaymentErrorCode.CLOSED_BY_OWNER)
    payment.close_reason = reason
    charge = transaction.get_row(ProviderCharge, payment.id)
    charge.next_check_at = None
    charge.closed_at = transaction.now
    charge.closed_by_id = transaction.staff.id


def _select_overdue(transaction: StaffTransaction) -> Select[Payment]:
    return (
        select(Payment)
        .join(ProviderCharge)
        .where(
            ProviderCharge.store_id == transaction.store.id,
            ProviderCharge.next_check_at.is_not(None),
            Payment.created_at <= transaction.now - OWNER_REVIEW_DELAY,
        )
    )
