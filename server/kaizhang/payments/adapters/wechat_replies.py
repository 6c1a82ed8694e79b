"""Maps WeChat Pay v3 replies to results. Anything unlisted is unknown."""

import logging
from dataclasses import dataclass
from typing import Self

from pydantic import BaseModel

from kaizhang.payments.adapters import results
from kaizhang.payments.provider import (
    CancelStatus,
    ChargeResult,
    ChargeStatus,
    PaymentErrorCode,
    RefundRequest,
    RefundResult,
    Trade,
    VerificationStatus,
)

logger = logging.getLogger(__name__)

# Error codes are listed without underscores, because API v2 and v3 spell the same code with and without them.
ORDER_NOT_FOUND_CODES = {"ORDERNOTEXIST", "ORDERNOTEXISTS", "RESOURCENOTEXISTS"}
MERCHANT_ERROR_CODES = {
    "PARAMERROR",
    "INVALIDREQUEST",
    "SIGNERROR",
    "NOAUTH",
    "APPIDMCHIDNOTMATCH",
    "APPIDNOTEXIST",
    "MCHIDNOTEXIST",
    "MCHNOTEXISTS",
}
CHARGE_ERRORS = {
    **dict.fromkeys(MERCHANT_ERROR_CODES, results.MERCHANT_REJECTED),
    **dict.fromkeys(("AUTHCODEEXPIRE", "AUTHCODEINVALID", "AUTHCODEERROR"), results.CODE_INVALID),
    **dict.fromkeys(("NOTSUPORTCARD", "TRADEERROR", "BUYERMISMATCH"), results.DECLINED),
    **dict.fromkeys(("ORDERCLOSED", "ORDERREVERSED"), results.TRADE_CLOSED),
    "NOTENOUGH": results.INSUFFICIENT_FUNDS,
}
PAID_STATES = {"SUCCESS", "REFUND"}
UNPAID_STATES = {
    "USERPAYING": results.USER_PAYING,
    "PAYERROR": ChargeResult(ChargeStatus.CANCEL_REQUIRED, PaymentErrorCode.DECLINED),
    "CLOSED": results.TRADE_CLOSED,
    "REVOKED": results.TRADE_CLOSED,
}
REFUND_ERRORS = {
    **dict.fromkeys(MERCHANT_ERROR_CODES | {"USERACCOUNTABNORMAL", "RESOURCENOTEXISTS"}, results.REFUND_REJECTED),
    "NOTENOUGH": results.REFUND_UNFUNDED,
}
REFUND_STATES = {
    "SUCCESS": results.REFUND_SUCCEEDED,
    "PROCESSING": results.REFUND_PROCESSING,
    "CLOSED": results.REFUND_REJECTED,
}


class Amount(BaseModel):
    total: int | None = None
    refund: int | None = None


class ReplyBody(BaseModel):
    code: str = ""
    mchid: str | None = None
    out_trade_no: str | None = None
    out_refund_no: str | None = None
    transaction_id: str | None = None
    trade_state: str = ""
    status: str = ""
    amount: Amount = Amount()


@dataclass(frozen=True)
class Reply:
    http_status: int
    body: ReplyBody

    @classmethod
    def parse(cls, http_status: int, content: str | bytes) -> Self:
        return cls(http_status, ReplyBody.model_validate_json(content or "{}"))

    @property
    def error_code(self) -> str:
        """The business error code. Empty for 429 and 5xx, whose bodies do not describe the trade."""
        is_conclusive = self.http_status < 500 and self.http_status != 429
        return self.body.code.replace("_", "") if is_conclusive else ""


def map_charge_reply(reply: Reply, trade: Trade, merchant_id: str) -> ChargeResult:
    if reply.http_status == 202 or reply.error_code == "USERPAYING":
        return results.USER_PAYING
    if reply.http_status == 200:
        return _map_trade_state(reply.body, trade, merchant_id)
    return CHARGE_ERRORS.get(reply.error_code, results.CHARGE_UNKNOWN)


def map_query_reply(reply: Reply, trade: Trade, merchant_id: str) -> ChargeResult:
    if reply.http_status == 200:
        return _map_trade_state(reply.body, trade, merchant_id)
    return results.CHARGE_NOT_FOUND if reply.error_code in ORDER_NOT_FOUND_CODES else results.CHARGE_UNKNOWN


def map_reverse_reply(reply: Reply, trade: Trade) -> CancelStatus:
    if reply.http_status == 204 or (reply.http_status == 200 and reply.body.out_trade_no == trade.order_number):
        return CancelStatus.CLOSED
    if reply.error_code in ORDER_NOT_FOUND_CODES:
        return CancelStatus.NOT_FOUND
    return CancelStatus.REFUSED if reply.error_code == "REVERSEEXPIRE" else CancelStatus.UNKNOWN


def map_refund_reply(reply: Reply, request: RefundRequest) -> RefundResult:
    if reply.http_status == 200:
        return _map_refund_state(reply.body, request)
    return REFUND_ERRORS.get(reply.error_code, results.REFUND_UNKNOWN)


def map_refund_query_reply(reply: Reply, request: RefundRequest) -> RefundResult:
    if reply.http_status == 200:
        return _map_refund_state(reply.body, request)
    return results.REFUND_NOT_FOUND if reply.error_code == "RESOURCENOTEXISTS" else results.REFUND_UNKNOWN


def map_verification_reply(reply: Reply) -> VerificationStatus:
    """`reply` answers a query for an unused order number, which only an authenticated merchant gets as not found."""
    if reply.error_code in ORDER_NOT_FOUND_CODES:
        return VerificationStatus.ACCEPTED
    return VerificationStatus.REJECTED if reply.error_code else VerificationStatus.UNREACHABLE


def _map_trade_state(body: ReplyBody, trade: Trade, merchant_id: str) -> ChargeResult:
    is_same_trade = body.out_trade_no == trade.order_number and body.mchid == merchant_id
    is_paid = body.trade_state in PAID_STATES
    if not is_same_trade or (is_paid and body.amount.total != trade.amount_cents):
        logger.error("WeChat Pay reply does not match order_number=%s", trade.order_number)
        return results.CHARGE_UNKNOWN
    if is_paid:
        return ChargeResult(ChargeStatus.SUCCEEDED, transaction_id=body.transaction_id)
    return UNPAID_STATES.get(body.trade_state, results.CHARGE_UNKNOWN)


def _map_refund_state(body: ReplyBody, request: RefundRequest) -> RefundResult:
    if body.out_refund_no != request.refund_number or body.amount.refund != request.amount_cents:
        logger.error("WeChat Pay reply does not match refund_number=%s", request.refund_number)
        return results.REFUND_UNKNOWN
    return REFUND_STATES.get(body.status, results.REFUND_UNKNOWN)
