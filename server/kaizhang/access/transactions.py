"""Transactions on one store's data. Every write first locks the store's row, which serializes that store's writes."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from kaizhang.core.clock import get_business_date
from kaizhang.core.errors import NotFoundError, PermissionDeniedError
from kaizhang.core.models import Base
from kaizhang.events.bus import Topic
from kaizhang.runtime import Runtime
from kaizhang.staff.models import Permission, Role, Staff
from kaizhang.stores.models import Store

OWNER: Literal[Role.OWNER] = Role.OWNER
Requirement = Permission | Literal[Role.OWNER]

Row = TypeVar("Row", bound=Base)

SELECT_STORE = select(Store).where(Store.id == bindparam("store_id"), Store.deleted_at.is_(None))
LOCK_STORE = SELECT_STORE.with_for_update()


class StoreNotFoundError(NotFoundError):
    def __init__(self, store_id: UUID) -> None:
        super().__init__("Store", store_id)


@dataclass(frozen=True)
class StoreTransaction:
    session: Session
    store: Store
    now: datetime
    changed_topics: set[Topic]

    @property
    def today(self) -> date:
        return get_business_date(self.now)

    def publish(self, *topics: Topic) -> None:
        """Announce `topics` to the store's phones once the transaction has committed."""
        self.changed_topics.update(topics)

    def get_row(self, model: type[Row], row_id: UUID) -> Row:
        """Load a row of this store. Another store's id is not found."""
        row = self.session.get(model, row_id)
        if row is None or getattr(row, "store_id", None) != self.store.id:
            raise NotFoundError(model.__name__, row_id)
        return row


@dataclass(frozen=True)
class StaffTransaction(StoreTransaction):
    """A transaction on behalf of a signed-in staff member."""

    staff: Staff

    def require(self, requirement: Requirement) -> None:
        is_permitted = self.staff.is_owner if requirement is OWNER else self.staff.has_permission(requirement)
        if not is_permitted:
            raise PermissionDeniedError(
                f"Staff member {self.staff.id} lacks '{requirement}'", {"requirement": requirement}
            )


@contextmanager
def open_store_transaction(runtime: Runtime, store_id: UUID, *, lock: bool = True) -> Iterator[StoreTransaction]:
    """Commit on exit, or roll back on an exception. Jobs call this; handlers use `StoreAccess`."""
    with runtime.session_factory.begin() as session:
        store = session.scalar(LOCK_STORE if lock else SELECT_STORE, {"store_id": store_id})
        if store is None:
            raise StoreNotFoundError(store_id)
        transaction = StoreTransaction(session, store, runtime.services.clock.now(), set())
        yield transaction
    if transaction.changed_topics:
        runtime.services.event_bus.publish(store_id, transaction.changed_topics)
