import codecs
import csv
from collections.abc import Iterable, Iterator, Sequence
from io import StringIO
from typing import Any

from cordon.exports.columns import CellType
from cordon.exports.table import HazardTable, get_column_indexes

FORMULA_PREFIXES = "=+-@\t\r"
TEXT_INDEXES = get_column_indexes(CellType.TEXT, CellType.LONG_TEXT)


def generate_csv(table: HazardTable) -> Iterator[bytes]:
    # Without the byte order mark, Excel reads UTF-8 in the computer's legacy encoding.
    yield codecs.BOM_UTF8 + _encode_rows([table.titles])
    for batch in table.read_batches():
        for index in TEXT_INDEXES:
            batch[index] = _escape_formulas(batch[index])
        yield _encode_rows(zip(*batch, strict=True))


def _escape_formulas(texts: Sequence[str | None]) -> list[str | None]:
    return [f"'{text}" if text and text[0] in FORMULA_PREFIXES else text for text in texts]


def _encode_rows(rows: Iterable[Iterable[Any]]) -> bytes:
    buffer = StringIO()
    # All text is quoted, so that a program that splits at semicolons cannot start a formula there.
    csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return buffer.getvalue().encode()
