import pytest

from tests.payments.gateways.alipay import AlipayGateway
from tests.payments.gateways.redirection import redirect_alipay_sdk, redirect_wechat_sdk
from tests.payments.gateways.wechat import WechatGateway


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
