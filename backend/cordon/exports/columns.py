"""The columns of a list export, in order."""

from dataclasses import dataclass
from enum import Enum, auto
from typing import TYPE_CHECKING

from django.contrib.postgres.aggregates import StringAgg
from django.db.models import DateTimeField, F, Func, OuterRef, Subquery, TextField, Value
from django.db.models.functions import Cast
from django.utils.translation import gettext_lazy as _

from cordon.exports import labels
from cordon.hazards.models import Action

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise


class CellType(Enum):
    TEXT = auto()
    LONG_TEXT = auto()
    LABEL = auto()
    REF_NO = auto()
    NUMBER = auto()
    TIME = auto()


@dataclass(frozen=True)
class Column:
    title: "StrOrPromise"
    source: str | Func | Subquery
    cell_type: CellType = CellType.TEXT
    value_labels: labels.Labels | None = None


def _create_label_column(title: "StrOrPromise", field: str, value_labels: labels.Labels) -> Column:
    return Column(title, field, CellType.LABEL, value_labels)


def _create_time_column(title: "StrOrPromise", field: str) -> Column:
    """The value is plant time as "YYYY-MM-DD HH:MM:SS"."""
    local_time = Func(
        F("plant__time_zone"), F(field), function="timezone", output_field=DateTimeField()
    )
    whole_seconds = Func(
        Value("second"), local_time, function="date_trunc", output_field=DateTimeField()
    )
    return Column(title, Cast(whole_seconds, TextField()), CellType.TIME)


def _create_action_column(title: "StrOrPromise", field: str) -> Column:
    """The value is `field` of each of the hazard's actions, one to a line."""
    lines = (
        Action.objects.filter(hazard_id=OuterRef("id"))
        .order_by()
        .values("hazard_id")
        .annotate(text=StringAgg(field, "\n", order_by="sequence_number"))
        .values("text")
    )
    return Column(title, Subquery(lines), CellType.LONG_TEXT)


REPORTER_COLUMN = Column(_("Reported by"), "reporter__name")

COLUMNS = [
    Column(_("Reference"), "ref_number", CellType.REF_NO),
    _create_label_column(_("Status"), "status", labels.STATUS_LABELS),
    _create_label_column(_("Risk"), "risk", labels.RISK_LABELS),
    _create_label_column(_("Category"), "category", labels.CATEGORY_LABELS),
    Column(_("Plant"), "plant__name"),
    Column(_("Area"), "area__name"),
    Column(_("Zone"), "zone__name"),
    Column(_("Description"), "description", CellType.LONG_TEXT),
    REPORTER_COLUMN,
    Column(_("Assignee"), "assignee__name"),
    _create_time_column(_("Reported at"), "reported_at"),
    _create_time_column(_("Acknowledge by"), "ack_due_at"),
    _create_time_column(_("Acknowledged at"), "acknowledged_at"),
    _create_label_column(_("Acknowledgement SLA"), "ack_result", labels.SLA_RESULT_LABELS),
    _create_time_column(_("Close by"), "close_due_at"),
    _create_time_column(_("Closed at"), "closed_at"),
    _create_label_column(_("Closure SLA"), "close_result", labels.SLA_RESULT_LABELS),
    Column(_("Time zone"), "plant__time_zone"),
    _create_action_column(_("Corrective actions"), "description"),
    _create_label_column(_("Control type"), "control_type", labels.CONTROL_TYPE_LABELS),
    _create_action_column(_("Root cause"), "root_cause"),
    _create_label_column(_("Risk as reported"), "reported_risk", labels.RISK_LABELS),
    Column(_("Likelihood"), "likelihood", CellType.NUMBER),
    Column(_("Severity"), "severity", CellType.NUMBER),
    Column(_("Risk note"), "risk_note", CellType.LONG_TEXT),
    _create_label_column(_("Recurring"), "recurring", labels.BOOLEAN_LABELS),
    _create_label_column(_("Confidential"), "confidential", labels.BOOLEAN_LABELS),
    Column(_("First responder"), "first_responder__name"),
    Column(_("Confirmations"), "confirmation_count", CellType.NUMBER),
    Column(_("Escalation level"), "escalation_level", CellType.NUMBER),
    Column(_("Times returned"), "return_count", CellType.NUMBER),
    Column(_("Duplicate of"), "duplicate_of__ref_number", CellType.REF_NO),
]
