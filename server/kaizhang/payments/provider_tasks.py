"""Threads for work that calls a provider, so that a provider's outage delays neither cash sales nor other providers."""

import asyncio
import logging
from collections.abc import Callable, Iterable
from concurrent.futures import Future, ThreadPoolExecutor
from contextvars import copy_context
from typing import TypeVar

from kaizhang.payments.provider import ProviderMethod

logger = logging.getLogger(__name__)

REQUEST_THREADS_PER_PROVIDER = 32
JOB_THREAD_COUNT = 8
# Below the app's 15 s request timeout.
TASK_TIMEOUT_SECONDS = 12

Result = TypeVar("Result")

EXECUTORS = {
    method: ThreadPoolExecutor(REQUEST_THREADS_PER_PROVIDER, f"provider-{method}") for method in ProviderMethod
}


async def run_provider_task(method: str, task: Callable[[], Result]) -> Result | None:
    """Run `task` for a request, or return None after the timeout.

    A task that has started by then runs to its end. One that has not never starts, so no charge is sent late.
    """
    # The context carries the request id to the task's log lines.
    future = EXECUTORS[ProviderMethod(method)].submit(copy_context().run, task)
    try:
        return await asyncio.wait_for(asyncio.wrap_future(future), TASK_TIMEOUT_SECONDS)
    except TimeoutError:
        future.add_done_callback(_log_task_error)
        return None


def run_provider_jobs(tasks: Iterable[Callable[[], None]]) -> None:
    """Run a job's tasks to their end, apart from the requests' threads. One task's error does not stop the others."""
    with ThreadPoolExecutor(JOB_THREAD_COUNT, "provider-job") as executor:
        for task in tasks:
            executor.submit(task).add_done_callback(_log_task_error)


def _log_task_error(future: Future[Result]) -> None:
    if not future.cancelled() and (error := future.exception()):
        logger.error("Provider task failed", exc_info=error)
