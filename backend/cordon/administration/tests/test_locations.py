import json

import pytest

from cordon.accounts.tests.factories import UserFactory
from cordon.administration.tests.helpers import get_error_code
from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import HazardFactory
from cordon.locations.models import Plant, Zone

PLANT_INPUT = {
    "name": "Hillcrest",
    "type": "farm",
    "timeZone": "Asia/Kolkata",
    "emergencyPhone": "112",
    "active": True,
}


def test_create_plant_returns_its_values(client):
    response = client.post("/admin/plants", PLANT_INPUT)

    assert response.status_code == 201
    assert response.json().items() >= PLANT_INPUT.items()


def test_create_plant_adds_admin_as_member(client, admin):
    client.post("/admin/plants", PLANT_INPUT)

    assert [plant.name for plant in admin.plants.all()] == ["Hillcrest"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " \u200b"),
        ("name", "x" * 121),
        ("name", "a\ud800"),
        ("type", "mine"),
        ("timeZone", "IST"),
        ("emergencyPhone", "ask at the gate"),
    ],
    ids=ascii,
)
def test_create_plant_names_invalid_field(client, field, value):
    body = json.dumps({**PLANT_INPUT, field: value})

    response = client.post("/admin/plants", body, content_type="application/json")

    assert list(response.json()["error"]["fields"]) == [field]


def test_plant_name_is_unique_regardless_of_case_and_spacing(client, plant):
    response = client.post("/admin/plants", {**PLANT_INPUT, "name": " RIVERSIDE "})

    assert get_error_code(response) == "name_taken"


def test_update_plant_leaves_omitted_fields(client, plant):
    response = client.patch(f"/admin/plants/{plant.id}", {"active": False})

    assert response.json().items() >= {"name": "Riverside", "active": False}.items()


def test_get_plant_nests_areas_and_zones(client, zone):
    [area] = client.get(f"/admin/plants/{zone.plant_id}").json()["areas"]

    assert (area["name"], area["zones"][0]["name"]) == ("Warehouse", "Dock")


def test_create_area_adds_it_to_plant(client, plant):
    client.post("/admin/areas", {"plantId": plant.id, "name": "Yard", "active": True})

    assert plant.areas.get().name == "Yard"


def test_create_zone_sets_in_charges(client, zone, create_member):
    assignee = create_member("assignee")

    client.post(
        "/admin/zones",
        {"areaId": zone.area_id, "name": "Ramp", "active": True, "inChargeUserIds": [assignee.id]},
    )

    assert assignee.zones.get().name == "Ramp"


def test_in_charge_must_be_assignee_of_plant(client, zone):
    outsider = UserFactory(roles=["assignee"])

    response = client.patch(f"/admin/zones/{zone.id}", {"inChargeUserIds": [outsider.id]})

    assert get_error_code(response) == "in_charge_not_eligible"


def test_refused_update_stores_nothing(client, zone, admin):
    client.patch(f"/admin/zones/{zone.id}", {"name": "Ramp", "inChargeUserIds": [admin.id]})

    assert Zone.objects.get().name == "Dock"


def test_replace_qr_token_changes_zone_link(client, zone):
    response = client.post(f"/admin/zones/{zone.id}/qr-token")

    new_token = Zone.objects.get().qr_token
    assert new_token != zone.qr_token
    assert response.json()["qrUrl"].endswith(f"/z/{new_token}")


def test_delete_removes_unused_plant(client, plant):
    client.delete(f"/admin/plants/{plant.id}")

    assert not Plant.objects.exists()


def test_delete_refuses_zone_with_hazards(client, zone):
    HazardFactory(zone=zone)

    assert get_error_code(client.delete(f"/admin/zones/{zone.id}")) == "in_use"


@pytest.mark.parametrize("level", ["plant", "area", "zone"])
def test_rename_resends_only_open_hazards(client, zone, level):
    hazards = [HazardFactory(zone=zone), HazardFactory(zone=zone, status=Status.CLOSED)]

    client.patch(f"/admin/{level}s/{getattr(hazards[0], f'{level}_id')}", {"name": "Renamed"})

    for hazard in hazards:
        hazard.refresh_from_db()
    assert [hazard.change_sequence > 0 for hazard in hazards] == [True, False]


def test_time_zones_have_offsets(client):
    assert {"name": "Asia/Kolkata", "utcOffsetMinutes": 330} in client.get(
        "/admin/time-zones"
    ).json()
