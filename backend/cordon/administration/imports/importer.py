"""Previews and applies an import file."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from cordon.accounts.models import User
from cordon.administration.errors import ImportIssue, InvalidFileError
from cordon.administration.imports.locations import LOCATION_COLUMNS, plan_location_import
from cordon.administration.imports.plan import ImportPlan
from cordon.administration.imports.tables import Column, Row, read_table
from cordon.administration.imports.users import USER_COLUMNS, plan_user_import
from cordon.administration.models import AuditAction, AuditTargetType
from cordon.administration.services.audit import RecordChange, compare_snapshots, record_import
from cordon.administration.services.transactions import lock_administration


class ImportKind(NamedTuple):
    columns: Sequence[Column]
    create_plan: Callable[[list[Row]], ImportPlan]


IMPORT_KINDS = {
    "locations": ImportKind(LOCATION_COLUMNS, plan_location_import),
    "users": ImportKind(USER_COLUMNS, plan_user_import),
}


@dataclass(frozen=True)
class ImportResult:
    """A result with issues has no changes: nothing of such a file is stored."""

    issues: list[ImportIssue] = field(default_factory=list)
    changes: list[RecordChange] = field(default_factory=list)
    unchanged_count: int = 0
    row_count: int = 0
    ignored_columns: list[str] = field(default_factory=list)

    @property
    def created_count(self) -> int:
        return sum(change.action == AuditAction.CREATED for change in self.changes)

    @property
    def updated_count(self) -> int:
        return len(self.changes) - self.created_count


def import_file(
    *, kind: str, content: bytes, file_name: str, actor: User | None, is_preview: bool
) -> ImportResult:
    columns, create_plan = IMPORT_KINDS[kind]
    try:
        table = read_table(content, columns)
    except InvalidFileError as error:
        return ImportResult(issues=[error.issue])

    with lock_administration():
        plan = create_plan(table.rows)
        issues = [issue for row in table.rows for issue in row.issues]
        result = ImportResult(
            issues=issues,
            changes=[] if issues else plan.changes,
            unchanged_count=0 if issues else plan.unchanged_count,
            row_count=len(table.rows),
            ignored_columns=table.ignored_columns,
        )
        if result.changes and not is_preview:
            # The log is written first, because storing may end by taking the sync counter's lock.
            _record_result(result, file_name=file_name, actor=actor)
            plan.store(actor)
    return result


def _record_result(result: ImportResult, *, file_name: str, actor: User | None) -> None:
    counts = compare_snapshots(
        {}, {"createdCount": str(result.created_count), "updatedCount": str(result.updated_count)}
    )
    summary = RecordChange(AuditAction.IMPORTED, AuditTargetType.FILE, None, file_name, counts)
    record_import(actor=actor, summary=summary, changes=result.changes)
