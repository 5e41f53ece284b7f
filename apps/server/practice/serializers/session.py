from typing import Any

from rest_framework import serializers

from common.serializers import CamelCaseModelSerializer
from practice.models import Session


class SessionSerializer(CamelCaseModelSerializer[Session]):
    user_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Session
        fields = [
            "id",
            "user_id",
            "kind",
            "started_at",
            "ended_at",
            "note",
            "surface_name",
            "drill_type",
            "drill_score",
            "updated_at",
        ]
        # Trimming would make the stored text differ from the copy on the uploading device.
        extra_kwargs = {name: {"trim_whitespace": False} for name in ["note", "surface_name"]}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("ended_at") and attrs["ended_at"] < attrs["started_at"]:
            raise serializers.ValidationError({"endedAt": "Must not be before startedAt."})
        return attrs
