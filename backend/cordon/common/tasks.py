from typing import Any

from celery import Task
from django.db import DatabaseError

from cordon.common.logs import format_traceback


class RedactingTask(Task):  # type: ignore[type-arg]
    """Celery logs a failed task's exception message, and a database error quotes the whole row."""

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        try:
            return super().__call__(*args, **kwargs)
        except DatabaseError as error:
            raise DatabaseError(format_traceback(error)) from None
