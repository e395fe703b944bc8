"""Phones store hazards with the names in them, so a rename resends the open ones.

Call these functions last in a transaction: they take the sync counter's lock.
"""

from uuid import UUID

from django.db.models import Q

from cordon.hazards.change_counter import mark_hazards_changed
from cordon.hazards.choices import OPEN_STATUSES
from cordon.hazards.models import Comment, Event, Hazard
from cordon.locations.models import Area, Plant, Zone
from cordon.notifications.sockets import broadcast_change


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
    rows = list(
        Hazard.objects.filter(condition, status__in=OPEN_STATUSES)
        .select_for_update(no_key=True)
        .order_by("id")
        .values_list("id", "plant_id")
    )
    broadcast_change(plant_ids={plant_id for _, plant_id in rows})
    mark_hazards_changed([hazard_id for hazard_id, _ in rows])
