"""Handlers that call a provider are async, so they hold no shared thread or store semaphore while it answers."""

from collections.abc import Callable
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from kaizhang.access.dependencies import ReadAccess, StoreAccess, WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.core.paging import PageQuery
from kaizhang.orders.models import Payment
from kaizhang.orders.schemas import PaymentOutput
from kaizhang.payments import accounts_router, charging, owner_review
from kaizhang.payments.cancellation import request_cancel
from kaizhang.payments.provider_tasks import run_provider_task
from kaizhang.payments.reconciliation import reconcile_payment
from kaizhang.payments.schemas import PaymentClosureInput, PaymentInput, UnresolvedPaymentPage

router = APIRouter(tags=["payments"])


@router.post("/orders/{order_id}/payments", status_code=201)
async def create_payment(order_id: UUID, body: PaymentInput, access: ReadAccess) -> PaymentOutput:
    def add_payment() -> tuple[Payment, charging.UnsentCharge | None]:
        with access.write() as transaction:
            return charging.add_payment(access.runtime, transaction, order_id, body)

    payment, unsent_charge = await access.run_queued(add_payment)
    if unsent_charge is None:
        return PaymentOutput.model_validate(payment)
    return await _run_and_reload(access, payment, partial(charging.send_charge, access.runtime, payment, unsent_charge))


@router.get("/payments/unresolved")
def list_unresolved_payments(query: Annotated[PageQuery, Query()], access: ReadAccess) -> UnresolvedPaymentPage:
    """Payments that the provider has not resolved in 10 minutes."""
    with access.read(OWNER) as transaction:
        payments, next_cursor = owner_review.list_unresolved_payments(transaction, query)
        return UnresolvedPaymentPage(items=list(map(PaymentOutput.model_validate, payments)), next_cursor=next_cursor)


@router.get("/payments/{payment_id}")
async def get_payment(payment_id: UUID, access: ReadAccess) -> PaymentOutput:
    """Asks the provider about an unresolved payment first, and cancels one that is 60 s old."""
    return await _reconcile_if_unresolved(access, await run_in_threadpool(_load_payment, access, payment_id))


@router.post("/payments/{payment_id}/cancel")
async def cancel_payment(payment_id: UUID, access: ReadAccess) -> PaymentOutput:
    """A payment that has already succeeded or failed is returned unchanged."""

    def store_decision() -> Payment:
        with access.write() as transaction:
            payment = transaction.get_row(Payment, payment_id)
            request_cancel(transaction, payment)
            return payment

    return await _reconcile_if_unresolved(access, await access.run_queued(store_decision))


@router.post("/payments/{payment_id}/close")
def close_payment(payment_id: UUID, body: PaymentClosureInput, access: WriteAccess) -> PaymentOutput:
    with access.write(OWNER) as transaction:
        payment = transaction.get_row(Payment, payment_id)
        owner_review.close_payment(transaction, payment, body.reason)
        return PaymentOutput.model_validate(payment)


router.include_router(accounts_router.router)


def _load_payment(access: StoreAccess, payment_id: UUID) -> Payment:
    with access.read() as transaction:
        return transaction.get_row(Payment, payment_id)


async def _reconcile_if_unresolved(access: StoreAccess, payment: Payment) -> PaymentOutput:
    if not payment.is_unresolved:
        return PaymentOutput.model_validate(payment)
    task = partial(reconcile_payment, access.runtime, access.store_id, payment.id)
    return await _run_and_reload(access, payment, task)


async def _run_and_reload(access: StoreAccess, payment: Payment, task: Callable[[], None]) -> PaymentOutput:
    await run_provider_task(payment.method, task)
    return PaymentOutput.model_validate(await run_in_threadpool(_load_payment, access, payment.id))
