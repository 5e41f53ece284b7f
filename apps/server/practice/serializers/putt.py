from typing import Any

from rest_framework import serializers

from common.serializers import CamelCaseModelSerializer
from practice.models.putt import METRIC_FIELDS, Putt, PuttStatus
from practice.serializers.replay import ReplaySerializer


class PuttSerializer(CamelCaseModelSerializer[Putt]):
    """Speed, start angle, distance and offline are null exactly when `status` is `failed`."""

    session_id = serializers.UUIDField()
    replay = ReplaySerializer(required=False, allow_null=True)

    class Meta:
        model = Putt
        fields = [
            "id",
            "session_id",
            "index",
            "status",
            "target_distance_m",
            "stimp_ft",
            "is_calibrated",
            "capture_fps",
            *METRIC_FIELDS,
            "backstroke_ms",
            "forward_ms",
            "tip",
            "replay",
            "clip_remote_key",
            "created_at",
            "updated_at",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_failed = attrs["status"] == PuttStatus.FAILED
        message = f"Must be {'null' if is_failed else 'a number'} when status is {attrs['status']}."
        errors = {
            json_name: message
            for json_name, field in self.fields.items()
            if field.source in METRIC_FIELDS and (attrs.get(field.source) is None) != is_failed
        }
        if errors:
            raise serializers.ValidationError(errors)
        return attrs
