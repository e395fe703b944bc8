"""A PushGateway that records sends in memory, as if every user had a phone."""

from collections.abc import Collection, Sequence
from uuid import UUID

from cordon.notifications.push.gateway import PushMessage

sent_messages: list[PushMessage] = []
user_ids_by_device_token: dict[str, UUID] = {}


class FakePushGateway:
    def register(self, *, user_id: UUID, device_token: str, platform: str) -> None:
        user_ids_by_device_token[device_token] = user_id

    def unregister(self, *, user_id: UUID, device_token: str) -> None:
        if user_ids_by_device_token.get(device_token) == user_id:
            del user_ids_by_device_token[device_token]

    def filter_reachable_user_ids(self, user_ids: Collection[UUID]) -> set[UUID]:
        return set(user_ids)

    def send(self, messages: Sequence[PushMessage]) -> set[int]:
        sent_messages.extend(messages)
        return set()
