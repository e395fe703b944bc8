from dataclasses import dataclass
from typing import Any

from cordon.dashboard.aggregates import Row
from cordon.dashboard.periods import Period


def describe_period(period: Period) -> Row:
    return {"from": period.first_date, "to": period.last_date}


@dataclass(frozen=True)
class ListFilters:
    """Builds `GET /hazards` queries that keep the dashboard's plant and category."""

    base: Row

    def build(self, **values: Any) -> Row:
        return {**self.base, "state": "valid", **values}

    def build_reported(self, period: Period, **values: Any) -> Row:
        return self.build(**describe_period(period), **values)

    def build_closed(self, period: Period, **values: Any) -> Row:
        return self.build(closedFrom=period.first_date, closedTo=period.last_date, **values)
