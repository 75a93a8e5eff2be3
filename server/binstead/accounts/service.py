from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, union

from binstead.accounts.stored_responses import anonymize_author, delete_member_responses
from binstead.auth.locks import lock_user
from binstead.auth.models import SignInCodeRecord
from binstead.auth.schemas import User
from binstead.bins.models import BinRecord
from binstead.database import db
from binstead.farms.locks import lock_farm
from binstead.farms.models import FarmRecord
from binstead.invitations.models import InvitationRecord
from binstead.ledger.models import LedgerEntryRecord
from binstead.members.models import MembershipRecord


def rename_user(user_id: UUID, display_name: str) -> User:
    user = lock_user(user_id)
    _lock_related_farms(user_id)
    user.display_name = display_name
    db.session.commit()
    return User.model_validate(user)


def delete_user(user_id: UUID) -> None:
    """Foreign keys delete the dependent rows, and clear the author of loads on other farms."""
    user = lock_user(user_id)
    farm_ids = _lock_related_farms(user_id)
    db.session.execute(delete(FarmRecord).filter_by(owner_id=user_id))
    delete_member_responses(farm_ids, user_id)
    anonymize_author(farm_ids, user_id)
    db.session.execute(delete(InvitationRecord).filter_by(email=user.email))
    db.session.execute(delete(SignInCodeRecord).filter_by(email=user.email))
    db.session.delete(user)
    db.session.commit()


def _lock_related_farms(user_id: UUID) -> Sequence[UUID]:
    """Lock each farm whose snapshot can show the user, former farms included. Return the ids."""
    query = union(
        select(MembershipRecord.farm_id).filter_by(user_id=user_id),
        select(LedgerEntryRecord.farm_id).filter_by(logged_by=user_id),
        select(BinRecord.farm_id).filter_by(updated_by=user_id),
    )
    # A fixed order keeps two users who share farms from deadlocking.
    farm_ids = sorted(db.session.scalars(query))
    for farm_id in farm_ids:
        lock_farm(farm_id)
    return farm_ids
