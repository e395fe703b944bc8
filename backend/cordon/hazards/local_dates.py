"""Conditions on plant-local dates. They convert each date once, instead of each row's time."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import DateTimeField, F, Func, Q

from cordon.locations.models import Plant


class TimeByPlant(Func):
    """The value that `times_by_plant_id` holds for the row's plant."""

    output_field = DateTimeField()

    def __init__(self, times_by_plant_id: dict[UUID, datetime]) -> None:
        super().__init__(F("plant_id"))
        self.times_by_plant_id = times_by_plant_id

    def as_sql(self, compiler: Any, connection: Any, *args: Any, **kwargs: Any) -> tuple[str, Any]:
        column_sql, parameters = compiler.compile(self.get_source_expressions()[0])
        return (
            f"(%s::timestamptz[])[array_position(%s::uuid[], {column_sql})]",
            [[*self.times_by_plant_id.values()], [*self.times_by_plant_id], *parameters],
        )


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time(tzinfo=ZoneInfo(time_zone))).astimezone(UTC)


def build_date_range_condition(
    field: str, plants: Sequence[Plant], first_date: date | None, last_date: date | None
) -> Q:
    """Match hazards whose `field` lies between two plant-local dates, inclusive.

    `plants` must hold the plant of every hazard that the query can return.
    """
    if not plants:
        return Q(id__in=[])
    condition = Q()
    if first_date:
        condition &= _compare_with_day_start(f"{field}__gte", plants, first_date)
    if last_date:
        condition &= _compare_with_day_start(f"{field}__lt", plants, last_date + timedelta(days=1))
    return condition


def _compare_with_day_start(lookup: str, plants: Sequence[Plant], day: date) -> Q:
    starts = {plant.id: get_day_start(day, plant.time_zone) for plant in plants}
    earliest, latest = min(starts.values()), max(starts.values())
    loosest, strictest = (earliest, latest) if lookup.endswith("gte") else (latest, earliest)
    # The loosest bound limits the index scan. Only rows between the two need their plant's own.
    condition = Q(**{lookup: loosest})
    if loosest != strictest:
        condition &= Q(**{lookup: strictest}) | Q(**{lookup: TimeByPlant(starts)})
    return condition
