"""Who is told of a workflow event. The actor never is."""

from collections.abc import Iterable
from uuid import UUID

from cordon.accounts.models import Role, User
from cordon.accounts.selectors import filter_active_admins
from cordon.hazards.models import Escalation, Hazard
from cordon.hazards.services.context import ChangeContext
from cordon.locations.selectors import get_in_charge_ids
from cordon.notifications.models import NotificationType
from cordon.notifications.services import NotificationDraft, create_notifications

# Types whose actor can be the reporter acting as such.
REPORTER_TYPES = (NotificationType.REPORTED, NotificationType.HIGH_RISK, NotificationType.COMMENT)


def notify_users(
    context: ChangeContext,
    hazard: Hazard,
    notification_type: NotificationType,
    user_ids: Iterable[UUID | None],
) -> None:
    active_users = User.objects.filter(id__in=[id_ for id_ in user_ids if id_], is_active=True)
    _notify_active_users(
        context, hazard, notification_type, {*active_users.values_list("id", flat=True)}
    )


def notify_plant_ehs(
    context: ChangeContext, hazard: Hazard, notification_type: NotificationType
) -> None:
    ehs_ids = context.cache.get_plant_user_ids(hazard.plant_id, Role.EHS)
    _notify_active_users(context, hazard, notification_type, ehs_ids)


def notify_high_risk(context: ChangeContext, hazard: Hazard) -> None:
    """Alert EHS and the zone's in-charges; with none, the next level up, and finally the admins."""
    actor_ids = {context.user.id}
    responder_ids = context.cache.get_plant_user_ids(hazard.plant_id, Role.EHS) | get_in_charge_ids(
        hazard.zone_id
    )
    recipient_ids = (
        responder_ids - actor_ids
        or context.cache.get_plant_user_ids(hazard.plant_id, Role.HOD) - actor_ids
        or context.cache.get_plant_user_ids(hazard.plant_id, Role.MANAGEMENT) - actor_ids
    )
    if not recipient_ids:
        recipient_ids = get_admin_ids() - actor_ids
        # An admin of another plant could not open the hazard otherwise.
        Escalation.objects.bulk_create(
            [
                Escalation(hazard=hazard, user_id=user_id, plant_id=hazard.plant_id)
                for user_id in recipient_ids
            ],
            ignore_conflicts=True,
        )
    _notify_active_users(context, hazard, NotificationType.HIGH_RISK, recipient_ids)


def get_admin_ids() -> set[UUID]:
    return set(filter_active_admins().values_list("id", flat=True))


def _notify_active_users(
    context: ChangeContext, hazard: Hazard, notification_type: NotificationType, user_ids: set[UUID]
) -> None:
    params = {
        "refNo": hazard.ref_no,
        "zoneName": hazard.zone.name,
        "risk": hazard.risk,
        "category": hazard.category,
    }
    if _may_name_actor(context.user, hazard, notification_type):
        params["actorName"] = context.user.name
    # A confirmation that arrives after the closure is answered with the news.
    if notification_type != NotificationType.CONFIRMED_CLOSED:
        user_ids = user_ids - {context.user.id}
    create_notifications(
        [
            NotificationDraft(
                user_id=user_id,
                hazard_id=hazard.id,
                type=notification_type,
                params=params,
                is_urgent=notification_type == NotificationType.HIGH_RISK,
            )
            for user_id in user_ids
        ]
    )


def _may_name_actor(actor: User, hazard: Hazard, notification_type: NotificationType) -> bool:
    if notification_type == NotificationType.CONFIRMED_CLOSED:
        # Its recipients may see only the hazard's summary, which has no names.
        return False
    # Anonymous for EHS too: a push shows on a lock screen, and an email can be forwarded.
    is_confidential_reporter = hazard.confidential and actor.id == hazard.reporter_id
    return not (is_confidential_reporter and notification_type in REPORTER_TYPES)
