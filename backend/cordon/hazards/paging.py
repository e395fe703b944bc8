"""Keyset paging, newest first. A cursor is the id of the previous page's last hazard."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet
from rest_framework.exceptions import ValidationError

from cordon.hazards.conditions import NEWEST_FIRST
from cordon.hazards.models import Hazard


class Page(NamedTuple):
    hazard_ids: list[UUID]
    next_cursor: UUID | None


def get_page(hazards: QuerySet[Hazard], *, cursor: UUID | None, limit: int) -> Page:
    if cursor:
        hazards = hazards.filter(build_older_condition(*_get_sort_key(cursor)))
    ids = list(hazards.order_by(*NEWEST_FIRST).values_list("id", flat=True)[: limit + 1])
    return Page(
        hazard_ids=ids[:limit],
        next_cursor=ids[limit - 1] if len(ids) > limit else None,
    )


def _get_sort_key(cursor: UUID) -> tuple[datetime, int]:
    sort_key = Hazard.objects.filter(id=cursor).values_list("reported_at", "ref_number").first()
    if sort_key is None:
        raise ValidationError({"cursor": "Not a nextCursor of this server."})
    return sort_key


def build_older_condition(reported_at: datetime, ref_number: int) -> Q:
    """Match the hazards that follow this sort key in NEWEST_FIRST order."""
    return Q(reported_at__lte=reported_at) & ~Q(reported_at=reported_at, ref_number__gte=ref_number)
