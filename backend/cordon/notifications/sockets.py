"""What the rest of the server may tell open sockets. Each call takes effect after commit."""

from collections.abc import Iterable
from uuid import UUID

from cordon.notifications.publisher import GroupMessage, publish_on_commit


def get_plant_group_name(plant_id: UUID) -> str:
    return f"plant.{plant_id}"


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def broadcast_change(
    *, plant_ids: Iterable[UUID] = (), user_ids: Iterable[UUID | None] = ()
) -> None:
    """Make phones pull. Reporters are in no plant group, so name them in user_ids."""
    group_names = [get_plant_group_name(plant_id) for plant_id in plant_ids]
    group_names += [get_user_group_name(user_id) for user_id in user_ids if user_id]
    publish_on_commit(messages=[GroupMessage(name, "send.hazards_changed") for name in group_names])


def broadcast_notifications_change(user_ids: Iterable[UUID]) -> None:
    publish_on_commit(
        messages=[
            GroupMessage(get_user_group_name(user_id), "send.notifications_changed")
            for user_id in user_ids
        ]
    )


def close_user_sockets(user_id: UUID) -> None:
    """A phone reconnects at once, and is then authorised by the user's new state."""
    publish_on_commit(messages=[GroupMessage(get_user_group_name(user_id), "close.socket")])
