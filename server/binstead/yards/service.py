from uuid import UUID

from sqlalchemy import func, select, update

from binstead.bins.models import BinRecord
from binstead.database import db
from binstead.errors import ApiError, InvalidFieldError
from binstead.farms.access import Actor
from binstead.farms.resources import (
    assign_fields,
    check_id_unused,
    check_limit,
    check_resource,
    get_resource,
)
from binstead.yards.models import LayoutElementRecord, YardRecord
from binstead.yards.schemas import (
    LayoutElement,
    LayoutElementPut,
    LayoutElementUpdate,
    Yard,
    YardCreate,
    YardUpdate,
)

POSITION_FIELDS = {"x", "y", "rotation"}
APPEARANCE_FIELDS = {"kind", "width", "height", "text"}


def create_yard(actor: Actor, request: YardCreate) -> Yard:
    check_id_unused(YardRecord, request.id)
    check_limit(YardRecord, actor.farm_id, "yards")
    # Deleted yards count too, so that no sort order is used twice.
    yard_count = db.session.scalars(
        select(func.count()).where(YardRecord.farm_id == actor.farm_id)
    ).one()
    yard = YardRecord(**request.model_dump(), farm_id=actor.farm_id, sort_order=yard_count)
    db.session.add(yard)
    return Yard.model_validate(yard)


def update_yard(actor: Actor, yard_id: UUID, request: YardUpdate) -> Yard:
    yard = get_resource(YardRecord, actor.farm_id, yard_id)
    assign_fields(yard, request.model_dump(exclude_unset=True))
    return Yard.model_validate(yard)


def delete_yard(actor: Actor, yard_id: UUID) -> None:
    yard = get_resource(YardRecord, actor.farm_id, yard_id)
    bin_id = db.session.scalar(
        select(BinRecord.id).where(BinRecord.yard_id == yard_id, BinRecord.current_bu > 0).limit(1)
    )
    if bin_id is not None:
        raise ApiError("yardNotEmpty", f"bin {bin_id} of the yard holds grain", bin_id=bin_id)

    yard.is_deleted = True
    for record_type in (BinRecord, LayoutElementRecord):
        db.session.execute(update(record_type).filter_by(yard_id=yard_id).values(is_deleted=True))


def put_layout_element(actor: Actor, element_id: UUID, request: LayoutElementPut) -> LayoutElement:
    """Create the element or overwrite it. The last write wins."""
    yard = get_resource(YardRecord, actor.farm_id, request.yard_id)
    element = db.session.get(LayoutElementRecord, element_id)
    if element is None:
        check_limit(LayoutElementRecord, actor.farm_id, "layoutElements")
        element = LayoutElementRecord(**request.model_dump(), id=element_id, farm_id=actor.farm_id)
        db.session.add(element)
        return LayoutElement.model_validate(element)

    check_resource(element, actor.farm_id)
    if element.yard_id != yard.id:
        raise InvalidFieldError("yard_id", "of an element cannot change")
    assign_fields(element, request.model_dump(include=_get_editable_fields(element)))
    return LayoutElement.model_validate(element)


def update_layout_element(
    actor: Actor, element_id: UUID, request: LayoutElementUpdate
) -> LayoutElement:
    element = get_resource(LayoutElementRecord, actor.farm_id, element_id)
    changes = request.model_dump(include=_get_editable_fields(element), exclude_unset=True)
    assign_fields(element, changes)
    return LayoutElement.model_validate(element)


def delete_layout_element(actor: Actor, element_id: UUID, *, keeps_bin: bool) -> None:
    element = get_resource(LayoutElementRecord, actor.farm_id, element_id)
    if element.bin_id is not None:
        if keeps_bin:
            raise ApiError(
                "elementHasBin", "keepsBin is true for an element with a bin", bin_id=element.bin_id
            )
        _delete_bin(db.session.get_one(BinRecord, element.bin_id))
    element.is_deleted = True


def _get_editable_fields(element: LayoutElementRecord) -> set[str]:
    """A bin's setup gives its element's kind and footprint."""
    return POSITION_FIELDS if element.bin_id else POSITION_FIELDS | APPEARANCE_FIELDS


def _delete_bin(bin_record: BinRecord) -> None:
    if bin_record.current_bu > 0:
        raise ApiError(
            "binNotEmpty",
            f"bin holds {bin_record.current_bu} bu",
            bin_id=bin_record.id,
            current_bu=bin_record.current_bu,
        )
    bin_record.is_deleted = True
