"""Input limits. `export_workflow` hands them to the app. Lengths are in code points."""

from typing import NamedTuple


class Limit(NamedTuple):
    min: int
    max: int


DESCRIPTION = Limit(10, 2000)
ACTION_DESCRIPTION = Limit(1, 2000)
NOTE = Limit(1, 2000)
RETURN_NOTE = Limit(10, 2000)
COMMENT = Limit(1, 2000)
HAZARD_PHOTOS = Limit(1, 5)
BEFORE_PHOTOS = Limit(0, 5)
AFTER_PHOTOS = Limit(1, 5)
RISK_SCALE = Limit(1, 5)

MAX_FUTURE_DAYS = 7
MAX_PHOTO_BYTES = 25 * 1024 * 1024
MAX_PHOTO_PIXELS = 64_000_000
