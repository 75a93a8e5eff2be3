from datetime import timedelta
from uuid import uuid4

import pytest

from binstead.subscriptions.models import SubscriptionRecord
from binstead.subscriptions.schedule import calculate_access_expiry, calculate_next_check
from tests.subscriptions.fake_verifier import NOW, RECEIPT

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def build_subscription(**fields):
    return SubscriptionRecord(
        user_id=uuid4(),
        platform="android",
        environment="production",
        store_id=RECEIPT,
        created_at=NOW,
        checked_at=NOW,
        **fields,
    )


@pytest.mark.parametrize(
    ("entitled_until", "expected_check"),
    [
        pytest.param(NOW + 30 * DAY, NOW + DAY, id="mid-period"),
        pytest.param(NOW + 30 * HOUR, NOW + 6 * HOUR, id="before-renewal-window"),
        pytest.param(NOW + DAY, NOW + 15 * MINUTE, id="start-of-renewal-window"),
        pytest.param(NOW - HOUR, NOW + 15 * MINUTE, id="just-expired"),
        pytest.param(NOW - 10 * DAY, NOW + DAY, id="recovery-period"),
        pytest.param(NOW - 59 * DAY, None, id="end-of-recovery-period"),
        pytest.param(None, NOW + 15 * MINUTE, id="pending-payment"),
    ],
)
def test_next_check_depends_on_the_end_of_the_paid_period(entitled_until, expected_check):
    subscription = build_subscription(entitled_until=entitled_until)

    assert calculate_next_check(subscription, NOW) == expected_check


def test_superseded_subscription_needs_no_check():
    subscription = build_subscription(entitled_until=NOW, is_superseded=True)

    assert calculate_next_check(subscription, NOW) is None


@pytest.mark.parametrize(
    ("entitled_until", "is_auto_renewing", "expected_expiry"),
    [
        pytest.param(NOW + 2 * DAY, True, NOW + 2 * DAY, id="before-renewal-window"),
        pytest.param(NOW + DAY, True, NOW + 2 * DAY, id="renewal-expected"),
        pytest.param(NOW + DAY, False, NOW + DAY, id="cancelled"),
        pytest.param(None, False, None, id="never-entitled"),
    ],
)
def test_margin_applies_only_to_an_expected_renewal(
    entitled_until, is_auto_renewing, expected_expiry
):
    subscription = build_subscription(
        entitled_until=entitled_until, is_auto_renewing=is_auto_renewing
    )

    assert calculate_access_expiry(subscription, NOW) == expected_expiry
