import uuid
from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.core.validators import RegexValidator
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from common.constraints import build_choices_constraint

DEFAULT_LOCALE = "en"

validate_locale = RegexValidator(
    r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*\Z", "Expected a language tag such as en or ko-KR."
)
validate_region = RegexValidator(
    r"^([A-Za-z]{2}|[0-9]{3})?\Z", "Expected a region code such as KR, or an empty string."
)


class Units(models.TextChoices):
    METRIC = "metric"
    IMPERIAL = "imperial"


class Handedness(models.TextChoices):
    RIGHT = "right"
    LEFT = "left"


class User(AbstractBaseUser):
    """An account. After deletion it is inactive and has no email, until a job purges it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True, null=True, blank=True)
    locale = models.CharField(max_length=35, default=DEFAULT_LOCALE, validators=[validate_locale])
    units = models.CharField(choices=Units, default=Units.METRIC)
    region = models.CharField(max_length=3, blank=True, validators=[validate_region])
    handedness = models.CharField(choices=Handedness, default=Handedness.RIGHT)
    is_premium = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(auto_now_add=True)
    # The revision of the user's latest change; see `sync.services`.
    revision = models.PositiveBigIntegerField(default=0)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [models.Index(fields=["id"], condition=Q(is_active=False), name="user_deleted")]
        constraints = [
            build_choices_constraint("units", Units),
            build_choices_constraint("handedness", Handedness),
            models.CheckConstraint(name="user_email_lowercase", condition=Q(email=Lower("email"))),
        ]

    def __str__(self) -> str:
        return str(self.id)


class SignInChallenge(models.Model):
    """The current code and the rate counters of an email address, with or without an account."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64, blank=True)
    code_expires_at = models.DateTimeField(default=timezone.now)
    failure_count = models.PositiveSmallIntegerField(default=0)
    failures_expire_at = models.DateTimeField(default=timezone.now)
    request_count = models.PositiveSmallIntegerField(default=0)
    requests_expire_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.email


class IssuedRefreshToken(models.Model):
    """Keeps one refresh token valid. Unlike simplejwt's blacklist, it does not store the token."""

    jti = models.UUIDField(primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.jti)
