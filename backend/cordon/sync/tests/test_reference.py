import pytest

from cordon.hazards.choices import Status
from cordon.hazards.tests.site import Site, create_client


def get_reference(user):
    return create_client(user).get("/reference").json()


def get_summaries(user):
    return create_client(user).get("/sync/open-summaries").json()["summaries"]


def test_locations_are_those_of_the_users_plants(site):
    Site()

    reference = get_reference(site.reporter)

    assert [[row["id"] for row in reference[name]] for name in ("plants", "areas", "zones")] == [
        [str(site.plant.id)],
        [str(site.zone.area_id)],
        [str(site.zone.id)],
    ]


def test_plant_has_the_utc_offset_of_its_time_zone(site):
    site.plant.time_zone = "Asia/Kolkata"
    site.plant.save()

    assert get_reference(site.reporter)["plants"][0]["utcOffsetMinutes"] == 330


def test_zone_lists_its_in_charges(site):
    assert get_reference(site.reporter)["zones"][0]["inChargeUserIds"] == [str(site.assignee.id)]


def test_users_are_the_caller_and_the_staff_of_their_plants(site):
    Site()
    site.create_user("reporter")

    ids = {user["id"] for user in get_reference(site.reporter)["users"]}

    expected_users = (site.reporter, site.assignee, site.other_assignee, site.ehs)
    assert ids == {str(user.id) for user in expected_users}


def test_non_admin_gets_no_email_and_only_the_phones_of_in_charges(site):
    site.create_user("hod", phone="+1 555 0100")
    site.zone.in_charges.add(site.create_user("assignee", phone="+1 555 0101"))

    users = get_reference(site.ehs)["users"]

    assert {user[name] for user in users for name in ("email", "phone")} == {None, "+1 555 0101"}


def test_admin_gets_email_addresses(site):
    users = get_reference(site.create_user("ehs", "admin"))["users"]

    assert site.ehs.email in {user["email"] for user in users}


@pytest.mark.parametrize("path", ["/reference", "/sync/open-summaries"])
def test_unchanged_list_answers_304(site, path):
    client = create_client(site.reporter)
    etag = client.get(path, HTTP_ACCEPT_ENCODING="gzip")["ETag"]

    assert client.get(path, HTTP_IF_NONE_MATCH=etag).status_code == 304


def test_changed_reference_is_sent_compressed(site):
    client = create_client(site.reporter)
    etag = client.get("/reference")["ETag"]
    site.zone.name = "Renamed"
    site.zone.save()

    response = client.get("/reference", HTTP_IF_NONE_MATCH=etag, HTTP_ACCEPT_ENCODING="gzip")

    assert (response.status_code, response["Content-Encoding"]) == (200, "gzip")


def test_summary_has_an_excerpt_and_no_names(site):
    hazard = site.create_hazard(description="x" * 200)
    worker = site.create_user("reporter")
    site.push(worker, "confirm_hazard", hazard)

    assert get_summaries(worker) == [
        {
            "id": str(hazard.id),
            "zoneId": str(site.zone.id),
            "category": "Safety",
            "risk": "Medium",
            "status": "Reported",
            "excerpt": "x" * 80,
            "confirmedByMe": True,
        }
    ]


def test_summaries_leave_out_health_confidential_finished_and_other_plants(site):
    site.create_hazard(category="Health")
    site.create_hazard(confidential=True)
    site.create_hazard(Status.CLOSED)
    Site().create_hazard()

    assert get_summaries(site.ehs) == []
