"""A clip's key in the API is `<putt id>.mp4`."""

from uuid import UUID

from django.urls.converters import UUIDConverter

CLIP_KEY_PATTERN = rf"{UUIDConverter.regex}\.mp4"


def build_clip_key(putt_id: UUID) -> str:
    return f"{putt_id}.mp4"


def parse_putt_id(clip_key: str) -> UUID:
    return UUID(clip_key.removesuffix(".mp4"))
