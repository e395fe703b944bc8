import uuid
from collections.abc import Mapping
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from cordon.accounts.models import Role, User
from cordon.hazards.choices import EventType
from cordon.hazards.conditions import IS_OPEN
from cordon.hazards.models import Hazard
from cordon.hazards.services.context import ChangeContext, Payload
from cordon.hazards.services.locking import lock_hazards, lock_zones
from cordon.hazards.services.notifying import notify_users
from cordon.hazards.services.publishing import publish_hazards
from cordon.notifications.models import NotificationType


def assign_hazard(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    if payload["assignee_id"] == hazard.assignee_id:
        raise ValidationError({"assigneeId": "The hazard is already assigned to this user."})
    assignee = get_eligible_assignee(hazard, payload["assignee_id"])
    set_assignee(context, hazard, assignee, note=payload.get("note"))


@transaction.atomic
def reassign_hazards(
    *, assignee_ids_by_hazard_id: Mapping[UUID, UUID], actor: User, note: str | None = None
) -> None:
    """Reassign open hazards for an admin, in any plant. It must be the transaction's last write.

    Hazards in PendingValidation are included, because a return would go to their assignee.
    """
    now = timezone.now()
    context = ChangeContext(
        user=actor, change_id=uuid.uuid4(), at=now, device_at=None, received_at=now
    )
    assigned_hazards = Hazard.objects.filter(
        IS_OPEN, id__in=assignee_ids_by_hazard_id, assignee__isnull=False
    )
    lock_zones(assigned_hazards.values_list("zone_id", flat=True))
    hazards = lock_hazards(assigned_hazards)
    for hazard in hazards:
        payload = {"assignee_id": assignee_ids_by_hazard_id[hazard.id], "note": note}
        assign_hazard(context, hazard, payload)
        hazard.version += 1
        hazard.save(update_fields=["assignee", "version"])
    publish_hazards(hazards)


def get_eligible_assignee(hazard: Hazard, user_id: UUID) -> User:
    is_eligible = Q(zones=hazard.zone_id) | Q(
        plants=hazard.plant_id, roles__contains=[Role.ASSIGNEE]
    )
    assignee = User.objects.filter(is_eligible, id=user_id, is_active=True).first()
    if assignee is None:
        raise ValidationError(
            {"assigneeId": "Must be an active in-charge of the zone or assignee of the plant."}
        )
    return assignee


def set_assignee(
    context: ChangeContext, hazard: Hazard, assignee: User, *, note: str | None
) -> None:
    old_assignee = hazard.assignee
    if old_assignee is not None:
        # They keep access, so that their offline work ends in a conflict and not a 404.
        hazard.past_assignees.add(old_assignee)
    hazard.assignee = assignee
    context.record_event(
        hazard,
        EventType.ASSIGNED,
        note=note,
        values={"assignee": (old_assignee and old_assignee.name, assignee.name)},
    )
    notify_users(context, hazard, NotificationType.ASSIGNED, [assignee.id])
    notify_users(context, hazard, NotificationType.REVIEWED, {hazard.reporter_id} - {assignee.id})
