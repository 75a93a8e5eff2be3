from datetime import timedelta
from uuid import uuid4

import pytest
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from werkzeug import Response

from binstead.subscriptions.verifier import (
    InvalidReceiptError,
    PurchaseKey,
    StoreUnavailableError,
    VerifiedPurchase,
)
from tests.subscriptions.fake_verifier import NOW, PERIOD_END
from tests.subscriptions.stores.fake_stores import ORIGINAL_TRANSACTION_ID
from tests.subscriptions.stores.signing import CertificateChain, get_timestamp_ms

KEY = PurchaseKey("ios", "production", ORIGINAL_TRANSACTION_ID)
GRACE_PERIOD_END = PERIOD_END + timedelta(days=16)


def test_signed_transaction_gives_the_current_subscription(receipt_verifier, app_store):
    billing_account_id = uuid4()
    app_store.set_subscription(appAccountToken=str(billing_account_id).upper())

    purchase = receipt_verifier.verify_receipt("ios", app_store.sign_transaction(expiresDate=0))

    assert purchase == VerifiedPurchase(
        key=KEY,
        state="ACTIVE",
        entitled_until=PERIOD_END,
        is_auto_renewing=True,
        billing_account_id=billing_account_id,
    )


def test_sandbox_transaction_is_checked_with_the_sandbox(receipt_verifier, app_store):
    app_store.set_subscription(environment="Sandbox")
    receipt = app_store.sign_transaction(environment="Sandbox")

    purchase = receipt_verifier.verify_receipt("ios", receipt)

    assert purchase.key.environment == "sandbox"


@pytest.mark.parametrize(
    ("status", "expected_state", "expected_end"),
    [
        (1, "ACTIVE", PERIOD_END),
        (2, "EXPIRED", None),
        (3, "BILLING_RETRY", None),
        (4, "BILLING_GRACE_PERIOD", GRACE_PERIOD_END),
        (5, "REVOKED", None),
    ],
)
def test_status_decides_the_entitlement(
    receipt_verifier, app_store, status, expected_state, expected_end
):
    renewal = {"gracePeriodExpiresDate": get_timestamp_ms(GRACE_PERIOD_END)}
    app_store.set_subscription(status=status, renewal=renewal)

    purchase = receipt_verifier.fetch_purchase(KEY)

    assert (purchase.state, purchase.entitled_until) == (expected_state, expected_end)


def test_refunded_transaction_has_no_entitlement(receipt_verifier, app_store):
    app_store.set_subscription(revocationDate=get_timestamp_ms(NOW))

    assert receipt_verifier.fetch_purchase(KEY).entitled_until is None


def test_cancelled_subscription_is_not_auto_renewing(receipt_verifier, app_store):
    app_store.set_subscription(renewal={"autoRenewStatus": 0})

    assert not receipt_verifier.fetch_purchase(KEY).is_auto_renewing


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("bundleId", "com.example.other"),
        ("productId", "other.product"),
        ("environment", "Xcode"),
        ("environment", "LocalTesting"),
        ("inAppOwnershipType", "FAMILY_SHARED"),
        ("originalTransactionId", None),
    ],
)
def test_transaction_with_a_wrong_field_is_invalid(receipt_verifier, app_store, field, value):
    app_store.set_subscription()

    with pytest.raises(InvalidReceiptError):
        receipt_verifier.verify_receipt("ios", app_store.sign_transaction(**{field: value}))


def test_transaction_signed_under_another_root_is_invalid(receipt_verifier, app_store):
    app_store.set_subscription()
    app_store.chain = CertificateChain()

    with pytest.raises(InvalidReceiptError):
        receipt_verifier.verify_receipt("ios", app_store.sign_transaction())


def test_response_signed_under_another_root_is_not_trusted(receipt_verifier, app_store):
    app_store.chain = CertificateChain()
    app_store.set_subscription()

    with pytest.raises(StoreUnavailableError):
        receipt_verifier.fetch_purchase(KEY)


def test_ocsp_outage_is_retryable(receipt_verifier, app_store, monkeypatch):
    def raise_ocsp_failure(self, signed_transaction):
        raise VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)

    monkeypatch.setattr(
        SignedDataVerifier, "verify_and_decode_signed_transaction", raise_ocsp_failure
    )

    with pytest.raises(StoreUnavailableError):
        receipt_verifier.verify_receipt("ios", app_store.sign_transaction())


@pytest.mark.parametrize(
    ("status", "error_code", "expected_error"),
    [
        (400, 4000006, InvalidReceiptError),
        (404, 4040005, InvalidReceiptError),
        (404, 4040010, InvalidReceiptError),
        (401, None, StoreUnavailableError),
        (404, 4040002, StoreUnavailableError),
        (404, 4040004, StoreUnavailableError),
        (404, 4040006, StoreUnavailableError),
        (429, 4290000, StoreUnavailableError),
        (500, 5000001, StoreUnavailableError),
        (503, None, StoreUnavailableError),
    ],
)
def test_api_error_is_classified(receipt_verifier, app_store, status, error_code, expected_error):
    app_store.set_error(status, error_code)

    with pytest.raises(expected_error, match=f"HTTP {status} with errorCode {error_code}"):
        receipt_verifier.fetch_purchase(KEY)


@pytest.mark.parametrize("body", ["<html>", "{}"])
def test_unusable_response_is_an_outage(receipt_verifier, app_store, body):
    app_store.responses["Production"] = Response(body)

    with pytest.raises(StoreUnavailableError):
        receipt_verifier.fetch_purchase(KEY)


def test_unknown_status_is_an_outage(receipt_verifier, app_store):
    app_store.set_subscription(status=99)

    with pytest.raises(StoreUnavailableError):
        receipt_verifier.fetch_purchase(KEY)
