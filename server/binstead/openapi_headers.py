"""Adds the sync headers to OpenAPI. flask-openapi3 ties response headers to models, not routes."""

from typing import TypedDict

from binstead.farms.writes import IDEMPOTENCY_KEY_HEADER, REVISION_HEADER

# Under these paths, every method except GET goes through run_farm_write.
FARM_WRITE_PREFIXES = ("/farms/", "/yards/", "/layout-elements/", "/bins/", "/truckloads/")

HEADERS: dict[str, dict[str, object]] = {
    IDEMPOTENCY_KEY_HEADER: {
        "description": "A retry with the same key, method and path gets the stored response.",
        "schema": {"type": "string", "format": "uuid"},
    },
    REVISION_HEADER: {
        "description": "A snapshot with this revision or a later one includes the write.",
        "schema": {"type": "integer"},
    },
    "If-None-Match": {
        "description": "The ETag of the cached snapshot.",
        "schema": {"type": "string"},
    },
    "ETag": {
        "description": "Changes with the farm's revision and with the caller's permissions.",
        "schema": {"type": "string"},
    },
}


class Operation(TypedDict):
    parameters: list[dict[str, object]]
    responses: dict[str, dict[str, object]]


def document_headers(paths: dict[str, dict[str, Operation]]) -> None:
    for path, operations in paths.items():
        for method, operation in operations.items():
            if method != "get" and path.startswith(FARM_WRITE_PREFIXES):
                _add_request_header(operation, IDEMPOTENCY_KEY_HEADER)
                _add_response_header(operation, REVISION_HEADER)
    _add_response_header(paths["/farms"]["post"], REVISION_HEADER)

    snapshot_operation = paths["/farms/{id}/snapshot"]["get"]
    _add_request_header(snapshot_operation, "If-None-Match")
    _add_response_header(snapshot_operation, "ETag")


def _add_request_header(operation: Operation, name: str) -> None:
    operation["parameters"].append({"name": name, "in": "header", **HEADERS[name]})


def _add_response_header(operation: Operation, name: str) -> None:
    for status, response in operation["responses"].items():
        if status.startswith(("2", "3")):
            response["headers"] = {name: {"required": True, **HEADERS[name]}}
