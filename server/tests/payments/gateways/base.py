"""What both fake gateways share: a loopback HTTP server, the trades, and ways to script or delay a call."""

import threading
from collections import defaultdict, deque
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from tests.payments.gateways.rsa_keys import get_key_pair

BARRIER_TIMEOUT_SECONDS = 30


@dataclass
class GatewayTrade:
    amount_cents: int
    # "paying", "paid", "closed", or "returned" for a paid trade that was cancelled.
    state: str
    refunds: dict[str, int] = field(default_factory=dict)


class Barrier:
    """Blocks one gateway call until the test releases it."""

    def __init__(self):
        self._reached = threading.Event()
        self._released = threading.Event()

    def block_call(self):
        self._reached.set()
        self._released.wait(BARRIER_TIMEOUT_SECONDS)

    def wait_until_reached(self):
        assert self._reached.wait(BARRIER_TIMEOUT_SECONDS), "the gateway did not receive the call"

    def release_call(self):
        self._released.set()


class FakeGateway:
    """Operations are "charge", "query", "cancel", "refund" and "query_refund"."""

    def __init__(self):
        self.port = None
        self.merchant_keys = get_key_pair("merchant")
        self.signing_keys = get_key_pair("provider")
        self.new_trade_state = "paid"
        self.trades = {}
        self.calls = []
        self._scripted_replies = defaultdict(deque)
        self._barriers = {}

    @property
    def operations(self):
        return [operation for operation, _ in self.calls]

    @property
    def retained_cents(self):
        """What the merchant holds after cancels and refunds."""
        paid_trades = [trade for trade in self.trades.values() if trade.state == "paid"]
        return sum(trade.amount_cents - sum(trade.refunds.values()) for trade in paid_trades)

    def script_reply(self, operation, reply, *, is_processed=False):
        """Answer the next `operation` with `reply`. It changes the trades only if `is_processed`."""
        self._scripted_replies[operation].append((reply, is_processed))

    def delay_request(self, operation):
        return self._barriers.setdefault((operation, "request"), Barrier())

    def delay_reply(self, operation):
        return self._barriers.setdefault((operation, "reply"), Barrier())

    def enter_password(self):
        for trade in self.trades.values():
            if trade.state == "paying":
                trade.state = "paid"

    def dispatch_call(self, operation, parameters):
        self.calls.append((operation, parameters))
        self._block_at_barrier(operation, "request")
        scripted = self._scripted_replies[operation]
        scripted_reply, is_processed = scripted.popleft() if scripted else (None, True)
        reply = getattr(self, f"handle_{operation}")(parameters) if is_processed else None
        self._block_at_barrier(operation, "reply")
        return scripted_reply or reply

    def handle_request(self, method, target, headers, body):
        """Return the HTTP status, headers and body text."""
        raise NotImplementedError

    @contextmanager
    def serve_requests(self):
        server = ThreadingHTTPServer(("127.0.0.1", 0), GatewayRequestHandler)
        server.gateway = self
        self.port = server.server_port
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield self
        finally:
            server.shutdown()
            server.server_close()

    def _block_at_barrier(self, operation, phase):
        if barrier := self._barriers.pop((operation, phase), None):
            barrier.block_call()


class GatewayRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        status, headers, text = self.server.gateway.handle_request(self.command, self.path, self.headers, body)
        # The caller may have timed out or been killed while its call was blocked.
        with suppress(ConnectionError):
            self.send_response(status)
            for name, value in {**headers, "Content-Length": len(text.encode())}.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(text.encode())

    def do_GET(self):
        self.do_POST()

    def log_message(self, *arguments):
        """Keep the access log out of the test output."""
