from collections.abc import Sequence
from typing import TypeVar

from django.db import DEFAULT_DB_ALIAS, connections, models

ModelT = TypeVar("ModelT", bound=models.Model)

UPSERT_BATCH_SIZE = 2_000


def insert_rows(model: type[ModelT], instances: Sequence[ModelT]) -> None:
    """Insert with COPY: for a large import, bulk_create spends seconds quoting values.

    An id that the database generates is not set on `instances`.
    """
    if not instances:
        return
    connection = connections[DEFAULT_DB_ALIAS]
    quote_name = connection.ops.quote_name
    fields = [field for field in model._meta.concrete_fields if field != model._meta.auto_field]
    columns = ", ".join(quote_name(str(field.column)) for field in fields)
    statement = f"COPY {quote_name(model._meta.db_table)} ({columns}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for instance in instances:
            copy.write_row(
                [
                    field.get_db_prep_save(getattr(instance, field.attname), connection)
                    for field in fields
                ]
            )


def update_rows(model: type[ModelT], instances: Sequence[ModelT], field_names: list[str]) -> None:
    """Update existing rows with an upsert, which unlike bulk_update builds no CASE per value."""
    model._default_manager.bulk_create(
        instances,
        batch_size=UPSERT_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=field_names,
    )
