from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones, reset_tzpath

from pydantic import BeforeValidator

from binstead.schemas import RequestModel
from binstead.truckloads.schemas import TruckloadFilter

# Use the locked tzdata package: the system's files can predate a change of a province's offset.
reset_tzpath([])
TIME_ZONE_NAMES = available_timezones()


def _check_time_zone_name(name: str) -> str:
    """ZoneInfo opens its key as a file path, so a key such as "America" raises OSError."""
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as America/Regina")
    return name


class ExportQuery(RequestModel):
    time_zone: Annotated[ZoneInfo, BeforeValidator(_check_time_zone_name)]


class TruckloadExportQuery(TruckloadFilter, ExportQuery):
    pass
