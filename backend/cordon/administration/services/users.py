from collections.abc import Callable
from dataclasses import replace
from typing import Any
from uuid import UUID

from django.db.models import ProtectedError
from django.shortcuts import get_object_or_404

from cordon.accounts.models import Role, User
from cordon.accounts.selectors import filter_active_admins
from cordon.accounts.services.sessions import revoke_sessions
from cordon.administration.errors import ErrorCode, RuleViolationError
from cordon.administration.models import AuditAction, AuditTargetType
from cordon.administration.services.audit import (
    RecordChange,
    compare_snapshots,
    record_changes,
)
from cordon.administration.services.bulk import insert_rows, update_rows
from cordon.administration.services.resending import resend_hazards_naming_users
from cordon.administration.services.transactions import lock_administration
from cordon.administration.services.user_records import (
    Directory,
    UserChange,
    UserRecord,
    describe_user_change,
    find_violations,
    load_directory,
    removes_last_admin,
)
from cordon.locations.models import Plant, Zone
from cordon.notifications.models import Device
from cordon.notifications.sockets import close_user_sockets


class AdminExistsError(Exception):
    pass


def create_user(*, actor: User | None, values: dict[str, Any]) -> UUID:
    """`values` holds UserRecord fields."""
    user = UserRecord(**values)
    with lock_administration():
        directory = _load_directory_of(user.hod_id)
        _save_user(UserChange(None, user), directory, actor)
    return user.id


def update_user(*, actor: User | None, user_id: UUID, values: dict[str, Any]) -> None:
    with lock_administration():
        user = get_object_or_404(User, id=user_id)
        directory = _load_directory_of(user.id, user.hod_id, values.get("hod_id"))
        old = directory.users[user_id]
        _save_user(UserChange(old, replace(old, **values)), directory, actor)


def create_first_admin(*, name: str, email: str) -> None:
    """Create or promote the user. Later admins are added in the app, where the log names who."""
    with lock_administration():
        if filter_active_admins().exists():
            raise AdminExistsError("An active admin exists. Add other admins in the app.")
        roles = frozenset({Role.REPORTER.value, Role.EHS.value, Role.ADMIN.value})
        if user := User.objects.filter(email=email).first():
            values = {"roles": roles.union(user.roles), "is_active": True}
            update_user(actor=None, user_id=user.id, values=values)
        else:
            create_user(actor=None, values={"name": name, "email": email, "roles": roles})


def delete_user(*, actor: User, user_id: UUID) -> None:
    with lock_administration():
        user = get_object_or_404(User, id=user_id)
        # The log entry below refers to the actor. This also keeps the last admin.
        if user.id == actor.id:
            raise RuleViolationError(ErrorCode.IN_USE)
        try:
            user.delete()
        except ProtectedError as error:
            raise RuleViolationError(ErrorCode.IN_USE) from error
        changes = compare_snapshots({"email": user.email}, {})
        change = RecordChange(
            AuditAction.DELETED, AuditTargetType.USER, user_id, user.name, changes
        )
        record_changes(actor=actor, changes=[change])
        close_user_sockets(user_id)


def _load_directory_of(*user_ids: UUID | None) -> Directory:
    return load_directory(User.objects.filter(id__in=list(filter(None, user_ids))))


def _save_user(change: UserChange, directory: Directory, actor: User | None) -> None:
    if User.objects.filter(email=change.new.email).exclude(id=change.new.id).exists():
        raise RuleViolationError(ErrorCode.EMAIL_TAKEN, "email")
    if violation := next(find_violations(change, directory), None):
        field, code = violation
        raise RuleViolationError(code, field)
    if removes_last_admin([change]):
        raise RuleViolationError(
            ErrorCode.LAST_ADMIN, "roles" if change.new.is_active else "active"
        )
    record_changes(actor=actor, changes=[describe_user_change(change, directory)])
    store_users([change])


def store_users(changes: list[UserChange]) -> None:
    """Write validated `changes` in bulk. Call it last: it may take the sync counter's lock."""
    updates = [(old, new) for old, new in changes if old]
    insert_rows(User, [_build_user(new) for old, new in changes if old is None])
    field_names = ["name", "email", "phone", "roles", "hod", "is_active"]
    update_rows(User, [_build_user(new) for _, new in updates], field_names)
    _replace_links(Plant.members.through, "plant_id", changes, lambda user: user.plant_ids)
    _replace_links(Zone.in_charges.through, "zone_id", changes, lambda user: user.zone_ids)

    deactivated_ids = [old.id for old, new in updates if old.is_active and not new.is_active]
    revoke_sessions(user_ids=deactivated_ids)
    # The phone of an inactive user cannot unregister itself when it signs out.
    Device.objects.filter(user_id__in=deactivated_ids).delete()
    for old, new in updates:
        if (old.is_active, old.roles, old.plant_ids) != (new.is_active, new.roles, new.plant_ids):
            close_user_sockets(new.id)
    resend_hazards_naming_users([old.id for old, new in updates if old.name != new.name])


def _build_user(record: UserRecord) -> User:
    return User(
        id=record.id,
        name=record.name,
        email=record.email,
        phone=record.phone,
        roles=record.sorted_roles,
        hod_id=record.hod_id,
        is_active=record.is_active,
    )


def _replace_links(
    link_model: Any,
    column: str,
    changes: list[UserChange],
    get_ids: Callable[[UserRecord], frozenset[UUID]],
) -> None:
    changed = [(old, new) for old, new in changes if old is None or get_ids(old) != get_ids(new)]
    link_model.objects.filter(user_id__in=[old.id for old, _ in changed if old]).delete()
    links = [
        link_model(user_id=user.id, **{column: location_id})
        for _, user in changed
        for location_id in get_ids(user)
    ]
    insert_rows(link_model, links)
