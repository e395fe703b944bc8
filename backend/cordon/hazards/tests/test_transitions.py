"""The transition table, restated from the product rules so that an edit to it fails here."""

import pytest

from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import ActionFactory

# change type -> (the site's user who may make it, {status before: status after})
RULES = {
    "review_hazard": ("ehs", {"Reported": "Assigned"}),
    "reject_hazard": ("ehs", {"Reported": "Invalid"}),
    "assign_hazard": (
        "ehs",
        {"Assigned": "Assigned", "Acknowledged": "Acknowledged", "Returned": "Returned"},
    ),
    "acknowledge_hazard": ("assignee", {"Assigned": "Acknowledged"}),
    "add_action": ("assignee", {"Acknowledged": "Acknowledged", "Returned": "Acknowledged"}),
    "submit_for_validation": ("assignee", {"Acknowledged": "PendingValidation"}),
    "return_hazard": ("ehs", {"PendingValidation": "Returned"}),
    "close_hazard": ("ehs", {"PendingValidation": "Closed"}),
}


@pytest.mark.parametrize("change_type", RULES)
def test_change_is_accepted_only_in_its_statuses(site, change_type):
    actor_name, expected_statuses = RULES[change_type]
    statuses = {}
    for status in Status.values:
        hazard = site.create_fixed_hazard(status, assignee=site.assignee)
        result = site.push(getattr(site, actor_name), change_type, hazard)
        statuses[status] = result.get("error", {}).get("code") or result["hazard"]["status"]

    assert statuses == dict.fromkeys(Status.values, "invalid_state") | expected_statuses


@pytest.mark.parametrize("change_type", RULES)
def test_change_is_forbidden_to_other_viewers(site, change_type):
    actor_name, statuses = RULES[change_type]
    hazard = site.create_fixed_hazard(next(iter(statuses)), assignee=site.assignee)
    viewers = {site.reporter, site.assignee, site.ehs, site.create_user("hod", "management")}

    results = [
        site.push(user, change_type, hazard) for user in viewers - {getattr(site, actor_name)}
    ]

    assert [result["status"] for result in results] == [403] * 3


@pytest.mark.parametrize("change_type", RULES)
def test_change_raises_the_version_by_one(site, change_type):
    actor_name, statuses = RULES[change_type]
    hazard = site.create_fixed_hazard(next(iter(statuses)), assignee=site.assignee)

    assert site.push(getattr(site, actor_name), change_type, hazard)["hazard"]["version"] == 2


def test_comment_needs_no_version_and_leaves_it_alone(site):
    hazard = site.create_hazard(Status.CLOSED, version=7)

    result = site.push(site.reporter, "add_comment", hazard, version=1)

    assert (result["status"], result["hazard"]["version"]) == (200, 7)


def test_submit_needs_an_action_since_the_last_return(site):
    hazard = site.create_hazard(Status.ACKNOWLEDGED, return_count=1)
    ActionFactory(hazard=hazard, return_count=0)

    result = site.push(site.assignee, "submit_for_validation", hazard)

    assert result["error"]["code"] == "action_required"
