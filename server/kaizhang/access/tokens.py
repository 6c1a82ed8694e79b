"""Signed bearer tokens."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from kaizhang.core.errors import NotSignedInError

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    sign_in_id: UUID
    # Both are None in the token of a new phone number, which permits only Store Setup.
    store_id: UUID | None
    staff_id: UUID | None


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, secret: SecretStr, expires_at: datetime) -> str:
    payload: dict[str, object] = {"sid": claims.sign_in_id.hex, "exp": expires_at}
    if claims.store_id and claims.staff_id:
        payload |= {"store": claims.store_id.hex, "sub": claims.staff_id.hex}
    return jwt.encode(payload, _load_key(secret), ALGORITHM)


def _read_signed_payload(token: str, secrets: Sequence[SecretStr]) -> dict[str, Any]:
    for secret in secrets:
        with suppress(jwt.InvalidTokenError):
            # PyJWT would compare `exp` with the system time instead of the injected clock.
            return jwt.decode(token, _load_key(secret), [ALGORITHM], {"verify_exp": False, "require": ["exp"]})
    raise NotSignedInError("The bearer token is not valid")


def decode_token(token: str, secrets: Sequence[SecretStr], now: datetime) -> TokenClaims:
    payload = _read_signed_payload(token, secrets)
    if payload["exp"] <= now.timestamp():
        raise NotSignedInError("The bearer token has expired")
    if "store" not in payload:
        return TokenClaims(UUID(payload["sid"]), None, None)
    return TokenClaims(UUID(payload["sid"]), UUID(payload["store"]), UUID(payload["sub"]))
