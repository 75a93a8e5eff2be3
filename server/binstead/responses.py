"""How a route turns its result into a response."""

from flask import Response
from pydantic import BaseModel


def make_json_response(model: BaseModel, status: int = 200) -> Response:
    return Response(model.model_dump_json(), status, mimetype="application/json")


def make_empty_response(status: int = 204) -> Response:
    response = Response(status=status)
    del response.headers["Content-Type"]
    return response
