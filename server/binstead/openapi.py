"""Writes openapi.json from the routes: `python -m binstead.openapi`."""

import json
from pathlib import Path

from binstead.app import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    document = create_api().api_doc
    schemas = document["components"]["schemas"]
    # flask-openapi3 always adds its own error model, which no route returns.
    del schemas["ValidationErrorModel"]
    return json.dumps(document, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document())
