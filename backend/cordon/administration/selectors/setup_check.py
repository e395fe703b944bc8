"""Finds gaps in the set-up that would leave a report or an escalation without a recipient."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, Exists, F, OuterRef, Q, QuerySet, Value
from django.db.models.functions import Concat, Lower

from cordon.accounts.models import Role, User
from cordon.administration.selectors.locations import filter_active_zones
from cordon.escalations.selectors import is_sla_job_stalled
from cordon.hazards.choices import OPEN_STATUSES
from cordon.hazards.models import Hazard
from cordon.locations.models import Plant

MAX_LISTED_TARGET_COUNT = 100
MIN_EHS_REVIEWER_COUNT = 2


class FindingType(models.TextChoices):
    SLA_JOB_STOPPED = "sla_job_stopped"
    NO_PLANTS = "no_plants"
    PLANT_WITHOUT_ZONES = "plant_without_zones"
    INACTIVE_USER_WITH_HAZARDS = "inactive_user_with_hazards"
    PLANT_WITH_TOO_FEW_EHS = "plant_with_too_few_ehs"
    PLANT_WITHOUT_MANAGEMENT = "plant_without_management"
    ZONE_WITHOUT_IN_CHARGE = "zone_without_in_charge"
    ASSIGNEE_WITHOUT_HOD = "assignee_without_hod"
    USER_WITHOUT_PLANT = "user_without_plant"


@dataclass(frozen=True)
class FindingTarget:
    id: UUID
    name: str
    detail: str


@dataclass(frozen=True)
class Finding:
    type: FindingType
    count: int
    targets: list[FindingTarget]


def run_setup_check() -> list[Finding]:
    """Return the findings, most serious first."""
    plants = Plant.objects.filter(is_active=True).annotate(detail=Value("")).order_by(Lower("name"))
    users = User.objects.annotate(detail=F("email")).order_by(Lower("name"))
    active_users = users.filter(is_active=True)
    zones = filter_active_zones().filter(plant__is_active=True)
    open_hazards = Hazard.objects.filter(status__in=OPEN_STATUSES)

    def count_members(role: Role) -> Count:
        return Count("members", filter=Q(members__is_active=True, members__roles__contains=[role]))

    targets_by_type: dict[FindingType, QuerySet[Any]] = {
        FindingType.PLANT_WITHOUT_ZONES: plants.filter(~Exists(zones.filter(plant=OuterRef("id")))),
        FindingType.INACTIVE_USER_WITH_HAZARDS: users.filter(
            Exists(open_hazards.filter(assignee=OuterRef("id"))), is_active=False
        ),
        FindingType.PLANT_WITH_TOO_FEW_EHS: plants.annotate(
            member_count=count_members(Role.EHS)
        ).filter(member_count__lt=MIN_EHS_REVIEWER_COUNT),
        FindingType.PLANT_WITHOUT_MANAGEMENT: plants.annotate(
            member_count=count_members(Role.MANAGEMENT)
        ).filter(member_count=0),
        FindingType.ZONE_WITHOUT_IN_CHARGE: zones.exclude(in_charges__is_active=True).annotate(
            detail=Concat("plant__name", Value(" · "), "area__name")
        ),
        FindingType.ASSIGNEE_WITHOUT_HOD: active_users.filter(
            Q(hod=None) | Q(hod__is_active=False), roles__contains=[Role.ASSIGNEE]
        ),
        FindingType.USER_WITHOUT_PLANT: active_users.filter(Exists(plants), plants=None),
    }
    findings = [
        Finding(FindingType.SLA_JOB_STOPPED, count=int(is_sla_job_stalled()), targets=[]),
        Finding(FindingType.NO_PLANTS, count=int(not plants.exists()), targets=[]),
        *(_create_finding(type_, targets) for type_, targets in targets_by_type.items()),
    ]
    return [finding for finding in findings if finding.count]


def _create_finding(finding_type: FindingType, targets: QuerySet[Any]) -> Finding:
    rows = targets.values_list("id", "name", "detail")[:MAX_LISTED_TARGET_COUNT]
    return Finding(finding_type, targets.count(), [FindingTarget(*row) for row in rows])
