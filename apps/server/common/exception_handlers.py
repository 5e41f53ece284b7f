"""Converts the exceptions of services, DRF and Django to one JSON error format."""

import math
from collections.abc import Iterator
from itertools import islice
from typing import Any

from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from common.errors import ApiError, InvalidInputError, NotFoundError, ServerError, ThrottledError

MAX_REPORTED_FIELDS = 20


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, exceptions.APIException):
        exception = _convert_drf_exception(exception)
    if not isinstance(exception, ApiError):
        return None
    response = Response(exception.body, status=exception.status_code, headers=exception.headers)
    if response.status_code == 401:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ApiError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(ServerError())


def _render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(error.body, status=error.status_code)


def _convert_drf_exception(exception: exceptions.APIException) -> ApiError:
    if isinstance(exception, exceptions.Throttled):
        wait_seconds = exception.wait or 1  # type: ignore[attr-defined]  # Missing from the stubs.
        return ThrottledError(retry_after_seconds=math.ceil(wait_seconds))
    error: ApiError
    if isinstance(exception, exceptions.ValidationError):
        fields = dict(islice(_flatten_messages(exception.detail, ()), MAX_REPORTED_FIELDS))
        error = InvalidInputError(f"Invalid fields: {', '.join(fields)}.")
        error.body["fields"] = fields
    else:
        error = ApiError(str(exception.detail))
        error.status_code = exception.status_code
        error.body["code"] = exception.default_code
    return error


def _flatten_messages(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[str, list[str]]]:
    """Yield DRF's nested messages under dotted paths such as `holes.0.number`."""
    if isinstance(detail, list) and detail and isinstance(detail[0], str):
        yield ".".join(path) or "body", detail
        return
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        is_field = key != api_settings.NON_FIELD_ERRORS_KEY
        yield from _flatten_messages(child, (*path, str(key)) if is_field else path)
