"""The one transaction that every change to a farm goes through."""

from collections.abc import Callable
from uuid import UUID, uuid5

from flask import Response, request
from pydantic import BaseModel
from sqlalchemy import bindparam, insert

from binstead.auth.models import SessionTokenRecord
from binstead.database import db
from binstead.errors import ApiError
from binstead.farms.access import (
    SELECT_CALLER_FARM,
    Actor,
    ResourceType,
    authorize_row,
    fetch_caller_row,
    identify_actor,
)
from binstead.farms.locks import lock_farm
from binstead.farms.models import IdempotencyKeyRecord
from binstead.farms.permissions import EDITOR, AccessPolicy
from binstead.responses import make_empty_response
from binstead.statements import execute_statement

IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"
REVISION_HEADER = "Farm-Revision"


SELECT_CALLER_FARM_AND_RESPONSE = SELECT_CALLER_FARM.add_columns(
    IdempotencyKeyRecord.response_status,
    IdempotencyKeyRecord.response_body,
    IdempotencyKeyRecord.response_revision,
).outerjoin(
    IdempotencyKeyRecord,
    (IdempotencyKeyRecord.user_id == SessionTokenRecord.user_id)
    & (IdempotencyKeyRecord.key == bindparam("key")),
)

INSERT_RESPONSE = insert(IdempotencyKeyRecord)


def run_farm_write(
    resource_type: ResourceType,
    resource_id: UUID,
    apply_change: Callable[[Actor], BaseModel | None],
    *,
    policy: AccessPolicy = EDITOR,
    status: int = 200,
) -> Response:
    """Run `apply_change` under the lock of the resource's farm, once per Idempotency-Key.

    `apply_change` returns the response body, and must load its own entities: anything read
    before the lock is stale. An exception rolls back the change, the revision and the key.
    """
    actor = identify_actor(resource_type, resource_id)
    key = _read_idempotency_key()
    lock_farm(actor.farm_id)

    row = fetch_caller_row(SELECT_CALLER_FARM_AND_RESPONSE, farm_id=actor.farm_id, key=key)
    # Checked before the role and the rules, which could now reject a write that was accepted.
    if row["response_status"] is not None:
        db.session.rollback()
        return _make_response(
            row["response_body"], row["response_status"], row["response_revision"]
        )
    authorize_row(row, policy)

    result = apply_change(actor)
    body = None if result is None else result.model_dump_json()
    if key is not None:
        execute_statement(
            INSERT_RESPONSE,
            user_id=actor.user_id,
            key=key,
            farm_id=actor.farm_id,
            response_status=status,
            response_body=body,
            response_revision=row["revision"],
        )
    db.session.commit()
    return _make_response(body, status, row["revision"])


def _read_idempotency_key() -> UUID | None:
    """Scope the key to the method and path, so that its reuse cannot skip a different write."""
    header = request.headers.get(IDEMPOTENCY_KEY_HEADER)
    try:
        return None if header is None else uuid5(UUID(header), f"{request.method} {request.path}")
    except ValueError as error:
        raise ApiError("malformedRequest", "Idempotency-Key must be a UUID") from error


def _make_response(body: str | None, status: int, revision: int) -> Response:
    if body is None:
        response = make_empty_response()
    else:
        response = Response(body, status, mimetype="application/json")
    response.headers[REVISION_HEADER] = revision
    return response
