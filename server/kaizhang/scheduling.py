"""Periodic jobs. Every server process runs every job, so a job claims its rows in the database."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import UTC

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from kaizhang.runtime import Runtime


@dataclass(frozen=True)
class Job:
    run: Callable[[Runtime], None]
    interval_seconds: int


def create_scheduler(runtime: Runtime, jobs: Collection[Job]) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone=UTC,
        # One thread a job, so that a slow job delays no other.
        executors={"default": ThreadPoolExecutor(len(jobs))},
        job_defaults={"coalesce": True, "misfire_grace_time": None},
    )
    for job in jobs:
        scheduler.add_job(job.run, "interval", [runtime], seconds=job.interval_seconds)
    return scheduler
