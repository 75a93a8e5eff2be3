"""Request field types that several farm resources share."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field

from binstead.schemas import JsonDecimal, RequestModel

MAX_QUANTITY = 10_000_000
MIN_OCCURRED_AT = datetime(1970, 1, 1, tzinfo=UTC)


def clamp_to_now(value: datetime) -> datetime:
    """A phone's clock can run ahead of the server's."""
    return min(value, datetime.now(UTC)).astimezone(UTC)


def reject_coerced_number(value: object) -> object:
    """Pydantic would read true as 1, and text such as "0e-99999" that NUMERIC cannot store."""
    if isinstance(value, bool | str):
        raise ValueError("must be a JSON number")
    return value


NUMBER_ONLY = BeforeValidator(reject_coerced_number)

# Bushels, pounds or kilograms.
Quantity = Annotated[JsonDecimal, Field(ge=0, le=MAX_QUANTITY, decimal_places=1), NUMBER_ONLY]
PositiveQuantity = Annotated[Quantity, Field(gt=0)]
MoisturePct = Annotated[JsonDecimal, Field(ge=0, le=40, decimal_places=4), NUMBER_ONLY]
TestWeight = Annotated[JsonDecimal, Field(ge=1, le=100, decimal_places=2), NUMBER_ONLY]
OccurredAt = Annotated[AwareDatetime, Field(ge=MIN_OCCURRED_AT), AfterValidator(clamp_to_now)]
# Blank text is stored as null.
ShortText = Annotated[str | None, Field(max_length=60), AfterValidator(lambda text: text or None)]


class IdPath(RequestModel):
    id: UUID
