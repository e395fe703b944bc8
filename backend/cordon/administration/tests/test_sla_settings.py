import pytest

from cordon.hazards.tests.factories import HazardFactory

SETTING = {"ackHours": 12, "closeHours": 48, "warnPercent": 50}


def test_list_starts_with_defaults(client):
    settings = client.get("/admin/sla-settings").json()

    assert [(item["risk"], item["ackHours"], item["closeHours"]) for item in settings] == [
        ("High", 2, 24),
        ("Medium", 24, 168),
        ("Low", 72, 720),
    ]


def test_update_reaches_reference(client):
    client.put("/admin/sla-settings/Medium", SETTING)

    assert {"risk": "Medium", **SETTING} in client.get("/reference").json()["slaSettings"]


def test_update_leaves_existing_due_times(client):
    hazard = HazardFactory(risk="Medium")
    expected_due_at = hazard.close_due_at

    client.put("/admin/sla-settings/Medium", SETTING)

    hazard.refresh_from_db()
    assert hazard.close_due_at == expected_due_at


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("ackHours", 49),
        ("ackHours", 0),
        ("closeHours", 8761),
        ("warnPercent", 0),
        ("warnPercent", 100),
    ],
)
def test_update_names_invalid_field(client, field, value):
    response = client.put("/admin/sla-settings/Medium", {**SETTING, field: value})

    assert list(response.json()["error"]["fields"]) == [field]
