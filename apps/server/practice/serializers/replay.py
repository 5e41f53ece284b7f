"""The `replay` of a putt. It is stored as JSON under the API's own camelCase names."""

from typing import Any

from rest_framework import serializers

from common.serializers import BoundedListField

MAX_BALL_PATH_LENGTH = 240


class PointSerializer(serializers.Serializer[Any]):
    """A position in fractions of the upright clip. It can lie outside the clip."""

    x = serializers.FloatField()
    y = serializers.FloatField()


class BallPositionSerializer(PointSerializer):
    radius = serializers.FloatField(min_value=0)
    timeMs = serializers.FloatField()


class ReplaySerializer(serializers.Serializer[Any]):
    """The overlay and stroke markers of a clip. Times are milliseconds from the clip's start."""

    aspectRatio = serializers.FloatField(min_value=0.1, max_value=10)
    ballPath = BoundedListField(child=BallPositionSerializer(), max_length=MAX_BALL_PATH_LENGTH)
    targetLine = BoundedListField(child=PointSerializer(), min_length=2, max_length=2)
    windowStartMs = serializers.FloatField()
    windowEndMs = serializers.FloatField()
    startMs = serializers.FloatField(allow_null=True)
    topMs = serializers.FloatField(allow_null=True)
    impactMs = serializers.FloatField()

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # The value was validated on input; serializing each point again would dominate a page.
        return instance
