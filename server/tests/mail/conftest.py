"""A real SMTP server on loopback, with a certificate from a generated authority."""

import socket
import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult


class RecordingHandler:
    def __init__(self):
        self.emails = []

    async def handle_DATA(self, server, session, envelope):
        self.emails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"binstead", b"smtp-password"), handled=False)


@pytest.fixture
def port():
    """A port with no listener. It stays bound, so no other pytest-xdist worker is assigned it."""
    with socket.socket() as reserved_socket:
        reserved_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reserved_socket.bind(("", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
def start_smtp_server(port, trusted_authority):
    """Start a server and return the list of the emails that it receives."""

    def start_smtp_server(security="starttls", authority=trusted_authority, identity="127.0.0.1"):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(identity).configure_cert(context)
        controller = Controller(
            RecordingHandler(),
            hostname="127.0.0.1",
            port=port,
            # The default is a DNS lookup, which can exceed the controller's start timeout.
            server_hostname="smtp.example.com",
            ssl_context=context if security == "tls" else None,
            tls_context=context if security == "starttls" else None,
            authenticator=check_credentials,
        )
        controller.start()
        stack.callback(controller.stop)
        return controller.handler.emails

    with ExitStack() as stack:
        yield start_smtp_server
