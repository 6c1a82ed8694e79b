"""The rules that a payment of any method must meet."""

from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.errors import InvalidInputError
from kaizhang.core.models import generate_id
from kaizhang.orders.errors import (
    ExternalPaymentsDisabledError,
    OrderNotPendingError,
    PaymentExceedsDueError,
    PaymentMethodNotAllowedError,
    SecondPaymentBelowDueError,
)
from kaizhang.orders.models import Order, OrderStatus, Payment, PaymentMethod, PaymentStatus


def create_payment(transaction: StaffTransaction, order: Order, method: PaymentMethod, amount_cents: int) -> Payment:
    """Add a pending payment to `order`, or raise if the order cannot take it."""
    if order.status is not OrderStatus.PENDING:
        raise OrderNotPendingError(order.id, order.status)
    _check_method(transaction, order, method)
    _check_amount(order, amount_cents)

    payment = Payment(
        id=generate_id(),
        store_id=order.store_id,
        order_id=order.id,
        staff_id=transaction.staff.id,
        method=method,
        status=PaymentStatus.PENDING,
        amount_cents=amount_cents,
        created_at=transaction.now,
    )
    order.payments.append(payment)
    transaction.publish("orders", "payments")
    return payment


def _check_method(transaction: StaffTransaction, order: Order, method: PaymentMethod) -> None:
    if method.needs_member and not order.kind.is_revenue:
        raise PaymentMethodNotAllowedError(method, order.kind)
    if method is PaymentMethod.EXTERNAL and not transaction.store.external_payments_enabled:
        raise ExternalPaymentsDisabledError


def _check_amount(order: Order, amount_cents: int) -> None:
    due_cents = order.due_cents
    if amount_cents == 0:
        raise InvalidInputError("A payment's amountCents must be greater than 0")
    if amount_cents > due_cents:
        raise PaymentExceedsDueError(amount_cents, due_cents)
    is_second_payment = due_cents < order.total_cents
    if is_second_payment and amount_cents < due_cents:
        raise SecondPaymentBelowDueError(amount_cents, due_cents)
