from unittest.mock import patch

import pytest

from cordon.accounts.models import User
from cordon.accounts.services.sessions import start_session
from cordon.accounts.tests.factories import UserFactory
from cordon.administration.tests.helpers import get_error_code
from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import CommentFactory, HazardFactory
from cordon.notifications.tests.factories import DeviceFactory

USER_INPUT = {"name": "Luis Ortega", "email": "luis@example.test", "roles": ["assignee"]}


def list_names(response):
    return [user["name"] for user in response.json()["items"]]


def test_create_user_stores_relations(client, zone, create_member):
    hod = create_member("hod")

    response = client.post(
        "/admin/users",
        {**USER_INPUT, "plantIds": [zone.plant_id], "zoneIds": [zone.id], "hodUserId": hod.id},
    )

    user = response.json()
    assert user["plantIds"] == [str(zone.plant_id)]
    assert [item["name"] for item in user["zones"]] == ["Dock"]
    assert user["hod"]["id"] == str(hod.id)


def test_email_is_unique_regardless_of_case(client):
    response = client.post("/admin/users", {**USER_INPUT, "email": " ADA@example.test"})

    assert get_error_code(response) == "email_taken"


def test_update_changes_email(client):
    user = UserFactory()

    response = client.patch(f"/admin/users/{user.id}", {"email": "New@Example.test"})

    assert response.json()["email"] == "new@example.test"


def test_update_keeps_sign_in_identity_and_preferences(client):
    user = UserFactory(language="hi", push_enabled=False)

    client.patch(f"/admin/users/{user.id}", {"name": "Renamed"})

    stored = User.objects.get(id=user.id)
    assert (stored.auth_id, stored.language, stored.push_enabled) == (user.auth_id, "hi", False)


def test_admin_role_requires_ehs(client):
    response = client.post("/admin/users", {**USER_INPUT, "roles": ["admin"]})

    assert get_error_code(response) == "admin_requires_ehs"


@pytest.mark.parametrize("change", [{"active": False}, {"roles": ["ehs"]}])
def test_last_active_admin_is_kept(client, admin, change):
    UserFactory(roles=["ehs", "admin"], is_active=False)

    assert get_error_code(client.patch(f"/admin/users/{admin.id}", change)) == "last_admin"


def test_admin_can_step_down_when_another_remains(client, admin):
    UserFactory(roles=["ehs", "admin"])

    assert client.patch(f"/admin/users/{admin.id}", {"roles": ["ehs"]}).json()["roles"] == ["ehs"]


def test_zones_must_be_in_users_plants(client, zone):
    response = client.post("/admin/users", {**USER_INPUT, "zoneIds": [zone.id]})

    assert get_error_code(response) == "zone_outside_plants"


def test_unknown_plant_id_is_refused(client, admin):
    response = client.post("/admin/users", {**USER_INPUT, "plantIds": [admin.id]})

    assert get_error_code(response) == "unknown_id"


def test_hod_must_have_hod_role(client, admin):
    response = client.post("/admin/users", {**USER_INPUT, "hodUserId": admin.id})

    assert get_error_code(response) == "hod_not_eligible"


def test_inactive_hod_does_not_block_other_edits(client):
    user = UserFactory(hod=UserFactory(roles=["hod"], is_active=False))

    assert client.patch(f"/admin/users/{user.id}", {"phone": "555 0100"}).status_code == 200


def test_deactivation_closes_sockets(client):
    user = UserFactory()

    with patch("cordon.administration.services.users.close_user_sockets") as close_user_sockets:
        client.patch(f"/admin/users/{user.id}", {"active": False})

    close_user_sockets.assert_called_once_with(user.id)


def test_reactivation_does_not_restore_sessions(client, api_client):
    user = UserFactory()
    tokens = start_session(user=user)
    client.patch(f"/admin/users/{user.id}", {"active": False})
    client.patch(f"/admin/users/{user.id}", {"active": True})

    response = api_client.post("/auth/refresh", {"refreshToken": tokens.refresh_token})

    assert response.status_code == 401


def test_deactivation_unregisters_devices(client):
    device = DeviceFactory()

    client.patch(f"/admin/users/{device.user_id}", {"active": False})

    assert not device.user.devices.exists()


def test_rename_resends_open_hazards_that_name_user(client):
    user = UserFactory()
    hazards = [
        HazardFactory(status=Status.ASSIGNED, assignee=user),
        CommentFactory(author=user).hazard,
        HazardFactory(),
    ]

    client.patch(f"/admin/users/{user.id}", {"name": "Renamed"})

    for hazard in hazards:
        hazard.refresh_from_db()
    assert [hazard.change_sequence > 0 for hazard in hazards] == [True, True, False]


def test_delete_removes_unused_user(client):
    user = UserFactory()

    client.delete(f"/admin/users/{user.id}")

    assert not User.objects.filter(id=user.id).exists()


def test_delete_refuses_reporter_of_hazard(client):
    assert get_error_code(client.delete(f"/admin/users/{HazardFactory().reporter_id}")) == "in_use"


def test_admin_cannot_delete_own_account(client, admin):
    assert get_error_code(client.delete(f"/admin/users/{admin.id}")) == "in_use"


def test_search_matches_words_in_any_order(client):
    UserFactory(name="Luis Ortega")
    UserFactory(name="Luis Vega")

    assert list_names(client.get("/admin/users", {"search": "orte LUIS"})) == ["Luis Ortega"]


def test_list_combines_filters(client, plant, create_member):
    create_member("assignee", name="Match")
    create_member("assignee", is_active=False)
    create_member("hod")
    UserFactory(roles=["assignee"])

    response = client.get(
        "/admin/users", {"role": "assignee", "plantId": plant.id, "active": "true"}
    )

    assert list_names(response) == ["Match"]


def test_pages_list_every_user_once(client):
    UserFactory.create_batch(55)

    first_page = client.get("/admin/users")
    second_page = client.get("/admin/users", {"offset": first_page.json()["nextOffset"]})

    assert len({*list_names(first_page), *list_names(second_page)}) == 56
    assert second_page.json()["nextOffset"] is None
