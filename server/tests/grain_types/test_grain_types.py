import pytest

from tests.farm_client import create_farm, get_error


def list_grain_types(farm):
    return {item["name"]: item for item in farm.get_json(f"{farm.url}/grain-types")}


def get_url(farm, name):
    return f"{farm.url}/grain-types/{list_grain_types(farm)[name]['id']}"


@pytest.fixture
def peas_url(farm, bin_id):
    """A custom grain, of which the bin holds 1,000 bu."""
    farm.post_grain_type(name="Peas")
    farm.create_load(bin_id, grainType="Peas")
    return get_url(farm, "Peas")


def test_built_in_grains_precede_custom_ones(farm):
    farm.post_grain_type(name="Canary seed", defaultTestWeight=50)

    items = list_grain_types(farm).values()

    assert [(item["name"], item["defaultTestWeight"], item["dryLimitPct"]) for item in items] == [
        ("wheat", 60, 14.5),
        ("corn", 56, 15.5),
        ("barley", 48, 14.8),
        ("canola", 50, 10),
        ("soybeans", 60, 14),
        ("oats", 32, 13.5),
        ("Canary seed", 50, None),
    ]


@pytest.mark.parametrize("name", [" WHEAT ", "épeautre", "E\u0301peautre"])
def test_names_are_unique_ignoring_case_and_outer_spaces(farm, name):
    farm.post_grain_type(name="Épeautre")

    assert get_error(farm.post_grain_type(name=name)) == (409, "duplicateName")


def test_changed_built_in_grain_applies_to_one_farm_only(farm):
    other_farm = create_farm(farm.client)

    farm.client.patch(get_url(farm, "oats"), json={"defaultTestWeight": 34})

    assert list_grain_types(farm)["oats"]["defaultTestWeight"] == 34
    assert list_grain_types(other_farm)["oats"]["defaultTestWeight"] == 32


def test_null_clears_the_dry_limit(farm):
    response = farm.client.patch(get_url(farm, "oats"), json={"dryLimitPct": None})

    assert (response.json["defaultTestWeight"], response.json["dryLimitPct"]) == (32, None)


def test_load_refers_to_a_grain_by_its_stored_name(farm, bin_id, peas_url):
    assert farm.post_load(bin_id, grainType=" pEAS").json["grainType"] == "Peas"


def test_load_of_an_unknown_grain_is_rejected(farm, bin_id):
    assert get_error(farm.post_load(bin_id, grainType="rye")) == (409, "unknownGrain")


def test_built_in_grain_cannot_be_deleted(farm):
    assert get_error(farm.client.delete(get_url(farm, "oats"))) == (409, "grainInUse")


def test_grain_in_a_bin_cannot_be_deleted(farm, peas_url):
    assert get_error(farm.client.delete(peas_url)) == (409, "grainInUse")


def test_grain_that_a_void_would_restore_cannot_be_deleted(farm, bin_id, peas_url):
    farm.create_load(bin_id, direction="out", grainType="Peas")

    assert get_error(farm.client.delete(peas_url)) == (409, "grainInUse")


def test_grain_can_be_deleted_after_its_bin_is_marked_empty(farm, bin_id, peas_url):
    farm.create_set_stock(bin_id, currentBu=0)

    farm.client.delete(peas_url)

    assert "Peas" not in list_grain_types(farm)
