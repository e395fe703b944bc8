"""The filters of `GET /hazards` and of the exports."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Any

from django.db.models import Q, QuerySet
from django.utils import timezone
from rest_framework import serializers

from cordon.accounts.models import Role, User
from cordon.common.serializers import (
    BoundedDateField,
    CamelCaseSerializer,
    QueryBooleanField,
    TextField,
    validate_input,
)
from cordon.hazards import conditions
from cordon.hazards.choices import Category, ControlType, Risk, Status
from cordon.hazards.local_dates import build_date_range_condition
from cordon.hazards.models import Hazard
from cordon.hazards.search import build_search_condition
from cordon.hazards.visibility import Scope
from cordon.locations.models import Plant

LOOKUPS_BY_FILTER = {
    "zone": "zone_id",
    "category": "category",
    "risk": "risk",
    "status": "status__in",
    "control_type": "control_type",
}
CONDITIONS_BY_STATE = {
    "open": conditions.IS_OPEN,
    "closed": Q(status=Status.CLOSED),
    "valid": conditions.IS_VALID,
}


class HazardFilterSerializer(CamelCaseSerializer):
    """Dates are inclusive, in the time zone of each hazard's plant."""

    search = TextField(required=False, allow_blank=True, max_length=200)
    list = serializers.ChoiceField(["mine", "tasks", "review", "escalations"], required=False)
    plant = serializers.UUIDField(required=False)
    own_plants = QueryBooleanField(required=False)
    zone = serializers.UUIDField(required=False)
    category = serializers.ChoiceField(Category.values, required=False)
    risk = serializers.ChoiceField(Risk.values, required=False)
    status = serializers.ListField(child=serializers.ChoiceField(Status.values), required=False)
    state = serializers.ChoiceField([*CONDITIONS_BY_STATE], required=False)
    control_type = serializers.ChoiceField(ControlType.values, required=False)
    from_ = BoundedDateField(required=False)
    to = BoundedDateField(required=False)
    reported_before = BoundedDateField(required=False)
    closed_from = BoundedDateField(required=False)
    closed_to = BoundedDateField(required=False)
    close_due_from = BoundedDateField(required=False)
    close_due_to = BoundedDateField(required=False)
    ack_due_from = BoundedDateField(required=False)
    ack_due_to = BoundedDateField(required=False)
    on_time = QueryBooleanField(required=False)
    ack_on_time = QueryBooleanField(required=False)
    overdue = QueryBooleanField(required=False)
    recurring = QueryBooleanField(required=False)
    escalated = QueryBooleanField(required=False)


def filter_hazards(user: User, query_params: Any) -> QuerySet[Hazard]:
    """Return the hazards that `user` may open and that match `query_params`, newest first."""
    filters = validate_input(HazardFilterSerializer, query_params)
    scope = Scope(user)
    now = timezone.now()
    return (
        _filter_scope(filters, scope)
        .filter(
            *_build_value_conditions(filters, scope),
            *_build_flag_conditions(filters, scope, now),
            *_build_date_conditions(filters, now),
        )
        .order_by(*conditions.NEWEST_FIRST)
    )


def _filter_scope(filters: dict[str, Any], scope: Scope) -> QuerySet[Hazard]:
    if "plant" in filters:
        return scope.filter_visible_hazards_in(frozenset({filters["plant"]}))
    if filters.get("own_plants"):
        return scope.filter_visible_hazards_in(scope.plant_ids)
    return scope.filter_visible_hazards()


def _build_value_conditions(filters: dict[str, Any], scope: Scope) -> Iterator[Q]:
    for name, lookup in LOOKUPS_BY_FILTER.items():
        if filters.get(name):
            yield Q(**{lookup: filters[name]})
    if filters.get("search"):
        yield build_search_condition(filters["search"])
    if "state" in filters:
        yield CONDITIONS_BY_STATE[filters["state"]]
    if "list" in filters:
        yield _build_list_condition(filters["list"], scope)


def _build_list_condition(list_name: str, scope: Scope) -> Q:
    user = scope.user
    if list_name == "mine":
        return Q(reporter_id=user.id)
    if list_name == "tasks":
        awaits_response = Q(status=Status.REPORTED, risk=Risk.HIGH, zone_id__in=scope.zone_ids)
        return (conditions.IS_OPEN & Q(assignee_id=user.id)) | awaits_response
    if list_name == "review":
        condition = Q(
            status__in=[Status.REPORTED, Status.PENDING_VALIDATION],
            plant_id__in=scope.plant_ids if user.has_role(Role.EHS) else [],
        )
        if user.has_role(Role.ADMIN):
            condition |= Q(status=Status.PENDING_VALIDATION, admin_may_validate=True)
        return condition
    return conditions.IS_OPEN & Q(escalation_level__gt=0)


def _build_flag_conditions(filters: dict[str, Any], scope: Scope, now: datetime) -> Iterator[Q]:
    conditions_by_flag = {
        "own_plants": Q(plant_id__in=scope.plant_ids),
        "on_time": conditions.IS_CLOSED_ON_TIME,
        "ack_on_time": conditions.IS_ACKNOWLEDGED_ON_TIME,
        "overdue": conditions.build_overdue_condition(now),
        "recurring": Q(recurring=True),
        "escalated": Q(escalation_level__gt=0),
    }
    for name, condition in conditions_by_flag.items():
        if name in filters:
            yield condition if filters[name] else ~condition


def _build_date_conditions(filters: dict[str, Any], now: datetime) -> Iterator[Q]:
    date_ranges = [
        ("reported_at", filters.get("from_"), filters.get("to")),
        ("closed_at", filters.get("closed_from"), filters.get("closed_to")),
        ("close_due_at", filters.get("close_due_from"), filters.get("close_due_to")),
        ("ack_due_at", filters.get("ack_due_from"), filters.get("ack_due_to")),
    ]
    if "reported_before" in filters:
        date_ranges.append(("reported_at", None, filters["reported_before"] - timedelta(days=1)))

    plants = Plant.objects.only("time_zone")
    for field, first_date, last_date in date_ranges:
        if first_date or last_date:
            yield build_date_range_condition(field, list(plants), first_date, last_date)
            if field in ("close_due_at", "ack_due_at"):
                # Compliance counts only the hazards that are already due.
                yield Q(**{f"{field}__lte": now})
