"""Reads ledger entries in the shape of the Truckload and Adjustment schemas."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, aliased

from binstead.auth.models import UserRecord
from binstead.bins.models import BinRecord
from binstead.farms.resources import get_resource
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.schemas import BaseEntry, HistoryPage, PageQuery
from binstead.statements import fetch_dicts

EntryT = TypeVar("EntryT", bound=BaseEntry)

LEDGER_ORDER = (LedgerEntryRecord.ledger_index, LedgerEntryRecord.sequence_number)


def build_affects_stock(
    entry: type[LedgerEntryRecord], entry_bin: type[BinRecord]
) -> ColumnElement[bool]:
    """Build the condition that an entry is part of its bin's current amount."""
    return and_(
        entry.status == "active",
        ~entry.is_included_in_adjustment,
        entry.ledger_index >= entry_bin.last_set_stock_index,
    )


_other_load = aliased(LedgerEntryRecord, name="other_load")
_other_bin = aliased(BinRecord, name="other_bin")
_counterpart = (
    select(
        _other_load.id,
        _other_load.bin_id,
        _other_bin.name.label("bin_name"),
        _other_load.ledger_index,
        _other_load.bushels,
        _other_load.resulting_bu,
        build_affects_stock(_other_load, _other_bin).label("affects_stock"),
    )
    .join_from(_other_load, _other_bin)
    .where(
        _other_load.transfer_id == LedgerEntryRecord.transfer_id,
        _other_load.id != LedgerEntryRecord.id,
    )
    .correlate(LedgerEntryRecord)
    .subquery("counterpart")
)

SELECT_ENTRIES = (
    select(
        LedgerEntryRecord,
        case((LedgerEntryRecord.kind == "loadIn", "in"), else_="out").label("direction"),
        BinRecord.name.label("bin_name"),
        UserRecord.display_name.label("logged_by_name"),
        build_affects_stock(LedgerEntryRecord, BinRecord).label("affects_stock"),
        select(func.row_to_json(_counterpart.table_valued())).label("transfer_counterpart"),
    )
    .join(BinRecord, BinRecord.id == LedgerEntryRecord.bin_id)
    .outerjoin(UserRecord, UserRecord.id == LedgerEntryRecord.logged_by)
)

SELECT_ENTRY = SELECT_ENTRIES.where(LedgerEntryRecord.id == bindparam("entry_id"))


def fetch_entry(schema: type[EntryT], entry_id: UUID) -> EntryT:
    [row] = fetch_dicts(SELECT_ENTRY, entry_id=entry_id)
    return schema.model_validate(row)


def fetch_history_page(farm_id: UUID, bin_id: UUID, page: PageQuery) -> HistoryPage:
    condition = LedgerEntryRecord.bin_id == bin_id
    return HistoryPage.model_validate(fetch_page(farm_id, condition, LEDGER_ORDER, page))


def fetch_page(
    farm_id: UUID,
    condition: ColumnElement[bool],
    sort_columns: Sequence[InstrumentedAttribute[object]],
    page: PageQuery,
) -> dict[str, object]:
    """Return one keyset page, in descending order. A cursor is the id of a page's last entry."""
    query = SELECT_ENTRIES.where(condition).order_by(*(column.desc() for column in sort_columns))
    if page.cursor is not None:
        last_entry = get_resource(LedgerEntryRecord, farm_id, page.cursor)
        last_values = tuple(getattr(last_entry, column.key) for column in sort_columns)
        query = query.where(tuple_(*sort_columns) < last_values)

    rows = fetch_dicts(query.limit(page.limit + 1))
    items = rows[: page.limit]
    return {"items": items, "next_cursor": items[-1]["id"] if len(rows) > page.limit else None}
