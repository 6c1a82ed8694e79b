"""The base classes of API errors. Each rule has its own subclass, with a stable `code`."""

from typing import ClassVar
from uuid import UUID


class ApiError(Exception):
    """`message` is for developers. `details` (camelCase keys) fill in the app's translation of `code`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, details: dict[str, object] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details or {}

    def __reduce__(self) -> tuple[object, ...]:
        # A child process returns its error by pickle, which would call the subclass's constructor with `message`.
        return restore_error, (type(self), self.message, self.details)


def restore_error(error_type: type[ApiError], message: str, details: dict[str, object]) -> ApiError:
    error = error_type.__new__(error_type)
    ApiError.__init__(error, message, details)
    return error


class RuleViolationError(ApiError):
    """Base class of well-formed requests that a business rule refuses."""

    status_code = 409


class NotSignedInError(ApiError):
    status_code = 401
    code = "not_signed_in"


class PermissionDeniedError(ApiError):
    status_code = 403
    code = "permission_denied"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"

    def __init__(self, resource: str, resource_id: UUID | str) -> None:
        super().__init__(
            f"{resource} {resource_id} does not exist in this store", {"resource": resource, "id": resource_id}
        )


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"

    def __init__(self, request_id: str) -> None:
        super().__init__(f"Unexpected error; the server's log has it under {request_id}", {"requestId": request_id})


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
