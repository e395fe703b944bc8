from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from cordon.common.bulk import copy_rows, encode_json
from cordon.notifications.locking import lock_notifications
from cordon.notifications.models import Notification
from cordon.notifications.publisher import publish_on_commit
from cordon.notifications.push.gateway import get_push_gateway
from cordon.notifications.sockets import broadcast_notifications_change
from cordon.notifications.tasks import deliver_emails, deliver_pushes


@dataclass(slots=True)
class NotificationDraft:
    user_id: UUID
    hazard_id: UUID
    type: str
    # refNo, zoneName, risk and category; where they apply, actorName, timer and responderName.
    params: dict[str, str]
    # An urgent notification is also emailed.
    is_urgent: bool = False


def create_notifications(drafts: Sequence[NotificationDraft]) -> None:
    """Store drafts in the caller's transaction, and start their delivery after it commits."""
    if not drafts:
        return
    now = timezone.now()
    user_ids = {draft.user_id for draft in drafts}
    push_user_ids = get_push_gateway().filter_reachable_user_ids(user_ids)
    rows = [
        {
            "user_id": draft.user_id,
            "hazard_id": draft.hazard_id,
            "type": str(draft.type),
            "params": encode_json(draft.params),
            "is_urgent": draft.is_urgent,
            "is_read": False,
            "created_at": now,
            "push_due_at": now if draft.user_id in push_user_ids else None,
            "email_due_at": now if draft.is_urgent else None,
        }
        for draft in drafts
    ]
    copy_rows(Notification, rows)
    if push_user_ids:
        publish_on_commit(task_names=[deliver_pushes.name])
    if any(draft.is_urgent for draft in drafts):
        publish_on_commit(task_names=[deliver_emails.name])
    broadcast_notifications_change(user_ids)


@transaction.atomic
def mark_notifications_read(
    *, user_id: UUID, ids: Collection[int] = (), up_to_id: int | None = None
) -> None:
    """Mark the user's notifications that are in ids, or no newer than up_to_id."""
    unread = Notification.objects.filter(user_id=user_id, is_read=False)
    selected = unread.filter(id__in=ids)
    if up_to_id is not None:
        selected |= unread.filter(id__lte=up_to_id)
    if Notification.objects.filter(id__in=lock_notifications(selected)).update(is_read=True):
        broadcast_notifications_change([user_id])
