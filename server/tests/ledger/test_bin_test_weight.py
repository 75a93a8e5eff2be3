import pytest


def test_load_of_the_same_grain_keeps_the_bins_test_weight(farm, bin_id):
    farm.create_load(bin_id)
    farm.patch_bin(bin_id, testWeightLbPerBu=62.5)

    farm.create_load(bin_id)

    assert farm.get_bin(bin_id)["testWeightLbPerBu"] == 62.5


def test_new_grain_sets_its_default_test_weight(farm, bin_id):
    farm.create_load(bin_id, grainType="barley")

    assert farm.get_bin(bin_id)["testWeightLbPerBu"] == 48


def test_grain_restored_by_a_replay_sets_its_default_test_weight(farm, bin_id):
    farm.create_load(bin_id, grainType="barley")
    emptying_load_id = farm.create_load(bin_id, direction="out", grainType="barley")
    farm.void_load(farm.create_load(bin_id, grainType="oats"))

    farm.void_load(emptying_load_id)

    assert farm.get_bin(bin_id)["testWeightLbPerBu"] == 48


@pytest.mark.parametrize(("expected_grain", "test_weight"), [("Wheat", 52), ("canola", 60)])
def test_test_weight_applies_only_to_the_expected_grain(farm, bin_id, expected_grain, test_weight):
    farm.create_load(bin_id)

    farm.patch_bin(bin_id, testWeightLbPerBu=52, expectedGrainType=expected_grain)

    assert farm.get_bin(bin_id)["testWeightLbPerBu"] == test_weight
