"""Plans an import of users. Rows match by email address, and a blank cell changes nothing."""

from collections import defaultdict
from dataclasses import replace
from uuid import UUID

from cordon.accounts.models import Role, User, normalize_email
from cordon.administration.errors import ErrorCode, InvalidValueError
from cordon.administration.imports.cells import (
    merge_phone,
    parse_boolean,
    parse_name_list,
    parse_phone_cell,
    parse_roles,
)
from cordon.administration.imports.plan import ImportPlan
from cordon.administration.imports.tables import Column, Row
from cordon.administration.services.user_records import (
    Directory,
    UserChange,
    UserRecord,
    describe_user_change,
    find_violations,
    load_directory,
    removes_last_admin,
)
from cordon.administration.services.users import store_users
from cordon.administration.text import compute_match_key
from cordon.administration.values import parse_email, parse_name

NAME = Column("Name", "Full name.", ("Full name", "Employee name"), is_required=True)
EMAIL = Column(
    "Email",
    "The address that receives sign-in codes. It identifies the person.",
    ("Email address", "Email ID", "Work email"),
    is_required=True,
)
ROLES = Column(
    "Roles",
    "Any of reporter, assignee, ehs, hod, management, admin. Blank: reporter.",
    ("Role",),
)
PLANTS = Column("Plants", "Plant names, separated by semicolons.", ("Plant", "Site", "Sites"))
ZONES = Column(
    "Zones",
    "Zones that the person is in charge of: Zone, Area / Zone or Plant / Area / Zone.",
    ("Zone", "In charge of"),
)
HOD = Column("HOD email", "The email address of the person's head of department.", ("HOD",))
PHONE = Column(
    "Phone", "With the country code, as text.", ("Phone number", "Mobile", "Mobile number")
)
ACTIVE = Column("Active", "yes or no. Blank: yes.", ("Is active",))
USER_COLUMNS = (NAME, EMAIL, ROLES, PLANTS, ZONES, HOD, PHONE, ACTIVE)

COLUMNS_BY_FIELD = {"roles": ROLES, "plantIds": PLANTS, "zoneIds": ZONES, "hodUserId": HOD}


class UserRowParser:
    def __init__(self, directory: Directory) -> None:
        self._directory = directory
        self._users_by_email = {user.email: user for user in directory.users.values()}
        self._plant_ids_by_key = {
            compute_match_key(name): plant_id for plant_id, name in directory.plant_names.items()
        }
        self._zone_ids_by_key: dict[str, tuple[UUID, ...]] = defaultdict(tuple)
        for zone_id, zone in directory.zones.items():
            path = [directory.plant_names[zone.plant_id], zone.area_name, zone.name]
            for start_index in range(len(path)):
                key = compute_match_key(_normalize_slashes("/".join(path[start_index:])))
                self._zone_ids_by_key[key] += (zone_id,)

    def parse_row(self, row: Row) -> UserChange | None:
        """Return the row's change without its HOD, who may be defined by a later row."""
        name = row.parse_cell(NAME, parse_name) or ""
        email = row.parse_cell(EMAIL, parse_email)
        old = self._users_by_email.get(email or "")
        base = old or UserRecord(name=name, email=email or "")
        is_active = row.parse_cell(ACTIVE, parse_boolean)
        new = replace(
            base,
            name=base.name if compute_match_key(name) == compute_match_key(base.name) else name,
            roles=row.parse_cell(ROLES, parse_roles) or base.roles,
            plant_ids=row.parse_cell(PLANTS, self._parse_plants) or base.plant_ids,
            phone=merge_phone(base.phone, row.parse_cell(PHONE, parse_phone_cell)),
            is_active=base.is_active if is_active is None else is_active,
        )
        if not row.issues and (new.zone_ids or row.cells.get(ZONES)):
            zone_ids = row.parse_cell(ZONES, lambda text: self._parse_zones(text, new.plant_ids))
            new = replace(new, zone_ids=zone_ids or self._filter_retained_zone_ids(new))
        return UserChange(old, new) if email else None

    def _parse_plants(self, text: str) -> frozenset[UUID]:
        return parse_name_list(text, self._plant_ids_by_key, ErrorCode.UNKNOWN_PLANT)

    def _parse_zones(self, text: str, plant_ids: frozenset[UUID]) -> frozenset[UUID]:
        zones = self._directory.zones
        zone_ids = set()
        for namesake_ids in parse_name_list(
            _normalize_slashes(text), self._zone_ids_by_key, ErrorCode.UNKNOWN_ZONE
        ):
            matches = [zone_id for zone_id in namesake_ids if zones[zone_id].plant_id in plant_ids]
            if len(matches) != 1:
                code = ErrorCode.AMBIGUOUS_ZONE if matches else ErrorCode.UNKNOWN_ZONE
                raise InvalidValueError(code, zones[namesake_ids[0]].name)
            zone_ids.add(matches[0])
        return frozenset(zone_ids)

    def _filter_retained_zone_ids(self, user: UserRecord) -> frozenset[UUID]:
        """A user who leaves a plant or the assignee role also leaves the zones that need it."""
        if Role.ASSIGNEE not in user.roles:
            return frozenset()
        zones = self._directory.zones
        return frozenset(
            zone_id for zone_id in user.zone_ids if zones[zone_id].plant_id in user.plant_ids
        )


def _normalize_slashes(text: str) -> str:
    return " / ".join(part.strip() for part in text.split("/"))


def plan_user_import(rows: list[Row]) -> ImportPlan:
    directory = load_directory(User.objects.all())
    row_changes = _resolve_hods(_parse_rows(rows, directory), directory)
    users = {**directory.users, **{change.new.id: change.new for _, change in row_changes}}
    directory = replace(directory, users=users)

    row_changes_with_effect = [
        (row, change) for row, change in row_changes if change.old != change.new
    ]
    _validate_changes(row_changes_with_effect, directory)
    changes = [change for _, change in row_changes_with_effect]
    return ImportPlan(
        changes=[describe_user_change(change, directory) for change in changes],
        unchanged_count=len(row_changes) - len(changes),
        store=lambda actor: store_users(changes),
    )


def _parse_rows(rows: list[Row], directory: Directory) -> list[tuple[Row, UserChange]]:
    parser = UserRowParser(directory)
    row_changes_by_email: dict[str, tuple[Row, UserChange]] = {}
    for row in rows:
        change = parser.parse_row(row)
        if change is None:
            continue
        first_row, _ = row_changes_by_email.setdefault(change.new.email, (row, change))
        if first_row is not row and _compute_row_key(first_row) != _compute_row_key(row):
            row.add_issue(EMAIL, ErrorCode.CONFLICTING_ROW, str(first_row.number))
    return list(row_changes_by_email.values())


def _compute_row_key(row: Row) -> list[str]:
    return [compute_match_key(row.cells.get(column, "")) for column in USER_COLUMNS]


def _resolve_hods(
    row_changes: list[tuple[Row, UserChange]], directory: Directory
) -> list[tuple[Row, UserChange]]:
    users = [*directory.users.values(), *(change.new for _, change in row_changes)]
    user_ids_by_email = {user.email: user.id for user in users}

    def parse_hod(text: str) -> UUID:
        email = normalize_email(text)
        if email not in user_ids_by_email:
            raise InvalidValueError(ErrorCode.UNKNOWN_HOD, email)
        return user_ids_by_email[email]

    return [
        (row, UserChange(old, replace(new, hod_id=row.parse_cell(HOD, parse_hod) or new.hod_id)))
        for row, (old, new) in row_changes
    ]


def _validate_changes(row_changes: list[tuple[Row, UserChange]], directory: Directory) -> None:
    is_last_admin_removed = removes_last_admin([change for _, change in row_changes])
    for row, change in row_changes:
        if row.issues:
            continue
        for field_name, code in find_violations(change, directory):
            row.add_issue(COLUMNS_BY_FIELD[field_name], code)
        if is_last_admin_removed and change.old and change.old.is_active_admin:
            row.add_issue(ROLES if change.new.is_active else ACTIVE, ErrorCode.LAST_ADMIN)
