"""Aggregates as JSON values. Each count carries the `GET /hazards` query that lists it."""

from collections import Counter
from typing import Any

from cordon.dashboard import aggregates
from cordon.dashboard.aggregates import Compliance, Row
from cordon.dashboard.list_filters import ListFilters, describe_period
from cordon.dashboard.periods import Period
from cordon.dashboard.selection import Selection
from cordon.hazards.choices import Category, ControlType, Risk
from cordon.locations.models import Zone


def _sum_by(rows: list[Row], key: str, value: str = "count") -> Counter[Any]:
    sums: Counter[Any] = Counter()
    for row in rows:
        sums[row[key]] += row[value]
    return sums


def get_totals(selection: Selection, period: Period, filters: ListFilters) -> Row:
    rows = aggregates.count_by_plant_and_category(selection, period)
    plant_counts, category_counts = _sum_by(rows, "plant_id"), _sum_by(rows, "category")
    closed_count = sum(row["closed_count"] for row in rows)
    return {
        "identifiedCount": plant_counts.total(),
        "identifiedFilter": filters.build_reported(period),
        "openCount": plant_counts.total() - closed_count,
        "openFilter": filters.build_reported(period, state="open"),
        "closedCount": closed_count,
        "closedFilter": filters.build_reported(period, state="closed"),
        "byPlant": [
            {
                "plantId": plant.id,
                "name": plant.name,
                "count": plant_counts[plant.id],
                "filter": filters.build_reported(period, plant=plant.id),
            }
            for plant in sorted(selection.plants, key=lambda plant: -plant_counts[plant.id])
        ],
        "byCategory": [
            {
                "category": category,
                "count": category_counts[category],
                "filter": filters.build_reported(period, category=category),
            }
            for category in ([selection.category] if selection.category else Category.values)
        ],
    }


def get_open_figures(selection: Selection, period: Period, filters: ListFilters) -> Row:
    rows = aggregates.count_open_by_risk(selection, period)
    counts = _sum_by(rows, "risk")
    return {
        "olderOpenCount": sum(row["older_count"] for row in rows),
        "olderOpenFilter": filters.build(state="open", reportedBefore=period.first_date),
        "overdueCount": sum(row["overdue_count"] for row in rows),
        "overdueFilter": filters.build(state="open", overdue=True),
        "openByRisk": [
            {"risk": risk, "count": counts[risk], "filter": filters.build(state="open", risk=risk)}
            for risk in Risk.values
        ],
    }


def get_identified_figures(selection: Selection, period: Period, filters: ListFilters) -> Row:
    rows = aggregates.count_identified_by_week(selection, period)
    identified_counts = _sum_by(rows, "week_number")
    high_risk_counts = _sum_by(rows, "week_number", "high_risk_count")
    return {
        "identifiedWeeks": [
            {
                **describe_period(week),
                "identifiedCount": identified_counts[number],
                "identifiedFilter": filters.build_reported(week),
                "highRiskCount": high_risk_counts[number],
                "highRiskFilter": filters.build_reported(week, risk=Risk.HIGH.value),
            }
            for number, week in enumerate(period.split_into_weeks(), start=1)
        ]
    }


def get_closure_figures(selection: Selection, period: Period, filters: ListFilters) -> Row:
    rows = aggregates.count_closures_by_week_and_control_type(selection, period)
    closed_counts, control_counts = _sum_by(rows, "week_number"), _sum_by(rows, "control_type")
    return {
        "closedWeeks": [
            {"closedCount": closed_counts[number], "closedFilter": filters.build_closed(week)}
            for number, week in enumerate(period.split_into_weeks(), start=1)
        ],
        "byControlType": [
            {
                "controlType": control_type,
                "count": control_counts[control_type],
                "filter": filters.build_closed(period, controlType=control_type),
            }
            for control_type in ControlType.values
        ],
    }


def get_zone_figures(selection: Selection, period: Period, filters: ListFilters) -> Row:
    top_rows = aggregates.count_top_zones(selection, period)
    recurring_rows = aggregates.count_recurring_zones(selection, period)
    zones = Zone.objects.filter(id__in={row["zone_id"] for row in top_rows + recurring_rows})
    names = {
        zone_id: {"zoneId": zone_id, "name": name, "areaName": area_name, "plantName": plant_name}
        for zone_id, name, area_name, plant_name in zones.values_list(
            "id", "name", "area__name", "plant__name"
        )
    }

    def describe_zone(row: Row, **values: Any) -> Row:
        list_filter = filters.build_reported(period, zone=row["zone_id"], **values)
        return {**names[row["zone_id"]], **values, "count": row["count"], "filter": list_filter}

    return {
        "byZone": [describe_zone(row) for row in top_rows],
        "recurringZones": [describe_zone(row, category=row["category"]) for row in recurring_rows],
    }


def _describe_compliance(compliance: Compliance, due_filter: Row, on_time_flag: str) -> Row:
    return {
        "compliancePercent": compliance.percent,
        "dueCount": compliance.due_count,
        "dueFilter": due_filter,
        "onTimeCount": compliance.on_time_count,
        "onTimeFilter": {**due_filter, on_time_flag: True},
        "lateCount": compliance.due_count - compliance.on_time_count,
        "lateFilter": {**due_filter, on_time_flag: False},
    }


def get_performance_figures(selection: Selection, period: Period, filters: ListFilters) -> Row:
    closures = aggregates.summarize_closures(selection, period)
    return {
        "slaCompliance": _describe_compliance(
            aggregates.compute_sla_compliance(selection, period),
            filters.build(closeDueFrom=period.first_date, closeDueTo=period.last_date),
            "onTime",
        ),
        "ackCompliance": _describe_compliance(
            aggregates.compute_ack_compliance(selection, period),
            filters.build(ackDueFrom=period.first_date, ackDueTo=period.last_date),
            "ackOnTime",
        ),
        "closureCount": closures.closure_count,
        "closureFilter": filters.build_closed(period),
        "medianCloseMinutes": closures.median_minutes,
    }


def get_previous_figures(selection: Selection, period: Period, _filters: ListFilters) -> Row:
    previous = period.get_previous()
    closures = aggregates.summarize_closures(selection, previous)
    return {
        "previous": {
            **describe_period(previous),
            "identifiedCount": aggregates.count_identified(selection, previous),
            "closureCount": closures.closure_count,
            "medianCloseMinutes": closures.median_minutes,
            "slaCompliancePercent": aggregates.compute_sla_compliance(selection, previous).percent,
            "ackCompliancePercent": aggregates.compute_ack_compliance(selection, previous).percent,
        }
    }
