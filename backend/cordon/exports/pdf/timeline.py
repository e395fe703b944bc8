"""The record's timeline and comments."""

from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from reportlab.platypus import Flowable

from cordon.exports import labels
from cordon.exports.pdf import layout
from cordon.exports.pdf.text import create_paragraph
from cordon.exports.record import HazardRecord
from cordon.hazards.choices import EventType

COLUMN_FRACTIONS = (0.2, 0.2, 0.6)
MIN_NOTED_DELAY = timedelta(minutes=5)
EMPTY_VALUE = "–"

# Event change field -> its title and the labels of its values.
CHANGE_LABELS: dict[str, tuple[Any, labels.Labels]] = {
    "risk": (gettext_lazy("Risk"), labels.RISK_LABELS),
    "category": (gettext_lazy("Category"), labels.CATEGORY_LABELS),
    "zone": (gettext_lazy("Zone"), {}),
    "assignee": (gettext_lazy("Assignee"), {}),
    "recurring": (
        gettext_lazy("Recurring"),
        {"true": labels.BOOLEAN_LABELS[True], "false": labels.BOOLEAN_LABELS[False]},
    ),
    "escalationLevel": (gettext_lazy("Escalation level"), {}),
    "duplicateOf": (gettext_lazy("Duplicate of"), {}),
    "timer": (
        gettext_lazy("Timer"),
        {"ack": gettext_lazy("Acknowledgement"), "close": gettext_lazy("Closure")},
    ),
}


def format_time(iso_time: str | None, time_zone: ZoneInfo) -> str:
    if iso_time is None:
        return EMPTY_VALUE
    return f"{datetime.fromisoformat(iso_time).astimezone(time_zone):%Y-%m-%d %H:%M}"


def build_timeline(record: HazardRecord) -> list[Flowable]:
    rows = [_build_event_row(event, record.time_zone) for event in record.hazard["events"]]
    return _build_section(_("Timeline"), rows)


def build_comments(record: HazardRecord) -> list[Flowable]:
    rows: list[list[layout.Cell]] = [
        [
            create_paragraph(format_time(comment["at"], record.time_zone), layout.BODY),
            create_paragraph(comment["authorName"] or str(labels.ANONYMOUS_LABEL), layout.BODY),
            create_paragraph(comment["text"], layout.BODY),
        ]
        for comment in record.hazard["comments"]
    ]
    return _build_section(_("Comments"), rows)


def _build_section(title: str, rows: list[list[layout.Cell]]) -> list[Flowable]:
    if not rows:
        return []
    return [*layout.create_heading(title), layout.create_table(rows, COLUMN_FRACTIONS)]


def _build_event_row(event: dict[str, Any], time_zone: ZoneInfo) -> list[layout.Cell]:
    details: list[Flowable] = [
        create_paragraph(str(labels.EVENT_LABELS[event["type"]]), layout.STRONG)
    ]
    if event["note"]:
        details.append(create_paragraph(event["note"], layout.BODY))
    remarks = [_describe_change(change) for change in event["changes"]]
    delay = datetime.fromisoformat(event["receivedAt"]) - datetime.fromisoformat(event["at"])
    if delay >= MIN_NOTED_DELAY:
        received_time = format_time(event["receivedAt"], time_zone)
        remarks.append(_("Received by the server at {time}").format(time=received_time))
    if remarks:
        details.append(create_paragraph("; ".join(remarks), layout.CAPTION))

    unnamed_actor = (
        labels.ANONYMOUS_LABEL if event["type"] == EventType.REPORTED else _("Automatic")
    )
    return [
        create_paragraph(format_time(event["at"], time_zone), layout.BODY),
        create_paragraph(event["actorName"] or str(unnamed_actor), layout.BODY),
        details,
    ]


def _describe_change(change: dict[str, Any]) -> str:
    title, value_labels = CHANGE_LABELS.get(change["field"], (change["field"], {}))
    values = [change["oldValue"], change["newValue"] or EMPTY_VALUE]
    return f"{title}: " + " → ".join(
        str(value_labels.get(value, value)) for value in values if value
    )
