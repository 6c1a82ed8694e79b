from uuid import UUID

from kaizhang.access.idempotency import find_repeated_row, hash_request
from kaizhang.access.transactions import StaffTransaction
from kaizhang.orders.models import Order, Payment
from kaizhang.orders.queries import load_order
from kaizhang.payments.provider_lookup import get_payment_provider
from kaizhang.refunds.lifecycle import list_provider_parts, start_refund
from kaizhang.refunds.models import Refund
from kaizhang.refunds.planning import plan_refund
from kaizhang.refunds.queries import SELECT_REFUNDS
from kaizhang.refunds.schemas import OrderRefundInput, PaymentRefundInput, RefundSelection
from kaizhang.runtime import Runtime


def refund_order(runtime: Runtime, transaction: StaffTransaction, order_id: UUID, body: OrderRefundInput) -> Refund:
    return _refund_once(runtime, transaction, order_id, body, body.client_ref)


def refund_payment(
    runtime: Runtime, transaction: StaffTransaction, payment_id: UUID, body: PaymentRefundInput
) -> Refund:
    payment = transaction.get_row(Payment, payment_id)
    selection = RefundSelection(payment_id=payment.id, amount_cents=body.amount_cents)
    return _refund_once(runtime, transaction, payment.order_id, selection, body.client_ref)


def save_refund(runtime: Runtime, transaction: StaffTransaction, order: Order, refund: Refund) -> None:
    for part in list_provider_parts(refund):
        # Raises if the store no longer has the merchant account that took the payment.
        get_payment_provider(runtime, transaction, part.payment)
    start_refund(transaction, order, refund)


def _refund_once(
    runtime: Runtime, transaction: StaffTransaction, order_id: UUID, selection: RefundSelection, client_ref: UUID | None
) -> Refund:
    request_hash = hash_request(selection, order_id)
    if repeated_refund := find_repeated_row(transaction, SELECT_REFUNDS, client_ref, request_hash):
        return repeated_refund

    order = load_order(transaction, order_id)
    refund = plan_refund(transaction, order, selection)
    refund.client_ref, refund.request_hash = client_ref, request_hash
    save_refund(runtime, transaction, order, refund)
    return refund
