import logging
from collections.abc import Collection
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select

from kaizhang.access.transactions import open_store_transaction
from kaizhang.core.errors import NotFoundError
from kaizhang.orders.models import Order, OrderStatus, Payment, PaymentStatus
from kaizhang.orders.queries import load_order
from kaizhang.payments.provider import ProviderMethod
from kaizhang.payments.provider_tasks import run_provider_jobs
from kaizhang.refunds.cancellation import fail_order
from kaizhang.refunds.models import RefundPart
from kaizhang.refunds.provider_attempts import attempt_refund_part
from kaizhang.runtime import Runtime
from kaizhang.scheduling import Job

logger = logging.getLogger(__name__)

BATCH_SIZE = 500
ABANDONMENT_TIMEOUT = timedelta(minutes=15)


def resume_pending_refunds(runtime: Runtime, methods: Collection[ProviderMethod] = tuple(ProviderMethod)) -> None:
    statement = (
        select(RefundPart.store_id, RefundPart.id)
        .where(RefundPart.next_attempt_at <= runtime.services.clock.now(), RefundPart.method.in_(methods))
        .order_by(RefundPart.next_attempt_at)
        .limit(BATCH_SIZE)
    )
    with runtime.session_factory() as session:
        due_parts = session.execute(statement).all()
    run_provider_jobs(partial(attempt_refund_part, runtime, store_id, part_id) for store_id, part_id in due_parts)


def cancel_abandoned_orders(runtime: Runtime) -> None:
    """Cancel the orders that are still pending after 15 minutes and have no succeeded or unresolved payment."""
    statement = select(Order.store_id, Order.id).where(
        Order.status == OrderStatus.PENDING,
        Order.created_at <= runtime.services.clock.now() - ABANDONMENT_TIMEOUT,
        ~Order.payments.any(Payment.status != PaymentStatus.FAILED),
    )
    with runtime.session_factory() as session:
        abandoned_orders = session.execute(statement.limit(BATCH_SIZE)).all()
    for store_id, order_id in abandoned_orders:
        try:
            _cancel_if_abandoned(runtime, store_id, order_id)
        except NotFoundError:
            logger.info("Store %s was deleted before its order %s was cancelled", store_id, order_id)


def _cancel_if_abandoned(runtime: Runtime, store_id: UUID, order_id: UUID) -> None:
    # A payment, or the same job in another process, may have come between the query and the lock.
    with open_store_transaction(runtime, store_id) as transaction:
        order = load_order(transaction, order_id)
        if order.status is OrderStatus.PENDING and all(each.status is PaymentStatus.FAILED for each in order.payments):
            fail_order(transaction, order)


JOBS = [
    *(Job(partial(resume_pending_refunds, methods=[method]), interval_seconds=5) for method in ProviderMethod),
    Job(cancel_abandoned_orders, interval_seconds=60),
]
