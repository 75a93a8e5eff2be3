from flask import Response

from binstead.bins import service
from binstead.bins.models import BinRecord
from binstead.bins.schemas import Bin, BinCreate, BinUpdate
from binstead.blueprints import create_blueprint
from binstead.farms.writes import run_farm_write
from binstead.schemas import IdPath
from binstead.yards.models import YardRecord

blueprint = create_blueprint("bins")


@blueprint.post("/yards/<uuid:id>/bins", responses={201: Bin})
def create_bin(path: IdPath, body: BinCreate) -> Response:
    """Set up a bin on a storage element of the yard."""
    return run_farm_write(
        YardRecord, path.id, lambda actor: service.create_bin(actor, path.id, body), status=201
    )


@blueprint.patch("/bins/<uuid:id>", responses={200: Bin})
def update_bin(path: IdPath, body: BinUpdate) -> Response:
    """Change a bin's setup, test weight or notes. Stock changes only through the ledger."""
    return run_farm_write(
        BinRecord, path.id, lambda actor: service.update_bin(actor, path.id, body)
    )
