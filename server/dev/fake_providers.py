"""In-memory scan-to-pay providers. The last digit of the payment code selects the outcome."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from kaizhang.core.clock import Clock
from kaizhang.payments.provider import (
    CancelStatus,
    ChargeRequest,
    ChargeResult,
    ChargeStatus,
    Credentials,
    PaymentErrorCode,
    ProviderMethod,
    RefundRequest,
    RefundResult,
    RefundStatus,
    Trade,
    VerificationStatus,
)

FAILURE_DIGIT = "1"
PASSWORD_DIGIT = "2"
NEVER_CONFIRMED_DIGIT = "3"
UNREACHABLE_DIGIT = "4"
PASSWORD_ENTRY_DURATION = timedelta(seconds=5)


@dataclass
class FakeTrade:
    outcome_digit: str
    charged_at: datetime
    is_cancelled: bool = False


class FakeProvider:
    min_cancel_delay = timedelta(0)

    def __init__(self, method: ProviderMethod, clock: Clock) -> None:
        self.merchant_id = f"fake-{method}"
        self.trades: dict[str, FakeTrade] = {}
        self.refunds: dict[str, RefundRequest] = {}
        self._clock = clock

    def charge(self, request: ChargeRequest) -> ChargeResult:
        self.trades[request.trade.order_number] = FakeTrade(request.payment_code[-1], self._clock.now())
        return self.query_charge(request.trade)

    def query_charge(self, trade: Trade) -> ChargeResult:
        fake_trade = self.trades.get(trade.order_number)
        if fake_trade is None:
            return ChargeResult(ChargeStatus.NOT_FOUND, PaymentErrorCode.RESULT_UNKNOWN)
        if self._is_unreachable(trade):
            return ChargeResult(ChargeStatus.UNKNOWN, PaymentErrorCode.PROVIDER_UNREACHABLE)
        if fake_trade.is_cancelled:
            return ChargeResult(ChargeStatus.FAILED, PaymentErrorCode.CANCELLED)
        if fake_trade.outcome_digit == FAILURE_DIGIT:
            return ChargeResult(ChargeStatus.FAILED, PaymentErrorCode.INSUFFICIENT_FUNDS)
        if self._is_awaiting_password(fake_trade):
            return ChargeResult(ChargeStatus.USER_PAYING)
        return ChargeResult(ChargeStatus.SUCCEEDED, transaction_id=f"42{trade.order_number}")

    def cancel_charge(self, trade: Trade) -> CancelStatus:
        if self._is_unreachable(trade):
            return CancelStatus.UNKNOWN
        was_paid = self.query_charge(trade).status is ChargeStatus.SUCCEEDED
        if trade.order_number in self.trades:
            self.trades[trade.order_number].is_cancelled = True
        return CancelStatus.REFUNDED if was_paid else CancelStatus.CLOSED

    def refund_charge(self, request: RefundRequest) -> RefundResult:
        # An unrecorded trade is refunded too: demo data and earlier runs were charged by another process.
        if not self._is_unreachable(request.trade):
            self.refunds[request.refund_number] = request
        return self.query_refund(request)

    def query_refund(self, request: RefundRequest) -> RefundResult:
        if self._is_unreachable(request.trade):
            return RefundResult(RefundStatus.UNKNOWN, PaymentErrorCode.PROVIDER_UNREACHABLE)
        is_recorded = request.refund_number in self.refunds
        return RefundResult(RefundStatus.SUCCEEDED if is_recorded else RefundStatus.NOT_FOUND)

    def verify_credentials(self) -> VerificationStatus:
        return VerificationStatus.ACCEPTED

    def _is_unreachable(self, trade: Trade) -> bool:
        fake_trade = self.trades.get(trade.order_number)
        return fake_trade is not None and fake_trade.outcome_digit == UNREACHABLE_DIGIT

    def _is_awaiting_password(self, fake_trade: FakeTrade) -> bool:
        if fake_trade.outcome_digit == PASSWORD_DIGIT:
            return self._clock.now() < fake_trade.charged_at + PASSWORD_ENTRY_DURATION
        return fake_trade.outcome_digit == NEVER_CONFIRMED_DIGIT


class FakeProviderFactory:
    """Gives every store all three providers, with or without credentials."""

    def __init__(self, clock: Clock) -> None:
        self.providers = {method: FakeProvider(method, clock) for method in ProviderMethod}

    def is_available(self, method: ProviderMethod) -> bool:
        return True

    def create_provider(self, method: ProviderMethod, credentials: Credentials | None) -> FakeProvider:
        return self.providers[method]
