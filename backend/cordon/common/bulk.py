from collections.abc import Sequence
from typing import Any

import orjson
from django.db import connection, models


def copy_rows(model: type[models.Model], rows: Sequence[dict[str, Any]]) -> None:
    """Insert rows with COPY, for paths where bulk_create's cost per field is the bottleneck.

    Every row has the same keys, which are column names. Only database defaults apply, and the
    value of a JSON column must come from encode_json.
    """
    if not rows:
        return
    table = connection.ops.quote_name(model._meta.db_table)
    columns = ", ".join(map(connection.ops.quote_name, rows[0]))
    with (
        connection.cursor() as cursor,
        connection.wrap_database_errors,
        cursor.copy(f"COPY {table} ({columns}) FROM STDIN") as copy,
    ):
        for row in rows:
            copy.write_row(tuple(row.values()))


def encode_json(value: object) -> str:
    return orjson.dumps(value).decode()
