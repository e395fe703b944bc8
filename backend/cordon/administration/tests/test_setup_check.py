from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from cordon.accounts.tests.factories import UserFactory
from cordon.escalations.services import run_sla_job
from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import HazardFactory
from cordon.locations.tests.factories import ZoneFactory


@pytest.fixture
def staff(admin, zone, create_member):
    """Completes the set-up of `zone`'s plant, and returns its users by role."""
    admin.plants.add(zone.plant)
    users = {role: create_member(role, name=role) for role in ("ehs", "hod", "management")}
    users["assignee"] = create_member("assignee", name="assignee", hod=users["hod"])
    zone.in_charges.add(users["assignee"])
    run_sla_job()
    return users


def get_findings(client):
    findings = client.get("/admin/setup-check").json()["findings"]
    return {item["type"]: [target["name"] for target in item["targets"]] for item in findings}


def test_complete_setup_has_no_findings(client, staff):
    assert get_findings(client) == {}


def test_empty_server_needs_plant(client):
    run_sla_job()

    assert get_findings(client) == {"no_plants": []}


@pytest.mark.parametrize(
    ("role", "expected_findings"),
    [
        ("assignee", {"zone_without_in_charge": ["Dock"]}),
        ("hod", {"assignee_without_hod": ["assignee"]}),
        ("ehs", {"plant_with_too_few_ehs": ["Riverside"]}),
        ("management", {"plant_without_management": ["Riverside"]}),
    ],
)
def test_deactivating_sole_holder_of_role_is_found(client, staff, role, expected_findings):
    client.patch(f"/admin/users/{staff[role].id}", {"active": False})

    assert get_findings(client) == expected_findings


def test_inactive_zone_needs_no_in_charge(client, staff, plant):
    ZoneFactory(plant=plant, is_active=False)

    assert get_findings(client) == {}


def test_plant_without_active_zone_is_found(client, staff, zone):
    client.patch(f"/admin/zones/{zone.id}", {"active": False})

    assert get_findings(client) == {"plant_without_zones": ["Riverside"]}


def test_user_without_plant_is_found(client, staff):
    UserFactory(name="Newcomer")

    assert get_findings(client) == {"user_without_plant": ["Newcomer"]}


def test_inactive_user_with_open_hazard_is_found(client, staff, zone, admin):
    leaver = UserFactory(name="Leaver", is_active=False)
    HazardFactory(zone=zone, status=Status.ASSIGNED, assignee=leaver, reporter=admin)

    assert get_findings(client) == {"inactive_user_with_hazards": ["Leaver"]}


def test_stopped_sla_job_is_found(client, staff):
    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        assert get_findings(client) == {"sla_job_stopped": []}
