from typing import Any

from django.db.models import BigIntegerField
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cordon.accounts.models import Language
from cordon.common.serializers import CamelCaseSerializer
from cordon.notifications.models import (
    MAX_DEVICE_TOKEN_LENGTH,
    DevicePlatform,
    Notification,
    NotificationType,
)
from cordon.notifications.texts import render_text

MAX_IDS_PER_REQUEST = 500


@extend_schema_field(str)
class NotificationIdField(serializers.IntegerField):
    """A 64-bit id, written as a string because a JSON number cannot hold every one."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=1, max_value=BigIntegerField.MAX_BIGINT, **kwargs)

    def to_representation(self, value: int) -> str:  # type: ignore[override]
        return str(value)


class NotificationSerializer(CamelCaseSerializer):
    id = NotificationIdField()
    user_id = serializers.UUIDField()
    hazard_id = serializers.UUIDField()
    can_open_hazard = serializers.BooleanField()
    type = serializers.ChoiceField(choices=NotificationType.values)
    title = serializers.CharField()
    text = serializers.CharField()
    risk = serializers.ChoiceField(choices=["High", "Medium", "Low"])
    read = serializers.BooleanField()
    at = serializers.DateTimeField()


def build_notification_data(notification: Notification, language: str) -> dict[str, Any]:
    text = render_text(notification, language)
    return {
        "id": notification.id,
        "user_id": notification.user_id,
        "hazard_id": notification.hazard_id,
        "can_open_hazard": notification.can_open_hazard,
        "type": notification.type,
        "title": text.title,
        "text": text.body,
        "risk": notification.params["risk"],
        "read": notification.is_read,
        "at": notification.created_at,
    }


class NotificationQuerySerializer(CamelCaseSerializer):
    cursor = NotificationIdField(required=False)
    language = serializers.ChoiceField(
        choices=Language.values, required=False, help_text="Defaults to the user's language."
    )


class NotificationPageSerializer(CamelCaseSerializer):
    notifications = NotificationSerializer(many=True)
    next_cursor = NotificationIdField(allow_null=True)
    unread_count = serializers.IntegerField()


class MarkReadSerializer(CamelCaseSerializer):
    ids = serializers.ListField(
        child=NotificationIdField(), max_length=MAX_IDS_PER_REQUEST, required=False
    )
    up_to_id = NotificationIdField(
        required=False, help_text="Also marks this notification and every older one."
    )


class DeviceTokenSerializer(CamelCaseSerializer):
    # The relay puts an APNs token into a URL path.
    token = serializers.RegexField(r"^[A-Za-z0-9_:-]+$", max_length=MAX_DEVICE_TOKEN_LENGTH)


class DeviceSerializer(DeviceTokenSerializer):
    platform = serializers.ChoiceField(choices=DevicePlatform.values)
