"""Removes the rows and photos of deleted stores, a batch at a time."""

import logging
import shutil
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from kaizhang.auth.sign_ins import revoke_staff_sign_ins
from kaizhang.core.models import Base
from kaizhang.runtime import Runtime
from kaizhang.scheduling import Job
from kaizhang.staff.models import Staff
from kaizhang.stores.models import Store
from kaizhang.uploads.storage import get_store_directory

logger = logging.getLogger(__name__)

BATCH_ROW_COUNT = 20_000

SELECT_DELETED_STORE_IDS = select(Store.id).where(Store.deleted_at.is_not(None))


def purge_deleted_stores(runtime: Runtime) -> None:
    with runtime.session_factory() as session:
        store_ids = session.scalars(SELECT_DELETED_STORE_IDS).all()
    for store_id in store_ids:
        try:
            purge_store_batch(runtime, store_id)
        except Exception:
            logger.exception("Purging the deleted store %s failed and will be retried", store_id)


def purge_store_batch(runtime: Runtime, store_id: UUID) -> None:
    """Remove up to `BATCH_ROW_COUNT` rows and the photos. The store's own row stays until all of them are gone."""
    with runtime.session_factory.begin() as session:
        claim = SELECT_DELETED_STORE_IDS.where(Store.id == store_id).with_for_update(skip_locked=True)
        if session.scalar(claim) is None:
            return
        deleted_row_count = _delete_rows(session, store_id)

    photo_directory = get_store_directory(runtime.settings.upload_directory, store_id)
    if photo_directory.exists():
        shutil.rmtree(photo_directory)
    if deleted_row_count < BATCH_ROW_COUNT:
        with runtime.session_factory.begin() as session:
            session.execute(delete(Store).where(Store.id == store_id))


def _delete_rows(session: Session, store_id: UUID) -> int:
    # A sign-in that raced with the deletion would still refer to its staff member.
    for staff_id in session.scalars(select(Staff.id).where(Staff.store_id == store_id)).all():
        revoke_staff_sign_ins(session, staff_id)
    row_count = 0
    for table in reversed(Base.metadata.sorted_tables):
        if "store_id" in table.columns and row_count < BATCH_ROW_COUNT:
            statement = delete(table).where(table.c.store_id == store_id)
            limited_statement = statement.with_dialect_options(mysql_limit=BATCH_ROW_COUNT - row_count)
            row_count += session.connection().execute(limited_statement).rowcount
    return row_count


JOBS = [Job(purge_deleted_stores, interval_seconds=5)]
