from flask import Response, request

from binstead.auth.tokens import authenticate_user
from binstead.blueprints import create_blueprint
from binstead.farms import service
from binstead.farms.access import authorize_farm_read
from binstead.farms.models import FarmRecord
from binstead.farms.permissions import OWNER_EVEN_IF_READ_ONLY
from binstead.farms.schemas import Farm, FarmCreate, FarmSummaryList, FarmUpdate
from binstead.farms.snapshot import Snapshot, begin_read, calculate_etag, load_snapshot
from binstead.farms.writes import REVISION_HEADER, run_farm_write
from binstead.responses import make_empty_response, make_json_response
from binstead.schemas import IdPath

blueprint = create_blueprint("farms")


@blueprint.get("/farms", responses={200: FarmSummaryList})
def list_farms() -> Response:
    """List the caller's farms, oldest first."""
    return make_json_response(service.list_farms(authenticate_user().id))


@blueprint.post("/farms", responses={201: Farm})
def create_farm(body: FarmCreate) -> Response:
    """Create a farm. The same id from the same owner returns the existing farm."""
    farm = service.create_farm(authenticate_user().id, body)
    response = make_json_response(Farm.model_validate(farm), 201)
    response.headers[REVISION_HEADER] = farm.revision
    return response


@blueprint.patch("/farms/<uuid:id>", responses={200: Farm})
def update_farm(path: IdPath, body: FarmUpdate) -> Response:
    """Rename a farm."""
    return run_farm_write(FarmRecord, path.id, lambda actor: service.update_farm(actor, body))


@blueprint.delete("/farms/<uuid:id>", responses={204: None})
def delete_farm(path: IdPath) -> Response:
    """Hide a farm from all of its members."""
    return run_farm_write(FarmRecord, path.id, service.delete_farm, policy=OWNER_EVEN_IF_READ_ONLY)


@blueprint.get("/farms/<uuid:id>/snapshot", responses={200: Snapshot, 304: None})
def get_snapshot(path: IdPath) -> Response:
    """Return the whole farm, or 304 if If-None-Match has its current ETag."""
    if known_etag := request.headers.get("If-None-Match"):
        # One statement needs no transaction, which saves most polls two round trips.
        with begin_read("AUTOCOMMIT"):
            etag = calculate_etag(authorize_farm_read(path.id))
        # A compressing proxy can weaken the tag or append a suffix such as "-gzip" to it.
        if etag in known_etag:
            return _add_cache_headers(make_empty_response(304), etag)

    with begin_read("REPEATABLE READ"):
        farm = authorize_farm_read(path.id)
        snapshot = load_snapshot(farm)
    return _add_cache_headers(make_json_response(snapshot), calculate_etag(farm))


def _add_cache_headers(response: Response, etag: str) -> Response:
    response.set_etag(etag, weak=True)
    response.headers["Cache-Control"] = "no-store"
    return response
