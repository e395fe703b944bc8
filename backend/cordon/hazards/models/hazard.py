import uuid

from django.conf import settings
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models
from django.db.models import F, Func, Q, Value

from cordon.hazards.choices import (
    FINAL_STATUSES,
    OPEN_STATUSES,
    Category,
    ControlType,
    Risk,
    Status,
    TimerStage,
)
from cordon.locations.models import Area, Plant, Zone

# No stemming: one plant's reports mix languages.
SEARCH_CONFIG = "simple"


def format_ref_no(ref_number: int) -> str:
    return f"H-{ref_number:06d}"


class Hazard(models.Model):
    # Foreign keys set db_index=False where Meta.indexes covers them or no query needs one.
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    ref_number = models.BigIntegerField(
        unique=True, db_default=Func(Value("hazards_ref_number_seq"), function="nextval")
    )
    version = models.PositiveIntegerField(default=1)
    change_sequence = models.BigIntegerField(default=0)
    status = models.CharField(max_length=20, choices=Status, default=Status.REPORTED)

    reporter = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="reported_hazards"
    )
    confidential = models.BooleanField(default=False)
    plant = models.ForeignKey(Plant, models.PROTECT, related_name="hazards", db_index=False)
    area = models.ForeignKey(Area, models.PROTECT, related_name="hazards", db_index=False)
    zone = models.ForeignKey(Zone, models.PROTECT, related_name="hazards", db_index=False)
    # Set when the review moved the hazard, so that a pull can remove it from that zone's phones.
    previous_zone = models.ForeignKey(
        Zone, models.PROTECT, null=True, related_name="+", db_index=False
    )
    category = models.CharField(max_length=16, choices=Category)
    risk = models.CharField(max_length=8, choices=Risk)
    reported_risk = models.CharField(max_length=8, choices=Risk)
    description = models.TextField()
    search_vector = models.GeneratedField(
        expression=SearchVector("description", config=SEARCH_CONFIG),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    risk_note = models.TextField(null=True)
    likelihood = models.PositiveSmallIntegerField(null=True)
    severity = models.PositiveSmallIntegerField(null=True)
    recurring = models.BooleanField(default=False)
    is_recurring_manual = models.BooleanField(default=False)
    duplicate_of = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="+", db_index=False
    )
    confirmation_count = models.PositiveIntegerField(default=0)

    assignee = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="assigned_hazards"
    )
    past_assignees = models.ManyToManyField(settings.AUTH_USER_MODEL, related_name="+")
    first_responder = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The most effective control among the actions.
    control_type = models.CharField(max_length=16, choices=ControlType, blank=True, default="")
    return_count = models.PositiveIntegerField(default=0)
    admin_may_validate = models.BooleanField(default=False)

    reported_at = models.DateTimeField()
    received_at = models.DateTimeField()
    acknowledged_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField(null=True)
    rejected_at = models.DateTimeField(null=True)

    ack_hours = models.PositiveIntegerField()
    close_hours = models.PositiveIntegerField()
    warn_percent = models.PositiveSmallIntegerField()
    ack_due_at = models.DateTimeField()
    close_due_at = models.DateTimeField()
    ack_stage = models.PositiveSmallIntegerField(choices=TimerStage, default=TimerStage.NONE)
    close_stage = models.PositiveSmallIntegerField(choices=TimerStage, default=TimerStage.NONE)
    next_threshold_at = models.DateTimeField(null=True)
    escalation_level = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(fields=["change_sequence", "id"], name="hazard_pull"),
            models.Index(fields=["reported_at"], name="hazard_newest"),
            models.Index(fields=["zone", "category", "reported_at"], name="hazard_recurring"),
            GinIndex(fields=["search_vector"], name="hazard_search"),
            models.Index(
                fields=["next_threshold_at"],
                condition=Q(next_threshold_at__isnull=False),
                name="hazard_next_threshold",
            ),
            models.Index(
                fields=["previous_zone"],
                condition=Q(previous_zone__isnull=False),
                name="hazard_previous_zone",
            ),
            models.Index(
                fields=["id"],
                condition=Q(admin_may_validate=True),
                name="hazard_admin_may_validate",
            ),
            # With hazard_plant_open, these find the hazards of a first pull.
            models.Index(
                fields=["closed_at"], condition=Q(closed_at__isnull=False), name="hazard_closed"
            ),
            models.Index(
                fields=["rejected_at"],
                condition=Q(rejected_at__isnull=False),
                name="hazard_rejected",
            ),
            # The dashboard reads only these covering indexes. Fixed-width columns come first,
            # because PostgreSQL locates them without reading the columns before them.
            models.Index(
                fields=["plant", "reported_at"],
                include=["zone", "recurring", "status", "category", "risk"],
                name="hazard_plant_reported",
            ),
            models.Index(
                fields=["plant", "closed_at"],
                include=["reported_at", "category", "control_type"],
                condition=Q(closed_at__isnull=False),
                name="hazard_plant_closed",
            ),
            models.Index(
                fields=["plant", "close_due_at"],
                include=["closed_at", "category"],
                condition=~Q(status=Status.INVALID),
                name="hazard_plant_close_due",
            ),
            models.Index(
                fields=["plant", "ack_due_at"],
                include=["acknowledged_at", "category"],
                condition=~Q(status=Status.INVALID),
                name="hazard_plant_ack_due",
            ),
            models.Index(
                fields=["plant", "reported_at"],
                include=["ack_due_at", "close_due_at", "acknowledged_at", "category", "risk"],
                condition=Q(status__in=OPEN_STATUSES),
                name="hazard_plant_open",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(
                    status__in=Status.values, category__in=Category.values, risk__in=Risk.values
                ),
                name="hazard_choices_valid",
            ),
            models.CheckConstraint(
                condition=Q(status=Status.CLOSED, closed_at__isnull=False)
                | (~Q(status=Status.CLOSED) & Q(closed_at__isnull=True)),
                name="hazard_closed_at_iff_closed",
            ),
            models.CheckConstraint(
                condition=Q(status__in=[Status.REPORTED, Status.INVALID])
                | Q(assignee__isnull=False),
                name="hazard_assignee_after_review",
            ),
            models.CheckConstraint(
                condition=~Q(status__in=FINAL_STATUSES) | Q(next_threshold_at__isnull=True),
                name="hazard_no_timer_when_final",
            ),
            models.CheckConstraint(
                condition=Q(ack_due_at__lte=F("close_due_at")), name="hazard_ack_due_before_close"
            ),
            models.CheckConstraint(
                condition=Q(escalation_level__lte=2), name="hazard_escalation_level_range"
            ),
        ]

    @property
    def ref_no(self) -> str:
        return format_ref_no(self.ref_number)
