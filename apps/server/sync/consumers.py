import asyncio
import time
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer, AsyncWebsocketConsumer
from rest_framework_simplejwt.tokens import AccessToken

from accounts.errors import AccountDeletedError, InvalidTokenError
from accounts.tokens import decode_token, get_token_user
from sync.notifications import get_group_name

BEARER_SUBPROTOCOL = "bearer"
UNAUTHORIZED_CLOSE_CODE = 4401


class UpdatesConsumer(AsyncJsonWebsocketConsumer):
    """Sends the user's revision on connection and after each change, until the token expires."""

    expiry_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        # A client can read a close code only after a completed handshake.
        has_subprotocol = BEARER_SUBPROTOCOL in self.scope["subprotocols"]
        await self.accept(BEARER_SUBPROTOCOL if has_subprotocol else None)
        try:
            token = decode_token(AccessToken, self._get_encoded_token())
            # Joining before reading the user leaves no interval in which an event is missed.
            await self._join_group(get_group_name(token["user_id"]))
            user = await database_sync_to_async(get_token_user)(token)
        except (InvalidTokenError, AccountDeletedError):
            await self.close_unauthorized()
            return
        self.expiry_task = asyncio.create_task(self._close_at(token["exp"]))
        await self.send_revision({"revision": user.revision})

    async def disconnect(self, code: int) -> None:
        if self.expiry_task:
            self.expiry_task.cancel()

    async def receive(self, *args: Any, **kwargs: Any) -> None:
        """Ignore client messages."""

    async def send_revision(self, event: dict[str, Any]) -> None:
        await self.send_json({"type": "revision", "revision": event["revision"]})

    async def close_unauthorized(self, event: dict[str, Any] | None = None) -> None:
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def _join_group(self, group_name: str) -> None:
        # The base class leaves `self.groups` on disconnection.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)

    async def _close_at(self, epoch_seconds: float) -> None:
        await asyncio.sleep(epoch_seconds - time.time())
        await self.close_unauthorized()

    def _get_encoded_token(self) -> str:
        header = dict(self.scope["headers"]).get(b"authorization", b"").decode("latin-1")
        match header.split() or self.scope["subprotocols"]:
            case [scheme, token] if scheme.lower() == BEARER_SUBPROTOCOL:
                return token
        raise InvalidTokenError


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake. Without a matching route, Channels would raise and answer 500."""

    async def connect(self) -> None:
        await self.close()
