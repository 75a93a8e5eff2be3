"""The truckload log as CSV, oldest load first."""

from collections.abc import Callable, Iterator
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement

from binstead.bins.models import BinRecord
from binstead.exports.csv_format import Cell, generate_csv
from binstead.exports.schemas import TruckloadExportQuery
from binstead.ledger.queries import SELECT_ENTRIES
from binstead.ledger.schemas import Direction, Truckload
from binstead.statements import execute_statement
from binstead.truckloads.amounts import WEIGHT_FIELDS
from binstead.truckloads.log import LOG_ORDER, build_log_condition
from binstead.yards.models import YardRecord

# Rows come from a server-side cursor in batches of this size, so memory use is constant.
BATCH_ROW_COUNT = 500


class TruckloadRow(Truckload):
    yard_name: str


def generate_truckloads_csv(farm_id: UUID, query: TruckloadExportQuery) -> Iterator[str]:
    # The condition is built before the first chunk, while an error can still set the status.
    loads = _stream_loads(build_log_condition(farm_id, query))
    return generate_csv(_build_columns(query.time_zone), loads)


def _stream_loads(condition: ColumnElement[bool]) -> Iterator[TruckloadRow]:
    statement = (
        SELECT_ENTRIES.add_columns(YardRecord.name.label("yard_name"))
        .join(YardRecord, YardRecord.id == BinRecord.yard_id)
        .where(condition)
        .order_by(*LOG_ORDER)
    )
    with execute_statement(statement.execution_options(yield_per=BATCH_ROW_COUNT)) as rows:
        yield from map(TruckloadRow.model_validate, rows)


def _build_columns(time_zone: ZoneInfo) -> dict[str, Callable[[TruckloadRow], Cell]]:
    return {
        f"Date and time ({time_zone})": lambda load: load.occurred_at.astimezone(time_zone),
        "Type": _get_type,
        "Yard": lambda load: load.yard_name,
        "Bin": lambda load: load.bin_name,
        "Grain": lambda load: load.grain_type,
        # A load's bushels are in exactly one of these columns, so each column's sum is true.
        "In (bu)": lambda load: _get_bushels(load, "In"),
        "Out (bu)": lambda load: _get_bushels(load, "Out"),
        "Moved in (bu)": lambda load: _get_bushels(load, "Moved in"),
        "Moved out (bu)": lambda load: _get_bushels(load, "Moved out"),
        "Voided (bu)": lambda load: _get_bushels(load, "Voided"),
        "Moisture (%)": lambda load: load.moisture_pct,
        "From": lambda load: _get_counterparty(load, "in"),
        "To": lambda load: _get_counterparty(load, "out"),
        "Ticket": lambda load: load.ticket_no,
        "Gross (lb)": lambda load: load.gross_lb,
        "Tare (lb)": lambda load: load.tare_lb,
        "Net (lb)": lambda load: _get_net_weight(load, load.gross_lb, load.tare_lb, load.net_lb),
        "Gross (kg)": lambda load: load.gross_kg,
        "Tare (kg)": lambda load: load.tare_kg,
        "Net (kg)": lambda load: _get_net_weight(load, load.gross_kg, load.tare_kg, load.net_kg),
        "Test weight (lb/bu)": _get_test_weight,
        "Logged by": lambda load: load.logged_by_name if load.logged_by else "Former member",
        "Note": lambda load: load.note,
        "Void reason": lambda load: load.void_reason,
    }


def _get_type(load: Truckload) -> str:
    load_type = f"moved {load.direction}" if load.transfer_id else load.direction
    return f"Voided {load_type}" if load.status == "voided" else load_type.capitalize()


def _get_bushels(load: Truckload, type_prefix: str) -> Decimal | None:
    return load.bushels if _get_type(load).startswith(type_prefix) else None


def _get_counterparty(load: Truckload, direction: Direction) -> str | None:
    if load.direction != direction:
        return None
    return load.transfer_counterpart.bin_name if load.transfer_counterpart else load.counterparty


def _get_net_weight(
    load: Truckload, gross: Decimal | None, tare: Decimal | None, net: Decimal | None
) -> Decimal | None:
    """A voided load has no net weight, so that the column's sum is true."""
    if load.status == "voided":
        return None
    return net if gross is None or tare is None else gross - tare


def _get_test_weight(load: Truckload) -> Decimal | None:
    is_weighed = any(getattr(load, name) for name in WEIGHT_FIELDS)
    return load.test_weight_lb_per_bu if is_weighed else None
