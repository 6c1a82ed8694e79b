"""Results that every adapter returns for the same situations."""

from kaizhang.payments.provider import ChargeResult, ChargeStatus, PaymentErrorCode, RefundResult, RefundStatus

CHARGE_UNREACHABLE = ChargeResult(ChargeStatus.UNKNOWN, PaymentErrorCode.PROVIDER_UNREACHABLE)
CHARGE_UNKNOWN = ChargeResult(ChargeStatus.UNKNOWN, PaymentErrorCode.RESULT_UNKNOWN)
CHARGE_NOT_FOUND = ChargeResult(ChargeStatus.NOT_FOUND, PaymentErrorCode.RESULT_UNKNOWN)
USER_PAYING = ChargeResult(ChargeStatus.USER_PAYING)
TRADE_CLOSED = ChargeResult(ChargeStatus.FAILED, PaymentErrorCode.CANCELLED)
CODE_INVALID = ChargeResult(ChargeStatus.FAILED, PaymentErrorCode.CODE_INVALID)
MERCHANT_REJECTED = ChargeResult(ChargeStatus.FAILED, PaymentErrorCode.MERCHANT_REJECTED)
INSUFFICIENT_FUNDS = ChargeResult(ChargeStatus.DECLINED, PaymentErrorCode.INSUFFICIENT_FUNDS)
DECLINED = ChargeResult(ChargeStatus.DECLINED, PaymentErrorCode.DECLINED)

REFUND_SUCCEEDED = RefundResult(RefundStatus.SUCCEEDED)
REFUND_NOT_FOUND = RefundResult(RefundStatus.NOT_FOUND)
REFUND_PROCESSING = RefundResult(RefundStatus.UNKNOWN)
REFUND_UNKNOWN = RefundResult(RefundStatus.UNKNOWN, PaymentErrorCode.RESULT_UNKNOWN)
REFUND_UNREACHABLE = RefundResult(RefundStatus.UNKNOWN, PaymentErrorCode.PROVIDER_UNREACHABLE)
REFUND_REJECTED = RefundResult(RefundStatus.FAILED, PaymentErrorCode.REFUND_REJECTED)
REFUND_UNFUNDED = RefundResult(RefundStatus.FAILED, PaymentErrorCode.MERCHANT_BALANCE_INSUFFICIENT)
