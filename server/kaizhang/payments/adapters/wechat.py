"""WeChat Pay API v3, as a direct merchant in public-key mode."""

import logging
from collections.abc import Callable
from datetime import timedelta
from functools import cached_property

from wechatpayv3 import WeChatPay, WeChatPayType

from kaizhang.payments.adapters import results, wechat_replies
from kaizhang.payments.adapters.wechat_replies import Reply
from kaizhang.payments.provider import (
    CancelStatus,
    ChargeRequest,
    ChargeResult,
    RefundRequest,
    RefundResult,
    Trade,
    VerificationStatus,
    WechatCredentials,
)
from kaizhang.payments.trade_numbers import generate_order_number

logger = logging.getLogger(__name__)

CURRENCY = "CNY"
# The limit is 127; whether it counts characters or UTF-8 bytes is undocumented.
MAX_DESCRIPTION_BYTES = 127


class WechatProvider:
    min_cancel_delay = timedelta(seconds=15)

    def __init__(self, credentials: WechatCredentials, timeout_seconds: float) -> None:
        self.merchant_id = credentials.merchant_id
        self._credentials = credentials
        self._timeout_seconds = timeout_seconds

    def charge(self, request: ChargeRequest) -> ChargeResult:
        reply = self._send_request(
            lambda: self._client.pay(
                description=request.store_name.encode()[:MAX_DESCRIPTION_BYTES].decode(errors="ignore"),
                out_trade_no=request.trade.order_number,
                amount={"total": request.trade.amount_cents, "currency": CURRENCY},
                payer={"auth_code": request.payment_code},
                scene_info={"store_info": {"out_id": request.store_code}},
                # Without this argument the library demands a notify_url, whatever the client's type.
                pay_type=WeChatPayType.CODEPAY,
            )
        )
        if reply is None:
            return results.CHARGE_UNREACHABLE
        return wechat_replies.map_charge_reply(reply, request.trade, self.merchant_id)

    def query_charge(self, trade: Trade) -> ChargeResult:
        reply = self._send_request(lambda: self._client.query(out_trade_no=trade.order_number))
        return wechat_replies.map_query_reply(reply, trade, self.merchant_id) if reply else results.CHARGE_UNREACHABLE

    def cancel_charge(self, trade: Trade) -> CancelStatus:
        reply = self._send_request(lambda: self._client.codepay_reverse(out_trade_no=trade.order_number))
        return wechat_replies.map_reverse_reply(reply, trade) if reply else CancelStatus.UNKNOWN

    def refund_charge(self, request: RefundRequest) -> RefundResult:
        reply = self._send_request(
            lambda: self._client.refund(
                out_refund_no=request.refund_number,
                out_trade_no=request.trade.order_number,
                amount={"refund": request.amount_cents, "total": request.trade.amount_cents, "currency": CURRENCY},
            )
        )
        return wechat_replies.map_refund_reply(reply, request) if reply else results.REFUND_UNREACHABLE

    def query_refund(self, request: RefundRequest) -> RefundResult:
        reply = self._send_request(lambda: self._client.query_refund(out_refund_no=request.refund_number))
        return wechat_replies.map_refund_query_reply(reply, request) if reply else results.REFUND_UNREACHABLE

    def verify_credentials(self) -> VerificationStatus:
        reply = self._send_request(lambda: self._client.query(out_trade_no=generate_order_number()))
        return wechat_replies.map_verification_reply(reply) if reply else VerificationStatus.UNREACHABLE

    @cached_property
    def _client(self) -> WeChatPay:
        # Built on first use: loading the RSA key is slow, and a provider is created while the store row is locked.
        return WeChatPay(
            wechatpay_type=WeChatPayType.CODEPAY,
            mchid=self._credentials.merchant_id,
            appid=self._credentials.app_id,
            cert_serial_no=self._credentials.certificate_serial_number,
            apiv3_key=self._credentials.api_v3_key,
            private_key=self._credentials.private_key,
            public_key=self._credentials.public_key,
            public_key_id=self._credentials.public_key_id,
            timeout=self._timeout_seconds,
        )

    def _send_request(self, call_client: Callable[[], tuple[int, str | bytes]]) -> Reply | None:
        """Return None when there is no usable reply."""
        try:
            return Reply.parse(*call_client())
        except Exception as error:
            # The library raises plain Exception for a bad signature. Messages can quote the reply, so none is logged.
            logger.warning("WeChat Pay call for merchant_id=%s raised %s", self.merchant_id, type(error).__name__)
            return None
