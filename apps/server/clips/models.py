import uuid

from django.db import models
from django.db.models import F, Q

from accounts.models import User
from practice.models import Putt

IS_INCOMPLETE = Q(received_bytes__lt=F("size_bytes"))


class Clip(models.Model):
    """A putt's video, stored as the chunks in which it was uploaded.

    A clip without a putt is an orphan: the durable record that its files await deletion.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.PROTECT)
    putt = models.OneToOneField(Putt, on_delete=models.SET_NULL, null=True)
    size_bytes = models.PositiveIntegerField()
    received_bytes = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = [
            models.Index(fields=["updated_at"], condition=IS_INCOMPLETE, name="clip_incomplete")
        ]
        constraints = [
            models.CheckConstraint(
                name="clip_received_within_size", condition=Q(received_bytes__lte=F("size_bytes"))
            )
        ]

    def __str__(self) -> str:
        return self.directory

    @property
    def directory(self) -> str:
        return f"clips/{self.id}"

    @property
    def is_complete(self) -> bool:
        return self.received_bytes == self.size_bytes


class Chunk(models.Model):
    """The storage object with the bytes of a clip in the half-open range [start, stop)."""

    clip = models.ForeignKey(Clip, on_delete=models.CASCADE, related_name="chunks", db_index=False)
    start = models.PositiveIntegerField()
    stop = models.PositiveIntegerField()
    storage_name = models.CharField(max_length=100)

    class Meta:
        ordering = ["start"]
        constraints = [models.UniqueConstraint(fields=["clip", "start"], name="chunk_unique_start")]

    def __str__(self) -> str:
        return self.storage_name
