import json

import pytest
from websockets.sync.client import connect

from kaizhang.core.clock import SystemClock
from tests.support.api_client import ApiClient
from tests.support.server_process import find_free_port, run_listening_process, run_server_process

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
def clock():
    """The server processes check tokens against the system time."""
    return SystemClock()


@pytest.fixture
def environment(database_url):
    port = find_free_port()
    with run_listening_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""], port):
        yield {"DATABASE_URL": database_url, "REDIS_URL": f"redis://127.0.0.1:{port}"}


def test_event_crosses_server_processes(environment, runtime):
    with run_server_process(environment) as (_, listening_http), run_server_process(environment) as (_, writing_http):
        owner = ApiClient.register(writing_http, runtime)
        with connect(f"ws://127.0.0.1:{listening_http.base_url.port}/events", proxy=None) as socket:
            socket.send(json.dumps({"token": owner.token}))
            socket.recv(RECEIVE_TIMEOUT_SECONDS)

            owner.patch("/stores/current", {"name": "新店名"})

            assert json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS)) == {"topic": "store"}
