from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef

from cordon.hazards.choices import Status
from cordon.hazards.models import Action, Hazard, format_ref_no

MAX_EARLIER_FIX_COUNT = 3


def get_earlier_fixes(hazard_ids: list[UUID]) -> dict[UUID, list[dict[str, Any]]]:
    """Return, per hazard, the last action of the latest closed hazards of its zone and category."""
    if not hazard_ids:
        return {}
    earlier_hazards = Hazard.objects.filter(
        zone_id=OuterRef("zone_id"),
        category=OuterRef("category"),
        reported_at__lte=OuterRef("reported_at"),
        status=Status.CLOSED,
    ).order_by("-reported_at")
    earlier_ids_by_hazard_id = dict(
        Hazard.objects.filter(id__in=hazard_ids)
        .annotate(earlier_ids=ArraySubquery(earlier_hazards.values("id")[:MAX_EARLIER_FIX_COUNT]))
        .values_list("id", "earlier_ids")
    )
    actions = Action.objects.filter(
        hazard_id__in={id_ for ids in earlier_ids_by_hazard_id.values() for id_ in ids}
    ).values_list(
        "hazard_id", "hazard__ref_number", "hazard__closed_at", "description", "control_type"
    )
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
        hazard_id: [fixes[id_] for id_ in earlier_ids if id_ in fixes]
        for hazard_id, earlier_ids in earlier_ids_by_hazard_id.items()
    }
