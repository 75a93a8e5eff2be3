import unicodedata
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, select

from binstead.bins.models import BinRecord
from binstead.database import db
from binstead.errors import ApiError
from binstead.farms.access import Actor
from binstead.farms.resources import assign_fields, check_id_unused, check_limit, get_resource
from binstead.grain_types.models import GrainTypeRecord
from binstead.grain_types.schemas import GrainType, GrainTypeCreate, GrainTypeList, GrainTypeUpdate
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.queries import build_affects_stock
from binstead.statements import fetch_dicts

# Name, test weight in lb/bu, and Canada's grade limit for dry grain (C.R.C., c. 890).
BUILT_IN_GRAIN_TYPES = (
    ("wheat", Decimal(60), Decimal("14.5")),
    ("corn", Decimal(56), Decimal("15.5")),
    ("barley", Decimal(48), Decimal("14.8")),
    ("canola", Decimal(50), Decimal("10.0")),
    ("soybeans", Decimal(60), Decimal("14.0")),
    ("oats", Decimal(32), Decimal("13.5")),
)

SELECT_FARM_GRAIN_TYPES = (
    select(GrainTypeRecord)
    .where(GrainTypeRecord.farm_id == bindparam("farm_id"))
    .order_by(GrainTypeRecord.created_at)
)


def normalize_grain_name(name: str) -> str:
    return unicodedata.normalize("NFC", name).casefold()


def has_expected_grain(bin_record: BinRecord, expected_name: str | None) -> bool:
    """A request without expectedGrainType accepts any grain."""
    grain_name = normalize_grain_name(bin_record.grain_type or "")
    return expected_name is None or normalize_grain_name(expected_name) == grain_name


def list_grain_types(farm_id: UUID) -> GrainTypeList:
    return GrainTypeList.model_validate(fetch_dicts(SELECT_FARM_GRAIN_TYPES, farm_id=farm_id))


def add_built_in_grain_types(farm_id: UUID) -> None:
    for name, test_weight, dry_limit_pct in BUILT_IN_GRAIN_TYPES:
        request = GrainTypeCreate(
            id=uuid4(), name=name, default_test_weight=test_weight, dry_limit_pct=dry_limit_pct
        )
        _insert_grain_type(farm_id, request, is_built_in=True)


def create_grain_type(actor: Actor, request: GrainTypeCreate) -> GrainType:
    check_id_unused(GrainTypeRecord, request.id)
    check_limit(GrainTypeRecord, actor.farm_id, "grainTypes")
    is_name_used = exists().where(
        GrainTypeRecord.farm_id == actor.farm_id,
        GrainTypeRecord.normalized_name == normalize_grain_name(request.name),
    )
    if db.session.scalar(select(is_name_used)):
        raise ApiError("duplicateName", f"grain type {request.name!r} exists", field="name")
    return GrainType.model_validate(_insert_grain_type(actor.farm_id, request, is_built_in=False))


def update_grain_type(actor: Actor, grain_type_id: UUID, request: GrainTypeUpdate) -> GrainType:
    grain_type = get_resource(GrainTypeRecord, actor.farm_id, grain_type_id)
    assign_fields(grain_type, request.model_dump(exclude_unset=True))
    return GrainType.model_validate(grain_type)


def delete_grain_type(actor: Actor, grain_type_id: UUID) -> None:
    grain_type = get_resource(GrainTypeRecord, actor.farm_id, grain_type_id)
    if grain_type.is_built_in or _is_grain_in_use(grain_type):
        raise ApiError("grainInUse", f"grain type {grain_type.name!r} is built in or in use")
    db.session.delete(grain_type)


def _insert_grain_type(
    farm_id: UUID, request: GrainTypeCreate, *, is_built_in: bool
) -> GrainTypeRecord:
    grain_type = GrainTypeRecord(
        **request.model_dump(),
        farm_id=farm_id,
        normalized_name=normalize_grain_name(request.name),
        is_built_in=is_built_in,
    )
    db.session.add(grain_type)
    # One INSERT per row gives each a distinct created_at, which orders the list.
    db.session.flush()
    return grain_type


def _is_grain_in_use(grain_type: GrainTypeRecord) -> bool:
    """Return whether a bin holds the grain, or would hold it again after a void."""
    has_entry = exists().where(
        LedgerEntryRecord.farm_id == grain_type.farm_id,
        LedgerEntryRecord.grain_type == grain_type.name,
        LedgerEntryRecord.bin_id == BinRecord.id,
        ~BinRecord.is_deleted,
        build_affects_stock(LedgerEntryRecord, BinRecord),
    )
    return db.session.scalars(select(has_entry)).one()
