"""Issues, validates and revokes bearer tokens."""

from dataclasses import dataclass
from typing import TypeVar

from django.db.models import QuerySet
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token
from rest_framework_simplejwt.utils import datetime_from_epoch

from accounts.errors import AccountDeletedError, InvalidTokenError
from accounts.models import IssuedRefreshToken, User

TokenT = TypeVar("TokenT", bound=Token)


@dataclass(frozen=True)
class Credentials:
    access: str
    refresh: str
    user: User


def issue_credentials(*, user: User) -> Credentials:
    refresh = RefreshToken.for_user(user)
    IssuedRefreshToken.objects.create(
        jti=refresh["jti"], user=user, expires_at=datetime_from_epoch(refresh["exp"])
    )
    return Credentials(access=str(refresh.access_token), refresh=str(refresh), user=user)


def refresh_access_token(*, refresh: str) -> str:
    """Return a new access token. `refresh` is not rotated, so a lost reply can be retried."""
    token = decode_token(RefreshToken, refresh)
    user = get_token_user(token)
    if not _filter_issued(token).filter(user=user).exists():
        raise InvalidTokenError
    return str(token.access_token)


def revoke_refresh_token(*, refresh: str) -> None:
    """Revoke `refresh`. An invalid token grants nothing, so it counts as revoked."""
    try:
        token = decode_token(RefreshToken, refresh)
    except InvalidTokenError:
        return
    _filter_issued(token).delete()


def decode_token(token_class: type[TokenT], encoded_token: str | bytes) -> TokenT:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]  # Misannotated in simplejwt.
    except TokenError as error:
        raise InvalidTokenError from error


def get_token_user(token: Token) -> User:
    user = User.objects.filter(id=token["user_id"], is_active=True).first()
    if user is None:
        raise AccountDeletedError
    return user


def _filter_issued(token: RefreshToken) -> QuerySet[IssuedRefreshToken]:
    return IssuedRefreshToken.objects.filter(jti=token["jti"])
