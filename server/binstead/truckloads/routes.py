from flask import Response

from binstead.bins.models import BinRecord
from binstead.blueprints import create_blueprint
from binstead.farms.access import authorize_farm_read, identify_actor
from binstead.farms.permissions import PAID_EDITOR, PAID_MEMBER
from binstead.farms.writes import run_farm_write
from binstead.ledger.models import LedgerEntryRecord
from binstead.ledger.schemas import Truckload
from binstead.responses import make_json_response
from binstead.schemas import IdPath
from binstead.truckloads import service, transfers
from binstead.truckloads.log import fetch_log_page
from binstead.truckloads.schemas import (
    Transfer,
    TransferCreate,
    TruckloadCorrection,
    TruckloadCreate,
    TruckloadPage,
    TruckloadQuery,
    TruckloadVoid,
)

blueprint = create_blueprint("truckloads")


@blueprint.get("/farms/<uuid:id>/truckloads", responses={200: TruckloadPage})
def list_truckloads(path: IdPath, query: TruckloadQuery) -> Response:
    """List a farm's loads by occurredAt, newest first."""
    authorize_farm_read(path.id, PAID_MEMBER)
    return make_json_response(fetch_log_page(path.id, query))


@blueprint.get("/truckloads/<uuid:id>", responses={200: Truckload})
def get_truckload(path: IdPath) -> Response:
    """Return one load. No subscription is required."""
    farm = authorize_farm_read(identify_actor(LedgerEntryRecord, path.id).farm_id)
    return make_json_response(service.get_truckload(farm.id, path.id))


@blueprint.post("/bins/<uuid:id>/truckloads", responses={201: Truckload})
def create_truckload(path: IdPath, body: TruckloadCreate) -> Response:
    """Log a load into or out of a bin."""
    return run_farm_write(
        BinRecord,
        path.id,
        lambda actor: service.create_truckload(actor, path.id, body),
        policy=PAID_EDITOR,
        status=201,
    )


@blueprint.post("/truckloads/<uuid:id>/void", responses={200: Truckload})
def void_truckload(path: IdPath, body: TruckloadVoid) -> Response:
    """Void a load, or both loads of a transfer, and replay the ledger."""
    return run_farm_write(
        LedgerEntryRecord,
        path.id,
        lambda actor: service.void_truckload(actor, path.id, body),
        policy=PAID_EDITOR,
    )


@blueprint.post("/truckloads/<uuid:id>/correct", responses={201: Truckload})
def correct_truckload(path: IdPath, body: TruckloadCorrection) -> Response:
    """Void a load and return its replacement."""
    return run_farm_write(
        LedgerEntryRecord,
        path.id,
        lambda actor: service.correct_truckload(actor, path.id, body),
        policy=PAID_EDITOR,
        status=201,
    )


@blueprint.post("/bins/<uuid:id>/transfers", responses={201: Transfer})
def create_transfer(path: IdPath, body: TransferCreate) -> Response:
    """Move grain to another bin of the farm, with optional drying shrink."""
    return run_farm_write(
        BinRecord,
        path.id,
        lambda actor: transfers.create_transfer(actor, path.id, body),
        policy=PAID_EDITOR,
        status=201,
    )
