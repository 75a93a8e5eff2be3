from uuid import UUID

import pytest
from werkzeug import Response

from binstead.subscriptions.verifier import (
    InvalidReceiptError,
    PurchaseKey,
    StoreUnavailableError,
    VerifiedPurchase,
)
from tests.subscriptions.fake_verifier import PERIOD_END
from tests.subscriptions.stores.fake_stores import PURCHASE_TOKEN, build_json_response

KEY = PurchaseKey("android", "production", PURCHASE_TOKEN)
LINKED_KEY = PurchaseKey("android", "production", "linked-token")
BILLING_ACCOUNT_ID = UUID("3f0c6d0e-5f0b-4c57-9d53-0d6f5a1f7a11")
ACCOUNT_IDENTIFIERS = {"obfuscatedExternalAccountId": str(BILLING_ACCOUNT_ID)}


def test_purchase_token_gives_the_current_subscription(receipt_verifier):
    purchase = receipt_verifier.verify_receipt("android", PURCHASE_TOKEN)

    assert purchase == VerifiedPurchase(
        key=KEY, state="ACTIVE", entitled_until=PERIOD_END, is_auto_renewing=True
    )


@pytest.mark.parametrize(
    ("state", "expected_end"),
    [
        ("ACTIVE", PERIOD_END),
        ("IN_GRACE_PERIOD", PERIOD_END),
        ("CANCELED", PERIOD_END),
        ("PENDING", None),
        ("PAUSED", None),
        ("ON_HOLD", None),
        ("EXPIRED", None),
        ("PENDING_PURCHASE_CANCELED", None),
    ],
)
def test_state_decides_the_entitlement(receipt_verifier, google_play, state, expected_end):
    google_play.set_subscription(state)

    assert receipt_verifier.fetch_purchase(KEY).entitled_until == expected_end


def test_cancelled_subscription_is_not_auto_renewing(receipt_verifier, google_play):
    google_play.set_subscription("CANCELED", line_item={"autoRenewingPlan": {}})

    assert not receipt_verifier.fetch_purchase(KEY).is_auto_renewing


@pytest.mark.parametrize(
    "fields",
    [
        {"externalAccountIdentifiers": ACCOUNT_IDENTIFIERS},
        {"outOfAppPurchaseContext": {"expiredExternalAccountIdentifiers": ACCOUNT_IDENTIFIERS}},
    ],
    ids=["in-app-purchase", "play-store-resubscription"],
)
def test_billing_account_id_is_read(receipt_verifier, google_play, fields):
    google_play.set_subscription(**fields)

    assert receipt_verifier.fetch_purchase(KEY).billing_account_id == BILLING_ACCOUNT_ID


def test_test_purchase_is_in_the_sandbox(receipt_verifier, google_play):
    google_play.set_subscription(testPurchase={})

    assert receipt_verifier.fetch_purchase(KEY).key.environment == "sandbox"


@pytest.mark.parametrize(("state", "expected"), [("ACTIVE", True), ("PENDING", False)])
def test_only_a_paid_purchase_needs_acknowledgement(receipt_verifier, google_play, state, expected):
    google_play.set_subscription(state, acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")

    assert receipt_verifier.fetch_purchase(KEY).needs_acknowledgement is expected


@pytest.mark.parametrize(
    ("state", "expected_key"),
    [("ACTIVE", LINKED_KEY), ("PENDING", None), ("PENDING_PURCHASE_CANCELED", None)],
)
def test_only_a_paid_purchase_replaces_another(receipt_verifier, google_play, state, expected_key):
    google_play.set_subscription(state, linkedPurchaseToken=LINKED_KEY.store_id)

    assert receipt_verifier.fetch_purchase(KEY).replaced_key == expected_key


def test_purchase_of_another_product_is_invalid(receipt_verifier, google_play):
    google_play.set_subscription(line_item={"productId": "other.product"})

    with pytest.raises(InvalidReceiptError):
        receipt_verifier.verify_receipt("android", PURCHASE_TOKEN)


@pytest.mark.parametrize("receipt", ["..", "a/../b", "a?alt=media", "a%2Fb", "two words", "blé"])
def test_malformed_token_is_rejected_without_a_request(receipt_verifier, httpserver, receipt):
    with pytest.raises(InvalidReceiptError):
        receipt_verifier.verify_receipt("android", receipt)

    assert httpserver.log == []


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (400, InvalidReceiptError),
        (404, InvalidReceiptError),
        (410, InvalidReceiptError),
        (401, StoreUnavailableError),
        (403, StoreUnavailableError),
        (409, StoreUnavailableError),
        (429, StoreUnavailableError),
        (503, StoreUnavailableError),
    ],
)
def test_api_error_is_classified(receipt_verifier, google_play, status, expected_error):
    google_play.set_error(status)

    with pytest.raises(expected_error, match=f"HTTP {status}"):
        receipt_verifier.fetch_purchase(KEY)


def test_rejected_service_account_is_an_outage(receipt_verifier, google_play):
    google_play.token_response = build_json_response({"error": "invalid_grant"}, 400)

    with pytest.raises(StoreUnavailableError, match="RefreshError"):
        receipt_verifier.fetch_purchase(KEY)


@pytest.mark.parametrize("body", ["<html>", "{}"])
def test_unusable_response_is_an_outage(receipt_verifier, google_play, body):
    google_play.response = Response(body)

    with pytest.raises(StoreUnavailableError):
        receipt_verifier.fetch_purchase(KEY)


def test_unknown_state_is_an_outage(receipt_verifier, google_play):
    google_play.set_subscription("UNSPECIFIED")

    with pytest.raises(StoreUnavailableError):
        receipt_verifier.fetch_purchase(KEY)
