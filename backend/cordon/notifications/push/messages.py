from collections.abc import Sequence

from cordon.notifications.models import Notification
from cordon.notifications.push.gateway import PushMessage, get_push_gateway
from cordon.notifications.texts import render_text


def send_pushes(notifications: Sequence[Notification]) -> set[int]:
    """Return the ids of the notifications to retry."""
    messages = [build_push_message(row) for row in notifications if row.user.push_enabled]
    return get_push_gateway().send(messages)


def build_push_message(notification: Notification) -> PushMessage:
    text = render_text(notification, notification.user.language)
    return PushMessage(
        notification_id=notification.id,
        user_id=notification.user_id,
        title=text.title,
        body=text.body,
        hazard_id=notification.hazard_id if notification.can_open_hazard else None,
        is_high_risk=notification.is_urgent and notification.params["risk"] == "High",
    )
