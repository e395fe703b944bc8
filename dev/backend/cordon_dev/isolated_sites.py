"""A new plant with one user per role, so that each end-to-end test has data of its own."""

import secrets
from typing import Any

from django.conf import settings
from django.db import transaction

from cordon.accounts.models import Role, User
from cordon.accounts.services.sessions import start_session
from cordon.locations.models import Area, Plant, Zone

NAME_AND_ROLES_BY_KEY = {
    "hod": ("Hannah Weiss", [Role.HOD]),
    "reporter": ("Ana Ribeiro", []),
    "secondReporter": ("Tom Becker", []),
    "assignee": ("Luis Ortega", [Role.ASSIGNEE]),
    "secondAssignee": ("Grace Okafor", [Role.ASSIGNEE]),
    "ehs": ("Priya Nair", [Role.EHS]),
    "management": ("Marcus Lindqvist", [Role.MANAGEMENT]),
    "admin": ("Sofia Marino", [Role.EHS, Role.ADMIN]),
    "inactive": ("Owen Price", []),
}
ZONE_NAMES = ("Loading dock", "Cold store 2", "Boiler room")


@transaction.atomic
def create_isolated_site() -> dict[str, Any]:
    suffix = secrets.token_hex(4)
    users = create_users(suffix=suffix)
    plant = Plant.objects.create(
        name=f"Harbour Plant {suffix}",
        type="processing",
        time_zone="UTC",
        emergency_phone="+12025550100",
    )
    plant.members.set(users.values())
    area = Area.objects.create(plant=plant, name="Warehouse")
    zones = [Zone.objects.create(plant=plant, area=area, name=name) for name in ZONE_NAMES]
    for zone in zones:
        zone.in_charges.set([users["assignee"], users["secondAssignee"]])
    return {
        "plantId": plant.id,
        "plantName": plant.name,
        "areaName": area.name,
        "zones": [serialize_zone(zone) for zone in zones],
        "users": {key: serialize_user(user) for key, user in users.items()},
    }


def create_users(*, suffix: str) -> dict[str, User]:
    users: dict[str, User] = {}
    for index, (key, (name, roles)) in enumerate(NAME_AND_ROLES_BY_KEY.items()):
        users[key] = User.objects.create(
            name=name,
            email=f"{key.lower()}-{suffix}@cordon.test",
            phone=f"+1202555011{index}",
            roles=[Role.REPORTER, *roles],
            hod=users["hod"] if Role.ASSIGNEE in roles else None,
            is_active=key != "inactive",
        )
    return users


def serialize_zone(zone: Zone) -> dict[str, Any]:
    return {"id": zone.id, "name": zone.name, "qrUrl": f"{settings.PUBLIC_URL}/z/{zone.qr_token}"}


def serialize_user(user: User) -> dict[str, Any]:
    access_token = start_session(user=user).access_token
    return {"id": user.id, "name": user.name, "email": user.email, "accessToken": access_token}
