from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from cordon_dev.deployment.processes import LOOPBACK_HOST, find_free_port


class SmtpInbox:
    """An aiosmtpd handler that keeps every message."""

    def __init__(self, port: int) -> None:
        self.port = port
        self.envelopes: list[Envelope] = []
        self.refused_addresses: set[str] = set()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.refused_addresses.intersection(envelope.rcpt_tos):
            return "450 Mailbox unavailable"
        self.envelopes.append(envelope)
        return "250 OK"

    def find_messages(self, address: str) -> list[EmailMessage]:
        return [
            message_from_bytes(envelope.original_content or b"", policy=policy.default)
            for envelope in self.envelopes
            if address in envelope.rcpt_tos
        ]


@contextmanager
def run_smtp_server() -> Iterator[SmtpInbox]:
    inbox = SmtpInbox(find_free_port())
    controller = Controller(inbox, hostname=LOOPBACK_HOST, port=inbox.port, ready_timeout=30)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
