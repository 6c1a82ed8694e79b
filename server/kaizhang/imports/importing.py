"""The steps that product and member imports share. The file is parsed before the store lock is taken."""

import hashlib
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Generic

from anyio import CapacityLimiter, to_thread
from fastapi import UploadFile

from kaizhang.access.dependencies import StoreAccess
from kaizhang.access.idempotency import hash_request, run_once
from kaizhang.access.transactions import OWNER, StaffTransaction, StoreTransaction
from kaizhang.core.clock import get_business_date
from kaizhang.imports.cells import RowErrorCode
from kaizhang.imports.models import ImportedFile
from kaizhang.imports.parser_process import parse_file_in_child_process
from kaizhang.imports.parsing import ParsedFile, Record, RecordFormat
from kaizhang.imports.rows import RowError
from kaizhang.imports.schemas import AcceptedRows, ImportQuery, ImportRowError, ImportSummary

MAX_REPORTED_ERROR_COUNT = 2000
INSERT_BATCH_SIZE = 2000

# Bounds the memory that one server process and its parser children use for imports.
import_limiter = CapacityLimiter(2)


@dataclass(frozen=True)
class Importer(Generic[Record]):
    record_format: RecordFormat[Record]
    find_conflicts: Callable[[StoreTransaction, Mapping[int, Record]], list[RowError]]
    """Returns at most one error per row that clashes with the store's data."""
    insert_records: Callable[[StaffTransaction, Sequence[Record]], None]


@dataclass(frozen=True)
class ImportResult(Generic[Record]):
    summary: ImportSummary
    accepted_records: list[Record]


async def import_file(
    importer: Importer[Record], access: StoreAccess, file: UploadFile, query: ImportQuery
) -> ImportResult[Record]:
    await access.check_requirement(OWNER)
    today = get_business_date(access.runtime.services.clock.now())
    async with import_limiter:
        content = await file.read()
        content_hash = hashlib.sha256(importer.record_format.name.encode() + content).digest()
        parsed = await to_thread.run_sync(
            parse_file_in_child_process, importer.record_format, content, query.mapping, today
        )
        if query.dry_run:
            return await to_thread.run_sync(_preview_import, importer, access, parsed, content_hash)
        return await access.run_queued(lambda: _commit_import(importer, access, parsed, content_hash, query))


def _preview_import(
    importer: Importer[Record], access: StoreAccess, parsed: ParsedFile[Record], content_hash: bytes
) -> ImportResult[Record]:
    with access.read(OWNER) as transaction:
        conflicts = _find_conflicts(importer, transaction, parsed, _get_imported_file(transaction, content_hash))
    return _build_result(parsed, conflicts)


def _commit_import(
    importer: Importer[Record],
    access: StoreAccess,
    parsed: ParsedFile[Record],
    content_hash: bytes,
    query: ImportQuery,
) -> ImportResult[Record]:
    with access.write(OWNER) as transaction:
        imported_file = _get_imported_file(transaction, content_hash)
        conflicts = _find_conflicts(importer, transaction, parsed, imported_file)

        def write() -> AcceptedRows:
            new_records = {row: record for row, record in parsed.records_by_row.items() if row not in conflicts}
            if new_records:
                _insert_in_batches(importer, transaction, list(new_records.values()))
                imported_file.row_numbers = [*imported_file.row_numbers, *new_records]
                transaction.session.add(imported_file)
            return AcceptedRows(row_numbers=list(new_records))

        accepted = run_once(transaction, query.client_ref, hash_request(query, content_hash), AcceptedRows, write)
    # On a repeated clientRef, the rows that the first request wrote are found as conflicts.
    accepted_numbers = set(accepted.row_numbers)
    return _build_result(parsed, {row: error for row, error in conflicts.items() if row not in accepted_numbers})


def _insert_in_batches(importer: Importer[Record], transaction: StaffTransaction, records: Sequence[Record]) -> None:
    """A row's statement parameters take several times the memory of its record."""
    for start_index in range(0, len(records), INSERT_BATCH_SIZE):
        importer.insert_records(transaction, records[start_index : start_index + INSERT_BATCH_SIZE])


def _get_imported_file(transaction: StoreTransaction, content_hash: bytes) -> ImportedFile:
    imported_file = transaction.session.get(ImportedFile, (transaction.store.id, content_hash))
    return imported_file or ImportedFile(store_id=transaction.store.id, content_hash=content_hash, row_numbers=[])


def _find_conflicts(
    importer: Importer[Record],
    transaction: StoreTransaction,
    parsed: ParsedFile[Record],
    imported_file: ImportedFile,
) -> dict[int, RowError]:
    conflicts = {error.row: error for error in importer.find_conflicts(transaction, parsed.records_by_row)}
    for row in parsed.records_by_row.keys() & imported_file.row_numbers:
        if row not in conflicts or conflicts[row].code is not RowErrorCode.ALREADY_EXISTS:
            conflicts[row] = RowError(row, "name", RowErrorCode.ALREADY_EXISTS, "")
    return conflicts


def _build_result(parsed: ParsedFile[Record], conflicts: Mapping[int, RowError]) -> ImportResult[Record]:
    accepted_records = [record for row, record in parsed.records_by_row.items() if row not in conflicts]
    errors = [*parsed.errors, *conflicts.values()]
    errors.sort(key=lambda error: (error.code is RowErrorCode.ALREADY_EXISTS, error.row))
    existing_row_count = sum(error.code is RowErrorCode.ALREADY_EXISTS for error in errors)
    headers = {field: parsed.layout.columns[index].header for field, index in parsed.layout.mapping.items()}
    summary = ImportSummary(
        layout=parsed.layout,
        row_count=parsed.row_count,
        accepted_row_count=len(accepted_records),
        existing_row_count=existing_row_count,
        invalid_row_count=parsed.row_count - len(accepted_records) - existing_row_count,
        error_count=len(errors),
        errors=[
            ImportRowError(column=headers.get(error.field, ""), **vars(error))
            for error in errors[:MAX_REPORTED_ERROR_COUNT]
        ],
    )
    return ImportResult(summary, accepted_records)
