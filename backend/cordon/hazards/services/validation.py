"""EHS's decision on submitted work."""

from cordon.common.errors import ApiError
from cordon.hazards.choices import EventType, PhotoKind
from cordon.hazards.models import Hazard
from cordon.hazards.services.confirmations import get_confirmer_ids
from cordon.hazards.services.context import ChangeContext, Payload
from cordon.hazards.services.notifying import notify_users
from cordon.notifications.models import NotificationType


def return_hazard(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    hazard.return_count += 1
    context.record_event(hazard, EventType.RETURNED, note=payload["note"])
    notify_users(context, hazard, NotificationType.RETURNED, [hazard.assignee_id])


def close_hazard(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    evidence = hazard.photos.filter(
        kind=PhotoKind.AFTER, action__return_count=hazard.return_count, uploaded_at__isnull=False
    )
    if not evidence.exists():
        raise ApiError(
            code="after_photo_uploading",
            message="No action since the last return has an uploaded after photo.",
        )
    # Server time, so that compliance cannot be backdated.
    hazard.closed_at = context.received_at
    context.record_event(hazard, EventType.CLOSED, note=payload.get("note"))

    participant_ids = {hazard.reporter_id, hazard.assignee_id}
    notify_users(context, hazard, NotificationType.CLOSED, participant_ids)
    confirmer_ids = get_confirmer_ids(hazard) - participant_ids - {context.user.id}
    notify_users(context, hazard, NotificationType.CONFIRMED_CLOSED, confirmer_ids)
