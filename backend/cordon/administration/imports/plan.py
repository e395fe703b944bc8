from collections.abc import Callable
from dataclasses import dataclass

from cordon.accounts.models import User
from cordon.administration.services.audit import RecordChange


@dataclass(frozen=True)
class ImportPlan:
    """What a file would change. `store` writes it and takes the acting admin."""

    changes: list[RecordChange]
    unchanged_count: int
    store: Callable[[User | None], None]
