from collections.abc import Collection
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select

from kaizhang.orders.models import Payment
from kaizhang.payments.models import ProviderCharge
from kaizhang.payments.provider import ProviderMethod
from kaizhang.payments.provider_tasks import run_provider_jobs
from kaizhang.payments.reconciliation import open_charge, reconcile_payment
from kaizhang.runtime import Runtime
from kaizhang.scheduling import Job

BATCH_SIZE = 100
# A claim expires, so the charges of a process that died pass to another.
CLAIM_DURATION = timedelta(seconds=45)


def reconcile_due_payments(runtime: Runtime, methods: Collection[ProviderMethod] = tuple(ProviderMethod)) -> None:
    statement = (
        select(ProviderCharge.store_id, ProviderCharge.payment_id)
        .join(ProviderCharge.payment)
        .where(ProviderCharge.next_check_at <= runtime.services.clock.now(), Payment.method.in_(methods))
        .order_by(ProviderCharge.next_check_at)
        .limit(BATCH_SIZE)
    )
    with runtime.session_factory() as session:
        due_charges = session.execute(statement).all()
    run_provider_jobs(
        partial(_claim_and_reconcile, runtime, store_id, payment_id) for store_id, payment_id in due_charges
    )


def _claim_and_reconcile(runtime: Runtime, store_id: UUID, payment_id: UUID) -> None:
    with open_charge(runtime, store_id, payment_id) as (transaction, charge):
        if charge.next_check_at is None or charge.next_check_at > transaction.now:
            return
        charge.next_check_at = transaction.now + CLAIM_DURATION
    reconcile_payment(runtime, store_id, payment_id)


# A run waits for its slowest call, so each provider has its own job and an outage delays no other provider.
JOBS = [Job(partial(reconcile_due_payments, methods=[method]), interval_seconds=2) for method in ProviderMethod]
