"""The record's page geometry, text styles and building blocks."""

from collections.abc import Sequence
from io import BytesIO
from itertools import zip_longest
from typing import Any

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.platypus import CondPageBreak, Flowable, Image, Table

from cordon.exports.pdf.text import create_paragraph, create_style

PAGE_SIZE = A4
MARGIN = 18 * mm
# SimpleDocTemplate pads its frame by 6 points on each side.
FRAME_PADDING = 6
CONTENT_WIDTH = PAGE_SIZE[0] - 2 * (MARGIN + FRAME_PADDING)
CELL_GAP = 8
PHOTOS_PER_ROW = 3
PHOTO_HEIGHT = 52 * mm

TEXT_COLOR = HexColor("#160F2E")
MUTED_COLOR = HexColor("#5B5675")
ACCENT_COLOR = HexColor("#6D28D9")
RULE_COLOR = HexColor("#E6E8F0")

TITLE = create_style(font_size=24, is_bold=True, textColor=TEXT_COLOR)
EYEBROW = create_style(font_size=10, is_bold=True, textColor=ACCENT_COLOR)
HEADING = create_style(
    font_size=13, is_bold=True, textColor=ACCENT_COLOR, spaceBefore=14, spaceAfter=3
)
LEAD = create_style(font_size=11.5, textColor=TEXT_COLOR, spaceBefore=4, spaceAfter=8)
SUBHEADING = create_style(font_size=10, is_bold=True, textColor=TEXT_COLOR, spaceBefore=6)
BODY = create_style(font_size=9.5, textColor=TEXT_COLOR)
STRONG = create_style(font_size=9.5, is_bold=True, textColor=TEXT_COLOR)
SUCCESS = create_style(font_size=9.5, is_bold=True, textColor=HexColor("#047857"))
DANGER = create_style(font_size=9.5, is_bold=True, textColor=HexColor("#B42318"))
CAPTION = create_style(font_size=8, textColor=MUTED_COLOR)

Cell = Flowable | list[Flowable] | str


def create_heading(text: str, *, content_height: float = 20 * mm) -> list[Flowable]:
    """Start a new page first unless `content_height` fits under the heading."""
    return [CondPageBreak(content_height + 14 * mm), create_paragraph(text, HEADING)]


def create_table(
    rows: Sequence[Sequence[Cell]], width_fractions: Sequence[float], *, has_rules: bool = True
) -> Table:
    style: list[Any] = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (0, 0), (-1, -1), CELL_GAP),
        ("TOPPADDING", (0, 0), (-1, -1), 4),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
    ]
    if has_rules:
        style.append(("LINEBELOW", (0, 0), (-1, -1), 0.5, RULE_COLOR))
    widths = [fraction * CONTENT_WIDTH for fraction in width_fractions]
    # splitInRow: a note can be taller than a page.
    return Table([list(row) for row in rows], colWidths=widths, style=style, splitInRow=1)


def create_grid(cells: Sequence[Cell], *, column_count: int, has_rules: bool) -> Table:
    columns = [cells[index::column_count] for index in range(column_count)]
    rows = list(zip_longest(*columns, fillvalue=""))
    return create_table(rows, [1 / column_count] * column_count, has_rules=has_rules)


def create_fact(label: str, value: str) -> list[Flowable]:
    return [create_paragraph(label, CAPTION), create_paragraph(value, BODY)]


def create_photo(content: bytes) -> Image:
    width = CONTENT_WIDTH / PHOTOS_PER_ROW - CELL_GAP
    return Image(BytesIO(content), width, PHOTO_HEIGHT, kind="proportional", hAlign="LEFT")
