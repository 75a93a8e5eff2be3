"""Creates the demo farm through the service functions that the routes use."""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel

from binstead.auth.service import find_or_create_user
from binstead.bins.schemas import BinCreate, BinUpdate
from binstead.bins.service import create_bin, update_bin
from binstead.database import db
from binstead.farms.access import Actor
from binstead.farms.models import FarmRecord
from binstead.farms.schemas import FarmCreate
from binstead.farms.service import insert_farm
from binstead.grain_types.schemas import GrainTypeCreate
from binstead.grain_types.service import create_grain_type
from binstead.ledger.adjustments import create_adjustment
from binstead.ledger.schemas import AdjustmentCreate
from binstead.members.models import MembershipRecord
from binstead.truckloads.schemas import (
    TransferCreate,
    TruckloadCorrection,
    TruckloadCreate,
    TruckloadVoid,
)
from binstead.truckloads.service import correct_truckload, create_truckload, void_truckload
from binstead.truckloads.transfers import create_transfer
from binstead.yards.schemas import LayoutElementPut, YardCreate
from binstead.yards.service import create_yard, put_layout_element
from dev.receipt_verifier import PAID_PERIOD
from dev.seed_schemas import (
    AdjustmentSeed,
    EventSeed,
    FarmSeed,
    HaulSeed,
    RequestFields,
    TransferSeed,
    YardSeed,
)

DEMO_FARM_PATH = Path(__file__).parents[2] / "dev" / "demo-farm.json"
LOAD_INTERVAL = timedelta(minutes=47)
# A bin's setup replaces its element's kind and size.
STORAGE_ELEMENT: RequestFields = {"kind": "roundBin", "width": 1, "height": 1}

RequestT = TypeVar("RequestT", bound=BaseModel)


def seed_demo_farm() -> None:
    """Create the demo farm, unless the database already has it."""
    farm = FarmSeed.model_validate_json(DEMO_FARM_PATH.read_bytes())
    if db.session.get(FarmRecord, farm.id) is None:
        seed_farm(farm)
        db.session.commit()


def seed_farm(farm: FarmSeed) -> Actor:
    """Create `farm` with a subscribed owner, and return that owner."""
    actors = _seed_members(farm)
    owner = actors[farm.members[0].display_name]
    for grain_type in farm.grain_types:
        create_grain_type(owner, _build_request(GrainTypeCreate, grain_type))
    bin_ids: dict[str, UUID] = {}
    for yard in farm.yards:
        bin_ids |= _seed_yard(owner, yard)
    for event in farm.events:
        _seed_event(actors[event.member], bin_ids, event)
    return owner


def _seed_members(farm: FarmSeed) -> dict[str, Actor]:
    actors = {}
    for member in farm.members:
        user = find_or_create_user(member.email)
        user.display_name = member.display_name
        if member.role == "owner":
            user.subscription_expires_at = datetime.now(UTC) + PAID_PERIOD
            insert_farm(user.id, FarmCreate(id=farm.id, name=farm.name))
        else:
            db.session.add(MembershipRecord(farm_id=farm.id, user_id=user.id, role=member.role))
        actors[member.display_name] = Actor(user.id, member.display_name, farm.id)
    return actors


def _seed_yard(actor: Actor, yard: YardSeed) -> dict[str, UUID]:
    """Create the yard, and return the ids of its bins by name."""
    yard_id = create_yard(actor, _build_request(YardCreate, yard.setup)).id
    for element in yard.elements:
        _seed_element(actor, yard_id, element)
    bin_ids = {}
    for seed in yard.bins:
        element_id = _seed_element(actor, yard_id, {**STORAGE_ELEMENT, "x": seed.x, "y": seed.y})
        request = _build_request(BinCreate, seed.setup, layout_element_id=element_id)
        create_bin(actor, yard_id, request)
        update_bin(actor, request.id, BinUpdate(notes=seed.notes))
        bin_ids[request.name] = request.id
    return bin_ids


def _seed_element(actor: Actor, yard_id: UUID, fields: RequestFields) -> UUID:
    request = LayoutElementPut.model_validate({"yard_id": yard_id, "rotation": 0, **fields})
    return put_layout_element(actor, uuid4(), request).id


def _seed_event(actor: Actor, bin_ids: dict[str, UUID], event: EventSeed) -> None:
    bin_id = bin_ids[event.bin]
    occurred_at = datetime.now(UTC) - timedelta(hours=event.hours_ago)
    match event:
        case HaulSeed():
            _seed_haul(actor, bin_id, event, occurred_at)
        case AdjustmentSeed():
            adjustment = _build_request(AdjustmentCreate, event.fields, occurred_at=occurred_at)
            create_adjustment(actor, bin_id, adjustment.root)
        case TransferSeed():
            transfer = _build_request(
                TransferCreate,
                event.fields,
                occurred_at=occurred_at,
                destination_bin_id=bin_ids[event.destination_bin],
            )
            create_transfer(actor, bin_id, transfer)


def _seed_haul(actor: Actor, bin_id: UUID, haul: HaulSeed, ended_at: datetime) -> None:
    for number, ticket in enumerate(haul.tickets, start=1):
        fields = haul.fields | (ticket.model_extra or {})
        occurred_at = ended_at - (len(haul.tickets) - number) * LOAD_INTERVAL
        request = _build_request(TruckloadCreate, fields, occurred_at=occurred_at)
        create_truckload(actor, bin_id, request)
        if ticket.void_reason:
            void_truckload(actor, request.id, TruckloadVoid(void_reason=ticket.void_reason))
        if ticket.correction:
            correction = _build_request(TruckloadCorrection, ticket.correction)
            correct_truckload(actor, request.id, correction)


def _build_request(schema: type[RequestT], fields: RequestFields, **values: object) -> RequestT:
    return schema.model_validate({"id": uuid4(), **fields, **values})
