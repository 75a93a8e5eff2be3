"""The subscription use cases. No store is called inside a database transaction."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from binstead.auth.models import UserRecord
from binstead.auth.rate_limits import RateLimit
from binstead.database import db
from binstead.dependencies import get_receipt_verifier, get_settings
from binstead.errors import ApiError
from binstead.subscriptions.entitlements import record_failure, record_purchase
from binstead.subscriptions.models import SubscriptionRecord
from binstead.subscriptions.schedule import RETRY_INTERVAL
from binstead.subscriptions.verifier import (
    InvalidReceiptError,
    Platform,
    StoreError,
    StoreUnavailableError,
    VerifiedPurchase,
)

logger = logging.getLogger(__name__)

RATE_LIMIT_WINDOW = timedelta(minutes=1)


@dataclass
class RefreshSummary:
    updated_count: int = 0
    failed_count: int = 0


def verify_receipt(user: UserRecord, platform: Platform, receipt: str) -> None:
    """Bind the purchase to `user` and update `user.subscription_expires_at`."""
    # All users share the stores' API quotas.
    max_hits = get_settings().receipts_per_user_limit
    RateLimit("receipts per user", str(user.id), max_hits, RATE_LIMIT_WINDOW).record_hit()
    checked_at = datetime.now(UTC)
    try:
        purchase = get_receipt_verifier().verify_receipt(platform, receipt)
    except InvalidReceiptError as error:
        raise ApiError("invalidReceipt", str(error)) from error
    except StoreUnavailableError as error:
        logger.error("%s receipt verification failed: %s", platform, error)
        raise ApiError("storeUnavailable", "store did not verify the receipt; retry") from error
    record_purchase(purchase, checked_at, claimant_id=user.id)
    _acknowledge_purchase(purchase)


def refresh_due_subscriptions() -> RefreshSummary:
    """Check each due subscription with its store. Concurrent runs share the work."""
    started_at = datetime.now(UTC)
    summary = RefreshSummary()
    while subscription := _claim_due_subscription(started_at):
        key = subscription.key
        checked_at = datetime.now(UTC)
        try:
            purchase = get_receipt_verifier().fetch_purchase(key)
        except StoreError as error:
            # InvalidReceiptError does not prove a refund: a wrong package name also raises it.
            logger.error("check of subscription %s failed: %s", subscription.id, error)
            record_failure(key, checked_at)
            summary.failed_count += 1
        else:
            record_purchase(purchase, checked_at)
            _acknowledge_purchase(purchase)
            summary.updated_count += 1
    return summary


def _claim_due_subscription(due_at: datetime) -> SubscriptionRecord | None:
    subscription = db.session.scalar(
        select(SubscriptionRecord)
        .where(SubscriptionRecord.next_check_at <= due_at)
        .order_by(SubscriptionRecord.next_check_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if subscription is not None:
        # A lease: if this process exits during the check, a later run repeats it.
        subscription.next_check_at = datetime.now(UTC) + RETRY_INTERVAL
    db.session.commit()
    return subscription


def _acknowledge_purchase(purchase: VerifiedPurchase) -> None:
    """Google refunds a purchase that stays unacknowledged for three days."""
    if not purchase.needs_acknowledgement:
        return
    try:
        get_receipt_verifier().acknowledge_purchase(purchase.key)
    except StoreError as error:
        # record_purchase has scheduled the check that retries it.
        logger.error("purchase acknowledgement failed: %s", error)
