from datetime import datetime
from enum import StrEnum

from django.db.models import Case, Q, Value, When

from cordon.hazards.conditions import IS_ACKNOWLEDGED_ON_TIME, IS_CLOSED_ON_TIME, IS_VALID


class SlaResult(StrEnum):
    MET = "met"
    MISSED = "missed"
    OVERDUE = "overdue"
    RUNNING = "running"
    STOPPED = "stopped"


def build_sla_results(now: datetime) -> dict[str, Case]:
    """Return the `ack_result` and `close_result` annotations of a hazard."""
    return {
        "ack_result": _build_result(IS_ACKNOWLEDGED_ON_TIME, "acknowledged_at", "ack_due_at", now),
        "close_result": _build_result(IS_CLOSED_ON_TIME, "closed_at", "close_due_at", now),
    }


def _build_result(is_on_time: Q, completion_field: str, due_field: str, now: datetime) -> Case:
    return Case(
        When(~IS_VALID, then=Value(SlaResult.STOPPED.value)),
        When(is_on_time, then=Value(SlaResult.MET.value)),
        When(Q(**{f"{completion_field}__isnull": False}), then=Value(SlaResult.MISSED.value)),
        When(Q(**{f"{due_field}__lt": now}), then=Value(SlaResult.OVERDUE.value)),
        default=Value(SlaResult.RUNNING.value),
    )
