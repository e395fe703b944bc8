"""One SQL aggregate for each group of figures."""

from collections.abc import Mapping
from typing import Any, NamedTuple

from django.contrib.postgres.aggregates import BoolOr
from django.db.models import Aggregate, Count, F, FloatField, Func, Q, Value

from cordon.dashboard.periods import ONE_DAY, Period
from cordon.dashboard.selection import Selection
from cordon.hazards import conditions
from cordon.hazards.choices import Risk, Status
from cordon.hazards.local_dates import build_date_range_condition

MAX_ZONE_COUNT = 20
MAX_RECURRING_ZONE_COUNT = 50

Row = Mapping[str, Any]

# Counts name no column outside the covering indexes: COUNT(id) would read the table.
COUNT_ALL = Count("*")


def _count_where(condition: Q) -> Count:
    return Count("plant_id", filter=condition)


class Median(Aggregate):
    function = "PERCENTILE_CONT"
    template = "%(function)s(0.5) WITHIN GROUP (ORDER BY %(expressions)s)"
    output_field = FloatField()


class Compliance(NamedTuple):
    on_time_count: int
    due_count: int

    @property
    def percent(self) -> float | None:
        return round(100 * self.on_time_count / self.due_count, 1) if self.due_count else None


class Closures(NamedTuple):
    closure_count: int
    median_minutes: int | None


def count_identified(selection: Selection, period: Period) -> int:
    return selection.filter_period("reported_at", period).count()


def count_identified_by_week(selection: Selection, period: Period) -> list[Row]:
    week_number = selection.build_week_number("reported_at", period)
    return list(
        selection.filter_period("reported_at", period)
        .values(week_number=week_number)
        .annotate(count=COUNT_ALL, high_risk_count=_count_where(Q(risk=Risk.HIGH)))
    )


def count_by_plant_and_category(selection: Selection, period: Period) -> list[Row]:
    return list(
        selection.filter_period("reported_at", period)
        .values("plant_id", "category")
        .annotate(count=COUNT_ALL, closed_count=_count_where(Q(status=Status.CLOSED)))
    )


def count_top_zones(selection: Selection, period: Period) -> list[Row]:
    return list(
        selection.filter_period("reported_at", period)
        .values("zone_id")
        .annotate(count=COUNT_ALL)
        .order_by("-count", "zone_id")[:MAX_ZONE_COUNT]
    )


def count_recurring_zones(selection: Selection, period: Period) -> list[Row]:
    return list(
        selection.filter_period("reported_at", period)
        .values("zone_id", "category")
        .annotate(count=COUNT_ALL, is_recurring=BoolOr("recurring"))
        .filter(is_recurring=True)
        .order_by("-count", "zone_id", "category")[:MAX_RECURRING_ZONE_COUNT]
    )


def count_closures_by_week_and_control_type(selection: Selection, period: Period) -> list[Row]:
    week_number = selection.build_week_number("closed_at", period)
    return list(
        selection.filter_period("closed_at", period)
        .values("control_type", week_number=week_number)
        .annotate(count=COUNT_ALL)
    )


def count_open_by_risk(selection: Selection, period: Period) -> list[Row]:
    """Count the hazards that are open now, whenever they were reported."""
    is_older = build_date_range_condition(
        "reported_at", selection.plants, None, period.first_date - ONE_DAY
    )
    return list(
        selection.hazards.filter(conditions.IS_OPEN)
        .values("risk")
        .annotate(
            count=COUNT_ALL,
            older_count=_count_where(is_older),
            overdue_count=_count_where(conditions.build_overdue_condition(selection.now)),
        )
    )


def summarize_closures(selection: Selection, period: Period) -> Closures:
    # date_part returns a float, which sorts much faster than an interval or EXTRACT's numeric.
    seconds = Func(
        Value("epoch"),
        F("closed_at") - F("reported_at"),
        function="date_part",
        output_field=FloatField(),
    )
    totals = selection.filter_period("closed_at", period).aggregate(
        count=COUNT_ALL, median=Median(seconds)
    )
    median_seconds = totals["median"]
    return Closures(totals["count"], None if median_seconds is None else round(median_seconds / 60))


def compute_sla_compliance(selection: Selection, period: Period) -> Compliance:
    return _compute_compliance(selection, period, "close_due_at", conditions.IS_CLOSED_ON_TIME)


def compute_ack_compliance(selection: Selection, period: Period) -> Compliance:
    return _compute_compliance(selection, period, "ack_due_at", conditions.IS_ACKNOWLEDGED_ON_TIME)


def _compute_compliance(
    selection: Selection, period: Period, due_field: str, is_on_time: Q
) -> Compliance:
    due_hazards = selection.filter_period(due_field, period).filter(
        **{f"{due_field}__lte": selection.now}
    )
    return Compliance(
        **due_hazards.aggregate(on_time_count=_count_where(is_on_time), due_count=COUNT_ALL)
    )
