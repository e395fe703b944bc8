"""EHS's decision on a new report."""

from uuid import UUID

from rest_framework.exceptions import ValidationError

from cordon.hazards.choices import EventType, Risk
from cordon.hazards.conditions import IS_VALID
from cordon.hazards.models import Hazard
from cordon.hazards.services.confirmations import confirm_original, get_confirmer_ids
from cordon.hazards.services.context import ChangeContext, Payload
from cordon.hazards.services.locking import lock_hazards
from cordon.hazards.services.notifying import notify_high_risk, notify_users
from cordon.hazards.services.reassignment import get_eligible_assignee, set_assignee
from cordon.hazards.services.recurring import recompute_recurring_flags
from cordon.hazards.timers import apply_sla_setting
from cordon.hazards.workflow import is_risk_lowered
from cordon.locations.models import Zone
from cordon.notifications.models import NotificationType


def review_hazard(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    if is_risk_lowered(hazard.risk, payload["risk"]) and not payload.get("risk_note"):
        raise ValidationError({"riskNote": "riskNote is required when the risk is lowered."})

    old_values = _get_reviewed_values(hazard)
    old_risk, old_zone_id, old_category = hazard.risk, hazard.zone_id, hazard.category

    if payload.get("zone_id", old_zone_id) != old_zone_id:
        _move_hazard(hazard, payload["zone_id"])
    assignee = get_eligible_assignee(hazard, payload["assignee_id"])
    hazard.category = payload["category"]
    hazard.risk = payload["risk"]
    hazard.risk_note = payload.get("risk_note") or None
    hazard.likelihood = payload.get("likelihood")
    hazard.severity = payload.get("severity")
    if hazard.risk != old_risk:
        apply_sla_setting(
            hazard, context.cache.get_sla_settings()[hazard.risk], context.received_at
        )
    if "recurring" in payload:
        hazard.recurring = payload["recurring"]
        hazard.is_recurring_manual = True
    if (hazard.zone_id, hazard.category) != (old_zone_id, old_category):
        recompute_recurring_flags(context, hazard, zone_id=old_zone_id, category=old_category)
        recompute_recurring_flags(context, hazard, zone_id=hazard.zone_id, category=hazard.category)

    new_values = _get_reviewed_values(hazard)
    context.record_event(
        hazard,
        EventType.REVIEWED,
        note=hazard.risk_note,
        values={name: (old_values[name], new_values[name]) for name in new_values},
    )
    set_assignee(context, hazard, assignee, note=None)
    if hazard.risk == Risk.HIGH and old_risk != Risk.HIGH:
        notify_high_risk(context, hazard)


def reject_hazard(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    hazard.rejected_at = context.received_at
    if not hazard.is_recurring_manual:
        hazard.recurring = False
    recompute_recurring_flags(context, hazard, zone_id=hazard.zone_id, category=hazard.category)

    original_id = payload.get("duplicate_of_id")
    notification_type = NotificationType.DUPLICATE if original_id else NotificationType.REJECTED
    notify_users(context, hazard, notification_type, [hazard.reporter_id])
    original = _link_duplicate(context, hazard, original_id) if original_id else None
    context.record_event(
        hazard,
        EventType.REJECTED,
        note=payload.get("note"),
        values={"duplicateOf": (None, original and original.ref_no)},
    )


def _get_reviewed_values(hazard: Hazard) -> dict[str, object]:
    return {
        "category": hazard.category,
        "risk": hazard.risk,
        "zone": hazard.zone.name,
        "recurring": hazard.recurring,
    }


def _move_hazard(hazard: Hazard, zone_id: UUID) -> None:
    zone = Zone.objects.filter(id=zone_id, plant_id=hazard.plant_id).first()
    if zone is None:
        raise ValidationError({"zoneId": "The hazard's plant has no zone with this id."})
    hazard.previous_zone_id = hazard.zone_id
    hazard.zone = zone
    hazard.area_id = zone.area_id


def _link_duplicate(context: ChangeContext, hazard: Hazard, original_id: UUID) -> Hazard:
    candidates = Hazard.objects.filter(IS_VALID, plant_id=hazard.plant_id).exclude(id=hazard.id)
    originals = lock_hazards(candidates.filter(id=original_id))
    if not originals:
        raise ValidationError(
            {"duplicateOfId": "The plant has no other valid hazard with this id."}
        )
    original = hazard.duplicate_of = originals[0]
    confirm_original(context, original, {hazard.reporter_id, *get_confirmer_ids(hazard)})
    return original
