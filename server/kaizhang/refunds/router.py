"""Handlers that call a provider are async, so they hold no shared thread or store semaphore while it answers."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from kaizhang.access.dependencies import ReadAccess, StoreAccess
from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.paging import PageQuery
from kaizhang.orders.models import Order
from kaizhang.orders.queries import load_order
from kaizhang.orders.schemas import OrderOutput, build_order_output
from kaizhang.payments.provider_tasks import run_provider_task
from kaizhang.payments.reconciliation import reconcile_payment
from kaizhang.refunds import cancellation, creation, queries
from kaizhang.refunds.models import Refund
from kaizhang.refunds.planning import plan_refund
from kaizhang.refunds.provider_attempts import attempt_refund_part
from kaizhang.refunds.schemas import (
    OrderRefundInput,
    PaymentRefundInput,
    RefundEffectsOutput,
    RefundOutput,
    RefundPage,
    RefundSelection,
)
from kaizhang.staff.models import Permission

router = APIRouter(tags=["orders"])


@router.post("/orders/{order_id}/refunds", status_code=201)
async def refund_order(order_id: UUID, body: OrderRefundInput, access: ReadAccess) -> RefundOutput:
    return await _run_refund(access, partial(creation.refund_order, access.runtime, order_id=order_id, body=body))


@router.post("/payments/{payment_id}/refund", status_code=201)
async def refund_payment(payment_id: UUID, body: PaymentRefundInput, access: ReadAccess) -> RefundOutput:
    return await _run_refund(access, partial(creation.refund_payment, access.runtime, payment_id=payment_id, body=body))


@router.post("/orders/{order_id}/refunds/preview")
def preview_refund(order_id: UUID, body: RefundSelection, access: ReadAccess) -> RefundEffectsOutput:
    """What this refund would do, or the error that would refuse it. Changes nothing."""
    with access.read(Permission.REFUND) as transaction:
        return RefundEffectsOutput.model_validate(plan_refund(transaction, load_order(transaction, order_id), body))


@router.get("/orders/{order_id}/refunds")
def list_order_refunds(order_id: UUID, query: Annotated[PageQuery, Query()], access: ReadAccess) -> RefundPage:
    """Oldest first, including pending and failed refunds."""
    with access.read() as transaction:
        refunds, next_cursor = queries.list_order_refunds(transaction, order_id, query)
        return RefundPage(items=list(map(RefundOutput.model_validate, refunds)), next_cursor=next_cursor)


@router.post("/orders/{order_id}/cancel")
async def cancel_order(order_id: UUID, access: ReadAccess) -> OrderOutput:
    """The order fails at once. A job completes any provider cancel or refund that has no answer yet."""

    def store_decision() -> tuple[Order, Refund | None]:
        with access.write() as transaction:
            order = load_order(transaction, order_id)
            return order, cancellation.cancel_order(access.runtime, transaction, order)

    def reload_order() -> OrderOutput:
        with access.read() as transaction:
            return build_order_output(load_order(transaction, order_id))

    order, refund = await access.run_queued(store_decision)
    cancel_attempts = [
        run_provider_task(payment.method, partial(reconcile_payment, access.runtime, access.store_id, payment.id))
        for payment in order.payments
        if payment.is_unresolved
    ]
    await asyncio.gather(*cancel_attempts, *(_build_refund_attempts(access, refund) if refund else []))
    return await run_in_threadpool(reload_order)


async def _run_refund(access: StoreAccess, create_refund: Callable[[StaffTransaction], Refund]) -> RefundOutput:
    def store_refund() -> Refund:
        with access.write(Permission.REFUND) as transaction:
            return create_refund(transaction)

    def reload_refund(refund_id: UUID) -> Refund:
        with access.read() as transaction:
            return queries.load_refund(transaction, refund_id)

    refund = await access.run_queued(store_refund)
    if attempts := _build_refund_attempts(access, refund):
        await asyncio.gather(*attempts)
        refund = await run_in_threadpool(reload_refund, refund.id)
    return RefundOutput.model_validate(refund)


def _build_refund_attempts(access: StoreAccess, refund: Refund) -> list[Awaitable[None]]:
    return [
        run_provider_task(part.method, partial(attempt_refund_part, access.runtime, access.store_id, part.id))
        for part in refund.parts
        if part.next_attempt_at
    ]
