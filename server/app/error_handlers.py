"""Conversion of exceptions to the JSON error response."""

import structlog
from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import InterfaceError, OperationalError
from starlette.exceptions import HTTPException

from app.errors import (
    DomainError,
    InvalidRequestError,
    NotFoundError,
    ServiceUnavailableError,
    UnauthenticatedError,
)

logger = structlog.get_logger()


def build_error_response(error: DomainError, status_code: int | None = None) -> JSONResponse:
    params = {to_camel(name): value for name, value in error.params.items()}
    headers = {"WWW-Authenticate": "Bearer"} if isinstance(error, UnauthenticatedError) else None
    return JSONResponse(
        {"code": error.code, "message": error.message, "params": jsonable_encoder(params)},
        status_code=status_code or error.status_code,
        headers=headers,
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The submitted values are omitted, because they may hold a password.
        reasons = {".".join(map(str, item["loc"][1:])): item["msg"] for item in error.errors()[:20]}
        message = "; ".join(f"{field or 'body'}: {reason}" for field, reason in reasons.items())
        return build_error_response(InvalidRequestError(message, fields=list(reasons)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an exception that is raised while it reads the body.
        if isinstance(error.__cause__, DomainError):
            return build_error_response(error.__cause__)
        error_class = NotFoundError if error.status_code == 404 else InvalidRequestError
        return build_error_response(error_class(error.detail), error.status_code)

    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return build_error_response(ServiceUnavailableError("The database is unreachable."))
