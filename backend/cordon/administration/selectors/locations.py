from typing import Any

from django.db.models import Count, Prefetch, Q, QuerySet
from django.db.models.functions import Lower

from cordon.accounts.models import User
from cordon.administration.values import list_time_zone_names
from cordon.locations.models import Area, Plant, Zone
from cordon.locations.time_zones import get_utc_offset_minutes


def list_plants() -> QuerySet[Plant]:
    is_active_zone = Q(zones__is_active=True, zones__area__is_active=True)
    return Plant.objects.annotate(zone_count=Count("zones", filter=is_active_zone)).order_by(
        "-is_active", Lower("name")
    )


def list_plants_with_zones() -> QuerySet[Plant]:
    return list_plants().prefetch_related(
        Prefetch("areas", Area.objects.order_by("-is_active", Lower("name"))),
        Prefetch("areas__zones", list_zones()),
    )


def list_zones() -> QuerySet[Zone]:
    return (
        Zone.objects.select_related("plant", "area")
        .prefetch_related(Prefetch("in_charges", User.objects.order_by(Lower("name"))))
        .order_by("-is_active", Lower("name"))
    )


def filter_active_zones() -> QuerySet[Zone]:
    return Zone.objects.filter(is_active=True, area__is_active=True).order_by(
        Lower("plant__name"), Lower("area__name"), Lower("name")
    )


def list_time_zones() -> list[dict[str, Any]]:
    return [
        {"name": name, "utc_offset_minutes": get_utc_offset_minutes(name)}
        for name in list_time_zone_names()
    ]
