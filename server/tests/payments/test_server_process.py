"""What only a real server process shows: a kill during a charge, and the threads and semaphore that a charge holds."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from copy import copy
from datetime import timedelta

import httpx2
import pytest

from tests.payments.merchant import Merchant
from tests.support.payments import create_pending_order, get_stored_payment
from tests.support.server_process import run_server_process

RECOVERY_TIMEOUT_SECONDS = 30


@pytest.fixture
def run_server(owner, database_url, clock, wechat_gateway, alipay_gateway, tmp_path, without_earlier_charges):
    """Yield the process and the owner's client of it."""

    @contextmanager
    def run_process():
        environment = {
            "DATABASE_URL": database_url,
            "UPLOAD_DIRECTORY": str(tmp_path),
            "CURRENT_TIME": clock.now().isoformat(),
            "WECHAT_GATEWAY_PORT": str(wechat_gateway.port),
            "ALIPAY_GATEWAY_PORT": str(alipay_gateway.port),
        }
        with run_server_process(environment, ("-m", "tests.payments.gateway_server")) as (process, http):
            client = copy(owner)
            client.http = http
            yield process, client

    return run_process


def wait_until_resolved(client, payment):
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while get_stored_payment(client, payment)["status"] == "pending":
        assert time.monotonic() < deadline, f"payment {payment['id']} is pending after {RECOVERY_TIMEOUT_SECONDS} s"
        time.sleep(0.1)


def test_restart_settles_the_charges_of_a_killed_server(owner, clock, run_server, wechat_merchant, alipay_merchant):
    """The WeChat charge is debited and its reply lost. So is the Alipay one, but the clerk has cancelled it."""
    orders = [create_pending_order(owner) for _ in range(2)]
    gateways = [wechat_merchant.gateway, alipay_merchant.gateway]
    barriers = [gateway.delay_reply("charge") for gateway in gateways]
    barriers.append(alipay_merchant.gateway.delay_request("query"))

    with run_server() as (process, client), ThreadPoolExecutor() as executor:
        scans = [
            executor.submit(Merchant(client, each).scan_code, order)
            for each, order in zip(gateways, orders, strict=True)
        ]
        barriers[0].wait_until_reached()
        barriers[1].wait_until_reached()
        payments = [owner.get(f"/orders/{order['id']}")["payments"][0] for order in orders]
        executor.submit(client.post, f"/payments/{payments[1]['id']}/cancel")
        barriers[2].wait_until_reached()
        process.kill()
        process.wait()
        for barrier in barriers:
            barrier.release_call()
        assert all(isinstance(scan.exception(), httpx2.TransportError) for scan in scans)
    assert [gateway.retained_cents for gateway in gateways] == [1250, 1250]

    clock.advance(timedelta(minutes=5))
    with run_server():
        for payment in payments:
            wait_until_resolved(owner, payment)

    assert [owner.get(f"/orders/{order['id']}")["status"] for order in orders] == ["paid", "pending"]
    assert [gateway.retained_cents for gateway in gateways] == [1250, 0]
    assert [gateway.operations.count("charge") for gateway in gateways] == [1, 1]


def test_stalled_charges_do_not_block_a_cash_sale(run_server, wechat_merchant, wechat_gateway):
    """More charges than the store's semaphore and the connection pool have room for."""
    barriers = []

    with run_server() as (_, client), ThreadPoolExecutor(12) as executor:
        scans = []
        for _ in range(12):
            barriers.append(wechat_gateway.delay_reply("charge"))
            scans.append(executor.submit(Merchant(client, wechat_gateway).scan_code))
            barriers[-1].wait_until_reached()
        order = create_pending_order(client)
        cash = client.post(f"/orders/{order['id']}/payments", {"method": "cash", "amountCents": 1250})
        finished_scan_count = sum(scan.done() for scan in scans)
        for barrier in barriers:
            barrier.release_call()

    assert (cash["status"], finished_scan_count) == ("succeeded", 0)
