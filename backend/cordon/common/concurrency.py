from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from django.db import connection

T = TypeVar("T")

# Shared by all callers, so that together they leave the rest of the connection pool to reports.
MAX_CONNECTION_COUNT = 4
_executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT, thread_name_prefix="query")


def run_queries_concurrently(functions: Sequence[Callable[[], T]]) -> list[T]:
    """Call `functions`, each on its own connection, and return their results in order."""
    if connection.in_atomic_block:
        # Another connection would not see the rows of the caller's transaction.
        return [function() for function in functions]
    # Callers that held a connection while they waited for more could exhaust the pool.
    connection.close()
    return list(_executor.map(_call_and_release_connection, functions))


def _call_and_release_connection(function: Callable[[], T]) -> T:
    try:
        return function()
    finally:
        connection.close()
