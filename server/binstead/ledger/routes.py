from flask import Response

from binstead.bins.models import BinRecord
from binstead.blueprints import create_blueprint
from binstead.farms.access import authorize_farm_read, identify_actor
from binstead.farms.writes import run_farm_write
from binstead.ledger import adjustments
from binstead.ledger.queries import fetch_history_page
from binstead.ledger.schemas import Adjustment, AdjustmentCreate, HistoryPage, PageQuery
from binstead.responses import make_json_response
from binstead.schemas import IdPath

blueprint = create_blueprint("ledger")


@blueprint.post("/bins/<uuid:id>/adjustments", responses={201: Adjustment})
def create_adjustment(path: IdPath, body: AdjustmentCreate) -> Response:
    """Set a bin's stock or its moisture. No subscription is required."""
    return run_farm_write(
        BinRecord,
        path.id,
        lambda actor: adjustments.create_adjustment(actor, path.id, body.root),
        status=201,
    )


@blueprint.get("/bins/<uuid:id>/history", responses={200: HistoryPage})
def get_bin_history(path: IdPath, query: PageQuery) -> Response:
    """List a bin's loads and adjustments in ledger order, newest first."""
    farm = authorize_farm_read(identify_actor(BinRecord, path.id).farm_id)
    return make_json_response(fetch_history_page(farm.id, path.id, query))
