from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from django.shortcuts import get_object_or_404

from cordon.accounts.models import Role, User
from cordon.administration.errors import ErrorCode, RuleViolationError
from cordon.administration.models import AuditAction, AuditTargetType
from cordon.administration.selectors.users import list_assigned_open_hazards
from cordon.administration.services.audit import (
    RecordChange,
    compare_snapshots,
    format_names,
    record_changes,
)
from cordon.administration.services.transactions import lock_administration
from cordon.administration.services.users import update_user
from cordon.hazards.models import Hazard
from cordon.hazards.services.reassignment import reassign_hazards


def reassign_open_hazards(
    *,
    actor: User,
    user_id: UUID,
    assignee_ids_by_plant_id: Mapping[UUID, UUID],
    should_deactivate: bool,
) -> None:
    """Reassign the user's open hazards in the given plants, all or none."""
    with lock_administration():
        user = get_object_or_404(User, id=user_id)
        assignees_by_plant_id = {
            plant_id: _get_eligible_assignee(assignee_id, plant_id=plant_id, replaced_user=user)
            for plant_id, assignee_id in assignee_ids_by_plant_id.items()
        }
        hazards_by_assignee: dict[User, list[Hazard]] = defaultdict(list)
        for hazard in list_assigned_open_hazards(user.id).filter(plant__in=assignees_by_plant_id):
            hazards_by_assignee[assignees_by_plant_id[hazard.plant_id]].append(hazard)

        if should_deactivate:
            update_user(actor=actor, user_id=user.id, values={"is_active": False})
        record_changes(
            actor=actor,
            changes=[
                _describe_reassignment(user, assignee, hazards)
                for assignee, hazards in hazards_by_assignee.items()
            ],
        )
        reassign_hazards(
            assignee_ids_by_hazard_id={
                hazard.id: assignee.id
                for assignee, hazards in hazards_by_assignee.items()
                for hazard in hazards
            },
            actor=actor,
        )


def _get_eligible_assignee(assignee_id: UUID, *, plant_id: UUID, replaced_user: User) -> User:
    assignee = User.objects.filter(
        id=assignee_id, is_active=True, plants=plant_id, roles__contains=[Role.ASSIGNEE]
    ).first()
    if assignee is None or assignee == replaced_user:
        raise RuleViolationError(ErrorCode.ASSIGNEE_NOT_ELIGIBLE, "assignments")
    return assignee


def _describe_reassignment(user: User, assignee: User, hazards: list[Hazard]) -> RecordChange:
    changes = compare_snapshots(
        {"assignee": user.name},
        {"assignee": assignee.name, "hazards": format_names(hazard.ref_no for hazard in hazards)},
    )
    return RecordChange(AuditAction.REASSIGNED, AuditTargetType.USER, user.id, user.name, changes)
