import re
from collections import defaultdict

import pytest

from tests.farm_client import create_farm, generate_id, get_error
from tests.routes.populated_farm import populate_farm
from tests.routes.route_table import FARM_ROUTES, MEMBERS, PUBLIC_PATH_PREFIXES, USER_ROUTES

for_each_farm_route = pytest.mark.parametrize("route", FARM_ROUTES, ids=str)

UNUSED_IDS = defaultdict(generate_id)
ROUTES_AND_ID_NAMES = [
    (route, id_name)
    for route in FARM_ROUTES
    for id_name in re.findall(r"\{(\w+)\}", f"{route} {route.body}")
    if id_name != "new"
]


def get_reason(response):
    return None if response.status_code < 300 else response.json["reason"]


def test_every_route_has_a_row(app):
    endpoints = {route.match_endpoint(app, UNUSED_IDS)[0] for route in FARM_ROUTES + USER_ROUTES}

    assert endpoints == {
        rule.endpoint
        for rule in app.url_map.iter_rules()
        if not rule.rule.startswith(PUBLIC_PATH_PREFIXES)
    }


@pytest.mark.parametrize("route", FARM_ROUTES + USER_ROUTES, ids=str)
@pytest.mark.parametrize("authorization", ["", "Bearer revoked"])
def test_signed_out_caller_is_refused(client, route, authorization):
    client.environ_base["HTTP_AUTHORIZATION"] = authorization

    response = route.send_request(client, UNUSED_IDS)

    assert get_error(response) == (401, "unauthenticated")


@for_each_farm_route
@pytest.mark.parametrize("role", MEMBERS)
def test_only_the_listed_roles_succeed(farm, ids, join_farm, route, role):
    member = farm if role == "owner" else join_farm(farm, role)

    response = route.send_request(member.client, ids)

    assert get_reason(response) == (None if role in route.roles else "roleForbidden")


@for_each_farm_route
def test_non_member_finds_nothing(ids, other_farm, route):
    response = route.send_request(other_farm.client, ids)

    assert get_error(response) == (404, "notFound")


@pytest.mark.parametrize(("route", "id_name"), ROUTES_AND_ID_NAMES, ids=str)
def test_id_of_another_farm_is_not_found(farm, ids, other_farm, sign_in, route, id_name):
    foreign_id = populate_farm(other_farm, sign_in)[id_name]

    response = route.send_request(farm.client, ids | {id_name: foreign_id})

    assert get_reason(response) == "notFound"


@for_each_farm_route
@pytest.mark.parametrize("farm_kind", ["oldest", "extra"])
def test_lapse_blocks_the_listed_routes(farm, sign_in, set_subscription, route, farm_kind):
    ids = populate_farm(farm if farm_kind == "oldest" else create_farm(farm.client), sign_in)
    set_subscription(farm.client, is_active=False)

    response = route.send_request(farm.client, ids)

    assert get_reason(response) == route.reason_after_lapse[farm_kind]
