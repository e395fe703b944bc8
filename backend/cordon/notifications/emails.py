import logging
from collections.abc import Sequence
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import EmailMultiAlternatives, get_connection
from django.template.loader import render_to_string
from django.utils import translation
from django.utils.translation import gettext, gettext_noop

from cordon.notifications.models import Notification
from cordon.notifications.texts import render_text

logger = logging.getLogger(__name__)

RISK_LABELS = {
    "High": gettext_noop("High"),
    "Medium": gettext_noop("Medium"),
    "Low": gettext_noop("Low"),
}
CATEGORY_LABELS = {
    "Safety": gettext_noop("Safety"),
    "Health": gettext_noop("Health"),
    "Environment": gettext_noop("Environment"),
    "NearMiss": gettext_noop("Near-miss"),
}


def send_emails(notifications: Sequence[Notification]) -> set[int]:
    """Send over one SMTP connection, and return the ids of the notifications to retry."""
    unsent_ids = {notification.id for notification in notifications}
    try:
        with get_connection() as connection:
            for notification in notifications:
                try:
                    connection.send_messages([build_email(notification)])
                except (SMTPRecipientsRefused, SMTPDataError) as error:
                    logger.warning(
                        "SMTP refused notification %s: %s", notification.id, type(error).__name__
                    )
                else:
                    unsent_ids.remove(notification.id)
    except OSError as error:
        logger.warning("SMTP connection failed with %d emails unsent: %r", len(unsent_ids), error)
    return unsent_ids


def build_email(notification: Notification) -> EmailMultiAlternatives:
    user, params = notification.user, notification.params
    text = render_text(notification, user.language)
    with translation.override(user.language):
        context = {
            "language": user.language,
            "title": text.title,
            "body": text.body,
            "details": [
                (gettext("Reference"), params["refNo"]),
                (gettext("Zone"), params["zoneName"]),
                (gettext("Risk"), gettext(RISK_LABELS[params["risk"]])),
                (gettext("Category"), gettext(CATEGORY_LABELS[params["category"]])),
            ],
            "hazard_url": f"{settings.PUBLIC_URL}/h/{notification.hazard_id}",
        }
        subject = f"{text.title} · {params['refNo']} · {params['zoneName']}"
        email = EmailMultiAlternatives(
            # A line break in a zone name would make the header invalid.
            subject=" ".join(subject.split()),
            body=render_to_string("mail/alert.txt", context),
            to=[user.email],
            headers={"Auto-Submitted": "auto-generated"},
        )
        email.attach_alternative(render_to_string("mail/alert.html", context), "text/html")
    return email
