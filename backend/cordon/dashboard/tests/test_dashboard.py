from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from django.db import transaction

from cordon.accounts.tests.factories import UserFactory
from cordon.dashboard.serializers import DashboardSerializer
from cordon.hazards.choices import Category, Status
from cordon.hazards.tests.factories import HazardFactory
from cordon.locations.tests.factories import PlantFactory, ZoneFactory

NOW = datetime(2026, 6, 30, 20, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(NOW, tick=False):
        yield


@pytest.fixture
def zone(db):
    return ZoneFactory(plant=PlantFactory(time_zone="UTC"))


@pytest.fixture
def user(zone):
    user = UserFactory(roles=["ehs"])
    user.plants.add(zone.plant)
    return user


@pytest.fixture
def client(create_client, user):
    return create_client(user)


def create_due_hazards(count, *, zone, status, due_in_days, closed_after_days=None):
    reported_at = NOW - timedelta(days=20)
    HazardFactory.create_batch(
        count,
        zone=zone,
        status=status,
        reported_at=reported_at,
        close_due_at=NOW + timedelta(days=due_in_days),
        closed_at=closed_after_days and reported_at + timedelta(days=closed_after_days),
    )


def test_sla_compliance_is_6_of_9_when_one_is_invalid_and_five_are_due_later(client, zone):
    create_due_hazards(6, zone=zone, status=Status.CLOSED, due_in_days=-10, closed_after_days=5)
    create_due_hazards(2, zone=zone, status=Status.CLOSED, due_in_days=-10, closed_after_days=15)
    create_due_hazards(1, zone=zone, status=Status.ASSIGNED, due_in_days=-10)
    create_due_hazards(1, zone=zone, status=Status.INVALID, due_in_days=-10)
    create_due_hazards(5, zone=zone, status=Status.CLOSED, due_in_days=10, closed_after_days=5)

    sla = client.get("/dashboard?from=2026-06-01&to=2026-07-31").json()["slaCompliance"]

    assert (sla["onTimeCount"], sla["dueCount"], sla["compliancePercent"]) == (6, 9, 66.7)


def test_compliance_percent_is_null_when_no_hazard_is_due(client):
    assert client.get("/dashboard").json()["slaCompliance"]["compliancePercent"] is None


def test_default_range_is_the_last_90_days(client):
    dashboard = client.get("/dashboard").json()

    assert (dashboard["from"], dashboard["to"]) == ("2026-04-02", "2026-06-30")


def test_preset_ends_today_in_the_plant_furthest_east(client, user):
    user.plants.add(PlantFactory(time_zone="Asia/Kolkata"))

    dashboard = client.get("/dashboard?days=7").json()

    assert (dashboard["from"], dashboard["to"]) == ("2026-06-25", "2026-07-01")


def test_recurring_zones_are_ranked_by_all_their_hazards_in_the_range(client, zone):
    other_zone = ZoneFactory(plant=zone.plant)
    HazardFactory.create_batch(2, zone=zone, recurring=True)
    HazardFactory(zone=other_zone, recurring=True)
    HazardFactory.create_batch(2, zone=other_zone)
    HazardFactory.create_batch(4, zone=zone, category=Category.HEALTH)

    bars = client.get("/dashboard").json()["recurringZones"]

    assert [(bar["name"], bar["count"]) for bar in bars] == [(other_zone.name, 3), (zone.name, 2)]


def test_list_endpoint_accepts_the_filter_of_a_count(client, zone):
    HazardFactory.create_batch(2, zone=zone)
    HazardFactory(zone=zone, status=Status.CLOSED)
    list_filter = client.get("/dashboard").json()["openFilter"]

    assert client.get("/hazards/count", list_filter).json()["totalCount"] == 2


def test_reporter_gets_the_totals_of_their_plant(create_client, zone):
    HazardFactory.create_batch(2, zone=zone)
    reporter = UserFactory(roles=["reporter"])
    reporter.plants.add(zone.plant)

    assert create_client(reporter).get("/dashboard").json()["openCount"] == 2


def test_user_without_plants_gets_no_hazards(create_client, zone):
    HazardFactory(zone=zone)

    dashboard = create_client(UserFactory(roles=["ehs"])).get("/dashboard").json()

    assert (dashboard["openCount"], dashboard["byPlant"]) == (0, [])


def test_plant_outside_the_scope_answers_404(client):
    assert client.get("/dashboard", {"plant": PlantFactory().id}).status_code == 404


def test_unknown_plant_answers_404(client):
    assert client.get("/dashboard", {"plant": uuid4()}).status_code == 404


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ("from=2026-06-02&to=2026-06-01", "from"),
        ("from=2020-01-01&to=2026-06-01", "from"),
        ("from=yesterday", "from"),
        ("to=0001-01-01", "to"),
        ("days=0", "days"),
        ("category=Fire", "category"),
    ],
)
def test_invalid_query_names_the_parameter(client, query, field):
    response = client.get(f"/dashboard?{query}")

    assert (response.status_code, list(response.json()["error"]["fields"])) == (422, [field])


def test_response_has_exactly_the_documented_shape(client, zone):
    HazardFactory(zone=zone, status=Status.CLOSED, recurring=True)
    dashboard = client.get("/dashboard").json()

    serializer = DashboardSerializer(data=dashboard)

    serializer.is_valid(raise_exception=True)
    assert serializer.data == dashboard


def test_query_count_does_not_grow_with_plants_or_time_zones(
    client, user, django_assert_num_queries
):
    for time_zone in ("Asia/Kolkata", "Europe/Madrid", "America/Chicago"):
        plant = PlantFactory(time_zone=time_zone)
        user.plants.add(plant)
        HazardFactory(zone=ZoneFactory(plant=plant))

    with django_assert_num_queries(15):
        client.get("/dashboard")


@pytest.mark.django_db(transaction=True)
def test_concurrent_queries_return_the_same_figures_as_one_connection(client, zone):
    HazardFactory(zone=zone, status=Status.CLOSED, recurring=True)
    HazardFactory(zone=zone)
    with transaction.atomic():
        expected = client.get("/dashboard").json()

    dashboard = client.get("/dashboard").json()

    assert dashboard["identifiedCount"] == 2
    assert dashboard == expected
