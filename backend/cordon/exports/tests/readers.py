"""Read exports back, as a spreadsheet program or a PDF viewer would."""

import csv
from io import BytesIO, StringIO

from asgiref.sync import async_to_sync
from openpyxl import load_workbook
from pypdf import PdfReader


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def read_csv_rows(response):
    text = b"".join(read_chunks(response)).decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def read_xlsx_cells(response):
    titles, *rows = load_workbook(BytesIO(b"".join(read_chunks(response)))).active.iter_rows()
    return [{title.value: cell for title, cell in zip(titles, row, strict=True)} for row in rows]


def read_pdf_text(response):
    pages = PdfReader(BytesIO(response.content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())
