from collections import Counter
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import time_machine
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.django import TestCase
from rest_framework.test import APIClient

from cordon.accounts.tests.factories import UserFactory
from cordon.dashboard.tests.reference import compute_figures
from cordon.hazards.choices import Category, ControlType, Risk, Status
from cordon.hazards.filters import filter_hazards
from cordon.hazards.models import Hazard
from cordon.hazards.tests.factories import HazardFactory
from cordon.locations.tests.factories import PlantFactory, ZoneFactory

# Havana and Santiago change their clocks at midnight, and Lord Howe by half an hour.
TIME_ZONES = [
    "America/New_York",
    "America/Havana",
    "America/Santiago",
    "Europe/Madrid",
    "Asia/Kolkata",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
]
# The Sundays on which those zones change their clocks, and a week that spans two years.
ANCHOR_DATES = [
    date(2026, 3, 8),
    date(2026, 3, 29),
    date(2026, 4, 5),
    date(2026, 9, 6),
    date(2026, 10, 25),
    date(2026, 11, 1),
    date(2027, 1, 1),
]
BAR_KEYS = {
    "openByRisk": ["risk"],
    "byPlant": ["plantId"],
    "byZone": ["zoneId"],
    "byCategory": ["category"],
    "byControlType": ["controlType"],
    "recurringZones": ["zoneId", "category"],
}

OFFSETS_FROM_MIDNIGHT = st.sampled_from([-3600, -1, 0, 1, 3600]) | st.integers(0, 86_399)
# Days from the anchor date, and seconds from that day's local midnight.
MOMENTS = st.tuples(st.integers(-9, 9), OFFSETS_FROM_MIDNIGHT)
HAZARDS = st.fixed_dictionaries(
    {
        "zone_index": st.integers(0, 5),
        "status": st.just(Status.CLOSED.value) | st.sampled_from(Status.values),
        "category": st.sampled_from(Category.values),
        "risk": st.sampled_from(Risk.values),
        "recurring": st.booleans(),
        "control_type": st.sampled_from(["", *ControlType.values]),
        "moments": st.tuples(*[MOMENTS] * 5),
    }
)


@dataclass
class Scenario:
    anchor_date: date
    time_zones: list
    hazards: list
    day_offsets: tuple
    now_offset_hours: int
    plant_index: int | None
    category: str | None


SCENARIOS = st.builds(
    Scenario,
    anchor_date=st.sampled_from(ANCHOR_DATES),
    time_zones=st.lists(st.sampled_from(TIME_ZONES), min_size=3, max_size=3),
    hazards=st.lists(HAZARDS, min_size=8, max_size=25),
    day_offsets=st.tuples(st.integers(-8, 2), st.integers(0, 14)),
    now_offset_hours=st.integers(-48, 300),
    plant_index=st.none() | st.none() | st.integers(0, 2),
    category=st.none() | st.none() | st.sampled_from(Category.values),
)


def remove_filters(value):
    if isinstance(value, list):
        return [remove_filters(item) for item in value]
    if isinstance(value, dict):
        return {k: remove_filters(v) for k, v in value.items() if not k.lower().endswith("filter")}
    return value


def find_counts_with_filters(value):
    """Yield (count, list filter) for every pair such as openCount and openFilter."""
    if isinstance(value, list):
        for item in value:
            yield from find_counts_with_filters(item)
    elif isinstance(value, dict):
        for key, child in value.items():
            if key.lower().endswith("filter"):
                yield value[key.replace("filter", "count").replace("Filter", "Count")], child
            else:
                yield from find_counts_with_filters(child)


class FigurePropertyTests(TestCase):
    def build_hazard(self, values, zones, anchor_date):
        values = dict(values)
        zone = zones[values.pop("zone_index")]
        midnight = time(tzinfo=ZoneInfo(zone.plant.time_zone))
        reported_at, *later_times = (
            datetime.combine(anchor_date + timedelta(days=days), midnight).astimezone(UTC)
            + timedelta(seconds=seconds)
            for days, seconds in values.pop("moments")
        )
        acknowledged_at, closed_at, *due_times = (max(at, reported_at) for at in later_times)
        is_acknowledged = values["status"] not in ("Reported", "Assigned", "Invalid")
        return HazardFactory.build(
            **values,
            zone=zone,
            reporter=self.user,
            assignee=self.user,
            reported_at=reported_at,
            acknowledged_at=acknowledged_at if is_acknowledged else None,
            closed_at=closed_at if values["status"] == "Closed" else None,
            ack_due_at=min(due_times),
            close_due_at=max(due_times),
        )

    def arrange_scenario(self, scenario):
        """Store the scenario, and return its query, its time and the hazards that it selects."""
        self.user = UserFactory(roles=["ehs"])
        plants = [PlantFactory(time_zone=time_zone) for time_zone in scenario.time_zones]
        self.user.plants.set(plants)
        zones = [ZoneFactory(plant=plant) for plant in plants * 2]
        hazards = [self.build_hazard(h, zones, scenario.anchor_date) for h in scenario.hazards]
        Hazard.objects.bulk_create(hazards)
        # The user can open this one, but it is outside their plants.
        HazardFactory(reporter=self.user, reported_at=hazards[0].reported_at)

        first_date = scenario.anchor_date + timedelta(days=scenario.day_offsets[0])
        query = {"from": first_date, "to": first_date + timedelta(days=scenario.day_offsets[1])}
        if scenario.plant_index is not None:
            query["plant"] = plants[scenario.plant_index].id
            hazards = [hazard for hazard in hazards if hazard.plant_id == query["plant"]]
        if scenario.category:
            query["category"] = scenario.category
            hazards = [hazard for hazard in hazards if hazard.category == scenario.category]
        anchor_time = datetime.combine(scenario.anchor_date, time(tzinfo=UTC))
        return query, anchor_time + timedelta(hours=scenario.now_offset_hours), hazards

    def request_dashboard(self, query):
        client = APIClient()
        client.force_authenticate(self.user)
        return client.get("/dashboard", query).json()

    @settings(max_examples=60)
    @given(SCENARIOS)
    def test_every_figure_equals_the_in_memory_calculation(self, scenario):
        query, now, hazards = self.arrange_scenario(scenario)

        with time_machine.travel(now, tick=False):
            figures = remove_filters(self.request_dashboard(query))

        for name, keys in BAR_KEYS.items():
            counts = {tuple(bar[key] for key in keys): bar["count"] for bar in figures[name]}
            figures[name] = Counter(counts)
        assert figures == compute_figures(hazards, query["from"], query["to"], now)

    @settings(max_examples=15)
    @given(SCENARIOS)
    def test_every_count_equals_the_total_of_its_list_for_ehs(self, scenario):
        query, now, _hazards = self.arrange_scenario(scenario)

        with time_machine.travel(now, tick=False):
            pairs = list(find_counts_with_filters(self.request_dashboard(query)))
            totals = [
                filter_hazards(self.user, list_filter).count() for _count, list_filter in pairs
            ]

        assert len(pairs) >= 25
        assert totals == [count for count, _list_filter in pairs]
