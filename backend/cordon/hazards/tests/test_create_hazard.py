import json
import re
from datetime import datetime, timedelta

import pytest

from cordon.hazards.models import Hazard, SlaSetting
from cordon.hazards.tests.site import create_client, create_id


def get_due_hours(hazard):
    reported_at = datetime.fromisoformat(hazard["reportedAt"])
    return tuple(
        (datetime.fromisoformat(hazard[name]) - reported_at) / timedelta(hours=1)
        for name in ("ackDueAt", "closeDueAt")
    )


def test_report_starts_as_reported_at_version_1(site):
    hazard = site.report()["hazard"]

    assert (hazard["status"], hazard["version"]) == ("Reported", 1)


def test_report_gets_a_reference_number(site):
    assert re.fullmatch(r"H-\d{6}", site.report()["hazard"]["refNo"])


def test_report_keeps_its_photo_order(site):
    photo_ids = [create_id() for _ in range(5)]

    assert site.report(photoIds=photo_ids)["hazard"]["photoIds"] == photo_ids


@pytest.mark.parametrize(
    ("risk", "expected_hours"), [("High", (2, 24)), ("Medium", (24, 168)), ("Low", (72, 720))]
)
def test_due_times_follow_the_default_sla(site, risk, expected_hours):
    assert get_due_hours(site.report(risk=risk)["hazard"]) == expected_hours


def test_due_times_follow_an_edited_sla(site):
    SlaSetting.objects.create(risk="High", ack_hours=1, close_hours=8, warn_percent=50)

    assert get_due_hours(site.report(risk="High")["hazard"]) == (1, 8)


def test_report_in_a_deactivated_zone_is_accepted(site):
    site.zone.is_active = False
    site.zone.save()

    assert site.report()["status"] == 200


def test_report_of_a_user_moved_to_another_plant_is_accepted(site):
    site.plant.members.remove(site.reporter)

    assert site.report()["status"] == 200


def test_description_is_stored_trimmed_and_otherwise_intact(site):
    text = "=1+1 <b>'ácido'</b> %s \\ रिसाव\nline two"

    assert site.report(description=f"  {text}\n")["hazard"]["description"] == text


@pytest.mark.parametrize(("emoji_count", "expected_status"), [(5, 422), (2000, 200), (2001, 422)])
def test_description_length_counts_code_points(site, emoji_count, expected_status):
    assert site.report(description="🔥" * emoji_count)["status"] == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("description", "Too short   "),
        ("description", "A pasted \0 character"),
        ("description", 12345678901),
        ("photoIds", []),
        ("photoIds", [f"00000000-0000-4000-8000-00000000000{index}" for index in range(6)]),
        ("photoIds", ["00000000-0000-4000-8000-000000000000"] * 2),
        ("zoneId", "00000000-0000-4000-8000-000000000000"),
        ("zoneId", 7),
        ("category", "Other"),
        ("risk", None),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(site, field, value):
    result = site.report(**{field: value})

    assert (result["status"], list(result["error"]["fields"])) == (422, [field])
    assert not Hazard.objects.exists()


@pytest.mark.parametrize("field", ["description", "category"])
def test_lone_surrogate_is_refused(site, field):
    body = json.dumps({"changes": [site.build_report(**{field: "Half an emoji \ud83d"})]})

    response = create_client(site.reporter).post(
        "/sync/push", body, content_type="application/json"
    )

    assert list(response.json()["results"][0]["error"]["fields"]) == [field]


def test_photo_id_of_another_hazard_is_refused(site):
    photo_ids = site.report()["hazard"]["photoIds"]

    assert site.report(photoIds=photo_ids)["error"]["code"] == "duplicate_id"
