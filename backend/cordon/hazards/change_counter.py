"""Commit-ordered numbering of hazard changes, on which the pull cursor relies."""

import uuid
from collections.abc import Collection

from django.db import connection

from cordon.common.compiled_queries import CompiledQuery
from cordon.hazards.models import ChangeCounter

INCREMENT_COUNTER_SQL = """
    INSERT INTO hazards_changecounter (id, value, epoch) VALUES (1, 1, gen_random_uuid())
    ON CONFLICT (id) DO UPDATE SET value = hazards_changecounter.value + 1
    RETURNING value
"""
# One statement, not two ORM queries: every writer queues on the counter row until this commits.
_MARK_CHANGED_SQL = f"""
    WITH counter AS ({INCREMENT_COUNTER_SQL})
    UPDATE hazards_hazard SET change_sequence = counter.value FROM counter WHERE id = ANY(%s)
"""
_COUNTER_QUERY = CompiledQuery(ChangeCounter.objects.all())


def mark_hazards_changed(hazard_ids: Collection[uuid.UUID]) -> None:
    """Make the next pull resend these hazards.

    Call it as the last step of the transaction, with the hazards' rows already locked.
    """
    if hazard_ids:
        with connection.cursor() as cursor:
            cursor.execute(_MARK_CHANGED_SQL, [list(hazard_ids)])


def get_change_counter() -> ChangeCounter:
    counters = _COUNTER_QUERY.fetch_instances()
    return counters[0] if counters else ChangeCounter.objects.get_or_create(id=1)[0]


def replace_epoch() -> None:
    """Invalidate every pull cursor."""
    ChangeCounter.objects.update(epoch=uuid.uuid4())
