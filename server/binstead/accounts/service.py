from binstead.auth.models import UserRecord
from binstead.database import db


def rename_user(user: UserRecord, display_name: str) -> None:
    user.display_name = display_name
    db.session.commit()
