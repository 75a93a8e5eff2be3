import re

from binstead.mail.mailer import MailUnavailableError


class FakeMailer:
    """Records messages, or fails while `is_available` is false."""

    def __init__(self):
        self.messages = []
        self.is_available = True

    def send_message(self, message):
        if not self.is_available:
            raise MailUnavailableError("connection refused")
        self.messages.append(message)

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].body).group()
