"""The production PushGateway: a client of a self-hosted gorush relay in sync mode."""

import logging
from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import cached_property
from typing import Any, NamedTuple
from uuid import UUID

import httpx
from django.conf import settings

from cordon.common.compiled_queries import CompiledQuery, Parameter
from cordon.common.lookups import IdIn
from cordon.notifications.models import Device
from cordon.notifications.push.gateway import PushMessage
from cordon.notifications.push.relay_payloads import build_relay_entry

logger = logging.getLogger(__name__)

# gorush's default core.max_notification.
MAX_ENTRIES_PER_REQUEST = 100
REQUEST_TIMEOUT = httpx.Timeout(15, connect=3)

# gorush passes on the APNs reason or the FCM error message.
DEAD_TOKEN_ERRORS = (
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "InvalidRegistration",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)

DEVICE_OWNERS_QUERY = CompiledQuery(
    Device.objects.filter(IdIn("user_id", Parameter("user_ids"))).values_list("user_id")
)


class Target(NamedTuple):
    message: PushMessage
    device: Device


class RelayPushGateway:
    def register(self, *, user_id: UUID, device_token: str, platform: str) -> None:
        Device.objects.update_or_create(
            token=device_token, defaults={"user_id": user_id, "platform": platform}
        )

    def unregister(self, *, user_id: UUID, device_token: str) -> None:
        Device.objects.filter(user_id=user_id, token=device_token).delete()

    def filter_reachable_user_ids(self, user_ids: Collection[UUID]) -> set[UUID]:
        if not settings.PUSH_RELAY_URL:
            return set()
        return set(DEVICE_OWNERS_QUERY.fetch_values(user_ids=list(user_ids)))

    def send(self, messages: Sequence[PushMessage]) -> set[int]:
        targets = list_targets(messages)
        failed_ids: set[int] = set()
        for start in range(0, len(targets), MAX_ENTRIES_PER_REQUEST):
            try:
                failed_ids |= self._send_chunk(targets[start : start + MAX_ENTRIES_PER_REQUEST])
            except (httpx.HTTPError, ValueError, KeyError) as error:
                logger.warning("Push relay request failed: %r", error)
                return failed_ids | {target.message.notification_id for target in targets[start:]}
        return failed_ids

    def _send_chunk(self, targets: Sequence[Target]) -> set[int]:
        entries = [build_relay_entry(*target) for target in targets]
        errors_by_entry_id = self._post_entries(entries)

        failed_ids, dead_device_ids = set(), set()
        for (message, device), entry in zip(targets, entries, strict=True):
            error = errors_by_entry_id.get(entry["notif_id"])
            if error is None:
                continue
            if any(marker in error for marker in DEAD_TOKEN_ERRORS):
                dead_device_ids.add(device.id)
            else:
                # An APNs transport error quotes the request URL, which ends in the token.
                reason = error.replace(device.token, "<token>")
                logger.warning("Push to device %s failed: %s", device.id, reason)
                failed_ids.add(message.notification_id)
        Device.objects.filter(id__in=dead_device_ids).delete()
        return failed_ids

    def _post_entries(self, entries: Sequence[dict[str, Any]]) -> dict[str, str]:
        """Return the error of each failed entry by its notif_id."""
        token = settings.PUSH_RELAY_TOKEN
        response = self._client.post(
            f"{settings.PUSH_RELAY_URL}/api/push",
            json={"notifications": entries},
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=REQUEST_TIMEOUT,
        )
        logs = response.raise_for_status().json()["logs"]
        return {log["notif_id"]: log["error"] for log in logs if log["type"] == "failed-push"}

    @cached_property
    def _client(self) -> httpx.Client:
        return httpx.Client()


def list_targets(messages: Sequence[PushMessage]) -> list[Target]:
    devices_by_user_id = defaultdict(list)
    for device in Device.objects.filter(user_id__in={message.user_id for message in messages}):
        devices_by_user_id[device.user_id].append(device)
    return [
        Target(message, device)
        for message in messages
        for device in devices_by_user_id[message.user_id]
    ]
