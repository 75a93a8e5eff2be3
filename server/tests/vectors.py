"""Runs the cases in test-vectors/, which the app's tests share."""

import json
from pathlib import Path

import pytest

from tests.farm_client import pick_fields

VECTORS_DIRECTORY = Path(__file__).parents[2] / "test-vectors"


def parametrize_vectors(filename, predicate=None):
    """Call the test once per case that satisfies `predicate`, as its `case` argument."""
    cases = list(filter(predicate, json.loads((VECTORS_DIRECTORY / filename).read_bytes())))
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])


def pick_expected_fields(body, case):
    """Return the fields of a response body that the case expects. `error` is the reason."""
    return pick_fields({**body, "error": body.get("reason")}, case["expected"])
