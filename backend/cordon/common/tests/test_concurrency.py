import pytest
from django.db import connection

from cordon.common.concurrency import run_queries_concurrently
from cordon.locations.models import Plant

pytestmark = pytest.mark.django_db(transaction=True)


def test_caller_holds_no_connection_while_it_waits():
    Plant.objects.count()

    run_queries_concurrently([Plant.objects.count])

    assert connection.connection is None


def test_failed_function_raises_in_the_caller_and_releases_its_connection():
    worker_connections = []

    def fail_after_query():
        Plant.objects.count()
        worker_connections.append(connection.connection)
        raise LookupError

    with pytest.raises(LookupError):
        run_queries_concurrently([fail_after_query])

    assert worker_connections[0].closed
