"""Brings a payment up to date with its provider. No transaction is open during a provider call."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from kaizhang.access.transactions import StoreTransaction, open_store_transaction
from kaizhang.payments.cancellation import cancel_trade, is_abandoned, request_cancel
from kaizhang.payments.models import ProviderCharge, get_trade
from kaizhang.payments.provider import PaymentErrorCode
from kaizhang.payments.provider_lookup import get_payment_provider
from kaizhang.payments.timing import PAYMENT_TIMEOUT
from kaizhang.payments.transitions import record_cancel_outcome, record_charge_result
from kaizhang.runtime import Runtime


@contextmanager
def open_charge(
    runtime: Runtime, store_id: UUID, payment_id: UUID, *, lock: bool = True
) -> Iterator[tuple[StoreTransaction, ProviderCharge]]:
    with open_store_transaction(runtime, store_id, lock=lock) as transaction:
        yield transaction, transaction.get_row(ProviderCharge, payment_id)


def reconcile_payment(runtime: Runtime, store_id: UUID, payment_id: UUID) -> None:
    """Query the trade, and cancel it if the payment is abandoned or has timed out. Safe to run concurrently."""
    with open_charge(runtime, store_id, payment_id, lock=False) as (transaction, charge):
        if charge.next_check_at is None:
            return
        provider = get_payment_provider(runtime, transaction, charge.payment)
        trade = get_trade(charge.payment)

    result = provider.query_charge(trade)

    with open_charge(runtime, store_id, payment_id) as (transaction, charge):
        record_charge_result(transaction, charge, result)
        payment = charge.payment
        if transaction.now >= payment.created_at + PAYMENT_TIMEOUT:
            request_cancel(transaction, payment, PaymentErrorCode.TIMED_OUT)
        if charge.next_check_at is None or not is_abandoned(payment):
            return
        earliest_cancel_at = payment.created_at + provider.min_cancel_delay
        if transaction.now < earliest_cancel_at:
            charge.next_check_at = earliest_cancel_at
            return

    outcome = cancel_trade(provider, trade, result.status)

    with open_charge(runtime, store_id, payment_id) as (transaction, charge):
        record_cancel_outcome(transaction, charge, outcome)
