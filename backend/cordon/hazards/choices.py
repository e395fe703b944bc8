from django.db import models


class Status(models.TextChoices):
    REPORTED = "Reported"
    ASSIGNED = "Assigned"
    ACKNOWLEDGED = "Acknowledged"
    PENDING_VALIDATION = "PendingValidation"
    RETURNED = "Returned"
    CLOSED = "Closed"
    INVALID = "Invalid"


FINAL_STATUSES = (Status.CLOSED, Status.INVALID)
OPEN_STATUSES = tuple(status for status in Status if status not in FINAL_STATUSES)


class Category(models.TextChoices):
    SAFETY = "Safety"
    HEALTH = "Health"
    ENVIRONMENT = "Environment"
    NEAR_MISS = "NearMiss"


class Risk(models.TextChoices):
    """Highest first."""

    HIGH = "High"
    MEDIUM = "Medium"
    LOW = "Low"


class ControlType(models.TextChoices):
    """The hierarchy of controls, most effective first."""

    ELIMINATION = "elimination"
    SUBSTITUTION = "substitution"
    ENGINEERING = "engineering"
    ADMINISTRATIVE = "administrative"
    PPE = "ppe"


class EventType(models.TextChoices):
    REPORTED = "reported"
    REVIEWED = "reviewed"
    REJECTED = "rejected"
    ASSIGNED = "assigned"
    ACKNOWLEDGED = "acknowledged"
    FIRST_RESPONSE = "first_response"
    ACTION = "action"
    SUBMITTED = "submitted"
    RETURNED = "returned"
    CLOSED = "closed"
    SLA_WARNING = "sla_warning"
    ESCALATED = "escalated"


class PhotoKind(models.TextChoices):
    HAZARD = "hazard"
    BEFORE = "before"
    AFTER = "after"


class TimerStage(models.IntegerChoices):
    """The last threshold of a timer that has been notified."""

    NONE = 0
    WARNED = 1
    LEVEL_1 = 2
    LEVEL_2 = 3
