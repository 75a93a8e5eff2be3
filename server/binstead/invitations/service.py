"""What a farm's owner does with invitations."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from binstead.auth.locks import lock_user
from binstead.auth.models import UserRecord
from binstead.auth.rate_limits import RateLimit
from binstead.database import db
from binstead.dependencies import get_mailer, get_settings
from binstead.errors import ApiError
from binstead.invitations.messages import build_invitation_email
from binstead.invitations.models import LIFETIME, InvitationRecord
from binstead.invitations.queries import IS_PAST_EXPIRY, get_invitation, lock_invitation
from binstead.invitations.schemas import Invitation, InvitationCreate
from binstead.mail.mailer import MailUnavailableError
from binstead.members.models import MembershipRecord
from binstead.statements import execute_statement


def send_invitation(owner_id: UUID, request: InvitationCreate) -> Invitation:
    max_hits = get_settings().invitations_per_user_limit
    RateLimit("invitations per user", str(owner_id), max_hits, timedelta(days=1)).record_hit()

    lock_user(owner_id)
    # The insert waits for a concurrent acceptance, so the membership check sees its result.
    invitation = get_invitation(_insert_invitation(request))
    _check_not_member(request)
    db.session.commit()
    try:
        get_mailer().send_message(build_invitation_email(invitation))
    except MailUnavailableError:
        # Otherwise the owner's retry would be rejected as alreadyInvited.
        db.session.execute(delete(InvitationRecord).filter_by(id=invitation.id, status="pending"))
        db.session.commit()
        raise
    return invitation


def revoke_invitation(invitation_id: UUID) -> None:
    invitation = lock_invitation(invitation_id)
    if invitation.status in ("accepted", "declined"):
        raise ApiError("invitationAnswered", f"invitation is {invitation.status}")
    invitation.status = "revoked"
    db.session.commit()


def _insert_invitation(request: InvitationCreate) -> UUID:
    now = datetime.now(UTC)
    execute_statement(
        update(InvitationRecord)
        .filter_by(farm_id=request.farm_id, email=request.email)
        .where(IS_PAST_EXPIRY)
        .values(status="expired"),
        now=now,
    )
    invitation_id = db.session.scalar(
        insert(InvitationRecord)
        .values(request.model_dump())
        .values(id=uuid4(), status="pending", created_at=now, expires_at=now + LIFETIME)
        .on_conflict_do_nothing()
        .returning(InvitationRecord.id)
    )
    if invitation_id is None:
        raise ApiError("alreadyInvited", "email has a pending invitation to this farm")
    return invitation_id


def _check_not_member(request: InvitationCreate) -> None:
    role = db.session.scalar(
        select(MembershipRecord.role)
        .join(UserRecord)
        .where(MembershipRecord.farm_id == request.farm_id, UserRecord.email == request.email)
    )
    if role == "owner":
        raise ApiError("selfInvitation", "email is the owner's own")
    if role is not None:
        raise ApiError("alreadyMember", "email belongs to a member of this farm")
