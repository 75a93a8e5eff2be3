import pytest

from tests.farm_client import get_invalid_field


def list_ids(page):
    return [load["id"] for load in page["items"]]


def test_log_is_sorted_by_when_loads_occurred(farm, bin_id):
    later_id = farm.create_load(bin_id, occurredAt="2020-09-02T12:00:00Z")
    earlier_id = farm.create_load(bin_id, occurredAt="2020-09-01T12:00:00Z")

    assert list_ids(farm.get_log()) == [later_id, earlier_id]


def test_log_omits_adjustments(farm, bin_id):
    farm.create_set_stock(bin_id, currentBu=500)

    assert farm.get_log() == {"items": [], "nextCursor": None}


def test_new_load_does_not_shift_the_pages_of_simultaneous_loads(farm, bin_id):
    load_ids = [farm.create_load(bin_id, occurredAt="2020-09-01T12:00:00Z") for _ in range(4)]
    first_page = farm.get_log(limit=2)
    farm.create_load(bin_id)

    last_page = farm.get_log(limit=2, cursor=first_page["nextCursor"])

    assert list_ids(first_page) + list_ids(last_page) == sorted(load_ids, reverse=True)


def test_date_range_selects_one_local_day(farm, bin_id):
    times = ["2020-09-02T00:00", "2020-09-01T19:00", "2020-09-01T00:00", "2020-08-31T23:59"]
    load_ids = [farm.create_load(bin_id, occurredAt=f"{time}:00-06:00") for time in times]

    page = farm.get_log(**{"from": "2020-09-01T06:00:00Z", "to": "2020-09-02T06:00:00Z"})

    assert list_ids(page) == load_ids[1:3]


def test_bin_and_direction_filters_combine(farm, bin_id, other_bin_id):
    farm.create_load(other_bin_id)
    load_in_id = farm.create_load(bin_id)
    farm.create_load(bin_id, direction="out")

    assert list_ids(farm.get_log(binId=bin_id, direction="in")) == [load_in_id]


def test_loads_of_a_deleted_bin_stay_in_the_log(farm, bin_id):
    farm.create_load(bin_id)
    farm.create_load(bin_id, direction="out")

    farm.delete_bin(bin_id)

    loads = farm.get_log(binId=bin_id)["items"]
    assert [load["binName"] for load in loads] == ["Bin 1", "Bin 1"]


@pytest.mark.parametrize(
    ("field", "value"), [("limit", 0), ("limit", 201), ("cursor", "next"), ("from", "yesterday")]
)
def test_invalid_query_names_its_field(farm, field, value):
    response = farm.client.get(f"{farm.url}/truckloads", query_string={field: value})

    assert get_invalid_field(response) == field


@pytest.mark.parametrize(
    "query",
    [
        {"from": "0001-01-01T00:00:00+14:00"},
        {"from": "2020-01-01T00:00:00+23:00"},
        {"to": "9999-12-31T23:59:59-12:00"},
    ],
)
def test_extreme_date_filter_is_applied(farm, bin_id, query):
    load_id = farm.create_load(bin_id)

    assert list_ids(farm.get_log(**query)) == [load_id]
