"""The route and the scheduled command with the production verifier."""

import logging
from datetime import timedelta

import pytest

from tests.farm_client import get_error
from tests.subscriptions.api_calls import get_expiry, send_receipt
from tests.subscriptions.fake_verifier import NOW, PERIOD_END
from tests.subscriptions.stores.fake_stores import PURCHASE_TOKEN


@pytest.fixture(params=["ios", "android"])
def platform(request):
    return request.param


@pytest.fixture
def receipt(platform, app_store):
    app_store.set_subscription()
    return app_store.sign_transaction() if platform == "ios" else PURCHASE_TOKEN


@pytest.fixture
def debug_log(caplog):
    # The fake stores write their access log through werkzeug.
    caplog.set_level(logging.ERROR, logger="werkzeug")
    caplog.set_level(logging.DEBUG)
    return caplog


def test_store_receipt_activates_the_subscription(buyer, platform, receipt):
    send_receipt(buyer, receipt, platform)

    assert get_expiry(buyer) == PERIOD_END


def test_scheduled_check_picks_up_a_refund(
    buyer, platform, receipt, app_store, google_play, run_refresh
):
    send_receipt(buyer, receipt, platform)
    app_store.set_subscription(status=5)
    google_play.set_subscription("EXPIRED")

    run_refresh(at=NOW + timedelta(days=1))

    assert get_expiry(buyer) == NOW + timedelta(days=1)


def test_new_google_play_purchase_is_acknowledged(buyer, google_play):
    google_play.set_subscription(acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")

    send_receipt(buyer, PURCHASE_TOKEN)

    assert google_play.acknowledgement_count == 1


@pytest.mark.parametrize("status", [404, 503])
def test_store_error_does_not_disclose_the_receipt(
    buyer, platform, receipt, app_store, google_play, debug_log, status
):
    app_store.set_error(status, None)
    google_play.set_error(status)

    response = send_receipt(buyer, receipt, platform)

    assert f"HTTP {status}" in response.text + debug_log.text
    assert receipt not in response.text + debug_log.text


@pytest.mark.usefixtures("unreachable_stores")
def test_connection_error_does_not_disclose_the_receipt(buyer, platform, receipt, debug_log):
    response = send_receipt(buyer, receipt, platform)

    assert get_error(response) == (503, "storeUnavailable")
    assert receipt not in response.text + debug_log.text
