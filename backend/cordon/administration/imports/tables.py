"""Finds the header row of a file and returns the rows below it, keyed by column."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import TypeVar

from cordon.administration.errors import (
    MAX_ROW_COUNT,
    ErrorCode,
    ImportIssue,
    InvalidFileError,
    InvalidValueError,
)
from cordon.administration.imports.sheets import MAX_HEADER_ROW_NUMBER, Cells, Sheet, read_sheets
from cordon.administration.text import compute_keyword_key, remove_invisible_characters

T = TypeVar("T")

FORMULA_ERRORS = frozenset({"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"})
HEADER_ANNOTATION = re.compile(r"\([^()]*\)")  # "Phone (optional)"


@dataclass(frozen=True, eq=False)
class Column:
    title: str
    description: str
    aliases: tuple[str, ...] = ()
    is_required: bool = False


@dataclass
class Row:
    """`number` is the row number that a spreadsheet program displays."""

    number: int
    cells: dict[Column, str]
    issues: list[ImportIssue] = field(default_factory=list)

    def add_issue(self, column: Column | None, code: ErrorCode, value: str = "") -> None:
        self.issues.append(ImportIssue(code, value, self.number, column.title if column else None))

    def parse_cell(self, column: Column, parse: Callable[[str], T]) -> T | None:
        """Return the parsed cell, or None if it is blank or invalid. Records any issue."""
        text = self.cells.get(column)
        if not text:
            if column.is_required:
                self.add_issue(column, ErrorCode.REQUIRED)
            return None
        if text in FORMULA_ERRORS:
            self.add_issue(column, ErrorCode.CELL_ERROR, text)
            return None
        try:
            return parse(text)
        except InvalidValueError as error:
            self.add_issue(column, error.code, error.value)
            return None


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_columns: list[str]


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    row_number: int
    titles: list[str]
    columns_by_index: dict[int, Column]

    def count_columns(self) -> int:
        return len(set(self.columns_by_index.values()))


def read_table(content: bytes, columns: Sequence[Column]) -> Table:
    header = _select_header(read_sheets(content), columns)
    _check_duplicate_columns(header)
    rows = _read_rows(header)
    if not rows:
        raise InvalidFileError(ErrorCode.NO_ROWS)
    ignored_columns = [
        title
        for index, title in enumerate(header.titles)
        if title and index not in header.columns_by_index
    ]
    return Table(rows, ignored_columns)


def _format_cell(cell: object) -> str:
    if cell is None:
        return ""
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    return remove_invisible_characters(str(cell))


def _select_header(sheets: list[Sheet], columns: Sequence[Column]) -> Header:
    headers = [header for sheet in sheets if (header := _find_header(sheet, columns))]
    if not headers:
        required_titles = ", ".join(column.title for column in columns if column.is_required)
        raise InvalidFileError(ErrorCode.MISSING_HEADER, required_titles)
    if len(headers) > 1 and not headers[0].sheet.is_delimited:
        sheet_names = ", ".join(header.sheet.name for header in headers)
        raise InvalidFileError(ErrorCode.AMBIGUOUS_SHEET, sheet_names)
    return max(headers, key=Header.count_columns)


def _find_header(sheet: Sheet, columns: Sequence[Column]) -> Header | None:
    """Return the row that names the most columns: a title such as "Site:" names one too."""
    return max(_list_header_candidates(sheet, columns), key=Header.count_columns, default=None)


def _list_header_candidates(sheet: Sheet, columns: Sequence[Column]) -> Iterator[Header]:
    """Yield each of the first rows that names every required column."""
    columns_by_key = {
        compute_keyword_key(title): column
        for column in columns
        for title in (column.title, *column.aliases)
    }
    required_columns = {column for column in columns if column.is_required}
    first_rows = islice(sheet.read_rows(), MAX_HEADER_ROW_NUMBER)
    try:
        for row_number, cells in enumerate(first_rows, start=1):
            titles = [_format_cell(cell) for cell in cells]
            keys = (compute_keyword_key(HEADER_ANNOTATION.sub("", title)) for title in titles)
            columns_by_index = {
                index: columns_by_key[key]
                for index, key in enumerate(keys)
                if key in columns_by_key
            }
            if required_columns <= set(columns_by_index.values()):
                yield Header(sheet, row_number, titles, columns_by_index)
    except InvalidFileError:
        # Quoted cells are a syntax error under every delimiter but the file's own.
        if not sheet.is_delimited:
            raise


def _check_duplicate_columns(header: Header) -> None:
    titles_by_column: dict[Column, str] = {}
    for index, column in header.columns_by_index.items():
        if column in titles_by_column:
            titles = f"{titles_by_column[column]}, {header.titles[index]}"
            raise InvalidFileError(ErrorCode.DUPLICATE_COLUMN, titles, header.row_number)
        titles_by_column[column] = header.titles[index]


def _read_rows(header: Header) -> list[Row]:
    header_cells = _select_cells(header.titles, header)
    column_count = max(index for index, title in enumerate(header.titles) if title) + 1
    rows: list[Row] = []
    body_rows = islice(header.sheet.read_rows(), header.row_number, None)
    for row_number, cells in enumerate(body_rows, start=header.row_number + 1):
        if not any(cells):
            continue
        row = Row(row_number, _select_cells(cells, header))
        if not any(row.cells.values()) or row.cells == header_cells:
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise InvalidFileError(ErrorCode.TOO_MANY_ROWS)
        if header.sheet.is_delimited:
            # An unquoted delimiter has moved this row's later cells into the wrong columns.
            extra_text = next(filter(None, map(_format_cell, cells[column_count:])), None)
            if extra_text:
                row.add_issue(None, ErrorCode.EXTRA_CELLS, extra_text)
        rows.append(row)
    return rows


def _select_cells(cells: Cells, header: Header) -> dict[Column, str]:
    return {
        column: _format_cell(cells[index])
        for index, column in header.columns_by_index.items()
        if index < len(cells)
    }
