from django.db.models import QuerySet

from cordon.administration.models import AuditEntry


def search_audit_entries(*, search: str = "", import_id: int | None = None) -> QuerySet[AuditEntry]:
    """An import's own changes appear under `import_id` or in a search, not in the main list."""
    entries = AuditEntry.objects.select_related("actor").order_by("-id")
    if import_id is not None:
        entries = entries.filter(import_entry_id=import_id)
    elif not search:
        entries = entries.filter(import_entry=None)
    return entries.filter(target_name__icontains=search) if search else entries
