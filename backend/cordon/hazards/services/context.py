from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from cordon.accounts.models import User
from cordon.hazards.choices import EventType
from cordon.hazards.models import Event, Hazard
from cordon.hazards.timers import get_sla_settings
from cordon.locations.selectors import get_plant_user_ids

Payload = Mapping[str, Any]


class BatchCache:
    """Reads that every report of a push would otherwise repeat."""

    def __init__(self) -> None:
        self.get_sla_settings = cache(get_sla_settings)
        self.get_plant_user_ids = cache(get_plant_user_ids)


@dataclass
class ChangeContext:
    """Who makes a change, and when. It lives for one transaction."""

    user: User
    change_id: UUID
    # The device time, clamped between the report and the receipt.
    at: datetime
    device_at: datetime | None
    received_at: datetime
    cache: BatchCache = field(default_factory=BatchCache)
    # Other hazards that the change has written, such as those whose recurring flag changed.
    other_hazard_ids: set[UUID] = field(default_factory=set)

    def record_event(
        self,
        hazard: Hazard,
        event_type: EventType,
        *,
        note: str | None = None,
        values: Mapping[str, tuple[object, object]] | None = None,
    ) -> None:
        """Append an event. `values` maps a field name to its (old, new) display values."""
        Event.objects.create(
            hazard=hazard,
            type=event_type,
            actor=self.user,
            note=note or None,
            at=self.received_at if event_type == EventType.CLOSED else self.at,
            device_at=self.device_at,
            received_at=self.received_at,
            changes=[
                {"field": name, "oldValue": _format_value(old), "newValue": _format_value(new)}
                for name, (old, new) in (values or {}).items()
                if old != new
            ],
        )


def _format_value(value: object) -> str | None:
    if isinstance(value, bool):
        return str(value).lower()
    return None if value is None else str(value)
