"""Keyset paging, newest first. A cursor is the id of the previous page's last hazard."""

from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Q, QuerySet, Window
from rest_framework.exceptions import ValidationError

from cordon.common.lookups import IdIn
from cordon.hazards.conditions import NEWEST_FIRST
from cordon.hazards.models import Hazard


class Page(NamedTuple):
    hazards: QuerySet[Hazard]
    next_cursor: UUID | None
    total_count: int


def get_page(
    hazards: QuerySet[Hazard], *, cursor: UUID | None, limit: int, is_search: bool
) -> Page:
    hazards = hazards.order_by(*NEWEST_FIRST)
    if is_search and cursor is None:
        # Counting in the same query makes the planner use the search index; for a rare word it
        # would otherwise walk the whole table by date.
        rows = list(hazards.values_list("id", Window(Count("*")))[: limit + 1])
        ids = [id_ for id_, _ in rows]
        total_count = rows[0][1] if rows else 0
    else:
        remaining_hazards = hazards.filter(_build_older_condition(cursor)) if cursor else hazards
        ids = list(remaining_hazards.values_list("id", flat=True)[: limit + 1])
        total_count = hazards.count() if cursor or len(ids) > limit else len(ids)
    return Page(
        hazards=Hazard.objects.filter(IdIn("id", ids[:limit])).order_by(*NEWEST_FIRST),
        next_cursor=ids[limit - 1] if len(ids) > limit else None,
        total_count=total_count,
    )


def _build_older_condition(cursor: UUID) -> Q:
    sort_key = Hazard.objects.filter(id=cursor).values_list("reported_at", "ref_number").first()
    if sort_key is None:
        raise ValidationError({"cursor": "Not a nextCursor of this server."})
    reported_at, ref_number = sort_key
    return Q(reported_at__lte=reported_at) & ~Q(reported_at=reported_at, ref_number__gte=ref_number)
