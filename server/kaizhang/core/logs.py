"""Log format of the entry points."""

import logging

from kaizhang.core.middleware import current_request_id

# These log full addresses or a line for every job run.
VERBOSE_LOGGERS = ("apscheduler", "httpx2", "uvicorn.access")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    log_format = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"
    logging.basicConfig(level=level, format=log_format, handlers=[handler])
    for name in VERBOSE_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
