"""A fake of WeChat Pay API v3. A reply is `(http_status, body)`."""

import json
import re
import secrets
import time
from urllib.parse import urlsplit

from kaizhang.payments.provider import WechatCredentials
from tests.payments.gateways.base import FakeGateway, GatewayTrade

MERCHANT_ID = "1900000109"
APP_ID = "wxd678efh567hg6787"
CERTIFICATE_SERIAL_NUMBER = "444F4864EA9B34415A0C2D7E5B1F09A3C6D8E7F1"
PUBLIC_KEY_ID = "PUB_KEY_ID_0119000001092025010100000000000001"
SIGNATURE_TYPE = "WECHATPAY2-SHA256-RSA2048"
ROUTES = {
    "charge": r"POST /v3/pay/transactions/codepay",
    "query": r"GET /v3/pay/transactions/out-trade-no/(?P<out_trade_no>\w+)",
    "cancel": r"POST /v3/pay/transactions/out-trade-no/(?P<out_trade_no>\w+)/reverse",
    "refund": r"POST /v3/refund/domestic/refunds",
    "query_refund": r"GET /v3/refund/domestic/refunds/(?P<out_refund_no>\w+)",
}
TRADE_STATES = {"paying": "USERPAYING", "paid": "SUCCESS", "closed": "REVOKED", "returned": "REVOKED"}


def build_error(code, http_status=400):
    return http_status, {"code": code, "message": "错误"}


def build_trade_reply(order_number, trade_state, amount_cents, merchant_id=MERCHANT_ID):
    return 200, {
        "mchid": merchant_id,
        "out_trade_no": order_number,
        "transaction_id": "4200001234202701100000000001",
        "trade_state": trade_state,
        "trade_state_desc": "交易状态",
        "amount": {"total": amount_cents, "payer_total": 1, "currency": "CNY"},
    }


def build_refund_reply(refund_number, status, amount_cents):
    return 200, {"out_refund_no": refund_number, "status": status, "amount": {"refund": amount_cents}}


class WechatGateway(FakeGateway):
    method = "wechat"
    payment_code = "130061098828009406"

    def __init__(self):
        super().__init__()
        self.merchant_ids = {MERCHANT_ID}
        self.credentials = WechatCredentials(
            merchant_id=MERCHANT_ID,
            app_id=APP_ID,
            certificate_serial_number=CERTIFICATE_SERIAL_NUMBER,
            public_key_id=PUBLIC_KEY_ID,
            api_v3_key=secrets.token_hex(16),
            private_key=self.merchant_keys.private_pem,
            public_key=self.signing_keys.public_pem,
        )

    def handle_request(self, method, target, headers, body):
        if not self._is_authentic(method, target, headers, body):
            return self._encode_reply(*build_error("SIGN_ERROR", 401))
        for operation, pattern in ROUTES.items():
            if match := re.fullmatch(pattern, f"{method} {urlsplit(target).path}"):
                return self._encode_reply(*self.dispatch_call(operation, json.loads(body or "{}") | match.groupdict()))
        return self._encode_reply(*build_error("NOT_FOUND", 404))

    def handle_charge(self, parameters):
        if parameters["out_trade_no"] in self.trades:
            return build_error("OUT_TRADE_NO_USED", 403)
        self.trades[parameters["out_trade_no"]] = GatewayTrade(parameters["amount"]["total"], self.new_trade_state)
        return build_error("USERPAYING", 202) if self.new_trade_state == "paying" else self.handle_query(parameters)

    def handle_query(self, parameters):
        trade = self.trades.get(parameters["out_trade_no"])
        if trade is None:
            return build_error("ORDER_NOT_EXIST", 404)
        return build_trade_reply(parameters["out_trade_no"], TRADE_STATES[trade.state], trade.amount_cents)

    def handle_cancel(self, parameters):
        trade = self.trades.get(parameters["out_trade_no"])
        if trade is None:
            return build_error("ORDER_NOT_EXIST", 404)
        trade.state = "returned" if trade.state in {"paid", "returned"} else "closed"
        return 200, {"appid": APP_ID, "mchid": MERCHANT_ID, "out_trade_no": parameters["out_trade_no"]}

    def handle_refund(self, parameters):
        trade = self.trades.get(parameters["out_trade_no"])
        if trade is None or trade.amount_cents != parameters["amount"]["total"]:
            return build_error("INVALID_REQUEST")
        trade.refunds.setdefault(parameters["out_refund_no"], parameters["amount"]["refund"])
        return self.handle_query_refund(parameters)

    def handle_query_refund(self, parameters):
        refund_number = parameters["out_refund_no"]
        for trade in self.trades.values():
            if refund_number in trade.refunds:
                return build_refund_reply(refund_number, "SUCCESS", trade.refunds[refund_number])
        return build_error("RESOURCE_NOT_EXISTS", 404)

    def _is_authentic(self, method, target, headers, body):
        scheme, _, quoted_fields = headers["Authorization"].partition(" ")
        fields = dict(re.findall(r'(\w+)="([^"]*)"', quoted_fields))
        signed_text = f"{method}\n{target}\n{fields['timestamp']}\n{fields['nonce_str']}\n{body}\n"
        return (
            scheme == SIGNATURE_TYPE
            and fields["mchid"] in self.merchant_ids
            and fields["serial_no"] == CERTIFICATE_SERIAL_NUMBER
            and self.merchant_keys.is_valid_signature(signed_text, fields["signature"])
        )

    def _encode_reply(self, http_status, body):
        if isinstance(body, str):
            content_type, text = "text/html", body
        else:
            content_type, text = "application/json; charset=utf-8", json.dumps(body, ensure_ascii=False)
        timestamp, nonce = str(int(time.time())), secrets.token_hex(16)
        headers = {
            "Content-Type": content_type,
            "Wechatpay-Timestamp": timestamp,
            "Wechatpay-Nonce": nonce,
            "Wechatpay-Serial": PUBLIC_KEY_ID,
            "Wechatpay-Signature-Type": SIGNATURE_TYPE,
            "Wechatpay-Signature": self.signing_keys.sign_text(f"{timestamp}\n{nonce}\n{text}\n"),
        }
        return http_status, headers, text
