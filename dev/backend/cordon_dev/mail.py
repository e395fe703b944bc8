"""A mail backend that prints each message and keeps the recent ones for GET /dev/emails."""

from collections import deque
from collections.abc import Sequence
from typing import TypedDict

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class SentEmail(TypedDict):
    to: str
    subject: str
    body: str


sent_emails: deque[SentEmail] = deque(maxlen=5000)


class RecordingEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for address in message.to:
                sent_emails.appendleft(
                    {"to": address, "subject": str(message.subject), "body": str(message.body)}
                )
                print(f"Email to {address}: {message.subject}", flush=True)
        return len(email_messages)
