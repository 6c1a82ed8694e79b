"""Parses each file in a child process with a memory limit.

A small workbook can expand to gigabytes, for example when one stray cell lies a million rows down, and the workbook
reader then aborts its process. The child also keeps the parsing off the interpreter that serves the tills.
"""

import multiprocessing
import resource
import sys
from collections.abc import Mapping
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from datetime import date

from kaizhang.core.middleware import MEGABYTE
from kaizhang.imports.errors import ImportMemoryLimitError
from kaizhang.imports.parsing import ParsedFile, Record, RecordFormat, parse_file

MEMORY_LIMIT_MEGABYTES = 768

# Forking the threaded server is unsafe. A fork server imports the modules once, so that each child starts at once.
process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload(["kaizhang.imports.member_format", "kaizhang.imports.product_format"])


def parse_file_in_child_process(
    record_format: RecordFormat[Record], content: bytes, mapping: Mapping[str, int] | None, today: date
) -> ParsedFile[Record]:
    try:
        with ProcessPoolExecutor(1, process_context, limit_memory) as executor:
            return executor.submit(parse_file, record_format, content, mapping, today).result()
    except (BrokenProcessPool, MemoryError) as error:
        raise ImportMemoryLimitError(MEMORY_LIMIT_MEGABYTES) from error


def limit_memory() -> None:
    # macOS does not support this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_MEGABYTES * MEGABYTE,) * 2)
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
