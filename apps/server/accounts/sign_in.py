"""Sign-in with an emailed code. No response differs by whether the email has an account."""

import math
import secrets
from datetime import datetime, timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.emails import send_code_email
from accounts.errors import EmailLockedError, InvalidCodeError
from accounts.models import DEFAULT_LOCALE, SignInChallenge, User
from accounts.tokens import Credentials, issue_credentials
from common.errors import ThrottledError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)
MAX_REQUEST_COUNT = 5
REQUEST_WINDOW = timedelta(minutes=15)


@transaction.atomic
def request_code(*, email: str, locale: str | None = None) -> None:
    """Replace the code of `email` and mail it. If sending fails, the previous code stays valid."""
    challenge = _lock_challenge(email)
    _check_not_locked(challenge)
    if challenge.request_count >= MAX_REQUEST_COUNT:
        raise ThrottledError(retry_after_seconds=_get_seconds_until(challenge.requests_expire_at))

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    challenge.code_hash = _hash_code(email, code)
    challenge.code_expires_at = timezone.now() + CODE_LIFETIME
    if challenge.request_count == 0:
        challenge.requests_expire_at = timezone.now() + REQUEST_WINDOW
    challenge.request_count += 1
    challenge.save()
    send_code_email(
        email=email, code=code, lifetime=CODE_LIFETIME, locale=locale or _get_stored_locale(email)
    )


def verify_code(*, email: str, code: str, **initial_profile: str) -> Credentials:
    """Consume the code and sign in. `initial_profile` applies only to a new account."""
    with transaction.atomic():
        challenge = _lock_challenge(email)
        _check_not_locked(challenge)
        if _is_current_code(challenge, code):
            _reset_challenge(challenge)
            user, _ = User.objects.get_or_create(
                email=email, defaults={**initial_profile, "password": make_password(None)}
            )
            return issue_credentials(user=user)

        challenge.failure_count += 1
        challenge.failures_expire_at = timezone.now() + LOCK_DURATION
        challenge.save()

    # Raising inside the transaction would roll back failure_count.
    _check_not_locked(challenge)
    raise InvalidCodeError(attempts_left=MAX_FAILURE_COUNT - challenge.failure_count)


def _lock_challenge(email: str) -> SignInChallenge:
    """Return the row of `email`, locked for this transaction and with expired counters reset."""
    challenge, _ = SignInChallenge.objects.select_for_update().get_or_create(email=email)
    if challenge.failures_expire_at <= timezone.now():
        challenge.failure_count = 0
    if challenge.requests_expire_at <= timezone.now():
        challenge.request_count = 0
    return challenge


def _reset_challenge(challenge: SignInChallenge) -> None:
    challenge.code_hash = ""
    challenge.failure_count = 0
    challenge.request_count = 0
    challenge.save()


def _check_not_locked(challenge: SignInChallenge) -> None:
    if challenge.failure_count >= MAX_FAILURE_COUNT:
        raise EmailLockedError(retry_after_seconds=_get_seconds_until(challenge.failures_expire_at))


def _is_current_code(challenge: SignInChallenge, code: str) -> bool:
    is_match = secrets.compare_digest(challenge.code_hash, _hash_code(challenge.email, code))
    return is_match and timezone.now() < challenge.code_expires_at


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY, because a plain hash of six digits is reversed by enumeration.
    return salted_hmac("accounts.sign_in", f"{email}:{code}", algorithm="sha256").hexdigest()


def _get_stored_locale(email: str) -> str:
    user = User.objects.filter(email=email).first()
    return user.locale if user else DEFAULT_LOCALE


def _get_seconds_until(deadline: datetime) -> int:
    return max(1, math.ceil((deadline - timezone.now()).total_seconds()))
