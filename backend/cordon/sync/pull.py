"""Pages through the hazards that changed after a cursor, in commit order."""

from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Count, F, Q, Window
from django.utils import timezone

from cordon.accounts.models import User
from cordon.hazards.change_counter import get_change_counter
from cordon.hazards.conditions import IS_OPEN
from cordon.hazards.models import Hazard
from cordon.hazards.serialization import serialize_hazards
from cordon.hazards.visibility import Scope
from cordon.sync.cursor import LAST_HAZARD_ID, Cursor, compute_fingerprint

PAGE_SIZE = 200
FINISHED_HAZARD_RETENTION = timedelta(days=90)
# "+ 0" hides the order from the planner, which would walk the whole history along its index.
COMMIT_ORDER = (F("change_sequence") + 0, "id")


def pull_changes(*, user: User, since: str | None) -> dict[str, Any]:
    now = timezone.now()
    # Read first: every change up to this value has committed, with the access that it granted.
    counter = get_change_counter()
    scope = Scope(user)
    fingerprint = compute_fingerprint(counter.epoch, scope)

    start = Cursor.decode(since) if since else None
    is_full_pull = False
    if not start or start.fingerprint != fingerprint or start.change_sequence > counter.value:
        start = Cursor(fingerprint, counter.value, -1, LAST_HAZARD_ID)
        is_full_pull = True
    end = replace(start, change_sequence=counter.value, hazard_id=LAST_HAZARD_ID)

    rows: list[dict[str, Any]] = []
    removed_hazard_ids: list[UUID] = []
    remaining_count = 0
    if start != end:
        visible_hazards = scope.filter_visible_hazards()
        changed_hazards = visible_hazards.filter(
            _build_range_condition(start, end), _build_retention_condition(start, now)
        ).order_by(*COMMIT_ORDER)
        page = list(
            changed_hazards.values_list("change_sequence", "id", Window(Count("*")))[:PAGE_SIZE]
        )
        rows = serialize_hazards((hazard_id for _, hazard_id, _ in page), scope)
        remaining_count = page[0][-1] - len(page) if page else 0
        if remaining_count:
            # Not the last row's revision: that hazard may have changed again since it was selected.
            change_sequence, hazard_id, _ = page[-1]
            end = replace(end, change_sequence=change_sequence, hazard_id=hazard_id)
        if scope.zone_ids and not is_full_pull:
            moved_hazards = Hazard.objects.filter(
                _build_range_condition(start, end), previous_zone_id__in=scope.zone_ids
            )
            removed_hazard_ids = list(
                moved_hazards.values_list("id", flat=True).difference(
                    (moved_hazards & visible_hazards).values_list("id", flat=True)
                )
            )

    return {
        "hazards": rows,
        "removedHazardIds": removed_hazard_ids,
        "cursor": end.encode(),
        "hasMore": remaining_count > 0,
        "remainingCount": remaining_count,
        "resetRequired": is_full_pull and bool(since),
        "serverTime": now,
    }


def _build_range_condition(start: Cursor, end: Cursor) -> Q:
    """Match the positions after `start`, up to and including `end`."""
    return (
        Q(change_sequence__range=(start.change_sequence, end.change_sequence))
        & ~Q(change_sequence=start.change_sequence, id__lte=start.hazard_id)
        & ~Q(change_sequence=end.change_sequence, id__gt=end.hazard_id)
    )


def _build_retention_condition(start: Cursor, now: datetime) -> Q:
    cutoff = now - FINISHED_HAZARD_RETENTION
    return (
        IS_OPEN
        | Q(closed_at__gte=cutoff)
        | Q(rejected_at__gte=cutoff)
        | Q(change_sequence__gt=start.baseline)
    )
