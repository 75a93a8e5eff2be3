from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, computed_field

from binstead.farms.permissions import is_subscription_active
from binstead.fields import Email
from binstead.schemas import RequestModel, ResponseModel


class CodeRequest(RequestModel):
    email: Email


class CodeVerification(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class User(ResponseModel):
    id: UUID
    email: str
    display_name: str | None
    created_at: datetime
    billing_account_id: UUID
    subscription_expires_at: datetime | None

    @computed_field
    def subscription_active(self) -> bool:
        return is_subscription_active(self.subscription_expires_at)


class Session(ResponseModel):
    token: str
    user: User
