from kaizhang.core.errors import ApiError, InvalidInputError, PermissionDeniedError, ServiceUnavailableError


class WrongSmsCodeError(InvalidInputError):
    code = "wrong_sms_code"

    def __init__(self, remaining_attempt_count: int) -> None:
        super().__init__(
            f"code does not match; {remaining_attempt_count} attempts remain",
            {"remainingAttemptCount": remaining_attempt_count},
        )


class SmsCodeExpiredError(InvalidInputError):
    code = "sms_code_expired"

    def __init__(self) -> None:
        super().__init__("phone has no usable code: it was never requested, has expired, was used or has no attempts")


class SmsRateLimitError(ApiError):
    status_code = 429
    code = "sms_rate_limited"

    def __init__(self, limit: int, window_seconds: int, retry_after_seconds: int) -> None:
        super().__init__(
            f"The limit of {limit} SMS codes in {window_seconds} s is reached; retry after {retry_after_seconds} s",
            {"retryAfterSeconds": retry_after_seconds},
        )


class SmsUnavailableError(ServiceUnavailableError):
    code = "sms_unavailable"


class StoreSetupRequiredError(PermissionDeniedError):
    code = "store_setup_required"

    def __init__(self) -> None:
        super().__init__("The token of a new phone number permits only POST /stores")
