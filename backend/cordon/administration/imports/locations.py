"""Plans an import of locations. Rows match by name, and a blank cell changes nothing."""

from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

from cordon.accounts.models import User
from cordon.administration.errors import ErrorCode
from cordon.administration.imports.cells import (
    merge_phone,
    parse_boolean,
    parse_phone_cell,
    parse_plant_type,
)
from cordon.administration.imports.plan import ImportPlan
from cordon.administration.imports.tables import Column, Row
from cordon.administration.services.audit import Snapshot
from cordon.administration.services.bulk import insert_rows, update_rows
from cordon.administration.services.locations import (
    Location,
    add_creator_to_plants,
    create_location_snapshot,
    describe_location_change,
)
from cordon.administration.text import compute_match_key
from cordon.administration.values import parse_name, parse_time_zone
from cordon.locations.models import Area, Plant, Zone

LocationT = TypeVar("LocationT", Plant, Area, Zone)

PLANT = Column("Plant", "The plant's name, on every row.", ("Plant name", "Site"), is_required=True)
AREA = Column("Area", "The area's name. Needed when the row has a zone.", ("Area name",))
ZONE = Column("Zone", "The zone's name. Each zone gets a QR code.", ("Zone name",))
TYPE = Column("Plant type", "plant, farm, processing or office. Blank: plant.", ("Type",))
TIME_ZONE = Column("Time zone", "Such as Asia/Kolkata. Needed once for each new plant.")
PHONE = Column("Emergency number", "The plant's emergency number, as text.", ("Emergency phone",))
ACTIVE = Column("Active", "yes or no, for the last location that the row names.", ("Is active",))
LOCATION_COLUMNS = (PLANT, AREA, ZONE, TYPE, TIME_ZONE, PHONE, ACTIVE)

UPDATED_FIELD_NAMES: dict[type[Location], list[str]] = {
    Plant: ["type", "time_zone", "emergency_phone", "is_active"],
    Area: ["is_active"],
    Zone: ["is_active"],
}


@dataclass
class ImportedLocation:
    location: Location
    first_row: Row
    old_snapshot: Snapshot | None
    row_numbers_by_attribute: dict[str, int] = field(default_factory=dict)


class LocationTree:
    """The stored locations, to which rows are applied in memory."""

    def __init__(self) -> None:
        self._plants = {compute_match_key(plant.name): plant for plant in Plant.objects.all()}
        self._areas = {
            (area.plant_id, compute_match_key(area.name)): area for area in Area.objects.all()
        }
        self._zones = {
            (zone.area_id, compute_match_key(zone.name)): zone for zone in Zone.objects.all()
        }
        self.imported: dict[UUID, ImportedLocation] = {}

    def apply_row(self, row: Row) -> None:
        plant_name = row.parse_cell(PLANT, parse_name)
        area_name = row.parse_cell(AREA, parse_name)
        zone_name = row.parse_cell(ZONE, parse_name)
        plant_type = row.parse_cell(TYPE, parse_plant_type)
        time_zone = row.parse_cell(TIME_ZONE, parse_time_zone)
        phone = row.parse_cell(PHONE, parse_phone_cell)
        is_active = row.parse_cell(ACTIVE, parse_boolean)
        if zone_name and not row.cells.get(AREA):
            row.add_issue(AREA, ErrorCode.REQUIRED)
        if plant_name is None:
            return

        plant = self._get_or_add_plant(plant_name, row)
        self._set_attribute(plant, "type", plant_type, row, TYPE)
        self._set_attribute(plant, "time_zone", time_zone, row, TIME_ZONE)
        if phone:
            phone = merge_phone(plant.emergency_phone, phone)
            self._set_attribute(plant, "emergency_phone", phone, row, PHONE)
        area = self._get_or_add_area(plant, area_name, row) if area_name else None
        zone = self._get_or_add_zone(area, zone_name, row) if area and zone_name else None
        if not row.issues:
            self._set_attribute(zone or area or plant, "is_active", is_active, row, ACTIVE)

    def _get_or_add_plant(self, name: str, row: Row) -> Plant:
        key = compute_match_key(name)
        if key not in self._plants:
            self._plants[key] = self._add_new(Plant(name=name), row)
        return self._track(self._plants[key], row)

    def _get_or_add_area(self, plant: Plant, name: str, row: Row) -> Area:
        key = (plant.id, compute_match_key(name))
        if key not in self._areas:
            self._areas[key] = self._add_new(Area(plant=plant, name=name), row)
        self._areas[key].plant = plant  # Saves a query when its path is described.
        return self._track(self._areas[key], row)

    def _get_or_add_zone(self, area: Area, name: str, row: Row) -> Zone:
        key = (area.id, compute_match_key(name))
        if key not in self._zones:
            self._zones[key] = self._add_new(Zone(plant_id=area.plant_id, name=name), row)
        self._zones[key].area = area
        return self._track(self._zones[key], row)

    def _add_new(self, location: LocationT, row: Row) -> LocationT:
        self.imported[location.id] = ImportedLocation(location, row, old_snapshot=None)
        return location

    def _track(self, location: LocationT, row: Row) -> LocationT:
        if location.id not in self.imported:
            snapshot = create_location_snapshot(location)
            self.imported[location.id] = ImportedLocation(location, row, snapshot)
        return location

    def _set_attribute(
        self, location: Location, attribute: str, value: Any, row: Row, column: Column
    ) -> None:
        if value is None:
            return
        row_numbers = self.imported[location.id].row_numbers_by_attribute
        first_row_number = row_numbers.setdefault(attribute, row.number)
        if first_row_number == row.number:
            setattr(location, attribute, value)
        elif getattr(location, attribute) != value:
            row.add_issue(column, ErrorCode.CONFLICTING_ROW, str(first_row_number))


def plan_location_import(rows: list[Row]) -> ImportPlan:
    tree = LocationTree()
    for row in rows:
        tree.apply_row(row)

    changed: list[ImportedLocation] = []
    changes = []
    for imported in tree.imported.values():
        _require_time_zone(imported)
        snapshot = create_location_snapshot(imported.location)
        if snapshot != imported.old_snapshot:
            changed.append(imported)
            changes.append(
                describe_location_change(imported.location, imported.old_snapshot, snapshot)
            )
    return ImportPlan(
        changes=changes,
        unchanged_count=len(tree.imported) - len(changed),
        store=lambda actor: _store_locations(changed, actor),
    )


def _require_time_zone(imported: ImportedLocation) -> None:
    """A default of UTC would silently shift a new plant's dates and weeks."""
    is_new_plant = isinstance(imported.location, Plant) and imported.old_snapshot is None
    is_given = "time_zone" in imported.row_numbers_by_attribute or imported.first_row.cells.get(
        TIME_ZONE
    )
    if is_new_plant and not is_given:
        imported.first_row.add_issue(TIME_ZONE, ErrorCode.REQUIRED)


def _store_locations(changed: list[ImportedLocation], actor: User | None) -> None:
    created = [imported.location for imported in changed if imported.old_snapshot is None]
    updated = [imported.location for imported in changed if imported.old_snapshot is not None]
    for model, field_names in UPDATED_FIELD_NAMES.items():
        insert_rows(model, [location for location in created if isinstance(location, model)])
        update_rows(
            model, [location for location in updated if isinstance(location, model)], field_names
        )
    if actor:
        add_creator_to_plants(
            actor, [location for location in created if isinstance(location, Plant)]
        )
