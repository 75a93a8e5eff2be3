"""What the invited user does with an invitation. Repeating an answer changes nothing."""

from uuid import UUID

from binstead.auth.locks import lock_user
from binstead.auth.models import UserRecord
from binstead.database import db
from binstead.error_reasons import ErrorReason
from binstead.errors import ApiError
from binstead.farms.locks import lock_farm
from binstead.invitations.models import InvitationStatus
from binstead.invitations.queries import get_invitation, lock_invitation
from binstead.invitations.schemas import Invitation
from binstead.members.models import MembershipRecord

REASON_BY_STATUS: dict[InvitationStatus, ErrorReason] = {
    "accepted": "invitationAnswered",
    "declined": "invitationAnswered",
    "revoked": "invitationRevoked",
    "expired": "invitationExpired",
}


class InvitationClosedError(ApiError):
    def __init__(self, status: InvitationStatus) -> None:
        super().__init__(REASON_BY_STATUS[status], f"invitation is {status}")


def get_usable_invitation(user: UserRecord, invitation_id: UUID) -> Invitation:
    """Return the invitation if it is pending, or if `user` accepted it and is still a member."""
    invitation = _get_received_invitation(user, invitation_id)
    is_member = db.session.get(MembershipRecord, (invitation.farm_id, user.id)) is not None
    if invitation.status == "pending" or (invitation.status == "accepted" and is_member):
        return invitation
    raise InvitationClosedError(invitation.status)


def accept_invitation(user: UserRecord, invitation_id: UUID) -> Invitation:
    farm_id = _get_received_invitation(user, invitation_id).farm_id
    lock_user(user.id)
    lock_farm(farm_id)
    record = lock_invitation(invitation_id)
    invitation = get_usable_invitation(user, invitation_id)
    if invitation.status == "accepted":
        db.session.rollback()
        return invitation
    record.status = invitation.status = "accepted"
    db.session.add(MembershipRecord(farm_id=farm_id, user_id=user.id, role=invitation.role))
    db.session.commit()
    return invitation


def decline_invitation(user: UserRecord, invitation_id: UUID) -> Invitation:
    record = lock_invitation(invitation_id)
    invitation = _get_received_invitation(user, invitation_id)
    if invitation.status not in ("pending", "declined"):
        raise InvitationClosedError(invitation.status)
    record.status = invitation.status = "declined"
    db.session.commit()
    return invitation


def _get_received_invitation(user: UserRecord, invitation_id: UUID) -> Invitation:
    invitation = get_invitation(invitation_id)
    if invitation.email != user.email:
        raise ApiError("invitationWrongAccount", "invitation was sent to another email")
    return invitation
