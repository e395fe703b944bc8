"""Checks one change against the transition table, and runs its handler."""

from collections.abc import Callable, Mapping
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from rest_framework import status
from rest_framework.exceptions import NotFound, PermissionDenied, ValidationError

from cordon.accounts.models import Role
from cordon.common.errors import ApiError
from cordon.common.serializers import validate_input
from cordon.hazards import limits
from cordon.hazards.models import Hazard
from cordon.hazards.serializers.payloads import PAYLOAD_SERIALIZERS
from cordon.hazards.services import corrective, reassignment, reporting, review, validation
from cordon.hazards.services.context import BatchCache, ChangeContext, Payload
from cordon.hazards.services.locking import lock_hazards, lock_zones
from cordon.hazards.services.publishing import publish_hazards
from cordon.hazards.timers import compute_next_threshold_at
from cordon.hazards.visibility import Scope
from cordon.hazards.workflow import TRANSITIONS, Actor, ChangeType

# A handler gets the locked hazard in its new status, and the caller saves it.
HANDLERS: dict[ChangeType, Callable[[ChangeContext, Hazard, Payload], None]] = {
    ChangeType.REVIEW_HAZARD: review.review_hazard,
    ChangeType.REJECT_HAZARD: review.reject_hazard,
    ChangeType.ASSIGN_HAZARD: reassignment.assign_hazard,
    ChangeType.ACKNOWLEDGE_HAZARD: corrective.acknowledge_hazard,
    ChangeType.ADD_ACTION: corrective.add_action,
    ChangeType.SUBMIT_FOR_VALIDATION: corrective.submit_for_validation,
    ChangeType.RECORD_FIRST_RESPONSE: corrective.record_first_response,
    ChangeType.RETURN_HAZARD: validation.return_hazard,
    ChangeType.CLOSE_HAZARD: validation.close_hazard,
    ChangeType.ADD_COMMENT: reporting.add_comment,
    ChangeType.CONFIRM_HAZARD: reporting.confirm_hazard,
}


@dataclass(frozen=True)
class Change:
    id: UUID
    type: ChangeType
    hazard_id: UUID
    version: int | None
    occurred_at: datetime
    # Not yet validated, because scope, version and role are checked first.
    payload: Mapping[str, Any]


def apply_change(*, scope: Scope, change: Change, received_at: datetime, cache: BatchCache) -> None:
    """Apply `change` as the last step of the caller's transaction, or raise `APIException`."""
    context = ChangeContext(
        user=scope.user,
        change_id=change.id,
        # Unclamped, a phone six days fast would delay a High escalation by six days.
        at=min(change.occurred_at, received_at),
        device_at=change.occurred_at,
        received_at=received_at,
        cache=cache,
    )
    if change.type == ChangeType.CREATE_HAZARD:
        _check_device_time(change, received_at)
        hazard = reporting.create_hazard(context, change.hazard_id, _validate_payload(change))
    else:
        hazard = _lock_hazard(scope, change)
        _check_version(hazard, change)
        _check_actor(scope, hazard, change.type)
        _advance_status(hazard, change.type)
        _check_device_time(change, received_at)
        context.at = max(context.at, hazard.reported_at)
        HANDLERS[change.type](context, hazard, _validate_payload(change))
        hazard.next_threshold_at = compute_next_threshold_at(hazard)
        hazard.save()
    publish_hazards([hazard], context.other_hazard_ids)


def _lock_hazard(scope: Scope, change: Change) -> Hazard:
    if TRANSITIONS[change.type].actor == Actor.PLANT_MEMBER:
        hazards_in_scope = scope.filter_summarized_hazards()
    else:
        hazards_in_scope = scope.filter_visible_hazards()
    # Checked apart from the lock: a hazard reassigned during the wait must conflict, not vanish.
    zone_id = hazards_in_scope.filter(id=change.hazard_id).values_list("zone_id", flat=True).first()
    if zone_id is None:
        raise NotFound
    if change.type in (ChangeType.REVIEW_HAZARD, ChangeType.REJECT_HAZARD):
        lock_zones([zone_id, *_get_other_zone_ids(change)])
    return lock_hazards(Hazard.objects.filter(id=change.hazard_id))[0]


def _get_other_zone_ids(change: Change) -> list[UUID]:
    """Return the zone that a review moves the hazard to, or the zone of a duplicate's original."""
    # An invalid payload is refused later, after the version and role checks.
    with suppress(ValidationError):
        payload = _validate_payload(change)
        if "zone_id" in payload:
            return [payload["zone_id"]]
        if original_id := payload.get("duplicate_of_id"):
            return list(Hazard.objects.filter(id=original_id).values_list("zone_id", flat=True))
    return []


def _check_version(hazard: Hazard, change: Change) -> None:
    if TRANSITIONS[change.type].is_versioned and change.version != hazard.version:
        raise ApiError(
            status_code=status.HTTP_409_CONFLICT,
            code="version_conflict",
            message=f"version is {change.version}, but the hazard is at {hazard.version}.",
        )


def _check_actor(scope: Scope, hazard: Hazard, change_type: ChangeType) -> None:
    actor = TRANSITIONS[change_type].actor
    if not _is_actor(scope, hazard, actor):
        raise PermissionDenied(f"{change_type} requires the hazard's {actor}.")
    if change_type == ChangeType.CLOSE_HAZARD and scope.user.id == hazard.reporter_id:
        raise PermissionDenied("A hazard cannot be closed by its reporter.", code="own_report")


def _is_actor(scope: Scope, hazard: Hazard, actor: Actor) -> bool:
    match actor:
        case Actor.ASSIGNEE:
            return scope.user.id == hazard.assignee_id
        case Actor.IN_CHARGE:
            return hazard.zone_id in scope.zone_ids
        case Actor.EHS:
            return scope.is_ehs_of(hazard.plant_id)
        case Actor.VALIDATOR:
            is_admin_validator = hazard.admin_may_validate and scope.user.has_role(Role.ADMIN)
            return is_admin_validator or scope.is_ehs_of(hazard.plant_id)
        case Actor.ANYONE | Actor.VIEWER | Actor.PLANT_MEMBER:
            return True


def _advance_status(hazard: Hazard, change_type: ChangeType) -> None:
    transition = TRANSITIONS[change_type]
    if hazard.status not in transition.from_statuses:
        raise ApiError(
            code="invalid_state", message=f"{change_type} is not allowed in {hazard.status}."
        )
    hazard.status = transition.to_status or hazard.status
    if transition.is_versioned:
        hazard.version += 1


def _check_device_time(change: Change, received_at: datetime) -> None:
    if change.occurred_at > received_at + timedelta(days=limits.MAX_FUTURE_DAYS):
        message = f"occurredAt is more than {limits.MAX_FUTURE_DAYS} days ahead of the server."
        raise ApiError(code="time_in_future", message=message, fields={"occurredAt": [message]})


def _validate_payload(change: Change) -> Payload:
    serializer_class = PAYLOAD_SERIALIZERS.get(change.type)
    return validate_input(serializer_class, change.payload) if serializer_class else {}
