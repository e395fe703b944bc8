from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Literal, TypedDict
from uuid import UUID

from cordon.accounts.models import User
from cordon.administration.models import AuditAction, AuditEntry, AuditTargetType
from cordon.administration.services.bulk import insert_rows

AuditField = Literal[
    "name",
    "email",
    "phone",
    "roles",
    "plants",
    "zones",
    "hod",
    "active",
    "type",
    "timeZone",
    "emergencyPhone",
    "inCharges",
    "ackHours",
    "closeHours",
    "warnPercent",
    "assignee",
    "hazards",
    "createdCount",
    "updatedCount",
]
# Display values: names, not ids, so that an entry stays readable after a rename or a deletion.
Snapshot = Mapping[AuditField, str]


class FieldChange(TypedDict):
    field: AuditField
    old_value: str
    new_value: str


@dataclass(frozen=True)
class RecordChange:
    action: AuditAction
    target_type: AuditTargetType
    target_id: UUID | None
    target_name: str
    changes: list[FieldChange] = field(default_factory=list)


def compare_snapshots(old: Snapshot, new: Snapshot) -> list[FieldChange]:
    return [
        FieldChange(field=name, old_value=old.get(name, ""), new_value=new.get(name, ""))
        for name in {**old, **new}
        if old.get(name, "") != new.get(name, "")
    ]


def format_boolean(value: bool) -> str:
    return "true" if value else "false"


def format_names(names: Iterable[str]) -> str:
    return ", ".join(sorted(names))


def record_changes(*, actor: User | None, changes: Iterable[RecordChange]) -> None:
    AuditEntry.objects.bulk_create(
        _build_entry(change, actor)
        for change in changes
        if change.changes or change.action != AuditAction.UPDATED
    )


def record_import(
    *, actor: User | None, summary: RecordChange, changes: list[RecordChange]
) -> None:
    import_entry = _build_entry(summary, actor)
    import_entry.save()
    insert_rows(AuditEntry, [_build_entry(change, actor, import_entry.id) for change in changes])


def _build_entry(
    change: RecordChange, actor: User | None, import_entry_id: int | None = None
) -> AuditEntry:
    return AuditEntry(
        actor_id=actor.id if actor else None,
        action=change.action,
        target_type=change.target_type,
        target_id=change.target_id,
        target_name=change.target_name,
        changes=change.changes,
        import_entry_id=import_entry_id,
    )
