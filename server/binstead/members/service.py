from uuid import UUID

from binstead.accounts.stored_responses import delete_member_responses
from binstead.auth.models import UserRecord
from binstead.database import db
from binstead.errors import ApiError
from binstead.farms.access import Actor, NotFoundError
from binstead.farms.models import FarmRecord
from binstead.farms.schemas import Member
from binstead.members.models import MembershipRecord
from binstead.members.schemas import MemberUpdate


def update_member(actor: Actor, user_id: UUID, request: MemberUpdate) -> Member:
    membership = _get_collaborator(actor.farm_id, user_id)
    membership.role = request.role
    user = db.session.get_one(UserRecord, user_id)
    return Member(
        user_id=user_id,
        display_name=user.display_name,
        email=user.email,
        role=membership.role,
        joined_at=membership.joined_at,
    )


def remove_member(actor: Actor, user_id: UUID) -> None:
    owner_id = db.session.get_one(FarmRecord, actor.farm_id).owner_id
    if actor.user_id not in (user_id, owner_id):
        raise ApiError("roleForbidden", "only the owner can remove another member")
    db.session.delete(_get_collaborator(actor.farm_id, user_id))
    delete_member_responses([actor.farm_id], user_id)


def _get_collaborator(farm_id: UUID, user_id: UUID) -> MembershipRecord:
    membership = db.session.get(MembershipRecord, (farm_id, user_id))
    if membership is None:
        raise NotFoundError
    if membership.role == "owner":
        raise ApiError("ownerImmutable", "the owner cannot leave or have another role")
    return membership
