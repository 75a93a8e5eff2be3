"""Stands in for SMTP: prints each message and serves it at GET /dev/mailbox?email=."""

import sys
from collections import defaultdict

from flask import Response, jsonify, request

from binstead.mail.mailer import MailMessage


class DevMailbox:
    def __init__(self) -> None:
        self._messages_by_recipient: dict[str, list[MailMessage]] = defaultdict(list)

    def send_message(self, message: MailMessage) -> None:
        self._messages_by_recipient[message.recipient].append(message)
        text = f"\nTo: {message.recipient}\nSubject: {message.subject}\n\n{message.body}"
        # On Windows, a redirected stdout has a legacy code page that lacks most of Unicode.
        print(text.encode(sys.stdout.encoding, "replace").decode(sys.stdout.encoding), flush=True)

    def list_messages(self) -> Response:
        """Return the messages of the `email` query parameter, newest first."""
        email = request.args["email"].strip().lower()
        messages = reversed(self._messages_by_recipient[email])
        return jsonify([{"subject": message.subject, "body": message.body} for message in messages])
