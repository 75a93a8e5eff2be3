from typing import Literal

from flask import Response

from binstead.blueprints import create_blueprint
from binstead.responses import make_json_response
from binstead.schemas import ResponseModel

blueprint = create_blueprint("health", is_public=True)


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health", responses={200: Health})
def get_health() -> Response:
    """Report that the server is reachable, without a database call."""
    return make_json_response(Health())
