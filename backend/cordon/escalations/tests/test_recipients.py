import pytest

from cordon.accounts.models import User
from cordon.accounts.tests.factories import UserFactory
from cordon.hazards.choices import Status
from cordon.hazards.visibility import filter_visible_hazards


def find_recipients(notification_type):
    return set(User.objects.filter(notifications__type=notification_type))


def deactivate_users(*users):
    User.objects.filter(id__in=[user.id for user in users]).update(is_active=False)


def test_warning_goes_to_assignee(site, create_hazard, run_job_after):
    create_hazard()

    run_job_after(minutes=90)

    assert find_recipients("sla_warning") == {site.assignee}


def test_warning_for_unassigned_hazard_goes_to_ehs(site, create_hazard, run_job_after):
    create_hazard(status=Status.REPORTED, assignee=None)

    run_job_after(minutes=90)

    assert find_recipients("sla_warning") == {site.ehs}


def test_warning_in_pending_validation_also_goes_to_ehs(site, create_hazard, run_job_after):
    create_hazard(status=Status.PENDING_VALIDATION)

    run_job_after(hours=18)

    assert find_recipients("sla_warning") == {site.assignee, site.ehs}


def test_warning_for_inactive_assignee_goes_one_level_up(site, create_hazard, run_job_after):
    create_hazard()
    deactivate_users(site.assignee)

    run_job_after(minutes=90)

    assert find_recipients("sla_warning") == {site.hod, site.ehs}


def test_level_1_goes_to_assignee_their_hod_and_ehs(site, create_hazard, run_job_after):
    assignee = UserFactory(roles=["assignee"], hod=UserFactory(roles=["hod"]))
    create_hazard(assignee=assignee)

    run_job_after(hours=2)

    assert find_recipients("escalated_level_1") == {assignee, assignee.hod, site.ehs}


def test_level_1_without_assignee_goes_to_hods_of_in_charges(site, create_hazard, run_job_after):
    site.plant.members.add(UserFactory(roles=["hod"]))
    create_hazard(status=Status.REPORTED, assignee=None)

    run_job_after(hours=2)

    assert find_recipients("escalated_level_1") == {site.hod, site.ehs}


def test_level_1_falls_back_to_plant_hods(site, create_hazard, run_job_after):
    plant_hod = UserFactory(roles=["hod"])
    site.plant.members.add(plant_hod)
    deactivate_users(site.hod)
    create_hazard()

    run_job_after(hours=2)

    assert find_recipients("escalated_level_1") == {plant_hod, site.assignee, site.ehs}


def test_level_1_without_any_hod_goes_to_management(site, create_hazard, run_job_after):
    deactivate_users(site.hod)
    create_hazard()

    run_job_after(hours=2)

    assert find_recipients("escalated_level_1") == {site.management, site.assignee, site.ehs}


def test_level_2_goes_to_management_of_that_plant(site, create_hazard, run_job_after):
    UserFactory(roles=["management"])
    create_hazard()

    run_job_after(hours=3)

    assert find_recipients("escalated_level_2") == {site.management}


@pytest.mark.parametrize(
    ("hours", "notification_type"),
    [(1.5, "sla_warning"), (2, "escalated_level_1"), (3, "escalated_level_2")],
)
def test_alert_with_nobody_to_reach_goes_to_admins(
    site, create_hazard, run_job_after, hours, notification_type
):
    admin = UserFactory(roles=["ehs", "admin"])
    create_hazard()
    deactivate_users(site.assignee, site.ehs, site.hod, site.management)

    run_job_after(hours=hours)

    assert find_recipients(notification_type) == {admin}


def test_hod_outside_plant_can_open_escalated_hazard(site, create_hazard, run_job_after):
    site.plant.members.remove(site.hod)
    hazard = create_hazard()

    run_job_after(hours=2)

    assert list(filter_visible_hazards(site.hod)) == [hazard]
