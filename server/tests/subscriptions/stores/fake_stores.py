"""Loopback stand-ins for the App Store Server API and the Play Developer API."""

import json

from werkzeug import Response

from tests.subscriptions.fake_verifier import PERIOD_END
from tests.subscriptions.stores.signing import CertificateChain, get_timestamp_ms

APP_ID = "com.example.binstead"
PRODUCT_ID = "binstead.yearly"
ORIGINAL_TRANSACTION_ID = "2000000123456789"
PURCHASE_TOKEN = "abcdefghijklmnop.AO-J1O_purchase-token"
ACCESS_TOKEN = "google-access-token"


def build_json_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


class FakeAppStore:
    def __init__(self, httpserver):
        self.chain = CertificateChain()
        self.url = httpserver.url_for("/apple")
        self.set_error(404, 4040010)
        for environment in self.responses:
            path = f"/apple/{environment}/inApps/v1/subscriptions/{ORIGINAL_TRANSACTION_ID}"
            httpserver.expect_request(path, method="GET").respond_with_handler(
                lambda request, environment=environment: self.responses[environment]
            )

    def sign_transaction(self, **fields):
        transaction = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "bundleId": APP_ID,
            "productId": PRODUCT_ID,
            "environment": "Production",
            "inAppOwnershipType": "PURCHASED",
            "expiresDate": get_timestamp_ms(PERIOD_END),
        }
        return self.chain.sign_payload(transaction | fields)

    def set_subscription(self, status=1, environment="Production", renewal=None, **transaction):
        renewal_info = {"environment": environment, "autoRenewStatus": 1} | (renewal or {})
        item = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "status": status,
            "signedTransactionInfo": self.sign_transaction(environment=environment, **transaction),
            "signedRenewalInfo": self.chain.sign_payload(renewal_info),
        }
        unrelated_item = {"originalTransactionId": "1", "status": 2}
        groups = [{"lastTransactions": [unrelated_item]}, {"lastTransactions": [item]}]
        self.responses[environment] = build_json_response({"data": groups})

    def set_error(self, status, error_code):
        response = build_json_response({"errorCode": error_code, "errorMessage": "Failed"}, status)
        self.responses = {"Production": response, "Sandbox": response}


class FakeGooglePlay:
    def __init__(self, httpserver):
        self.url = httpserver.url_for("/google")
        self.token_url = httpserver.url_for("/token")
        self.token_response = build_json_response(
            {"access_token": ACCESS_TOKEN, "expires_in": 3600}
        )
        self.acknowledgement_count = 0
        self.set_subscription()

        purchases_path = f"/google/applications/{APP_ID}/purchases"
        headers = {"Authorization": f"Bearer {ACCESS_TOKEN}"}
        httpserver.expect_request("/token", method="POST").respond_with_handler(
            lambda request: self.token_response
        )
        httpserver.expect_request(
            f"{purchases_path}/subscriptionsv2/tokens/{PURCHASE_TOKEN}", "GET", headers=headers
        ).respond_with_handler(lambda request: self.response)
        httpserver.expect_request(
            f"{purchases_path}/subscriptions/{PRODUCT_ID}/tokens/{PURCHASE_TOKEN}:acknowledge",
            "POST",
            headers=headers,
        ).respond_with_handler(self._count_acknowledgement)

    def set_subscription(self, state="ACTIVE", line_item=None, **fields):
        default_line_item = {
            "productId": PRODUCT_ID,
            "expiryTime": PERIOD_END.isoformat(),
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        subscription = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [default_line_item | (line_item or {})],
        }
        self.response = build_json_response(subscription | fields)

    def set_error(self, status):
        error = {"code": status, "message": f"Request for {PURCHASE_TOKEN} failed"}
        self.response = build_json_response({"error": error}, status)

    def _count_acknowledgement(self, request):
        self.acknowledgement_count += 1
        return Response(status=204)
