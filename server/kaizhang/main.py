"""The production application, which `python -m kaizhang` runs in each worker."""

import os
import tempfile
import time
from pathlib import Path
from typing import Self

from fastapi import FastAPI
from pydantic import Field, HttpUrl, SecretStr, field_validator, model_validator

from kaizhang.app import create_app
from kaizhang.auth.sms_gateway import WebhookSmsGateway, decode_webhook_secret
from kaizhang.core.clock import SystemClock
from kaizhang.core.logs import configure_logging
from kaizhang.events.redis_bus import create_event_bus
from kaizhang.mail.mailer import SmtpMailer, SmtpSecurity
from kaizhang.payments.provider_factory import RealProviderFactory
from kaizhang.runtime import Services
from kaizhang.settings import Settings

LOOPBACK_HOSTS = ("127.0.0.1", "[::1]", "localhost")
# UTC+8 in POSIX notation, which needs no time zone files on the host.
CHINA_STANDARD_TIME = "CST-8"


class ProductionSettings(Settings):
    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: int = Field(1, ge=1)
    sms_webhook_url: HttpUrl
    sms_webhook_secret: SecretStr
    redis_url: str | None = None
    smtp_host: str | None = None
    smtp_port: int = 465
    smtp_security: SmtpSecurity = "tls"
    smtp_sender: str = ""
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    @field_validator("sms_webhook_url")
    @classmethod
    def require_https(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError("must use https, except on loopback")
        return url

    @field_validator("sms_webhook_secret")
    @classmethod
    def check_webhook_secret(cls, secret: SecretStr) -> SecretStr:
        decode_webhook_secret(secret.get_secret_value())
        return secret

    @field_validator("upload_directory")
    @classmethod
    def check_directory_writable(cls, directory: Path) -> Path:
        # It is not created here: a missing directory can be a shared volume that failed to mount.
        try:
            tempfile.TemporaryFile(dir=directory).close()
        except OSError as error:
            raise ValueError(f"must be an existing, writable directory: {error.strerror}") from error
        return directory

    @model_validator(mode="after")
    def require_redis_for_workers(self) -> Self:
        if self.worker_count > 1 and not self.redis_url:
            raise ValueError("REDIS_URL is required when WORKER_COUNT is above 1, or phones miss live updates")
        return self

    @model_validator(mode="after")
    def require_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_sender:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self


def set_process_time_zone() -> None:
    """Alipay reads a request's timestamp as Beijing time, and its SDK sends the local time without an offset."""
    os.environ["TZ"] = CHINA_STANDARD_TIME
    time.tzset()


def create_production_app() -> FastAPI:
    set_process_time_zone()
    configure_logging()
    settings = ProductionSettings()
    clock = SystemClock()
    webhook_key = decode_webhook_secret(settings.sms_webhook_secret.get_secret_value())
    services = Services(
        clock=clock,
        sms_gateway=WebhookSmsGateway(str(settings.sms_webhook_url), webhook_key, clock),
        payment_providers=RealProviderFactory(),
        event_bus=create_event_bus(settings.redis_url),
        mailer=_create_mailer(settings),
    )
    return create_app(settings, services)


def _create_mailer(settings: ProductionSettings) -> SmtpMailer | None:
    if not settings.smtp_host:
        return None
    return SmtpMailer(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender=settings.smtp_sender,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value(),
    )
