"""Log format of the entry points."""

import logging
import re

from kaizhang.core.middleware import current_request_id

# These log full addresses or a line for every job run.
VERBOSE_LOGGERS = ("apscheduler", "httpx2", "uvicorn.access")
TIME_FORMAT = "%Y-%m-%dT%H:%M:%S%z"

# Our own messages leave secrets out. The exceptions of libraries quote the values that they refused.
REPLACEMENTS_BY_PATTERN = {
    # MySQL's messages.
    re.compile(r"(Duplicate entry|value:|near) \\?'.*'( for | at line )"): r"\1 [redacted]\2",
    # Pydantic's and FastAPI's validation errors.
    re.compile(r"(input_value=|'input': ).*"): r"\1[redacted]",
    # Keys in PEM form.
    re.compile(r"-----BEGIN .*?(-----END [A-Z ]+-----|\Z)", re.DOTALL): "[redacted]",
    # Tokens.
    re.compile(r"eyJ[\w.-]{16,}"): "[redacted]",
    # Payment codes.
    re.compile(r"\b\d{16,30}\b", re.ASCII): "[redacted]",
    # Phone numbers.
    re.compile(r"\b((?:0086|86)?1[3-9]\d)\d{4}(\d{4})\b", re.ASCII): r"\1****\2",
}


def redact_secrets(text: str) -> str:
    for pattern, replacement in REPLACEMENTS_BY_PATTERN.items():
        text = pattern.sub(replacement, text)
    return text


class RequestLogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        prefix = f"{self.formatTime(record, TIME_FORMAT)} {record.levelname} [{current_request_id.get()}] {record.name}"
        return f"{prefix}: {redact_secrets(super().format(record))}"


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RequestLogFormatter())
    logging.basicConfig(level=level, handlers=[handler])
    # uvicorn's command line installs a handler of its own, whose tracebacks would not be redacted.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    for name in VERBOSE_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
