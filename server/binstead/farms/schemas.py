from datetime import datetime
from uuid import UUID

from pydantic import RootModel

from binstead.fields import Name
from binstead.members.models import Role
from binstead.schemas import RequestModel, ResponseModel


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
