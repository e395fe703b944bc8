import pytest
from django.db import IntegrityError

from cordon.administration.models import AuditEntry
from cordon.administration.tests.helpers import import_content

USERS_CSV = "Name,Email\nAna Reyes,ana@example.test\nLuis Ortega,luis@example.test\n"


def list_entries(client, **query):
    return client.get("/admin/audit-log", query).json()["items"]


def test_entry_names_actor_target_and_values(client, zone):
    client.patch(f"/admin/zones/{zone.id}", {"name": "Ramp"})

    [entry] = list_entries(client)
    assert (entry["actorName"], entry["targetName"]) == (
        "Ada Admin",
        "Riverside / Warehouse / Ramp",
    )
    assert entry["changes"] == [{"field": "name", "oldValue": "Dock", "newValue": "Ramp"}]


def test_every_kind_of_change_is_listed_newest_first(client, zone, admin):
    client.post(f"/admin/zones/{zone.id}/qr-token")
    client.delete(f"/admin/zones/{zone.id}")
    client.patch(f"/admin/users/{admin.id}", {"phone": "555 0100"})
    client.put("/admin/sla-settings/Low", {"ackHours": 1, "closeHours": 2, "warnPercent": 3})

    assert [(entry["action"], entry["targetType"]) for entry in list_entries(client)] == [
        ("updated", "sla_setting"),
        ("updated", "user"),
        ("deleted", "zone"),
        ("qr_replaced", "zone"),
    ]


def test_save_without_change_adds_no_entry(client, zone):
    client.patch(f"/admin/zones/{zone.id}", {"name": "Dock"})

    assert list_entries(client) == []


def test_import_is_one_entry_that_holds_its_changes(client):
    import_content("users", USERS_CSV)

    [entry] = list_entries(client)
    assert len(list_entries(client, importId=entry["id"])) == 2


def test_search_finds_change_made_by_import(client):
    import_content("users", USERS_CSV)

    assert [entry["targetName"] for entry in list_entries(client, search="luis")] == ["Luis Ortega"]


def test_database_refuses_update(db):
    import_content("users", USERS_CSV)

    with pytest.raises(IntegrityError, match="UPDATE is not allowed"):
        AuditEntry.objects.update(target_name="Someone else")


def test_database_refuses_delete(db):
    import_content("users", USERS_CSV)

    with pytest.raises(IntegrityError, match="DELETE is not allowed"):
        AuditEntry.objects.filter(target_name="Ana Reyes").delete()
