import pytest

from cordon.hazards.tests.factories import CommentFactory
from cordon.hazards.tests.site import Site, get_hazard, get_notified_users
from cordon.notifications.models import Notification


def get_recipients():
    return {(row.type, row.user) for row in Notification.objects.all()}


@pytest.mark.parametrize(
    ("actor_name", "change_type", "status", "expected_recipients"),
    [
        ("ehs", "review_hazard", "Reported", {("assigned", "assignee"), ("reviewed", "reporter")}),
        ("ehs", "reject_hazard", "Reported", {("rejected", "reporter")}),
        (
            "ehs",
            "assign_hazard",
            "Assigned",
            {("assigned", "other_assignee"), ("reviewed", "reporter")},
        ),
        ("assignee", "acknowledge_hazard", "Assigned", {("acknowledged", "reporter")}),
        ("assignee", "add_action", "Acknowledged", {("action_added", "ehs")}),
        ("assignee", "submit_for_validation", "Acknowledged", {("submitted", "ehs")}),
        ("ehs", "return_hazard", "PendingValidation", {("returned", "assignee")}),
        (
            "ehs",
            "close_hazard",
            "PendingValidation",
            {("closed", "reporter"), ("closed", "assignee")},
        ),
        ("ehs", "add_comment", "Assigned", {("comment", "reporter"), ("comment", "assignee")}),
        (
            "assignee",
            "record_first_response",
            "Reported",
            {("first_response", "reporter"), ("first_response", "ehs")},
        ),
    ],
)
def test_recipients_of_each_change(site, actor_name, change_type, status, expected_recipients):
    create_hazard = site.create_hazard if status == "Reported" else site.create_fixed_hazard
    hazard = create_hazard(status, reported_risk="High")

    site.push(getattr(site, actor_name), change_type, hazard)

    assert get_recipients() == {(type_, getattr(site, name)) for type_, name in expected_recipients}


def test_report_notifies_the_active_ehs_of_its_plant(site):
    site.create_user("ehs", is_active=False)
    Site()

    site.report()

    assert get_recipients() == {("reported", site.ehs)}


def test_high_report_also_alerts_the_in_charges(site):
    site.report(risk="High")

    assert get_recipients() == {("high_risk", site.ehs), ("high_risk", site.assignee)}


def test_high_report_is_urgent(site):
    site.report(risk="High")

    assert set(Notification.objects.values_list("is_urgent", flat=True)) == {True}


def test_risk_raised_to_high_alerts_as_a_high_report(site):
    other_ehs = site.create_user("ehs")

    site.push(site.ehs, "review_hazard", site.create_hazard(), risk="High")

    assert get_notified_users("high_risk") == {other_ehs, site.assignee}


def test_actor_is_not_notified(site):
    site.report(site.ehs)

    assert get_recipients() == set()


@pytest.mark.parametrize("roles", [("hod", "management"), ("management",)])
def test_high_report_with_no_responder_goes_to_the_next_level(site, roles):
    site.zone.in_charges.clear()
    next_level, *_ = [site.create_user(role) for role in roles]

    site.report(site.ehs, risk="High")

    assert get_notified_users("high_risk") == {next_level}


def test_high_report_with_nobody_in_the_plant_is_opened_to_the_admins(site):
    site.zone.in_charges.clear()
    admin = Site().create_user("ehs", "admin")

    hazard_id = site.report(site.ehs, risk="High")["hazard"]["id"]

    assert get_notified_users("high_risk") == {admin}
    assert get_hazard(admin, hazard_id).status_code == 200


def test_comment_notifies_earlier_commenters_who_can_still_open_the_hazard(site):
    hazard = site.create_hazard()
    CommentFactory(hazard=hazard, author=site.ehs)
    CommentFactory(hazard=hazard, author=Site().ehs)

    site.push(site.reporter, "add_comment", hazard)

    assert get_notified_users("comment") == {site.ehs}
