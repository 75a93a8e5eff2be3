import pytest

from binstead.database import db
from binstead.production import ProductionSettings, create_production_app
from tests.subscriptions.api_calls import get_error, send_receipt


@pytest.fixture
def production_app(app, settings, store_settings):
    """Requesting `app` points the store clients at the loopback stores."""
    production_app = create_production_app(
        ProductionSettings(
            **dict(settings),
            **dict(store_settings),
            smtp_host="127.0.0.1",
            smtp_sender="hello@example.com",
        )
    )
    yield production_app
    with production_app.app_context():
        db.engine.dispose()


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_production_app_rejects_a_dev_receipt(production_app, sign_in, platform):
    client = production_app.test_client()
    client.environ_base = sign_in().environ_base

    response = send_receipt(client, "dev:receipt", platform)

    assert get_error(response) == (422, "invalidReceipt")


def test_production_app_has_no_dev_route(production_app):
    paths = [rule.rule for rule in production_app.url_map.iter_rules()]

    assert [path for path in paths if path.startswith("/dev")] == []
