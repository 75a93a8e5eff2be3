from flask import Response

from binstead.blueprints import create_blueprint
from binstead.farms.models import FarmRecord
from binstead.farms.permissions import ANY_MEMBER, OWNER
from binstead.farms.writes import run_farm_write
from binstead.members import service
from binstead.members.schemas import Member, MemberPath, MemberUpdate

blueprint = create_blueprint("members")


@blueprint.patch("/farms/<uuid:id>/members/<uuid:userId>", responses={200: Member})
def update_member(path: MemberPath, body: MemberUpdate) -> Response:
    """Change a collaborator's role."""
    return run_farm_write(
        FarmRecord,
        path.id,
        lambda actor: service.update_member(actor, path.user_id, body),
        policy=OWNER,
    )


@blueprint.delete("/farms/<uuid:id>/members/<uuid:userId>", responses={204: None})
def remove_member(path: MemberPath) -> Response:
    """Remove a collaborator, as the owner, or leave the farm. The member's loads stay."""
    return run_farm_write(
        FarmRecord,
        path.id,
        lambda actor: service.remove_member(actor, path.user_id),
        policy=ANY_MEMBER,
    )
