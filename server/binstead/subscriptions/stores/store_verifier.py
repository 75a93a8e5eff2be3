"""The production ReceiptVerifier."""

import logging

from binstead.subscriptions.stores.app_store import AppStoreVerifier
from binstead.subscriptions.stores.google_play import GooglePlayVerifier
from binstead.subscriptions.stores.settings import StoreSettings
from binstead.subscriptions.verifier import (
    Platform,
    PurchaseKey,
    ReceiptVerifier,
    VerifiedPurchase,
)


class StoreVerifier:
    """Dispatches each call to the store of its platform."""

    def __init__(self, app_store: AppStoreVerifier, google_play: GooglePlayVerifier) -> None:
        self._app_store = app_store
        self._google_play = google_play

    def verify_receipt(self, platform: Platform, receipt: str) -> VerifiedPurchase:
        if platform == "ios":
            return self._app_store.verify_transaction(receipt)
        return self._google_play.fetch_purchase(receipt)

    def fetch_purchase(self, key: PurchaseKey) -> VerifiedPurchase:
        if key.platform == "ios":
            return self._app_store.fetch_purchase(key)
        return self._google_play.fetch_purchase(key.store_id)

    def acknowledge_purchase(self, key: PurchaseKey) -> None:
        # Only Google Play purchases need acknowledgement.
        self._google_play.acknowledge_purchase(key.store_id)


def create_store_verifier(settings: StoreSettings) -> ReceiptVerifier:
    """Load the keys and certificates named by `settings`. No store is called."""
    # urllib3 logs request URLs, and Google's contain the purchase token.
    logging.getLogger("urllib3").setLevel(logging.ERROR)
    return StoreVerifier(AppStoreVerifier(settings), GooglePlayVerifier(settings))
