"""A loopback TCP proxy in front of the test database, which loses connections the way a network does."""

import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

from sqlalchemy import make_url

BUFFER_BYTES = 65536
POLL_INTERVAL_SECONDS = 0.02


class DatabaseProxy(ThreadingTCPServer):
    request_queue_size = 64

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        url = make_url(database_url)
        self.database_address = (url.host, url.port or 3306)
        # The proxy must read the statements to recognize a commit.
        proxy_url = url.set(host="127.0.0.1", port=self.server_address[1]).update_query_dict({"ssl_disabled": "true"})
        self.url = proxy_url.render_as_string(hide_password=False)
        self.is_down = False
        self.stall_before_next_commit = Event()
        self.drop_next_commit_reply = Event()


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.database_address) as database:
            while not self.server.is_down and self.forward_available_bytes(database):
                pass

    def forward_available_bytes(self, database):
        """Return whether the connection stays open."""
        for source in select.select([self.request, database], [], [], POLL_INTERVAL_SECONDS)[0]:
            content = source.recv(BUFFER_BYTES)
            if not content:
                return False
            is_commit = source is self.request and content.endswith(b"\x03COMMIT")
            if is_commit and take_flag(self.server.stall_before_next_commit):
                self.wait_until_closed(database)
                return False
            (database if source is self.request else self.request).sendall(content)
            if is_commit and take_flag(self.server.drop_next_commit_reply):
                database.recv(BUFFER_BYTES)
                return False
        return True

    def wait_until_closed(self, database):
        """Forward nothing, not even a close, as when a machine loses power. Each end must time out by itself."""
        open_sockets = [self.request, database]
        while open_sockets and not self.server.is_down:
            for source in select.select(open_sockets, [], [], POLL_INTERVAL_SECONDS)[0]:
                with suppress(OSError):
                    if source.recv(BUFFER_BYTES):
                        continue
                open_sockets.remove(source)


def take_flag(flag):
    was_set = flag.is_set()
    flag.clear()
    return was_set


@contextmanager
def run_database_proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        Thread(target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.is_down = True
            proxy.shutdown()
