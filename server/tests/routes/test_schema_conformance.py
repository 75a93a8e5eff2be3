"""Schemathesis generates valid and invalid requests for each operation of the OpenAPI document."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
)

from binstead.openapi import render_openapi_document
from tests.farm_client import generate_id
from tests.invitation_calls import create_invitation
from tests.routes.route_table import FARM_ROUTES, USER_ROUTES

SCHEMA = schemathesis.openapi.from_dict(json.loads(render_openapi_document()))
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


@pytest.fixture
def routes_by_operation_id(app, ids, farm, other_farm):
    ids["received_invitation"] = create_invitation(other_farm, email=farm.client.user["email"])
    return {route.get_operation_id(app, ids): route for route in FARM_ROUTES + USER_ROUTES}


def draw_field_subset(data, fields):
    return {name: value for name, value in fields.items() if data.draw(st.booleans())}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis_settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    # The examples of an operation share one farm, so replaying one to shrink it is not reliable.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
def test_response_matches_the_schema(app, farm, ids, routes_by_operation_id, operation, data):
    case = data.draw(
        st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)
    )
    # Generated ids never exist, so generated values are mixed into a request that succeeds.
    if route := routes_by_operation_id.get(operation.definition.raw["operationId"]):
        case.path_parameters = {
            name: str(value) for name, value in route.match_endpoint(app, ids)[1].items()
        }
        case.query = route.build_query(ids) | draw_field_subset(data, case.query)
        if isinstance(case.body, dict):
            valid_body = route.build_body(ids | {"new": generate_id()})
            case.body = valid_body | draw_field_subset(data, case.body)
    headers = {
        "Authorization": farm.client.environ_base["HTTP_AUTHORIZATION"],
        # Most generated keys are malformed or repeated, so the write itself would not run.
        "Idempotency-Key": generate_id(),
        # The WSGI transport does not decompress.
        "Accept-Encoding": "identity",
    }

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
