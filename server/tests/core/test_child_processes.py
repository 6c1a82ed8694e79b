import multiprocessing
import os
import signal
from functools import partial

import pytest

from kaizhang.core.child_processes import ResourceLimitError, ResourceLimits, run_in_child_process

CONTEXT = multiprocessing.get_context("spawn")


def test_child_is_ended_at_its_timeout():
    with pytest.raises(ResourceLimitError, match=r"^1 s$"):
        run_in_child_process(signal.pause, CONTEXT, ResourceLimits(memory_megabytes=256, timeout_seconds=1))


@pytest.mark.parametrize("task", [partial(bytearray, 2**60), os.abort], ids=["MemoryError", "native abort"])
def test_child_out_of_memory_names_the_limit(task):
    with pytest.raises(ResourceLimitError, match=r"^256 MB of memory$"):
        run_in_child_process(task, CONTEXT, ResourceLimits(memory_megabytes=256, timeout_seconds=60))
