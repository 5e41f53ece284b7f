import re
import unicodedata

from rest_framework import serializers

from accounts.models import User
from accounts.sign_in import CODE_LENGTH
from common.serializers import CamelCaseModelSerializer, CamelCaseSerializer

PROFILE_FIELDS = ["locale", "units", "region", "handedness"]


class LowercaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class UserSerializer(CamelCaseModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "email", *PROFILE_FIELDS, "is_premium", "created_at"]
        read_only_fields = fields


class ProfileSerializer(CamelCaseModelSerializer[User]):
    class Meta:
        model = User
        fields = PROFILE_FIELDS

    def validate_region(self, region: str) -> str:
        return region.upper()


class CodeSerializer(CamelCaseModelSerializer[User]):
    email = LowercaseEmailField()

    class Meta:
        model = User
        fields = ["email", "locale"]


class VerifySerializer(ProfileSerializer):
    """The profile fields are the initial values of a new account; an existing one ignores them."""

    email = LowercaseEmailField()
    code = serializers.CharField(max_length=32, help_text="Six digits; separators are ignored.")

    class Meta(ProfileSerializer.Meta):
        fields = ["email", "code", *PROFILE_FIELDS]

    def validate_code(self, code: str) -> str:
        # NFKC converts the full-width digits of East Asian keyboards.
        digits = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code))
        if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", digits):
            raise serializers.ValidationError(f"Expected {CODE_LENGTH} digits.")
        return digits


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh = serializers.CharField(max_length=1024)


class AccessTokenSerializer(CamelCaseSerializer):
    access = serializers.CharField()


class CredentialsSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    user = UserSerializer()
