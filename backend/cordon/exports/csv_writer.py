import codecs
import csv
from collections.abc import Iterator
from io import StringIO

from cordon.exports.columns import CellType
from cordon.exports.table import HazardTable, Row, get_column_indexes

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
TEXT_INDEXES = get_column_indexes(CellType.TEXT, CellType.LONG_TEXT)


def generate_csv(table: HazardTable) -> Iterator[bytes]:
    # Without the byte order mark, Excel reads UTF-8 in the computer's legacy encoding.
    yield codecs.BOM_UTF8 + _encode_rows([table.titles])
    for rows in table.read_batches():
        for row in rows:
            _escape_formulas(row)
        yield _encode_rows(rows)


def _escape_formulas(row: Row) -> None:
    for index in TEXT_INDEXES:
        if row[index] and row[index].startswith(FORMULA_PREFIXES):
            row[index] = f"'{row[index]}"


def _encode_rows(rows: list[Row]) -> bytes:
    buffer = StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return buffer.getvalue().encode()
