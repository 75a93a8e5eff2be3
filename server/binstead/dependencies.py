"""Access to the objects that the entry point passed to `create_app`."""

from flask import current_app

from binstead.mail.mailer import Mailer
from binstead.settings import Settings
from binstead.subscriptions.verifier import ReceiptVerifier


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions["mailer"]
    return mailer


def get_receipt_verifier() -> ReceiptVerifier:
    receipt_verifier: ReceiptVerifier = current_app.extensions["receipt_verifier"]
    return receipt_verifier
