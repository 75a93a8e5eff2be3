from flask import Response

from binstead.accounts import service
from binstead.accounts.schemas import UserUpdate
from binstead.auth.schemas import User
from binstead.auth.tokens import authenticate_user
from binstead.blueprints import create_blueprint
from binstead.responses import make_empty_response, make_json_response

blueprint = create_blueprint("accounts")


@blueprint.get("/me", responses={200: User})
def get_account() -> Response:
    """Return the signed-in user."""
    return make_json_response(User.model_validate(authenticate_user()))


@blueprint.patch("/me", responses={200: User})
def update_account(body: UserUpdate) -> Response:
    """Change the display name."""
    return make_json_response(service.rename_user(authenticate_user().id, body.display_name))


@blueprint.delete("/me", responses={204: None})
def delete_account() -> Response:
    """Delete the account and its farms. Its loads on other farms lose their author."""
    service.delete_user(authenticate_user().id)
    return make_empty_response()
