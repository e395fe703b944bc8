import pytest

from cordon.accounts.tests.factories import UserFactory
from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import PhotoFactory
from cordon.hazards.tests.site import Site, create_client


def create_escalation_recipient(site, hazard):
    user = Site().create_user("hod")
    hazard.escalations.create(user=user, plant=hazard.plant)
    return user


def create_past_assignee(site, hazard):
    user = Site().assignee
    hazard.past_assignees.add(user)
    return user


VIEWERS = {
    "reporter": lambda site, hazard: site.reporter,
    "zone in-charge": lambda site, hazard: site.assignee,
    "assignee": lambda site, hazard: site.other_assignee,
    "past assignee": create_past_assignee,
    "ehs": lambda site, hazard: site.ehs,
    "hod": lambda site, hazard: site.create_user("hod"),
    "management": lambda site, hazard: site.create_user("management"),
    "escalation recipient": create_escalation_recipient,
}
OUTSIDERS = {
    "another reporter": lambda site: site.create_user("reporter"),
    "assignee of another zone": lambda site: site.create_user("assignee"),
    "ehs of another plant": lambda site: Site().ehs,
    "admin of another plant": lambda site: Site().create_user("ehs", "admin"),
    "ehs of no plant": lambda site: UserFactory(roles=["ehs"]),
}


@pytest.fixture
def hazard(site):
    hazard = site.create_hazard(Status.ASSIGNED, assignee=site.other_assignee)
    PhotoFactory(hazard=hazard, uploaded=True)
    return hazard


def get_access(site, user, hazard):
    client = create_client(user)
    return {
        "detail": client.get(f"/hazards/{hazard.id}").status_code,
        "photo": client.get(f"/photos/{hazard.photos.get().id}").status_code,
        "comment": site.push(user, "add_comment", hazard)["status"],
        "listed": len(client.get("/hazards").json()["hazards"]),
        "pulled": len(client.get("/sync/pull").json()["hazards"]),
    }


@pytest.mark.parametrize("viewer_name", VIEWERS)
def test_viewer_reaches_the_hazard_everywhere(site, hazard, viewer_name):
    access = get_access(site, VIEWERS[viewer_name](site, hazard), hazard)

    assert access == {"detail": 200, "photo": 200, "comment": 200, "listed": 1, "pulled": 1}


@pytest.mark.parametrize("outsider_name", OUTSIDERS)
def test_outsider_reaches_the_hazard_nowhere(site, hazard, outsider_name):
    access = get_access(site, OUTSIDERS[outsider_name](site), hazard)

    assert access == {"detail": 404, "photo": 404, "comment": 404, "listed": 0, "pulled": 0}


@pytest.mark.parametrize("outsider_name", OUTSIDERS)
def test_plant_filters_do_not_widen_the_scope(site, hazard, outsider_name):
    client = create_client(OUTSIDERS[outsider_name](site))

    counts = [
        client.get("/hazards/count", query).json()["totalCount"]
        for query in ({"plant": hazard.plant_id}, {"ownPlants": True})
    ]

    assert counts == [0, 0]
