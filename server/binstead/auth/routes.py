from flask import Response

from binstead.auth import service
from binstead.auth.client_address import get_client_address
from binstead.auth.schemas import CodeRequest, CodeVerification, Session
from binstead.auth.tokens import authenticate_user, read_token_hash, revoke_token
from binstead.blueprints import SECURITY_SCHEME_NAME, create_blueprint
from binstead.responses import make_empty_response, make_json_response

blueprint = create_blueprint("auth", is_public=True)


@blueprint.post("/auth/request", responses={204: None})
def request_code(body: CodeRequest) -> Response:
    """Email a 6-digit sign-in code."""
    service.send_code(body.email, get_client_address())
    return make_empty_response()


@blueprint.post("/auth/verify", responses={200: Session})
def verify_code(body: CodeVerification) -> Response:
    """Exchange a code for a session token. The first sign-in creates the account."""
    return make_json_response(service.verify_code(body.email, body.code, get_client_address()))


@blueprint.post("/auth/sign-out", responses={204: None}, security=[{SECURITY_SCHEME_NAME: []}])
def sign_out() -> Response:
    """Revoke the request's session token."""
    authenticate_user()
    revoke_token(read_token_hash())
    return make_empty_response()
