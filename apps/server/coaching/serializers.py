from rest_framework import serializers

from coaching.faults import FaultCode
from coaching.samples import Band
from common.serializers import CamelCaseSerializer
from practice.models import DrillType

WINDOW_DAYS_CHOICES = [(7, "7"), (30, "30")]


class BandField(serializers.ChoiceField):
    def __init__(self) -> None:
        help_text = "Target distance: under 2 m, 2 m to under 5 m, or from 5 m. Null means all."
        super().__init__(Band.choices, allow_null=True, help_text=help_text)


class CoachingQuerySerializer(CamelCaseSerializer):
    window_days = serializers.ChoiceField(WINDOW_DAYS_CHOICES, default=7)


class StrokeProfileSerializer(CamelCaseSerializer):
    """Estimates shrunk toward the amateur figures, which they equal when there are no putts."""

    band = BandField()
    putt_count = serializers.IntegerField()
    left_miss_count = serializers.IntegerField(help_text="Putts started left of the hole's edge.")
    right_miss_count = serializers.IntegerField(help_text="Putts started right of the hole's edge.")
    mean_start_angle_deg = serializers.FloatField(source="start_angle_deg.mean")
    start_angle_sd_deg = serializers.FloatField(source="start_angle_deg.sd")
    speed_sd_pct = serializers.FloatField(source="speed_pct.sd")
    distance_sd_pct = serializers.FloatField()
    tempo_putt_count = serializers.IntegerField(help_text="Putts with both stroke times.")
    mean_tempo_ratio = serializers.FloatField(source="tempo_ratio.mean")
    tempo_ratio_sd = serializers.FloatField(source="tempo_ratio.sd")


class EvidenceSerializer(CamelCaseSerializer):
    value = serializers.FloatField(
        help_text="By fault code: `meanStartAngleDeg`, `startAngleSdDeg`, `speedSdPct` or "
        "`tempoRatioSd`."
    )
    reference = serializers.FloatField(help_text="The amateur figure in the same unit.")
    putt_count = serializers.IntegerField()


class FaultSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(FaultCode.choices)
    band = BandField()
    evidence = EvidenceSerializer()
    putts_cost = serializers.FloatField(
        help_text="Extra putts in 18 holes at the distances that the golfer practises."
    )
    drill_type = serializers.ChoiceField(DrillType.choices)


class CoachingReportSerializer(CamelCaseSerializer):
    window_days = serializers.ChoiceField(WINDOW_DAYS_CHOICES)
    putt_count = serializers.IntegerField(source="overall.putt_count")
    putts_needed = serializers.IntegerField(help_text="`faults` is empty until this is 0.")
    faults = FaultSerializer(many=True, help_text="Most costly first.")
    overall = StrokeProfileSerializer()
    bands = StrokeProfileSerializer(many=True)
