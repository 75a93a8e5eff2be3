from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import exists, select

from binstead.auth.locks import lock_user
from binstead.auth.models import UserRecord
from binstead.database import db
from binstead.errors import ApiError
from binstead.farms.access import MEMBER_FARMS, Actor, build_farm_summary, read_permissions
from binstead.farms.models import FarmRecord
from binstead.farms.permissions import is_subscription_active
from binstead.farms.resources import DuplicateIdError
from binstead.farms.schemas import Farm, FarmCreate, FarmSummaryList, FarmUpdate
from binstead.grain_types.service import add_built_in_grain_types
from binstead.members.models import MembershipRecord


def list_farms(user_id: UUID) -> FarmSummaryList:
    query = select(MEMBER_FARMS).filter_by(member_id=user_id).order_by(MEMBER_FARMS.c.created_at)
    rows = db.session.execute(query).mappings()
    return FarmSummaryList([build_farm_summary(row, read_permissions(row)) for row in rows])


def create_farm(owner_id: UUID, request: FarmCreate) -> FarmRecord:
    """Create a farm, or return the one that an earlier attempt of this request created."""
    # The lock on the owner keeps concurrent requests from all passing the farm limit.
    owner = lock_user(owner_id)
    if farm := db.session.get(FarmRecord, request.id):
        if farm.owner_id != owner_id or farm.is_deleted:
            raise DuplicateIdError(request.id)
        return farm
    _check_farm_limit(owner)
    farm = insert_farm(owner_id, request)
    db.session.commit()
    return farm


def insert_farm(owner_id: UUID, request: FarmCreate) -> FarmRecord:
    """Add a farm with its owner's membership and the built-in grain types."""
    now = datetime.now(UTC)
    farm = FarmRecord(**request.model_dump(), owner_id=owner_id, created_at=now, updated_at=now)
    db.session.add(farm)
    db.session.flush()
    db.session.add(MembershipRecord(farm_id=farm.id, user_id=owner_id, role="owner"))
    add_built_in_grain_types(farm.id)
    return farm


def update_farm(actor: Actor, request: FarmUpdate) -> Farm:
    farm = db.session.get_one(FarmRecord, actor.farm_id)
    farm.name = request.name
    farm.updated_at = datetime.now(UTC)
    return Farm.model_validate(farm)


def delete_farm(actor: Actor) -> None:
    db.session.get_one(FarmRecord, actor.farm_id).is_deleted = True


def _check_farm_limit(owner: UserRecord) -> None:
    if is_subscription_active(owner.subscription_expires_at):
        return
    owns_farm = exists().where(FarmRecord.owner_id == owner.id, ~FarmRecord.is_deleted)
    if db.session.scalar(select(owns_farm)):
        raise ApiError("farmLimitReached", "a user without a subscription can own 1 farm")
