"""Request ids and body size limits."""

import logging
import secrets
import time
from contextvars import ContextVar

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kaizhang.core.error_handlers import build_error_response
from kaizhang.core.errors import InternalError, TooLargeError
from kaizhang.core.units import MEGABYTE

logger = logging.getLogger("kaizhang.requests")
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")

MAX_JSON_BYTES = MEGABYTE
MAX_FILE_BYTES_BY_PATH_PREFIX = {"/uploads": 15 * MEGABYTE, "/imports/": 20 * MEGABYTE}
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class RequestIdMiddleware:
    """Gives each request an id for its log lines and its `X-Request-Id` header, and logs its result.

    It also answers an unexpected exception, because Starlette's own 500 response is sent outside every middleware.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        has_response_started = False

        async def send_with_request_id(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                has_response_started = True
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
                elapsed_ms = (time.perf_counter() - start_time) * 1000
                # The query string is left out: a member search holds a phone number.
                logger.info("%s %r %d %.0f ms", scope["method"], scope["path"], message["status"], elapsed_ms)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if has_response_started:
                raise
            logger.exception("%s %r raised an unexpected exception", scope["method"], scope["path"])
            await build_error_response(InternalError(request_id))(scope, receive, send_with_request_id)


class BodyLimitMiddleware:
    """Refuses an oversized body by its declared length, or as soon as that many bytes have arrived."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        limit_bytes, overhead_bytes = _get_body_limit(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > limit_bytes + overhead_bytes:
                limit_megabytes = limit_bytes // MEGABYTE
                message = f"The request body exceeds the limit of {limit_megabytes} MB"
                raise TooLargeError(message, {"limitMegabytes": limit_megabytes})

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _get_body_limit(path: str) -> tuple[int, int]:
    """Return the content limit of `path` and the allowance for multipart framing, in bytes."""
    for prefix, limit_bytes in MAX_FILE_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return limit_bytes, MULTIPART_OVERHEAD_BYTES
    return MAX_JSON_BYTES, 0
