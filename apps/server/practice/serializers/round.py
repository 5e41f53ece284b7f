from typing import Any

from rest_framework import serializers

from common.serializers import BoundedListField, CamelCaseModelSerializer
from practice.models.round import (
    AIM_OFFSET_DEG,
    HOLE_COUNT,
    MAX_HOLE_PUTT_COUNT,
    STIMP_FT_OFFSET,
    Hole,
    Round,
    RoundMode,
)


class GreenSettingsSerializer(CamelCaseModelSerializer[Round]):
    class Meta:
        model = Round
        fields = ["speed_level", "stimp_ft", "slope", "firmness"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        expected = attrs["speed_level"] + STIMP_FT_OFFSET
        if attrs["stimp_ft"] != expected:
            message = f"Must be {expected} when speedLevel is {attrs['speed_level']}."
            raise serializers.ValidationError({"stimpFt": message})
        return attrs


class HoleSerializer(CamelCaseModelSerializer[Hole]):
    round_id = serializers.UUIDField(read_only=True)
    putt_ids = BoundedListField(child=serializers.UUIDField(), max_length=MAX_HOLE_PUTT_COUNT)
    aim_offsets_deg = BoundedListField(
        child=serializers.FloatField(validators=AIM_OFFSET_DEG.validators),
        max_length=MAX_HOLE_PUTT_COUNT,
    )

    class Meta:
        model = Hole
        fields = [
            "round_id",
            "number",
            "distance_m",
            "slope_pct",
            "slope_side",
            "putt_ids",
            "aim_offsets_deg",
            "holed",
            "is_conceded",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs["aim_offsets_deg"]) != len(attrs["putt_ids"]):
            raise serializers.ValidationError({"aimOffsetsDeg": "Must be as long as puttIds."})
        return attrs


class RoundSerializer(CamelCaseModelSerializer[Round]):
    session_id = serializers.UUIDField()
    settings = GreenSettingsSerializer(source="*")
    holes = serializers.ListSerializer[Hole](child=HoleSerializer(), max_length=HOLE_COUNT)

    class Meta:
        model = Round
        fields = ["id", "session_id", "mode", "state", "seed", "settings", "holes", "updated_at"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        numbers = [hole["number"] for hole in attrs["holes"]]
        if len(set(numbers)) != len(numbers):
            raise serializers.ValidationError({"holes": "Hole numbers must be unique."})
        if attrs["mode"] == RoundMode.PRACTICE and len(numbers) > 1:
            raise serializers.ValidationError({"holes": "A practice round has one hole."})
        return attrs
