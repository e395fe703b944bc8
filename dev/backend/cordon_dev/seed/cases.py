"""Which sample hazards exist: a generated history, and recent ones that show each state."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random

from cordon.hazards.choices import Status

from . import scenarios
from .scenarios import Scenario

HISTORY_DAY_COUNT = 182
HISTORY_CASE_COUNT = 78
RECENT_DAY_COUNT = 8


@dataclass(frozen=True)
class Case:
    scenario: Scenario
    zone_name: str
    age: timedelta
    status: Status
    description_index: int = 0
    # None picks one of the plant's workers.
    reporter_login: str | None = None
    is_late: bool = False
    was_returned: bool = False
    is_confidential: bool = False
    has_first_response: bool = False
    has_discussion: bool = False
    confirmation_count: int = 0


RECENT_CASES = (
    Case(
        scenarios.BLOCKED_EXIT,
        "Loading dock",
        timedelta(minutes=35),
        Status.REPORTED,
        reporter_login="tomas.novak",
        has_first_response=True,
        confirmation_count=2,
    ),
    Case(
        scenarios.WATER_LEAK,
        "Wash bay",
        timedelta(hours=2),
        Status.REPORTED,
        reporter_login="reporter",
    ),
    Case(scenarios.OPEN_BOARD, "Boiler room", timedelta(hours=2, minutes=35), Status.ASSIGNED),
    Case(
        scenarios.TRAILING_CABLE,
        "Shift office",
        timedelta(hours=7),
        Status.REPORTED,
        1,
        "joy.mensah",
    ),
    Case(
        scenarios.FORKLIFT,
        "Loading dock",
        timedelta(hours=9),
        Status.ASSIGNED,
        2,
        "ravi.kumar",
        confirmation_count=1,
    ),
    Case(
        scenarios.MISSING_GUARD,
        "Packing line 1",
        timedelta(hours=19),
        Status.ACKNOWLEDGED,
        reporter_login="reporter",
        has_discussion=True,
    ),
    Case(
        scenarios.BLOCKED_EXIT, "Dry goods racks", timedelta(hours=21), Status.PENDING_VALIDATION, 1
    ),
    Case(
        scenarios.FLOUR_DUST,
        "Mill floor",
        timedelta(days=2),
        Status.ACKNOWLEDGED,
        1,
        "reporter",
        is_confidential=True,
        has_discussion=True,
    ),
    Case(scenarios.FORKLIFT, "Cold store 2", timedelta(days=4), Status.RETURNED),
    Case(
        scenarios.FALLING_STOCK,
        "Cold store 2",
        timedelta(days=5),
        Status.CLOSED,
        reporter_login="reporter",
    ),
    Case(scenarios.OVERFLOWING_WASTE, "Waste compound", timedelta(days=6), Status.INVALID),
    Case(
        scenarios.OIL_LEAK,
        "Fuel store",
        timedelta(days=6, hours=4),
        Status.PENDING_VALIDATION,
        reporter_login="reporter",
        was_returned=True,
        has_discussion=True,
    ),
    Case(
        scenarios.WATER_LEAK,
        "Boiler room",
        timedelta(days=12),
        Status.ACKNOWLEDGED,
        2,
        has_discussion=True,
    ),
    Case(scenarios.EXTINGUISHER, "Fuel store", timedelta(days=24), Status.PENDING_VALIDATION),
    Case(scenarios.BROKEN_FENCE, "Irrigation pond", timedelta(hours=5), Status.REPORTED),
    Case(scenarios.OIL_LEAK, "Diesel tank", timedelta(days=3), Status.ACKNOWLEDGED, 1),
    Case(scenarios.TRAILING_CABLE, "Sales desks", timedelta(days=1), Status.ASSIGNED),
)


def generate_finished_case(random: Random) -> Case:
    scenario, zone_name = random.choice(
        [(scenario, name) for scenario in scenarios.SCENARIOS for name in scenario.zone_names]
    )
    # Reports become more frequent over time, as they do after a roll-out.
    age_days = random.triangular(RECENT_DAY_COUNT, HISTORY_DAY_COUNT, RECENT_DAY_COUNT * 2)
    return Case(
        scenario,
        zone_name,
        age=timedelta(days=age_days),
        status=Status.INVALID if random.random() < 0.05 else Status.CLOSED,
        description_index=random.randrange(len(scenario.descriptions)),
        is_late=random.random() < 0.15,
        was_returned=random.random() < 0.12,
        has_discussion=random.random() < 0.15,
    )


def generate_cases(random: Random) -> list[Case]:
    return [*(generate_finished_case(random) for _ in range(HISTORY_CASE_COUNT)), *RECENT_CASES]
