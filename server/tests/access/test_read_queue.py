import asyncio
import threading

import httpx2
from anyio import to_thread

from kaizhang.app import create_app
from kaizhang.order_search import listing
from tests.support.api_client import ApiClient

# More than the connections of the pool.
READ_COUNT = 15


def test_stalled_reads_of_one_store_leave_connections_for_another(runtime, owner, other_owner, monkeypatch):
    release = threading.Event()
    stalled_queries = []
    list_orders = listing.list_orders

    def list_orders_after_release(transaction, query):
        stalled_queries.append(query)
        release.wait(timeout=30)
        return list_orders(transaction, query)

    monkeypatch.setattr(listing, "list_orders", list_orders_after_release)
    # The shared application has no semaphores.
    app = create_app(runtime.settings, runtime.services)

    async def read_during_stall():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test") as http:

            def start_read(client, path):
                return asyncio.create_task(http.get(path, headers={"Authorization": f"Bearer {client.token}"}))

            reads = [start_read(owner, "/orders") for _ in range(READ_COUNT)]
            other_response = await start_read(other_owner, "/stores/current")
            stalled_count = len(stalled_queries)
            release.set()
            return other_response, stalled_count, await asyncio.gather(*reads)

    other_response, stalled_count, responses = asyncio.run(read_during_stall())
    app.state.runtime.engine.dispose()

    assert other_response.status_code == 200
    assert stalled_count <= 1
    assert {response.status_code for response in responses} == {200}


def test_requests_beyond_the_pool_size_wait_without_a_thread(http, runtime, monkeypatch):
    owners = [ApiClient.register(http, runtime) for _ in range(3)]
    has_stalled, release = threading.Event(), threading.Event()
    list_orders = listing.list_orders

    def list_orders_after_release(transaction, query):
        has_stalled.set()
        release.wait(timeout=30)
        return list_orders(transaction, query)

    monkeypatch.setattr(listing, "list_orders", list_orders_after_release)
    app = create_app(runtime.settings.model_copy(update={"database_pool_size": 1}), runtime.services)

    async def count_threads_during_stall():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test") as client:
            headers = [{"Authorization": f"Bearer {owner.token}"} for owner in owners]
            reads = asyncio.gather(*(client.get("/orders", headers=each) for each in headers))
            await asyncio.to_thread(has_stalled.wait, 30)
            thread_count = to_thread.current_default_thread_limiter().borrowed_tokens
            release.set()
            return thread_count, [response.status_code for response in await reads]

    result = asyncio.run(count_threads_during_stall())
    app.state.runtime.engine.dispose()

    assert result == (1, [200, 200, 200])
