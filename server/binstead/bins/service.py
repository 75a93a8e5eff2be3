from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from binstead.auth.models import UserRecord
from binstead.bins.geometry import (
    DIMENSION_NAMES,
    BinShape,
    calculate_capacity,
    calculate_footprint,
    validate_dimensions,
)
from binstead.bins.models import BinRecord
from binstead.bins.schemas import Bin, BinCreate, BinUpdate
from binstead.database import db
from binstead.errors import ApiError, InvalidFieldError
from binstead.farms.access import Actor
from binstead.farms.resources import assign_fields, check_id_unused, check_limit, get_resource
from binstead.grain_types.service import has_expected_grain
from binstead.ledger.stock import check_capacity
from binstead.statements import execute_statement
from binstead.yards.models import ElementKind, LayoutElementRecord

ELEMENT_KIND_BY_SHAPE: dict[BinShape, ElementKind] = {
    "roundFlat": "roundBin",
    "roundHopper": "hopperBin",
    "rectFlat": "flatStorage",
}

SELECT_BINS = select(BinRecord, UserRecord.display_name.label("updated_by_name")).outerjoin_from(
    BinRecord, UserRecord
)


def create_bin(actor: Actor, yard_id: UUID, request: BinCreate) -> Bin:
    check_id_unused(BinRecord, request.id)
    element = get_resource(LayoutElementRecord, actor.farm_id, request.layout_element_id)
    if element.yard_id != yard_id or element.kind not in ELEMENT_KIND_BY_SHAPE.values():
        raise InvalidFieldError("layout_element_id", f"must be a storage element of yard {yard_id}")
    if element.bin_id is not None:
        raise ApiError("elementHasBin", f"element has bin {element.bin_id}", bin_id=element.bin_id)
    check_limit(BinRecord, actor.farm_id, "bins")

    bin_record = BinRecord(
        **request.model_dump(exclude={"layout_element_id"}), farm_id=actor.farm_id, yard_id=yard_id
    )
    _apply_setup(bin_record, element)
    _mark_bin_updated(bin_record, actor)
    db.session.add(bin_record)
    db.session.flush()
    element.bin_id = bin_record.id
    return _fetch_bin(bin_record.id)


def update_bin(actor: Actor, bin_id: UUID, request: BinUpdate) -> Bin:
    bin_record = get_resource(BinRecord, actor.farm_id, bin_id)
    if not has_expected_grain(bin_record, request.expected_grain_type):
        grain_type = bin_record.grain_type
        message = f"expectedGrainType {request.expected_grain_type!r} differs from {grain_type!r}"
        raise ApiError("grainMismatch", message, bin_id=bin_id, bin_grain_type=grain_type)
    element = db.session.scalars(select(LayoutElementRecord).filter_by(bin_id=bin_id)).one()
    changes = request.model_dump(exclude_unset=True, exclude={"expected_grain_type"})
    assign_fields(bin_record, changes)
    _apply_setup(bin_record, element)
    check_capacity(bin_record.stock, bin_record.capacity_bu, bin_id)
    _mark_bin_updated(bin_record, actor)
    return _fetch_bin(bin_id)


def _mark_bin_updated(bin_record: BinRecord, actor: Actor) -> None:
    bin_record.updated_at = datetime.now(UTC)
    bin_record.updated_by = actor.user_id


def _apply_setup(bin_record: BinRecord, element: LayoutElementRecord) -> None:
    """Validate the bin's dimensions, and derive its capacity and its element's outline."""
    shape, unit = bin_record.shape, bin_record.unit
    entered_values = {name: getattr(bin_record, name) for name in DIMENSION_NAMES}
    dimensions = validate_dimensions(shape, unit, entered_values)
    calculated_capacity_bu = calculate_capacity(shape, unit, dimensions)

    assign_fields(bin_record, {name: dimensions.get(name) for name in DIMENSION_NAMES})
    bin_record.capacity_bu = bin_record.rated_capacity_bu or calculated_capacity_bu
    element.kind = ELEMENT_KIND_BY_SHAPE[shape]
    element.width, element.height = calculate_footprint(shape, unit, dimensions)


def _fetch_bin(bin_id: UUID) -> Bin:
    return Bin.model_validate(execute_statement(SELECT_BINS.where(BinRecord.id == bin_id)).one())
