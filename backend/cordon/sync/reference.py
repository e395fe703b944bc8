"""The lists that a phone caches. Rows are in a stable order, because the ETag hashes them."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import Exists, F, OuterRef
from django.db.models.functions import Left

from cordon.accounts.models import Role, User
from cordon.common.lookups import IdIn
from cordon.hazards.conditions import IS_OPEN, NEWEST_FIRST
from cordon.hazards.models import Confirmation
from cordon.hazards.timers import get_sla_settings
from cordon.hazards.visibility import Scope
from cordon.locations.models import Area, Plant, Zone
from cordon.locations.time_zones import get_utc_offset_minutes

EXCERPT_LENGTH = 80
STAFF_ROLES = [role for role in Role.values if role != Role.REPORTER]


def get_reference(user: User) -> dict[str, Any]:
    plant_ids = Scope(user).plant_ids
    in_charge_ids_by_zone_id = _group_pairs(
        Zone.in_charges.through.objects.filter(zone__plant_id__in=plant_ids).values_list(
            "zone_id", "user_id"
        )
    )
    plants = Plant.objects.filter(id__in=plant_ids).order_by("name")
    areas = Area.objects.filter(plant_id__in=plant_ids).order_by("name", "id")
    zones = Zone.objects.filter(plant_id__in=plant_ids).order_by("name", "id")
    zone_rows = zones.values(
        "id",
        "name",
        areaId=F("area_id"),
        plantId=F("plant_id"),
        qrToken=F("qr_token"),
        active=F("is_active"),
    )
    in_charge_ids = {id_ for ids in in_charge_ids_by_zone_id.values() for id_ in ids}
    return {
        "plants": [
            {
                "id": plant.id,
                "name": plant.name,
                "type": plant.type,
                "timeZone": plant.time_zone,
                # Hermes, the phone's JavaScript engine, cannot resolve IANA names reliably.
                "utcOffsetMinutes": get_utc_offset_minutes(plant.time_zone),
                "emergencyPhone": plant.emergency_phone,
                "active": plant.is_active,
            }
            for plant in plants
        ],
        "areas": list(areas.values("id", "name", plantId=F("plant_id"), active=F("is_active"))),
        "zones": [
            {**zone, "inChargeUserIds": in_charge_ids_by_zone_id[zone["id"]]} for zone in zone_rows
        ],
        "users": _get_users(user, plant_ids, in_charge_ids),
        "slaSettings": [
            {
                "risk": setting.risk,
                "ackHours": setting.ack_hours,
                "closeHours": setting.close_hours,
                "warnPercent": setting.warn_percent,
            }
            for setting in get_sla_settings().values()
        ],
    }


def get_open_summaries(user: User) -> list[Any]:
    """Return the open hazards of the user's plants, without names or photos."""
    confirmations = Confirmation.objects.filter(hazard_id=OuterRef("id"), user_id=user.id)
    hazards = Scope(user).filter_summarized_hazards().filter(IS_OPEN)
    return list(
        hazards.order_by(*NEWEST_FIRST).values(
            "id",
            "category",
            "risk",
            "status",
            zoneId=F("zone_id"),
            excerpt=Left("description", EXCERPT_LENGTH),
            confirmedByMe=Exists(confirmations),
        )
    )


def _get_users(
    viewer: User, plant_ids: frozenset[UUID], in_charge_ids: set[UUID]
) -> list[dict[str, Any]]:
    memberships = Plant.members.through.objects.filter(plant_id__in=plant_ids)
    staff_ids = memberships.filter(user__roles__overlap=STAFF_ROLES).values_list(
        "user_id", flat=True
    )
    user_ids = {viewer.id, *staff_ids, *in_charge_ids}
    plant_ids_by_user_id = _group_pairs(
        memberships.filter(IdIn("user_id", user_ids)).values_list("user_id", "plant_id")
    )
    is_admin = viewer.has_role(Role.ADMIN)
    return [
        {
            "id": user.id,
            "name": user.name,
            "roles": user.roles,
            "plantIds": plant_ids_by_user_id[user.id],
            "active": user.is_active,
            "phone": (user.phone or None) if is_admin or user.id in in_charge_ids else None,
            "email": user.email if is_admin else None,
        }
        for user in User.objects.filter(IdIn("id", user_ids)).order_by("name", "id")
    ]


def _group_pairs(pairs: Iterable[tuple[UUID, UUID]]) -> defaultdict[UUID, list[UUID]]:
    values_by_key = defaultdict(list)
    for key, value in sorted(pairs):
        values_by_key[key].append(value)
    return values_by_key
