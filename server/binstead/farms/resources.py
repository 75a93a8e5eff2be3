"""Look-ups and checks that all resources of a farm share."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select

from binstead.database import db
from binstead.errors import ApiError, LimitName, NotFoundError
from binstead.farms.models import FarmResourceRecord, SoftDeletableRecord

RecordT = TypeVar("RecordT", bound=FarmResourceRecord)

LIMITS: dict[LimitName, int] = {"yards": 50, "bins": 500, "layoutElements": 2000, "grainTypes": 100}


class DuplicateIdError(ApiError):
    def __init__(self, resource_id: UUID) -> None:
        super().__init__("duplicateId", f"id {resource_id} already exists")


def get_resource(record_type: type[RecordT], farm_id: UUID, resource_id: UUID) -> RecordT:
    return check_resource(db.session.get(record_type, resource_id), farm_id)


def check_resource(record: RecordT | None, farm_id: UUID) -> RecordT:
    """Return `record` if it exists, belongs to the farm and is not deleted."""
    record = check_same_farm(record, farm_id)
    if isinstance(record, SoftDeletableRecord) and record.is_deleted:
        raise ApiError("deleted", f"{record.id} was deleted from {record.__tablename__}")
    return record


def check_same_farm(record: RecordT | None, farm_id: UUID) -> RecordT:
    """Return `record` if it exists and belongs to the farm, even if it is deleted."""
    if record is None or record.farm_id != farm_id:
        raise NotFoundError
    return record


def check_id_unused(record_type: type[FarmResourceRecord], resource_id: UUID) -> None:
    if db.session.get(record_type, resource_id) is not None:
        raise DuplicateIdError(resource_id)


def check_limit(record_type: type[FarmResourceRecord], farm_id: UUID, name: LimitName) -> None:
    """Reject one more resource if the farm already has LIMITS[name] of them."""
    query = select(func.count()).where(record_type.farm_id == farm_id)
    if issubclass(record_type, SoftDeletableRecord):
        query = query.where(~record_type.is_deleted)
    limit = LIMITS[name]
    if db.session.scalars(query).one() >= limit:
        message = f"a farm has at most {limit} {name}"
        raise ApiError("limitExceeded", message, limit_name=name, limit=limit)


def assign_fields(record: FarmResourceRecord, values: Mapping[str, object]) -> None:
    for name, value in values.items():
        setattr(record, name, value)
