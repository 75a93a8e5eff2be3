import json
import re

import pytest

from binstead.app import create_api
from binstead.openapi import render_openapi_document
from tests.routes.route_table import FARM_ROUTES

OPERATIONS_BY_ID = {
    operation["operationId"]: operation
    for operations in json.loads(render_openapi_document())["paths"].values()
    for operation in operations.values()
}
REQUEST_HEADER_BY_RESPONSE_HEADER = {"Farm-Revision": "Idempotency-Key", "ETag": "If-None-Match"}


def test_every_route_is_documented():
    app = create_api()

    routes = {
        (re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule), method.lower())
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    paths = app.api_doc["paths"]
    assert routes == {(path, method) for path in paths for method in paths[path]}


@pytest.mark.parametrize("route", FARM_ROUTES, ids=str)
def test_sync_headers_are_documented(app, farm, ids, route):
    operation = OPERATIONS_BY_ID[route.get_operation_id(app, ids)]

    response = route.send_request(farm.client, ids)

    response_headers = operation["responses"][str(response.status_code)].get("headers", {})
    request_headers = [
        item["name"] for item in operation.get("parameters", []) if item["in"] == "header"
    ]
    assert list(zip(response_headers, request_headers, strict=True)) == [
        names for names in REQUEST_HEADER_BY_RESPONSE_HEADER.items() if names[0] in response.headers
    ]
