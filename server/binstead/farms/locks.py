from uuid import UUID

from sqlalchemy import bindparam, update

from binstead.farms.models import FarmRecord
from binstead.statements import execute_statement

INCREMENT_REVISION = (
    update(FarmRecord)
    .where(FarmRecord.id == bindparam("farm_id"))
    .values(revision=FarmRecord.revision + 1)
)


def lock_farm(farm_id: UUID) -> None:
    """Increment the farm's revision. The row lock of that UPDATE serializes the farm's writers."""
    execute_statement(INCREMENT_REVISION, farm_id=farm_id)
