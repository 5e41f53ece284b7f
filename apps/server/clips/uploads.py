"""Resumable uploads. All state is in PostgreSQL and the storage, so any process can resume."""

import math
from uuid import UUID

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Sum

from accounts.models import User
from clips.errors import OffsetMismatchError, QuotaExceededError
from clips.keys import build_clip_key
from clips.models import Clip
from clips.ranges import ByteRange
from common.errors import InvalidInputError, PayloadTooLargeError
from practice.models import Putt
from sync.selectors import get_record
from sync.services import lock_account, save_record

# Allows chunks of 64 KiB for the largest clip.
MAX_CHUNK_COUNT = 1600


def put_chunk(*, user: User, putt_id: UUID, byte_range: ByteRange, content: bytes) -> Clip:
    _check_sizes(byte_range, len(content))
    # The clip's row commits before its first file is written, so no crash leaves a file unowned.
    if byte_range.start == 0:
        _create_clip_if_missing(user, putt_id, byte_range.total)
    return _append_chunk(user, putt_id, byte_range, content)


def _check_sizes(byte_range: ByteRange, body_length: int) -> None:
    if byte_range.total > settings.MAX_CLIP_BYTES:
        message = f"The clip exceeds {settings.MAX_CLIP_BYTES} bytes."
        raise PayloadTooLargeError(message, field_name="Content-Range")
    if byte_range.length != body_length:
        message = f"The range has {byte_range.length} bytes, but the body has {body_length}."
        raise InvalidInputError(message, field_name="Content-Range")
    min_length = math.ceil(byte_range.total / MAX_CHUNK_COUNT)
    if byte_range.stop < byte_range.total and byte_range.length < min_length:
        message = f"Every chunk of this clip but the last needs at least {min_length} bytes."
        raise InvalidInputError(message, field_name="Content-Range")


@transaction.atomic
def _create_clip_if_missing(user: User, putt_id: UUID, size_bytes: int) -> None:
    user = lock_account(user=user)
    putt = get_record(Putt, user=user, record_id=putt_id)
    if Clip.objects.filter(putt=putt).exists():
        return
    usage = Clip.objects.filter(user=user, putt__isnull=False).aggregate(
        total_bytes=Sum("size_bytes", default=0)
    )
    if usage["total_bytes"] + size_bytes > settings.CLIP_QUOTA_BYTES:
        message = f"The account's clips would exceed {settings.CLIP_QUOTA_BYTES} bytes."
        raise QuotaExceededError(message, field_name="Content-Range")
    Clip.objects.create(user=user, putt=putt, size_bytes=size_bytes)


@transaction.atomic
def _append_chunk(user: User, putt_id: UUID, byte_range: ByteRange, content: bytes) -> Clip:
    user = lock_account(user=user)
    putt = get_record(Putt, user=user, record_id=putt_id)
    # The cleanup jobs lock clips, not accounts.
    clip = Clip.objects.select_for_update().filter(putt=putt).first()
    if clip is None:
        raise OffsetMismatchError(offset=0)
    if byte_range.total != clip.size_bytes:
        message = f"The total must be {clip.size_bytes}, as in the first chunk."
        raise InvalidInputError(message, field_name="Content-Range")
    if byte_range.stop <= clip.received_bytes:
        return clip
    if byte_range.start != clip.received_bytes:
        raise OffsetMismatchError(offset=clip.received_bytes)

    name = default_storage.save(f"{clip.directory}/{byte_range.start:09d}", ContentFile(content))
    clip.chunks.create(start=byte_range.start, stop=byte_range.stop, storage_name=name)
    clip.received_bytes = byte_range.stop
    clip.save()
    if clip.is_complete:
        putt.clip_remote_key = build_clip_key(putt.id)
        save_record(locked_user=user, record=putt, is_new=False)
    return clip
