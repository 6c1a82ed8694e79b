"""The live update socket. The token arrives in the first message, because an address would put it in proxy logs."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from kaizhang.access.dependencies import StoreAccess, create_store_access
from kaizhang.access.tokens import decode_token
from kaizhang.core.errors import ApiError
from kaizhang.core.schemas import InputModel
from kaizhang.events.bus import Subscription
from kaizhang.runtime import CurrentRuntime, Runtime

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_NOT_SIGNED_IN = 4401


class AuthenticationMessage(InputModel):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            access = await _authenticate_socket(websocket, runtime)
            with runtime.services.event_bus.subscribe(access.store_id) as subscription:
                await run_in_threadpool(_check_signed_in, access)
                await websocket.send_json({"topic": "ready"})
                await _forward_until_disconnected(websocket, subscription, access)
        except (ApiError, TimeoutError, ValidationError):
            await websocket.close(CLOSE_CODE_NOT_SIGNED_IN)


async def _authenticate_socket(websocket: WebSocket, runtime: Runtime) -> StoreAccess:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    token = AuthenticationMessage.model_validate_json(message.get("text") or "").token
    claims = decode_token(token, runtime.settings.accepted_token_secrets, runtime.services.clock.now())
    return create_store_access(runtime, claims)


def _check_signed_in(access: StoreAccess) -> None:
    """Opening a transaction raises when the sign-in is no longer valid."""
    with access.read():
        pass


async def _forward_until_disconnected(websocket: WebSocket, subscription: Subscription, access: StoreAccess) -> None:
    tasks = [
        asyncio.create_task(_forward_topics(websocket, subscription, access)),
        asyncio.create_task(_wait_for_disconnect(websocket)),
    ]
    try:
        finished, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finished.pop().result()
    finally:
        for task in tasks:
            task.cancel()


async def _forward_topics(websocket: WebSocket, subscription: Subscription, access: StoreAccess) -> None:
    while True:
        topics = await subscription.take_topics()
        for topic in sorted(topics):
            await websocket.send_json({"topic": topic})
        if "staff" in topics:
            await run_in_threadpool(_check_signed_in, access)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
