"""A user with its relations as one immutable value, so the forms and the importer share rules."""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID, uuid4

from django.db.models import QuerySet

from cordon.accounts.models import Role, User
from cordon.accounts.selectors import filter_active_admins
from cordon.administration.errors import ErrorCode
from cordon.administration.models import AuditAction, AuditTargetType
from cordon.administration.services.audit import (
    RecordChange,
    Snapshot,
    compare_snapshots,
    format_boolean,
    format_names,
)
from cordon.locations.models import Plant, Zone

ROLE_ORDER: list[str] = Role.values


@dataclass(frozen=True)
class UserRecord:
    name: str
    email: str
    id: UUID = field(default_factory=uuid4)
    phone: str = ""
    roles: frozenset[str] = frozenset({Role.REPORTER.value})
    plant_ids: frozenset[UUID] = frozenset()
    zone_ids: frozenset[UUID] = frozenset()
    hod_id: UUID | None = None
    is_active: bool = True

    @property
    def is_active_admin(self) -> bool:
        return self.is_active and Role.ADMIN in self.roles

    @property
    def sorted_roles(self) -> list[str]:
        return sorted(self.roles, key=ROLE_ORDER.index)


class UserChange(NamedTuple):
    old: UserRecord | None
    new: UserRecord


class ZoneRecord(NamedTuple):
    plant_id: UUID
    area_name: str
    name: str


@dataclass(frozen=True)
class Directory:
    """The users and locations that a set of user changes can refer to."""

    users: Mapping[UUID, UserRecord]
    plant_names: Mapping[UUID, str]
    zones: Mapping[UUID, ZoneRecord]


def load_directory(users: QuerySet[User]) -> Directory:
    zone_rows = Zone.objects.values_list("id", "plant_id", "area__name", "name")
    return Directory(
        users=_load_user_records(users),
        plant_names=dict(Plant.objects.values_list("id", "name")),
        zones={row[0]: ZoneRecord(*row[1:]) for row in zone_rows},
    )


def _load_user_records(users: QuerySet[User]) -> dict[UUID, UserRecord]:
    plant_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for user_id, plant_id in users.filter(plants__isnull=False).values_list("id", "plants"):
        plant_ids[user_id].add(plant_id)
    zone_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for user_id, zone_id in users.filter(zones__isnull=False).values_list("id", "zones"):
        zone_ids[user_id].add(zone_id)
    return {
        row["id"]: UserRecord(
            id=row["id"],
            name=row["name"],
            email=row["email"],
            phone=row["phone"],
            roles=frozenset(row["roles"]),
            plant_ids=frozenset(plant_ids[row["id"]]),
            zone_ids=frozenset(zone_ids[row["id"]]),
            hod_id=row["hod_id"],
            is_active=row["is_active"],
        )
        for row in users.values("id", "name", "email", "phone", "roles", "hod_id", "is_active")
    }


def find_violations(change: UserChange, directory: Directory) -> Iterator[tuple[str, ErrorCode]]:
    """Yield the JSON field name and the code of each rule that `change` breaks."""
    old, new = change
    if Role.ADMIN in new.roles and Role.EHS not in new.roles:
        yield "roles", ErrorCode.ADMIN_REQUIRES_EHS
    if not all(plant_id in directory.plant_names for plant_id in new.plant_ids):
        yield "plantIds", ErrorCode.UNKNOWN_ID
    if not all(zone_id in directory.zones for zone_id in new.zone_ids):
        yield "zoneIds", ErrorCode.UNKNOWN_ID
    elif any(directory.zones[zone_id].plant_id not in new.plant_ids for zone_id in new.zone_ids):
        yield "zoneIds", ErrorCode.ZONE_OUTSIDE_PLANTS
    if new.zone_ids and Role.ASSIGNEE not in new.roles:
        yield "zoneIds", ErrorCode.ZONES_REQUIRE_ASSIGNEE

    # A HOD who has since left must not block other edits; the set-up check reports that case.
    if new.hod_id is None or (old and old.hod_id == new.hod_id):
        return
    hod = directory.users.get(new.hod_id)
    if new.hod_id == new.id:
        yield "hodUserId", ErrorCode.HOD_IS_SELF
    elif hod is None or not hod.is_active or Role.HOD not in hod.roles:
        yield "hodUserId", ErrorCode.HOD_NOT_ELIGIBLE


def removes_last_admin(changes: list[UserChange]) -> bool:
    demoted_ids = [old.id for old, _ in changes if old and old.is_active_admin]
    if not demoted_ids or any(new.is_active_admin for _, new in changes):
        return False
    return not filter_active_admins().exclude(id__in=demoted_ids).exists()


def describe_user_change(change: UserChange, directory: Directory) -> RecordChange:
    old, new = change
    return RecordChange(
        action=AuditAction.UPDATED if old else AuditAction.CREATED,
        target_type=AuditTargetType.USER,
        target_id=new.id,
        target_name=new.name,
        changes=compare_snapshots(
            _create_snapshot(old, directory) if old else {}, _create_snapshot(new, directory)
        ),
    )


def _create_snapshot(user: UserRecord, directory: Directory) -> Snapshot:
    zones = (directory.zones[zone_id] for zone_id in user.zone_ids)
    hod = directory.users[user.hod_id] if user.hod_id else None
    return {
        "name": user.name,
        "email": user.email,
        "phone": user.phone,
        "roles": ",".join(user.sorted_roles),
        "plants": format_names(directory.plant_names[plant_id] for plant_id in user.plant_ids),
        "zones": format_names(f"{zone.area_name} / {zone.name}" for zone in zones),
        "hod": f"{hod.name} ({hod.email})" if hod else "",
        "active": format_boolean(user.is_active),
    }
