from typing import Literal
from uuid import UUID

from binstead.fields import IdPath
from binstead.schemas import RequestModel

CollaboratorRole = Literal["editor", "viewer"]


class MemberPath(IdPath):
    user_id: UUID


class MemberUpdate(RequestModel):
    role: CollaboratorRole
