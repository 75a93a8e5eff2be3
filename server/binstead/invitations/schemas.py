from datetime import datetime
from uuid import UUID

from pydantic import RootModel

from binstead.fields import Email
from binstead.invitations.models import InvitationStatus
from binstead.members.models import CollaboratorRole
from binstead.schemas import RequestModel, ResponseModel


class InvitationCreate(RequestModel):
    farm_id: UUID
    email: Email
    role: CollaboratorRole


class Invitation(ResponseModel):
    id: UUID
    farm_id: UUID
    farm_name: str
    invited_by_name: str | None
    email: str
    role: CollaboratorRole
    status: InvitationStatus
    created_at: datetime
    expires_at: datetime


class InvitationList(RootModel[list[Invitation]]):
    pass
