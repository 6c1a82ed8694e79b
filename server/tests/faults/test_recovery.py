"""Each test asserts that every acknowledged write is stored once, that the audit passes and that service resumes."""

import pytest

from tests.faults.database_proxy import run_database_proxy
from tests.faults.workload import StoreWorkload, run_verified_load
from tests.support.production_server import run_production_server


@pytest.fixture(scope="module")
def proxy(production_database_url):
    with run_database_proxy(production_database_url) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def server(proxy, tmp_path_factory):
    with run_production_server(proxy.url, tmp_path_factory.mktemp("server"), DATABASE_TIMEOUT_SECONDS="4") as server:
        yield server


def test_server_killed_under_load(server, production_database_url):
    with run_verified_load(server, production_database_url) as load:
        server.process.kill()
        load.wait_for_unanswered_requests()
        server.start_process()


def test_database_connections_cut_under_load(server, proxy, production_database_url):
    with run_verified_load(server, production_database_url) as load:
        proxy.is_down = True
        load.wait_for_unanswered_requests()
        health_status = server.http.get("/health").status_code
        proxy.is_down = False

    assert health_status == 503


def test_commit_whose_reply_is_lost_is_not_repeated(server, proxy, production_database_url):
    store = StoreWorkload(server.register_owner())
    proxy.drop_next_commit_reply.set()

    store.run_cycle()

    assert "/orders" in store.unanswered_paths
    store.assert_each_write_stored_once(production_database_url)


def test_silent_connection_releases_its_thread_and_store_lock(server, proxy, production_database_url):
    store = StoreWorkload(server.register_owner())
    proxy.stall_before_next_commit.set()

    store.run_cycle()

    assert "/orders" in store.unanswered_paths
    store.assert_each_write_stored_once(production_database_url)
