from itertools import combinations

import pytest

from dev.seed import seed_demo_farm
from tests.farm_client import FarmClient


@pytest.fixture
def demo_farm(app, sign_in):
    with app.app_context():
        seed_demo_farm()
    owner = sign_in("owner@example.com")
    return FarmClient(owner, owner.get("/farms").json[0]["id"])


def get_extent(element):
    width, height = element["width"], element["height"]
    return (height, width) if element["rotation"] == 90 else (width, height)


def is_overlapping(first, second):
    return first["yardId"] == second["yardId"] and all(
        abs(first[axis] - second[axis]) < (get_extent(first)[index] + get_extent(second)[index]) / 2
        for index, axis in enumerate("xy")
    )


@pytest.mark.parametrize("role", ["owner", "editor", "viewer"])
def test_each_login_has_its_role_and_the_paid_features(demo_farm, sign_in, role):
    [farm] = sign_in(f"{role}@example.com").get("/farms").json

    assert (farm["permissions"]["role"], farm["permissions"]["hasPaidFeatures"]) == (role, True)


def test_second_seed_changes_nothing(app, demo_farm):
    snapshot_before = demo_farm.get_snapshot()

    with app.app_context():
        seed_demo_farm()

    assert demo_farm.get_snapshot() == snapshot_before


def test_no_two_elements_overlap(demo_farm):
    elements = demo_farm.get_snapshot()["layoutElements"]

    assert [pair for pair in combinations(elements, 2) if is_overlapping(*pair)] == []
