"""Reads invitations with their current status. Those of a deleted farm do not exist."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, select

from binstead.auth.models import UserRecord
from binstead.database import db
from binstead.errors import NotFoundError
from binstead.farms.models import FarmRecord
from binstead.invitations.models import InvitationRecord
from binstead.invitations.schemas import Invitation, InvitationList
from binstead.statements import fetch_dicts

IS_PAST_EXPIRY = (InvitationRecord.status == "pending") & (
    InvitationRecord.expires_at <= bindparam("now")
)
CURRENT_STATUS = case((IS_PAST_EXPIRY, "expired"), else_=InvitationRecord.status)

SELECT_INVITATIONS = (
    select(
        InvitationRecord.id,
        InvitationRecord.farm_id,
        InvitationRecord.email,
        InvitationRecord.role,
        InvitationRecord.created_at,
        InvitationRecord.expires_at,
        CURRENT_STATUS.label("status"),
        FarmRecord.name.label("farm_name"),
        UserRecord.display_name.label("invited_by_name"),
    )
    .join_from(InvitationRecord, FarmRecord)
    .join(UserRecord, UserRecord.id == FarmRecord.owner_id)
    .where(~FarmRecord.is_deleted)
    .order_by(InvitationRecord.created_at)
)


def get_invitation(invitation_id: UUID) -> Invitation:
    invitations = _fetch_invitations(InvitationRecord.id == invitation_id).root
    if not invitations:
        raise NotFoundError
    return invitations[0]


def lock_invitation(invitation_id: UUID) -> InvitationRecord:
    """Serialize the answers to an invitation and its revocation."""
    record = db.session.get(InvitationRecord, invitation_id, with_for_update=True)
    if record is None:
        raise NotFoundError
    return record


def list_received_invitations(email: str) -> InvitationList:
    return _fetch_invitations(InvitationRecord.email == email, CURRENT_STATUS == "pending")


def list_farm_invitations(farm_id: UUID) -> InvitationList:
    return _fetch_invitations(InvitationRecord.farm_id == farm_id, CURRENT_STATUS == "pending")


def _fetch_invitations(*conditions: ColumnElement[bool]) -> InvitationList:
    rows = fetch_dicts(SELECT_INVITATIONS.where(*conditions), now=datetime.now(UTC))
    return InvitationList.model_validate(rows)
