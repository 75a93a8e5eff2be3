from datetime import UTC, datetime

import pytest

from tests.farm_client import get_error, get_invalid_field, pick_fields
from tests.vectors import parametrize_vectors, pick_expected_fields


@parametrize_vectors("weight-to-bushels.json")
def test_weight_gives_the_expected_bushels(farm, case):
    bin_id = farm.create_bin(ratedCapacityBu=100_000)

    response = farm.post_load(bin_id, bushels=None, **case["input"])

    assert pick_expected_fields(response.json, case) == case["expected"]


@pytest.mark.parametrize("is_included", [False, True])
def test_response_equals_the_stored_load(farm, bin_id, is_included):
    farm.create_set_stock(bin_id, currentBu=500)

    response = farm.post_load(
        bin_id, occurredAt="2020-09-01T12:00:00Z", isIncludedInAdjustment=is_included
    )

    assert response.json == farm.get_load(response.json["id"])


def test_ticket_is_stored_as_entered(farm, bin_id):
    ticket = {
        "netKg": 27_400,
        "netLb": None,
        "testWeightLbPerBu": 60,
        "moisturePct": 14.25,
        "ticketNo": "0042",
        "counterparty": "Home quarter",
        "note": "Tough at the top",
        "occurredAt": "2020-09-01T12:00:00Z",
    }

    load_id = farm.create_load(bin_id, bushels=None, **ticket)

    assert pick_fields(farm.get_load(load_id), ticket) == ticket


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("ticketNo", "  ", None),
        ("counterparty", f" {'🌾' * 60} ", "🌾" * 60),
        ("bushels", 0.1 + 0.2, 0.3),
        ("moisturePct", 0.145 * 100, 14.5),
        ("occurredAt", "2020-09-01T19:00:00-06:00", "2020-09-02T01:00:00Z"),
    ],
    ids=["blank", "emoji", "float-sum", "float-product", "utc-offset"],
)
def test_value_is_normalized(farm, bin_id, field, value, expected):
    assert farm.post_load(bin_id, **{field: value}).json[field] == expected


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"bushels": None}, "bushels"),
        ({"bushels": 10_000_000.1}, "bushels"),
        ({"netLb": 60_000, "testWeightLbPerBu": 60}, "bushels"),
        ({"bushels": None, "grossLb": 90_000, "tareKg": 12_000}, "bushels"),
        ({"bushels": None, "grossKg": 40_000, "testWeightLbPerBu": 60}, "tareKg"),
        ({"bushels": None, "netLb": 60_000}, "testWeightLbPerBu"),
        ({"occurredAt": "2020-09-01T12:00:00"}, "occurredAt"),
        ({"occurredAt": "0001-01-01T00:00:00+14:00"}, "occurredAt"),
        ({"moisturePct": "0e-999999"}, "moisturePct"),
        ({"note": "a" * 1001}, "note"),
    ],
)
def test_invalid_load_names_its_field(farm, bin_id, fields, expected_field):
    response = farm.post_load(bin_id, **fields)

    assert get_invalid_field(response) == expected_field


def test_loads_that_floats_sum_inexactly_empty_the_bin(farm, bin_id):
    farm.create_load(bin_id, bushels=900.1)
    farm.create_load(bin_id, bushels=900.2)

    farm.create_load(bin_id, direction="out", bushels=1800.3)

    expected = {"currentBu": 0, "grainType": None}
    assert pick_fields(farm.get_bin(bin_id), expected) == expected


def test_future_time_is_clamped_to_the_servers(farm, bin_id):
    load = farm.post_load(bin_id, occurredAt="9999-12-31T23:59:59-12:00").json

    assert datetime.fromisoformat(load["occurredAt"]) <= datetime.now(UTC)


def test_existing_id_is_reported_before_any_stock_rule(farm, bin_id):
    load_id = farm.create_load(bin_id, bushels=10_000)

    assert get_error(farm.post_load(bin_id, id=load_id)) == (409, "duplicateId")


def test_grain_mismatch_names_the_bin_and_its_grain(farm, bin_id):
    farm.create_load(bin_id)

    error = farm.post_load(bin_id, grainType="corn").json

    assert (error["binId"], error["binGrainType"]) == (bin_id, "wheat")


@pytest.mark.parametrize("initial_bushels", [0, 500])
def test_load_takes_seven_statements(farm, bin_id, record_statements, initial_bushels):
    farm.create_set_stock(bin_id, currentBu=initial_bushels)

    with record_statements() as statements:
        farm.create_load(bin_id)

    assert len(statements) == 7
