"""Messages to a user's open WebSockets. They are hints: a lost one only delays a pull."""

from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_group_name(user_id: UUID | str) -> str:
    return f"user.{user_id}"


def announce_revision(*, user_id: UUID, revision: int) -> None:
    _send_after_commit(user_id, {"type": "send_revision", "revision": revision})


def announce_account_deletion(*, user_id: UUID) -> None:
    _send_after_commit(user_id, {"type": "close_unauthorized"})


def _send_after_commit(user_id: UUID, event: dict[str, Any]) -> None:
    def send_event() -> None:
        layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        async_to_sync(layer.group_send)(get_group_name(user_id), event)

    transaction.on_commit(send_event, robust=True)
