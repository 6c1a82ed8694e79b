from enum import Enum, auto

from dev.fake_providers import FakeProvider
from kaizhang.payments.provider import PaymentErrorCode, RefundResult, RefundStatus

NO_ANSWER = RefundResult(RefundStatus.UNKNOWN, PaymentErrorCode.PROVIDER_UNREACHABLE)


class RefundFault(Enum):
    REQUEST_LOST = auto()
    REPLY_LOST = auto()
    REFUSED = auto()


class FaultyRefundProvider(FakeProvider):
    """A fake provider whose refund requests suffer `fault` while it is set. `refund_requests` lists every request."""

    def __init__(self, method, clock):
        super().__init__(method, clock)
        self.fault = None
        self.refund_requests = []

    def refund_charge(self, request):
        self.refund_requests.append(request)
        if self.fault is RefundFault.REQUEST_LOST:
            return NO_ANSWER
        if self.fault is RefundFault.REFUSED:
            return RefundResult(RefundStatus.FAILED, PaymentErrorCode.MERCHANT_BALANCE_INSUFFICIENT)
        result = super().refund_charge(request)
        return NO_ANSWER if self.fault is RefundFault.REPLY_LOST else result
