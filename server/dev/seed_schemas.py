"""The format of dev/demo-farm.json. Members and bins are referred to by name."""

from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, JsonValue

from binstead.members.models import Role
from binstead.schemas import RequestModel

# Part of an API request body. The seed adds the ids and times.
RequestFields = dict[str, JsonValue]


class MemberSeed(RequestModel):
    email: str
    display_name: str
    role: Role


class BinSeed(RequestModel):
    x: float
    y: float
    setup: RequestFields
    notes: str = ""


class YardSeed(RequestModel):
    setup: RequestFields
    bins: list[BinSeed]
    elements: list[RequestFields]


class TicketSeed(RequestModel):
    """One load. Its extra fields are added to the `fields` of its haul."""

    model_config = ConfigDict(extra="allow")

    void_reason: str | None = None
    correction: RequestFields | None = None


class EventSeed(RequestModel):
    hours_ago: float
    member: str
    bin: str
    fields: RequestFields


class HaulSeed(EventSeed):
    """Consecutive loads of one bin. `hours_ago` is the time of the last one."""

    type: Literal["haul"]
    tickets: list[TicketSeed]


class AdjustmentSeed(EventSeed):
    type: Literal["adjustment"]


class TransferSeed(EventSeed):
    type: Literal["transfer"]
    destination_bin: str


class FarmSeed(RequestModel):
    """The first member is the owner."""

    id: UUID
    name: str
    members: list[MemberSeed]
    grain_types: list[RequestFields]
    yards: list[YardSeed]
    events: list[HaulSeed | AdjustmentSeed | TransferSeed]
