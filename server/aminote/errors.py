"""Every failure that a client can see: one class, one stable code and one status each."""

from collections.abc import Iterable, Mapping
from enum import StrEnum, auto
from typing import Any, ClassVar

from aminote.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_INPUT = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    UNAUTHENTICATED = auto()
    SESSION_REVOKED = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    MAIL_UNAVAILABLE = auto()
    RECIPIENT_REJECTED = auto()
    NOT_A_MEMBER = auto()
    OWNER_REQUIRED = auto()
    PERMISSION_DENIED = auto()
    GUARDIAN_REQUIRED = auto()
    PROFILE_LIMIT_REACHED = auto()
    EPOCH_CHANGED = auto()
    UPDATE_REQUIRED = auto()
    MEMBER_LIMIT_REACHED = auto()
    ALREADY_MEMBER = auto()
    ALREADY_INVITED = auto()
    OWNER_CANNOT_LEAVE = auto()
    INVITE_NOT_FOUND = auto()
    INVITE_EXPIRED = auto()
    INVITE_USED = auto()
    INVITE_REVOKED = auto()
    TRANSFER_NOT_OFFERED = auto()
    STORAGE_QUOTA_EXCEEDED = auto()
    CONSENT_REQUIRED = auto()
    SUGGESTION_LIMIT_REACHED = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, str]
    """Maps the dotted path of each invalid field to the type of its violation."""


class AminoteError(Exception):
    status: ClassVar[int]
    code: ClassVar[ErrorCode]
    default_message: ClassVar[str]

    def __init__(self, message: str | None = None, *, fields: dict[str, str] | None = None) -> None:
        super().__init__(message or self.default_message)
        self.fields = fields or {}
        self.headers: dict[str, str] = {}


class InvalidInputError(AminoteError):
    status, code = 422, ErrorCode.INVALID_INPUT
    default_message = "The request is malformed or has invalid fields."


class NotFoundError(AminoteError):
    status, code = 404, ErrorCode.NOT_FOUND
    default_message = "The resource does not exist."


class MethodNotAllowedError(AminoteError):
    status, code = 405, ErrorCode.METHOD_NOT_ALLOWED
    default_message = "The route does not support this method."


class RequestTooLargeError(AminoteError):
    status, code = 413, ErrorCode.REQUEST_TOO_LARGE
    default_message = "The request body exceeds maxRequestBytes."


class RateLimitedError(AminoteError):
    status, code = 429, ErrorCode.RATE_LIMITED
    default_message = "The rate limit is exceeded. Retry after the time in the Retry-After header."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(AminoteError):
    status, code = 503, ErrorCode.SERVICE_UNAVAILABLE
    default_message = "The database is unavailable. Retry the request."


class InternalError(AminoteError):
    status, code = 500, ErrorCode.INTERNAL_ERROR
    default_message = "The server failed to process the request."


def get_field_violations(
    validation_errors: Iterable[Mapping[str, Any]], prefix_length: int
) -> dict[str, str]:
    """Summarizes Pydantic errors without their input, which can be health data.

    The first `prefix_length` parts of each location are dropped.
    """
    return {
        ".".join(str(part) for part in error["loc"][prefix_length:]): error["type"]
        for error in validation_errors
    }
