"""A hazard recurs when it is at least the third of its zone and category within 90 days.

So a flag depends only on the second hazard before it, and a hazard that joins or leaves a group
affects only the two after it. The caller holds the zone's lock.
"""

from datetime import timedelta
from uuid import UUID

from django.db.models import Q, QuerySet

from cordon.common.compiled_queries import CompiledQuery, Parameter
from cordon.hazards.choices import Status
from cordon.hazards.conditions import IS_VALID, NEWEST_FIRST
from cordon.hazards.models import Hazard
from cordon.hazards.services.context import ChangeContext

RECURRING_WINDOW = timedelta(days=90)
EARLIER_HAZARD_COUNT = 2


def _filter_group(zone_id: UUID | Parameter, category: str | Parameter) -> QuerySet[Hazard]:
    return Hazard.objects.filter(IS_VALID, zone_id=zone_id, category=category).only(
        "reported_at", "recurring", "is_recurring_manual"
    )


NEWEST_IN_GROUP_QUERY = CompiledQuery(
    _filter_group(Parameter("zone_id"), Parameter("category")).order_by(*NEWEST_FIRST)[
        :EARLIER_HAZARD_COUNT
    ]
)


def recompute_recurring_flags(
    context: ChangeContext, hazard: Hazard, *, zone_id: UUID, category: str
) -> None:
    """Update the group that `hazard` has joined or left. Its own flag is set but not saved."""
    is_member = (
        hazard.status != Status.INVALID
        and hazard.zone_id == zone_id
        and hazard.category == category
    )
    earlier, later = _get_neighbours(hazard, zone_id=zone_id, category=category)
    group = [*earlier, hazard, *later] if is_member else [*earlier, *later]

    for index, member in enumerate(group[len(earlier) :], start=len(earlier)):
        is_recurring = (
            index >= EARLIER_HAZARD_COUNT
            and member.reported_at - group[index - EARLIER_HAZARD_COUNT].reported_at
            <= RECURRING_WINDOW
        )
        if member.is_recurring_manual or member.recurring == is_recurring:
            continue
        member.recurring = is_recurring
        if member is not hazard:
            Hazard.objects.filter(id=member.id).update(recurring=is_recurring)
            context.other_hazard_ids.add(member.id)


def _get_neighbours(
    hazard: Hazard, *, zone_id: UUID, category: str
) -> tuple[list[Hazard], list[Hazard]]:
    """Return the nearest hazards before and after `hazard`, each list in report order."""
    newest = NEWEST_IN_GROUP_QUERY.fetch_instances(zone_id=zone_id, category=category)
    if all(other.reported_at < hazard.reported_at for other in newest):
        # The usual case: a new report, with nothing after it.
        return newest[::-1], []

    group = _filter_group(zone_id, category)
    is_earlier = Q(reported_at__lte=hazard.reported_at)
    is_later = Q(reported_at__gt=hazard.reported_at)
    if not hazard._state.adding:
        # Hazards reported at the same instant are ordered by reference number.
        is_earlier &= ~Q(reported_at=hazard.reported_at, ref_number__gte=hazard.ref_number)
        is_later |= Q(reported_at=hazard.reported_at, ref_number__gt=hazard.ref_number)
    return (
        list(group.filter(is_earlier).order_by(*NEWEST_FIRST)[:EARLIER_HAZARD_COUNT])[::-1],
        list(group.filter(is_later).order_by("reported_at", "ref_number")[:EARLIER_HAZARD_COUNT]),
    )
