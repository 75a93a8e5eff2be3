"""Assembles the production application from the environment."""

import sys

from flask import Flask
from pydantic import NonNegativeInt, ValidationError

from binstead.app import create_app
from binstead.logs import register_request_logging
from binstead.mail.smtp import SmtpMailer, SmtpSettings
from binstead.settings import Settings
from binstead.subscriptions.stores.settings import StoreSettings
from binstead.subscriptions.stores.store_verifier import create_store_verifier


class ProductionSettings(Settings, SmtpSettings, StoreSettings):
    # No default is safe: too low shares one address limit among all clients, and too high lets a
    # client choose its address.
    trusted_proxy_count: NonNegativeInt


def load_settings() -> ProductionSettings:
    """Read the environment. Exit with a line for each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Binstead cannot start. Fix these environment variables:", *lines]))


def create_production_app(settings: ProductionSettings) -> Flask:
    app = create_app(settings, SmtpMailer(settings), create_store_verifier(settings))
    register_request_logging(app)
    return app
