from datetime import timedelta

import pytest
from django.utils import timezone

from cordon.hazards.choices import Status, TimerStage
from cordon.hazards.models import SlaSetting
from cordon.hazards.services.reassignment import reassign_hazards
from cordon.hazards.tests.site import Site, get_notified_users
from cordon.hazards.workflow import suggest_risk
from cordon.locations.tests.factories import ZoneFactory


def test_review_records_old_and_new_values(site):
    result = site.push(site.ehs, "review_hazard", site.create_hazard(), risk="High")

    assert [(event["type"], event["changes"]) for event in result["hazard"]["events"]] == [
        ("reviewed", [{"field": "risk", "oldValue": "Medium", "newValue": "High"}]),
        ("assigned", [{"field": "assignee", "oldValue": None, "newValue": site.assignee.name}]),
    ]


def test_risk_change_recomputes_due_times_from_the_report(site):
    hazard = site.create_hazard(reported_at=timezone.now() - timedelta(hours=5))

    site.push(site.ehs, "review_hazard", hazard, risk="High")

    hazard.refresh_from_db()
    assert hazard.ack_due_at == hazard.reported_at + timedelta(hours=2)
    assert hazard.close_due_at == hazard.reported_at + timedelta(hours=24)


def test_unchanged_risk_keeps_the_sla_in_force_at_receipt(site):
    hazard = site.create_hazard()
    SlaSetting.objects.create(risk="Medium", ack_hours=1, close_hours=2, warn_percent=50)

    site.push(site.ehs, "review_hazard", hazard)

    hazard.refresh_from_db()
    assert hazard.close_hours == 168


def test_lowered_risk_lets_future_thresholds_fire_again(site):
    reported_at = timezone.now() - timedelta(hours=4)
    hazard = site.create_hazard(risk="High", reported_at=reported_at, ack_stage=TimerStage.LEVEL_2)

    site.push(site.ehs, "review_hazard", hazard, risk="Medium", riskNote="Already fenced off")

    hazard.refresh_from_db()
    assert hazard.next_threshold_at == reported_at + timedelta(hours=18)


def test_lowering_the_risk_needs_a_note(site):
    result = site.push(site.ehs, "review_hazard", site.create_hazard(), risk="Low", riskNote=" ")

    assert list(result["error"]["fields"]) == ["riskNote"]


def test_review_moves_the_hazard_to_another_zone(site):
    zone = ZoneFactory(plant=site.plant)

    result = site.push(site.ehs, "review_hazard", site.create_hazard(), zoneId=str(zone.id))

    assert result["hazard"]["zoneId"] == str(zone.id)
    assert result["hazard"]["areaId"] == str(zone.area_id)


def test_review_refuses_a_zone_of_another_plant(site):
    zone_id = str(ZoneFactory().id)

    result = site.push(site.ehs, "review_hazard", site.create_hazard(), zoneId=zone_id)

    assert list(result["error"]["fields"]) == ["zoneId"]


@pytest.mark.parametrize(
    "create_assignee",
    [
        lambda site: site.create_user("assignee", is_active=False),
        lambda site: site.create_user("reporter"),
        lambda site: Site().assignee,
    ],
    ids=["inactive", "without the role", "of another plant"],
)
def test_review_refuses_an_ineligible_assignee(site, create_assignee):
    assignee_id = str(create_assignee(site).id)

    result = site.push(site.ehs, "review_hazard", site.create_hazard(), assigneeId=assignee_id)

    assert list(result["error"]["fields"]) == ["assigneeId"]


def test_review_stores_likelihood_and_severity(site):
    result = site.push(site.ehs, "review_hazard", site.create_hazard(), likelihood=2, severity=4)

    assert (result["hazard"]["likelihood"], result["hazard"]["severity"]) == (2, 4)


def test_likelihood_needs_severity(site):
    result = site.push(site.ehs, "review_hazard", site.create_hazard(), likelihood=2)

    assert list(result["error"]["fields"]) == ["severity"]


@pytest.mark.parametrize(
    ("likelihood", "severity", "expected_risk"),
    [
        (2, 3, "Low"),
        (5, 1, "Low"),
        (1, 5, "Medium"),
        (2, 4, "Medium"),
        (3, 4, "Medium"),
        (3, 5, "High"),
    ],
)
def test_risk_matrix(likelihood, severity, expected_risk):
    assert suggest_risk(likelihood, severity) == expected_risk


def test_reject_needs_a_note(site):
    result = site.push(site.ehs, "reject_hazard", site.create_hazard(), note="")

    assert list(result["error"]["fields"]) == ["note"]


def test_reassignment_keeps_due_times_and_actions(site):
    hazard = site.create_fixed_hazard(Status.ACKNOWLEDGED)
    close_due_at = hazard.close_due_at

    site.push(site.ehs, "assign_hazard", hazard)

    hazard.refresh_from_db()
    assert hazard.assignee == site.other_assignee
    assert (hazard.close_due_at, hazard.actions.count()) == (close_due_at, 1)


def test_offline_work_of_a_replaced_assignee_ends_in_a_conflict(site):
    hazard = site.create_hazard(Status.ASSIGNED, zone=ZoneFactory(plant=site.plant))
    site.push(site.ehs, "assign_hazard", hazard)

    assert site.push(site.assignee, "acknowledge_hazard", hazard)["status"] == 409


def test_bulk_reassignment_changes_only_open_hazards(site):
    hazards = [site.create_hazard(status) for status in (Status.PENDING_VALIDATION, Status.CLOSED)]

    reassign_hazards(
        assignee_ids_by_hazard_id={hazard.id: site.other_assignee.id for hazard in hazards},
        actor=Site().create_user("ehs", "admin"),
    )

    for hazard in hazards:
        hazard.refresh_from_db()
    assert [(hazard.assignee, hazard.version) for hazard in hazards] == [
        (site.other_assignee, 2),
        (site.assignee, 1),
    ]


def test_bulk_reassignment_notifies_the_new_assignee(site):
    hazard = site.create_hazard(Status.ASSIGNED)

    reassign_hazards(assignee_ids_by_hazard_id={hazard.id: site.other_assignee.id}, actor=site.ehs)

    assert get_notified_users("assigned") == {site.other_assignee}
