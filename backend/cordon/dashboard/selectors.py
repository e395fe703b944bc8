from datetime import date, datetime
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone
from rest_framework.exceptions import NotFound, ValidationError

from cordon.accounts.models import User
from cordon.common.concurrency import run_queries_concurrently
from cordon.dashboard import figures
from cordon.dashboard.aggregates import Row
from cordon.dashboard.list_filters import ListFilters, describe_period
from cordon.dashboard.periods import Period
from cordon.dashboard.selection import Selection
from cordon.locations.models import Plant

DEFAULT_DAY_COUNT = 90
MAX_DAY_COUNT = 1096
# The slowest first, so that the last to start ends soonest.
FIGURE_GROUPS = (
    figures.get_closure_figures,
    figures.get_identified_figures,
    figures.get_zone_figures,
    figures.get_performance_figures,
    figures.get_previous_figures,
    figures.get_totals,
    figures.get_open_figures,
)


def get_dashboard(
    *,
    user: User,
    first_date: date | None = None,
    last_date: date | None = None,
    day_count: int = DEFAULT_DAY_COUNT,
    plant_id: UUID | None = None,
    category: str | None = None,
) -> Row:
    """Return the totals of the user's plants, whatever their role."""
    now = timezone.now()
    selection = Selection(plants=_get_plants(user, plant_id), category=category, now=now)
    last_date = last_date or _get_latest_local_date(selection.plants, now)
    period = (
        Period(first_date, last_date)
        if first_date
        else Period.from_day_count(last_date=last_date, day_count=day_count)
    )
    if not 1 <= period.day_count <= MAX_DAY_COUNT:
        raise ValidationError(
            {"from": [f"The range must span 1 to {MAX_DAY_COUNT} days, got {period.day_count}."]}
        )

    plant_filter = {"plant": plant_id} if plant_id else {"ownPlants": True}
    filters = ListFilters(plant_filter | ({"category": category} if category else {}))
    groups = run_queries_concurrently(
        [partial(get_figures, selection, period, filters) for get_figures in FIGURE_GROUPS]
    )
    dashboard = {name: value for group in groups for name, value in group.items()}
    week_pairs = zip(dashboard.pop("identifiedWeeks"), dashboard.pop("closedWeeks"), strict=True)
    weeks = [identified | closed for identified, closed in week_pairs]
    return {**describe_period(period), **dashboard, "weeks": weeks}


def _get_plants(user: User, plant_id: UUID | None) -> list[Plant]:
    plants = Plant.objects.filter(members=user).only("name", "time_zone").order_by("name")
    if plant_id is None:
        return list(plants)
    plant = plants.filter(id=plant_id).first()
    if plant is None:
        raise NotFound(f"Plant {plant_id} is not one of the caller's plants.")
    return [plant]


def _get_latest_local_date(plants: list[Plant], now: datetime) -> date:
    """Return today's date in the plant furthest east, so that no plant's today is left out."""
    dates = (now.astimezone(ZoneInfo(plant.time_zone)).date() for plant in plants)
    return max(dates, default=now.date())
