from uuid import UUID

from cordon.accounts.models import Role, User
from cordon.common.compiled_queries import CompiledQuery, Parameter

PLANT_MEMBER_QUERIES = {
    role: CompiledQuery(
        User.objects.filter(
            plants=Parameter("plant_id"), roles__contains=[role], is_active=True
        ).values_list("id")
    )
    for role in Role.values
}


def get_plant_user_ids(plant_id: UUID, role: str) -> set[UUID]:
    """Return the active members of the plant who have `role`."""
    return set(PLANT_MEMBER_QUERIES[role].fetch_values(plant_id=plant_id))


def get_in_charge_ids(zone_id: UUID) -> set[UUID]:
    """Return the active in-charges of the zone."""
    return set(User.objects.filter(zones=zone_id, is_active=True).values_list("id", flat=True))
