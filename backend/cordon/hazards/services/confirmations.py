"""Workers who saw a hazard too. They are counted, and told when it closes."""

from uuid import UUID

from cordon.hazards.choices import Status
from cordon.hazards.models import Confirmation, Hazard
from cordon.hazards.services.context import ChangeContext
from cordon.hazards.services.locking import lock_hazards
from cordon.hazards.services.notifying import notify_users
from cordon.notifications.models import NotificationType


def get_confirmer_ids(hazard: Hazard) -> set[UUID]:
    return set(hazard.confirmations.values_list("user_id", flat=True))


def add_confirmations(context: ChangeContext, hazard: Hazard, user_ids: set[UUID]) -> None:
    """Count each user once, never the reporter. The caller saves the locked hazard."""
    new_user_ids = user_ids - get_confirmer_ids(hazard) - {hazard.reporter_id}
    Confirmation.objects.bulk_create(
        Confirmation(hazard=hazard, user_id=user_id) for user_id in new_user_ids
    )
    hazard.confirmation_count += len(new_user_ids)
    if hazard.status == Status.CLOSED:
        notify_users(context, hazard, NotificationType.CONFIRMED_CLOSED, new_user_ids)
    elif hazard.duplicate_of_id is not None:
        # No zone lock: nothing waits for an Invalid hazard while it holds that hazard's original.
        [original] = lock_hazards(Hazard.objects.filter(id=hazard.duplicate_of_id))
        confirm_original(context, original, new_user_ids)


def confirm_original(context: ChangeContext, original: Hazard, user_ids: set[UUID]) -> None:
    """Carry the workers of a duplicate over to its locked original."""
    add_confirmations(context, original, user_ids)
    original.save(update_fields=["confirmation_count"])
    context.other_hazard_ids.add(original.id)
