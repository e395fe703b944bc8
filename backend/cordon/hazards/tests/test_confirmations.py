import pytest

from cordon.hazards.choices import Status
from cordon.hazards.tests.site import Site, get_hazard, get_notified_users


@pytest.fixture
def worker(site):
    return site.create_user("reporter")


def test_each_worker_counts_once_and_the_reporter_never(site, worker):
    hazard = site.create_hazard()

    for user in (worker, worker, site.reporter):
        site.push(user, "confirm_hazard", hazard)

    assert get_hazard(site.ehs, hazard.id).json()["confirmationCount"] == 1


def test_confirming_does_not_reveal_the_hazard(site, worker):
    hazard = site.create_hazard()

    result = site.push(worker, "confirm_hazard", hazard)

    assert result == {"id": result["id"], "status": 200}
    assert get_hazard(worker, hazard.id).status_code == 404


@pytest.mark.parametrize("values", [{"category": "Health"}, {"confidential": True}])
def test_hazard_without_a_summary_cannot_be_confirmed(site, worker, values):
    assert site.push(worker, "confirm_hazard", site.create_hazard(**values))["status"] == 404


def test_hazard_of_another_plant_cannot_be_confirmed(site):
    assert site.push(Site().reporter, "confirm_hazard", site.create_hazard())["status"] == 404


def test_confirmer_is_told_of_the_closure(site, worker):
    hazard = site.create_fixed_hazard()
    site.push(worker, "confirm_hazard", hazard)

    site.push(site.ehs, "close_hazard", hazard)

    assert get_notified_users("confirmed_closed") == {worker}


def test_confirmation_that_arrives_after_the_closure_is_told_at_once(site, worker):
    site.push(worker, "confirm_hazard", site.create_hazard(Status.CLOSED))

    assert get_notified_users("confirmed_closed") == {worker}


def test_duplicate_names_its_original_and_thanks_its_reporter(site, worker):
    original, duplicate = site.create_hazard(), site.create_hazard(reporter=worker)

    result = site.push(site.ehs, "reject_hazard", duplicate, duplicateOfId=str(original.id))

    assert result["hazard"]["duplicateOfRefNo"] == original.ref_no
    assert get_notified_users("duplicate") == {worker}


def test_confirmation_that_arrives_after_the_rejection_counts_for_the_original(site, worker):
    original, duplicate = site.create_hazard(), site.create_hazard()
    site.push(site.ehs, "reject_hazard", duplicate, duplicateOfId=str(original.id))

    site.push(worker, "confirm_hazard", duplicate)

    assert original.confirmations.filter(user=worker).exists()


def test_reporter_and_confirmers_of_a_duplicate_are_told_when_the_original_closes(site, worker):
    original, duplicate = site.create_fixed_hazard(), site.create_hazard(reporter=worker)
    confirmer = site.create_user("reporter")
    site.push(confirmer, "confirm_hazard", duplicate)
    site.push(site.ehs, "reject_hazard", duplicate, duplicateOfId=str(original.id))

    site.push(site.ehs, "close_hazard", original)

    assert get_notified_users("confirmed_closed") == {worker, confirmer}


@pytest.mark.parametrize(
    "get_original",
    [
        lambda site, hazard: hazard,
        lambda site, hazard: site.create_hazard(Status.INVALID),
        lambda site, hazard: Site().create_hazard(),
    ],
    ids=["itself", "invalid", "of another plant"],
)
def test_duplicate_needs_a_valid_original(site, get_original):
    hazard = site.create_hazard()
    original_id = str(get_original(site, hazard).id)

    result = site.push(site.ehs, "reject_hazard", hazard, duplicateOfId=original_id)

    assert list(result["error"]["fields"]) == ["duplicateOfId"]
