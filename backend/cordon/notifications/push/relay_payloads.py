"""The entries of gorush's POST /api/push, shaped so that expo-notifications can read a tap."""

import json
from typing import Any

from django.conf import settings

from cordon.notifications.models import Device, DevicePlatform
from cordon.notifications.push.gateway import PushMessage

RELAY_PLATFORM_IOS = 1
RELAY_PLATFORM_ANDROID = 2

# The app creates Android channels with these ids.
HIGH_RISK_CHANNEL_ID = "high-risk"
DEFAULT_CHANNEL_ID = "default"


def build_relay_entry(message: PushMessage, device: Device) -> dict[str, Any]:
    tap_data = {
        "notificationId": str(message.notification_id),
        "hazardId": str(message.hazard_id) if message.hazard_id else None,
    }
    # With this key, a retry replaces the earlier copy on a device that did receive it.
    collapse_key = f"notification-{message.notification_id}"
    entry = {
        # The relay masks tokens in its failure log, so each entry has one token and its own id.
        "notif_id": f"{message.notification_id}:{device.id}",
        "tokens": [device.token],
        "title": message.title,
        "message": message.body,
        "priority": "high",
        "sound": "default",
    }
    if device.platform == DevicePlatform.IOS:
        return entry | {
            "platform": RELAY_PLATFORM_IOS,
            "topic": settings.IOS_BUNDLE_ID,
            "push_type": "alert",
            "collapse_id": collapse_key,
            "interruption_level": "time-sensitive" if message.is_high_risk else "active",
            "data": {"body": tap_data},
        }
    channel_id = HIGH_RISK_CHANNEL_ID if message.is_high_risk else DEFAULT_CHANNEL_ID
    return entry | {
        "platform": RELAY_PLATFORM_ANDROID,
        "android": {"notification": {"channel_id": channel_id, "tag": collapse_key}},
        "data": {"body": json.dumps(tap_data), "tag": collapse_key},
    }
