"""The development application: the real one, with stand-ins for email and the app stores."""

from flask import Flask
from flask_cors import CORS
from pydantic import HttpUrl, SecretStr

from binstead.app import create_app
from binstead.settings import Settings
from dev import subscription_routes
from dev.mailbox import DevMailbox
from dev.receipt_verifier import DevReceiptVerifier

RELAXED_LIMIT = 1_000_000
PREFLIGHT_MAX_AGE_SECONDS = 24 * 60 * 60


def create_dev_app(database_url: str, public_url: str) -> Flask:
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr("secret-key-for-development-use-only"),
        public_url=HttpUrl(public_url),
        codes_per_email_limit=RELAXED_LIMIT,
        failures_per_email_limit=RELAXED_LIMIT,
        sign_in_requests_per_address_limit=RELAXED_LIMIT,
        invitations_per_user_limit=RELAXED_LIMIT,
        receipts_per_user_limit=RELAXED_LIMIT,
    )
    mailbox = DevMailbox()
    app = create_app(settings, mailbox, DevReceiptVerifier())
    app.add_url_rule("/dev/mailbox", view_func=mailbox.list_messages)
    app.register_api(subscription_routes.blueprint)
    # Only the browser preview needs CORS.
    CORS(
        app,
        expose_headers=["Content-Disposition", "ETag", "Farm-Revision"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
    return app
