"""The current stock of each bin as CSV."""

from collections.abc import Callable, Iterator
from datetime import datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from binstead.bins.models import BinRecord
from binstead.bins.schemas import Bin
from binstead.bins.service import SELECT_BINS
from binstead.exports.csv_format import Cell, generate_csv
from binstead.statements import execute_statement
from binstead.units import KILOGRAMS_PER_POUND, round_half_up
from binstead.yards.models import YardRecord


class InventoryRow(Bin):
    yard_name: str


def generate_inventory_csv(farm_id: UUID, time_zone: ZoneInfo) -> Iterator[str]:
    rows = execute_statement(
        SELECT_BINS.add_columns(YardRecord.name.label("yard_name"))
        .join(YardRecord, YardRecord.id == BinRecord.yard_id)
        .where(BinRecord.farm_id == farm_id, ~BinRecord.is_deleted)
        .order_by(YardRecord.sort_order, BinRecord.created_at)
    )
    yield from generate_csv(_build_columns(time_zone), map(InventoryRow.model_validate, rows))


def _build_columns(time_zone: ZoneInfo) -> dict[str, Callable[[InventoryRow], Cell]]:
    now = datetime.now(time_zone)
    return {
        f"As of ({time_zone})": lambda row: now,
        "Yard": lambda row: row.yard_name,
        "Bin": lambda row: row.name,
        "Grain": lambda row: row.grain_type,
        "Amount (bu)": lambda row: row.current_bu,
        "Amount (tonnes)": _calculate_tonnes,
        "Moisture (%)": lambda row: row.moisture_pct and round_half_up(row.moisture_pct, 1),
        "Test weight (lb/bu)": lambda row: row.test_weight_lb_per_bu if row.grain_type else None,
        "Capacity (bu)": lambda row: row.capacity_bu,
        "Room left (bu)": lambda row: row.capacity_bu - row.current_bu,
        "Notes": lambda row: row.notes,
    }


def _calculate_tonnes(row: InventoryRow) -> Decimal:
    kilograms = row.current_bu * row.test_weight_lb_per_bu * KILOGRAMS_PER_POUND
    return round_half_up(kilograms / 1000, 2)
