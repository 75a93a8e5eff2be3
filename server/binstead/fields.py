"""Request field types that several packages share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
)

from binstead.schemas import JsonDecimal

MAX_QUANTITY = 10_000_000
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


def _convert_to_utc(value: datetime) -> datetime:
    """The conversion overflows near years 1 and 10000, and PostgreSQL rejects large offsets."""
    return min(max(value, MIN_TIMESTAMP), MAX_TIMESTAMP).astimezone(UTC)


def _parse_json_number(value: object) -> object:
    # Pydantic would read true as 1, and text such as "0e-99999" that NUMERIC cannot store.
    if isinstance(value, bool | str):
        raise ValueError("must be a JSON number")
    # A double has 15 significant digits. The rest, as in 0.30000000000000004, is rounding error.
    return float(f"{value:.15g}") if isinstance(value, float) else value


def _normalize_email(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word into another address or a line break.
    if "=?" in email:
        raise ValueError("email must not contain '=?'")
    return email.lower()


JSON_NUMBER = BeforeValidator(_parse_json_number)

# Bushels, pounds or kilograms.
Quantity = Annotated[JsonDecimal, Field(ge=0, le=MAX_QUANTITY, decimal_places=1), JSON_NUMBER]
PositiveQuantity = Annotated[Quantity, Field(gt=0)]
MoisturePct = Annotated[JsonDecimal, Field(ge=0, le=40, decimal_places=4), JSON_NUMBER]
TestWeight = Annotated[JsonDecimal, Field(ge=1, le=100, decimal_places=2), JSON_NUMBER]
Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
OccurredAt = Annotated[AwareDatetime, Field(ge=MIN_TIMESTAMP), AfterValidator(_convert_to_utc)]

Name = Annotated[str, StringConstraints(min_length=1, max_length=60)]
Note = Annotated[str, StringConstraints(max_length=1000)]
Email = Annotated[EmailStr, AfterValidator(_normalize_email)]
# Blank text is stored as null.
ShortText = Annotated[str | None, Field(max_length=60), AfterValidator(lambda text: text or None)]
