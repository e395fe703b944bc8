import asyncio
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import APIException

from cordon.accounts.authentication import get_user_for_access_token
from cordon.accounts.models import Role
from cordon.notifications.sockets import get_plant_group_name, get_user_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Far below any channel layer's group expiry; the reconnect also checks the user again.
MAX_SOCKET_AGE_SECONDS = 3600
CLOSE_CODE_RECONNECT = 4000
CLOSE_CODE_UNAUTHORIZED = 4401


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Tells a phone that something changed, and never what. The token is the first message."""

    is_authenticated = False
    close_timer: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS, CLOSE_CODE_UNAUTHORIZED)

    async def disconnect(self, code: int) -> None:
        if self.close_timer:
            self.close_timer.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        match parse_message(text_data), self.is_authenticated:
            case {"type": "authenticate", "accessToken": str(access_token)}, False:
                await self.authenticate_user(access_token)
            case {"type": "ping"}, True:
                await self.send_message("pong")
            case _:
                await self.close(CLOSE_CODE_UNAUTHORIZED)

    async def authenticate_user(self, access_token: str) -> None:
        try:
            group_names = await database_sync_to_async(get_group_names)(access_token)
        except APIException:
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return
        # The base class leaves self.groups on disconnect.
        self.groups = group_names
        for group_name in group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)
        self.is_authenticated = True
        self.schedule_close(MAX_SOCKET_AGE_SECONDS, CLOSE_CODE_RECONNECT)
        await self.send_message("ready")

    def schedule_close(self, delay_seconds: float, code: int) -> None:
        async def close_later() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        if self.close_timer:
            self.close_timer.cancel()
        self.close_timer = asyncio.create_task(close_later())

    async def send_message(self, message_type: str) -> None:
        await self.send(orjson.dumps({"type": message_type}).decode())

    async def send_hazards_changed(self, event: dict[str, str]) -> None:
        await self.send_message("hazards_changed")

    async def send_notifications_changed(self, event: dict[str, str]) -> None:
        await self.send_message("notifications_changed")

    async def close_socket(self, event: dict[str, str]) -> None:
        await self.close(CLOSE_CODE_RECONNECT)


def parse_message(text: str | None) -> Any:
    try:
        return orjson.loads(text or "")
    except ValueError:
        return None


def get_group_names(access_token: str) -> list[str]:
    user = get_user_for_access_token(access_token)
    group_names = [get_user_group_name(user.id)]
    # A reporter sees only their own hazards, so the rest of the plant must not wake their phone.
    if user.has_role(Role.ASSIGNEE, Role.EHS, Role.HOD, Role.MANAGEMENT):
        group_names += map(get_plant_group_name, user.plants.values_list("id", flat=True))
    return group_names
