from uuid import UUID

from cordon.accounts.models import User


def get_plant_user_ids(plant_id: UUID, role: str) -> set[UUID]:
    """Return the active members of the plant who have `role`."""
    users = User.objects.filter(plants=plant_id, roles__contains=[role], is_active=True)
    return set(users.values_list("id", flat=True))


def get_in_charge_ids(zone_id: UUID) -> set[UUID]:
    """Return the active in-charges of the zone."""
    return set(User.objects.filter(zones=zone_id, is_active=True).values_list("id", flat=True))
