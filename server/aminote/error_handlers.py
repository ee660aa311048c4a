"""Converts every exception to an `ErrorResponse`."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from aminote.errors import (
    AminoteError,
    ErrorResponse,
    InternalError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
    get_field_violations,
)
from aminote.logs import logger

FRAMEWORK_ERRORS: dict[int, type[AminoteError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: RequestTooLargeError,
}


def classify_exception(exception: Exception) -> AminoteError:
    match exception:
        case AminoteError():
            return exception
        case RequestValidationError():
            # The first part of a location is "body", "query" or "path".
            return InvalidInputError(fields=get_field_violations(exception.errors(), 1))
        case HTTPException():
            return FRAMEWORK_ERRORS.get(exception.status_code, InvalidInputError)()
        case OperationalError():
            logger.warning("database_unavailable", error_type=type(exception.orig).__name__)
            return ServiceUnavailableError()
        case _:
            return InternalError()


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    error = classify_exception(exception)
    body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
    return JSONResponse(body.model_dump(), error.status, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in (
        AminoteError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        Exception,
    ):
        app.add_exception_handler(exception_type, handle_exception)
