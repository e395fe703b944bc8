"""Row locks. The order is zones, then hazards, then the change counter.

A transaction that locks several hazards first locks all of their zones, so two such transactions
never hold parts of each other's set. no_key=True: FOR UPDATE deadlocks with deferred foreign key
checks.
"""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from cordon.common.compiled_queries import CompiledQuery, Parameter
from cordon.common.lookups import IdIn
from cordon.hazards.models import Hazard
from cordon.locations.models import Zone

LOCK_ZONES_QUERY = CompiledQuery(
    Zone.objects.filter(IdIn("id", Parameter("ids"))).order_by("id").select_for_update(no_key=True)
)


def lock_zones(zone_ids: Iterable[UUID]) -> list[Zone]:
    return LOCK_ZONES_QUERY.fetch_instances(ids=list(set(zone_ids)))


def lock_hazards(hazards: QuerySet[Hazard]) -> list[Hazard]:
    return list(hazards.defer("search_vector").order_by("id").select_for_update(no_key=True))
