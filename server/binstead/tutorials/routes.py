from flask import Response, send_from_directory
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from binstead.blueprints import create_blueprint
from binstead.responses import make_empty_response, make_json_response
from binstead.tutorials import service
from binstead.tutorials.schemas import MediaPath, TutorialList

# Public, because the videos hold no user's data and a shared cache may store them.
blueprint = create_blueprint("tutorials", is_public=True)

MEDIA_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
MEDIA_RESPONSE = {"content": {"video/mp4": BINARY_CONTENT, "image/jpeg": BINARY_CONTENT}}


@blueprint.get("/tutorials", responses={200: TutorialList})
def list_tutorials() -> Response:
    """List the tutorials in viewing order."""
    return make_json_response(TutorialList(service.list_tutorials()))


@blueprint.get(
    f"{service.MEDIA_URL_PREFIX}/<name>",
    responses={200: MEDIA_RESPONSE, 206: MEDIA_RESPONSE, 304: None, 416: None},
)
def get_tutorial_media(path: MediaPath) -> Response:
    """Send a video or a thumbnail, or the byte range that the Range header names."""
    return send_from_directory(service.MEDIA_DIRECTORY, path.name, max_age=MEDIA_MAX_AGE_SECONDS)


@blueprint.errorhandler(RequestedRangeNotSatisfiable)
def handle_unsatisfiable_range(error: RequestedRangeNotSatisfiable) -> Response:
    """A video player reads this status and Content-Range, not the API's error body."""
    response = make_empty_response(416)
    response.headers["Content-Range"] = f"bytes */{error.length}"
    return response
