from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from binstead.bins.geometry import BinShape, LengthUnit
from binstead.fields import JSON_NUMBER, MAX_QUANTITY, Name, Note, TestWeight
from binstead.schemas import JsonDecimal, RequestModel, ResponseModel

# The range depends on the shape and the unit, so validate_dimensions checks it.
Dimension = Annotated[JsonDecimal, Field(decimal_places=4), JSON_NUMBER]
RatedCapacity = Annotated[int, Field(ge=1, le=MAX_QUANTITY), JSON_NUMBER]


class BinCreate(RequestModel):
    id: UUID
    layout_element_id: UUID
    name: Name
    shape: BinShape
    unit: LengthUnit
    diameter: Dimension | None = None
    length: Dimension | None = None
    width: Dimension | None = None
    eave_height: Dimension
    cone_height: Dimension | None = None
    rated_capacity_bu: RatedCapacity | None = None


class BinUpdate(RequestModel):
    """An omitted field keeps its value. A null ratedCapacityBu restores the formula."""

    name: Name | MISSING = MISSING
    shape: BinShape | MISSING = MISSING
    unit: LengthUnit | MISSING = MISSING
    diameter: Dimension | None = None
    length: Dimension | None = None
    width: Dimension | None = None
    eave_height: Dimension | MISSING = MISSING
    cone_height: Dimension | None = None
    rated_capacity_bu: RatedCapacity | None = None
    test_weight_lb_per_bu: TestWeight | MISSING = MISSING
    expected_grain_type: Name | None = Field(
        default=None, description="The grain that testWeightLbPerBu was entered for."
    )
    notes: Note | MISSING = MISSING


class Bin(ResponseModel):
    id: UUID
    farm_id: UUID
    yard_id: UUID
    name: str
    shape: BinShape
    unit: LengthUnit
    diameter: JsonDecimal | None
    length: JsonDecimal | None
    width: JsonDecimal | None
    eave_height: JsonDecimal
    cone_height: JsonDecimal | None
    rated_capacity_bu: int | None
    capacity_bu: int
    current_bu: JsonDecimal
    grain_type: str | None
    moisture_pct: JsonDecimal | None
    test_weight_lb_per_bu: JsonDecimal
    notes: str
    updated_at: datetime
    updated_by: UUID | None
    updated_by_name: str | None
    last_set_stock_index: int
    last_set_stock_at: datetime | None
    last_set_stock_client_time: datetime | None = Field(
        description="lastSetStockAt as the client sent it, before a future time was clamped."
    )
