from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from django.db import connection, transaction

from cordon.hazards.models import Hazard
from cordon.hazards.services.locking import lock_hazards, lock_zones
from cordon.hazards.tests.factories import HazardFactory
from cordon_dev.deployment.waiting import wait_until

COUNT_BLOCKED_SQL = """
    SELECT count(*) FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
"""


def count_blocked_transactions():
    with connection.cursor() as cursor:
        cursor.execute(COUNT_BLOCKED_SQL)
        return cursor.fetchone()[0]


@pytest.mark.django_db(transaction=True)
def test_rename_does_not_deadlock_with_a_review(client, zone):
    neighbor, reviewed = (HazardFactory(id=UUID(int=number), zone=zone) for number in (1, 2))

    def rename_plant():
        try:
            return client.patch(f"/admin/plants/{zone.plant_id}", {"name": "Hillcrest"})
        finally:
            connection.close()

    # A review locks the zone, then its hazard, then a neighbor whose recurring flag changes.
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        lock_zones([zone.id])
        lock_hazards(Hazard.objects.filter(id=reviewed.id))
        rename = executor.submit(rename_plant)
        wait_until(count_blocked_transactions, "the rename to wait for a lock")
        lock_hazards(Hazard.objects.filter(id=neighbor.id))

    assert rename.result().status_code == 200
