from collections.abc import Iterator
from datetime import datetime
from zoneinfo import ZoneInfo

from flask import Response, stream_with_context

from binstead.blueprints import create_blueprint
from binstead.exports.inventory import generate_inventory_csv
from binstead.exports.schemas import ExportQuery, TruckloadExportQuery
from binstead.exports.truckloads import generate_truckloads_csv
from binstead.farms.access import authorize_farm_read
from binstead.schemas import IdPath

blueprint = create_blueprint("exports")

CSV_RESPONSE = {"content": {"text/csv": {"schema": {"type": "string"}}}}


@blueprint.get("/farms/<uuid:id>/exports/truckloads", responses={200: CSV_RESPONSE})
def export_truckloads(path: IdPath, query: TruckloadExportQuery) -> Response:
    """Stream the filtered truckload log. No subscription is required."""
    authorize_farm_read(path.id)
    chunks = generate_truckloads_csv(path.id, query)
    return _make_csv_response(chunks, "truckloads", query.time_zone)


@blueprint.get("/farms/<uuid:id>/exports/inventory", responses={200: CSV_RESPONSE})
def export_inventory(path: IdPath, query: ExportQuery) -> Response:
    """Stream the current stock of each bin. No subscription is required."""
    authorize_farm_read(path.id)
    chunks = generate_inventory_csv(path.id, query.time_zone)
    return _make_csv_response(chunks, "inventory", query.time_zone)


def _make_csv_response(chunks: Iterator[str], name: str, time_zone: ZoneInfo) -> Response:
    response = Response(stream_with_context(chunks), mimetype="text/csv")
    filename = f"{name}-{datetime.now(time_zone):%Y-%m-%d}.csv"
    response.headers.set("Content-Disposition", "attachment", filename=filename)
    return response
