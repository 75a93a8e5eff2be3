"""The fields that the server reads from Google Play's SubscriptionPurchaseV2 resource."""

from uuid import UUID

from pydantic import AliasChoices, AliasPath, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class GooglePlayModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class LineItem(GooglePlayModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renew_enabled: bool = Field(
        default=False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class SubscriptionPurchase(GooglePlayModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem]
    linked_purchase_token: str | None = Field(default=None, repr=False)
    # An empty object for a test purchase, and absent otherwise.
    test_purchase: dict[str, object] | None = None
    # A resubscription made in the Play Store carries the expired subscription's account id.
    billing_account_id: UUID | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
            AliasPath(
                "outOfAppPurchaseContext",
                "expiredExternalAccountIdentifiers",
                "obfuscatedExternalAccountId",
            ),
        ),
    )
