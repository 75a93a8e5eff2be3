"""Verifies Google Play subscriptions with the Play Developer API."""

import re
from http import HTTPStatus

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import ValidationError
from requests import RequestException, Response, Session

from binstead.subscriptions.stores.google_play_schemas import LineItem, SubscriptionPurchase
from binstead.subscriptions.stores.settings import StoreSettings
from binstead.subscriptions.verifier import (
    InvalidReceiptError,
    PurchaseKey,
    StoreEnvironment,
    StoreUnavailableError,
    VerifiedPurchase,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 5
# The token becomes one segment of the URL path, so it must not be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# CANCELED only means that auto-renewal is off: the paid period lasts until expiryTime.
ENTITLED_STATES = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}
UNENTITLED_STATES = {"PENDING", "PAUSED", "ON_HOLD", "EXPIRED", "PENDING_PURCHASE_CANCELED"}


class GooglePlayVerifier:
    """Raises its errors `from None`, because the causes quote the purchase token."""

    def __init__(self, settings: StoreSettings) -> None:
        credentials = Credentials.from_service_account_file(
            settings.google_service_account_file, scopes=[OAUTH_SCOPE]
        )
        self._session: Session = AuthorizedSession(credentials)
        self._purchases_url = f"{API_URL}/applications/{settings.google_package_name}/purchases"
        self._product_id = settings.subscription_product_id

    def fetch_purchase(self, purchase_token: str) -> VerifiedPurchase:
        subscription = self._fetch_subscription(purchase_token)
        line_item = self._get_line_item(subscription)
        state = subscription.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
        if state not in ENTITLED_STATES | UNENTITLED_STATES:
            raise StoreUnavailableError(f"Google Play returned unknown subscriptionState {state}")
        environment: StoreEnvironment = (
            "production" if subscription.test_purchase is None else "sandbox"
        )
        # A purchase that is still pending is not acknowledged and replaces nothing.
        is_entitled = state in ENTITLED_STATES
        is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        linked_token = subscription.linked_purchase_token if is_entitled else None
        return VerifiedPurchase(
            key=PurchaseKey("android", environment, purchase_token),
            state=state,
            entitled_until=line_item.expiry_time if is_entitled else None,
            is_auto_renewing=line_item.auto_renew_enabled,
            billing_account_id=subscription.billing_account_id,
            needs_acknowledgement=is_entitled and is_unacknowledged,
            replaced_key=(
                PurchaseKey("android", environment, linked_token) if linked_token else None
            ),
        )

    def acknowledge_purchase(self, purchase_token: str) -> None:
        path = f"subscriptions/{self._product_id}/tokens/{purchase_token}:acknowledge"
        self._send_request("POST", path)

    def _fetch_subscription(self, purchase_token: str) -> SubscriptionPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("receipt is not a Google Play purchase token")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError:
            raise StoreUnavailableError("Google Play returned a malformed subscription") from None

    def _get_line_item(self, subscription: SubscriptionPurchase) -> LineItem:
        for line_item in subscription.line_items:
            if line_item.product_id == self._product_id:
                return line_item
        raise InvalidReceiptError(f"purchase has no item with productId {self._product_id!r}")

    def _send_request(self, method: str, path: str) -> Response:
        url = f"{self._purchases_url}/{path}"
        try:
            response = self._session.request(method, url, timeout=TIMEOUT_SECONDS)
        except (GoogleAuthError, RequestException) as error:
            message = f"Google Play request failed with {type(error).__name__}"
            raise StoreUnavailableError(message) from None
        if response.ok:
            return response

        message = f"Google Play returned HTTP {response.status_code}"
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(message)
        raise StoreUnavailableError(message)
