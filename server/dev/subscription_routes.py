"""Lets a developer or an end-to-end test end a subscription without waiting for its expiry."""

from datetime import UTC, datetime

from flask import Response
from sqlalchemy import select, update

from binstead.auth.models import UserRecord
from binstead.blueprints import create_blueprint
from binstead.database import db
from binstead.errors import ApiError
from binstead.fields import Email
from binstead.responses import make_empty_response
from binstead.schemas import RequestModel
from binstead.subscriptions.models import SubscriptionRecord

blueprint = create_blueprint("dev_subscriptions", is_public=True)


class SubscriptionExpire(RequestModel):
    email: Email


@blueprint.post("/dev/subscriptions/expire", responses={204: None})
def expire_subscription(body: SubscriptionExpire) -> Response:
    """End the user's subscription now. Any later `dev:` receipt of that user renews it."""
    user = db.session.scalar(select(UserRecord).filter_by(email=body.email))
    if user is None:
        raise ApiError("notFound", f"no user has email {body.email}")
    now = datetime.now(UTC)
    user.subscription_expires_at = now
    db.session.execute(
        update(SubscriptionRecord)
        .filter_by(user_id=user.id)
        .values(state="EXPIRED", entitled_until=now, next_check_at=None)
    )
    db.session.commit()
    return make_empty_response()
