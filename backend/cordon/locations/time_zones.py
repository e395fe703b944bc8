from datetime import timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone


def get_utc_offset_minutes(time_zone: str) -> int:
    """Return the current offset of the IANA zone `time_zone`; east of Greenwich is positive."""
    offset = timezone.now().astimezone(ZoneInfo(time_zone)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
