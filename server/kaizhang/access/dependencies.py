"""What a handler takes to reach its store's data. Dependencies check the token and never query the database."""

import inspect
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from dataclasses import dataclass
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from kaizhang.access.tokens import TokenClaims, decode_token
from kaizhang.access.transactions import Requirement, StaffTransaction, StoreNotFoundError, open_store_transaction
from kaizhang.auth.errors import StoreSetupRequiredError
from kaizhang.auth.models import SignIn
from kaizhang.core.errors import NotSignedInError
from kaizhang.runtime import CurrentRuntime, Runtime
from kaizhang.staff.models import Staff

Result = TypeVar("Result")

SELECT_SIGNED_IN_STAFF = (
    select(Staff).join(SignIn).where(SignIn.id == bindparam("sign_in_id"), Staff.active_phone.is_not(None))
)


@dataclass(frozen=True)
class StoreAccess:
    runtime: Runtime
    store_id: UUID
    sign_in_id: UUID

    def read(self, requirement: Requirement | None = None) -> AbstractContextManager[StaffTransaction]:
        return self._open_transaction(requirement, lock=False)

    def write(self, requirement: Requirement | None = None) -> AbstractContextManager[StaffTransaction]:
        """Lock the store, then load the staff member. Commits on exit; make no network call inside."""
        return self._open_transaction(requirement, lock=True)

    async def check_requirement(self, requirement: Requirement) -> None:
        """Refuse the request of an async handler before it starts slow work outside a transaction."""

        def load_staff() -> None:
            with self.read() as transaction:
                transaction.require(requirement)

        await run_in_threadpool(load_staff)

    async def run_queued(self, write_step: Callable[[], Result]) -> Result:
        """Run one step of an async handler in a worker thread, holding the store's semaphore only for that step."""
        async with self.runtime.queue_write(self.store_id):
            return await run_in_threadpool(write_step)

    @contextmanager
    def _open_transaction(self, requirement: Requirement | None, *, lock: bool) -> Iterator[StaffTransaction]:
        try:
            with open_store_transaction(self.runtime, self.store_id, lock=lock) as base:
                staff = base.session.scalar(SELECT_SIGNED_IN_STAFF, {"sign_in_id": self.sign_in_id})
                if staff is None:
                    raise NotSignedInError("The token was revoked, or its staff member is deactivated")
                transaction = StaffTransaction(base.session, base.store, base.now, base.changed_topics, staff)
                if requirement is not None:
                    transaction.require(requirement)
                yield transaction
        except StoreNotFoundError as error:
            raise NotSignedInError("The token's store was deleted") from error


def create_store_access(runtime: Runtime, claims: TokenClaims) -> StoreAccess:
    if claims.store_id is None:
        raise StoreSetupRequiredError
    return StoreAccess(runtime, claims.store_id, claims.sign_in_id)


async def _get_token_claims(
    runtime: CurrentRuntime,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> TokenClaims:
    if credentials is None:
        raise NotSignedInError("The Authorization header has no bearer token")
    return decode_token(credentials.credentials, runtime.settings.accepted_token_secrets, runtime.services.clock.now())


CurrentClaims = Annotated[TokenClaims, Depends(_get_token_claims)]


async def _queue_store_read(
    request: Request, runtime: CurrentRuntime, claims: CurrentClaims
) -> AsyncIterator[StoreAccess]:
    access = create_store_access(runtime, claims)
    # An async handler may wait for a provider or a file, and holds no shared thread meanwhile.
    is_async = inspect.iscoroutinefunction(request.scope["endpoint"])
    async with nullcontext() if is_async else runtime.queue_read(access.store_id):
        yield access


# Holds the store's read semaphore until a synchronous handler returns. An async one wraps each write in `run_queued`.
ReadAccess = Annotated[StoreAccess, Depends(_queue_store_read, scope="function")]


async def _queue_store_write(runtime: CurrentRuntime, claims: CurrentClaims) -> AsyncIterator[StoreAccess]:
    access = create_store_access(runtime, claims)
    async with runtime.queue_write(access.store_id):
        yield access


# Holds the store's write semaphore until the handler returns.
WriteAccess = Annotated[StoreAccess, Depends(_queue_store_write, scope="function")]
