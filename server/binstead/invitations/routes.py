from flask import Response

from binstead.auth.tokens import authenticate_user
from binstead.blueprints import create_blueprint
from binstead.farms.access import authorize_farm_read, identify_actor
from binstead.farms.permissions import OWNER, OWNER_EVEN_IF_READ_ONLY
from binstead.invitations import answers, queries, service
from binstead.invitations.models import InvitationRecord
from binstead.invitations.schemas import Invitation, InvitationCreate, InvitationList
from binstead.responses import make_empty_response, make_json_response
from binstead.schemas import IdPath

blueprint = create_blueprint("invitations")


@blueprint.post("/invitations", responses={201: Invitation})
def create_invitation(body: InvitationCreate) -> Response:
    """Email an invitation to join a farm."""
    farm = authorize_farm_read(body.farm_id, OWNER)
    return make_json_response(service.send_invitation(farm.owner_id, body), 201)


@blueprint.get("/farms/<uuid:id>/invitations", responses={200: InvitationList})
def list_farm_invitations(path: IdPath) -> Response:
    """List a farm's pending invitations, oldest first."""
    authorize_farm_read(path.id, OWNER_EVEN_IF_READ_ONLY)
    return make_json_response(queries.list_farm_invitations(path.id))


@blueprint.delete("/invitations/<uuid:id>", responses={204: None})
def revoke_invitation(path: IdPath) -> Response:
    """Revoke an unanswered invitation."""
    authorize_farm_read(identify_actor(InvitationRecord, path.id).farm_id, OWNER_EVEN_IF_READ_ONLY)
    service.revoke_invitation(path.id)
    return make_empty_response()


@blueprint.get("/invitations", responses={200: InvitationList})
def list_received_invitations() -> Response:
    """List the pending invitations to the caller's email, oldest first."""
    return make_json_response(queries.list_received_invitations(authenticate_user().email))


@blueprint.get("/invitations/<uuid:id>", responses={200: Invitation})
def get_invitation(path: IdPath) -> Response:
    """Return the caller's invitation, or the error that accepting it would give."""
    return make_json_response(answers.get_usable_invitation(authenticate_user(), path.id))


@blueprint.post("/invitations/<uuid:id>/accept", responses={200: Invitation})
def accept_invitation(path: IdPath) -> Response:
    """Join the farm with the invitation's role."""
    return make_json_response(answers.accept_invitation(authenticate_user(), path.id))


@blueprint.post("/invitations/<uuid:id>/decline", responses={200: Invitation})
def decline_invitation(path: IdPath) -> Response:
    """Decline the invitation."""
    return make_json_response(answers.decline_invitation(authenticate_user(), path.id))
