"""Decodes uploaded files in child processes with a memory and a time limit.

A small file can expand to gigabytes, and a native decoder aborts its process when memory runs out. The child also
keeps the work off the interpreter that serves the tills.
"""

import resource
import signal
import sys
import time
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from dataclasses import dataclass
from multiprocessing.context import BaseContext
from typing import TypeVar

from kaizhang.core.units import MEGABYTE

Result = TypeVar("Result")


class ResourceLimitError(Exception):
    """The message is the limit that was exceeded, such as `60 s`."""


@dataclass(frozen=True)
class ResourceLimits:
    memory_megabytes: int
    timeout_seconds: int


def run_in_child_process(task: Callable[[], Result], context: BaseContext, limits: ResourceLimits) -> Result:
    """`task`, its result and its exceptions must be picklable. `context` must not fork the threaded server."""
    deadline = time.monotonic() + limits.timeout_seconds
    try:
        with ProcessPoolExecutor(1, context, apply_limits, (limits,)) as executor:
            return executor.submit(task).result()
    except (BrokenProcessPool, MemoryError) as error:
        if time.monotonic() >= deadline:
            raise ResourceLimitError(f"{limits.timeout_seconds} s") from error
        raise ResourceLimitError(f"{limits.memory_megabytes} MB of memory") from error


def apply_limits(limits: ResourceLimits) -> None:
    # The signal's default action ends the child, also inside native code and after the server has been killed.
    signal.alarm(limits.timeout_seconds)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS does not support this limit.
    if sys.platform == "linux":
        limit_bytes = limits.memory_megabytes * MEGABYTE
        _, inherited_limit_bytes = resource.getrlimit(resource.RLIMIT_DATA)
        if inherited_limit_bytes == resource.RLIM_INFINITY or inherited_limit_bytes > limit_bytes:
            resource.setrlimit(resource.RLIMIT_DATA, (limit_bytes, limit_bytes))
