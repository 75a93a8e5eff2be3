"""The page that an invitation email links to, because mail apps do not open binstead:// links."""

from uuid import UUID

from flask import Response, render_template

from binstead.blueprints import create_blueprint
from binstead.errors import NotFoundError
from binstead.invitations.messages import describe_invitation
from binstead.invitations.queries import get_invitation
from binstead.invitations.schemas import Invitation
from binstead.schemas import RequestModel

blueprint = create_blueprint("join_page", is_public=True)

HTML_RESPONSE = {"content": {"text/html": {"schema": {"type": "string"}}}}
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
}


class JoinPath(RequestModel):
    # Not a UUID, so that a truncated link also gets a page.
    id: str


@blueprint.get("/join/<id>", responses={200: HTML_RESPONSE, 404: HTML_RESPONSE})
def show_join_page(path: JoinPath) -> Response:
    """Show an invitation, with a link that opens it in the app."""
    invitation = _find_invitation(path.id)
    page = render_template(
        "join.html", invitation=invitation, describe_invitation=describe_invitation
    )
    return Response(page, 200 if invitation else 404, PAGE_HEADERS)


def _find_invitation(invitation_id: str) -> Invitation | None:
    try:
        return get_invitation(UUID(invitation_id))
    except (ValueError, NotFoundError):
        return None
