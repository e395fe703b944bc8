from dataclasses import dataclass
from datetime import date, timedelta
from typing import Self

DAYS_PER_WEEK = 7
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """Plant-local dates, both inclusive."""

    first_date: date
    last_date: date

    @classmethod
    def from_day_count(cls, *, last_date: date, day_count: int) -> Self:
        return cls(last_date - timedelta(days=day_count - 1), last_date)

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1

    def get_previous(self) -> Self:
        """Return the period of the same length that ends the day before this one."""
        return self.from_day_count(last_date=self.first_date - ONE_DAY, day_count=self.day_count)

    def split_into_weeks(self) -> list["Period"]:
        """Return weeks from Monday; the first and the last are cut to this period."""
        weeks = []
        first_date = self.first_date
        while first_date <= self.last_date:
            next_monday = first_date + timedelta(days=DAYS_PER_WEEK - first_date.weekday())
            weeks.append(Period(first_date, min(next_monday - ONE_DAY, self.last_date)))
            first_date = next_monday
        return weeks
