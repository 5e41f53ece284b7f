from django.db import models
from django.db.models import F, Q

from common.constraints import build_choices_constraint
from sync.models import RecordType, SyncedRecord


class SessionKind(models.TextChoices):
    CAMERA = "camera"
    GREEN = "green"


class DrillType(models.TextChoices):
    GATE = "gate"
    LADDER = "ladder"
    STREAK = "streak"


class Session(SyncedRecord):
    record_type = RecordType.SESSION

    kind = models.CharField(choices=SessionKind)
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True, help_text="Null while the session is open.")
    note = models.CharField(max_length=500, blank=True)
    surface_name = models.CharField(max_length=100, null=True, blank=True)
    drill_type = models.CharField(choices=DrillType, null=True)
    drill_score = models.PositiveIntegerField(null=True)

    class Meta(SyncedRecord.Meta):
        constraints = [
            build_choices_constraint("kind", SessionKind),
            build_choices_constraint("drill_type", DrillType),
            models.CheckConstraint(
                name="session_ends_after_start", condition=Q(ended_at__gte=F("started_at"))
            ),
        ]
