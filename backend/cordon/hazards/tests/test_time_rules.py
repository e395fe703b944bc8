from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from cordon.hazards.choices import Status, TimerStage
from cordon.hazards.models import Event, Hazard
from cordon.hazards.timers import Timer, compute_next_threshold_at, compute_reached_stage

NOW = datetime(2026, 3, 2, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _freeze_time():
    with time_machine.travel(NOW, tick=False):
        yield


def test_time_over_7_days_ahead_is_refused(site):
    result = site.report(occurred_at=NOW + timedelta(days=7, seconds=1))

    assert (result["status"], result["error"]["code"]) == (422, "time_in_future")


def test_time_up_to_7_days_ahead_is_clamped_to_the_receipt(site):
    site.report(occurred_at=NOW + timedelta(days=7))

    assert Hazard.objects.get().reported_at == NOW


def test_event_keeps_the_raw_device_time(site):
    site.report(occurred_at=NOW + timedelta(days=6))

    assert Event.objects.values_list("at", "device_at").get() == (NOW, NOW + timedelta(days=6))


def test_time_before_2000_is_refused(site):
    result = site.report(occurred_at=datetime(1, 1, 1, tzinfo=UTC))

    assert list(result["error"]["fields"]) == ["occurredAt"]


def test_late_report_keeps_its_due_times(site):
    site.report(risk="High", occurred_at=NOW - timedelta(days=3))

    assert Hazard.objects.get().ack_due_at == NOW - timedelta(days=3) + timedelta(hours=2)


@pytest.mark.parametrize(("device_hours_ago", "expected_hours_ago"), [(2, 2), (9, 5)])
def test_acknowledgement_uses_device_time_but_never_precedes_the_report(
    site, device_hours_ago, expected_hours_ago
):
    hazard = site.create_hazard(Status.ASSIGNED, reported_at=NOW - timedelta(hours=5))

    occurred_at = NOW - timedelta(hours=device_hours_ago)
    site.push(site.assignee, "acknowledge_hazard", hazard, occurred_at=occurred_at)

    assert Hazard.objects.get().acknowledged_at == NOW - timedelta(hours=expected_hours_ago)


def test_closure_cannot_be_backdated(site):
    hazard = site.create_fixed_hazard(reported_at=NOW - timedelta(days=9))

    site.push(site.ehs, "close_hazard", hazard, occurred_at=NOW - timedelta(days=8))

    assert Hazard.objects.get().closed_at == NOW


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_stage"),
    [
        (89, TimerStage.NONE),
        (90, TimerStage.WARNED),
        (120, TimerStage.LEVEL_1),
        (179, TimerStage.LEVEL_1),
        (180, TimerStage.LEVEL_2),
    ],
)
def test_stages_of_a_high_acknowledge_timer(site, elapsed_minutes, expected_stage):
    hazard = site.create_hazard(risk="High")

    stage = compute_reached_stage(hazard, Timer.ACK, NOW + timedelta(minutes=elapsed_minutes))

    assert stage == expected_stage


def test_next_threshold_skips_notified_stages(site):
    hazard = site.create_hazard(risk="High", ack_stage=TimerStage.LEVEL_1)

    assert compute_next_threshold_at(hazard) == NOW + timedelta(hours=3)


def test_acknowledgement_leaves_only_the_close_timer(site):
    site.push(site.assignee, "acknowledge_hazard", site.create_hazard("Assigned", risk="High"))

    assert Hazard.objects.get().next_threshold_at == NOW + timedelta(hours=18)


def test_closure_stops_the_timers(site):
    site.push(site.ehs, "close_hazard", site.create_fixed_hazard())

    assert Hazard.objects.get().next_threshold_at is None
