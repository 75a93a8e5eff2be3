"""Verifies App Store subscriptions with Apple's app-store-server-library."""

from datetime import UTC, datetime
from uuid import UUID

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.InAppOwnershipType import InAppOwnershipType
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from requests import RequestException

from binstead.subscriptions.stores.settings import StoreSettings
from binstead.subscriptions.verifier import (
    InvalidReceiptError,
    PurchaseKey,
    StoreEnvironment,
    StoreUnavailableError,
    VerifiedPurchase,
)

# SANDBOX is needed in production, for Apple's reviewers. Never add XCODE or LOCAL_TESTING:
# the library skips signature verification for them.
ENVIRONMENTS: dict[StoreEnvironment, Environment] = {
    "production": Environment.PRODUCTION,
    "sandbox": Environment.SANDBOX,
}
UNKNOWN_TRANSACTION_ERRORS = {
    APIError.INVALID_TRANSACTION_ID,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
}


class AppStoreVerifier:
    def __init__(self, settings: StoreSettings) -> None:
        root_certificates = [path.read_bytes() for path in settings.apple_root_certificate_files]
        self._product_id = settings.subscription_product_id
        self._signature_verifiers = {
            name: SignedDataVerifier(
                root_certificates=root_certificates,
                enable_online_checks=settings.apple_ocsp_enabled,
                environment=environment,
                bundle_id=settings.apple_bundle_id,
                app_apple_id=settings.apple_app_id,
            )
            for name, environment in ENVIRONMENTS.items()
        }
        self._api_clients = {
            name: AppStoreServerAPIClient(
                signing_key=settings.apple_private_key_file.read_bytes(),
                key_id=settings.apple_key_id,
                issuer_id=settings.apple_issuer_id,
                bundle_id=settings.apple_bundle_id,
                environment=environment,
            )
            for name, environment in ENVIRONMENTS.items()
        }

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        environment, transaction = self._decode_transaction(signed_transaction)
        self._validate_transaction(transaction)
        if transaction.originalTransactionId is None:
            raise InvalidReceiptError("transaction has no originalTransactionId")
        # A refund does not invalidate the signature, so the state comes from the API.
        return self.fetch_purchase(
            PurchaseKey("ios", environment, transaction.originalTransactionId)
        )

    def fetch_purchase(self, key: PurchaseKey) -> VerifiedPurchase:
        item = self._fetch_last_transaction(key)
        if not (item.status and item.signedTransactionInfo and item.signedRenewalInfo):
            raise StoreUnavailableError("App Store returned an unknown or incomplete status")
        verifier = self._signature_verifiers[key.environment]
        try:
            transaction = verifier.verify_and_decode_signed_transaction(item.signedTransactionInfo)
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo)
        except VerificationException as error:
            message = f"App Store response failed verification with {error.status.name}"
            raise StoreUnavailableError(message) from None

        self._validate_transaction(transaction)
        account_token = transaction.appAccountToken
        return VerifiedPurchase(
            key=key,
            state=item.status.name,
            entitled_until=_get_entitlement_end(item.status, transaction, renewal),
            is_auto_renewing=renewal.autoRenewStatus == AutoRenewStatus.ON,
            billing_account_id=UUID(account_token) if account_token else None,
        )

    def _decode_transaction(
        self, signed_transaction: str
    ) -> tuple[StoreEnvironment, JWSTransactionDecodedPayload]:
        for name, verifier in self._signature_verifiers.items():
            try:
                return name, verifier.verify_and_decode_signed_transaction(signed_transaction)
            except VerificationException as error:
                message = f"transaction failed verification with {error.status.name}"
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError(message) from None
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise InvalidReceiptError(message) from None
        raise InvalidReceiptError("transaction's environment is not Production or Sandbox")

    def _validate_transaction(self, transaction: JWSTransactionDecodedPayload) -> None:
        if transaction.productId != self._product_id:
            raise InvalidReceiptError(f"transaction's productId is not {self._product_id!r}")
        if transaction.inAppOwnershipType == InAppOwnershipType.FAMILY_SHARED:
            raise InvalidReceiptError("transaction's inAppOwnershipType is FAMILY_SHARED")

    def _fetch_last_transaction(self, key: PurchaseKey) -> LastTransactionsItem:
        client = self._api_clients[key.environment]
        try:
            response = client.get_all_subscription_statuses(key.store_id)
        except APIException as error:
            message = (
                f"App Store returned HTTP {error.http_status_code}"
                f" with errorCode {error.raw_api_error}"
            )
            if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
                raise InvalidReceiptError(message) from None
            raise StoreUnavailableError(message) from None
        except RequestException as error:
            message = f"App Store request failed with {type(error).__name__}"
            raise StoreUnavailableError(message) from None

        # The response lists all of the customer's subscriptions to this app.
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == key.store_id:
                    return item
        raise StoreUnavailableError("App Store response omits the subscription")


def _get_entitlement_end(
    status: Status, transaction: JWSTransactionDecodedPayload, renewal: JWSRenewalInfoDecodedPayload
) -> datetime | None:
    timestamp_ms = {
        Status.ACTIVE: transaction.expiresDate,
        Status.BILLING_GRACE_PERIOD: renewal.gracePeriodExpiresDate,
    }.get(status)
    if timestamp_ms is None or transaction.revocationDate is not None:
        return None
    return datetime.fromtimestamp(timestamp_ms / 1000, UTC)
