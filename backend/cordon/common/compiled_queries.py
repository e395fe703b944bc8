"""Querysets that are compiled to SQL once, for the queries that nearly every request runs.

Building and compiling a short queryset takes Django several times as long as running it.
"""

from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import connection, models

ModelT = TypeVar("ModelT", bound=models.Model)


class Parameter(models.Expression):
    """A placeholder in the queryset of a `CompiledQuery`, which gets its value by name."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=models.Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return "%s", [self]


class CompiledQuery(Generic[ModelT]):
    """Values bypass the fields' converters in both directions, so a JSON column arrives as text."""

    def __init__(self, queryset: models.QuerySet[ModelT, Any]) -> None:
        self._queryset = queryset

    @cached_property
    def _statement(self) -> tuple[str, Any]:
        # On first use, because select_for_update compiles only inside a transaction.
        return self._queryset.query.clone().sql_with_params()

    def fetch_rows(self, **arguments: object) -> list[tuple[Any, ...]]:
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_arguments(arguments))
            return list(cursor.fetchall())

    def fetch_values(self, **arguments: object) -> list[Any]:
        """Return the values of a queryset that selects one column."""
        return [value for (value,) in self.fetch_rows(**arguments)]

    def fetch_instances(self, **arguments: object) -> list[ModelT]:
        """Return the instances of a queryset without `values`, `annotate` or `select_related`."""
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_arguments(arguments))
            names = [column.name for column in cursor.description]
            rows = cursor.fetchall()
        return [self._queryset.model.from_db(connection.alias, names, row) for row in rows]

    def _bind_arguments(self, arguments: dict[str, object]) -> tuple[str, list[Any]]:
        sql, parameters = self._statement
        return sql, [
            arguments[parameter.name] if isinstance(parameter, Parameter) else parameter
            for parameter in parameters
        ]
