from datetime import UTC, datetime, timedelta

import pytest

from tests.farm_client import get_error


def get_future_time(minutes):
    return (datetime.now(UTC) + timedelta(minutes=minutes)).isoformat()


def test_stale_adjustment_reports_the_current_amount(farm, bin_id):
    farm.create_load(bin_id, bushels=500)

    response = farm.post_adjustment(bin_id, kind="setStock", expectedCurrentBu=0, currentBu=0)

    assert (response.json["reason"], response.json["currentBu"]) == ("stockChanged", 500)


def test_adjustment_cannot_be_voided(farm, bin_id):
    adjustment_id = farm.create_set_stock(bin_id, currentBu=500)

    assert get_error(farm.void_load(adjustment_id)) == (404, "notFound")


def test_load_after_an_adjustment_cannot_be_included_in_it(farm, bin_id):
    farm.create_set_stock(bin_id, currentBu=500)

    farm.create_load(bin_id, isIncludedInAdjustment=True)

    assert farm.get_bushels(bin_id) == 1500


@pytest.mark.parametrize(
    ("minutes", "is_included", "expected_bushels"),
    [(110, True, 1000), (110, False, 2000), (130, True, 2000)],
)
def test_inclusion_follows_the_times_of_a_fast_clock(
    farm, bin_id, minutes, is_included, expected_bushels
):
    farm.create_set_stock(bin_id, currentBu=1000, occurredAt=get_future_time(120))

    farm.create_load(
        bin_id, occurredAt=get_future_time(minutes), isIncludedInAdjustment=is_included
    )

    assert farm.get_bushels(bin_id) == expected_bushels


@pytest.mark.parametrize(
    ("source_minutes", "destination_minutes", "expected_bushels"),
    [(120, 100, (1000, 1400)), (100, 120, (600, 1000)), (120, 120, (1000, 1000))],
)
def test_transfer_from_a_fast_clock_is_included_on_each_side_that_it_precedes(
    farm, bin_id, other_bin_id, source_minutes, destination_minutes, expected_bushels
):
    for adjusted_bin_id, minutes in [(bin_id, source_minutes), (other_bin_id, destination_minutes)]:
        farm.create_set_stock(adjusted_bin_id, currentBu=1000, occurredAt=get_future_time(minutes))

    farm.post_transfer(
        bin_id, other_bin_id, occurredAt=get_future_time(110), isIncludedInAdjustment=True
    )

    assert (farm.get_bushels(bin_id), farm.get_bushels(other_bin_id)) == expected_bushels


def test_adjustment_from_a_fast_clock_does_not_block_a_later_load(farm, bin_id):
    farm.create_set_stock(bin_id, currentBu=1000, occurredAt="9999-12-31T23:59:59-12:00")

    assert farm.post_load(bin_id).status_code == 201


@pytest.mark.parametrize(
    ("answered_time", "expected_reason"),
    [("2020-09-01T18:00:00.000Z", None), ("2020-09-01T12:00:00Z", "predatesAdjustment")],
)
def test_exclusion_applies_only_to_the_answered_adjustment(
    farm, bin_id, answered_time, expected_reason
):
    farm.create_set_stock(bin_id, currentBu=8800, occurredAt="2020-09-01T18:00:00Z")

    response = farm.post_load(
        bin_id,
        occurredAt="2020-09-01T10:00:00Z",
        isIncludedInAdjustment=False,
        answeredSetStockTimes=[answered_time],
    )

    assert response.json.get("reason") == expected_reason
