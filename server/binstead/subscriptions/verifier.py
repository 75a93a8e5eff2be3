"""The interface between the subscription use cases and the app stores."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

Platform = Literal["ios", "android"]
StoreEnvironment = Literal["production", "sandbox"]


class StoreError(Exception):
    """The message never contains a receipt or a purchase token."""


class InvalidReceiptError(StoreError):
    """The store rejects the receipt, or it is for another app or product."""


class StoreUnavailableError(StoreError):
    """The store gave no usable response: a timeout, quota, outage or credentials failure."""


@dataclass(frozen=True)
class PurchaseKey:
    """Identifies one subscription across its renewals."""

    platform: Platform
    environment: StoreEnvironment
    # Apple's originalTransactionId or Google's purchase token, which must stay out of logs.
    store_id: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """The store's current state of one subscription."""

    key: PurchaseKey
    # The store's own name for the state. It is recorded for support and decides nothing.
    state: str
    # The end of the paid period, grace period included. None when the state grants no access.
    entitled_until: datetime | None
    is_auto_renewing: bool = False
    # The user's billing account id, when the app passed one to the store.
    billing_account_id: UUID | None = None
    needs_acknowledgement: bool = False
    replaced_key: PurchaseKey | None = None


class ReceiptVerifier(Protocol):
    """Each method can raise InvalidReceiptError or StoreUnavailableError."""

    def verify_receipt(self, platform: Platform, receipt: str) -> VerifiedPurchase:
        """Return the current state of the subscription that `receipt` proves."""

    def fetch_purchase(self, key: PurchaseKey) -> VerifiedPurchase:
        """Return the current state of a subscription that was verified earlier."""

    def acknowledge_purchase(self, key: PurchaseKey) -> None:
        """Confirm delivery of a purchase whose `needs_acknowledgement` is true."""
