"""The production entry: `uvicorn --factory kaizhang.main:create_production_app`."""

from typing import Self

from fastapi import FastAPI
from pydantic import HttpUrl, SecretStr, field_validator, model_validator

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


class ProductionSettings(Settings):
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

    @model_validator(mode="after")
    def require_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_sender:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ProductionSettings()
    clock = SystemClock()
    webhook_key = decode_webhook_secret(settings.sms_webhook_secret.get_secret_value())
    services = Services(
        clock=clock,
        sms_gateway=WebhookSmsGateway(str(settings.sms_webhook_url), webhook_key, clock),
        payment_providers=RealProviderFactory(),
        event_bus=create_event_bus(settings.redis_url),
        mailer=create_mailer(settings),
    )
    return create_app(settings, services)


def create_mailer(settings: ProductionSettings) -> SmtpMailer | None:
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
