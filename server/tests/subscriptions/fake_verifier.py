"""An in-memory ReceiptVerifier for the tests of the use cases."""

from datetime import UTC, datetime, timedelta

from binstead.subscriptions.verifier import InvalidReceiptError, PurchaseKey, VerifiedPurchase

NOW = datetime(2030, 9, 1, tzinfo=UTC)
PERIOD_END = NOW + timedelta(days=30)
RECEIPT = "first-purchase-token"


def build_key(receipt=RECEIPT):
    return PurchaseKey("android", "production", receipt)


def build_purchase(receipt=RECEIPT, **fields):
    defaults = {"state": "ACTIVE", "entitled_until": PERIOD_END, "is_auto_renewing": True}
    return VerifiedPurchase(key=build_key(receipt), **defaults | fields)


class FakeVerifier:
    def __init__(self):
        self.purchases = {}
        self.acknowledged_keys = []
        self.fetch_error = None
        self.acknowledgement_error = None

    def set_purchase(self, receipt=RECEIPT, **fields):
        self.purchases[build_key(receipt)] = build_purchase(receipt, **fields)

    def verify_receipt(self, platform, receipt):
        return self.fetch_purchase(build_key(receipt))

    def fetch_purchase(self, key):
        if self.fetch_error:
            raise self.fetch_error
        if key not in self.purchases:
            raise InvalidReceiptError("purchase is unknown")
        return self.purchases[key]

    def acknowledge_purchase(self, key):
        if self.acknowledgement_error:
            raise self.acknowledgement_error
        self.acknowledged_keys.append(key)
