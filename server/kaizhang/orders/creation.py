from kaizhang.access.idempotency import hash_request
from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.models import generate_id
from kaizhang.core.text import format_receipt_number
from kaizhang.members.lookup import get_member
from kaizhang.orders.completion import complete_order_if_paid
from kaizhang.orders.errors import PriceChangedError
from kaizhang.orders.input_schemas import OrderInput
from kaizhang.orders.local_payments import pay_locally
from kaizhang.orders.member_orders import prepare_member_order
from kaizhang.orders.models import Order, OrderKind, OrderStatus
from kaizhang.orders.queries import find_repeated_order
from kaizhang.orders.queued_sales import record_queued_sale
from kaizhang.orders.sales import prepare_sale
from kaizhang.orders.storage import insert_order


def create_order(transaction: StaffTransaction, body: OrderInput) -> Order:
    """Price an order and apply the payments sent with it, or return the order of a repeated `clientRef`."""
    request_hash = hash_request(body)
    if repeated_order := find_repeated_order(transaction, body.client_ref, request_hash):
        return repeated_order

    order = _build_order(transaction, body, request_hash)
    if body.sold_at:
        record_queued_sale(transaction, order, body, body.sold_at)
    else:
        _price_and_pay_order(transaction, order, body)
    insert_order(transaction, order)
    transaction.publish("orders")
    return order


def _build_order(transaction: StaffTransaction, body: OrderInput, request_hash: bytes) -> Order:
    return Order(
        id=generate_id(),
        store_id=transaction.store.id,
        client_ref=body.client_ref,
        request_hash=request_hash,
        number=format_receipt_number(body.client_ref),
        kind=body.kind,
        status=OrderStatus.PENDING,
        clerk=transaction.staff,
        clerk_id=transaction.staff.id,
        member=get_member(transaction, body.member_id) if body.member_id else None,
        member_id=body.member_id,
        table_no=body.table_no or None,
        licence_plate=body.licence_plate or None,
        points_per_yuan_thousandths=transaction.store.points_per_yuan_thousandths,
        created_at=transaction.now,
        sold_at=transaction.now,
        business_date=transaction.today,
        lines=[],
        payments=[],
    )


def _price_and_pay_order(transaction: StaffTransaction, order: Order, body: OrderInput) -> None:
    if order.kind is OrderKind.SALE:
        prepare_sale(transaction, order, body)
    else:
        prepare_member_order(transaction, order, body)
    if body.total_cents is not None and body.total_cents != order.total_cents:
        raise PriceChangedError(body.total_cents, order.total_cents)

    for payment_input in body.payments:
        # A total of 0 is paid without a payment, even if the client sends one of 0.
        if payment_input.amount_cents or order.total_cents:
            pay_locally(transaction, order, payment_input)
    complete_order_if_paid(transaction, order)
