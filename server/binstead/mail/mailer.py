"""The interface between the use cases and email delivery."""

from dataclasses import dataclass
from typing import Protocol


class MailUnavailableError(Exception):
    """The mail server did not accept the message."""


@dataclass(frozen=True, kw_only=True)
class MailMessage:
    """A plain-text email. Users' text belongs in `body`, because mail headers are decoded."""

    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Deliver `message`, or raise MailUnavailableError."""
