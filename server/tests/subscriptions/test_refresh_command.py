from datetime import timedelta

import pytest
from sqlalchemy import select

from binstead.subscriptions.models import SubscriptionRecord
from binstead.subscriptions.schedule import RECOVERY_PERIOD, RENEWAL_MARGIN, RETRY_INTERVAL
from binstead.subscriptions.verifier import InvalidReceiptError, StoreUnavailableError
from tests.subscriptions.api_calls import get_expiry, is_subscribed, send_receipt
from tests.subscriptions.fake_verifier import NOW, PERIOD_END, build_key

NEXT_DAY = NOW + timedelta(days=1)
NEXT_PERIOD_END = PERIOD_END + timedelta(days=30)
NOTHING_CHECKED = "Subscriptions updated: 0, failed: 0\n"


def test_renewal_extends_the_subscription(subscriber, receipt_verifier, run_refresh):
    receipt_verifier.set_purchase(entitled_until=NEXT_PERIOD_END)

    run_refresh(at=PERIOD_END - timedelta(hours=8))

    assert get_expiry(subscriber) == NEXT_PERIOD_END


def test_refund_ends_the_subscription(subscriber, receipt_verifier, run_refresh):
    receipt_verifier.set_purchase(entitled_until=None)

    run_refresh(at=NEXT_DAY)

    assert not is_subscribed(subscriber)


def test_access_continues_between_expiry_and_the_next_check(subscriber, run_refresh, time_machine):
    run_refresh(at=PERIOD_END - timedelta(minutes=1))

    time_machine.move_to(PERIOD_END + timedelta(minutes=10), tick=False)

    assert is_subscribed(subscriber)


def test_access_continues_through_an_outage_at_renewal(subscriber, receipt_verifier, run_refresh):
    receipt_verifier.fetch_error = StoreUnavailableError("timeout")

    run_refresh(at=PERIOD_END - timedelta(minutes=1))

    assert get_expiry(subscriber) == PERIOD_END + RENEWAL_MARGIN


def test_cancelled_subscription_ends_with_its_period(subscriber, receipt_verifier, run_refresh):
    receipt_verifier.set_purchase(is_auto_renewing=False)

    run_refresh(at=PERIOD_END - timedelta(minutes=1))

    assert get_expiry(subscriber) == PERIOD_END


def test_failed_renewal_ends_the_renewal_margin(subscriber, receipt_verifier, run_refresh):
    run_refresh(at=PERIOD_END - timedelta(minutes=1))
    receipt_verifier.set_purchase(entitled_until=None)

    run_refresh(at=PERIOD_END + timedelta(minutes=15))

    assert get_expiry(subscriber) == PERIOD_END


def test_recovered_payment_reactivates_the_subscription(subscriber, receipt_verifier, run_refresh):
    receipt_verifier.set_purchase(entitled_until=None)
    run_refresh(at=PERIOD_END)
    receipt_verifier.set_purchase(entitled_until=NEXT_PERIOD_END)

    run_refresh(at=PERIOD_END + timedelta(days=10))

    assert is_subscribed(subscriber)


@pytest.mark.parametrize("error", [StoreUnavailableError("timeout"), InvalidReceiptError("404")])
def test_failed_check_keeps_the_paid_period(subscriber, receipt_verifier, run_refresh, error):
    receipt_verifier.fetch_error = error

    result = run_refresh(at=NEXT_DAY)

    assert (result.exit_code, result.stdout) == (1, "Subscriptions updated: 0, failed: 1\n")
    assert get_expiry(subscriber) == PERIOD_END


def test_failed_check_is_retried(subscriber, receipt_verifier, run_refresh):
    receipt_verifier.fetch_error = StoreUnavailableError("timeout")
    run_refresh(at=NEXT_DAY)
    receipt_verifier.fetch_error = None

    result = run_refresh(at=NEXT_DAY + RETRY_INTERVAL)

    assert (result.exit_code, result.stdout) == (0, "Subscriptions updated: 1, failed: 0\n")


def test_retries_stop_after_the_recovery_period(subscriber, receipt_verifier, run_refresh):
    receipt_verifier.fetch_error = InvalidReceiptError("410")
    run_refresh(at=PERIOD_END + RECOVERY_PERIOD)

    result = run_refresh(at=PERIOD_END + RECOVERY_PERIOD + RETRY_INTERVAL)

    assert result.stdout == NOTHING_CHECKED


def test_failed_acknowledgement_is_retried(buyer, receipt_verifier, run_refresh):
    receipt_verifier.set_purchase(needs_acknowledgement=True)
    receipt_verifier.acknowledgement_error = StoreUnavailableError("timeout")
    send_receipt(buyer)
    receipt_verifier.acknowledgement_error = None

    run_refresh(at=NOW + RETRY_INTERVAL)

    assert receipt_verifier.acknowledged_keys == [build_key()]


def test_subscription_that_is_not_due_is_skipped(subscriber, run_refresh):
    assert run_refresh(at=NOW + timedelta(hours=1)).stdout == NOTHING_CHECKED


def test_subscription_locked_by_another_run_is_skipped(subscriber, session, run_refresh):
    session.execute(select(SubscriptionRecord).with_for_update())

    result = run_refresh(at=NEXT_DAY)

    assert result.stdout == NOTHING_CHECKED
