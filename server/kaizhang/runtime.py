"""The services and connections of one server process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import Depends
from fastapi.requests import HTTPConnection

from kaizhang.auth.sms_gateway import SmsGateway
from kaizhang.core.clock import Clock
from kaizhang.core.database import create_database_engine, create_session_factory
from kaizhang.events.bus import EventBus
from kaizhang.mail.mailer import Mailer
from kaizhang.payments.provider import ProviderFactory
from kaizhang.settings import Settings

# One write holds the store lock while the next prepares. Any more would only occupy threads and connections.
CONCURRENT_WRITES_PER_STORE = 2
# Reads mostly compute, so a second one would add no throughput, and would double the GIL waits of other stores' sales.
CONCURRENT_READS_PER_STORE = 1


@dataclass(frozen=True)
class Services:
    """Everything outside the database that the server talks to. Each entry point supplies its own."""

    clock: Clock
    sms_gateway: SmsGateway
    payment_providers: ProviderFactory
    event_bus: EventBus
    # None when the operator has configured no SMTP server.
    mailer: Mailer | None


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_database_engine(
            settings.database_url, settings.database_pool_size, settings.database_timeout_seconds
        )
        self.session_factory = create_session_factory(self.engine)
        self._write_semaphores: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()
        self._read_semaphores: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()
        self._connection_semaphore = asyncio.Semaphore(settings.database_pool_size)

    def queue_write(self, store_id: UUID) -> AbstractAsyncContextManager[None]:
        """A busy store's writes wait here, holding no thread or connection that another store needs."""
        return self._queue(self._write_semaphores.setdefault(store_id, asyncio.Semaphore(CONCURRENT_WRITES_PER_STORE)))

    def queue_read(self, store_id: UUID) -> AbstractAsyncContextManager[None]:
        """Separate from the writes, so that a store's own reads cannot delay its sales either."""
        return self._queue(self._read_semaphores.setdefault(store_id, asyncio.Semaphore(CONCURRENT_READS_PER_STORE)))

    @asynccontextmanager
    async def _queue(self, store_semaphore: asyncio.Semaphore) -> AsyncIterator[None]:
        # Threads beyond the pool's size would only compete for the GIL, and be served out of order.
        async with store_semaphore, self._connection_semaphore:
            yield


async def _get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(_get_runtime)]
