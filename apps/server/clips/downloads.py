from collections.abc import AsyncIterator
from uuid import UUID

from asgiref.sync import sync_to_async
from channels.db import database_sync_to_async
from django.core.files.storage import default_storage

from accounts.models import User
from clips.models import Chunk, Clip
from clips.ranges import ByteRange
from common.errors import NotFoundError


def get_complete_clip(*, user: User, putt_id: UUID) -> Clip:
    clip = Clip.objects.filter(user=user, putt_id=putt_id).first()
    if clip is None or not clip.is_complete:
        raise NotFoundError
    return clip


async def stream_clip(*, clip: Clip, byte_range: ByteRange) -> AsyncIterator[bytes]:
    """Yield one chunk at a time. Under ASGI, Django would buffer all of a synchronous iterator."""
    for chunk in await _list_chunks(clip, byte_range):
        content = await _read_chunk(chunk)
        yield content[max(byte_range.start - chunk.start, 0) : byte_range.stop - chunk.start]


# The decorator returns the connection to the pool, which slow downloads would otherwise exhaust.
@database_sync_to_async
def _list_chunks(clip: Clip, byte_range: ByteRange) -> list[Chunk]:
    return list(clip.chunks.filter(start__lt=byte_range.stop, stop__gt=byte_range.start))


@sync_to_async
def _read_chunk(chunk: Chunk) -> bytes:
    with default_storage.open(chunk.storage_name) as file:
        return bytes(file.read())
