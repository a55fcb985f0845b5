"""Errors that the API reports. `error_handlers.py` turns each into a response."""

from typing import Any, ClassVar

from pydantic.alias_generators import to_camel

from quotaline.core.schemas import Schema


class ErrorRead(Schema):
    code: str
    detail: str
    field_errors: dict[str, str] | None = None
    current_record: dict[str, Any] | None = None


class ApiError(Exception):
    status_code: ClassVar[int]

    def __init__(self, code: str, detail: str, **extra_fields: object) -> None:
        """`extra_fields` join the response body under their camelCase names."""
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.extra_fields = {to_camel(name): value for name, value in extra_fields.items()}


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, detail: str, code: str = "forbidden") -> None:
        super().__init__(code, detail)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, detail: str) -> None:
        super().__init__("not_found", detail)


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class RuleError(ApiError):
    """A business rule or a validation refused the request."""

    status_code = 422

    def __init__(self, code: str, detail: str, field_errors: dict[str, str] | None = None) -> None:
        """`field_errors` maps each offending field's camelCase name to a code."""
        super().__init__(code, detail, field_errors=field_errors or {})


class FieldError(RuleError):
    """A rule refused the value of one field."""

    def __init__(self, field_name: str, code: str, detail: str) -> None:
        super().__init__(code, detail, {field_name: code})


class UpgradeRequiredError(ApiError):
    status_code = 426


class RateLimitError(ApiError):
    status_code = 429
