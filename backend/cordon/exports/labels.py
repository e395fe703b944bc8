"""The users' words for stored values. They follow the active language."""

from collections.abc import Mapping
from typing import TYPE_CHECKING, Any

from django.utils.translation import gettext_lazy as _

from cordon.exports.sla_results import SlaResult
from cordon.hazards.choices import Category, ControlType, EventType, Risk, Status

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

Labels = Mapping[Any, "StrOrPromise"]

STATUS_LABELS: Labels = {
    Status.REPORTED: _("Reported"),
    Status.ASSIGNED: _("Assigned"),
    Status.ACKNOWLEDGED: _("Acknowledged"),
    Status.PENDING_VALIDATION: _("Pending validation"),
    Status.RETURNED: _("Returned"),
    Status.CLOSED: _("Closed"),
    Status.INVALID: _("Invalid"),
}
CATEGORY_LABELS: Labels = {
    Category.SAFETY: _("Safety"),
    Category.HEALTH: _("Health"),
    Category.ENVIRONMENT: _("Environment"),
    Category.NEAR_MISS: _("Near-miss"),
}
RISK_LABELS: Labels = {Risk.HIGH: _("High"), Risk.MEDIUM: _("Medium"), Risk.LOW: _("Low")}
CONTROL_TYPE_LABELS: Labels = {
    ControlType.ELIMINATION: _("Elimination"),
    ControlType.SUBSTITUTION: _("Substitution"),
    ControlType.ENGINEERING: _("Engineering"),
    ControlType.ADMINISTRATIVE: _("Administrative"),
    ControlType.PPE: _("PPE"),
}
SLA_RESULT_LABELS: Labels = {
    SlaResult.MET: _("On time"),
    SlaResult.MISSED: _("Late"),
    SlaResult.OVERDUE: _("Overdue"),
    SlaResult.RUNNING: _("Not due yet"),
    SlaResult.STOPPED: _("Not applicable"),
}
BOOLEAN_LABELS: Labels = {True: _("Yes"), False: _("No")}
EVENT_LABELS: Labels = {
    EventType.REPORTED: _("Reported"),
    EventType.REVIEWED: _("Reviewed"),
    EventType.REJECTED: _("Rejected"),
    EventType.ASSIGNED: _("Assigned"),
    EventType.ACKNOWLEDGED: _("Acknowledged"),
    EventType.FIRST_RESPONSE: _("First response"),
    EventType.ACTION: _("Corrective action added"),
    EventType.SUBMITTED: _("Submitted for validation"),
    EventType.RETURNED: _("Returned"),
    EventType.CLOSED: _("Closed"),
    EventType.SLA_WARNING: _("SLA warning"),
    EventType.ESCALATED: _("Escalated"),
}
ANONYMOUS_LABEL = _("Anonymous")
RECORD_TITLE = _("Hazard record")
