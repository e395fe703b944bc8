"""Who may open which hazard, and who may learn its reporter. Every read goes through here."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from django.db.models import Q, QuerySet

from cordon.accounts.models import Role, User
from cordon.common.compiled_queries import CompiledQuery, Parameter
from cordon.common.lookups import IdIn
from cordon.hazards.choices import Category
from cordon.hazards.models import Escalation, Hazard
from cordon.locations.models import Plant, Zone

PLANT_WIDE_ROLES = (Role.EHS, Role.HOD, Role.MANAGEMENT)

IS_OF_USER = Q(user_id=Parameter("user_id"))
PLANT_IDS_QUERY = CompiledQuery(
    Plant.members.through.objects.filter(IS_OF_USER).values_list("plant_id")
)
ZONE_IDS_QUERY = CompiledQuery(
    Zone.in_charges.through.objects.filter(IS_OF_USER).values_list("zone_id")
)
GRANTED_IDS_QUERY = CompiledQuery(
    Hazard.past_assignees.through.objects.filter(IS_OF_USER)
    .values_list("hazard_id")
    .union(
        Escalation.objects.filter(IS_OF_USER)
        .exclude(IdIn("plant_id", Parameter("visible_plant_ids")))
        .values_list("hazard_id")
    )
)


@dataclass(frozen=True)
class Scope:
    """A user's view of the hazards. It caches their memberships, so keep it for one request."""

    user: User

    @cached_property
    def plant_ids(self) -> frozenset[UUID]:
        return frozenset(PLANT_IDS_QUERY.fetch_values(user_id=self.user.id))

    @cached_property
    def zone_ids(self) -> frozenset[UUID]:
        return frozenset(ZONE_IDS_QUERY.fetch_values(user_id=self.user.id))

    def is_ehs_of(self, plant_id: UUID) -> bool:
        return self.user.has_role(Role.EHS) and plant_id in self.plant_ids

    def can_see_reporter(self, *, plant_id: UUID, reporter_id: UUID, confidential: bool) -> bool:
        return not confidential or reporter_id == self.user.id or self.is_ehs_of(plant_id)

    def filter_visible_hazards(self) -> QuerySet[Hazard]:
        user = self.user
        plant_ids = self.plant_ids if user.has_role(*PLANT_WIDE_ROLES) else frozenset()
        # Individual grants are passed as values: a subquery under OR forces a sequential scan.
        granted_ids = GRANTED_IDS_QUERY.fetch_values(
            user_id=user.id, visible_plant_ids=list(plant_ids)
        )
        condition = (
            Q(reporter_id=user.id)
            | Q(assignee_id=user.id)
            | Q(plant_id__in=plant_ids)
            | Q(zone_id__in=self.zone_ids)
            | Q(id__in=granted_ids)
        )
        if user.has_role(Role.ADMIN):
            condition |= Q(admin_may_validate=True)
        return Hazard.objects.filter(condition)

    def filter_visible_hazards_in(self, plant_ids: frozenset[UUID]) -> QuerySet[Hazard]:
        """For a plant-wide role the plant alone decides, which the covering indexes can answer."""
        sees_all = self.user.has_role(*PLANT_WIDE_ROLES) and plant_ids <= self.plant_ids
        hazards = Hazard.objects.all() if sees_all else self.filter_visible_hazards()
        return hazards.filter(plant_id__in=plant_ids)

    def filter_summarized_hazards(self) -> QuerySet[Hazard]:
        """Return the hazards whose anonymous summary the user may see and confirm."""
        return Hazard.objects.filter(plant_id__in=self.plant_ids, confidential=False).exclude(
            category=Category.HEALTH
        )


def filter_visible_hazards(user: User) -> QuerySet[Hazard]:
    return Scope(user).filter_visible_hazards()
