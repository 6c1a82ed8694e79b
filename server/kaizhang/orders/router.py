from uuid import UUID

from fastapi import APIRouter

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.orders import creation
from kaizhang.orders.attention import clear_review_flags, count_orders_needing_attention
from kaizhang.orders.input_schemas import OrderInput
from kaizhang.orders.queries import load_order
from kaizhang.orders.schemas import OrderAttentionOutput, OrderOutput, build_order_output

router = APIRouter(tags=["orders"])


@router.post("/orders", status_code=201)
async def create_order(body: OrderInput, access: ReadAccess) -> OrderOutput:
    # For a synchronous handler, FastAPI would take a worker thread a second time to validate the response.
    def write_order() -> OrderOutput:
        with access.write() as transaction:
            return build_order_output(creation.create_order(transaction, body))

    return await access.run_queued(write_order)


@router.get("/orders/attention")
def get_order_attention(access: ReadAccess) -> OrderAttentionOutput:
    """Count the pending orders and, for the owner, the queued sales that need review."""
    with access.read() as transaction:
        return count_orders_needing_attention(transaction)


@router.post("/orders/review")
def review_all_orders(access: WriteAccess) -> OrderAttentionOutput:
    """Clear `needsReview` on every order of the store."""
    with access.write(OWNER) as transaction:
        clear_review_flags(transaction)
        return count_orders_needing_attention(transaction)


@router.get("/orders/{order_id}")
def get_order(order_id: UUID, access: ReadAccess) -> OrderOutput:
    with access.read() as transaction:
        return build_order_output(load_order(transaction, order_id))


@router.post("/orders/{order_id}/review")
def review_order(order_id: UUID, access: WriteAccess) -> OrderOutput:
    """Clear the order's `needsReview`. Its `reviewReasons` stay as a record."""
    with access.write(OWNER) as transaction:
        order = load_order(transaction, order_id)
        order.needs_review = False
        transaction.publish("orders")
        return build_order_output(order)
