"""Email delivery over SMTP, always encrypted and with the server's certificate verified."""

import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

from pydantic import EmailStr, PositiveFloat, SecretStr

from binstead.mail.mailer import MailMessage, MailUnavailableError
from binstead.settings import EnvironmentSettings


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr
    smtp_timeout_seconds: PositiveFloat = 10


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # Without a context, smtplib accepts any certificate.
        self._tls_context = ssl.create_default_context()

    def send_message(self, message: MailMessage) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.smtp_username:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                connection.send_message(self._build_email(message))
        except OSError as error:
            # The error's own text is omitted, because a server's reply can quote the message.
            raise MailUnavailableError(
                f"{type(error).__name__} from {settings.smtp_host}:{settings.smtp_port}"
            ) from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        timeout = self._settings.smtp_timeout_seconds
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)

    def _build_email(self, message: MailMessage) -> EmailMessage:
        sender = Address("Binstead", addr_spec=self._settings.smtp_sender)
        email = EmailMessage()
        email["From"] = sender
        email["To"] = message.recipient
        email["Subject"] = message.subject
        email["Date"] = formatdate()
        email["Message-ID"] = make_msgid(domain=sender.domain)
        email.set_content(message.body, cte="quoted-printable")
        return email
