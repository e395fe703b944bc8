from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    notification_id: int
    user_id: UUID
    title: str
    body: str
    # None when the user may not open the hazard; a tap then opens the Notifications tab.
    hazard_id: UUID | None
    is_high_risk: bool


class PushGateway(Protocol):
    def register(self, *, user_id: UUID, device_token: str, platform: str) -> None:
        """Bind device_token to user_id, and unbind it from any previous user."""

    def unregister(self, *, user_id: UUID, device_token: str) -> None:
        """Forget device_token, if it belongs to user_id."""

    def filter_reachable_user_ids(self, user_ids: Collection[UUID]) -> set[UUID]:
        """Return those of user_ids for whom a push is worth queueing."""

    def send(self, messages: Sequence[PushMessage]) -> set[int]:
        """Send each message to its user's devices; return the notification ids to retry."""


def get_push_gateway() -> PushGateway:
    return _create_push_gateway(settings.PUSH_GATEWAY)


@cache
def _create_push_gateway(class_path: str) -> PushGateway:
    gateway_class: type[PushGateway] = import_string(class_path)
    return gateway_class()
