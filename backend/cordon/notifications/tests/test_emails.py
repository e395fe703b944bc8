from datetime import timedelta

import pytest
from django.utils import timezone

from cordon.accounts.tests.factories import UserFactory
from cordon.notifications.emails import build_email
from cordon.notifications.tasks import deliver_emails
from cordon.notifications.tests.factories import NotificationFactory
from cordon_dev.deployment.processes import find_free_port
from cordon_dev.deployment.smtp_server import run_smtp_server

pytestmark = pytest.mark.django_db


@pytest.fixture
def inbox(settings):
    with run_smtp_server() as smtp_inbox:
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST = "127.0.0.1"
        settings.EMAIL_PORT = smtp_inbox.port
        yield smtp_inbox


def test_routine_notification_is_not_emailed(user, notify_users, mailoutbox):
    notify_users(user, type="comment")

    assert mailoutbox == []


def test_text_and_html_link_to_hazard():
    notification = NotificationFactory()

    email = build_email(notification)

    link = f"https://cordon.test/h/{notification.hazard_id}"
    assert link in email.body
    assert f'href="{link}"' in email.alternatives[0].content


def test_markup_in_zone_name_stays_text():
    email = build_email(NotificationFactory(params__zoneName="<b>R&D</b> {refNo}"))

    assert "in <b>R&D</b> {refNo}." in email.body
    assert "<b>" not in email.alternatives[0].content


def test_line_break_in_zone_name_stays_out_of_subject():
    email = build_email(NotificationFactory(params__zoneName="Dock\r\nEast"))

    assert email.subject.endswith("Dock East")


def test_email_is_in_recipient_language():
    email = build_email(NotificationFactory(user__language="es"))

    assert "Abrir en Cordon" in email.body


def test_refused_address_does_not_block_others(inbox, notify_users):
    refused_user, accepted_user = UserFactory.create_batch(2)
    inbox.refused_addresses.add(refused_user.email)

    notify_users(refused_user, accepted_user, is_urgent=True)

    assert len(inbox.find_messages(accepted_user.email)) == 1


def test_email_is_retried_after_smtp_outage(inbox, user, notify_users, settings, time_machine):
    settings.EMAIL_PORT = find_free_port()
    notify_users(user, is_urgent=True)
    settings.EMAIL_PORT = inbox.port
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    deliver_emails()

    assert len(inbox.find_messages(user.email)) == 1
