"""The truckload log: a farm's loads, filtered and sorted by when they occurred."""

from uuid import UUID

from sqlalchemy import ColumnElement

from binstead.bins.models import BinRecord
from binstead.database import db
from binstead.farms.resources import check_same_farm
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.queries import fetch_page
from binstead.ledger.schemas import LOAD_KIND_BY_DIRECTION
from binstead.truckloads.schemas import TruckloadFilter, TruckloadPage, TruckloadQuery

LOG_ORDER = (LedgerEntryRecord.occurred_at, LedgerEntryRecord.id)


def fetch_log_page(farm_id: UUID, query: TruckloadQuery) -> TruckloadPage:
    condition = build_log_condition(farm_id, query)
    return TruckloadPage.model_validate(fetch_page(farm_id, condition, LOG_ORDER, query))


def build_log_condition(farm_id: UUID, log_filter: TruckloadFilter) -> ColumnElement[bool]:
    """Raise NotFoundError if `log_filter` names a bin that the farm never had."""
    kinds = [
        kind
        for direction, kind in LOAD_KIND_BY_DIRECTION.items()
        if log_filter.direction in (None, direction)
    ]
    condition = (LedgerEntryRecord.farm_id == farm_id) & LedgerEntryRecord.kind.in_(kinds)
    if log_filter.bin_id is not None:
        check_same_farm(db.session.get(BinRecord, log_filter.bin_id), farm_id)
        condition &= LedgerEntryRecord.bin_id == log_filter.bin_id
    if log_filter.start is not None:
        condition &= LedgerEntryRecord.occurred_at >= log_filter.start
    if log_filter.end is not None:
        condition &= LedgerEntryRecord.occurred_at < log_filter.end
    return condition
