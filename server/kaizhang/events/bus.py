"""Tells a store's connected phones which topics changed."""

import asyncio
import threading
from collections.abc import AsyncIterator, Collection, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Literal
from uuid import UUID

Topic = Literal["store", "staff", "catalog", "marketing", "members", "orders", "payments", "reports", "shifts"]


class Subscription:
    """The topics that one connection has yet to send. Repeats merge, so a slow phone needs no growing queue."""

    def __init__(self) -> None:
        self._loop = asyncio.get_running_loop()
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Collection[Topic]) -> None:
        """May be called from any thread."""
        self._loop.call_soon_threadsafe(self._merge_topics, topics)

    async def take_topics(self) -> set[Topic]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics

    def _merge_topics(self, topics: Collection[Topic]) -> None:
        self._topics.update(topics)
        self._has_topics.set()


class EventBus:
    """Delivers events within this process."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[None]:
        """Held open for the life of the application. Delivery within one process needs no connection."""
        yield

    def publish(self, store_id: UUID, topics: Collection[Topic]) -> None:
        self.deliver(store_id, topics)

    def deliver(self, store_id: UUID, topics: Collection[Topic]) -> None:
        with self._lock:
            for subscription in self._subscriptions.get(store_id, ()):
                subscription.add_topics(topics)

    @contextmanager
    def subscribe(self, store_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        with self._lock:
            self._subscriptions.setdefault(store_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            with self._lock:
                self._subscriptions[store_id].remove(subscription)
                if not self._subscriptions[store_id]:
                    del self._subscriptions[store_id]
