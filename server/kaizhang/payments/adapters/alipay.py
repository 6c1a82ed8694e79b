"""Alipay face-to-face payment, as a direct merchant in public-key mode."""

import logging
import re
from datetime import timedelta
from functools import cached_property

from alipay.aop.api.AlipayClientConfig import AlipayClientConfig
from alipay.aop.api.DefaultAlipayClient import DefaultAlipayClient
from alipay.aop.api.domain.AlipayTradeCancelModel import AlipayTradeCancelModel
from alipay.aop.api.domain.AlipayTradeFastpayRefundQueryModel import AlipayTradeFastpayRefundQueryModel
from alipay.aop.api.domain.AlipayTradePayModel import AlipayTradePayModel
from alipay.aop.api.domain.AlipayTradeQueryModel import AlipayTradeQueryModel
from alipay.aop.api.domain.AlipayTradeRefundModel import AlipayTradeRefundModel
from alipay.aop.api.exception.Exception import ResponseException
from alipay.aop.api.request.AlipayTradeCancelRequest import AlipayTradeCancelRequest
from alipay.aop.api.request.AlipayTradeFastpayRefundQueryRequest import AlipayTradeFastpayRefundQueryRequest
from alipay.aop.api.request.AlipayTradePayRequest import AlipayTradePayRequest
from alipay.aop.api.request.AlipayTradeQueryRequest import AlipayTradeQueryRequest
from alipay.aop.api.request.AlipayTradeRefundRequest import AlipayTradeRefundRequest
from cryptography.hazmat.primitives.serialization import PrivateFormat

from kaizhang.payments.adapters import alipay_replies, results
from kaizhang.payments.adapters.alipay_replies import Reply, convert_to_yuan
from kaizhang.payments.keys import format_private_key, load_private_key
from kaizhang.payments.provider import (
    AlipayCredentials,
    CancelStatus,
    ChargeRequest,
    ChargeResult,
    RefundRequest,
    RefundResult,
    Trade,
    VerificationStatus,
)
from kaizhang.payments.trade_numbers import generate_order_number

logger = logging.getLogger(__name__)

FORBIDDEN_SUBJECT_CHARACTERS = re.compile(r"[/=&]")
DEFAULT_SUBJECT = "门店消费"
# Bounds how long a trade stays payable when its cancel is lost. Alipay's default is 3 hours.
TRADE_LIFETIME = "2m"


class AlipayProvider:
    min_cancel_delay = timedelta(0)

    def __init__(self, credentials: AlipayCredentials, timeout_seconds: float) -> None:
        self.merchant_id = credentials.merchant_id
        self._credentials = credentials
        self._timeout_seconds = timeout_seconds

    def charge(self, request: ChargeRequest) -> ChargeResult:
        model = AlipayTradePayModel()
        model.out_trade_no = request.trade.order_number
        model.scene = "bar_code"
        model.auth_code = request.payment_code
        model.subject = FORBIDDEN_SUBJECT_CHARACTERS.sub(" ", request.store_name).strip() or DEFAULT_SUBJECT
        model.total_amount = str(convert_to_yuan(request.trade.amount_cents))
        model.timeout_express = TRADE_LIFETIME
        reply = self._send_request(AlipayTradePayRequest(biz_model=model))
        return alipay_replies.map_pay_reply(reply, request.trade) if reply else results.CHARGE_UNREACHABLE

    def query_charge(self, trade: Trade) -> ChargeResult:
        reply = self._send_request(_build_query(trade.order_number))
        return alipay_replies.map_query_reply(reply, trade) if reply else results.CHARGE_UNREACHABLE

    def cancel_charge(self, trade: Trade) -> CancelStatus:
        model = AlipayTradeCancelModel()
        model.out_trade_no = trade.order_number
        reply = self._send_request(AlipayTradeCancelRequest(biz_model=model))
        return alipay_replies.map_cancel_reply(reply, trade) if reply else CancelStatus.UNKNOWN

    def refund_charge(self, request: RefundRequest) -> RefundResult:
        model = AlipayTradeRefundModel()
        model.out_trade_no = request.trade.order_number
        model.out_request_no = request.refund_number
        model.refund_amount = str(convert_to_yuan(request.amount_cents))
        reply = self._send_request(AlipayTradeRefundRequest(biz_model=model))
        return alipay_replies.map_refund_reply(reply, request) if reply else results.REFUND_UNREACHABLE

    def query_refund(self, request: RefundRequest) -> RefundResult:
        model = AlipayTradeFastpayRefundQueryModel()
        model.out_trade_no = request.trade.order_number
        model.out_request_no = request.refund_number
        reply = self._send_request(AlipayTradeFastpayRefundQueryRequest(biz_model=model))
        return alipay_replies.map_refund_query_reply(reply, request) if reply else results.REFUND_UNREACHABLE

    def verify_credentials(self) -> VerificationStatus:
        try:
            reply = Reply.model_validate_json(self._client.execute(_build_query(generate_order_number())))
        except ResponseException:
            # Alipay answered, but `public_key` does not verify the reply.
            return VerificationStatus.REJECTED
        except Exception as error:
            self._log_failure(error)
            return VerificationStatus.UNREACHABLE
        return alipay_replies.map_verification_reply(reply)

    @cached_property
    def _client(self) -> DefaultAlipayClient:
        config = AlipayClientConfig()
        config.app_id = self._credentials.app_id
        # The SDK reads only PKCS#1.
        private_key = load_private_key(self._credentials.private_key)
        config.app_private_key = format_private_key(private_key, PrivateFormat.TraditionalOpenSSL)
        config.alipay_public_key = self._credentials.public_key
        config.timeout = self._timeout_seconds
        return DefaultAlipayClient(config)

    def _send_request(self, request: object) -> Reply | None:
        """Return None when there is no usable reply."""
        try:
            return Reply.model_validate_json(self._client.execute(request))
        except Exception as error:
            # Besides its own exceptions, the SDK raises TimeoutError, and TypeError for an HTTP status other than 200.
            self._log_failure(error)
            return None

    def _log_failure(self, error: Exception) -> None:
        # The SDK's messages quote the whole reply, so only the type is logged.
        logger.warning("Alipay call for app_id=%s raised %s", self.merchant_id, type(error).__name__)


def _build_query(order_number: str) -> AlipayTradeQueryRequest:
    model = AlipayTradeQueryModel()
    model.out_trade_no = order_number
    return AlipayTradeQueryRequest(biz_model=model)
