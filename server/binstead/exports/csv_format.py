"""Encodes rows as a CSV file that spreadsheets open correctly."""

import csv
from collections.abc import Callable, Iterable, Iterator, Mapping
from datetime import datetime
from decimal import Decimal
from io import StringIO
from typing import TypeVar

Cell = str | int | Decimal | datetime | None
ItemT = TypeVar("ItemT")

# Without it, Excel decodes the file with the system's legacy code page and breaks accents.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
CHUNK_LENGTH = 64 * 1024


def generate_csv(
    columns: Mapping[str, Callable[[ItemT], Cell]], items: Iterable[ItemT]
) -> Iterator[str]:
    """Yield the file in chunks. `columns` maps each header to the getter of its cell."""
    buffer = StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    writer.writerow(columns)
    for item in items:
        writer.writerow(_format_cell(get_cell(item)) for get_cell in columns.values())
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def _format_cell(cell: Cell) -> str:
    match cell:
        case None:
            return ""
        case datetime():
            return f"{cell:%Y-%m-%d %H:%M}"
        case Decimal():
            return f"{cell.normalize():f}"
        case str() if cell.startswith(FORMULA_PREFIXES):
            return f"'{cell}"
        case _:
            return str(cell)
