"""Session tokens: random, stored hashed, and valid until 90 days after their last use."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from flask import request
from sqlalchemy import bindparam, delete, func, select, update

from binstead.auth.models import SessionTokenRecord, UserRecord
from binstead.database import db
from binstead.errors import ApiError

IDLE_TIMEOUT = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(hours=1)

IS_TOKEN_LIVE = SessionTokenRecord.last_used_at > func.now() - IDLE_TIMEOUT

# The user id of a live token. Embed it to authenticate and authorize in one statement, and
# execute that statement with {"token_hash": read_token_hash()}.
SELECT_TOKEN_USER_ID = select(SessionTokenRecord.user_id).where(
    SessionTokenRecord.token_hash == bindparam("token_hash"), IS_TOKEN_LIVE
)

SELECT_TOKEN_USER = SELECT_TOKEN_USER_ID.with_only_columns(
    UserRecord, SessionTokenRecord.last_used_at < func.now() - RENEWAL_INTERVAL
).where(UserRecord.id == SessionTokenRecord.user_id)


class UnauthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__("unauthenticated", "bearer token is missing, revoked or expired")


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def issue_token(user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    db.session.add(SessionTokenRecord(token_hash=_hash_token(token), user_id=user_id))
    return token


def revoke_token(token_hash: bytes) -> None:
    db.session.execute(delete(SessionTokenRecord).filter_by(token_hash=token_hash))
    db.session.commit()


def read_token_hash() -> bytes:
    """Return the hash of the request's bearer token, without checking that it is live."""
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthenticatedError
    return _hash_token(authorization.token)


def authenticate_user() -> UserRecord:
    """Return the user of the request's bearer token. Call it first, because it can commit."""
    token_hash = read_token_hash()
    row = db.session.execute(SELECT_TOKEN_USER, {"token_hash": token_hash}).one_or_none()
    if row is None:
        raise UnauthenticatedError
    user, is_renewal_due = row
    if is_renewal_due:
        db.session.execute(
            update(SessionTokenRecord)
            .filter_by(token_hash=token_hash)
            .values(last_used_at=func.now())
        )
        db.session.commit()
    return user
