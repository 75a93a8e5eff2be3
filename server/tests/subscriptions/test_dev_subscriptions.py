from datetime import timedelta

import pytest

from dev.receipt_verifier import DevReceiptVerifier
from dev.subscription_routes import SubscriptionExpire, expire_subscription
from tests.farm_client import get_error
from tests.subscriptions.api_calls import get_expiry, is_subscribed, send_receipt
from tests.subscriptions.fake_verifier import NOW


@pytest.fixture
def receipt_verifier():
    return DevReceiptVerifier()


@pytest.fixture
def lapsed_subscriber(app, buyer):
    send_receipt(buyer, "dev:first")
    with app.app_context():
        expire_subscription(SubscriptionExpire(email=buyer.user["email"]))
    return buyer


def test_dev_receipt_grants_a_year(buyer):
    send_receipt(buyer, "dev:first")

    assert get_expiry(buyer) == NOW + timedelta(days=365)


def test_receipt_without_the_prefix_is_invalid(buyer):
    assert get_error(send_receipt(buyer, "first")) == (422, "invalidReceipt")


def test_dev_receipt_unlocks_one_account(buyer, other_user):
    send_receipt(buyer, "dev:first")

    response = send_receipt(other_user, "dev:first")

    assert get_error(response) == (409, "accountMismatch")


def test_expire_route_ends_the_subscription(lapsed_subscriber):
    assert not is_subscribed(lapsed_subscriber)


@pytest.mark.parametrize("receipt", ["dev:first", "dev:second"])
def test_dev_receipt_renews_a_lapsed_subscription(lapsed_subscriber, receipt):
    assert send_receipt(lapsed_subscriber, receipt).json["subscriptionActive"]
