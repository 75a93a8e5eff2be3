"""Writes openapi.json from the routes: `python -m binstead.openapi`."""

import json
from pathlib import Path

from binstead.app import create_api
from binstead.openapi_headers import document_headers

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    document = create_api().api_doc
    # flask-openapi3 always adds its own error model, which no route returns.
    del document["components"]["schemas"]["ValidationErrorModel"]
    document_headers(document["paths"])
    return json.dumps(document, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), newline="\n")
