from dataclasses import replace
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import select

from binstead.bins.models import BinRecord
from binstead.database import db
from binstead.errors import ApiError, NotFoundError
from binstead.farms.access import Actor
from binstead.farms.resources import assign_fields, check_id_unused, get_resource
from binstead.ledger.adjustments import resolve_adjustment_inclusion
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.queries import fetch_entry
from binstead.ledger.schemas import ANSWER_FIELDS, LOAD_KIND_BY_DIRECTION, Truckload
from binstead.ledger.service import append_entry, replay_ledger, resolve_entry_target
from binstead.truckloads.amounts import AMOUNT_FIELDS, WEIGHT_FIELDS, calculate_bushels
from binstead.truckloads.schemas import TruckloadCorrection, TruckloadCreate, TruckloadVoid

CORRECTION_VOID_REASON = "Corrected"


def get_truckload(farm_id: UUID, load_id: UUID) -> Truckload:
    return fetch_entry(Truckload, _get_load(farm_id, load_id).id)


def create_truckload(actor: Actor, bin_id: UUID, request: TruckloadCreate) -> Truckload:
    bushels = calculate_bushels(
        request.model_dump(include=AMOUNT_FIELDS), request.test_weight_lb_per_bu
    )
    bin_record, grain_type = resolve_entry_target(actor, bin_id, request.id, request.grain_type)
    load = LedgerEntryRecord(
        **request.model_dump(exclude={"direction", "bushels", "grain_type", *ANSWER_FIELDS}),
        farm_id=actor.farm_id,
        bin_id=bin_id,
        logged_by=actor.user_id,
        kind=LOAD_KIND_BY_DIRECTION[request.direction],
        bushels=bushels,
        grain_type=grain_type,
        is_included_in_adjustment=resolve_adjustment_inclusion(
            bin_record, request.occurred_at, request
        ),
    )
    append_entry(actor, bin_record, load)
    # This is the most frequent write, and fetch_entry would hold the farm's lock for longer.
    return Truckload.model_validate(
        {
            **load.get_column_values(),
            "direction": request.direction,
            "bin_name": bin_record.name,
            "logged_by_name": actor.display_name,
            "affects_stock": not load.is_included_in_adjustment,
            "transfer_counterpart": None,
        }
    )


def void_truckload(actor: Actor, load_id: UUID, request: TruckloadVoid) -> Truckload:
    """Void a load, or both loads of its transfer."""
    load = _get_active_load(actor.farm_id, load_id)
    _void_load(actor, load, request.void_reason)
    if load.transfer_id is not None:
        counterpart = db.session.scalars(
            select(LedgerEntryRecord).filter_by(transfer_id=load.transfer_id, status="active")
        ).one()
        _void_load(actor, counterpart, request.void_reason)
    return fetch_entry(Truckload, load_id)


def correct_truckload(actor: Actor, load_id: UUID, request: TruckloadCorrection) -> Truckload:
    """Void a load and put its replacement at the same ledger index."""
    check_id_unused(LedgerEntryRecord, request.id)
    original = _get_active_load(actor.farm_id, load_id)
    if original.transfer_id is not None:
        raise ApiError("transferNotCorrectable", f"load {load_id} is part of a transfer")

    db.session.add(_build_replacement(actor, original, request))
    original.replaced_by_id = request.id
    _void_load(actor, original, CORRECTION_VOID_REASON)
    return fetch_entry(Truckload, request.id)


def _get_load(farm_id: UUID, load_id: UUID) -> LedgerEntryRecord:
    entry = get_resource(LedgerEntryRecord, farm_id, load_id)
    if entry.kind not in LOAD_KIND_BY_DIRECTION.values():
        raise NotFoundError
    return entry


def _get_active_load(farm_id: UUID, load_id: UUID) -> LedgerEntryRecord:
    load = _get_load(farm_id, load_id)
    if load.status == "voided":
        raise ApiError(
            "loadVoided",
            f"load {load_id} is already voided",
            bin_id=load.bin_id,
            conflicting_load_id=load.replaced_by_id,
        )
    return load


def _void_load(actor: Actor, load: LedgerEntryRecord, void_reason: str) -> None:
    bin_record = get_resource(BinRecord, actor.farm_id, load.bin_id)
    load.status = "voided"
    load.void_reason = void_reason
    replay_ledger(actor, bin_record, load.ledger_index)


def _build_replacement(
    actor: Actor, original: LedgerEntryRecord, request: TruckloadCorrection
) -> LedgerEntryRecord:
    changes = request.model_dump(exclude_unset=True, exclude=AMOUNT_FIELDS | ANSWER_FIELDS)
    replacement = replace(original, logged_by=actor.user_id, **changes)
    replacement.ledger_index = original.ledger_index
    replacement.is_included_in_adjustment = _resolve_replacement_inclusion(original, request)

    amount = request.model_dump(include=AMOUNT_FIELDS)
    if all(value is None for value in amount.values()):
        # The original's weights are converted again, because the test weight can have changed.
        weights = {name: getattr(original, name) for name in WEIGHT_FIELDS}
        amount = weights if any(weights.values()) else {"bushels": original.bushels}
    assign_fields(replacement, amount)
    replacement.bushels = calculate_bushels(amount, replacement.test_weight_lb_per_bu)
    return replacement


def _resolve_replacement_inclusion(
    original: LedgerEntryRecord, request: TruckloadCorrection
) -> bool:
    """A new time can put a load on the other side of the bin's latest setStock."""
    bin_record = get_resource(BinRecord, original.farm_id, original.bin_id)
    is_overridden = original.ledger_index < bin_record.last_set_stock_index
    occurred_at = request.occurred_at
    if is_overridden or occurred_at is MISSING or occurred_at == original.occurred_at:
        return original.is_included_in_adjustment
    return resolve_adjustment_inclusion(bin_record, occurred_at, request)
