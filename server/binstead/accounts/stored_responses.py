"""Removes a user's personal data from the responses stored under other users' idempotency keys."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Text, delete, update
from sqlalchemy.dialects.postgresql import JSONB

from binstead.farms.models import IdempotencyKeyRecord
from binstead.statements import execute_statement

NAME_FIELD_BY_ID_FIELD = {"loggedBy": "loggedByName", "updatedBy": "updatedByName"}


def delete_member_responses(farm_ids: Sequence[UUID], user_id: UUID) -> None:
    """Call it when a membership ends, since nothing else may link the user to the farm then."""
    execute_statement(delete(IdempotencyKeyRecord).where(_match_user(farm_ids, "userId", user_id)))


def anonymize_author(farm_ids: Sequence[UUID], user_id: UUID) -> None:
    """The keys are kept, so that a retried void of this user's load still succeeds."""
    body = IdempotencyKeyRecord.response_body.cast(JSONB)
    for id_field, name_field in NAME_FIELD_BY_ID_FIELD.items():
        execute_statement(
            update(IdempotencyKeyRecord)
            .where(_match_user(farm_ids, id_field, user_id))
            .values(response_body=body.concat({id_field: None, name_field: None}).cast(Text))
        )


def _match_user(farm_ids: Sequence[UUID], id_field: str, user_id: UUID) -> ColumnElement[bool]:
    has_user_id = IdempotencyKeyRecord.response_body.contains(f'"{id_field}":"{user_id}"')
    return IdempotencyKeyRecord.farm_id.in_(farm_ids) & has_user_id
