from datetime import datetime
from uuid import UUID

from pydantic import RootModel

from binstead.members.models import Role
from binstead.schemas import Name, RequestModel, ResponseModel


class FarmCreate(RequestModel):
    id: UUID
    name: Name


class FarmUpdate(RequestModel):
    name: Name


class Farm(ResponseModel):
    id: UUID
    name: str
    owner_id: UUID
    created_at: datetime
    updated_at: datetime


class Permissions(ResponseModel):
    role: Role
    is_read_only: bool
    has_paid_features: bool
    paid_features_expire_at: datetime | None


class FarmSummary(Farm):
    revision: int
    permissions: Permissions


class FarmSummaryList(RootModel[list[FarmSummary]]):
    pass


class Member(ResponseModel):
    user_id: UUID
    display_name: str | None
    email: str
    role: Role
    joined_at: datetime
