"""What any worker can do: report, comment and confirm."""

from uuid import UUID

from rest_framework.exceptions import ValidationError

from cordon.accounts.models import User
from cordon.hazards.choices import EventType, PhotoKind, Risk
from cordon.hazards.models import Comment, Hazard
from cordon.hazards.services.confirmations import add_confirmations
from cordon.hazards.services.context import ChangeContext, Payload
from cordon.hazards.services.locking import lock_zones
from cordon.hazards.services.notifying import notify_high_risk, notify_plant_ehs, notify_users
from cordon.hazards.services.photos import declare_photos
from cordon.hazards.services.recurring import recompute_recurring_flags
from cordon.hazards.timers import apply_sla_setting
from cordon.hazards.visibility import filter_visible_hazards
from cordon.notifications.models import NotificationType


def create_hazard(context: ChangeContext, hazard_id: UUID, payload: Payload) -> Hazard:
    sla_setting = context.cache.get_sla_settings()[payload["risk"]]
    # Any zone is accepted: while the report was queued, the zone may have been deactivated or the
    # reporter moved to another plant.
    zones = lock_zones([payload["zone_id"]])
    if not zones:
        raise ValidationError({"zoneId": "No zone has this id."})
    zone = zones[0]

    hazard = Hazard(
        id=hazard_id,
        reporter=context.user,
        confidential=payload.get("confidential", False),
        plant_id=zone.plant_id,
        area_id=zone.area_id,
        zone=zone,
        category=payload["category"],
        risk=payload["risk"],
        reported_risk=payload["risk"],
        description=payload["description"],
        reported_at=context.at,
        received_at=context.received_at,
    )
    apply_sla_setting(hazard, sla_setting, context.received_at)
    recompute_recurring_flags(context, hazard, zone_id=zone.id, category=hazard.category)
    hazard.save(force_insert=True)
    declare_photos(context, hazard, {PhotoKind.HAZARD: payload["photo_ids"]})
    context.record_event(hazard, EventType.REPORTED)

    if hazard.risk == Risk.HIGH:
        notify_high_risk(context, hazard)
    else:
        notify_plant_ehs(context, hazard, NotificationType.REPORTED)
    return hazard


def add_comment(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    earlier_commenter_ids = [
        user.id
        for user in User.objects.filter(id__in=hazard.comments.values("author_id")).exclude(
            id=context.user.id
        )
        if filter_visible_hazards(user).filter(id=hazard.id).exists()
    ]
    Comment.objects.create(
        id=context.change_id,
        hazard=hazard,
        author=context.user,
        text=payload["text"],
        at=context.at,
    )
    recipient_ids = [hazard.reporter_id, hazard.assignee_id, *earlier_commenter_ids]
    notify_users(context, hazard, NotificationType.COMMENT, recipient_ids)


def confirm_hazard(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    add_confirmations(context, hazard, {context.user.id})
