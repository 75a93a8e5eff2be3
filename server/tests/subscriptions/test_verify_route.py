from datetime import timedelta

import pytest

from binstead.subscriptions.entitlements import record_purchase
from binstead.subscriptions.schemas import MAX_RECEIPT_LENGTH
from binstead.subscriptions.verifier import StoreUnavailableError
from tests.concurrency import run_concurrently
from tests.farm_client import get_error, get_invalid_field
from tests.subscriptions.api_calls import get_expiry, is_subscribed, send_receipt
from tests.subscriptions.fake_verifier import NOW, PERIOD_END, build_key, build_purchase


def test_valid_receipt_activates_the_subscription(buyer):
    response = send_receipt(buyer)

    assert response.json == {
        "subscriptionActive": True,
        "subscriptionExpiresAt": "2030-10-01T00:00:00Z",
    }
    assert is_subscribed(buyer)


def test_purchase_without_an_entitlement_is_verified_but_inactive(buyer, receipt_verifier):
    receipt_verifier.set_purchase(entitled_until=None)

    response = send_receipt(buyer)

    assert response.json == {"subscriptionActive": False, "subscriptionExpiresAt": None}


def test_expired_receipt_does_not_end_another_subscription(subscriber, receipt_verifier):
    receipt_verifier.set_purchase("expired", entitled_until=None)

    response = send_receipt(subscriber, "expired")

    assert response.json["subscriptionActive"]


def test_latest_expiry_of_two_subscriptions_applies(subscriber, receipt_verifier):
    receipt_verifier.set_purchase("shorter", entitled_until=NOW + timedelta(days=5))

    send_receipt(subscriber, "shorter")

    assert get_expiry(subscriber) == PERIOD_END


def test_older_check_does_not_overwrite_a_newer_one(app, subscriber):
    with app.app_context():
        record_purchase(build_purchase(entitled_until=None), NOW - timedelta(seconds=1))

    assert is_subscribed(subscriber)


def test_rejected_receipt_unlocks_nothing(buyer):
    response = send_receipt(buyer, "unknown")

    assert get_error(response) == (422, "invalidReceipt")
    assert not is_subscribed(buyer)


def test_store_outage_keeps_the_paid_period(subscriber, receipt_verifier):
    receipt_verifier.fetch_error = StoreUnavailableError("timeout")

    response = send_receipt(subscriber)

    assert get_error(response) == (503, "storeUnavailable")
    assert get_expiry(subscriber) == PERIOD_END


@pytest.mark.parametrize(("is_needed", "expected_keys"), [(True, [build_key()]), (False, [])])
def test_purchase_is_acknowledged_when_needed(buyer, receipt_verifier, is_needed, expected_keys):
    receipt_verifier.set_purchase(needs_acknowledgement=is_needed)

    send_receipt(buyer)

    assert receipt_verifier.acknowledged_keys == expected_keys


def test_failed_acknowledgement_still_activates_the_subscription(buyer, receipt_verifier):
    receipt_verifier.set_purchase(needs_acknowledgement=True)
    receipt_verifier.acknowledgement_error = StoreUnavailableError("timeout")

    response = send_receipt(buyer)

    assert response.json["subscriptionActive"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("platform", "web"), ("receipt", " "), ("receipt", "x" * (MAX_RECEIPT_LENGTH + 1))],
    ids=["unknown-platform", "blank-receipt", "oversized-receipt"],
)
def test_invalid_field_is_named(buyer, field, value):
    response = send_receipt(buyer, **{field: value})

    assert get_invalid_field(response) == field


def test_verifications_are_rate_limited(subscriber, settings):
    settings.receipts_per_user_limit = 1

    response = send_receipt(subscriber)

    assert get_error(response) == (429, "rateLimited")


def test_account_deleted_during_the_store_call_is_signed_out(buyer, receipt_verifier, monkeypatch):
    def verify_after_deletion(platform, receipt):
        run_concurrently([lambda: buyer.delete("/me")])
        return build_purchase()

    monkeypatch.setattr(receipt_verifier, "verify_receipt", verify_after_deletion)

    assert get_error(send_receipt(buyer)) == (401, "unauthenticated")
