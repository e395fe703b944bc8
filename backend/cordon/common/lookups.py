from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import F, Lookup

from cordon.common.compiled_queries import Parameter


class IdIn(Lookup):
    """`field = ANY(ids)` with one array parameter; `__in` compiles and quotes each id apart."""

    prepare_rhs = False

    def __init__(self, field_name: str, ids: Iterable[UUID] | Parameter) -> None:
        """The value of a `Parameter` is a list."""
        super().__init__(F(field_name), ids if isinstance(ids, Parameter) else tuple(ids))

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        column_sql, parameters = self.process_lhs(compiler, connection)
        ids = self.rhs if isinstance(self.rhs, Parameter) else list(self.rhs)
        return f"{column_sql} = ANY(%s::uuid[])", (*parameters, ids)
