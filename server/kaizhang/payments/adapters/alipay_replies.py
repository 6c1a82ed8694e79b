"""Maps verified Alipay replies to results. Anything unlisted is unknown."""

import logging
from decimal import Decimal

from pydantic import BaseModel

from kaizhang.payments.adapters import results
from kaizhang.payments.provider import (
    CancelStatus,
    ChargeResult,
    ChargeStatus,
    RefundRequest,
    RefundResult,
    Trade,
    VerificationStatus,
)

logger = logging.getLogger(__name__)

SUCCESS_CODE = "10000"
USER_PAYING_CODE = "10003"
GATEWAY_REJECTION_CODES = {"20001", "40001", "40002", "40006"}
TRADE_NOT_FOUND = "ACQ.TRADE_NOT_EXIST"
MERCHANT_ERRORS = {
    "ACQ.INVALID_PARAMETER",
    "ACQ.ACCESS_FORBIDDEN",
    "ACQ.PARTNER_ERROR",
    "ACQ.EXIST_FORBIDDEN_WORD",
    "ACQ.TOTAL_FEE_EXCEED",
    "ACQ.SELLER_BEEN_BLOCKED",
    "ACQ.BEYOND_PAY_RESTRICTION",
    "ACQ.INVALID_STORE_ID",
}
CUSTOMER_ERRORS = {
    "ACQ.NO_PAYMENT_INSTRUMENTS_AVAILABLE",
    "ACQ.ERROR_BALANCE_PAYMENT_DISABLE",
    "ACQ.BUYER_ENABLE_STATUS_FORBID",
    "ACQ.BUYER_SELLER_EQUAL",
    "ACQ.BUYER_PAYMENT_AMOUNT_DAY_LIMIT_ERROR",
    "ACQ.BUYER_PAYMENT_AMOUNT_MONTH_LIMIT_ERROR",
    "ACQ.PAYMENT_REQUEST_HAS_RISK",
    "ACQ.USER_FACE_PAYMENT_SWITCH_OFF",
}
PAY_ERRORS = {
    **dict.fromkeys(MERCHANT_ERRORS, results.MERCHANT_REJECTED),
    **dict.fromkeys(CUSTOMER_ERRORS, results.DECLINED),
    "ACQ.PAYMENT_AUTH_CODE_INVALID": results.CODE_INVALID,
    "ACQ.PAYMENT_FAIL": results.CODE_INVALID,
    "ACQ.PULL_MOBILE_CASHIER_FAIL": results.CODE_INVALID,
    "ACQ.TRADE_HAS_CLOSE": results.TRADE_CLOSED,
    "ACQ.BUYER_BALANCE_NOT_ENOUGH": results.INSUFFICIENT_FUNDS,
    "ACQ.BUYER_BANKCARD_BALANCE_NOT_ENOUGH": results.INSUFFICIENT_FUNDS,
}
PAID_STATES = {"TRADE_SUCCESS", "TRADE_FINISHED"}
UNPAID_STATES = {"WAIT_BUYER_PAY": results.USER_PAYING, "TRADE_CLOSED": results.TRADE_CLOSED}
CANCEL_REFUSALS = {
    "ACQ.SELLER_BALANCE_NOT_ENOUGH",
    "ACQ.TRADE_HAS_FINISHED",
    "ACQ.TRADE_CANCEL_TIME_OUT",
    "ACQ.CANCEL_NOT_ALLOWED",
    "ACQ.REASON_TRADE_BEEN_FREEZEN",
    "ACQ.REASON_TRADE_REFUND_FEE_ERR",
}
REFUND_ERRORS = {
    "ACQ.SELLER_BALANCE_NOT_ENOUGH": results.REFUND_UNFUNDED,
    "ACQ.REFUND_AMT_NOT_EQUAL_TOTAL": results.REFUND_REJECTED,
    "ACQ.REASON_TRADE_REFUND_FEE_ERR": results.REFUND_REJECTED,
    "ACQ.TRADE_NOT_ALLOW_REFUND": results.REFUND_REJECTED,
    "ACQ.TRADE_HAS_FINISHED": results.REFUND_REJECTED,
    "ACQ.INVALID_PARAMETER": results.REFUND_REJECTED,
    TRADE_NOT_FOUND: results.REFUND_REJECTED,
}


class Reply(BaseModel):
    code: str
    sub_code: str = ""
    out_trade_no: str | None = None
    out_request_no: str | None = None
    trade_no: str | None = None
    trade_status: str = ""
    total_amount: Decimal | None = None
    retry_flag: str = ""
    action: str = ""
    fund_change: str = ""
    refund_status: str = ""


def convert_to_yuan(amount_cents: int) -> Decimal:
    return Decimal(amount_cents).scaleb(-2)


def map_pay_reply(reply: Reply, trade: Trade) -> ChargeResult:
    if reply.code == SUCCESS_CODE:
        return _map_paid_trade(reply, trade)
    if reply.code == USER_PAYING_CODE:
        return results.USER_PAYING
    if reply.code in GATEWAY_REJECTION_CODES:
        return results.MERCHANT_REJECTED
    return PAY_ERRORS.get(reply.sub_code, results.CHARGE_UNKNOWN)


def map_query_reply(reply: Reply, trade: Trade) -> ChargeResult:
    if not _is_success_for(reply, trade):
        return results.CHARGE_NOT_FOUND if reply.sub_code == TRADE_NOT_FOUND else results.CHARGE_UNKNOWN
    if reply.trade_status in PAID_STATES:
        return _map_paid_trade(reply, trade)
    return UNPAID_STATES.get(reply.trade_status, results.CHARGE_UNKNOWN)


def map_cancel_reply(reply: Reply, trade: Trade) -> CancelStatus:
    if _is_success_for(reply, trade) and reply.retry_flag == "N":
        return CancelStatus.REFUNDED if reply.action == "refund" else CancelStatus.CLOSED
    return CancelStatus.REFUSED if reply.sub_code in CANCEL_REFUSALS else CancelStatus.UNKNOWN


def map_refund_reply(reply: Reply, request: RefundRequest) -> RefundResult:
    if _is_success_for(reply, request.trade) and reply.fund_change == "Y":
        return results.REFUND_SUCCEEDED
    return REFUND_ERRORS.get(reply.sub_code, results.REFUND_UNKNOWN)


def map_refund_query_reply(reply: Reply, request: RefundRequest) -> RefundResult:
    if reply.code == SUCCESS_CODE and not reply.refund_status:
        return results.REFUND_NOT_FOUND
    if reply.refund_status == "REFUND_SUCCESS" and reply.out_request_no == request.refund_number:
        return results.REFUND_SUCCEEDED
    # Sending the refund again turns a missing trade into a definite rejection.
    return results.REFUND_NOT_FOUND if reply.sub_code == TRADE_NOT_FOUND else results.REFUND_UNKNOWN


def map_verification_reply(reply: Reply) -> VerificationStatus:
    """`reply` answers a query for an unused order number, which only an authenticated merchant gets as not found."""
    if reply.sub_code == TRADE_NOT_FOUND:
        return VerificationStatus.ACCEPTED
    is_rejected = reply.code in GATEWAY_REJECTION_CODES or reply.sub_code in MERCHANT_ERRORS
    return VerificationStatus.REJECTED if is_rejected else VerificationStatus.UNREACHABLE


def _is_success_for(reply: Reply, trade: Trade) -> bool:
    return reply.code == SUCCESS_CODE and reply.out_trade_no == trade.order_number


def _map_paid_trade(reply: Reply, trade: Trade) -> ChargeResult:
    if reply.out_trade_no != trade.order_number or reply.total_amount != convert_to_yuan(trade.amount_cents):
        logger.error("Alipay reply does not match order_number=%s", trade.order_number)
        return results.CHARGE_UNKNOWN
    return ChargeResult(ChargeStatus.SUCCEEDED, transaction_id=reply.trade_no)
