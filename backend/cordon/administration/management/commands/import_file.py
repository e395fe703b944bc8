from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from cordon.administration.errors import MAX_FILE_BYTES, ImportIssue
from cordon.administration.imports.importer import IMPORT_KINDS, import_file
from cordon.administration.services.audit import FieldChange, RecordChange


class Command(BaseCommand):
    help = "Preview an import of locations or users from CSV or XLSX. Add --apply to store it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("kind", choices=list(IMPORT_KINDS))
        parser.add_argument("path", type=Path)
        parser.add_argument("--apply", action="store_true", help="Store the changes.")

    def handle(self, *args: Any, kind: str, path: Path, apply: bool, **options: Any) -> None:
        try:
            with path.open("rb") as file:
                content = file.read(MAX_FILE_BYTES + 1)
        except OSError as error:
            raise CommandError(f"Cannot read {path}: {error.strerror}.") from error

        result = import_file(
            kind=kind, content=content, file_name=path.name, actor=None, is_preview=not apply
        )
        if result.ignored_columns:
            self.stderr.write(f"Ignored columns: {', '.join(result.ignored_columns)}")
        if result.issues:
            messages = [format_issue(issue) for issue in result.issues]
            raise CommandError("\n".join(["Nothing was imported.", *messages]))

        if not apply:
            for change in result.changes:
                self.stdout.write(format_change(change))
        self.stdout.write(
            f"{'Imported' if apply else 'Preview (add --apply to import)'}: "
            f"{result.created_count} created, {result.updated_count} updated, "
            f"{result.unchanged_count} unchanged."
        )


def format_issue(issue: ImportIssue) -> str:
    if issue.row is None:
        return issue.message
    column = f", column {issue.column}" if issue.column else ""
    return f"Row {issue.row}{column}: {issue.message}"


def format_change(change: RecordChange) -> str:
    fields = "; ".join(map(format_field_change, change.changes))
    return f"{change.action} {change.target_type} {change.target_name} ({fields})"


def format_field_change(change: FieldChange) -> str:
    prefix = f"{change['old_value']} -> " if change["old_value"] else ""
    return f"{change['field']}: {prefix}{change['new_value']}"
