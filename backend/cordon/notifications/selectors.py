from dataclasses import dataclass
from uuid import UUID

from cordon.notifications.models import Notification

PAGE_SIZE = 30


@dataclass(frozen=True)
class NotificationPage:
    notifications: list[Notification]
    next_cursor: int | None


def get_notification_page(*, user_id: UUID, cursor: int | None = None) -> NotificationPage:
    """Newest first; cursor is the id of the previous page's last row."""
    queryset = Notification.objects.filter(user_id=user_id).order_by("-id")
    if cursor is not None:
        queryset = queryset.filter(id__lt=cursor)
    rows = list(queryset[: PAGE_SIZE + 1])
    page_rows = rows[:PAGE_SIZE]
    return NotificationPage(page_rows, page_rows[-1].id if len(rows) > PAGE_SIZE else None)


def count_unread_notifications(*, user_id: UUID) -> int:
    return Notification.objects.filter(user_id=user_id, is_read=False).count()
