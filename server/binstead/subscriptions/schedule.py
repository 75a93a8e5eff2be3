"""When a subscription is checked with its store, and how long it grants access."""

from datetime import datetime, timedelta

from binstead.subscriptions.models import SubscriptionRecord

RETRY_INTERVAL = timedelta(minutes=5)
RENEWAL_CHECK_INTERVAL = timedelta(minutes=15)
ROUTINE_CHECK_INTERVAL = timedelta(days=1)
# The renewal window extends this far on each side of the end of the paid period.
RENEWAL_MARGIN = timedelta(days=1)
# Apple retries a failed payment, and Google accepts an expired purchase token, for 60 days.
RECOVERY_PERIOD = timedelta(days=60)


def calculate_access_expiry(subscription: SubscriptionRecord, now: datetime) -> datetime | None:
    """Return `entitled_until`, or the end of the renewal window while a renewal is expected.

    Google can report a renewal only after the paid period has ended, so frequent checks alone
    would leave a gap. The margin ends as soon as the store reports that the renewal failed.
    """
    entitled_until = subscription.entitled_until
    if entitled_until and subscription.is_auto_renewing and now >= entitled_until - RENEWAL_MARGIN:
        return entitled_until + RENEWAL_MARGIN
    return entitled_until


def calculate_next_check(subscription: SubscriptionRecord, now: datetime) -> datetime | None:
    """Return None when the subscription needs no further checks."""
    period_end = subscription.entitled_until or subscription.created_at
    if subscription.is_superseded or now + ROUTINE_CHECK_INTERVAL >= period_end + RECOVERY_PERIOD:
        return None
    if now < period_end - RENEWAL_MARGIN:
        return min(now + ROUTINE_CHECK_INTERVAL, period_end - RENEWAL_MARGIN)
    if now < period_end + RENEWAL_MARGIN:
        return now + RENEWAL_CHECK_INTERVAL
    return now + ROUTINE_CHECK_INTERVAL
