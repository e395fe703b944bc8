from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef

from cordon.common.compiled_queries import CompiledQuery, Parameter
from cordon.common.lookups import IdIn
from cordon.hazards.choices import Status
from cordon.hazards.models import Action, Hazard, format_ref_no

MAX_EARLIER_FIX_COUNT = 3

EARLIER_HAZARDS = Hazard.objects.filter(
    zone_id=OuterRef("zone_id"),
    category=OuterRef("category"),
    reported_at__lte=OuterRef("reported_at"),
    status=Status.CLOSED,
).order_by("-reported_at")
EARLIER_IDS_QUERY = CompiledQuery(
    Hazard.objects.filter(IdIn("id", Parameter("hazard_ids")))
    .annotate(earlier_ids=ArraySubquery(EARLIER_HAZARDS.values("id")[:MAX_EARLIER_FIX_COUNT]))
    .values_list("id", "earlier_ids")
)
ACTIONS_QUERY = CompiledQuery(
    Action.objects.filter(IdIn("hazard_id", Parameter("hazard_ids"))).values_list(
        "hazard_id", "hazard__ref_number", "hazard__closed_at", "description", "control_type"
    )
)


def get_earlier_fixes(hazard_ids: list[str]) -> dict[str, list[dict[str, Any]]]:
    """Return, per hazard, the last action of the latest closed hazards of its zone and category."""
    if not hazard_ids:
        return {}
    earlier_ids_by_hazard_id = dict(EARLIER_IDS_QUERY.fetch_rows(hazard_ids=hazard_ids))
    earlier_ids = {id_ for ids in earlier_ids_by_hazard_id.values() for id_ in ids}
    actions = ACTIONS_QUERY.fetch_rows(hazard_ids=list(earlier_ids))
    # Actions are in insertion order, so each hazard's last one remains.
    fixes = {
        hazard_id: {
            "refNo": format_ref_no(ref_number),
            "closedAt": closed_at,
            "description": description,
            "controlType": control_type,
        }
        for hazard_id, ref_number, closed_at, description, control_type in actions
    }
    return {
        str(hazard_id): [fixes[id_] for id_ in ids if id_ in fixes]
        for hazard_id, ids in earlier_ids_by_hazard_id.items()
    }
