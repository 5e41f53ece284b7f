from django.db import models
from django.db.models import Q

from common.constraints import Bounds, build_bounds_constraint, build_choices_constraint
from practice.models.session import Session
from sync.models import RecordType, SyncedRecord

INDEX = Bounds(1, 1_000_000)
TARGET_DISTANCE_M = Bounds(0.3, 100)
CAMERA_TARGET_DISTANCE_M = Bounds(0.5, 20)
STIMP_FT = Bounds(2, 20)
STROKE_PHASE_MS = Bounds(200, 1500)
# These bounds exclude only impossible values, so that every measured putt can be stored.
CAPTURE_FPS = Bounds(0, 2000)
SPEED_MPS = Bounds(0, 100)
START_ANGLE_DEG = Bounds(-180, 180)
DISTANCE_M = Bounds(0, 100_000)
OFFLINE_CM = Bounds(-1_000_000_000, 1_000_000_000)

METRIC_FIELDS = ["speed_mps", "start_angle_deg", "distance_m", "offline_cm"]


class PuttStatus(models.TextChoices):
    ANALYSED = "analysed"
    FAILED = "failed"


def _match_metrics(*, is_null: bool) -> Q:
    return Q(*[(f"{name}__isnull", is_null) for name in METRIC_FIELDS])


class Putt(SyncedRecord):
    record_type = RecordType.PUTT

    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="putts")
    index = models.IntegerField(validators=INDEX.validators)
    status = models.CharField(choices=PuttStatus)
    target_distance_m = models.FloatField(
        validators=TARGET_DISTANCE_M.validators, help_text="From 0.5 to 20 in a camera session."
    )
    stimp_ft = models.FloatField(validators=STIMP_FT.validators)
    is_calibrated = models.BooleanField(
        default=False, help_text="Whether a calibration at this frame rate supplied `stimpFt`."
    )
    capture_fps = models.FloatField(null=True, validators=CAPTURE_FPS.validators)
    speed_mps = models.FloatField(null=True, validators=SPEED_MPS.validators)
    start_angle_deg = models.FloatField(null=True, validators=START_ANGLE_DEG.validators)
    distance_m = models.FloatField(null=True, validators=DISTANCE_M.validators)
    offline_cm = models.FloatField(null=True, validators=OFFLINE_CM.validators)
    backstroke_ms = models.IntegerField(null=True, validators=STROKE_PHASE_MS.validators)
    forward_ms = models.IntegerField(null=True, validators=STROKE_PHASE_MS.validators)
    tip = models.CharField(max_length=100, null=True, help_text="A translation key of the app.")
    replay = models.JSONField(null=True)
    clip_remote_key = models.CharField(
        max_length=40,
        null=True,
        help_text="`<id>.mp4`. The server sets it when the clip's upload completes.",
    )
    created_at = models.DateTimeField()

    class Meta(SyncedRecord.Meta):
        indexes = [
            *SyncedRecord.Meta.indexes,
            models.Index(fields=["user", "created_at"], name="putt_user_created_at"),
        ]
        constraints = [
            build_choices_constraint("status", PuttStatus),
            build_bounds_constraint("index", INDEX),
            build_bounds_constraint("target_distance_m", TARGET_DISTANCE_M),
            build_bounds_constraint("stimp_ft", STIMP_FT),
            build_bounds_constraint("capture_fps", CAPTURE_FPS),
            build_bounds_constraint("speed_mps", SPEED_MPS),
            build_bounds_constraint("start_angle_deg", START_ANGLE_DEG),
            build_bounds_constraint("distance_m", DISTANCE_M),
            build_bounds_constraint("offline_cm", OFFLINE_CM),
            build_bounds_constraint("backstroke_ms", STROKE_PHASE_MS),
            build_bounds_constraint("forward_ms", STROKE_PHASE_MS),
            models.CheckConstraint(
                name="putt_metrics_match_status",
                condition=(Q(status=PuttStatus.ANALYSED) & _match_metrics(is_null=False))
                | (Q(status=PuttStatus.FAILED) & _match_metrics(is_null=True)),
            ),
        ]
