"""Base serializers and fields for the API's JSON conventions."""

from datetime import UTC, datetime
from typing import Any, TypeVar

from django.db import models
from inflection import camelize
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=models.Model)
AnyField = serializers.Field[Any, Any, Any, Any]


class TimestampField(serializers.DateTimeField):
    """Has the precision and output format of JavaScript's `toISOString`."""

    def to_internal_value(self, value: datetime | str) -> datetime:
        timestamp = super().to_internal_value(value)
        return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class BoundedListField(serializers.ListField):
    """Checks `max_length` before the items, so that an oversize list is refused quickly."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Exposes snake_case fields under camelCase names in JSON, errors and the OpenAPI schema."""

    def get_fields(self) -> dict[str, AnyField]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = camelize(name, uppercase_first_letter=False)
            if json_name != name:
                field.source = field.source or name
            fields[json_name] = field
        return fields

    @classmethod
    def parse_input(cls, data: Any) -> dict[str, Any]:
        """Return the validated fields of `data` under their snake_case names."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[ModelT]):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
    }


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField(help_text="Stable identifier that the app translates.")
    message = serializers.CharField(help_text="English explanation for developers.")
    attempts_left = serializers.IntegerField(required=False, help_text="With `invalid_code`.")
    retry_after_seconds = serializers.IntegerField(required=False, help_text="With status 429.")
    offset = serializers.IntegerField(required=False, help_text="With `offset_mismatch`.")

    def get_fields(self) -> dict[str, AnyField]:
        # As a class attribute, this name would conflict with `Serializer.fields`.
        messages_by_path = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()),
            required=False,
            help_text="Messages by the dotted path of each invalid field.",
        )
        return {**super().get_fields(), "fields": messages_by_path}


def describe_errors(*status_codes: int) -> dict[int, type[ErrorSerializer]]:
    """Return the `responses` entries of `extend_schema` for `status_codes`."""
    return dict.fromkeys(status_codes, ErrorSerializer)
