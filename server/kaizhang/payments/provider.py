"""The interface between the payment state machine and a scan-to-pay provider."""

from dataclasses import dataclass, field
from datetime import timedelta
from enum import StrEnum, auto
from typing import Protocol


class ProviderMethod(StrEnum):
    WECHAT = auto()
    ALIPAY = auto()
    BESTPAY = auto()


class PaymentErrorCode(StrEnum):
    """Why a payment or refund failed, or why its result is unknown. The app translates these codes."""

    CODE_INVALID = auto()
    INSUFFICIENT_FUNDS = auto()
    DECLINED = auto()
    MERCHANT_REJECTED = auto()
    MERCHANT_BALANCE_INSUFFICIENT = auto()
    REFUND_REJECTED = auto()
    PROVIDER_UNREACHABLE = auto()
    RESULT_UNKNOWN = auto()
    TIMED_OUT = auto()
    CANCELLED = auto()
    CLOSED_BY_OWNER = auto()


class ChargeStatus(StrEnum):
    SUCCEEDED = auto()
    USER_PAYING = auto()
    # The provider holds no trade that can still be paid.
    FAILED = auto()
    # The customer's wallet refused. Final for the clerk, but providers advise cancelling the trade afterwards.
    DECLINED = auto()
    # Reported as failed in a way that has coincided with debits, so only a confirmed cancel makes it final.
    CANCEL_REQUIRED = auto()
    # The charge may still be in transit.
    NOT_FOUND = auto()
    UNKNOWN = auto()


class CancelStatus(StrEnum):
    # The trade is closed. A provider that does not distinguish may also have returned a debit.
    CLOSED = auto()
    REFUNDED = auto()
    NOT_FOUND = auto()
    # The provider answered that this trade cannot be cancelled.
    REFUSED = auto()
    UNKNOWN = auto()


class RefundStatus(StrEnum):
    SUCCEEDED = auto()
    FAILED = auto()
    # The provider has no such refund: send it again with the same number.
    NOT_FOUND = auto()
    # Still processing, or no usable reply.
    UNKNOWN = auto()


class VerificationStatus(StrEnum):
    ACCEPTED = auto()
    REJECTED = auto()
    UNREACHABLE = auto()


@dataclass(frozen=True)
class Trade:
    """A charge as the provider knows it. `order_number` is its `out_trade_no`."""

    order_number: str
    amount_cents: int


@dataclass(frozen=True)
class ChargeRequest:
    trade: Trade
    payment_code: str = field(repr=False)
    store_name: str
    store_code: str


@dataclass(frozen=True)
class RefundRequest:
    """`refund_number` is alphanumeric, at most 64 characters, and the same on every attempt of one refund."""

    trade: Trade
    refund_number: str
    amount_cents: int


@dataclass(frozen=True)
class ChargeResult:
    status: ChargeStatus
    error_code: PaymentErrorCode | None = None
    transaction_id: str | None = None


@dataclass(frozen=True)
class RefundResult:
    status: RefundStatus
    error_code: PaymentErrorCode | None = None


@dataclass(frozen=True)
class WechatCredentials:
    merchant_id: str
    app_id: str
    certificate_serial_number: str
    public_key_id: str
    api_v3_key: str = field(repr=False)
    private_key: str = field(repr=False)
    public_key: str = field(repr=False)


@dataclass(frozen=True)
class AlipayCredentials:
    app_id: str
    private_key: str = field(repr=False)
    public_key: str = field(repr=False)

    @property
    def merchant_id(self) -> str:
        """An Alipay application belongs to one merchant, and its requests name no other id."""
        return self.app_id


Credentials = WechatCredentials | AlipayCredentials


class PaymentProvider(Protocol):
    """One merchant account at one provider.

    Every call blocks on the network, so none runs inside a transaction. No call raises: a timeout or an unverifiable
    reply is an unknown result.
    """

    @property
    def merchant_id(self) -> str: ...

    @property
    def min_cancel_delay(self) -> timedelta:
        """How long after a charge the provider starts to accept its cancel."""

    def charge(self, request: ChargeRequest) -> ChargeResult: ...

    def query_charge(self, trade: Trade) -> ChargeResult: ...

    def cancel_charge(self, trade: Trade) -> CancelStatus: ...

    def refund_charge(self, request: RefundRequest) -> RefundResult: ...

    def query_refund(self, request: RefundRequest) -> RefundResult: ...

    def verify_credentials(self) -> VerificationStatus: ...


class ProviderFactory(Protocol):
    def is_available(self, method: ProviderMethod) -> bool:
        """Whether a store can use `method` at all."""

    def create_provider(self, method: ProviderMethod, credentials: Credentials | None) -> PaymentProvider | None:
        """Return None when `method` cannot be used with `credentials`. Makes no network call."""
