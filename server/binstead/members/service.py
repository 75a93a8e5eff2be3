from uuid import UUID

from sqlalchemy import bindparam, select

from binstead.accounts.stored_responses import delete_member_responses
from binstead.auth.models import UserRecord
from binstead.database import db
from binstead.errors import ApiError, NotFoundError
from binstead.farms.access import Actor
from binstead.farms.models import FarmRecord
from binstead.members.models import MembershipRecord
from binstead.members.schemas import Member, MemberUpdate
from binstead.statements import execute_statement

SELECT_FARM_MEMBERS = (
    select(MembershipRecord, UserRecord.display_name, UserRecord.email)
    .join_from(MembershipRecord, UserRecord)
    .where(MembershipRecord.farm_id == bindparam("farm_id"))
    .order_by(MembershipRecord.joined_at)
)


def update_member(actor: Actor, user_id: UUID, request: MemberUpdate) -> Member:
    _get_collaborator(actor.farm_id, user_id).role = request.role
    query = SELECT_FARM_MEMBERS.where(MembershipRecord.user_id == user_id)
    return Member.model_validate(execute_statement(query, farm_id=actor.farm_id).one())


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
