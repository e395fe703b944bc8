from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from cordon.hazards.change_counter import mark_hazards_changed
from cordon.hazards.choices import Status
from cordon.hazards.models import ChangeCounter
from cordon.hazards.tests.site import Site, create_client
from cordon.locations.tests.factories import ZoneFactory


def pull(user, since=""):
    return create_client(user).get("/sync/pull", {"since": since}).json()


def get_ids(page):
    return [hazard["id"] for hazard in page["hazards"]]


@pytest.fixture
def _page_size_of_2(monkeypatch):
    monkeypatch.setattr("cordon.sync.pull.PAGE_SIZE", 2)


def test_first_pull_needs_no_reset(site):
    assert pull(site.ehs)["resetRequired"] is False


def test_pull_returns_only_what_changed_since_the_cursor(site):
    site.report()
    cursor = pull(site.ehs)["cursor"]
    hazard_id = site.report()["hazard"]["id"]

    assert get_ids(pull(site.ehs, cursor)) == [hazard_id]


def test_comment_resends_the_whole_hazard(site):
    hazard = site.create_fixed_hazard()
    cursor = pull(site.ehs)["cursor"]
    site.push(site.reporter, "add_comment", hazard)

    (pulled_hazard,) = pull(site.ehs, cursor)["hazards"]

    assert (len(pulled_hazard["comments"]), len(pulled_hazard["actions"])) == (1, 1)


@pytest.mark.usefixtures("_page_size_of_2")
def test_pages_split_hazards_that_share_a_sequence_value(site):
    hazard_ids = [site.create_hazard().id for _ in range(5)]
    mark_hazards_changed(hazard_ids)

    pages = [pull(site.ehs)]
    while pages[-1]["hasMore"]:
        pages.append(pull(site.ehs, pages[-1]["cursor"]))

    assert [id_ for page in pages for id_ in get_ids(page)] == sorted(map(str, hazard_ids))


@pytest.mark.usefixtures("_page_size_of_2")
def test_page_reports_the_remaining_count(site):
    for _ in range(5):
        site.create_hazard()

    assert pull(site.ehs)["remainingCount"] == 3


def test_full_pull_leaves_out_hazards_finished_over_90_days_ago(site):
    now = timezone.now()
    for status in (Status.CLOSED, Status.INVALID):
        site.create_hazard(status, reported_at=now - timedelta(days=91))
    kept_hazards = [
        site.create_hazard(Status.CLOSED, reported_at=now - timedelta(days=89)),
        site.create_hazard(Status.INVALID, reported_at=now - timedelta(days=89)),
        site.create_hazard(reported_at=now - timedelta(days=400)),
    ]

    assert set(get_ids(pull(site.ehs))) == {str(hazard.id) for hazard in kept_hazards}


def test_phone_offline_for_over_90_days_still_learns_of_a_closure(site, time_machine):
    hazard = site.create_fixed_hazard()
    cursor = pull(site.reporter)["cursor"]
    site.push(site.ehs, "close_hazard", hazard)
    time_machine.move_to(timezone.now() + timedelta(days=100))

    assert pull(site.reporter, cursor)["hazards"][0]["status"] == "Closed"


@pytest.mark.parametrize(
    ("assignee_name", "is_removed"), [("other_assignee", True), ("assignee", False)]
)
def test_hazard_moved_out_of_scope_is_removed(site, assignee_name, is_removed):
    hazard = site.create_hazard()
    cursor = pull(site.assignee)["cursor"]
    zone_id, assignee_id = ZoneFactory(plant=site.plant).id, getattr(site, assignee_name).id
    site.push(site.ehs, "review_hazard", hazard, zoneId=zone_id, assigneeId=assignee_id)

    assert pull(site.assignee, cursor)["removedHazardIds"] == [str(hazard.id)] * is_removed


def test_user_added_to_a_plant_gets_its_older_hazards(site):
    hazard_id = site.report()["hazard"]["id"]
    user = Site().ehs
    cursor = pull(user)["cursor"]
    site.plant.members.add(user)

    page = pull(user, cursor)

    assert (page["resetRequired"], get_ids(page)) == (True, [hazard_id])


@pytest.mark.parametrize(
    "invalidate_cursor",
    [
        lambda site: site.ehs.roles.append("admin"),
        lambda site: site.zone.in_charges.add(site.ehs),
        lambda site: call_command("replace_sync_epoch"),
        lambda site: ChangeCounter.objects.update(value=0),
    ],
    ids=["roles", "zones", "epoch", "counter behind the cursor"],
)
def test_void_cursor_requires_a_reset(site, invalidate_cursor):
    site.report()
    cursor = pull(site.ehs)["cursor"]
    invalidate_cursor(site)

    assert pull(site.ehs, cursor)["resetRequired"] is True


def test_unreadable_cursor_requires_a_reset(site):
    assert pull(site.ehs, "a.b.c.d")["resetRequired"] is True


def test_pull_with_nothing_new_reads_no_hazard(site, django_assert_num_queries):
    site.report()
    cursor = pull(site.ehs)["cursor"]

    with django_assert_num_queries(3):
        pull(site.ehs, cursor)
