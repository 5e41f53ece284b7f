import json
from collections.abc import Awaitable, Callable
from typing import Any

from django.conf import settings
from django.utils.http import parse_header_parameters

from common.errors import ApiError, InvalidInputError, LengthRequiredError, PayloadTooLargeError

AsyncCallable = Callable[..., Awaitable[Any]]


class BodyHeadersMiddleware:
    """Refuses a body from its headers alone. Django would spool all of it before routing."""

    def __init__(self, application: AsyncCallable) -> None:
        self.application = application

    async def __call__(self, scope: Any, receive: AsyncCallable, send: AsyncCallable) -> None:
        headers = dict(scope["headers"])
        try:
            _check_body_size(scope["path"], headers)
            _check_content_type(headers)
        except ApiError as error:
            await _send_error(send, error)
        else:
            await self.application(scope, receive, send)


def _check_body_size(path: str, headers: dict[bytes, bytes]) -> None:
    if b"transfer-encoding" in headers:
        raise LengthRequiredError(field_name="Content-Length")
    is_chunk = path.startswith("/clips/")
    limit = settings.MAX_CHUNK_BYTES if is_chunk else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
    if int(headers.get(b"content-length", 0)) > limit:
        raise PayloadTooLargeError(f"The body exceeds {limit} bytes.", field_name="Content-Length")


def _check_content_type(headers: dict[bytes, bytes]) -> None:
    # Django parses this header outside its exception handling, so a malformed one would get 500.
    try:
        parse_header_parameters(headers.get(b"content-type", b"").decode("latin-1"))
    except ValueError as error:
        raise InvalidInputError(str(error), field_name="Content-Type") from error


async def _send_error(send: AsyncCallable, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.body).encode()})
