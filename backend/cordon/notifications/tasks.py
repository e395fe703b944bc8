from celery import shared_task

from cordon.notifications.delivery import deliver_due_notifications
from cordon.notifications.emails import send_emails
from cordon.notifications.push.messages import send_pushes


@shared_task
def deliver_pushes() -> None:
    if deliver_due_notifications(due_field="push_due_at", send_batch=send_pushes):
        deliver_pushes.delay()


@shared_task
def deliver_emails() -> None:
    if deliver_due_notifications(due_field="email_due_at", send_batch=send_emails):
        deliver_emails.delay()
