from datetime import UTC, datetime

import pytest
import time_machine

from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import ActionFactory
from cordon.hazards.tests.site import Site, create_id, get_hazard, get_notified_users


def test_action_keeps_its_photos_control_type_and_root_cause(site):
    values = {
        "beforePhotoIds": [create_id()],
        "afterPhotoIds": [create_id(), create_id()],
        "controlType": "engineering",
        "rootCause": "Vibration",
    }

    result = site.push(site.assignee, "add_action", site.create_hazard("Acknowledged"), **values)

    assert values.items() <= result["hazard"]["actions"][0].items()


def test_action_needs_an_after_photo(site):
    hazard = site.create_hazard(Status.ACKNOWLEDGED)

    result = site.push(site.assignee, "add_action", hazard, afterPhotoIds=[])

    assert list(result["error"]["fields"]) == ["afterPhotoIds"]


@pytest.mark.django_db
@pytest.mark.parametrize(("time_zone", "expected_status"), [("Asia/Kolkata", 200), ("UTC", 422)])
@time_machine.travel(datetime(2026, 3, 1, 20, tzinfo=UTC))
def test_completion_date_is_checked_in_plant_time(time_zone, expected_status):
    site = Site(time_zone=time_zone)
    hazard = site.create_hazard(Status.ACKNOWLEDGED)

    result = site.push(site.assignee, "add_action", hazard, completedOn="2026-03-02")

    assert result["status"] == expected_status


def test_hazard_keeps_its_most_effective_control_type(site):
    hazard = site.create_hazard(Status.ACKNOWLEDGED, control_type="engineering")

    site.push(site.assignee, "add_action", hazard, controlType="ppe")

    hazard.refresh_from_db()
    assert hazard.control_type == "engineering"


def test_return_refuses_a_short_reason(site):
    result = site.push(site.ehs, "return_hazard", site.create_fixed_hazard(), note="Not fixed")

    assert list(result["error"]["fields"]) == ["note"]


def test_return_is_counted(site):
    result = site.push(site.ehs, "return_hazard", site.create_fixed_hazard())

    assert result["hazard"]["returnCount"] == 1


def test_close_needs_an_uploaded_after_photo(site):
    result = site.push(site.ehs, "close_hazard", site.create_fixed_hazard(uploaded=False))

    assert result["error"]["code"] == "after_photo_uploading"


def test_close_ignores_a_photo_from_before_the_last_return(site):
    hazard = site.create_fixed_hazard()
    hazard.return_count = 1
    hazard.save()
    ActionFactory(hazard=hazard)

    assert site.push(site.ehs, "close_hazard", hazard)["error"]["code"] == "after_photo_uploading"


def test_reporter_cannot_close_their_own_hazard(site):
    result = site.push(site.ehs, "close_hazard", site.create_fixed_hazard(reporter=site.ehs))

    assert (result["status"], result["error"]["code"]) == (403, "own_report")


@pytest.fixture
def outside_admin(db):
    return Site().create_user("ehs", "admin")


def submit_report_of(site, reporter):
    hazard = site.create_fixed_hazard(Status.ACKNOWLEDGED, reporter=reporter)
    site.push(site.assignee, "submit_for_validation", hazard)
    hazard.refresh_from_db()
    return hazard


def test_admins_are_notified_when_the_reporter_is_the_only_ehs(site, outside_admin):
    submit_report_of(site, site.ehs)

    assert get_notified_users("validation_needed") == {outside_admin}


def test_admin_closes_when_the_reporter_is_the_only_ehs(site, outside_admin):
    hazard = submit_report_of(site, site.ehs)

    assert site.push(outside_admin, "close_hazard", hazard)["hazard"]["status"] == "Closed"


def test_admin_has_no_access_when_the_plant_has_another_ehs(site, outside_admin):
    hazard = submit_report_of(site, site.create_user("ehs"))

    assert get_hazard(outside_admin, hazard.id).status_code == 404


def test_first_response_leaves_status_version_and_timers_alone(site):
    hazard = site.create_hazard(risk="High")
    before = (hazard.status, hazard.version, hazard.next_threshold_at)

    site.push(site.assignee, "record_first_response", hazard)

    hazard.refresh_from_db()
    assert hazard.first_responder == site.assignee
    assert (hazard.status, hazard.version, hazard.next_threshold_at) == before


def test_first_response_is_only_for_in_charges_of_the_zone(site):
    hazard = site.create_hazard(risk="High")

    assert site.push(site.ehs, "record_first_response", hazard)["status"] == 403


def test_first_response_needs_high_risk(site):
    assert site.push(site.assignee, "record_first_response", site.create_hazard())["status"] == 422


def test_queued_first_response_survives_a_review_that_lowered_the_risk(site):
    hazard = site.create_hazard(Status.ASSIGNED, risk="Medium", reported_risk="High")

    assert site.push(site.assignee, "record_first_response", hazard)["status"] == 200
