from uuid import UUID

from kaizhang.core.errors import InvalidInputError, RuleViolationError, ServiceUnavailableError


class UnsupportedPaymentCodeError(InvalidInputError):
    code = "unsupported_payment_code"

    def __init__(self) -> None:
        super().__init__("code is missing, or lacks the prefix and length of a WeChat Pay, Alipay or Bestpay code")


class PaymentCodeMismatchError(InvalidInputError):
    code = "payment_code_mismatch"

    def __init__(self, method: str, code_method: str) -> None:
        super().__init__(
            f"method is {method}, but code belongs to {code_method}", {"method": method, "codeMethod": code_method}
        )


class PaymentMethodUnavailableError(RuleViolationError):
    code = "payment_method_unavailable"

    def __init__(self, method: str) -> None:
        super().__init__(f"This server has no adapter for method {method}", {"method": method})


class PaymentMethodNotConfiguredError(RuleViolationError):
    code = "payment_method_not_configured"

    def __init__(self, method: str) -> None:
        super().__init__(f"The store has no usable credentials for method {method}", {"method": method})


class MerchantAccountChangedError(RuleViolationError):
    code = "merchant_account_changed"

    def __init__(self, payment_id: UUID, method: str) -> None:
        super().__init__(
            f"Payment {payment_id} went to a {method} merchant account that the store no longer uses",
            {"paymentId": payment_id, "method": method},
        )


class PaymentAccountInUseError(RuleViolationError):
    code = "payment_account_in_use"

    def __init__(self, method: str) -> None:
        super().__init__(
            f"The {method} merchant account cannot change while one of its payments or refunds is unresolved",
            {"method": method},
        )


class InvalidKeyError(InvalidInputError):
    code = "invalid_key"

    def __init__(self, field: str, reason: str) -> None:
        super().__init__(f"{field}: {reason}", {"field": field})


class OwnPublicKeyError(InvalidInputError):
    code = "own_public_key"

    def __init__(self) -> None:
        super().__init__("publicKey belongs to privateKey; it must be the provider's key", {"field": "publicKey"})


class CredentialsRejectedError(InvalidInputError):
    code = "credentials_rejected"

    def __init__(self, method: str) -> None:
        super().__init__(f"A {method} query with these credentials was rejected", {"method": method})


class VerificationUnavailableError(ServiceUnavailableError):
    code = "verification_unavailable"

    def __init__(self, method: str) -> None:
        super().__init__(f"{method} did not answer the query that verifies the credentials", {"method": method})


class PaymentNotClosableError(RuleViolationError):
    code = "payment_not_closable"

    def __init__(self, payment_id: UUID) -> None:
        super().__init__(
            f"Payment {payment_id} is resolved, or has been unresolved for under 10 minutes", {"paymentId": payment_id}
        )
