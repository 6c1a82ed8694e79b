"""Points both SDKs at loopback gateways. Neither has a setting for that, so their transport is replaced."""

from http.client import HTTPConnection

from alipay.aop.api.util import WebUtils
from wechatpayv3.core import Core


def redirect_wechat_sdk(monkeypatch, port):
    initialize_core = Core.__init__

    def initialize_for_loopback(core, **arguments):
        # Without a public key the constructor itself would download certificates from the real host.
        assert arguments["public_key"]
        initialize_core(core, **arguments)
        assert core._gate_way == "https://api.mch.weixin.qq.com"
        core._gate_way = f"http://127.0.0.1:{port}"

    monkeypatch.setattr(Core, "__init__", initialize_for_loopback)
    monkeypatch.setenv("no_proxy", "127.0.0.1")


def redirect_alipay_sdk(monkeypatch, port):
    def get_loopback_connection(url, query_string, timeout):
        assert url == "https://openapi.alipay.com/gateway.do"
        return f"/gateway.do?{query_string}", HTTPConnection("127.0.0.1", port, timeout=timeout)

    monkeypatch.setattr(WebUtils, "get_http_connection", get_loopback_connection)
