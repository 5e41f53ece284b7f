from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from common.constraints import Bounds, build_bounds_constraint, build_choices_constraint
from practice.models.session import Session
from sync.models import RecordType, SyncedRecord

SPEED_LEVEL = Bounds(1, 5)
# Speed levels 1 to 5 are stimps of 7 to 11 ft.
STIMP_FT_OFFSET = 6
STIMP_FT = Bounds(SPEED_LEVEL.minimum + STIMP_FT_OFFSET, SPEED_LEVEL.maximum + STIMP_FT_OFFSET)
HOLE_COUNT = 18
HOLE_NUMBER = Bounds(1, HOLE_COUNT)
HOLE_DISTANCE_M = Bounds(0.5, 20)
SLOPE_PCT = Bounds(0, 4)
AIM_OFFSET_DEG = Bounds(-180, 180)
MAX_HOLE_PUTT_COUNT = 500


class RoundMode(models.TextChoices):
    PRACTICE = "practice"
    PLAY_18 = "play18"


class RoundState(models.TextChoices):
    IN_PROGRESS = "in_progress"
    FINISHED = "finished"
    ABANDONED = "abandoned"


class Slope(models.TextChoices):
    FLAT = "flat"
    GENTLE = "gentle"
    MODERATE = "moderate"
    SEVERE = "severe"


class Firmness(models.TextChoices):
    SOFT = "soft"
    MEDIUM = "medium"
    FIRM = "firm"


class SlopeSide(models.TextChoices):
    LEFT = "left"
    RIGHT = "right"


class Round(SyncedRecord):
    record_type = RecordType.ROUND

    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="rounds")
    mode = models.CharField(choices=RoundMode)
    state = models.CharField(choices=RoundState)
    seed = models.PositiveIntegerField()
    speed_level = models.SmallIntegerField(validators=SPEED_LEVEL.validators)
    stimp_ft = models.SmallIntegerField(validators=STIMP_FT.validators)
    slope = models.CharField(choices=Slope)
    firmness = models.CharField(choices=Firmness)

    class Meta(SyncedRecord.Meta):
        constraints = [
            build_choices_constraint("mode", RoundMode),
            build_choices_constraint("state", RoundState),
            build_choices_constraint("slope", Slope),
            build_choices_constraint("firmness", Firmness),
            build_bounds_constraint("speed_level", SPEED_LEVEL),
            models.CheckConstraint(
                name="round_stimp_matches_speed_level",
                condition=Q(stimp_ft=F("speed_level") + STIMP_FT_OFFSET),
            ),
        ]


class Hole(models.Model):
    round = models.ForeignKey(Round, on_delete=models.CASCADE, related_name="holes", db_index=False)
    number = models.SmallIntegerField(validators=HOLE_NUMBER.validators)
    distance_m = models.FloatField(validators=HOLE_DISTANCE_M.validators)
    slope_pct = models.FloatField(validators=SLOPE_PCT.validators)
    slope_side = models.CharField(choices=SlopeSide)
    # Not foreign keys: a round can arrive before its putts, and outlives a deleted one.
    putt_ids = ArrayField(models.UUIDField())
    aim_offsets_deg = ArrayField(models.FloatField())
    holed = models.BooleanField()
    is_conceded = models.BooleanField()

    class Meta:
        ordering = ["number"]
        constraints = [
            models.UniqueConstraint(fields=["round", "number"], name="hole_unique_number"),
            build_bounds_constraint("number", HOLE_NUMBER),
            build_bounds_constraint("distance_m", HOLE_DISTANCE_M),
            build_bounds_constraint("slope_pct", SLOPE_PCT),
            build_choices_constraint("slope_side", SlopeSide),
            models.CheckConstraint(
                name="hole_putt_count_bounds", condition=Q(putt_ids__len__lte=MAX_HOLE_PUTT_COUNT)
            ),
            models.CheckConstraint(
                name="hole_one_aim_offset_per_putt",
                condition=Q(aim_offsets_deg__len=F("putt_ids__len")),
            ),
        ]

    def __str__(self) -> str:
        return f"Hole {self.number} of round {self.round_id}"
