"""Adding a payment of any method to an order. A scan-to-pay charge is committed first, then sent exactly once."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from kaizhang.access.idempotency import find_repeated_row, hash_request
from kaizhang.access.transactions import StaffTransaction
from kaizhang.orders.local_payments import pay_locally
from kaizhang.orders.models import Order, Payment
from kaizhang.orders.payment_rules import create_payment
from kaizhang.orders.queries import load_order
from kaizhang.payments.models import ProviderCharge, get_trade
from kaizhang.payments.payment_codes import parse_payment_code
from kaizhang.payments.provider import ChargeRequest, PaymentErrorCode, PaymentProvider, ProviderMethod
from kaizhang.payments.provider_lookup import get_store_provider
from kaizhang.payments.reconciliation import open_charge
from kaizhang.payments.schemas import PaymentInput
from kaizhang.payments.timing import FIRST_CHECK_DELAY
from kaizhang.payments.trade_numbers import generate_order_number
from kaizhang.payments.transitions import record_charge_result
from kaizhang.runtime import Runtime


@dataclass(frozen=True)
class UnsentCharge:
    provider: PaymentProvider
    request: ChargeRequest


def add_payment(
    runtime: Runtime, transaction: StaffTransaction, order_id: UUID, body: PaymentInput
) -> tuple[Payment, UnsentCharge | None]:
    """Return the payment, and the charge to send after the commit. A repeated request has no charge to send."""
    request_hash = hash_request(body, order_id)
    if stored_payment := find_repeated_row(transaction, select(Payment), body.client_ref, request_hash):
        return stored_payment, None

    order = load_order(transaction, order_id)
    if body.method.needs_provider:
        payment, unsent_charge = _create_scan_payment(runtime, transaction, order, body)
    else:
        payment, unsent_charge = pay_locally(transaction, order, body), None
    payment.client_ref = body.client_ref
    payment.request_hash = request_hash
    transaction.session.flush()
    return payment, unsent_charge


def send_charge(runtime: Runtime, payment: Payment, unsent_charge: UnsentCharge) -> None:
    result = unsent_charge.provider.charge(unsent_charge.request)
    with open_charge(runtime, payment.store_id, payment.id) as (transaction, charge):
        record_charge_result(transaction, charge, result)


def _create_scan_payment(
    runtime: Runtime, transaction: StaffTransaction, order: Order, body: PaymentInput
) -> tuple[Payment, UnsentCharge]:
    method = ProviderMethod(body.method)
    payment_code = parse_payment_code(body.code, method)
    provider = get_store_provider(runtime, transaction, method)
    payment = create_payment(transaction, order, body.method, body.amount_cents)
    payment.provider_order_number = generate_order_number()
    payment.merchant_id = provider.merchant_id
    payment.error_code = PaymentErrorCode.RESULT_UNKNOWN
    store = transaction.store
    transaction.session.add(
        ProviderCharge(payment=payment, store_id=store.id, next_check_at=transaction.now + FIRST_CHECK_DELAY)
    )
    return payment, UnsentCharge(provider, ChargeRequest(get_trade(payment), payment_code, store.name, store.id.hex))
