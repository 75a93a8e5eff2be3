"""Adjustments: entries that set a bin's amount, grain or moisture directly."""

from dataclasses import asdict
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from binstead.bins.models import BinRecord
from binstead.errors import ApiError, InvalidFieldError
from binstead.farms.access import Actor
from binstead.grain_types.service import has_expected_grain
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.queries import fetch_entry
from binstead.ledger.schemas import Adjustment, InclusionAnswer, SetMoistureCreate, SetStockCreate
from binstead.ledger.service import append_entry, resolve_entry_target
from binstead.ledger.stock import EMPTY_STOCK, Stock


def create_adjustment(
    actor: Actor, bin_id: UUID, request: SetStockCreate | SetMoistureCreate
) -> Adjustment:
    if request.kind == "setStock":
        bin_record, values = _resolve_set_stock(actor, bin_id, request)
    else:
        bin_record, values = _resolve_set_moisture(actor, bin_id, request)
    entry = LedgerEntryRecord(
        **asdict(values),
        id=request.id,
        farm_id=actor.farm_id,
        bin_id=bin_id,
        kind=request.kind,
        occurred_at=request.occurred_at,
        logged_by=actor.user_id,
    )
    append_entry(actor, bin_record, entry)
    if request.kind == "setStock":
        bin_record.last_set_stock_index = entry.ledger_index
        bin_record.last_set_stock_at = entry.occurred_at
        bin_record.last_set_stock_client_time = request.occurred_at
    return fetch_entry(Adjustment, entry.id)


def resolve_adjustment_inclusion(
    bin_record: BinRecord, occurred_at: datetime, answer: InclusionAnswer
) -> bool:
    """Return whether the bin's latest setStock counts a load whose request has `occurred_at`."""
    adjusted_at, client_time = bin_record.last_set_stock_at, bin_record.last_set_stock_client_time
    if adjusted_at is None or client_time is None:
        return False
    if answer.is_included_in_adjustment:
        # Clamping sorts future times by their arrival, so only the clients' times give the order.
        return occurred_at < client_time

    answered_times = answer.answered_set_stock_times
    is_stale = answered_times is not None and client_time not in answered_times
    if (answer.is_included_in_adjustment is None or is_stale) and occurred_at < adjusted_at:
        message = f"occurredAt precedes the bin's setStock of {adjusted_at.isoformat()}"
        raise ApiError("predatesAdjustment", message, bin_id=bin_record.id)
    return False


def _resolve_set_stock(
    actor: Actor, bin_id: UUID, request: SetStockCreate
) -> tuple[BinRecord, Stock]:
    if request.current_bu > 0 and request.grain_type is None:
        raise InvalidFieldError("grain_type", "is required when currentBu is above 0")
    bin_record, grain_type = resolve_entry_target(actor, bin_id, request.id, request.grain_type)
    _check_expected_stock(bin_record, request)
    if request.current_bu == 0:
        return bin_record, EMPTY_STOCK
    moisture_pct = bin_record.moisture_pct if request.keeps_moisture else request.moisture_pct
    return bin_record, Stock(request.current_bu, grain_type, moisture_pct)


def _resolve_set_moisture(
    actor: Actor, bin_id: UUID, request: SetMoistureCreate
) -> tuple[BinRecord, Stock]:
    bin_record, _ = resolve_entry_target(actor, bin_id, request.id)
    if bin_record.current_bu == 0:
        raise ApiError("binEmpty", "an empty bin has no moisture to set", bin_id=bin_id)
    _check_expected_stock(bin_record, request)
    return bin_record, Stock(Decimal(0), None, request.moisture_pct)


def _check_expected_stock(
    bin_record: BinRecord, request: SetStockCreate | SetMoistureCreate
) -> None:
    expected_bu, expected_grain = request.expected_current_bu, request.expected_grain_type
    current_bu = bin_record.current_bu
    if expected_bu not in (None, current_bu):
        message = f"expectedCurrentBu is {expected_bu}, but bin has {current_bu}"
    elif not has_expected_grain(bin_record, expected_grain):
        message = f"expectedGrainType is {expected_grain!r}, but bin has {bin_record.grain_type!r}"
    else:
        return
    raise ApiError("stockChanged", message, bin_id=bin_record.id, current_bu=current_bu)
