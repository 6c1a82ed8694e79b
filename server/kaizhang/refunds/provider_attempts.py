"""Sends a refund's parts to their providers. No transaction is open during a provider call."""

from datetime import timedelta
from uuid import UUID

from kaizhang.access.transactions import StoreTransaction, open_store_transaction
from kaizhang.orders.models import Payment
from kaizhang.orders.queries import load_order
from kaizhang.payments.models import get_trade
from kaizhang.payments.provider import PaymentErrorCode, RefundRequest, RefundResult
from kaizhang.payments.provider import RefundStatus as ProviderRefundStatus
from kaizhang.payments.provider_lookup import get_payment_provider
from kaizhang.payments.provider_refunds import resume_refund
from kaizhang.refunds.lifecycle import resolve_refund
from kaizhang.refunds.models import RefundPart, RefundStatus
from kaizhang.refunds.queries import load_refund
from kaizhang.runtime import Runtime

# Longer than a query and a refund call together. A claim expires, so the parts of a process that died pass to another.
CLAIM_DURATION = timedelta(seconds=60)
# Alipay answers a refund query reliably only 10 s after the refund.
MIN_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 600


def attempt_refund_part(runtime: Runtime, store_id: UUID, part_id: UUID) -> None:
    """Claim the part, call its provider and record the answer. Does nothing while another attempt holds the claim."""
    with open_store_transaction(runtime, store_id) as transaction:
        part = transaction.get_row(RefundPart, part_id)
        if part.next_attempt_at is None or (part.attempt_count and part.next_attempt_at > transaction.now):
            return
        part.attempt_count += 1
        part.next_attempt_at = transaction.now + CLAIM_DURATION
        payment = transaction.get_row(Payment, part.payment_id)
        provider = get_payment_provider(runtime, transaction, payment)

    # Every attempt has the same refund number, so the provider refunds once.
    request = RefundRequest(get_trade(payment), part.id.hex.upper(), part.amount_cents)
    result = provider.refund_charge(request) if part.attempt_count == 1 else resume_refund(provider, request)

    with open_store_transaction(runtime, store_id) as transaction:
        _record_result(transaction, part_id, result)


def _record_result(transaction: StoreTransaction, part_id: UUID, result: RefundResult) -> None:
    part = transaction.get_row(RefundPart, part_id)
    if part.status is not RefundStatus.PENDING:
        return
    transaction.publish("orders", "payments")
    if result.status is ProviderRefundStatus.SUCCEEDED:
        part.status, part.error_code = RefundStatus.SUCCEEDED, None
    elif result.status is ProviderRefundStatus.FAILED:
        part.status, part.error_code = RefundStatus.FAILED, result.error_code or PaymentErrorCode.REFUND_REJECTED
    else:
        delay_seconds = min(MIN_RETRY_DELAY_SECONDS * part.attempt_count, MAX_RETRY_DELAY_SECONDS)
        part.next_attempt_at = transaction.now + timedelta(seconds=delay_seconds)
        part.error_code = result.error_code
        return

    part.next_attempt_at = None
    refund = load_refund(transaction, part.refund_id)
    resolve_refund(transaction, load_order(transaction, refund.order_id), refund)
