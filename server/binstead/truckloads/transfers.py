"""Transfers: an out-load and an in-load that move grain between two bins of a farm."""

from dataclasses import replace
from decimal import Decimal
from uuid import UUID, uuid4

from binstead.bins.models import BinRecord
from binstead.errors import InvalidFieldError
from binstead.farms.access import Actor
from binstead.ledger.adjustments import resolve_adjustment_inclusion
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.queries import fetch_entry
from binstead.ledger.schemas import Truckload
from binstead.ledger.service import append_entry, get_stock_before, resolve_entry_target
from binstead.ledger.stock import Stock, check_available
from binstead.truckloads.amounts import calculate_dried_bushels
from binstead.truckloads.schemas import Transfer, TransferCreate


def create_transfer(actor: Actor, source_bin_id: UUID, request: TransferCreate) -> Transfer:
    if request.destination_bin_id == source_bin_id:
        raise InvalidFieldError("destination_bin_id", "must differ from the source bin")
    load_out = _append_load_out(actor, source_bin_id, request)
    load_in = _append_load_in(actor, load_out, request)
    return Transfer(
        id=request.id,
        load_out=fetch_entry(Truckload, load_out.id),
        load_in=fetch_entry(Truckload, load_in.id),
    )


def _append_load_out(actor: Actor, bin_id: UUID, request: TransferCreate) -> LedgerEntryRecord:
    source, grain_type = resolve_entry_target(actor, bin_id, request.id, request.grain_type)
    is_included = resolve_adjustment_inclusion(source, request.occurred_at, request)
    stock = _get_source_stock(source, request.bushels, is_included)
    load_out = LedgerEntryRecord(
        id=request.id,
        transfer_id=request.id,
        farm_id=actor.farm_id,
        bin_id=bin_id,
        logged_by=actor.user_id,
        kind="loadOut",
        occurred_at=request.occurred_at,
        bushels=request.bushels,
        grain_type=grain_type or stock.grain_type,
        moisture_pct=stock.moisture_pct,
        is_included_in_adjustment=is_included,
    )
    append_entry(actor, source, load_out)
    return load_out


def _append_load_in(
    actor: Actor, load_out: LedgerEntryRecord, request: TransferCreate
) -> LedgerEntryRecord:
    load_id = request.destination_load_id or uuid4()
    destination, _ = resolve_entry_target(
        actor, request.destination_bin_id, load_id, load_out.grain_type
    )
    load_in = replace(load_out, id=load_id, bin_id=destination.id, kind="loadIn")
    load_in.is_included_in_adjustment = resolve_adjustment_inclusion(
        destination, request.occurred_at, request
    )
    if request.target_moisture_pct is not None:
        load_in.moisture_pct = request.target_moisture_pct
        load_in.bushels = calculate_dried_bushels(
            load_out.bushels, load_out.moisture_pct, request.target_moisture_pct
        )
    append_entry(actor, destination, load_in)
    return load_in


def _get_source_stock(source: BinRecord, bushels: Decimal, is_included: bool) -> Stock:
    """Return the stock whose grain and moisture the transfer moves."""
    if is_included:
        # The grain left before the adjustment, which can have emptied or refilled the bin.
        for stock in (get_stock_before(source.id, source.last_set_stock_index), source.stock):
            if stock.grain_type is not None:
                return stock
    check_available(source.stock, bushels, bin_id=source.id)
    return source.stock
