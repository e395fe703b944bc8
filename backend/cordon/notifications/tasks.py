from celery import shared_task

from cordon.notifications.delivery import deliver_due_notifications
from cordon.notifications.emails import send_emails
from cordon.notifications.push.messages import send_pushes

# During a backlog each request starts a chain of batches. Expiry thins the chains out, so that one
# channel cannot fill the queue; beat restarts delivery in any case.
TASK_EXPIRY_SECONDS = 5


@shared_task(expires=TASK_EXPIRY_SECONDS)
def deliver_pushes() -> None:
    if deliver_due_notifications(due_field="push_due_at", send_batch=send_pushes):
        deliver_pushes.delay()


@shared_task(expires=TASK_EXPIRY_SECONDS)
def deliver_emails() -> None:
    if deliver_due_notifications(due_field="email_due_at", send_batch=send_emails):
        deliver_emails.delay()
