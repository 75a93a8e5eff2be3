"""The only writer of a bin's stock. Every function runs under the farm's lock."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, insert, select, update

from binstead.bins.models import BinRecord
from binstead.database import db
from binstead.errors import ApiError, NotFoundError
from binstead.farms.access import Actor
from binstead.farms.resources import DuplicateIdError, check_resource
from binstead.grain_types.models import GrainTypeRecord
from binstead.grain_types.service import normalize_grain_name
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.queries import LEDGER_ORDER
from binstead.ledger.stock import EMPTY_STOCK, Stock, apply_entry, check_capacity
from binstead.statements import execute_statement

SELECT_ENTRY_TARGET = select(
    BinRecord,
    exists().where(LedgerEntryRecord.id == bindparam("entry_id")),
    select(GrainTypeRecord.name)
    .where(
        GrainTypeRecord.farm_id == BinRecord.farm_id,
        GrainTypeRecord.normalized_name == bindparam("normalized_name"),
    )
    .scalar_subquery(),
).where(BinRecord.id == bindparam("bin_id"))

# Prebuilt statements hold the farm's lock for less time than the session's flush.
INSERT_ENTRY = insert(LedgerEntryRecord)

_new_grain_test_weight = select(GrainTypeRecord.default_test_weight).where(
    GrainTypeRecord.farm_id == BinRecord.farm_id,
    GrainTypeRecord.name == bindparam("grain_name"),
    GrainTypeRecord.name.is_distinct_from(BinRecord.grain_type),
)

# Any further parameter sets the column of that name.
UPDATE_STOCK = (
    update(BinRecord)
    .where(BinRecord.id == bindparam("bin_id"))
    .values(
        test_weight_lb_per_bu=func.coalesce(
            _new_grain_test_weight.scalar_subquery(), BinRecord.test_weight_lb_per_bu
        )
    )
)


def resolve_entry_target(
    actor: Actor, bin_id: UUID, entry_id: UUID, grain_type: str | None = None
) -> tuple[BinRecord, str | None]:
    """Check that `entry_id` is new, and return the bin and the stored name of `grain_type`."""
    normalized_name = grain_type and normalize_grain_name(grain_type)
    parameters = {"bin_id": bin_id, "entry_id": entry_id, "normalized_name": normalized_name}
    row = db.session.execute(SELECT_ENTRY_TARGET, parameters).one_or_none()
    if row is None:
        raise NotFoundError
    bin_record, is_id_used, stored_grain_type = row
    if is_id_used:
        raise DuplicateIdError(entry_id)
    check_resource(bin_record, actor.farm_id)
    if grain_type and not stored_grain_type:
        raise ApiError("unknownGrain", f"farm has no grain type {grain_type!r}", field="grainType")
    return bin_record, stored_grain_type


def append_entry(actor: Actor, bin_record: BinRecord, entry: LedgerEntryRecord) -> None:
    entry.ledger_index = bin_record.last_ledger_index + 1
    entry.resulting_stock = _apply_record(bin_record.stock, entry)
    _store_stock(actor, bin_record, entry.resulting_stock, entry.ledger_index)
    _insert_entry(entry)


def replay_ledger(actor: Actor, bin_record: BinRecord, start_index: int) -> None:
    """Recompute the bin's stock after a change to the entry at `start_index`."""
    stock = get_stock_before(bin_record.id, start_index)
    entries = db.session.scalars(
        select(LedgerEntryRecord)
        .filter_by(bin_id=bin_record.id)
        .where(LedgerEntryRecord.ledger_index >= start_index)
        .order_by(*LEDGER_ORDER)
    )
    for entry in entries:
        is_later_entry = entry.ledger_index > start_index
        stock = _apply_record(stock, entry, entry.id if is_later_entry else None)
        entry.resulting_stock = stock
    _store_stock(actor, bin_record, stock, bin_record.last_ledger_index)


def get_stock_before(bin_id: UUID, ledger_index: int) -> Stock:
    previous_entry = db.session.scalar(
        select(LedgerEntryRecord)
        .filter_by(bin_id=bin_id, ledger_index=ledger_index - 1)
        .order_by(LedgerEntryRecord.sequence_number.desc())
        .limit(1)
    )
    return previous_entry.resulting_stock if previous_entry else EMPTY_STOCK


def _insert_entry(entry: LedgerEntryRecord) -> None:
    entry.created_at = datetime.now(UTC)
    values = entry.get_column_values()
    # PostgreSQL generates it.
    del values["sequence_number"]
    execute_statement(INSERT_ENTRY, **values)


def _apply_record(
    stock: Stock, entry: LedgerEntryRecord, conflicting_load_id: UUID | None = None
) -> Stock:
    if entry.status == "voided" or entry.is_included_in_adjustment:
        return stock
    return apply_entry(
        stock,
        entry.kind,
        entry.values,
        bin_id=entry.bin_id,
        conflicting_load_id=conflicting_load_id,
    )


def _store_stock(actor: Actor, bin_record: BinRecord, stock: Stock, ledger_index: int) -> None:
    check_capacity(stock, bin_record.capacity_bu, bin_record.id)
    values = {
        "current_bu": stock.bushels,
        "grain_type": stock.grain_type,
        "moisture_pct": stock.moisture_pct,
        "last_ledger_index": ledger_index,
        "updated_at": datetime.now(UTC),
        "updated_by": actor.user_id,
    }
    execute_statement(UPDATE_STOCK, bin_id=bin_record.id, grain_name=stock.grain_type, **values)
    db.session.expire(bin_record, [*values, "test_weight_lb_per_bu"])
