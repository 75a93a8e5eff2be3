from datetime import datetime
from uuid import UUID

from binstead.members.models import CollaboratorRole, Role
from binstead.schemas import IdPath, RequestModel, ResponseModel


class MemberPath(IdPath):
    user_id: UUID


class MemberUpdate(RequestModel):
    role: CollaboratorRole


class Member(ResponseModel):
    user_id: UUID
    display_name: str | None
    email: str
    role: Role
    joined_at: datetime
