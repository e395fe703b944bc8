from django.conf import settings
from django.db import models
from django.utils import timezone


class AuditAction(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"
    QR_REPLACED = "qr_replaced"
    REASSIGNED = "reassigned"
    IMPORTED = "imported"


class AuditTargetType(models.TextChoices):
    PLANT = "plant"
    AREA = "area"
    ZONE = "zone"
    USER = "user"
    SLA_SETTING = "sla_setting"
    FILE = "file"


class AuditEntry(models.Model):
    """One admin change. A database trigger refuses UPDATE and DELETE on this table."""

    at = models.DateTimeField(default=timezone.now)
    # Null for a management command.
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT, related_name="+"
    )
    action = models.CharField(max_length=16, choices=AuditAction)
    target_type = models.CharField(max_length=16, choices=AuditTargetType)
    # No foreign key: the entry outlives a deleted target.
    target_id = models.UUIDField(null=True)
    target_name = models.TextField()
    changes = models.JSONField(default=list)
    # The "imported" entry of the file that this change came from.
    import_entry = models.ForeignKey("self", null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        indexes = [
            models.Index(
                fields=["-id"], condition=models.Q(import_entry=None), name="audit_entry_top_level"
            )
        ]
