from typing import Any, cast
from uuid import UUID

from django.db.models import ProtectedError, QuerySet
from django.shortcuts import get_object_or_404

from cordon.accounts.models import Role, User
from cordon.administration.errors import ErrorCode, RuleViolationError
from cordon.administration.models import AuditAction, AuditTargetType
from cordon.administration.services.audit import (
    RecordChange,
    Snapshot,
    compare_snapshots,
    format_boolean,
    format_names,
    record_changes,
)
from cordon.administration.services.resending import resend_hazards_at_location
from cordon.administration.services.transactions import lock_administration
from cordon.administration.text import compute_match_key
from cordon.locations.models import Area, Plant, Zone, generate_qr_token
from cordon.notifications.sockets import close_user_sockets

Location = Plant | Area | Zone

TARGET_TYPES = {
    Plant: AuditTargetType.PLANT,
    Area: AuditTargetType.AREA,
    Zone: AuditTargetType.ZONE,
}


def create_plant(*, actor: User, values: dict[str, Any]) -> Plant:
    plant = Plant()
    with lock_administration():
        _save_location(plant, values, actor=actor, old_snapshot=None)
        add_creator_to_plants(actor, [plant])
    return plant


def create_area(*, actor: User, plant_id: UUID, values: dict[str, Any]) -> Area:
    with lock_administration():
        area = Area(plant=get_object_or_404(Plant, id=plant_id))
        _save_location(area, values, actor=actor, old_snapshot=None)
    return area


def create_zone(*, actor: User, area_id: UUID, values: dict[str, Any]) -> Zone:
    with lock_administration():
        area = get_object_or_404(Area, id=area_id)
        zone = Zone(area=area, plant=area.plant)
        _save_location(zone, values, actor=actor, old_snapshot=None)
    return zone


def update_location(
    *, actor: User, model: type[Location], location_id: UUID, values: dict[str, Any]
) -> None:
    with lock_administration():
        location = _get_location(model, location_id)
        old_snapshot = _create_full_snapshot(location)
        _save_location(location, values, actor=actor, old_snapshot=old_snapshot)
        if location.name != old_snapshot["name"]:
            resend_hazards_at_location(location)


def delete_location(*, actor: User, model: type[Location], location_id: UUID) -> None:
    """Delete a location that has no hazards and no child locations."""
    with lock_administration():
        location = _get_location(model, location_id)
        record_changes(actor=actor, changes=[_describe_action(AuditAction.DELETED, location)])
        try:
            location.delete()
        except ProtectedError as error:
            raise RuleViolationError(ErrorCode.IN_USE) from error


def replace_qr_token(*, actor: User, zone_id: UUID) -> None:
    with lock_administration():
        zone = get_object_or_404(Zone, id=zone_id)
        zone.qr_token = generate_qr_token()
        zone.save(update_fields=["qr_token"])
        record_changes(actor=actor, changes=[_describe_action(AuditAction.QR_REPLACED, zone)])


def add_creator_to_plants(creator: User, plants: list[Plant]) -> None:
    """Without a member, nobody would receive a new plant's reports."""
    if plants:
        creator.plants.add(*plants)
        close_user_sockets(creator.id)


def create_location_snapshot(location: Location) -> Snapshot:
    snapshot: Snapshot = {"name": location.name, "active": format_boolean(location.is_active)}
    if not isinstance(location, Plant):
        return snapshot
    return {
        **snapshot,
        "type": location.type,
        "timeZone": location.time_zone,
        "emergencyPhone": location.emergency_phone,
    }


def describe_location_change(
    location: Location, old: Snapshot | None, new: Snapshot
) -> RecordChange:
    return RecordChange(
        action=AuditAction.CREATED if old is None else AuditAction.UPDATED,
        target_type=TARGET_TYPES[type(location)],
        target_id=location.id,
        target_name=_format_path(location),
        changes=compare_snapshots(old or {}, new),
    )


def _get_location(model: type[Location], location_id: UUID) -> Location:
    return cast(Location, get_object_or_404(model, id=location_id))


def _save_location(
    location: Location, values: dict[str, Any], *, actor: User, old_snapshot: Snapshot | None
) -> None:
    attributes = dict(values)
    in_charge_ids = attributes.pop("in_charge_ids", None)
    for attribute, value in attributes.items():
        setattr(location, attribute, value)
    _check_name_is_unique(location)
    location.save()
    if isinstance(location, Zone) and in_charge_ids is not None:
        _set_in_charges(location, set(in_charge_ids))
    change = describe_location_change(location, old_snapshot, _create_full_snapshot(location))
    record_changes(actor=actor, changes=[change])


def _check_name_is_unique(location: Location) -> None:
    siblings: QuerySet[Any] = Plant.objects.all()
    if isinstance(location, Area):
        siblings = location.plant.areas.all()
    elif isinstance(location, Zone):
        siblings = location.area.zones.all()
    names = siblings.exclude(id=location.id).values_list("name", flat=True)
    if compute_match_key(location.name) in map(compute_match_key, names):
        raise RuleViolationError(ErrorCode.NAME_TAKEN, "name")


def _set_in_charges(zone: Zone, user_ids: set[UUID]) -> None:
    added_ids = user_ids - set(zone.in_charges.values_list("id", flat=True))
    assignees = zone.plant.members.filter(is_active=True, roles__contains=[Role.ASSIGNEE])
    if assignees.filter(id__in=added_ids).count() != len(added_ids):
        raise RuleViolationError(ErrorCode.IN_CHARGE_NOT_ELIGIBLE, "inChargeUserIds")
    zone.in_charges.set(User.objects.filter(id__in=user_ids))


def _create_full_snapshot(location: Location) -> Snapshot:
    snapshot = create_location_snapshot(location)
    if not isinstance(location, Zone):
        return snapshot
    return {**snapshot, "inCharges": format_names(user.name for user in location.in_charges.all())}


def _describe_action(action: AuditAction, location: Location) -> RecordChange:
    return RecordChange(action, TARGET_TYPES[type(location)], location.id, _format_path(location))


def _format_path(location: Location) -> str:
    if isinstance(location, Plant):
        return location.name
    parent = location.plant if isinstance(location, Area) else location.area
    return f"{_format_path(parent)} / {location.name}"
