from flask import Response

from binstead.auth.schemas import User
from binstead.auth.tokens import authenticate_user
from binstead.blueprints import create_blueprint
from binstead.responses import make_json_response
from binstead.subscriptions import service
from binstead.subscriptions.schemas import SubscriptionStatus, SubscriptionVerify

blueprint = create_blueprint("subscriptions")


@blueprint.post("/subscription/verify", responses={200: SubscriptionStatus})
def verify_subscription(body: SubscriptionVerify) -> Response:
    """Verify a store receipt, and return the user's resulting subscription status."""
    user = authenticate_user()
    service.verify_receipt(user, body.platform, body.receipt)
    return make_json_response(SubscriptionStatus.model_validate(User.model_validate(user)))
