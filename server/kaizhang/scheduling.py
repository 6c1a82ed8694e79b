"""Periodic jobs. Every server process runs every job, so a job claims its rows in the database."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from kaizhang.runtime import Runtime


@dataclass(frozen=True)
class Job:
    run: Callable[[Runtime], None]
    interval_seconds: int


def create_scheduler(runtime: Runtime, jobs: Iterable[Job]) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(job.run, "interval", [runtime], seconds=job.interval_seconds)
    return scheduler
