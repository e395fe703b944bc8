from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from xlsxwriter import Workbook

from cordon.exports.columns import COLUMNS, CellType
from cordon.exports.table import HazardTable, get_column_indexes

CHUNK_SIZE = 256 * 1024
COLUMN_WIDTHS = {
    CellType.TEXT: 22,
    CellType.LONG_TEXT: 50,
    CellType.LABEL: 19,
    CellType.REF_NO: 14,
    CellType.NUMBER: 16,
    CellType.TIME: 19,
}
HEADER_HEIGHT = 32
HEADER_FORMAT = {
    "bold": True,
    "font_color": "#FFFFFF",
    "bg_color": "#4A337A",
    "valign": "vcenter",
    "text_wrap": True,
}


def generate_xlsx(table: HazardTable, *, sheet_name: str) -> Iterator[bytes]:
    """Yield a workbook. Its rows go through a temporary file, so memory stays flat."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "export.xlsx"
        with Workbook(path, {"constant_memory": True, "tmpdir": directory}) as workbook:
            _write_sheet(workbook, table, sheet_name)
        with path.open("rb") as file:
            while chunk := file.read(CHUNK_SIZE):
                yield chunk


def _read_rows(table: HazardTable) -> Iterator[tuple[Any, ...]]:
    for batch in table.read_batches():
        for index in get_column_indexes(CellType.TIME):
            batch[index] = [text and datetime.fromisoformat(text) for text in batch[index]]
        yield from zip(*batch, strict=True)


def _write_sheet(workbook: Workbook, table: HazardTable, sheet_name: str) -> None:
    sheet = workbook.add_worksheet(sheet_name)
    text_format = workbook.add_format({"valign": "top", "align": "left", "text_wrap": True})
    time_format = workbook.add_format(
        {"valign": "top", "align": "left", "num_format": "yyyy-mm-dd hh:mm"}
    )
    # Each cell is written by its type: `write` would turn text into formulas and links.
    writers = {
        CellType.NUMBER: (sheet.write_number, text_format),
        CellType.TIME: (sheet.write_datetime, time_format),
    }
    column_writers = [
        writers.get(column.cell_type, (sheet.write_string, text_format)) for column in COLUMNS
    ]

    for index, column in enumerate(COLUMNS):
        sheet.set_column(index, index, COLUMN_WIDTHS[column.cell_type])
    sheet.freeze_panes(1, 1)
    sheet.set_landscape()
    sheet.repeat_rows(0)
    sheet.set_row(0, HEADER_HEIGHT)
    sheet.write_row(0, 0, table.titles, workbook.add_format(HEADER_FORMAT))

    row_index = 0
    for row_index, row in enumerate(_read_rows(table), start=1):
        for column_index, value in enumerate(row):
            if value is not None:
                write_cell, cell_format = column_writers[column_index]
                write_cell(row_index, column_index, value, cell_format)
    sheet.autofilter(0, 0, row_index, len(COLUMNS) - 1)
