"""Query conditions shared by lists and the dashboard, so a list's total equals its figure."""

from datetime import datetime

from django.db.models import F, Q

from cordon.hazards.choices import OPEN_STATUSES, Status

NEWEST_FIRST = ("-reported_at", "-ref_number")

IS_OPEN = Q(status__in=OPEN_STATUSES)
IS_VALID = ~Q(status=Status.INVALID)
IS_CLOSED_ON_TIME = Q(closed_at__isnull=False, closed_at__lte=F("close_due_at"))
IS_ACKNOWLEDGED_ON_TIME = Q(acknowledged_at__isnull=False, acknowledged_at__lte=F("ack_due_at"))


def build_overdue_condition(now: datetime) -> Q:
    is_ack_overdue = Q(acknowledged_at__isnull=True, ack_due_at__lt=now)
    return IS_OPEN & (Q(close_due_at__lt=now) | is_ack_overdue)
