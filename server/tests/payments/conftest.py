from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import update

from kaizhang.payments.jobs import reconcile_due_payments
from kaizhang.payments.models import ProviderCharge
from kaizhang.payments.provider_factory import RealProviderFactory
from tests.payments.gateways.alipay import AlipayGateway
from tests.payments.gateways.redirection import redirect_alipay_sdk, redirect_wechat_sdk
from tests.payments.gateways.wechat import WechatGateway
from tests.payments.merchant import Merchant


@pytest.fixture
def wechat_gateway(monkeypatch):
    with WechatGateway().serve_requests() as gateway:
        redirect_wechat_sdk(monkeypatch, gateway.port)
        yield gateway


@pytest.fixture
def alipay_gateway(monkeypatch):
    with AlipayGateway().serve_requests() as gateway:
        redirect_alipay_sdk(monkeypatch, gateway.port)
        yield gateway


@pytest.fixture(params=["wechat_gateway", "alipay_gateway"])
def gateway(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def real_adapters(runtime, wechat_gateway, alipay_gateway, monkeypatch):
    """Serve the API with the production factory. Both SDKs are redirected, whichever one the test uses."""
    monkeypatch.setattr(runtime, "services", replace(runtime.services, payment_providers=RealProviderFactory()))


@pytest.fixture
def merchant(owner, real_adapters, gateway):
    return Merchant.connect(owner, gateway)


@pytest.fixture
def wechat_merchant(owner, real_adapters, wechat_gateway):
    return Merchant.connect(owner, wechat_gateway)


@pytest.fixture
def alipay_merchant(owner, real_adapters, alipay_gateway):
    return Merchant.connect(owner, alipay_gateway)


@pytest.fixture
def without_earlier_charges(runtime):
    """The job covers every store, and earlier tests leave unresolved charges in the shared database."""
    with runtime.session_factory.begin() as session:
        session.execute(update(ProviderCharge).values(next_check_at=None))


@pytest.fixture
def run_job_after(runtime, clock, without_earlier_charges):
    def run_job(seconds):
        clock.advance(timedelta(seconds=seconds))
        reconcile_due_payments(runtime)

    return run_job
