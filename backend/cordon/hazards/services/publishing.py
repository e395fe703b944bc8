from collections.abc import Collection
from uuid import UUID

from cordon.hazards.change_counter import mark_hazards_changed
from cordon.hazards.models import Hazard
from cordon.notifications.sockets import broadcast_change


def publish_hazards(hazards: Collection[Hazard], other_hazard_ids: Collection[UUID] = ()) -> None:
    """Make phones pull these locked hazards. It must be the last step of the transaction."""
    broadcast_change(
        plant_ids={hazard.plant_id for hazard in hazards},
        user_ids={id_ for hazard in hazards for id_ in (hazard.reporter_id, hazard.assignee_id)},
    )
    mark_hazards_changed({*(hazard.id for hazard in hazards), *other_hazard_ids})
