"""A server process with the real adapters, both pointed at loopback gateways, and a fixed clock."""

import os
from datetime import datetime
from pathlib import Path

import pytest
import uvicorn

from dev.fakes import FakeSmsGateway, FixedClock
from dev.settings import create_dev_settings
from kaizhang.app import create_app
from kaizhang.events.bus import EventBus
from kaizhang.payments.provider_factory import RealProviderFactory
from kaizhang.runtime import Services
from tests.payments.gateways.redirection import redirect_alipay_sdk, redirect_wechat_sdk


def run_server():
    monkeypatch = pytest.MonkeyPatch()
    redirect_wechat_sdk(monkeypatch, int(os.environ["WECHAT_GATEWAY_PORT"]))
    redirect_alipay_sdk(monkeypatch, int(os.environ["ALIPAY_GATEWAY_PORT"]))
    clock = FixedClock(datetime.fromisoformat(os.environ["CURRENT_TIME"]))
    services = Services(clock, FakeSmsGateway(), RealProviderFactory(timeout_seconds=30), EventBus(), None)
    settings = create_dev_settings(os.environ["DATABASE_URL"], Path(os.environ["UPLOAD_DIRECTORY"]))
    uvicorn.run(create_app(settings, services), host="127.0.0.1", port=int(os.environ["PORT"]), log_level="error")


if __name__ == "__main__":
    run_server()
