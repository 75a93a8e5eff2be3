"""The one error shape of the API."""

from decimal import Decimal
from typing import Literal, TypedDict, Unpack
from uuid import UUID

from pydantic import ConfigDict
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from binstead.error_reasons import STATUS_BY_REASON, ErrorReason
from binstead.schemas import JsonDecimal, ResponseModel

LimitName = Literal["yards", "bins", "layoutElements", "grainTypes"]


class ErrorBody(ResponseModel):
    """A detail that does not apply to the reason is omitted."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    reason: ErrorReason
    message: str
    field: str | SkipJsonSchema[None] = None
    bin_id: UUID | SkipJsonSchema[None] = None
    overflow_bu: JsonDecimal | SkipJsonSchema[None] = None
    shortfall_bu: JsonDecimal | SkipJsonSchema[None] = None
    bin_grain_type: str | SkipJsonSchema[None] = None
    current_bu: JsonDecimal | SkipJsonSchema[None] = None
    conflicting_load_id: UUID | SkipJsonSchema[None] = None
    limit_name: LimitName | SkipJsonSchema[None] = None
    limit: int | SkipJsonSchema[None] = None
    retry_after_seconds: int | SkipJsonSchema[None] = None


class ErrorDetails(TypedDict, total=False):
    field: str | None
    bin_id: UUID | None
    overflow_bu: Decimal | None
    shortfall_bu: Decimal | None
    bin_grain_type: str | None
    current_bu: Decimal | None
    conflicting_load_id: UUID | None
    limit_name: LimitName | None
    limit: int | None
    retry_after_seconds: int | None


class ApiError(Exception):
    """Ends the request with an ErrorBody. Uncommitted changes are rolled back."""

    def __init__(self, reason: ErrorReason, message: str, **details: Unpack[ErrorDetails]) -> None:
        super().__init__(message)
        self.status = STATUS_BY_REASON[reason]
        self.body = ErrorBody(reason=reason, message=message, **details)


class NotFoundError(ApiError):
    """The same error for a missing resource and another farm's, so neither is disclosed."""

    def __init__(self) -> None:
        super().__init__("notFound", "resource does not exist on any farm of the caller")


class InvalidFieldError(ApiError):
    """`name` is the snake_case name of a request field, and `problem` continues the sentence."""

    def __init__(self, name: str, problem: str) -> None:
        field = to_camel(name)
        super().__init__("invalidField", f"{field} {problem}", field=field)
