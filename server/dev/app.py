"""The application with fake services."""

import os

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_providers import FakeProviderFactory
from dev.fakes import FakeSmsGateway, LoggingMailer, OffsetClock
from dev.routes import create_dev_router
from kaizhang.app import create_app
from kaizhang.events.redis_bus import create_event_bus
from kaizhang.runtime import Services
from kaizhang.settings import Settings

# The browser preview, on this machine or its private network. Other sites must not read the dev routes.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|(127|10|172\.(1[6-9]|2\d|3[01])|192\.168)(\.\d+)+)(:\d+)?"


def create_dev_app(settings: Settings) -> FastAPI:
    clock = OffsetClock()
    sms_gateway = FakeSmsGateway()
    services = Services(
        clock=clock,
        sms_gateway=sms_gateway,
        payment_providers=FakeProviderFactory(clock),
        event_bus=create_event_bus(os.environ.get("REDIS_URL")),
        mailer=LoggingMailer(),
    )
    app = create_app(settings, services)
    app.include_router(create_dev_router(sms_gateway, clock))
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=PREVIEW_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    return app
