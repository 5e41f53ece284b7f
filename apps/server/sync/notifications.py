"""Messages to a user's open WebSockets. They are hints: a lost one only delays a pull."""

import asyncio
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

SEND_TIMEOUT_SECONDS = 2


def get_group_name(user_id: UUID | str) -> str:
    return f"user.{user_id}"


def announce_revision(*, user_id: UUID, revision: int) -> None:
    _send_after_commit(user_id, {"type": "send_revision", "revision": revision})


def announce_account_deletion(*, user_id: UUID) -> None:
    _send_after_commit(user_id, {"type": "close_unauthorized"})


def _send_after_commit(user_id: UUID, event: dict[str, Any]) -> None:
    transaction.on_commit(lambda: async_to_sync(_send_event)(user_id, event), robust=True)


async def _send_event(user_id: UUID, event: dict[str, Any]) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(user_id), event)
