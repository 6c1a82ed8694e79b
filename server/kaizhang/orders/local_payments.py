"""Payments that need no provider, and so succeed or are refused within one transaction."""

from kaizhang.access.transactions import StaffTransaction
from kaizhang.members.ledger import append_entry, spend_balance
from kaizhang.members.models import LedgerEntryType
from kaizhang.orders.completion import record_payment_success
from kaizhang.orders.input_schemas import PaymentAmountInput
from kaizhang.orders.models import Order, Payment, PaymentMethod
from kaizhang.orders.payment_rules import create_payment


def pay_locally(transaction: StaffTransaction, order: Order, body: PaymentAmountInput) -> Payment:
    """Take a cash, stored-value, on-account or external payment, and complete `order` if that covers it."""
    payment = create_payment(transaction, order, body.method, body.amount_cents)
    if payment.method is PaymentMethod.CASH:
        payment.received_cents = body.received_cents or payment.amount_cents
    elif payment.method is PaymentMethod.STORED_VALUE:
        payment.bonus_cents = spend_balance(transaction, order.get_member(), payment.amount_cents, order.id)
    elif payment.method is PaymentMethod.ON_ACCOUNT:
        append_entry(
            transaction,
            order.get_member(),
            LedgerEntryType.DEBT,
            debt_delta_cents=payment.amount_cents,
            order_id=order.id,
        )
    record_payment_success(transaction, order, payment)
    return payment
