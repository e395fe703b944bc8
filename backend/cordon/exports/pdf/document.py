"""The PDF record of one hazard, in the active language."""

from io import BytesIO
from typing import Any

from django.utils.translation import gettext as _
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, SimpleDocTemplate

from cordon.exports import labels
from cordon.exports.pdf import layout
from cordon.exports.pdf.text import RENDER_LOCK, create_paragraph
from cordon.exports.pdf.timeline import build_comments, build_timeline, format_time
from cordon.exports.record import HazardRecord
from cordon.exports.sla_results import SlaResult

RESULT_STYLES: dict[str, Any] = {
    SlaResult.MET: layout.SUCCESS,
    SlaResult.MISSED: layout.DANGER,
    SlaResult.OVERDUE: layout.DANGER,
}


def render_record(record: HazardRecord) -> bytes:
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=layout.PAGE_SIZE,
        leftMargin=layout.MARGIN,
        rightMargin=layout.MARGIN,
        topMargin=layout.MARGIN,
        bottomMargin=layout.MARGIN,
        title=f"{record.hazard['refNo']} · {labels.RECORD_TITLE}",
        author="Cordon",
    )

    def draw_footer(canvas: Canvas, _document: object) -> None:
        _draw_footer(canvas, record)

    with RENDER_LOCK:
        flowables = [
            *_build_summary(record),
            *_build_sla_results(record),
            *_build_report_photos(record),
            *_build_actions(record),
            *build_timeline(record),
            *build_comments(record),
        ]
        document.build(flowables, onFirstPage=draw_footer, onLaterPages=draw_footer)
    return output.getvalue()


def _draw_footer(canvas: Canvas, record: HazardRecord) -> None:
    text = _("{ref_no} · Page {page} · Exported by {name} at {time} · Times in {time_zone}").format(
        ref_no=record.hazard["refNo"],
        page=canvas.getPageNumber(),
        name=record.exported_by,
        time=format_time(record.exported_at.isoformat(), record.time_zone),
        time_zone=record.time_zone.key,
    )
    paragraph = create_paragraph(text, layout.CAPTION)
    paragraph.wrapOn(canvas, layout.CONTENT_WIDTH, layout.MARGIN)
    paragraph.drawOn(canvas, layout.MARGIN + layout.FRAME_PADDING, layout.MARGIN / 2)


def _build_facts(facts: list[tuple[str, Any]]) -> Flowable:
    """Return a grid of the facts that have a value."""
    cells = [layout.create_fact(label, str(value)) for label, value in facts if value]
    return layout.create_grid(cells, column_count=3, has_rules=True)


def _build_summary(record: HazardRecord) -> list[Flowable]:
    hazard = record.hazard
    has_matrix = hazard["likelihood"] and hazard["severity"]
    facts = [
        (_("Status"), labels.STATUS_LABELS[hazard["status"]]),
        (_("Risk"), labels.RISK_LABELS[hazard["risk"]]),
        (_("Category"), labels.CATEGORY_LABELS[hazard["category"]]),
        (_("Plant"), hazard["plantName"]),
        (_("Area"), hazard["areaName"]),
        (_("Zone"), hazard["zoneName"]),
        (_("Reported by"), hazard["reporterName"] or labels.ANONYMOUS_LABEL),
        (_("Reported at"), format_time(hazard["reportedAt"], record.time_zone)),
        (_("Assignee"), hazard["assigneeName"]),
        (_("Risk as reported"), labels.RISK_LABELS[hazard["reportedRisk"]]),
        (
            _("Likelihood × severity"),
            has_matrix and f"{hazard['likelihood']} × {hazard['severity']}",
        ),
        (_("Recurring"), labels.BOOLEAN_LABELS[hazard["recurring"]]),
        (_("Confidential"), labels.BOOLEAN_LABELS[hazard["confidential"]]),
        (_("Confirmations"), hazard["confirmationCount"]),
        (_("Escalation level"), hazard["escalationLevel"]),
        (_("Times returned"), hazard["returnCount"]),
        (_("Duplicate of"), hazard["duplicateOfRefNo"]),
    ]
    return [
        create_paragraph(f"Cordon · {labels.RECORD_TITLE}", layout.EYEBROW),
        create_paragraph(hazard["refNo"], layout.TITLE),
        create_paragraph(hazard["description"], layout.LEAD),
        _build_facts(facts),
        *_build_note(_("Risk note"), hazard["riskNote"]),
    ]


def _build_note(label: str, text: str | None) -> list[Flowable]:
    if not text:
        return []
    return [layout.create_table([[layout.create_fact(label, text)]], [1])]


def _build_sla_results(record: HazardRecord) -> list[Flowable]:
    hazard = record.hazard
    timers = [
        (_("Acknowledgement"), hazard["ackDueAt"], hazard["acknowledgedAt"], record.ack_result),
        (_("Closure"), hazard["closeDueAt"], hazard["closedAt"], record.close_result),
    ]
    titles = [_("Timer"), _("Due at"), _("Done at"), _("Result")]
    rows = [[create_paragraph(title, layout.CAPTION) for title in titles]]
    for name, due_at, done_at, result in timers:
        result_label = str(labels.SLA_RESULT_LABELS[result])
        rows.append(
            [
                create_paragraph(name, layout.STRONG),
                create_paragraph(format_time(due_at, record.time_zone), layout.BODY),
                create_paragraph(format_time(done_at, record.time_zone), layout.BODY),
                create_paragraph(result_label, RESULT_STYLES.get(result, layout.BODY)),
            ]
        )
    return [*layout.create_heading(_("SLA results")), layout.create_table(rows, [0.25] * 4)]


def _build_photo_grid(record: HazardRecord, photos: list[tuple[str, str]]) -> list[Flowable]:
    """`photos` holds (caption, photo id) pairs."""
    cells: list[layout.Cell] = [
        [
            create_paragraph(caption, layout.CAPTION),
            layout.create_photo(record.photos[photo_id])
            if photo_id in record.photos
            else create_paragraph(_("Photo not available"), layout.BODY),
        ]
        for caption, photo_id in photos
    ]
    if not cells:
        return []
    return [layout.create_grid(cells, column_count=layout.PHOTOS_PER_ROW, has_rules=False)]


def _build_report_photos(record: HazardRecord) -> list[Flowable]:
    photos = [(_("Reported"), photo_id) for photo_id in record.hazard["photoIds"]]
    return [
        *layout.create_heading(_("Photos"), content_height=layout.PHOTO_HEIGHT),
        *_build_photo_grid(record, photos),
    ]


def _build_actions(record: HazardRecord) -> list[Flowable]:
    flowables = layout.create_heading(_("Corrective actions"))
    for number, action in enumerate(record.hazard["actions"], start=1):
        facts = [
            (_("Done by"), action["byUserName"]),
            (_("Completed on"), action["completedOn"]),
            (_("Control type"), labels.CONTROL_TYPE_LABELS.get(action["controlType"])),
        ]
        photos = [(_("Before"), photo_id) for photo_id in action["beforePhotoIds"]]
        photos += [(_("After"), photo_id) for photo_id in action["afterPhotoIds"]]
        flowables += [
            create_paragraph(_("Action {number}").format(number=number), layout.SUBHEADING),
            create_paragraph(action["description"], layout.BODY),
            _build_facts(facts),
            *_build_note(_("Root cause"), action["rootCause"]),
            *_build_photo_grid(record, photos),
        ]
    if not record.hazard["actions"]:
        flowables.append(create_paragraph(_("No action has been recorded."), layout.BODY))
    return flowables
