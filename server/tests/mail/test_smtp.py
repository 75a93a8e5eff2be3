import socket

import pytest
import trustme

from binstead.mail.mailer import MailMessage, MailUnavailableError
from binstead.mail.smtp import SmtpMailer, SmtpSettings

MESSAGE = MailMessage(recipient="ann@example.com", subject="Ferme Côté", body="Blé: 1,200 bu")


def send_message(port, **overrides):
    settings = SmtpSettings(
        smtp_host="127.0.0.1", smtp_port=port, smtp_sender="hello@example.com", **overrides
    )
    SmtpMailer(settings).send_message(MESSAGE)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_message_arrives_unchanged(start_smtp_server, port, security):
    emails = start_smtp_server(security)

    send_message(port, smtp_security=security)

    [email] = emails
    assert (email["From"], email["To"]) == ("Binstead <hello@example.com>", MESSAGE.recipient)
    assert (email["Subject"], email.get_content().strip()) == (MESSAGE.subject, MESSAGE.body)


def test_right_password_is_accepted(start_smtp_server, port):
    emails = start_smtp_server()

    send_message(port, smtp_username="binstead", smtp_password="smtp-password")

    assert len(emails) == 1


def test_wrong_password_is_an_outage(start_smtp_server, port):
    start_smtp_server()

    with pytest.raises(MailUnavailableError, match="SMTPAuthenticationError"):
        send_message(port, smtp_username="binstead", smtp_password="wrong")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_certificate_from_an_unknown_authority_is_refused(start_smtp_server, port, security):
    start_smtp_server(security, authority=trustme.CA())

    with pytest.raises(MailUnavailableError, match="SSLCertVerificationError"):
        send_message(port, smtp_security=security)


def test_certificate_for_another_host_is_refused(start_smtp_server, port):
    start_smtp_server(identity="mail.example.com")

    with pytest.raises(MailUnavailableError, match="SSLCertVerificationError"):
        send_message(port)


def test_server_without_encryption_is_refused(start_smtp_server, port):
    start_smtp_server(security=None)

    with pytest.raises(MailUnavailableError, match="SMTPNotSupportedError"):
        send_message(port)


def test_port_without_a_server_is_an_outage(port):
    with pytest.raises(MailUnavailableError, match=f"from 127.0.0.1:{port}"):
        send_message(port)


def test_server_that_never_responds_times_out(port):
    with socket.create_server(("127.0.0.1", port)), pytest.raises(MailUnavailableError) as raised:
        send_message(port, smtp_timeout_seconds=0.05)

    assert "timed out" in str(raised.value.__cause__)
