from datetime import UTC, datetime

import pytest

from tests.farm_client import get_error, get_invalid_field, pick_fields

TICKET = {
    "grossLb": 90_000,
    "tareLb": 30_000,
    "testWeightLbPerBu": 60,
    "moisturePct": 14,
    "ticketNo": "20417",
    "counterparty": "Home quarter",
    "note": "First load",
    "occurredAt": "2020-09-01T12:00:00Z",
}


@pytest.fixture
def load_id(farm, bin_id):
    """An in-load of 1,000 bu, entered as TICKET."""
    return farm.create_load(bin_id, bushels=None, **TICKET)


def test_voided_load_stays_in_the_log_with_its_reason(farm, load_id):
    farm.void_load(load_id, reason="Wrong bin")

    [load] = farm.get_log()["items"]
    assert (load["status"], load["voidReason"]) == ("voided", "Wrong bin")


def test_void_requires_a_reason(farm, load_id):
    assert get_invalid_field(farm.void_load(load_id, reason=" ")) == "voidReason"


def test_second_void_with_a_new_key_is_rejected(farm, load_id):
    farm.void_load(load_id)

    assert get_error(farm.void_load(load_id)) == (409, "loadVoided")


def test_load_of_a_deleted_bin_cannot_be_voided(farm, bin_id, load_id):
    emptying_load_id = farm.create_load(bin_id, direction="out")
    farm.delete_bin(bin_id)

    assert get_error(farm.void_load(emptying_load_id)) == (410, "deleted")


def test_correction_voids_the_original_and_takes_its_ledger_index(farm, bin_id, load_id):
    farm.create_load(bin_id)

    replacement = farm.correct_load(load_id, bushels=900).json

    expected = {
        "status": "voided",
        "voidReason": "Corrected",
        "replacedById": replacement["id"],
        "ledgerIndex": replacement["ledgerIndex"],
    }
    assert pick_fields(farm.get_load(load_id), expected) == expected


@pytest.mark.parametrize(
    ("changes", "derived_changes"),
    [
        ({"ticketNo": "20418"}, {"bushels": 1000}),
        ({"moisturePct": None, "counterparty": None, "note": ""}, {"bushels": 1000}),
        ({"occurredAt": "2020-09-02T08:00:00Z"}, {"bushels": 1000}),
        ({"testWeightLbPerBu": 50}, {"bushels": 1200}),
        ({"bushels": 900}, {"grossLb": None, "tareLb": None}),
        ({"netKg": 27_400}, {"bushels": 1006.8, "grossLb": None, "tareLb": None}),
    ],
)
def test_correction_keeps_the_omitted_fields(farm, load_id, changes, derived_changes):
    replacement = farm.correct_load(load_id, **changes).json

    expected = TICKET | changes | derived_changes
    assert pick_fields(replacement, expected) == expected


def test_correction_of_a_correction_counts_once(farm, bin_id, load_id):
    replacement_id = farm.correct_load(load_id, bushels=900).json["id"]

    farm.correct_load(replacement_id, note="Checked")

    assert farm.get_bushels(bin_id) == 900


def test_correction_above_capacity_is_rejected(farm, load_id):
    error = farm.correct_load(load_id, bushels=10_300).json

    assert (error["reason"], error["overflowBu"]) == ("overCapacity", 300)


def test_replacement_that_fails_its_own_check_has_no_conflicting_load(farm, bin_id, load_id):
    load_out_id = farm.create_load(bin_id, direction="out", bushels=500)

    error = farm.correct_load(load_out_id, bushels=1100).json

    assert (error["reason"], error.get("conflictingLoadId")) == ("insufficientStock", None)


def test_correction_of_a_load_in_an_adjustment_leaves_stock_unchanged(farm, bin_id):
    farm.create_set_stock(bin_id, currentBu=500)
    load_id = farm.create_load(bin_id, bushels=None, isIncludedInAdjustment=True, **TICKET)

    replacement = farm.correct_load(load_id, bushels=900).json

    assert (replacement["affectsStock"], farm.get_bushels(bin_id)) == (False, 500)


def test_saved_correction_with_a_new_key_is_a_duplicate(farm, load_id):
    replacement_id = farm.correct_load(load_id, bushels=900).json["id"]

    assert get_error(farm.correct_load(load_id, id=replacement_id)) == (409, "duplicateId")


def test_future_time_of_a_correction_is_clamped_to_the_servers(farm, load_id):
    replacement = farm.correct_load(load_id, occurredAt="2999-01-01T00:00:00Z").json

    assert datetime.fromisoformat(replacement["occurredAt"]) <= datetime.now(UTC)
