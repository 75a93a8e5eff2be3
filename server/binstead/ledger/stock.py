"""Pure stock rules: how one ledger entry changes the contents of a bin."""

from dataclasses import dataclass, replace
from decimal import Decimal
from typing import Literal, TypedDict, Unpack
from uuid import UUID

from binstead.errors import ApiError
from binstead.units import round_half_up

LoadKind = Literal["loadIn", "loadOut"]
AdjustmentKind = Literal["setStock", "setMoisture"]
EntryKind = Literal[LoadKind, AdjustmentKind]


@dataclass(frozen=True)
class Stock:
    """A quantity of one grain: the contents of a bin, or the values of an entry."""

    bushels: Decimal
    grain_type: str | None
    moisture_pct: Decimal | None


class ErrorContext(TypedDict, total=False):
    """The ids that a failed check reports."""

    bin_id: UUID
    conflicting_load_id: UUID | None


EMPTY_STOCK = Stock(Decimal(0), None, None)


def apply_entry(
    stock: Stock, kind: EntryKind, entry: Stock, **context: Unpack[ErrorContext]
) -> Stock:
    """Return the stock after an entry, or raise ApiError if a load fails its check.

    Capacity is a separate check, because a replay applies it to the final amount only.
    """
    match kind:
        case "loadIn":
            _check_grain(stock, entry, context)
            moisture_pct = _blend_moisture(stock, entry)
            result = Stock(stock.bushels + entry.bushels, entry.grain_type, moisture_pct)
        case "loadOut":
            _check_grain(stock, entry, context)
            check_available(stock, entry.bushels, **context)
            result = replace(stock, bushels=stock.bushels - entry.bushels)
        case "setStock":
            result = entry
        case "setMoisture":
            result = replace(stock, moisture_pct=entry.moisture_pct)
    return result if result.bushels > 0 else EMPTY_STOCK


def check_capacity(stock: Stock, capacity_bu: int, bin_id: UUID) -> None:
    if stock.bushels > capacity_bu:
        raise ApiError(
            "overCapacity",
            f"{stock.bushels} bu exceeds capacityBu {capacity_bu}",
            overflow_bu=stock.bushels - capacity_bu,
            bin_id=bin_id,
        )


def check_available(stock: Stock, bushels: Decimal, **context: Unpack[ErrorContext]) -> None:
    if bushels > stock.bushels:
        raise ApiError(
            "insufficientStock",
            f"an out-load of {bushels} bu exceeds the stock of {stock.bushels} bu",
            shortfall_bu=bushels - stock.bushels,
            **context,
        )


def _check_grain(stock: Stock, load: Stock, context: ErrorContext) -> None:
    if stock.grain_type not in (None, load.grain_type):
        raise ApiError(
            "grainMismatch",
            f"grainType {load.grain_type!r} differs from the bin's {stock.grain_type!r}",
            bin_grain_type=stock.grain_type,
            **context,
        )


def _blend_moisture(stock: Stock, load: Stock) -> Decimal | None:
    """Return the bushel-weighted average; an unknown side takes the other side's value."""
    if stock.moisture_pct is None:
        return load.moisture_pct
    if load.moisture_pct is None:
        return stock.moisture_pct
    weighted_sum = stock.bushels * stock.moisture_pct + load.bushels * load.moisture_pct
    return round_half_up(weighted_sum / (stock.bushels + load.bushels), 4)
