"""Fonts and paragraphs for PDFs. Import this module lazily: it loads reportlab and two fonts."""

import re
import threading
from io import BytesIO
from typing import Any
from xml.sax.saxutils import escape

import pymupdf_fonts
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

# FiraGO has Latin and Devanagari in one face, so mixed text needs no font fallback.
REGULAR_FONT = "FiraGO"
BOLD_FONT = "FiraGO-Bold"
pdfmetrics.registerFont(TTFont(REGULAR_FONT, BytesIO(pymupdf_fonts.myfont("figo"))))
pdfmetrics.registerFont(TTFont(BOLD_FONT, BytesIO(pymupdf_fonts.myfont("figbo"))))

# Hold it while building a document: shaping and subsetting mutate the shared font objects.
RENDER_LOCK = threading.Lock()

LINE_HEIGHT_RATIO = 1.4
# Layout time grows with the square of a paragraph's page count, and it holds RENDER_LOCK.
MAX_LINE_BREAK_COUNT = 100

# reportlab shapes a word in the script of its first letter, so "pump-किनारे" must become two words.
LATIN_BEFORE_DEVANAGARI = re.compile(r"([A-Za-zÀ-ɏ][!-@]*)(?=[\u0900-\u097f])")


def create_style(*, font_size: float, is_bold: bool = False, **options: Any) -> ParagraphStyle:
    """Return a style with HarfBuzz shaping. `options` are ParagraphStyle attributes."""
    return ParagraphStyle(
        name="text",
        fontName=BOLD_FONT if is_bold else REGULAR_FONT,
        fontSize=font_size,
        leading=font_size * LINE_HEIGHT_RATIO,
        shaping=True,
        **options,
    )


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Return `text` as a paragraph, with markup escaped. Excess line breaks become spaces."""
    lines = LATIN_BEFORE_DEVANAGARI.sub(r"\1 ", text).splitlines()
    markup = escape("\n".join(lines)).replace("\n", "<br/>", MAX_LINE_BREAK_COUNT)
    return Paragraph(markup, style)
