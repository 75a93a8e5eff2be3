"""The application factory."""

from flask_compress import Compress
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI

from binstead import health
from binstead.accounts import routes as account_routes
from binstead.auth import routes as auth_routes
from binstead.bins import routes as bin_routes
from binstead.blueprints import SECURITY_SCHEME_NAME
from binstead.database import db
from binstead.error_handlers import raise_request_error, register_error_handlers
from binstead.exports import routes as export_routes
from binstead.farms import routes as farm_routes
from binstead.grain_types import routes as grain_type_routes
from binstead.invitations import join_page
from binstead.invitations import routes as invitation_routes
from binstead.json_provider import JsonProvider
from binstead.ledger import routes as ledger_routes
from binstead.mail.mailer import Mailer
from binstead.members import routes as member_routes
from binstead.pruning import prune_expired_rows
from binstead.settings import Settings
from binstead.subscriptions import routes as subscription_routes
from binstead.subscriptions.commands import refresh_subscriptions
from binstead.subscriptions.verifier import ReceiptVerifier
from binstead.teardown import remove_async_teardown
from binstead.truckloads import routes as truckload_routes
from binstead.tutorials import routes as tutorial_routes
from binstead.yards import routes as yard_routes

MAX_REQUEST_BYTES = 256 * 1024

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    account_routes.blueprint,
    subscription_routes.blueprint,
    farm_routes.blueprint,
    member_routes.blueprint,
    invitation_routes.blueprint,
    join_page.blueprint,
    yard_routes.blueprint,
    bin_routes.blueprint,
    grain_type_routes.blueprint,
    ledger_routes.blueprint,
    truckload_routes.blueprint,
    export_routes.blueprint,
    tutorial_routes.blueprint,
]


def create_api() -> OpenAPI:
    """Create the application with its routes only, which is enough to generate OpenAPI."""
    app = OpenAPI(
        "binstead",
        info=Info(title="Binstead API", version="1.0.0"),
        security_schemes={SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer"}},
        validation_error_callback=raise_request_error,
        doc_ui=False,
        static_folder=None,
    )
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    return app


def create_app(settings: Settings, mailer: Mailer, receipt_verifier: ReceiptVerifier) -> OpenAPI:
    app = create_api()
    app.json = JsonProvider(app)
    app.config.update(
        SQLALCHEMY_ENGINES={"default": settings.database_url},
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        COMPRESS_LEVEL=3,
        COMPRESS_MIMETYPES=["application/json", "text/csv", "text/html"],
    )
    app.extensions.update(settings=settings, mailer=mailer, receipt_verifier=receipt_verifier)
    db.init_app(app)
    remove_async_teardown(app)
    # Flask-Compress rewrites a strong ETag, so routes set weak ones.
    Compress(app)
    register_error_handlers(app)
    app.cli.add_command(refresh_subscriptions)
    app.cli.add_command(prune_expired_rows)
    return app
