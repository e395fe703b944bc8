from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import F, Lookup


class IdIn(Lookup):
    """`field = ANY(ids)` with one array parameter; `__in` compiles and quotes each id apart."""

    prepare_rhs = False

    def __init__(self, field_name: str, ids: Iterable[UUID]) -> None:
        super().__init__(F(field_name), tuple(ids))

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        column_sql, parameters = self.process_lhs(compiler, connection)
        return f"{column_sql} = ANY(%s::uuid[])", (*parameters, list(self.rhs))
