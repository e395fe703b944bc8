import pytest

from cordon.escalations.services import run_sla_job

pytestmark = pytest.mark.django_db


def test_health_needs_no_sign_in_and_reports_a_job_that_never_ran(api_client):
    body = api_client.get("/health").json()

    assert body == {"status": "ok", "lastSlaRunAt": None, "slaJobStalled": True}


def test_health_reports_the_last_sla_run(api_client, time_machine):
    time_machine.move_to("2026-03-02T12:00:00Z", tick=False)
    run_sla_job()

    body = api_client.get("/health").json()

    assert (body["lastSlaRunAt"], body["slaJobStalled"]) == ("2026-03-02T12:00:00Z", False)
