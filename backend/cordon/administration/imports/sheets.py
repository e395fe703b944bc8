"""Turns the bytes of a CSV or XLSX file into rows of cells."""

import csv
import io
import zipfile
import zlib
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any
from xml.etree.ElementTree import ParseError

from cordon.administration.errors import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    ErrorCode,
    InvalidFileError,
)

CSV_DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"  # XLS, or an XLSX with a password
MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024
MAX_COLUMN_COUNT = 256
MAX_HEADER_ROW_NUMBER = 50
# openpyxl has no common base class for what a damaged workbook raises.
WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    ParseError,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    TypeError,
    ValueError,
)

Cells = Sequence[object]


@dataclass(frozen=True)
class Sheet:
    """A worksheet, or a CSV file as split by one delimiter."""

    name: str
    # Each call starts a lazy iteration at the first row.
    read_rows: Callable[[], Iterator[Cells]]
    is_delimited: bool


def read_sheets(content: bytes) -> list[Sheet]:
    if len(content) > MAX_FILE_BYTES:
        raise InvalidFileError(ErrorCode.FILE_TOO_LARGE)
    if content.startswith(OLE_SIGNATURE):
        raise InvalidFileError(ErrorCode.UNREADABLE_WORKBOOK)
    if content.startswith(ZIP_SIGNATURE):
        return _read_worksheets(content)
    text = _decode_text(content)
    return [
        Sheet(delimiter, partial(_read_csv_rows, text, delimiter), is_delimited=True)
        for delimiter in CSV_DELIMITERS
    ]


def _decode_text(content: bytes) -> str:
    # UTF-16 without a byte-order mark is valid UTF-8, but has NUL bytes.
    if b"\x00" in content:
        raise InvalidFileError(ErrorCode.NOT_UTF8)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidFileError(ErrorCode.NOT_UTF8) from error


def _read_csv_rows(text: str, delimiter: str) -> Iterator[Cells]:
    # strict=True: otherwise an unclosed quote silently merges all later rows into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_count = 0
    try:
        for cells in reader:
            row_count += 1
            yield cells
    except csv.Error as error:
        raise InvalidFileError(ErrorCode.UNBALANCED_QUOTES, row=row_count + 1) from error


def _read_worksheets(content: bytes) -> list[Sheet]:
    from openpyxl import load_workbook  # Imported lazily to keep server processes small.

    try:
        _check_workbook_size(content)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    except WORKBOOK_ERRORS as error:
        raise InvalidFileError(ErrorCode.UNREADABLE_WORKBOOK) from error

    return [
        Sheet(worksheet.title, partial(_read_worksheet_rows, worksheet), is_delimited=False)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _read_worksheet_rows(worksheet: Any) -> Iterator[Cells]:
    worksheet.reset_dimensions()  # Some writers store a range smaller than the data.
    try:
        yield from worksheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
    except WORKBOOK_ERRORS as error:
        raise InvalidFileError(ErrorCode.UNREADABLE_WORKBOOK) from error


def _check_workbook_size(content: bytes) -> None:
    """Apply the limits before parsing, which takes seconds for a workbook at the limit."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise InvalidFileError(ErrorCode.FILE_TOO_LARGE)
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                rows = archive.read(name).split(b"</row>")
                filled_row_count = sum(b"</v>" in row or b"</is>" in row for row in rows)
                if filled_row_count > MAX_ROW_COUNT + MAX_HEADER_ROW_NUMBER:
                    raise InvalidFileError(ErrorCode.TOO_MANY_ROWS)
