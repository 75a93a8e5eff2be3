from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, computed_field

from binstead.schemas import Email, RequestModel, ResponseModel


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
        expires_at = self.subscription_expires_at
        return expires_at is not None and expires_at > datetime.now(UTC)


class Session(ResponseModel):
    token: str
    user: User
