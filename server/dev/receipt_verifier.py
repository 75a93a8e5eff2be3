"""Stands in for both app stores."""

import hashlib
from datetime import UTC, datetime, timedelta

from binstead.subscriptions.verifier import (
    InvalidReceiptError,
    Platform,
    PurchaseKey,
    VerifiedPurchase,
)

RECEIPT_PREFIX = "dev:"
PAID_PERIOD = timedelta(days=365)


class DevReceiptVerifier:
    """Grants a year for any `dev:` receipt. Equal receipts are the same purchase."""

    def verify_receipt(self, platform: Platform, receipt: str) -> VerifiedPurchase:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise InvalidReceiptError(f"receipt does not start with {RECEIPT_PREFIX!r}")
        # A digest, because a receipt can exceed PostgreSQL's index row size.
        store_id = hashlib.sha256(receipt.encode()).hexdigest()
        return self.fetch_purchase(PurchaseKey(platform, "sandbox", store_id))

    def fetch_purchase(self, key: PurchaseKey) -> VerifiedPurchase:
        entitled_until = datetime.now(UTC) + PAID_PERIOD
        return VerifiedPurchase(key=key, state="ACTIVE", entitled_until=entitled_until)

    def acknowledge_purchase(self, key: PurchaseKey) -> None:
        """No `dev:` purchase needs acknowledgement."""
