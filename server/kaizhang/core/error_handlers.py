"""Turns exceptions into the `{code, message, details}` error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from kaizhang.core.database import is_transient_error
from kaizhang.core.errors import ApiError, InvalidInputError, ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 20


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message, "details": jsonable_encoder(error.details)}
    return JSONResponse(body, error.status_code)


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        if isinstance(error, ServiceUnavailableError):
            logger.warning("%s: %s", error.code, error.message)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # Pydantic's `input` is left out: it can hold a payment code or a private key.
        fields = [
            {"field": ".".join(str(part) for part in problem["loc"][1:]), "message": problem["msg"]}
            for problem in error.errors()[:MAX_REPORTED_FIELDS]
        ]
        message = "; ".join(f"{field['field'] or 'request'}: {field['message']}" for field in fields)
        return build_error_response(InvalidInputError(message, {"fields": fields}))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an exception raised while it reads the body, such as the size limit's, in a 400.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail, "details": {}}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        """A lost connection, lock timeout or deadlock. A retry is safe because writes carry a `clientRef`."""
        if isinstance(error, DBAPIError) and not is_transient_error(error):
            raise error
        logger.warning("Database unavailable: %s", error.orig if isinstance(error, DBAPIError) else error)
        return build_error_response(ServiceUnavailableError("The database did not complete the request; retry it"))
