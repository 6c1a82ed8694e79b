"""Tills that write without pause while a test causes a fault. Like the app, they repeat only unanswered requests."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from threading import Event

import httpx2

from kaizhang.audit.stores import audit_store
from kaizhang.core.database import create_database_engine
from tests.support import orders
from tests.support.api_client import generate_client_ref, read_body
from tests.support.catalog import create_product, get_stock
from tests.support.members import create_member, get_member

TILLS_PER_STORE = 3
INITIAL_STOCK = 50_000
RECOVERY_TIMEOUT_SECONDS = 120
RETRY_INTERVAL_SECONDS = 0.05


class StoreWorkload:
    def __init__(self, owner):
        self.owner = owner
        self.product = create_product(owner, 300, stock=str(INITIAL_STOCK))
        self.member = create_member(owner)
        self.acknowledged_order_ids = []
        self.unanswered_paths = []

    @property
    def cycle_count(self):
        return len(self.acknowledged_order_ids) // 3

    def run_till(self, stop_requested):
        while not stop_requested.is_set():
            self.run_cycle()

    def run_cycle(self):
        """Adds 700 fen to the balance and 1 point, and takes 2 units from the stock."""
        member_line, queued_line = orders.build_line(self.product), orders.build_line(self.product, "2")
        self.create_order(kind="topup", member=self.member, amountCents=1000, paid={"cash": 1000})
        self.create_order(member_line, member=self.member, paid={"stored_value": 300})
        sale = self.create_order(queued_line, soldAt=datetime.now(UTC).isoformat())
        self.send_write(f"/orders/{sale['id']}/refunds", {"lines": [orders.select_line(sale, 0)], "restock": True})
        self.send_write(f"/members/{self.member['id']}/points-adjustments", {"pointsDelta": 1, "reason": "补发"})

    def create_order(self, *lines, **fields):
        order = self.send_write("/orders", orders.build_order(*lines, **fields))
        self.acknowledged_order_ids.append(order["id"])
        return order

    def send_write(self, path, fields):
        body = {"clientRef": generate_client_ref(), **fields}
        deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            with suppress(httpx2.TransportError):
                response = self.owner.request("POST", path, body)
                if response.status_code != 503:
                    return read_body(response)
            self.unanswered_paths.append(path)
            time.sleep(RETRY_INTERVAL_SECONDS)
        raise TimeoutError(f"POST {path} was not answered within {RECOVERY_TIMEOUT_SECONDS} s")

    def list_stored_order_ids(self):
        page = self.owner.get("/orders", limit=200)
        items = page["items"]
        while page["nextCursor"]:
            page = self.owner.get("/orders", limit=200, cursor=page["nextCursor"])
            items += page["items"]
        return [order["id"] for order in items]

    def assert_each_write_stored_once(self, database_url):
        member = get_member(self.owner, self.member)
        assert sorted(self.list_stored_order_ids()) == sorted(self.acknowledged_order_ids)
        assert (member["balanceCents"], member["points"]) == (700 * self.cycle_count, self.cycle_count)
        assert get_stock(self.owner, self.product) == str(INITIAL_STOCK - 2 * self.cycle_count)
        engine = create_database_engine(database_url)
        assert audit_store(engine, self.owner.store_id) == []
        engine.dispose()


class Load:
    """Two stores, with several tills each."""

    def __init__(self, server):
        self.stores = [StoreWorkload(server.register_owner()) for _ in range(2)]
        self.tills = []

    def wait_for_writes(self, order_count=10):
        self._wait_for_growth([store.acknowledged_order_ids for store in self.stores], order_count)

    def wait_for_unanswered_requests(self):
        self._wait_for_growth([store.unanswered_paths for store in self.stores], TILLS_PER_STORE)

    def _wait_for_growth(self, lists, item_count):
        targets = [len(items) + item_count for items in lists]
        deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
        while any(len(items) < target for items, target in zip(lists, targets, strict=True)):
            assert not any(till.done() for till in self.tills), "A till stopped with an error"
            assert time.monotonic() < deadline, f"No progress within {RECOVERY_TIMEOUT_SECONDS} s"
            time.sleep(RETRY_INTERVAL_SECONDS)


@contextmanager
def run_verified_load(server, database_url):
    """Yield once the tills write. On exit, assert that they write again and that each write is stored once."""
    load, stop_requested = Load(server), Event()
    with ThreadPoolExecutor(TILLS_PER_STORE * len(load.stores)) as executor:
        load.tills = [executor.submit(store.run_till, stop_requested) for store in load.stores * TILLS_PER_STORE]
        try:
            load.wait_for_writes()
            yield load
            load.wait_for_writes()
        finally:
            stop_requested.set()
            for till in load.tills:
                till.result()
    for store in load.stores:
        store.assert_each_write_stored_once(database_url)
