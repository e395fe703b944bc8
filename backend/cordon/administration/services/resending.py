"""Phones store hazards with the names in them, so a rename resends the open ones.

Call these functions last in a transaction: they take the sync counter's lock.
"""

from uuid import UUID

from django.db.models import Q

from cordon.hazards.choices import OPEN_STATUSES
from cordon.hazards.conditions import IS_OPEN
from cordon.hazards.models import Comment, Event, Hazard
from cordon.hazards.services.locking import lock_hazards, lock_zones
from cordon.hazards.services.publishing import publish_hazards
from cordon.locations.models import Area, Plant, Zone


def resend_hazards_at_location(location: Plant | Area | Zone) -> None:
    if isinstance(location, Plant):
        _resend_open_hazards(Q(plant=location))
    elif isinstance(location, Area):
        _resend_open_hazards(Q(plant_id=location.plant_id, area=location))
    else:
        _resend_open_hazards(Q(zone=location))


def resend_hazards_naming_users(user_ids: list[UUID]) -> None:
    if not user_ids:
        return
    # Every action has an event by its author, so events cover actions.
    events = Event.objects.filter(actor_id__in=user_ids, hazard__status__in=OPEN_STATUSES)
    comments = Comment.objects.filter(author_id__in=user_ids)
    _resend_open_hazards(
        Q(reporter_id__in=user_ids)
        | Q(assignee_id__in=user_ids)
        | Q(id__in=events.values("hazard_id"))
        | Q(id__in=comments.values("hazard_id"))
    )


def _resend_open_hazards(condition: Q) -> None:
    hazards = Hazard.objects.filter(condition, IS_OPEN)
    lock_zones(hazards.values_list("zone_id", flat=True))
    publish_hazards(lock_hazards(hazards))
