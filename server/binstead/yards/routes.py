from flask import Response

from binstead.blueprints import create_blueprint
from binstead.farms.models import FarmRecord
from binstead.farms.writes import run_farm_write
from binstead.schemas import IdPath
from binstead.yards import service
from binstead.yards.models import LayoutElementRecord, YardRecord
from binstead.yards.schemas import (
    LayoutElement,
    LayoutElementDeleteQuery,
    LayoutElementPut,
    LayoutElementUpdate,
    Yard,
    YardCreate,
    YardUpdate,
)

blueprint = create_blueprint("yards")


@blueprint.post("/farms/<uuid:id>/yards", responses={201: Yard})
def create_yard(path: IdPath, body: YardCreate) -> Response:
    """Add a yard after the farm's other yards."""
    return run_farm_write(
        FarmRecord, path.id, lambda actor: service.create_yard(actor, body), status=201
    )


@blueprint.patch("/yards/<uuid:id>", responses={200: Yard})
def update_yard(path: IdPath, body: YardUpdate) -> Response:
    """Rename or resize a yard."""
    return run_farm_write(
        YardRecord, path.id, lambda actor: service.update_yard(actor, path.id, body)
    )


@blueprint.delete("/yards/<uuid:id>", responses={204: None})
def delete_yard(path: IdPath) -> Response:
    """Delete a yard that holds no grain, with its elements and bins."""
    return run_farm_write(YardRecord, path.id, lambda actor: service.delete_yard(actor, path.id))


@blueprint.put("/layout-elements/<uuid:id>", responses={200: LayoutElement})
def put_layout_element(path: IdPath, body: LayoutElementPut) -> Response:
    """Create or overwrite an element. Once it has a bin, only x, y and rotation change."""
    return run_farm_write(
        YardRecord, body.yard_id, lambda actor: service.put_layout_element(actor, path.id, body)
    )


@blueprint.patch("/layout-elements/<uuid:id>", responses={200: LayoutElement})
def update_layout_element(path: IdPath, body: LayoutElementUpdate) -> Response:
    """Move, resize or name an element, and keep other members' changes to the rest."""
    return run_farm_write(
        LayoutElementRecord,
        path.id,
        lambda actor: service.update_layout_element(actor, path.id, body),
    )


@blueprint.delete("/layout-elements/<uuid:id>", responses={204: None})
def delete_layout_element(path: IdPath, query: LayoutElementDeleteQuery) -> Response:
    """Delete an element and its bin, which must be empty."""
    return run_farm_write(
        LayoutElementRecord,
        path.id,
        lambda actor: service.delete_layout_element(actor, path.id, keeps_bin=query.keeps_bin),
    )
