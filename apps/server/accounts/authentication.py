from typing import Any, cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.errors import InvalidTokenError
from accounts.models import User
from accounts.tokens import decode_token, get_token_user


class BearerAuthentication(JWTAuthentication):
    """simplejwt's authentication with the error codes `invalid_token` and `account_deleted`."""

    def get_raw_token(self, header: bytes) -> bytes | None:
        try:
            return super().get_raw_token(header)
        except AuthenticationFailed as error:
            raise InvalidTokenError from error

    def get_validated_token(self, raw_token: bytes) -> Token:
        return decode_token(AccessToken, raw_token)

    def get_user(self, validated_token: Token) -> Any:
        return get_token_user(validated_token)


class BearerScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Describes `BearerAuthentication` in the OpenAPI schema."""

    target_class = "accounts.authentication.BearerAuthentication"
    name = "bearerAuth"


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed `IsAuthenticated`."""
    return cast(User, request.user)
