import pytest

from cordon.accounts.tests.factories import UserFactory
from cordon.administration.tests.helpers import get_error_code
from cordon.hazards.choices import Status
from cordon.hazards.models import Hazard
from cordon.hazards.tests.factories import HazardFactory

ASSIGNED_STATUSES = [
    Status.ASSIGNED,
    Status.ACKNOWLEDGED,
    Status.RETURNED,
    Status.PENDING_VALIDATION,
]


@pytest.fixture
def leaver(create_member, zone):
    user = create_member("assignee")
    for status in [*ASSIGNED_STATUSES, Status.CLOSED]:
        HazardFactory(zone=zone, assignee=user, status=status)
    return user


@pytest.fixture
def reassign(client, leaver, plant):
    def send(assignee, *, deactivate=True):
        assignments = [{"plantId": plant.id, "assigneeId": assignee.id}]
        return client.post(
            f"/admin/users/{leaver.id}/reassign",
            {"assignments": assignments, "deactivate": deactivate},
        )

    return send


def test_list_has_only_open_hazards(client, leaver):
    hazards = client.get(f"/admin/users/{leaver.id}/open-hazards").json()

    assert {hazard["status"] for hazard in hazards} == set(ASSIGNED_STATUSES)


def test_reassignment_moves_every_open_hazard(reassign, create_member):
    successor = create_member("assignee")

    reassign(successor)

    statuses = Hazard.objects.filter(assignee=successor).values_list("status", flat=True)
    assert set(statuses) == set(ASSIGNED_STATUSES)


@pytest.mark.parametrize("deactivate", [True, False])
def test_reassignment_deactivates_on_request(reassign, create_member, deactivate):
    response = reassign(create_member("assignee"), deactivate=deactivate)

    assert response.json()["active"] is not deactivate


def test_reassignment_leaves_hazards_of_other_plants(reassign, create_member, leaver):
    HazardFactory(assignee=leaver, status=Status.ASSIGNED)

    assert reassign(create_member("assignee")).json()["openHazardCount"] == 1


def test_successor_must_belong_to_plant(reassign):
    assert get_error_code(reassign(UserFactory(roles=["assignee"]))) == "assignee_not_eligible"


def test_refused_reassignment_leaves_user_active(reassign, leaver):
    reassign(leaver)

    leaver.refresh_from_db()
    assert leaver.is_active
