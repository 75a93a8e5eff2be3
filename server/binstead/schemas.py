"""The base classes of the request and response models."""

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import (
    BaseModel,
    ConfigDict,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

# Pydantic's default for a Decimal is a JSON string.
JsonDecimal = Annotated[
    Decimal,
    PlainSerializer(float, return_type=float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]


class RequestModel(BaseModel):
    """A JSON body or a query string. Every text field is trimmed."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        extra="forbid",
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        """PostgreSQL cannot store U+0000 in text."""
        if isinstance(value, str) and "\0" in value:
            raise ValueError("text must not contain a NUL character")
        return value


class ResponseModel(BaseModel):
    """A JSON response. `model_validate` accepts an ORM record or a result row."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class IdPath(RequestModel):
    id: UUID
