"""Carries events between server processes through Redis."""

import asyncio
import json
import logging
import time
from collections.abc import AsyncIterator, Collection
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager, suppress
from uuid import UUID, uuid4

import redis
import redis.asyncio

from kaizhang.events.bus import EventBus, Topic

logger = logging.getLogger(__name__)

CHANNEL = "kaizhang:events"
SOCKET_TIMEOUT_SECONDS = 1
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 30
# Each send to an unresponsive Redis lasts until its timeout, so the queue would otherwise grow for the whole outage.
MAX_QUEUE_SECONDS = 2


class RedisEventBus(EventBus):
    """An event is only a hint to refetch, so a Redis outage drops events and never fails or delays a write."""

    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._redis_url = redis_url
        self._origin = uuid4().hex
        self._client = redis.Redis.from_url(
            redis_url, socket_timeout=SOCKET_TIMEOUT_SECONDS, socket_connect_timeout=SOCKET_TIMEOUT_SECONDS
        )
        self._sender = ThreadPoolExecutor(max_workers=1, thread_name_prefix="redis-events")

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[None]:
        receiver = asyncio.create_task(self._receive_forever())
        try:
            yield
        finally:
            self._sender.shutdown(cancel_futures=True)
            receiver.cancel()
            with suppress(asyncio.CancelledError):
                await receiver

    def publish(self, store_id: UUID, topics: Collection[Topic]) -> None:
        self.deliver(store_id, topics)
        message = json.dumps({"origin": self._origin, "storeId": store_id.hex, "topics": list(topics)})
        self._sender.submit(self._send_message, message, time.monotonic() + MAX_QUEUE_SECONDS)

    def _send_message(self, message: str, deadline: float) -> None:
        if time.monotonic() > deadline:
            return
        try:
            self._client.publish(CHANNEL, message)
        except redis.RedisError as error:
            logger.warning("Event not published to Redis: %s", error)

    async def _receive_forever(self) -> None:
        while True:
            try:
                await self._receive_messages()
            except redis.RedisError as error:
                logger.warning("Redis subscription lost: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_messages(self) -> None:
        client = redis.asyncio.Redis.from_url(self._redis_url, health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS)
        async with client, client.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(CHANNEL)
            while True:
                message = await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                event = json.loads(message["data"]) if message else None
                if event and event["origin"] != self._origin:
                    self.deliver(UUID(event["storeId"]), event["topics"])


def create_event_bus(redis_url: str | None) -> EventBus:
    return RedisEventBus(redis_url) if redis_url else EventBus()
