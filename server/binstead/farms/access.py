"""Finds the caller and the farm of a request, and authorizes the one on the other."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, RowMapping, bindparam, exists, select
from sqlalchemy.orm import aliased

from binstead.auth.models import SessionTokenRecord, UserRecord
from binstead.auth.tokens import SELECT_TOKEN_USER_ID, UnauthenticatedError, read_token_hash
from binstead.errors import NotFoundError
from binstead.farms.models import FarmRecord, FarmResourceRecord
from binstead.farms.permissions import (
    ANY_MEMBER,
    AccessPolicy,
    check_permissions,
    derive_permissions,
)
from binstead.farms.schemas import FarmSummary, Permissions
from binstead.members.models import MembershipRecord
from binstead.statements import execute_statement

ResourceType = type[FarmRecord] | type[FarmResourceRecord]

_owner = aliased(UserRecord, name="owner")
_older_farm = aliased(FarmRecord, name="older_farm")

# One row per member of each live farm, with everything that FarmSummary derives from.
MEMBER_FARMS = (
    select(
        FarmRecord,
        MembershipRecord.user_id.label("member_id"),
        MembershipRecord.role,
        UserRecord.subscription_expires_at.label("member_expires_at"),
        _owner.subscription_expires_at.label("owner_expires_at"),
        exists()
        .where(
            _older_farm.owner_id == FarmRecord.owner_id,
            _older_farm.created_at < FarmRecord.created_at,
            ~_older_farm.is_deleted,
        )
        .label("is_extra_farm"),
    )
    .join(MembershipRecord, MembershipRecord.farm_id == FarmRecord.id)
    .join(UserRecord, UserRecord.id == MembershipRecord.user_id)
    .join(_owner, _owner.id == FarmRecord.owner_id)
    .where(~FarmRecord.is_deleted)
    .subquery("member_farms")
)

# No row means a bad token. Null farm columns mean that the caller is not a member.
SELECT_CALLER_FARM = SELECT_TOKEN_USER_ID.add_columns(MEMBER_FARMS).outerjoin(
    MEMBER_FARMS,
    (MEMBER_FARMS.c.member_id == SessionTokenRecord.user_id)
    & (MEMBER_FARMS.c.id == bindparam("farm_id")),
)


@dataclass(frozen=True)
class Actor:
    """A user who acts on a farm."""

    user_id: UUID
    display_name: str | None
    farm_id: UUID


def identify_actor(resource_type: ResourceType, resource_id: UUID) -> Actor:
    """Authenticate the caller and find the resource's farm. This does not authorize."""
    row = fetch_caller_row(_build_actor_query(resource_type), resource_id=resource_id)
    if row["farm_id"] is None:
        raise NotFoundError
    return Actor(row["user_id"], row["display_name"], row["farm_id"])


def authorize_farm_read(farm_id: UUID, policy: AccessPolicy = ANY_MEMBER) -> FarmSummary:
    """Authenticate and authorize the caller in one statement."""
    row = fetch_caller_row(SELECT_CALLER_FARM, farm_id=farm_id)
    return build_farm_summary(row, authorize_row(row, policy))


def authorize_row(row: RowMapping, policy: AccessPolicy) -> Permissions:
    """Check a row of SELECT_CALLER_FARM against `policy`."""
    if row["role"] is None:
        raise NotFoundError
    permissions = read_permissions(row)
    check_permissions(permissions, policy)
    return permissions


def read_permissions(row: RowMapping) -> Permissions:
    """`row` has the columns of MEMBER_FARMS."""
    return derive_permissions(
        role=row["role"],
        is_extra_farm=row["is_extra_farm"],
        owner_expires_at=row["owner_expires_at"],
        member_expires_at=row["member_expires_at"],
    )


def build_farm_summary(row: RowMapping, permissions: Permissions) -> FarmSummary:
    return FarmSummary.model_validate({**row, "permissions": permissions})


def fetch_caller_row(statement: Executable, **parameters: object) -> RowMapping:
    """Execute a statement that extends SELECT_TOKEN_USER_ID for the request's token."""
    result = execute_statement(statement, token_hash=read_token_hash(), **parameters)
    row = result.mappings().one_or_none()
    if row is None:
        raise UnauthenticatedError
    return row


@cache
def _build_actor_query(resource_type: ResourceType) -> Executable:
    farm_id_column = (
        resource_type.farm_id if issubclass(resource_type, FarmResourceRecord) else FarmRecord.id
    )
    farm_id = select(farm_id_column).where(resource_type.id == bindparam("resource_id"))
    columns = (UserRecord.display_name, farm_id.label("farm_id"))
    return SELECT_TOKEN_USER_ID.join(UserRecord).add_columns(*columns)
