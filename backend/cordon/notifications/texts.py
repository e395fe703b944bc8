"""The words of a notification, shared by the list, the push and the email."""

from collections.abc import Mapping
from typing import NamedTuple

from django.utils import translation
from django.utils.translation import gettext, gettext_noop

from cordon.notifications.models import Notification, NotificationType

TITLES: dict[str, str] = {
    NotificationType.REPORTED: gettext_noop("New hazard to review"),
    NotificationType.HIGH_RISK: gettext_noop("High risk: immediate attention"),
    NotificationType.ASSIGNED: gettext_noop("Assigned to you"),
    NotificationType.REVIEWED: gettext_noop("Your report is assigned"),
    NotificationType.ACKNOWLEDGED: gettext_noop("Work has started"),
    NotificationType.ACTION_ADDED: gettext_noop("Corrective action added"),
    NotificationType.SUBMITTED: gettext_noop("Ready to validate"),
    NotificationType.RETURNED: gettext_noop("Returned for more work"),
    NotificationType.CLOSED: gettext_noop("Hazard closed"),
    NotificationType.REJECTED: gettext_noop("Report not accepted"),
    NotificationType.DUPLICATE: gettext_noop("Thank you, it was already reported"),
    NotificationType.COMMENT: gettext_noop("New comment"),
    NotificationType.FIRST_RESPONSE: gettext_noop("Someone is responding"),
    NotificationType.CONFIRMED_CLOSED: gettext_noop("A hazard you flagged is fixed"),
    NotificationType.VALIDATION_NEEDED: gettext_noop("Your validation is needed"),
    NotificationType.SLA_WARNING: gettext_noop("Due soon"),
    NotificationType.ESCALATED_LEVEL_1: gettext_noop("Overdue: escalated to level 1"),
    NotificationType.ESCALATED_LEVEL_2: gettext_noop("Overdue: escalated to level 2"),
}

BODIES: dict[str, str] = {
    NotificationType.REPORTED: gettext_noop("{refNo} was reported in {zoneName}."),
    NotificationType.HIGH_RISK: gettext_noop("{refNo} in {zoneName} needs someone there now."),
    NotificationType.ASSIGNED: gettext_noop("{actorName} assigned {refNo} in {zoneName} to you."),
    NotificationType.REVIEWED: gettext_noop("{refNo} in {zoneName} now has someone to fix it."),
    NotificationType.ACKNOWLEDGED: gettext_noop("{actorName} acknowledged {refNo} in {zoneName}."),
    NotificationType.ACTION_ADDED: gettext_noop(
        "{actorName} recorded an action on {refNo} in {zoneName}."
    ),
    NotificationType.SUBMITTED: gettext_noop(
        "{actorName} submitted {refNo} in {zoneName} for validation."
    ),
    NotificationType.RETURNED: gettext_noop("{actorName} returned {refNo} in {zoneName}."),
    NotificationType.CLOSED: gettext_noop("{refNo} in {zoneName} is fixed and validated."),
    NotificationType.REJECTED: gettext_noop(
        "{refNo} in {zoneName} was marked invalid. Open it to see why."
    ),
    NotificationType.DUPLICATE: gettext_noop(
        "{refNo} in {zoneName} matches an earlier report. We will tell you when it is fixed."
    ),
    NotificationType.COMMENT: gettext_noop("{actorName} commented on {refNo} in {zoneName}."),
    NotificationType.FIRST_RESPONSE: gettext_noop(
        "{actorName} is responding to {refNo} in {zoneName}."
    ),
    NotificationType.CONFIRMED_CLOSED: gettext_noop(
        "{refNo} in {zoneName} is closed. Thank you for speaking up."
    ),
    NotificationType.VALIDATION_NEEDED: gettext_noop(
        "No EHS reviewer at the plant can validate {refNo} in {zoneName}."
    ),
}

WARNING_BODIES = {
    "ack": gettext_noop("{refNo} in {zoneName} must be acknowledged soon."),
    "close": gettext_noop("{refNo} in {zoneName} must be closed soon."),
}

OVERDUE_BODIES = {
    "ack": gettext_noop("{refNo} in {zoneName} was not acknowledged in time."),
    "close": gettext_noop("{refNo} in {zoneName} was not closed in time."),
}


class NotificationText(NamedTuple):
    title: str
    body: str


def render_text(notification: Notification, language: str) -> NotificationText:
    with translation.override(language):
        return NotificationText(
            title=gettext(TITLES[notification.type]),
            body=render_body(notification.type, notification.params),
        )


def render_body(notification_type: str, params: Mapping[str, str]) -> str:
    if notification_type in BODIES:
        # actorName is absent when the actor is a confidential reporter.
        values = {"actorName": gettext("The reporter"), **params}
        return gettext(BODIES[notification_type]).format_map(values)

    is_warning = notification_type == NotificationType.SLA_WARNING
    sentences = [gettext((WARNING_BODIES if is_warning else OVERDUE_BODIES)[params["timer"]])]
    if "responderName" in params:
        sentences.append(gettext("First response by {responderName}."))
    return " ".join(sentences).format_map(params)
