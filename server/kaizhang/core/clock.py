"""The injected clock and the store's calendar."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

STORE_TIME_ZONE = ZoneInfo("Asia/Shanghai")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""
        ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_business_date(timestamp: datetime) -> date:
    return timestamp.astimezone(STORE_TIME_ZONE).date()


def get_day_start(business_date: date) -> datetime:
    """Return the UTC time of the midnight that begins `business_date`."""
    return datetime.combine(business_date, time.min, STORE_TIME_ZONE).astimezone(UTC)
