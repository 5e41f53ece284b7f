from typing import ClassVar

from django.db import models

from accounts.models import User
from common.constraints import build_choices_constraint


class RecordType(models.TextChoices):
    SESSION = "session"
    PUTT = "putt"
    ROUND = "round"


class FeedEntry(models.Model):
    """A row of the change feed. Its revision is unique among all feed entries of its user."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    revision = models.PositiveBigIntegerField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "revision"], name="%(class)s_user_revision")]


class SyncedRecord(FeedEntry):
    """A record that a device creates. `id` and `updated_at` come from that device."""

    record_type: ClassVar[RecordType]

    id = models.UUIDField(primary_key=True, editable=False)
    updated_at = models.DateTimeField()

    class Meta(FeedEntry.Meta):
        abstract = True


class Tombstone(FeedEntry):
    """Marks a record as deleted for as long as the account exists."""

    record_type = models.CharField(choices=RecordType)
    record_id = models.UUIDField()

    class Meta(FeedEntry.Meta):
        constraints = [
            build_choices_constraint("record_type", RecordType),
            models.UniqueConstraint(
                fields=["record_id", "record_type", "user"], name="tombstone_unique_record"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.record_type} {self.record_id}"
