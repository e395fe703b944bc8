from django.db.models import QuerySet

from cordon.notifications.models import Notification


def lock_notifications(queryset: QuerySet[Notification]) -> list[int]:
    """Lock the rows and return their ids.

    Push, email and read marks update overlapping rows, so all lock in id order to avoid deadlock.
    Nothing skips locked rows: a push would then be missed while its email is being claimed.
    """
    return list(queryset.select_for_update(no_key=True).order_by("id").values_list("id", flat=True))
