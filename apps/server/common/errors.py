"""Errors that reach the client as `{code, message, fields?}`."""

from typing import Any


class ApiError(Exception):
    status_code = 400
    code = "bad_request"
    message = "The request is invalid."

    def __init__(self, message: str | None = None, *, field_name: str | None = None) -> None:
        message = message or self.message
        super().__init__(message)
        self.body: dict[str, Any] = {"code": self.code, "message": message}
        self.headers: dict[str, str] = {}
        if field_name:
            self.body["fields"] = {field_name: [message]}


class InvalidInputError(ApiError):
    code = "validation_error"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "The resource does not exist."


class LengthRequiredError(ApiError):
    status_code = 411
    code = "length_required"
    message = "A request body needs Content-Length instead of Transfer-Encoding."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ThrottledError(ApiError):
    status_code = 429
    code = "throttled"
    message = "Too many requests."

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__()
        self.body["retryAfterSeconds"] = retry_after_seconds
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServerError(ApiError):
    status_code = 500
    code = "server_error"
    message = "The server failed to handle the request."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = "The database is unreachable."
