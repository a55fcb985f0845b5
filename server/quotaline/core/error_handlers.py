"""Gives every failure the body `{code, detail, ...}`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from quotaline.core.errors import ApiError, ConflictError, RuleError

logger = logging.getLogger(__name__)

FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "required",
    "string_too_long": "too_long",
    "too_long": "too_many",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
    "extra_forbidden": "unknown_field",
}


def build_error_response(status_code: int, code: str, detail: str, **extra_fields: object) -> JSONResponse:
    return JSONResponse(jsonable_encoder({"code": code, "detail": detail, **extra_fields}), status_code)


def render_api_error(error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.detail, **error.extra_fields)


def convert_validation_error(error: RequestValidationError) -> RuleError:
    field_errors = {}
    messages = []
    for problem in error.errors():
        source, *path = problem["loc"]
        is_whole_body = not path or problem["type"] == "json_invalid"
        field_name = source if is_whole_body else ".".join(map(str, path))
        field_errors[field_name] = FIELD_CODE_BY_PYDANTIC_TYPE.get(problem["type"], "invalid")
        messages.append(f"{field_name}: {problem['msg']}")
    return RuleError("validation_failed", "; ".join(messages), field_errors)


def convert_integrity_error(error: IntegrityError) -> ApiError:
    """Report a constraint that a concurrent request violated after the service's own check."""
    if isinstance(error.orig, UniqueViolation):
        constraint_name = error.orig.diag.constraint_name or ""
        if constraint_name.startswith("pk_"):
            return ConflictError("duplicate_id", "a record with this id already exists")
        return RuleError("duplicate_value", f"the request violates the constraint {constraint_name}")
    if isinstance(error.orig, ForeignKeyViolation):
        return RuleError("related_record_changed", "a related record was deleted or is still in use")
    raise error


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return render_api_error(convert_validation_error(error))

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, error: IntegrityError) -> JSONResponse:
        return render_api_error(convert_integrity_error(error))

    @app.exception_handler(OperationalError)
    async def handle_operational_error(_request: Request, error: OperationalError) -> JSONResponse:
        # Lost connections and deadlocks. Clients retry a 503 without limit.
        logger.warning("database operation failed: %s", type(error.orig).__name__)
        return build_error_response(503, "service_unavailable", "the database is unavailable; retry")

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an exception raised while it reads the body in an HTTPException.
        if isinstance(error.__cause__, ApiError):
            return render_api_error(error.__cause__)
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return render_api_error(RuleError("validation_failed", error.detail, {"body": "invalid"}))
        response = build_error_response(
            error.status_code, HTTPStatus(error.status_code).name.lower(), error.detail
        )
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(500, "internal_error", "the server failed to handle the request")
