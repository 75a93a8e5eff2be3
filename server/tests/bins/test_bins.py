import pytest

from tests.farm_client import get_error, get_invalid_field, pick_fields
from tests.vectors import parametrize_vectors, pick_expected_fields


@parametrize_vectors("capacity.json")
def test_setup_gives_the_expected_capacity(farm, case):
    response = farm.post_bin(ratedCapacityBu=None, **case["input"])

    assert pick_expected_fields(response.json, case) == case["expected"]


@pytest.mark.parametrize(("rated_capacity", "expected"), [(12_900, 12_900), (None, 11_361)])
def test_rated_capacity_overrides_the_formula_while_set(farm, bin_id, rated_capacity, expected):
    response = farm.patch_bin(bin_id, ratedCapacityBu=rated_capacity)

    assert response.json["capacityBu"] == expected


@pytest.mark.parametrize(
    ("setup", "expected"),
    [
        ({"shape": "roundHopper", "diameter": 18, "coneHeight": 7}, ("hopperBin", 5.49, 5.49)),
        ({"shape": "rectFlat", "length": 60, "width": 40}, ("flatStorage", 18.29, 12.19)),
        ({"unit": "m", "diameter": 9.145}, ("roundBin", 9.15, 9.15)),
    ],
)
def test_setup_gives_the_elements_kind_and_footprint(farm, bin_id, setup, expected):
    farm.patch_bin(bin_id, **setup)

    element = farm.get_bin_element(bin_id)
    assert (element["kind"], element["width"], element["height"]) == expected


def test_new_shape_clears_the_dimensions_that_it_lacks(farm, bin_id):
    response = farm.patch_bin(bin_id, shape="rectFlat", length=60, width=40, coneHeight=9999)

    assert (response.json["diameter"], response.json["coneHeight"]) == (None, None)


def test_new_shape_requires_its_own_dimensions(farm, bin_id):
    response = farm.patch_bin(bin_id, shape="roundHopper")

    assert get_invalid_field(response) == "coneHeight"


def test_update_changes_only_the_given_fields(farm, bin_id):
    farm.create_load(bin_id, moisturePct=14)
    changes = {"notes": "Fan on", "testWeightLbPerBu": 62.5}
    expected = farm.get_bin(bin_id) | changes
    del expected["updatedAt"]

    farm.patch_bin(bin_id, **changes)

    assert pick_fields(farm.get_bin(bin_id), expected) == expected


def test_boolean_is_not_read_as_a_capacity(farm, bin_id):
    assert get_error(farm.patch_bin(bin_id, ratedCapacityBu=True)) == (422, "invalidField")


def test_update_cannot_change_stock(farm, bin_id):
    assert get_error(farm.patch_bin(bin_id, currentBu=500)) == (422, "invalidField")


def test_load_records_who_last_changed_the_bin(farm, bin_id, join_farm):
    editor = join_farm(farm, "editor")
    editor.client.patch("/me", json={"displayName": "Dana"})

    editor.create_load(bin_id)

    assert farm.get_bin(bin_id)["updatedByName"] == "Dana"


def test_element_takes_only_one_bin(farm, yard_id, bin_id):
    response = farm.post_bin(yard_id, farm.get_bin_element(bin_id)["id"])

    assert get_error(response) == (409, "elementHasBin")


def test_shed_cannot_take_a_bin(farm, yard_id):
    response = farm.post_bin(yard_id, farm.create_element(yard_id, kind="shed"))

    assert get_invalid_field(response) == "layoutElementId"


def test_element_must_be_in_the_bins_yard(farm, yard_id):
    response = farm.post_bin(farm.create_yard(), farm.create_element(yard_id))

    assert get_invalid_field(response) == "layoutElementId"
