from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction

ADMIN_LOCK_ID = 6_001


@contextmanager
def lock_administration() -> Iterator[None]:
    """Run a transaction that excludes all other admin writes.

    They are rare, and rules such as unique names and "one admin remains" span several rows.
    """
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [ADMIN_LOCK_ID])
        yield
