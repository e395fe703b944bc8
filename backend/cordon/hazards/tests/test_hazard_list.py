from datetime import UTC, datetime, timedelta

import pytest

from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import CommentFactory, EventFactory
from cordon.hazards.tests.site import Site, create_client
from cordon.locations.tests.factories import ZoneFactory

PAST = datetime(2026, 3, 2, 12, tzinfo=UTC)


def list_ids(user, **query):
    response = create_client(user).get("/hazards", query)
    return [hazard["id"] for hazard in response.json()["hazards"]]


def test_pages_cover_every_hazard_once_newest_first(site):
    times = [PAST, PAST, PAST, PAST + timedelta(days=1), PAST + timedelta(days=2)]
    expected_ids = [str(site.create_hazard(reported_at=time).id) for time in times][::-1]

    client, ids, query = create_client(site.ehs), [], {"limit": 2}
    while query.get("cursor", True):
        page = client.get("/hazards", query).json()
        ids += [hazard["id"] for hazard in page["hazards"]]
        query["cursor"] = page["nextCursor"]

    assert ids == expected_ids


@pytest.mark.parametrize(("search", "expected_count"), [("", 3), ("oil", 2)])
def test_count_applies_the_list_filters(site, search, expected_count):
    for description in ("Oil on the floor", "Oil on the stairs", "Loose guard on the press"):
        site.create_hazard(description=description)

    response = create_client(site.ehs).get("/hazards/count", {"search": search})

    assert response.json() == {"totalCount": expected_count}


def test_count_excludes_hazards_that_the_user_may_not_open(site):
    site.create_hazard()

    assert create_client(Site().ehs).get("/hazards/count").json() == {"totalCount": 0}


@pytest.mark.parametrize(
    ("query", "matching_values", "other_values"),
    [
        ({"category": "Health"}, {"category": "Health"}, {}),
        ({"risk": "High"}, {"risk": "High"}, {}),
        ({"status": ["Assigned", "Closed"]}, {"status": "Assigned"}, {}),
        ({"state": "open"}, {}, {"status": "Invalid"}),
        ({"state": "closed"}, {"status": "Closed"}, {"status": "Invalid"}),
        ({"state": "valid"}, {"status": "Closed"}, {"status": "Invalid"}),
        ({"controlType": "ppe"}, {"control_type": "ppe"}, {}),
        ({"recurring": "true"}, {"recurring": True}, {}),
        ({"recurring": "false"}, {}, {"recurring": True}),
        ({"escalated": "true"}, {"escalation_level": 1}, {}),
        ({"overdue": "true"}, {"reported_at": PAST}, {"reported_at": PAST, "status": "Closed"}),
        ({"onTime": "false"}, {}, {"status": "Closed"}),
        ({"ackOnTime": "true"}, {"status": "Acknowledged"}, {}),
        (
            {"reportedBefore": "2026-03-03"},
            {"reported_at": PAST},
            {"reported_at": PAST + timedelta(days=1)},
        ),
        (
            {"closedTo": "2026-03-02"},
            {"status": "Closed", "reported_at": PAST},
            {"reported_at": PAST},
        ),
        ({"closeDueFrom": "2026-03-09"}, {"reported_at": PAST}, {}),
        ({"list": "review"}, {"status": "PendingValidation"}, {"status": "Assigned"}),
        (
            {"list": "escalations"},
            {"escalation_level": 2},
            {"escalation_level": 2, "status": "Closed"},
        ),
    ],
    ids=str,
)
def test_filter_selects_only_the_matching_hazard(site, query, matching_values, other_values):
    hazard = site.create_hazard(**matching_values)
    site.create_hazard(**other_values)

    assert list_ids(site.ehs, **query) == [str(hazard.id)]


def test_zone_filter(site):
    hazard = site.create_hazard(zone=ZoneFactory(plant=site.plant))
    site.create_hazard()

    assert list_ids(site.ehs, zone=hazard.zone_id) == [str(hazard.id)]


def test_tasks_hold_assigned_hazards_and_unassigned_high_ones(site):
    expected_ids = {str(site.create_hazard("Assigned").id), str(site.create_hazard(risk="High").id)}
    site.create_hazard()
    site.create_hazard(Status.CLOSED)

    assert set(list_ids(site.assignee, list="tasks")) == expected_ids


def test_dates_use_the_time_zone_of_each_plant(site):
    india = Site(time_zone="Asia/Kolkata")
    india.plant.members.add(site.ehs)
    evening = datetime(2026, 3, 1, 20, tzinfo=UTC)
    hazard = india.create_hazard(reported_at=evening)
    site.create_hazard(reported_at=evening)

    assert list_ids(site.ehs, **{"from": "2026-03-02", "to": "2026-03-02"}) == [str(hazard.id)]


@pytest.mark.parametrize(
    "search",
    [
        "H-900123",
        "h900123",
        "900123",
        " h 0900123 ",
        "FORK",
        "leak forklift",
        "ácido",
        "रिसाव",
        "o'brien",
    ],
)
def test_search_finds_words_and_reference_numbers(site, search):
    description = "O'Brien's forklift leaks Ácido, रिसाव"
    hazard = site.create_hazard(ref_number=900123, description=description)
    site.create_hazard()

    assert list_ids(site.ehs, search=search) == [str(hazard.id)]


@pytest.mark.parametrize(
    "search", ["oil crane", "'", "\\", "oil | crane", "!crane", "zz:* & (", "9" * 30]
)
def test_search_treats_operators_as_text(site, search):
    site.create_hazard(description="Oil on the floor")

    assert list_ids(site.ehs, search=search) == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("from", "yesterday"),
        ("to", "9999-12-31"),
        ("limit", 201),
        ("cursor", "x"),
        ("search", "\0"),
    ],
)
def test_invalid_parameter_is_named(site, name, value):
    response = create_client(site.ehs).get("/hazards", {name: value})

    assert (response.status_code, list(response.json()["error"]["fields"])) == (422, [name])


@pytest.mark.parametrize("hazard_count", [1, 10])
def test_query_count_does_not_grow_with_the_page(site, django_assert_num_queries, hazard_count):
    for _ in range(hazard_count):
        hazard = site.create_fixed_hazard()
        EventFactory(hazard=hazard)
        CommentFactory(hazard=hazard)

    with django_assert_num_queries(9):
        list_ids(site.ehs)
