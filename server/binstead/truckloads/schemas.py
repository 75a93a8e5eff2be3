from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from binstead.fields import (
    MoisturePct,
    Name,
    Note,
    OccurredAt,
    PositiveQuantity,
    Quantity,
    ShortText,
    TestWeight,
    Timestamp,
)
from binstead.ledger.schemas import Direction, InclusionAnswer, PageQuery, Truckload
from binstead.schemas import RequestModel, ResponseModel


class TicketFields(RequestModel):
    """The fields of a scale ticket. calculate_bushels checks that they give one amount."""

    bushels: PositiveQuantity | None = None
    gross_lb: PositiveQuantity | None = None
    tare_lb: Quantity | None = None
    net_lb: PositiveQuantity | None = None
    gross_kg: PositiveQuantity | None = None
    tare_kg: Quantity | None = None
    net_kg: PositiveQuantity | None = None
    test_weight_lb_per_bu: TestWeight | None = None
    moisture_pct: MoisturePct | None = None
    ticket_no: ShortText = None
    counterparty: ShortText = None


class TruckloadCreate(TicketFields, InclusionAnswer):
    """The amount is bushels, a gross and tare, or a net. A weight needs testWeightLbPerBu."""

    id: UUID
    direction: Direction
    grain_type: Name
    occurred_at: OccurredAt
    note: Note = ""


class TruckloadVoid(RequestModel):
    void_reason: Annotated[Note, Field(min_length=1)]


class TruckloadCorrection(TicketFields, InclusionAnswer):
    """`id` is the replacement's. An omitted field keeps the original's value."""

    id: UUID
    occurred_at: OccurredAt | MISSING = MISSING
    note: Note | MISSING = MISSING


class TransferCreate(InclusionAnswer):
    """`id` identifies both the transfer and its out-load."""

    id: UUID
    destination_load_id: UUID | None = None
    destination_bin_id: UUID
    bushels: PositiveQuantity
    grain_type: Name | None = Field(default=None, description="Defaults to the source's grain.")
    target_moisture_pct: MoisturePct | None = None
    occurred_at: OccurredAt


class Transfer(ResponseModel):
    id: UUID
    load_out: Truckload
    load_in: Truckload


class TruckloadFilter(RequestModel):
    start: Timestamp | None = Field(default=None, alias="from", description="Inclusive.")
    end: Timestamp | None = Field(default=None, alias="to", description="Exclusive.")
    bin_id: UUID | None = None
    direction: Direction | None = None


class TruckloadQuery(TruckloadFilter, PageQuery):
    pass


class TruckloadPage(ResponseModel):
    items: list[Truckload]
    next_cursor: UUID | None
