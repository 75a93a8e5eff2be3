from uuid import UUID

from pydantic import MISSING, RootModel

from binstead.fields import MoisturePct, Name, TestWeight
from binstead.schemas import IdPath, JsonDecimal, RequestModel, ResponseModel


class GrainTypePath(IdPath):
    grain_type_id: UUID


class GrainTypeCreate(RequestModel):
    id: UUID
    name: Name
    default_test_weight: TestWeight
    dry_limit_pct: MoisturePct | None = None


class GrainTypeUpdate(RequestModel):
    default_test_weight: TestWeight | MISSING = MISSING
    dry_limit_pct: MoisturePct | None = None


class GrainType(ResponseModel):
    id: UUID
    name: str
    default_test_weight: JsonDecimal
    dry_limit_pct: JsonDecimal | None
    is_built_in: bool


class GrainTypeList(RootModel[list[GrainType]]):
    pass
