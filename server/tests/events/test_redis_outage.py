import logging
import socket
from uuid import uuid4

from kaizhang.events import redis_bus


def test_events_do_not_accumulate_while_redis_is_unresponsive(monkeypatch, caplog):
    monkeypatch.setattr(redis_bus, "SOCKET_TIMEOUT_SECONDS", 0.1)
    monkeypatch.setattr(redis_bus, "MAX_QUEUE_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as silent_listener, caplog.at_level(logging.WARNING):
        bus = redis_bus.RedisEventBus(f"redis://127.0.0.1:{silent_listener.getsockname()[1]}")

        for _ in range(20):
            bus.publish(uuid4(), ["orders"])
        bus._sender.shutdown()

    assert len(caplog.records) < 10
