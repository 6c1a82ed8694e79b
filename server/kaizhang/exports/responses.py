import tempfile
from collections.abc import Iterator, Sequence
from contextlib import ExitStack
from typing import IO

from anyio import CapacityLimiter, to_thread
from fastapi.responses import StreamingResponse

from kaizhang.access.dependencies import StoreAccess
from kaizhang.access.transactions import OWNER
from kaizhang.core.labels import Language
from kaizhang.exports.workbooks import Sheet, write_workbook

CHUNK_BYTES = 256 * 1024

# An export holds a database connection until its last row, so most of the pool is kept free of them.
export_limiter = CapacityLimiter(2)


class WorkbookResponse(StreamingResponse):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


async def build_workbook_response(
    access: StoreAccess, name: str, sheets: Sequence[Sheet], language: Language
) -> WorkbookResponse:
    """The file is complete before the response starts, so a failure is an error status and not a truncated file."""
    file = await to_thread.run_sync(_write_temporary_workbook, access, sheets, language, limiter=export_limiter)
    headers = {"Content-Disposition": f'attachment; filename="{name}.xlsx"', "Cache-Control": "no-store"}
    return WorkbookResponse(_read_chunks(file), headers=headers)


def _write_temporary_workbook(access: StoreAccess, sheets: Sequence[Sheet], language: Language) -> IO[bytes]:
    with access.read(OWNER) as transaction, ExitStack() as cleanup:
        file = cleanup.enter_context(tempfile.TemporaryFile())
        write_workbook(transaction.session, sheets, language, file)
        cleanup.pop_all()
    return file


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
