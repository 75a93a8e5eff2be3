from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from binstead.fields import MoisturePct, Name, OccurredAt, Quantity
from binstead.ledger.models import EntryStatus
from binstead.ledger.stock import AdjustmentKind, LoadKind
from binstead.schemas import JsonDecimal, RequestModel, ResponseModel

Direction = Literal["in", "out"]

LOAD_KIND_BY_DIRECTION: dict[Direction, LoadKind] = {"in": "loadIn", "out": "loadOut"}


class SetStockCreate(RequestModel):
    id: UUID
    kind: Literal["setStock"]
    expected_current_bu: Quantity
    expected_grain_type: Name | None = None
    current_bu: Quantity
    grain_type: Name | None = None
    moisture_pct: MoisturePct | None = None
    keeps_moisture: bool = Field(default=False, description="Use the bin's, not moisturePct.")
    occurred_at: OccurredAt


class SetMoistureCreate(RequestModel):
    id: UUID
    kind: Literal["setMoisture"]
    expected_current_bu: Quantity | None = None
    expected_grain_type: Name | None = None
    moisture_pct: MoisturePct
    occurred_at: OccurredAt


class AdjustmentCreate(RootModel[SetStockCreate | SetMoistureCreate]):
    root: SetStockCreate | SetMoistureCreate = Field(discriminator="kind")


class InclusionAnswer(RequestModel):
    """Whether a bin's latest setStock already counts a load that is dated before it."""

    is_included_in_adjustment: bool | None = None
    answered_set_stock_times: list[OccurredAt] | None = Field(
        default=None,
        max_length=2,
        description="Each bin's lastSetStockClientTime when the user answered. If given,"
        " isIncludedInAdjustment false applies to no other setStock.",
    )


ANSWER_FIELDS = set(InclusionAnswer.model_fields)


class PageQuery(RequestModel):
    cursor: UUID | None = Field(default=None, description="The previous page's nextCursor.")
    limit: int = Field(default=50, ge=1, le=200)


class BaseEntry(ResponseModel):
    id: UUID
    farm_id: UUID
    bin_id: UUID
    bin_name: str
    ledger_index: int
    occurred_at: datetime
    created_at: datetime
    logged_by: UUID | None
    logged_by_name: str | None
    affects_stock: bool
    resulting_bu: JsonDecimal
    moisture_pct: JsonDecimal | None


class TransferCounterpart(ResponseModel):
    """The other load of a transfer."""

    id: UUID
    bin_id: UUID
    bin_name: str
    ledger_index: int
    bushels: JsonDecimal
    resulting_bu: JsonDecimal
    affects_stock: bool


class Truckload(BaseEntry):
    kind: LoadKind
    direction: Direction
    bushels: JsonDecimal
    grain_type: str
    gross_lb: JsonDecimal | None
    tare_lb: JsonDecimal | None
    net_lb: JsonDecimal | None
    gross_kg: JsonDecimal | None
    tare_kg: JsonDecimal | None
    net_kg: JsonDecimal | None
    test_weight_lb_per_bu: JsonDecimal | None
    ticket_no: str | None
    note: str
    counterparty: str | None
    status: EntryStatus
    void_reason: str | None
    replaced_by_id: UUID | None
    transfer_id: UUID | None
    transfer_counterpart: TransferCounterpart | None


class Adjustment(BaseEntry):
    """For a setStock, resultingBu is the amount that was set."""

    kind: AdjustmentKind
    grain_type: str | None


LedgerEntry = Annotated[Truckload | Adjustment, Field(discriminator="kind")]


class HistoryPage(ResponseModel):
    items: list[LedgerEntry]
    next_cursor: UUID | None
