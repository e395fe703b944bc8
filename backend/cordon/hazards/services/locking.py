"""Row locks. The order is zones, then hazards, then the change counter.

A transaction that locks several hazards first locks all of their zones, so two such transactions
never hold parts of each other's set. no_key=True: FOR UPDATE deadlocks with deferred foreign key
checks.
"""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from cordon.hazards.models import Hazard
from cordon.locations.models import Zone


def lock_zones(zone_ids: Iterable[UUID]) -> list[Zone]:
    return list(Zone.objects.filter(id__in=zone_ids).order_by("id").select_for_update(no_key=True))


def lock_hazards(hazards: QuerySet[Hazard]) -> list[Hazard]:
    return list(hazards.defer("search_vector").order_by("id").select_for_update(no_key=True))
