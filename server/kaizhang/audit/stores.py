from uuid import UUID

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from kaizhang.audit.days import audit_day, list_active_days
from kaizhang.audit.discrepancies import Discrepancy
from kaizhang.audit.running_totals import audit_running_totals
from kaizhang.stores.models import Store


def audit_store(engine: Engine, store_id: UUID) -> list[Discrepancy]:
    """Read one consistent snapshot. It takes no lock, so the store can keep selling."""
    with Session(engine.execution_options(isolation_level="REPEATABLE READ")) as session:
        # The rows of a deleted store are being removed.
        if session.scalar(select(Store.deleted_at).where(Store.id == store_id)):
            return []
        discrepancies = list(audit_running_totals(session, store_id))
        for day in list_active_days(session, store_id):
            discrepancies += audit_day(session, store_id, day)
            session.expunge_all()
        return discrepancies
