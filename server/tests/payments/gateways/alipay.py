"""A fake of the Alipay gateway. A reply is the inner response object, or an HTTP status for a transport error."""

import json
from decimal import Decimal
from urllib.parse import parse_qsl, urlsplit

from kaizhang.payments.provider import AlipayCredentials
from tests.payments.gateways.base import FakeGateway, GatewayTrade

APP_ID = "2021000122600001"
OPERATIONS = {
    "alipay.trade.pay": "charge",
    "alipay.trade.query": "query",
    "alipay.trade.cancel": "cancel",
    "alipay.trade.refund": "refund",
    "alipay.trade.fastpay.refund.query": "query_refund",
}
TRADE_STATES = {
    "paying": "WAIT_BUYER_PAY",
    "paid": "TRADE_SUCCESS",
    "closed": "TRADE_CLOSED",
    "returned": "TRADE_CLOSED",
}


def build_error(sub_code, code="40004"):
    return {"code": code, "msg": "Business Failed", "sub_code": sub_code, "sub_msg": "业务处理失败"}


def build_success(order_number, **fields):
    return {"code": "10000", "msg": "Success", "out_trade_no": order_number, **fields}


def parse_yuan(text):
    return int(Decimal(text) * 100)


class AlipayGateway(FakeGateway):
    method = "alipay"
    payment_code = "28763443825664394"

    def __init__(self):
        super().__init__()
        self.credentials = AlipayCredentials(APP_ID, self.merchant_keys.private_pem, self.signing_keys.public_pem)

    def handle_request(self, method, target, headers, body):
        fields = dict(parse_qsl(urlsplit(target).query) + parse_qsl(body))
        signature = fields.pop("sign")
        signed_text = "&".join(f"{name}={value}" for name, value in sorted(fields.items()))
        if fields["app_id"] == APP_ID and self.merchant_keys.is_valid_signature(signed_text, signature):
            reply = self.dispatch_call(OPERATIONS[fields["method"]], json.loads(fields["biz_content"]))
        else:
            reply = build_error("isv.invalid-signature", "40002")
        if isinstance(reply, int):
            return reply, {"Content-Type": "text/html"}, "<html>Bad Gateway</html>"
        reply_text = json.dumps(reply, ensure_ascii=False, separators=(",", ":"))
        reply_name = fields["method"].replace(".", "_")
        text = f'{{"{reply_name}_response":{reply_text},"sign":"{self.signing_keys.sign_text(reply_text)}"}}'
        return 200, {"Content-Type": "application/json;charset=utf-8"}, text

    def handle_charge(self, parameters):
        order_number = parameters["out_trade_no"]
        if order_number in self.trades:
            return build_error("ACQ.TRADE_STATUS_ERROR")
        self.trades[order_number] = GatewayTrade(parse_yuan(parameters["total_amount"]), self.new_trade_state)
        reply = self._describe_trade(order_number)
        return reply | {"code": "10003"} if self.new_trade_state == "paying" else reply

    def handle_query(self, parameters):
        trade = self.trades.get(parameters["out_trade_no"])
        if trade is None:
            return build_error("ACQ.TRADE_NOT_EXIST")
        return self._describe_trade(parameters["out_trade_no"]) | {"trade_status": TRADE_STATES[trade.state]}

    def handle_cancel(self, parameters):
        reply = build_success(parameters["out_trade_no"], retry_flag="N")
        trade = self.trades.get(parameters["out_trade_no"])
        if trade is None:
            return reply
        trade.state = "returned" if trade.state in {"paid", "returned"} else "closed"
        return reply | {"action": "refund" if trade.state == "returned" else "close"}

    def handle_refund(self, parameters):
        trade = self.trades.get(parameters["out_trade_no"])
        if trade is None:
            return build_error("ACQ.TRADE_NOT_EXIST")
        is_repeat = parameters["out_request_no"] in trade.refunds
        trade.refunds.setdefault(parameters["out_request_no"], parse_yuan(parameters["refund_amount"]))
        return build_success(parameters["out_trade_no"], fund_change="N" if is_repeat else "Y")

    def handle_query_refund(self, parameters):
        trade = self.trades.get(parameters["out_trade_no"])
        if trade is None:
            return build_error("ACQ.TRADE_NOT_EXIST")
        if parameters["out_request_no"] not in trade.refunds:
            return {"code": "10000", "msg": "Success"}
        return build_success(
            parameters["out_trade_no"], out_request_no=parameters["out_request_no"], refund_status="REFUND_SUCCESS"
        )

    def _describe_trade(self, order_number):
        yuan, fen = divmod(self.trades[order_number].amount_cents, 100)
        return build_success(order_number, trade_no="2027011022001400000000000001", total_amount=f"{yuan}.{fen:02}")
