from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.functions import Lower

from cordon.accounts.models import User
from cordon.hazards.choices import OPEN_STATUSES
from cordon.hazards.models import Hazard


def search_users(
    *,
    search: str = "",
    role: str | None = None,
    plant_id: UUID | None = None,
    is_active: bool | None = None,
) -> QuerySet[User]:
    users = User.objects.order_by(Lower("name"), "id")
    for word in search.split():
        users = users.filter(
            Q(name__icontains=word) | Q(email__icontains=word) | Q(phone__contains=word)
        )
    if role:
        users = users.filter(roles__contains=[role])
    if plant_id:
        users = users.filter(plants=plant_id)
    if is_active is not None:
        users = users.filter(is_active=is_active)
    return users


def list_assigned_open_hazards(user_id: UUID) -> QuerySet[Hazard]:
    return (
        Hazard.objects.filter(assignee_id=user_id, status__in=OPEN_STATUSES)
        .select_related("plant", "zone")
        .order_by("close_due_at")
    )
