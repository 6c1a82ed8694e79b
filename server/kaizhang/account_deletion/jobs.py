"""Removes the rows and photos of deleted stores, in transactions that are short whatever the store's size."""

import shutil
from uuid import UUID

from sqlalchemy import delete, select

from kaizhang.auth.models import SignIn
from kaizhang.core.models import Base
from kaizhang.runtime import Runtime
from kaizhang.scheduling import Job
from kaizhang.staff.models import Staff
from kaizhang.stores.models import Store
from kaizhang.uploads.storage import get_store_directory

BATCH_ROW_COUNT = 20_000

SELECT_DELETED_STORE_IDS = select(Store.id).where(Store.deleted_at.is_not(None))


def purge_store_batch(runtime: Runtime, store_id: UUID) -> None:
    """Remove the photos and up to `BATCH_ROW_COUNT` rows of a deleted store. Its own row goes last."""
    with runtime.session_factory.begin() as session:
        claim = SELECT_DELETED_STORE_IDS.where(Store.id == store_id).with_for_update(skip_locked=True)
        if session.scalar(claim) is None:
            return
        photo_directory = get_store_directory(runtime.settings.upload_directory, store_id)
        if photo_directory.exists():
            shutil.rmtree(photo_directory)

        # A sign-in that raced with the deletion would still refer to its staff member.
        session.execute(delete(SignIn).where(SignIn.staff_id.in_(select(Staff.id).where(Staff.store_id == store_id))))
        remaining_row_count = BATCH_ROW_COUNT
        for table in reversed(Base.metadata.sorted_tables):
            if "store_id" not in table.columns:
                continue
            statement = delete(table).where(table.c.store_id == store_id)
            result = session.connection().execute(statement.with_dialect_options(mysql_limit=remaining_row_count))
            remaining_row_count -= result.rowcount
            if remaining_row_count == 0:
                return
        session.execute(delete(Store).where(Store.id == store_id))


def purge_deleted_stores(runtime: Runtime) -> None:
    with runtime.session_factory() as session:
        store_id = session.scalar(SELECT_DELETED_STORE_IDS.order_by(Store.deleted_at).limit(1))
    if store_id:
        purge_store_batch(runtime, store_id)


JOBS = [Job(purge_deleted_stores, interval_seconds=5)]
