"""The queue behind push and email: notification rows, selected by a due time per channel."""

import logging
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from typing import Literal

from django.db import transaction
from django.utils import timezone

from cordon.notifications.locking import lock_notifications
from cordon.notifications.models import Notification

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
# A claimed batch becomes due again after this long, in case its worker died.
CLAIM_TIMEOUT = timedelta(minutes=5)
MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
MAX_DELIVERY_AGE = timedelta(days=3)

DueField = Literal["push_due_at", "email_due_at"]
# Takes notifications and returns the ids of those to retry.
BatchSender = Callable[[Sequence[Notification]], set[int]]


def deliver_due_notifications(*, due_field: DueField, send_batch: BatchSender) -> bool:
    """Send one batch, so that a backlog cannot hold a worker. Return whether more may be due."""
    batch = claim_batch(due_field)
    if not batch:
        return False
    failed_ids = send_batch([row for row in batch if row.user.is_active])
    record_results(batch, failed_ids, due_field)
    return len(batch) == BATCH_SIZE and len(failed_ids) < len(batch)


@transaction.atomic
def claim_batch(due_field: DueField) -> list[Notification]:
    now = timezone.now()
    due = Notification.objects.filter(**{f"{due_field}__lte": now})
    # Newest first: a new High report does not wait behind the backlog of an outage.
    newest_ids = list(due.order_by(f"-{due_field}").values_list("id", flat=True)[:BATCH_SIZE])
    # The lock checks the due time again, which drops the rows that another worker just claimed.
    claimed = Notification.objects.filter(id__in=lock_notifications(due.filter(id__in=newest_ids)))
    claimed.update(**{due_field: now + CLAIM_TIMEOUT})
    return list(claimed.select_related("user").order_by("id"))


@transaction.atomic
def record_results(
    batch: Sequence[Notification], failed_ids: set[int], due_field: DueField
) -> None:
    rows = Notification.objects.filter(id__in=[notification.id for notification in batch])
    lock_notifications(rows)
    rows.exclude(id__in=failed_ids).update(**{due_field: None})

    now = timezone.now()
    failed = [notification for notification in batch if notification.id in failed_ids]
    for notification in failed:
        retry_at = compute_retry_time(created_at=notification.created_at, now=now)
        if retry_at is None:
            logger.error("Stopped retrying %s of notification %s", due_field, notification.id)
        setattr(notification, due_field, retry_at)
    Notification.objects.bulk_update(failed, [due_field])


def compute_retry_time(*, created_at: datetime, now: datetime) -> datetime | None:
    """A delay equal to the age doubles with each attempt, and needs no attempt counter."""
    age = now - created_at
    if age > MAX_DELIVERY_AGE:
        return None
    return now + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
