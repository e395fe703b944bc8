import uuid

from django.conf import settings
from django.db import models
from django.db.models import Func, Q, Value
from django.utils import timezone

from cordon.hazards.choices import ControlType, EventType, PhotoKind
from cordon.hazards.models.hazard import Hazard


class HazardChild(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Insertion order. Times cannot order the rows, because they come from several phones' clocks.
    sequence_number = models.BigIntegerField(
        db_default=Func(Value("hazards_child_sequence_number_seq"), function="nextval")
    )

    class Meta:
        abstract = True
        ordering = ["sequence_number"]


class Action(HazardChild):
    hazard = models.ForeignKey(Hazard, models.PROTECT, related_name="actions")
    by_user = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    description = models.TextField()
    completed_on = models.DateField()
    created_at = models.DateTimeField(default=timezone.now)
    # The hazard's return_count when the action was added.
    return_count = models.PositiveIntegerField(default=0)
    control_type = models.CharField(max_length=16, choices=ControlType, null=True)
    root_cause = models.TextField(null=True)


class Event(HazardChild):
    """One step of the timeline. A database trigger refuses updates and deletes."""

    hazard = models.ForeignKey(Hazard, models.PROTECT, related_name="events")
    type = models.CharField(max_length=16, choices=EventType)
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
    note = models.TextField(null=True)
    at = models.DateTimeField(default=timezone.now)
    # The time that the phone sent, before it was clamped into `at`.
    device_at = models.DateTimeField(null=True)
    received_at = models.DateTimeField(default=timezone.now)
    # [{"field", "oldValue", "newValue"}], each value a string or null.
    changes = models.JSONField(default=list)


class Comment(HazardChild):
    hazard = models.ForeignKey(Hazard, models.PROTECT, related_name="comments")
    author = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    text = models.TextField()
    at = models.DateTimeField(default=timezone.now)


class Photo(HazardChild):
    """Declared by a change; `file` and `thumbnail` stay empty until the upload."""

    hazard = models.ForeignKey(Hazard, models.PROTECT, related_name="photos")
    action = models.ForeignKey(Action, models.PROTECT, null=True, related_name="photos")
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=8, choices=PhotoKind)
    file = models.FileField(max_length=200, blank=True)
    thumbnail = models.FileField(max_length=200, blank=True)
    uploaded_at = models.DateTimeField(null=True)

    class Meta(HazardChild.Meta):
        constraints = [
            models.CheckConstraint(
                condition=Q(kind=PhotoKind.HAZARD, action__isnull=True)
                | Q(kind__in=[PhotoKind.BEFORE, PhotoKind.AFTER], action__isnull=False),
                name="photo_kind_matches_action",
            )
        ]


class Confirmation(models.Model):
    """A worker who saw the hazard too, or reported a duplicate, and is told when it closes."""

    hazard = models.ForeignKey(Hazard, models.PROTECT, related_name="confirmations", db_index=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint("hazard", "user", name="confirmation_unique")]
