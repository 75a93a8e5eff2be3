from datetime import datetime

from pydantic import Field

from binstead.schemas import RequestModel, ResponseModel
from binstead.subscriptions.verifier import Platform

MAX_RECEIPT_LENGTH = 20_000


class SubscriptionVerify(RequestModel):
    """`receipt` is the signed transaction on iOS and the purchase token on Android."""

    platform: Platform
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH, repr=False)


class SubscriptionStatus(ResponseModel):
    subscription_active: bool
    subscription_expires_at: datetime | None
