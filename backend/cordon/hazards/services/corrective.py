"""The work on site: first response, acknowledgement, action and submission."""

from zoneinfo import ZoneInfo

from rest_framework.exceptions import ValidationError

from cordon.accounts.models import Role
from cordon.common.errors import ApiError
from cordon.hazards.choices import ControlType, EventType, PhotoKind, Risk
from cordon.hazards.models import Action, Hazard
from cordon.hazards.services.context import ChangeContext, Payload
from cordon.hazards.services.notifying import get_admin_ids, notify_plant_ehs, notify_users
from cordon.hazards.services.photos import declare_photos
from cordon.notifications.models import NotificationType


def record_first_response(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    # reported_risk: the review may have lowered the risk while the response was queued.
    if Risk.HIGH not in (hazard.risk, hazard.reported_risk):
        raise ApiError(code="invalid_state", message="A first response requires risk High.")
    hazard.first_responder_id = hazard.first_responder_id or context.user.id
    context.record_event(hazard, EventType.FIRST_RESPONSE, note=payload["note"])
    recipient_ids = {
        hazard.reporter_id,
        *context.cache.get_plant_user_ids(hazard.plant_id, Role.EHS),
    }
    notify_users(context, hazard, NotificationType.FIRST_RESPONSE, recipient_ids)


def acknowledge_hazard(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    hazard.acknowledged_at = context.at
    context.record_event(hazard, EventType.ACKNOWLEDGED)
    notify_users(context, hazard, NotificationType.ACKNOWLEDGED, [hazard.reporter_id])


def add_action(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    today = context.received_at.astimezone(ZoneInfo(hazard.plant.time_zone)).date()
    if payload["completed_on"] > today:
        raise ValidationError({"completedOn": f"Must not be later than {today} at the plant."})

    action = Action.objects.create(
        id=payload["action_id"],
        hazard=hazard,
        by_user=context.user,
        description=payload["description"],
        completed_on=payload["completed_on"],
        created_at=context.at,
        return_count=hazard.return_count,
        control_type=payload.get("control_type"),
        root_cause=payload.get("root_cause") or None,
    )
    photo_ids_by_kind = {
        PhotoKind.BEFORE: payload.get("before_photo_ids", []),
        PhotoKind.AFTER: payload["after_photo_ids"],
    }
    declare_photos(context, hazard, photo_ids_by_kind, action=action)
    control_types = (hazard.control_type, action.control_type)
    hazard.control_type = next((value for value in ControlType if value in control_types), "")
    context.record_event(hazard, EventType.ACTION)
    notify_plant_ehs(context, hazard, NotificationType.ACTION_ADDED)


def submit_for_validation(context: ChangeContext, hazard: Hazard, payload: Payload) -> None:
    if not hazard.actions.filter(return_count=hazard.return_count).exists():
        raise ApiError(
            code="action_required", message="No action has been added since the last return."
        )
    context.record_event(hazard, EventType.SUBMITTED)
    ehs_ids = context.cache.get_plant_user_ids(hazard.plant_id, Role.EHS)
    notify_users(context, hazard, NotificationType.SUBMITTED, ehs_ids)

    if ehs_ids <= {hazard.reporter_id}:
        hazard.admin_may_validate = True
        admin_ids = get_admin_ids() - {hazard.reporter_id}
        notify_users(context, hazard, NotificationType.VALIDATION_NEEDED, admin_ids)
