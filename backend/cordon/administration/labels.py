"""Draws zone labels as a PDF. Import this module lazily: it loads reportlab and the fonts."""

from collections.abc import Sequence
from io import BytesIO
from itertools import groupby

from django.utils.translation import gettext
from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel
from reportlab.lib import colors
from reportlab.lib.enums import TA_CENTER
from reportlab.lib.pagesizes import A4, LETTER
from reportlab.pdfgen.canvas import Canvas

from cordon.administration.links import build_zone_url
from cordon.exports.pdf.text import RENDER_LOCK, create_paragraph, create_style
from cordon.locations.models import Zone

PAGE_SIZES = {"a4": A4, "letter": LETTER}
PAGE_MARGIN = 24
SHEET_GRID_SIZE = 2

# A label is drawn in these units and then scaled to its cell on the page.
LABEL_WIDTH = 260
LABEL_HEIGHT = 360
LABEL_GAP = 12
LABEL_RADIUS = 12
TEXT_WIDTH = LABEL_WIDTH - 28
BAND_HEIGHT = 50
QR_SIZE = 150
QR_BOTTOM = 72

BRAND_COLOR = colors.HexColor("#6D28D9")
TEXT_COLOR = colors.HexColor("#160F2E")
SECONDARY_TEXT_COLOR = colors.HexColor("#5B5675")


def render_labels(zones: Sequence[Zone], *, paper: str, is_poster: bool) -> bytes:
    """Return a PDF with one label a page if `is_poster`, and otherwise four."""
    page_width, page_height = PAGE_SIZES[paper]
    grid_size = 1 if is_poster else SHEET_GRID_SIZE
    cell_width = (page_width - 2 * PAGE_MARGIN) / grid_size
    cell_height = (page_height - 2 * PAGE_MARGIN) / grid_size
    scale = min(cell_width / (LABEL_WIDTH + LABEL_GAP), cell_height / (LABEL_HEIGHT + LABEL_GAP))

    output = BytesIO()
    with RENDER_LOCK:
        canvas = Canvas(output, pagesize=(page_width, page_height))
        canvas.setTitle(zones[0].name if is_poster else zones[0].plant.name)
        for index, zone in enumerate(zones):
            row_index, column_index = divmod(index % grid_size**2, grid_size)
            if index and row_index == column_index == 0:
                canvas.showPage()
            canvas.saveState()
            canvas.translate(
                PAGE_MARGIN + (column_index + 0.5) * cell_width,
                page_height - PAGE_MARGIN - (row_index + 0.5) * cell_height,
            )
            canvas.scale(scale, scale)
            canvas.translate(-LABEL_WIDTH / 2, -LABEL_HEIGHT / 2)
            _draw_label(canvas, zone)
            canvas.restoreState()
        canvas.save()
    return output.getvalue()


def _draw_label(canvas: Canvas, zone: Zone) -> None:
    _draw_frame(canvas)
    _draw_qr_code(canvas, build_zone_url(zone.qr_token))

    band_bottom = LABEL_HEIGHT - BAND_HEIGHT
    heading = gettext("See a hazard? Report it.")
    _draw_text(canvas, heading, (band_bottom, LABEL_HEIGHT), 19, colors.white, is_bold=True)
    _draw_text(canvas, zone.name, (266, band_bottom - 4), 24, TEXT_COLOR, is_bold=True)
    path = f"{zone.plant.name} · {zone.area.name}"
    _draw_text(canvas, path, (242, 268), 12, SECONDARY_TEXT_COLOR)
    instruction = gettext("Scan with your phone's camera or the Cordon app.")
    _draw_text(canvas, instruction, (30, 56), 10, TEXT_COLOR)
    if zone.plant.emergency_phone:
        emergency = gettext("Emergency: %(phone)s") % {"phone": zone.plant.emergency_phone}
        _draw_text(canvas, emergency, (12, 32), 12, TEXT_COLOR, is_bold=True)


def _draw_frame(canvas: Canvas) -> None:
    outline = canvas.beginPath()
    outline.roundRect(0, 0, LABEL_WIDTH, LABEL_HEIGHT, LABEL_RADIUS)
    canvas.setStrokeColor(BRAND_COLOR)
    canvas.setFillColor(BRAND_COLOR)
    canvas.clipPath(outline, stroke=1)
    canvas.rect(0, LABEL_HEIGHT - BAND_HEIGHT, LABEL_WIDTH, BAND_HEIGHT, stroke=0, fill=1)


def _draw_qr_code(canvas: Canvas, url: str) -> None:
    # Level Q still scans with a quarter of the code dirty or torn.
    code = QRCode(None, QRErrorCorrectLevel.Q)
    code.addData(url)
    code.make()
    module_count = code.getModuleCount()

    # One path: separate rectangles leave hairlines between modules in some viewers.
    path = canvas.beginPath()
    for row_index, modules in enumerate(code.modules):
        column_index = 0
        for is_dark, run in groupby(modules):
            run_length = len(list(run))
            if is_dark:
                path.rect(column_index, module_count - row_index - 1, run_length, 1)
            column_index += run_length

    canvas.saveState()
    canvas.translate((LABEL_WIDTH - QR_SIZE) / 2, QR_BOTTOM)
    canvas.scale(QR_SIZE / module_count, QR_SIZE / module_count)
    canvas.setFillColor(colors.black)
    canvas.drawPath(path, stroke=0, fill=1)
    canvas.restoreState()


def _draw_text(
    canvas: Canvas,
    text: str,
    vertical_range: tuple[float, float],
    max_font_size: int,
    color: colors.Color,
    *,
    is_bold: bool = False,
) -> None:
    """Centre `text` in `vertical_range`, at the largest font size that fits."""
    bottom, top = vertical_range
    for font_size in range(max_font_size, 0, -1):
        style = create_style(
            font_size=font_size, is_bold=is_bold, alignment=TA_CENTER, textColor=color
        )
        paragraph = create_paragraph(text, style)
        _, height = paragraph.wrap(TEXT_WIDTH, top - bottom)
        if height <= top - bottom:
            break
    paragraph.drawOn(canvas, (LABEL_WIDTH - TEXT_WIDTH) / 2, (bottom + top - height) / 2)
