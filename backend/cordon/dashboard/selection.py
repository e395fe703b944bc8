"""The hazards that a dashboard counts, as querysets that the covering indexes can answer."""

from collections import defaultdict
from datetime import datetime
from functools import cached_property, lru_cache

from django.contrib.postgres.fields import ArrayField
from django.db.models import Case, DateTimeField, F, Func, IntegerField, QuerySet, Value, When
from django.db.models.functions import Cast

from cordon.common.lookups import IdIn
from cordon.dashboard.periods import Period
from cordon.hazards.conditions import IS_VALID
from cordon.hazards.local_dates import build_date_range_condition, get_day_start
from cordon.hazards.models import Hazard
from cordon.locations.models import Plant


class Selection:
    def __init__(self, *, plants: list[Plant], category: str | None, now: datetime) -> None:
        self.plants = plants
        self.category = category
        self.now = now
        self._querysets: dict[tuple[str, Period], QuerySet[Hazard]] = {}

    @cached_property
    def hazards(self) -> QuerySet[Hazard]:
        hazards = Hazard.objects.filter(IdIn("plant_id", (plant.id for plant in self.plants)))
        return hazards.filter(category=self.category) if self.category else hazards

    def filter_period(self, field: str, period: Period) -> QuerySet[Hazard]:
        """Return the hazards, Invalid ones excluded, whose `field` lies in `period`."""
        # Building the condition takes as long as running a small query, and figures share it.
        if (field, period) not in self._querysets:
            is_in_period = build_date_range_condition(
                field, self.plants, period.first_date, period.last_date
            )
            # Only a Closed hazard has closed_at, so that field's index holds no status.
            hazards = self.hazards if field == "closed_at" else self.hazards.filter(IS_VALID)
            self._querysets[field, period] = hazards.filter(is_in_period)
        return self._querysets[field, period]

    def build_week_number(self, field: str, period: Period) -> Case:
        """Return the 1-based number of the week of `period` that holds `field`.

        A binary search of the weeks' starts costs far less than a time zone conversion per row.
        """
        plant_ids_by_time_zone = defaultdict(list)
        for plant in self.plants:
            plant_ids_by_time_zone[plant.time_zone].append(plant.id)

        cases = []
        for time_zone, plant_ids in plant_ids_by_time_zone.items():
            thresholds = _build_week_starts(period, time_zone)
            number = Func(
                F(field), thresholds, function="width_bucket", output_field=IntegerField()
            )
            cases.append(When(IdIn("plant_id", plant_ids), then=number))
        return Case(*cases, output_field=IntegerField())


@lru_cache
def _build_week_starts(period: Period, time_zone: str) -> Cast:
    # One array literal: Django hashes, and psycopg quotes, each element of a list in every query.
    starts = (get_day_start(week.first_date, time_zone) for week in period.split_into_weeks())
    literal = "{" + ",".join(start.isoformat() for start in starts) + "}"
    return Cast(Value(literal), ArrayField(DateTimeField()))
