"""Parses each file in a child process: one stray cell a million rows down makes a small workbook need gigabytes."""

import multiprocessing
from collections.abc import Mapping
from datetime import date
from functools import partial

from kaizhang.core.child_processes import ResourceLimitError, ResourceLimits, run_in_child_process
from kaizhang.imports.errors import ImportResourceLimitError
from kaizhang.imports.parsing import ParsedFile, Record, RecordFormat, parse_file

PARSER_LIMITS = ResourceLimits(memory_megabytes=768, timeout_seconds=60)

# A fork server imports the modules once, so that each child starts at once.
process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload(["kaizhang.imports.member_format", "kaizhang.imports.product_format"])


def parse_file_in_child_process(
    record_format: RecordFormat[Record], content: bytes, mapping: Mapping[str, int] | None, today: date
) -> ParsedFile[Record]:
    task = partial(parse_file, record_format, content, mapping, today)
    try:
        return run_in_child_process(task, process_context, PARSER_LIMITS)
    except ResourceLimitError as error:
        raise ImportResourceLimitError(str(error)) from error
