"""A write with a `clientRef` happens once. Callers hold the store lock, so concurrent repeats run in turn."""

import hashlib
import json
from collections.abc import Callable
from typing import Protocol, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select

from kaizhang.access.models import CompletedRequest
from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.errors import RuleViolationError


class RequestRow(Protocol):
    """A row that holds the `client_ref` and the hash of the request that created it."""

    @property
    def request_hash(self) -> bytes | None: ...


Result = TypeVar("Result", bound=BaseModel)
Row = TypeVar("Row", bound=RequestRow)


class ClientRefReusedError(RuleViolationError):
    code = "client_ref_reused"

    def __init__(self, client_ref: UUID) -> None:
        super().__init__(f"clientRef {client_ref} was already used with other content", {"clientRef": client_ref})


def hash_request(body: BaseModel, *path_parameters: object) -> bytes:
    """Return 32 bytes. Defaults are left out, so adding an optional field keeps the hashes of stored requests."""
    content = [body.model_dump(mode="json", by_alias=True, exclude_defaults=True), *map(str, path_parameters)]
    return hashlib.sha256(json.dumps(content, sort_keys=True).encode()).digest()


def check_same_request(client_ref: UUID, stored_hash: bytes | None, request_hash: bytes) -> None:
    if stored_hash != request_hash:
        raise ClientRefReusedError(client_ref)


def find_repeated_row(
    transaction: StoreTransaction, statement: Select[Row], client_ref: UUID | None, request_hash: bytes
) -> Row | None:
    """Return the row of `statement` that an earlier request with `client_ref` created, if any."""
    if client_ref is None:
        return None
    row = transaction.session.scalar(statement.filter_by(store_id=transaction.store.id, client_ref=client_ref))
    if row is not None:
        check_same_request(client_ref, row.request_hash, request_hash)
    return row


def run_once(
    transaction: StoreTransaction,
    client_ref: UUID | None,
    request_hash: bytes,
    result_type: type[Result],
    write: Callable[[], Result],
) -> Result:
    """Call `write` and store its result, or return the stored one. Keep personal data out of the result."""
    if client_ref is None:
        return write()
    completed = transaction.session.get(CompletedRequest, (transaction.store.id, client_ref))
    if completed is not None:
        check_same_request(client_ref, completed.request_hash, request_hash)
        return result_type.model_validate(completed.result)
    result = write()
    transaction.session.add(
        CompletedRequest(
            store_id=transaction.store.id,
            client_ref=client_ref,
            request_hash=request_hash,
            result=result.model_dump(mode="json"),
            created_at=transaction.now,
        )
    )
    return result
