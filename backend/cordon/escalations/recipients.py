"""Who is told of an SLA threshold. One directory serves a batch with a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from cordon.accounts.models import Role, User
from cordon.accounts.selectors import filter_active_admins
from cordon.common.lookups import IdIn
from cordon.hazards.choices import Status, TimerStage
from cordon.hazards.models import Hazard

PLANT_ROLES = [Role.EHS, Role.HOD, Role.MANAGEMENT]


class Recipients(NamedTuple):
    user_ids: set[UUID]
    # Those among them to whom the hazard is escalated, and who may open it from then on.
    escalated_to_ids: set[UUID]


class RecipientDirectory:
    def __init__(self, hazards: Collection[Hazard]) -> None:
        active_users = User.objects.filter(is_active=True)

        self._member_ids: dict[tuple[UUID, str], set[UUID]] = defaultdict(set)
        members = active_users.filter(
            plants__in={hazard.plant_id for hazard in hazards}, roles__overlap=PLANT_ROLES
        )
        for plant_id, user_id, roles in members.values_list("plants", "id", "roles"):
            for role in roles:
                self._member_ids[plant_id, role].add(user_id)

        self._hod_ids_by_zone_id: dict[UUID, set[UUID]] = defaultdict(set)
        in_charges = active_users.filter(
            zones__in={hazard.zone_id for hazard in hazards}, hod__is_active=True
        )
        for zone_id, hod_id in in_charges.values_list("zones", "hod_id"):
            self._hod_ids_by_zone_id[zone_id].add(hod_id)

        assignee_ids = {hazard.assignee_id for hazard in hazards if hazard.assignee_id}
        assignees = User.objects.filter(IdIn("id", assignee_ids))
        self._active_assignee_ids = set(
            assignees.filter(is_active=True).values_list("id", flat=True)
        )
        self._hod_ids_by_assignee_id: dict[UUID | None, set[UUID]] = defaultdict(set)
        for user_id, hod_id in assignees.filter(hod__is_active=True).values_list("id", "hod_id"):
            self._hod_ids_by_assignee_id[user_id].add(hod_id)

        self._admin_ids = set(filter_active_admins().values_list("id", flat=True))

    def find_recipients(self, hazard: Hazard, stage: TimerStage) -> Recipients:
        management_ids = self._member_ids[hazard.plant_id, Role.MANAGEMENT] or self._admin_ids
        if stage == TimerStage.LEVEL_2:
            return Recipients(management_ids, management_ids)

        assignee_ids = self._active_assignee_ids & {hazard.assignee_id}
        ehs_ids = self._member_ids[hazard.plant_id, Role.EHS]
        if stage == TimerStage.WARNED:
            waits_for_ehs = hazard.assignee_id is None or hazard.status == Status.PENDING_VALIDATION
            if warned_ids := (assignee_ids | ehs_ids) if waits_for_ehs else assignee_ids:
                return Recipients(warned_ids, set())

        # Level 1, or a warning that has nobody to reach.
        superior_ids = self._find_hod_ids(hazard) or management_ids
        return Recipients(superior_ids | assignee_ids | ehs_ids, superior_ids)

    def _find_hod_ids(self, hazard: Hazard) -> set[UUID]:
        return (
            self._hod_ids_by_assignee_id[hazard.assignee_id]
            or self._hod_ids_by_zone_id[hazard.zone_id]
            or self._member_ids[hazard.plant_id, Role.HOD]
        )
