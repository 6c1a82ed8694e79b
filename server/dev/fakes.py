"""Stand-ins for the clock, the SMS gateway and the mailer."""

import logging
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

logger = logging.getLogger(__name__)


@dataclass
class FixedClock:
    """Moves only when told to."""

    current_time: datetime

    def now(self) -> datetime:
        return self.current_time.astimezone(UTC)

    def set_time(self, current_time: datetime) -> None:
        self.current_time = current_time

    def advance(self, duration: timedelta) -> None:
        self.current_time += duration


@dataclass
class OffsetClock:
    """The system time plus an offset, so that an end-to-end test need not wait for a timeout."""

    offset: timedelta = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def advance(self, duration: timedelta) -> None:
        self.offset += duration


@dataclass
class FakeSmsGateway:
    last_code_by_phone: dict[str, str] = field(default_factory=dict)

    def send_code(self, phone: str, code: str, lifetime_seconds: int) -> None:
        self.last_code_by_phone[phone] = code


class LoggingMailer:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        logger.warning("Mail to %s: %s\n%s", recipient, subject, body)
