"""Stores the results of store checks, and keeps each user's subscription_expires_at current."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update

from binstead.auth.locks import lock_user
from binstead.auth.models import UserRecord
from binstead.database import db
from binstead.errors import ApiError
from binstead.subscriptions.models import SubscriptionRecord
from binstead.subscriptions.schedule import (
    RETRY_INTERVAL,
    calculate_access_expiry,
    calculate_next_check,
)
from binstead.subscriptions.verifier import PurchaseKey, VerifiedPurchase


def record_purchase(
    purchase: VerifiedPurchase, checked_at: datetime, claimant_id: UUID | None = None
) -> None:
    """Store `purchase` for its owner and commit. `claimant_id` is the user who sent a receipt."""
    _lock_subscriptions()
    if claimant_id is not None:
        lock_user(claimant_id)
    owner_id = _find_owner_id(purchase) or claimant_id
    if claimant_id is not None and owner_id != claimant_id:
        raise ApiError("accountMismatch", "purchase is bound to another user")
    # There is no owner when the account was deleted during a scheduled check.
    if owner_id is not None:
        _apply_purchase(purchase, owner_id, checked_at)
    db.session.commit()


def record_failure(key: PurchaseKey, checked_at: datetime) -> None:
    """Schedule a retry of a failed store request and commit. The entitlement is kept."""
    _lock_subscriptions()
    subscription = _find_subscription(key)
    if subscription is not None:
        needs_checks = calculate_next_check(subscription, checked_at) is not None
        subscription.next_check_at = checked_at + RETRY_INTERVAL if needs_checks else None
        # The renewal margin also starts during a store outage.
        _update_user_expiry(subscription.user_id, checked_at)
    db.session.commit()


def _lock_subscriptions() -> None:
    """Serialize subscription writes until the commit. They are rare and call no store."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("subscriptions"))))
    # Records that were loaded before the lock are stale.
    db.session.expire_all()


def _find_owner_id(purchase: VerifiedPurchase) -> UUID | None:
    """Return the user whom the store names, or else the user with an existing binding."""
    payer_id = db.session.scalar(
        select(UserRecord.id).filter_by(billing_account_id=purchase.billing_account_id)
    )
    if payer_id is not None:
        return payer_id
    subscription = _find_subscription(purchase.key)
    if subscription is None and purchase.replaced_key is not None:
        subscription = _find_subscription(purchase.replaced_key)
    return subscription.user_id if subscription else None


def _apply_purchase(purchase: VerifiedPurchase, owner_id: UUID, checked_at: datetime) -> None:
    subscription = _find_or_create_subscription(purchase.key, owner_id, checked_at)
    if subscription.is_superseded or subscription.checked_at > checked_at:
        return

    # Apple reuses the originalTransactionId when another account resubscribes with one Apple ID.
    affected_user_ids = {subscription.user_id, owner_id}
    subscription.user_id = owner_id
    subscription.state = purchase.state
    subscription.checked_at = checked_at
    if purchase.entitled_until is None:
        _end_entitlement(subscription, checked_at)
    else:
        subscription.entitled_until = purchase.entitled_until
        subscription.is_auto_renewing = purchase.is_auto_renewing
    subscription.next_check_at = (
        checked_at + RETRY_INTERVAL
        if purchase.needs_acknowledgement
        else calculate_next_check(subscription, checked_at)
    )

    if purchase.replaced_key is not None:
        # An unknown replaced token is stored too, so that no account can claim it later.
        replaced = _find_or_create_subscription(purchase.replaced_key, owner_id, checked_at)
        replaced.is_superseded = True
        replaced.next_check_at = None
        _end_entitlement(replaced, checked_at)
        affected_user_ids.add(replaced.user_id)

    for user_id in affected_user_ids:
        _update_user_expiry(user_id, checked_at)


def _end_entitlement(subscription: SubscriptionRecord, now: datetime) -> None:
    subscription.is_auto_renewing = False
    if subscription.entitled_until is not None:
        subscription.entitled_until = min(subscription.entitled_until, now)


def _update_user_expiry(user_id: UUID, now: datetime) -> None:
    subscriptions = db.session.scalars(select(SubscriptionRecord).filter_by(user_id=user_id))
    expiries = [calculate_access_expiry(subscription, now) for subscription in subscriptions]
    latest_expiry = max(filter(None, expiries), default=None)
    db.session.execute(
        update(UserRecord).filter_by(id=user_id).values(subscription_expires_at=latest_expiry)
    )


def _find_subscription(key: PurchaseKey) -> SubscriptionRecord | None:
    return db.session.scalar(
        select(SubscriptionRecord).filter_by(
            platform=key.platform, environment=key.environment, store_id=key.store_id
        )
    )


def _find_or_create_subscription(
    key: PurchaseKey, user_id: UUID, checked_at: datetime
) -> SubscriptionRecord:
    subscription = _find_subscription(key)
    if subscription is None:
        subscription = SubscriptionRecord(
            user_id=user_id,
            platform=key.platform,
            environment=key.environment,
            store_id=key.store_id,
            created_at=checked_at,
            checked_at=checked_at,
        )
        db.session.add(subscription)
    return subscription
