from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

MAX_DEVICE_TOKEN_LENGTH = 1024


class NotificationType(models.TextChoices):
    REPORTED = "reported"
    HIGH_RISK = "high_risk"
    ASSIGNED = "assigned"
    REVIEWED = "reviewed"
    ACKNOWLEDGED = "acknowledged"
    ACTION_ADDED = "action_added"
    SUBMITTED = "submitted"
    RETURNED = "returned"
    CLOSED = "closed"
    REJECTED = "rejected"
    DUPLICATE = "duplicate"
    COMMENT = "comment"
    FIRST_RESPONSE = "first_response"
    CONFIRMED_CLOSED = "confirmed_closed"
    VALIDATION_NEEDED = "validation_needed"
    SLA_WARNING = "sla_warning"
    ESCALATED_LEVEL_1 = "escalated_level_1"
    ESCALATED_LEVEL_2 = "escalated_level_2"


class Notification(models.Model):
    """One user's record of an event, and the queue entry for its push and its email."""

    id = models.BigAutoField(primary_key=True)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.CASCADE,
        related_name="notifications",
        db_index=False,
    )
    # Not a foreign key: the hazards app imports this one.
    hazard_id = models.UUIDField()
    type = models.CharField(max_length=32, choices=NotificationType)
    # The text is rendered from type and params, in the reader's current language.
    params = models.JSONField(default=dict)
    is_urgent = models.BooleanField(default=False)
    is_read = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    # The time of the next delivery attempt; null when there is nothing left to send.
    push_due_at = models.DateTimeField(null=True, blank=True)
    email_due_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = (
            models.Index(name="notification_feed", fields=["user", "-id"]),
            models.Index(name="notification_unread", fields=["user"], condition=Q(is_read=False)),
            models.Index(
                name="notification_push_due",
                fields=["push_due_at"],
                condition=Q(push_due_at__isnull=False),
            ),
            models.Index(
                name="notification_email_due",
                fields=["email_due_at"],
                condition=Q(email_due_at__isnull=False),
            ),
        )

    @property
    def can_open_hazard(self) -> bool:
        """Those who confirmed a hazard or reported its duplicate see only its summary."""
        return self.type != NotificationType.CONFIRMED_CLOSED


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Device(models.Model):
    """A phone's native push token (APNs or FCM), owned by the user who last signed in on it."""

    id = models.BigAutoField(primary_key=True)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="devices"
    )
    token = models.CharField(max_length=MAX_DEVICE_TOKEN_LENGTH, unique=True)
    platform = models.CharField(max_length=8, choices=DevicePlatform)
    registered_at = models.DateTimeField(auto_now=True)
