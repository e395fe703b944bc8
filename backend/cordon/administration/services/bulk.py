"""Bulk writes through COPY. At 20,000 rows, the ORM's bulk methods spend seconds quoting values."""

from collections.abc import Sequence
from typing import Any

from django.db import DEFAULT_DB_ALIAS, connections, models

STAGING_TABLE = "staged_rows"


def insert_rows(model: type[models.Model], instances: Sequence[models.Model]) -> None:
    """An id that the database generates is not set on `instances`."""
    if instances:
        fields = [field for field in model._meta.concrete_fields if field != model._meta.auto_field]
        _copy_rows(model._meta.db_table, fields, instances)


def update_rows(
    model: type[models.Model], instances: Sequence[models.Model], field_names: list[str]
) -> None:
    """Store `field_names` of existing rows. It must run inside a transaction."""
    if not instances:
        return
    table = model._meta.db_table
    fields = [field for field in model._meta.concrete_fields if field.name in field_names]
    staged_fields = [model._meta.pk, *fields]
    assignments = ", ".join(f'"{field.column}" = staged."{field.column}"' for field in fields)
    with connections[DEFAULT_DB_ALIAS].cursor() as cursor:
        cursor.execute(
            f"CREATE TEMPORARY TABLE {STAGING_TABLE} AS "
            f"SELECT {_format_columns(staged_fields)} FROM {table} WITH NO DATA"
        )
        _copy_rows(STAGING_TABLE, staged_fields, instances)
        cursor.execute(
            f"UPDATE {table} SET {assignments} FROM {STAGING_TABLE} staged "
            f"WHERE {table}.id = staged.id"
        )
        cursor.execute(f"DROP TABLE {STAGING_TABLE}")


def _format_columns(fields: Sequence["models.Field[Any, Any]"]) -> str:
    return ", ".join(f'"{field.column}"' for field in fields)


def _copy_rows(
    table: str, fields: Sequence["models.Field[Any, Any]"], instances: Sequence[models.Model]
) -> None:
    connection = connections[DEFAULT_DB_ALIAS]
    statement = f"COPY {table} ({_format_columns(fields)}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for instance in instances:
            copy.write_row(
                [
                    field.get_db_prep_save(getattr(instance, field.attname), connection)
                    for field in fields
                ]
            )
