"""Query conditions shared by lists and the dashboard, so a list's total equals its figure."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import F, Q

from cordon.hazards.choices import OPEN_STATUSES, Status
from cordon.locations.models import Plant

NEWEST_FIRST = ("-reported_at", "-ref_number")

IS_OPEN = Q(status__in=OPEN_STATUSES)
IS_VALID = ~Q(status=Status.INVALID)
IS_CLOSED_ON_TIME = Q(closed_at__isnull=False, closed_at__lte=F("close_due_at"))
IS_ACKNOWLEDGED_ON_TIME = Q(acknowledged_at__isnull=False, acknowledged_at__lte=F("ack_due_at"))


def build_overdue_condition(now: datetime) -> Q:
    is_ack_overdue = Q(acknowledged_at__isnull=True, ack_due_at__lt=now)
    return IS_OPEN & (Q(close_due_at__lt=now) | is_ack_overdue)


def build_date_range_condition(
    field: str, plants: Iterable[Plant], first_date: date | None, last_date: date | None
) -> Q:
    """Match hazards of `plants` whose `field` lies between two plant-local dates, inclusive."""
    plant_ids_by_time_zone: dict[str, list[UUID]] = defaultdict(list)
    for plant in plants:
        plant_ids_by_time_zone[plant.time_zone].append(plant.id)

    condition = Q(plant_id__in=[])
    for time_zone, plant_ids in plant_ids_by_time_zone.items():
        midnight = time(tzinfo=ZoneInfo(time_zone))
        bounds = {}
        if first_date:
            bounds[f"{field}__gte"] = datetime.combine(first_date, midnight)
        if last_date:
            bounds[f"{field}__lt"] = datetime.combine(last_date + timedelta(days=1), midnight)
        condition |= Q(plant_id__in=plant_ids, **bounds)
    return condition
