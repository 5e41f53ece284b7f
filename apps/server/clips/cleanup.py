import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from clips.models import IS_INCOMPLETE, Clip

UPLOAD_IDLE_TIMEOUT = timedelta(days=7)

logger = logging.getLogger(__name__)


def discard_abandoned_uploads() -> None:
    """Turn idle uploads into orphans. A device that returns is told to restart at offset 0."""
    cutoff = timezone.now() - UPLOAD_IDLE_TIMEOUT
    Clip.objects.filter(IS_INCOMPLETE, updated_at__lt=cutoff).update(putt=None)


def delete_orphaned_clips() -> None:
    """Delete the files and rows of clips without a putt. A clip that fails stays for a retry."""
    for clip_id in Clip.objects.filter(putt=None).values_list("id", flat=True):
        try:
            _delete_clip(clip_id)
        except Exception:
            logger.exception("Deleting clip %s failed", clip_id)


@transaction.atomic
def _delete_clip(clip_id: UUID) -> None:
    clip = Clip.objects.select_for_update(skip_locked=True).filter(id=clip_id).first()
    if clip is None:
        return
    # Listing also finds a file whose chunk row was rolled back.
    with suppress(FileNotFoundError):
        _, file_names = default_storage.listdir(clip.directory)
        for file_name in file_names:
            default_storage.delete(f"{clip.directory}/{file_name}")
        default_storage.delete(clip.directory)
    clip.delete()
