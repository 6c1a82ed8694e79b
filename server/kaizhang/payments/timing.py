"""The deadlines of a scan-to-pay payment, each measured from its creation."""

from datetime import datetime, timedelta

# The job leaves a new charge alone while the request that sends it may still be running.
FIRST_CHECK_DELAY = timedelta(seconds=15)
PAYMENT_TIMEOUT = timedelta(seconds=60)
# A payment code expires within 2 minutes. Until then, a delayed charge can still arrive after its cancel.
LATE_CHARGE_WINDOW = timedelta(seconds=150)
OWNER_REVIEW_DELAY = timedelta(minutes=10)

# Longer than the app's 3 s polls, so the job takes over only when the phone has stopped polling.
MIN_CHECK_INTERVAL = timedelta(seconds=5)
MAX_CHECK_INTERVAL = timedelta(minutes=5)
AGE_PER_CHECK_INTERVAL = 12


def get_next_check_time(created_at: datetime, now: datetime) -> datetime:
    """Back off in proportion to the payment's age: 5 s for the first minute, and 5 minutes after an hour."""
    interval = (now - created_at) / AGE_PER_CHECK_INTERVAL
    return now + min(max(interval, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
