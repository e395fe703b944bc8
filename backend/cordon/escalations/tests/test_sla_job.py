from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from cordon.accounts.tests.factories import UserFactory
from cordon.escalations import services
from cordon.escalations.selectors import get_last_sla_run_time, is_sla_job_stalled
from cordon.hazards.choices import Risk, Status
from cordon.hazards.timers import apply_sla_setting, get_default_sla_setting
from cordon.notifications.models import Notification
from cordon.notifications.texts import render_text


def list_notifications(user):
    return [(row.type, row.params["timer"]) for row in user.notifications.order_by("id")]


def test_acceptance_check_9_escalation(site, create_hazard, run_job_after):
    hazard = create_hazard()

    run_job_after(hours=2)
    hazard.refresh_from_db()
    assert hazard.escalation_level == 1
    assert list_notifications(site.hod) == [("escalated_level_1", "ack")]
    assert list_notifications(site.management) == []

    run_job_after(hours=3)
    hazard.refresh_from_db()
    assert hazard.escalation_level == 2
    assert list_notifications(site.management) == [("escalated_level_2", "ack")]


@pytest.mark.parametrize(("minutes", "expected"), [(89, []), (90, [("sla_warning", "ack")])])
def test_warning_fires_at_warn_percent(site, create_hazard, run_job_after, minutes, expected):
    create_hazard()

    run_job_after(minutes=minutes)

    assert list_notifications(site.assignee) == expected


def test_each_threshold_of_both_timers_fires_once(create_hazard, run_job_after):
    hazard = create_hazard()

    for hours in (1.5, 1.6, 2, 2.1, 3, 3.1, 18, 19, 24, 25, 36, 99):
        run_job_after(hours=hours)

    assert [[change["newValue"] for change in event.changes] for event in hazard.events.all()] == [
        *(["ack"], ["ack", "1"], ["ack", "2"]),
        *(["close"], ["close", "1"], ["close", "2"]),
    ]


def test_downtime_skips_stale_warnings_and_notifies_each_level(site, create_hazard, run_job_after):
    create_hazard()

    run_job_after(days=1)

    assert list_notifications(site.assignee) == [
        ("escalated_level_1", "ack"),
        ("escalated_level_1", "close"),
    ]
    assert list_notifications(site.management) == [("escalated_level_2", "ack")]


def test_close_timer_does_not_lower_escalation_level(create_hazard, run_job_after):
    hazard = create_hazard()

    run_job_after(hours=3)
    run_job_after(hours=24)

    hazard.refresh_from_db()
    assert hazard.escalation_level == 2


@pytest.mark.parametrize(
    "status", [Status.ACKNOWLEDGED, Status.PENDING_VALIDATION, Status.RETURNED]
)
def test_only_close_timer_runs_after_acknowledgement(site, create_hazard, run_job_after, status):
    create_hazard(status=status)

    run_job_after(hours=24)

    assert list_notifications(site.hod) == [("escalated_level_1", "close")]


@pytest.mark.parametrize("status", [Status.CLOSED, Status.INVALID])
def test_final_hazard_has_no_timer(create_hazard, run_job_after, status):
    create_hazard(status=status)

    assert run_job_after(days=30) == 0


def test_threshold_fires_again_after_risk_is_lowered(site, create_hazard, run_job_after):
    hazard = create_hazard()
    run_job_after(hours=2)
    hazard.refresh_from_db()
    apply_sla_setting(hazard, get_default_sla_setting(Risk.MEDIUM), timezone.now())
    hazard.save()

    run_job_after(hours=24)

    assert list_notifications(site.hod) == [("escalated_level_1", "ack")] * 2


def test_escalation_is_pulled_without_a_new_version(create_hazard, run_job_after):
    hazard = create_hazard()

    run_job_after(hours=2)

    hazard.refresh_from_db()
    assert hazard.change_sequence > 0
    assert hazard.version == 1


@pytest.mark.parametrize(("hours", "is_emailed"), [(1.5, False), (2, True), (3, True)])
def test_only_escalations_are_emailed(create_hazard, run_job_after, hours, is_emailed):
    create_hazard()

    run_job_after(hours=hours)

    assert {row.email_due_at is not None for row in Notification.objects.all()} == {is_emailed}


def test_escalation_mentions_first_responder(site, create_hazard, run_job_after):
    create_hazard(first_responder=UserFactory(name="Luis Ortega"))

    run_job_after(hours=2)

    text = render_text(site.hod.notifications.get(), "en")
    assert text.body.endswith("was not acknowledged in time. First response by Luis Ortega.")


def test_query_count_does_not_grow_with_hazards(create_hazard, run_job_after):
    run_job_after(hours=0)
    query_counts = []
    for hazard_count in (1, 10):
        for _ in range(hazard_count):
            create_hazard(first_responder=UserFactory())
        with CaptureQueriesContext(connection) as queries:
            run_job_after(hours=2)
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


@pytest.mark.django_db(transaction=True)
def test_two_workers_notify_once(site, create_hazard, time_machine, monkeypatch):
    monkeypatch.setattr(services, "BATCH_SIZE", 2)
    hazards = [create_hazard() for _ in range(20)]
    time_machine.move_to(hazards[0].ack_due_at)

    def run_worker(_):
        try:
            services.run_sla_job()
        finally:
            connection.close()

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(run_worker, range(2)))

    notified_ids = site.hod.notifications.values_list("hazard_id", flat=True)
    assert sorted(notified_ids) == sorted(hazard.id for hazard in hazards)


def test_finished_run_is_recorded(db, run_job_after):
    run_job_after(hours=1)

    assert get_last_sla_run_time() == timezone.now()


@pytest.mark.parametrize(("minutes", "expected"), [(15, False), (16, True)])
def test_job_is_stalled_after_three_missed_runs(db, run_job_after, time_machine, minutes, expected):
    run_job_after(hours=0)

    time_machine.shift(timedelta(minutes=minutes))

    assert is_sla_job_stalled() is expected
