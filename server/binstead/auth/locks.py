from uuid import UUID

from binstead.auth.models import UserRecord
from binstead.auth.tokens import UnauthenticatedError
from binstead.database import db


def lock_user(user_id: UUID) -> UserRecord:
    """Serialize a user's changes with the account's deletion. Call it before locking a farm.

    The lock is FOR NO KEY UPDATE, so farm writes that refer to the user do not wait for it.
    """
    user = db.session.get(
        UserRecord, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise UnauthenticatedError
    return user
