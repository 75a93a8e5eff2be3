from flask import Response

from binstead.blueprints import create_blueprint
from binstead.farms.access import authorize_farm_read
from binstead.farms.models import FarmRecord
from binstead.farms.writes import run_farm_write
from binstead.grain_types import service
from binstead.grain_types.schemas import (
    GrainType,
    GrainTypeCreate,
    GrainTypeList,
    GrainTypePath,
    GrainTypeUpdate,
)
from binstead.responses import make_json_response
from binstead.schemas import IdPath

blueprint = create_blueprint("grain_types")


@blueprint.get("/farms/<uuid:id>/grain-types", responses={200: GrainTypeList})
def list_grain_types(path: IdPath) -> Response:
    """List a farm's grain types, built-in ones first."""
    authorize_farm_read(path.id)
    return make_json_response(service.list_grain_types(path.id))


@blueprint.post("/farms/<uuid:id>/grain-types", responses={201: GrainType})
def create_grain_type(path: IdPath, body: GrainTypeCreate) -> Response:
    """Add a custom grain type."""
    return run_farm_write(
        FarmRecord, path.id, lambda actor: service.create_grain_type(actor, body), status=201
    )


@blueprint.patch("/farms/<uuid:id>/grain-types/<uuid:grainTypeId>", responses={200: GrainType})
def update_grain_type(path: GrainTypePath, body: GrainTypeUpdate) -> Response:
    """Change a grain type's test weight or dry limit."""
    return run_farm_write(
        FarmRecord,
        path.id,
        lambda actor: service.update_grain_type(actor, path.grain_type_id, body),
    )


@blueprint.delete("/farms/<uuid:id>/grain-types/<uuid:grainTypeId>", responses={204: None})
def delete_grain_type(path: GrainTypePath) -> Response:
    """Delete a custom grain type that is not in use."""
    return run_farm_write(
        FarmRecord, path.id, lambda actor: service.delete_grain_type(actor, path.grain_type_id)
    )
