from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from binstead.farms.models import FarmResourceRecord
from binstead.members.models import CollaboratorRole

InvitationStatus = Literal["pending", "accepted", "declined", "revoked", "expired"]

LIFETIME = timedelta(days=7)


class InvitationRecord(FarmResourceRecord):
    __tablename__ = "invitations"
    __table_args__ = (
        Index(None, "farm_id"),
        Index(None, "farm_id", "email", unique=True, postgresql_where=text("status = 'pending'")),
    )

    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[CollaboratorRole] = mapped_column(Text)
    # This stays "pending" after `expires_at` until the email is invited again.
    status: Mapped[InvitationStatus] = mapped_column(Text)
    expires_at: Mapped[datetime]
