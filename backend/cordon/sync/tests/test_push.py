from unittest.mock import Mock

import pytest

from cordon.hazards.choices import Status
from cordon.hazards.models import Event, Hazard
from cordon.hazards.services.changes import HANDLERS
from cordon.hazards.tests.site import Site, create_client, post_changes, push_change
from cordon.notifications.models import Notification


def get_statuses(response):
    return [result["status"] for result in response.json()["results"]]


def test_changes_apply_in_order(site):
    hazard = site.create_hazard(Status.ASSIGNED)
    change_types = ["acknowledge_hazard", "add_action", "submit_for_validation"]
    changes = [
        site.build_change(change_type, hazard, version=version)
        for version, change_type in enumerate(change_types, start=1)
    ]

    response = post_changes(site.assignee, *changes)

    assert (response.status_code, get_statuses(response)) == (200, [200, 200, 200])


def test_replay_has_no_second_effect(site):
    change = site.build_report()
    first_result = push_change(site.reporter, change)

    assert push_change(site.reporter, change) == first_result
    assert [model.objects.count() for model in (Hazard, Event, Notification)] == [1, 1, 1]


def test_replay_succeeds_after_the_hazard_has_moved_on(site):
    change = site.build_change("acknowledge_hazard", site.create_hazard(Status.ASSIGNED))
    push_change(site.assignee, change)

    assert push_change(site.assignee, change)["status"] == 200


def test_change_id_of_another_user_is_not_a_replay(site):
    change = site.build_report()
    push_change(site.reporter, change)

    assert push_change(site.ehs, change)["error"]["code"] == "duplicate_id"


def test_refused_change_can_be_sent_again_under_its_id(site):
    hazard = site.create_fixed_hazard(uploaded=False)
    change = site.build_change("close_hazard", hazard)
    push_change(site.ehs, change)
    hazard.photos.update(uploaded_at=hazard.received_at)

    assert push_change(site.ehs, change)["hazard"]["status"] == "Closed"


def test_conflict_carries_the_server_state(site):
    hazard = site.create_hazard(Status.ASSIGNED, version=2)

    result = site.push(site.ehs, "reject_hazard", hazard, version=1)

    assert (result["error"]["code"], result["hazard"]["status"]) == ("version_conflict", "Assigned")


@pytest.mark.parametrize(
    ("get_user", "version", "expected_status"),
    [
        (lambda site: Site().ehs, 9, 404),
        (lambda site: site.reporter, 9, 409),
        (lambda site: site.reporter, 1, 403),
        (lambda site: site.ehs, 1, 422),
    ],
)
def test_checks_run_as_scope_version_role_payload(site, get_user, version, expected_status):
    hazard = site.create_hazard()

    result = site.push(get_user(site), "review_hazard", hazard, version=version, risk="Unknown")

    assert result["status"] == expected_status


def test_change_after_a_conflict_cannot_match_the_newer_version(site):
    hazard = site.create_hazard(Status.ACKNOWLEDGED, version=3)

    response = post_changes(
        site.assignee,
        site.build_change("acknowledge_hazard", hazard, version=2),
        site.build_change("add_action", hazard, version=3),
        site.build_change("add_comment", hazard),
    )

    assert (response.status_code, get_statuses(response)) == (409, [409, 424, 200])


def test_comment_waits_for_its_refused_report(site):
    report = site.build_report(description="Short")
    comment = {**site.build_change("add_comment"), "hazardId": report["hazardId"]}

    assert get_statuses(post_changes(site.reporter, report, comment)) == [422, 424]


@pytest.mark.parametrize(
    "fault",
    [
        {"payload": {}},
        {"payload": "text"},
        {"type": ["x"]},
        {"hazardId": {}},
        {"occurredAt": "now"},
    ],
)
def test_refused_change_does_not_block_other_hazards(site, fault):
    response = post_changes(site.reporter, {**site.build_report(), **fault}, site.build_report())

    assert get_statuses(response) == [422, 200]


@pytest.fixture
def _failing_comments(monkeypatch):
    monkeypatch.setitem(HANDLERS, "add_comment", Mock(side_effect=ValueError("report text")))


@pytest.mark.usefixtures("_failing_comments")
def test_server_fault_does_not_block_other_hazards(site):
    comment = site.build_change("add_comment", site.create_hazard())

    assert get_statuses(post_changes(site.reporter, comment, site.build_report())) == [500, 200]


@pytest.mark.usefixtures("_failing_comments")
def test_server_fault_is_logged_without_its_message(site, caplog):
    site.push(site.reporter, "add_comment", site.create_hazard())

    assert "ValueError" in caplog.text
    assert "report text" not in caplog.text


def test_change_without_an_id_fails_the_request(site):
    response = post_changes(site.reporter, site.build_report(), {"type": "create_hazard"})

    assert list(response.json()["error"]["fields"]) == ["changes.1.id"]
    assert not Hazard.objects.exists()


def test_more_than_200_changes_are_refused(site):
    response = post_changes(site.reporter, *(site.build_report() for _ in range(201)))

    assert (response.status_code, response.json()["error"]["code"]) == (413, "too_many_changes")


def test_more_than_2_mb_is_refused(site):
    response = post_changes(site.reporter, site.build_report(description="x" * 2**21))

    assert (response.status_code, response.json()["error"]["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000], ids=["cut", "bytes", "deep"])
def test_malformed_json_is_refused(site, body):
    response = create_client(site.reporter).post(
        "/sync/push", body, content_type="application/json"
    )

    assert (response.status_code, response.json()["error"]["code"]) == (400, "malformed_request")


@pytest.mark.parametrize("report_count", [1, 10])
def test_query_count_per_report(site, django_assert_max_num_queries, report_count):
    reports = [site.build_report() for _ in range(report_count)]

    with django_assert_max_num_queries(7 + 10 * report_count):
        post_changes(site.reporter, *reports)
