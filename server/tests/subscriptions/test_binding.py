from datetime import timedelta
from functools import partial
from uuid import UUID

from tests.concurrency import run_concurrently
from tests.farm_client import get_error
from tests.subscriptions.api_calls import get_expiry, is_subscribed, send_receipt
from tests.subscriptions.fake_verifier import NOW, build_key


def get_billing_account_id(client):
    return UUID(client.user["billingAccountId"])


def test_same_account_can_send_a_receipt_again(subscriber):
    assert send_receipt(subscriber).json["subscriptionActive"]


def test_receipt_used_by_a_second_account_unlocks_nothing(subscriber, other_user):
    response = send_receipt(other_user)

    assert get_error(response) == (409, "accountMismatch")
    assert not is_subscribed(other_user)
    assert is_subscribed(subscriber)


def test_purchase_that_names_another_account_cannot_be_claimed(buyer, other_user, receipt_verifier):
    receipt_verifier.set_purchase(billing_account_id=get_billing_account_id(buyer))

    response = send_receipt(other_user)

    assert get_error(response) == (409, "accountMismatch")
    assert not is_subscribed(other_user)


def test_concurrent_claims_unlock_one_account(sign_in):
    clients = [sign_in(f"user{index}@example.com") for index in range(4)]

    responses = run_concurrently([partial(send_receipt, client) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert sum(is_subscribed(client) for client in clients) == 1


def test_purchase_of_a_deleted_account_can_be_restored(buyer, other_user, receipt_verifier):
    receipt_verifier.set_purchase(billing_account_id=get_billing_account_id(buyer))
    send_receipt(buyer)
    buyer.delete("/me")

    response = send_receipt(other_user)

    assert response.json["subscriptionActive"]


def test_resubscription_moves_to_the_account_that_paid(subscriber, other_user, receipt_verifier):
    receipt_verifier.set_purchase(billing_account_id=get_billing_account_id(other_user))

    send_receipt(other_user)

    assert is_subscribed(other_user)
    assert not is_subscribed(subscriber)


def test_replacement_ends_the_replaced_subscription(subscriber, receipt_verifier):
    expected_expiry = NOW + timedelta(days=7)
    receipt_verifier.set_purchase("new", replaced_key=build_key(), entitled_until=expected_expiry)

    send_receipt(subscriber, "new")

    assert get_expiry(subscriber) == expected_expiry


def test_replacement_inherits_the_binding(subscriber, other_user, receipt_verifier):
    receipt_verifier.set_purchase("new", replaced_key=build_key())

    response = send_receipt(other_user, "new")

    assert get_error(response) == (409, "accountMismatch")


def test_replacement_paid_by_another_account_unlocks_only_that_account(
    subscriber, other_user, receipt_verifier
):
    receipt_verifier.set_purchase(
        "new", replaced_key=build_key(), billing_account_id=get_billing_account_id(other_user)
    )

    send_receipt(other_user, "new")

    assert is_subscribed(other_user)
    assert not is_subscribed(subscriber)


def test_replaced_token_unlocks_nothing_when_it_arrives_late(buyer, other_user, receipt_verifier):
    receipt_verifier.set_purchase("old", billing_account_id=get_billing_account_id(other_user))
    receipt_verifier.set_purchase("new", replaced_key=build_key("old"))
    send_receipt(buyer, "new")

    send_receipt(other_user, "old")

    assert not is_subscribed(other_user)
