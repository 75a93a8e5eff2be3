from datetime import datetime

from tests.subscriptions.fake_verifier import RECEIPT


def send_receipt(client, receipt=RECEIPT, platform="android"):
    return client.post("/subscription/verify", json={"platform": platform, "receipt": receipt})


def is_subscribed(client):
    return client.get("/me").json["subscriptionActive"]


def get_expiry(client):
    return datetime.fromisoformat(client.get("/me").json["subscriptionExpiresAt"])
