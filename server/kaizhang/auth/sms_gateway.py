"""Delivery of one-time codes."""

import base64
import hmac
import json
import secrets
from dataclasses import dataclass, field
from typing import Protocol

import httpx2

from kaizhang.auth.errors import SmsUnavailableError
from kaizhang.core.clock import Clock

WEBHOOK_TIMEOUT_SECONDS = 5


class SmsGateway(Protocol):
    def send_code(self, phone: str, code: str, lifetime_seconds: int) -> None:
        """Raise `SmsUnavailableError` when the code was not accepted for delivery."""
        ...


@dataclass(frozen=True)
class WebhookSmsGateway:
    """Posts each code to the operator's address, signed as Standard Webhooks specifies."""

    url: str
    key: bytes = field(repr=False)
    clock: Clock

    def send_code(self, phone: str, code: str, lifetime_seconds: int) -> None:
        body = json.dumps(
            {"phone": phone, "code": code, "purpose": "verification", "lifetimeSeconds": lifetime_seconds}
        )
        message_id = f"msg_{secrets.token_hex(16)}"
        timestamp = int(self.clock.now().timestamp())
        headers = {
            "content-type": "application/json",
            "webhook-id": message_id,
            "webhook-timestamp": str(timestamp),
            "webhook-signature": sign_webhook(self.key, message_id, timestamp, body),
        }
        try:
            httpx2.post(self.url, content=body, headers=headers, timeout=WEBHOOK_TIMEOUT_SECONDS).raise_for_status()
        except httpx2.HTTPStatusError as error:
            raise SmsUnavailableError(f"The SMS webhook answered with status {error.response.status_code}") from error
        except httpx2.HTTPError as error:
            raise SmsUnavailableError(f"The SMS webhook failed with {type(error).__name__}") from error


def sign_webhook(key: bytes, message_id: str, timestamp: int, body: str) -> str:
    digest = hmac.digest(key, f"{message_id}.{timestamp}.{body}".encode(), "sha256")
    return f"v1,{base64.b64encode(digest).decode()}"


def decode_webhook_secret(secret: str) -> bytes:
    key = base64.b64decode(secret.removeprefix("whsec_"), validate=True)
    if not 24 <= len(key) <= 64:
        raise ValueError("must be whsec_ followed by 24 to 64 random bytes in base64")
    return key
