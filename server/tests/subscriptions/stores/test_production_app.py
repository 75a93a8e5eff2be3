import pytest

from binstead.production import ProductionSettings, create_production_app
from tests.farm_client import get_error
from tests.subscriptions.api_calls import send_receipt


@pytest.fixture
def production_app(register_app, settings, store_settings, receipt_verifier):
    """Requesting `receipt_verifier` points the store clients at the loopback stores."""
    production_settings = ProductionSettings(
        **dict(settings),
        **dict(store_settings),
        smtp_host="127.0.0.1",
        smtp_sender="hello@example.com",
    )
    return register_app(create_production_app(production_settings))


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_production_app_rejects_a_dev_receipt(production_app, sign_in, platform):
    client = production_app.test_client()
    client.environ_base = sign_in().environ_base

    response = send_receipt(client, "dev:receipt", platform)

    assert get_error(response) == (422, "invalidReceipt")


def test_production_app_has_no_dev_route(production_app):
    paths = [rule.rule for rule in production_app.url_map.iter_rules()]

    assert [path for path in paths if path.startswith("/dev")] == []
