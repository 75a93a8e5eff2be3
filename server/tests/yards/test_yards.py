import pytest

from tests.farm_client import get_error, get_invalid_field


def test_yards_keep_their_creation_order(farm):
    for name in ("Home yard", "East yard", "River yard"):
        farm.create_yard(name=name)

    yards = farm.get_snapshot()["yards"]

    assert [yard["name"] for yard in yards] == ["Home yard", "East yard", "River yard"]


def test_update_changes_only_the_given_fields(farm, yard_id):
    farm.client.patch(f"/yards/{yard_id}", json={"canvasWidth": 60.5})

    [yard] = farm.get_snapshot()["yards"]
    assert (yard["name"], yard["canvasWidth"], yard["canvasHeight"]) == ("Home yard", 60.5, 120)


@pytest.mark.parametrize(
    ("field", "value"), [("name", None), ("canvasWidth", 19), ("canvasHeight", 1001)]
)
def test_invalid_update_names_its_field(farm, yard_id, field, value):
    response = farm.client.patch(f"/yards/{yard_id}", json={field: value})

    assert get_invalid_field(response) == field


def test_deletion_removes_the_yards_elements_and_bins(farm, yard_id, bin_id):
    farm.client.delete(f"/yards/{yard_id}")

    snapshot = farm.get_snapshot()
    assert snapshot["yards"] == snapshot["layoutElements"] == snapshot["bins"] == []


def test_yard_that_holds_grain_cannot_be_deleted(farm, yard_id, bin_id):
    farm.create_load(bin_id, bushels=0.1)

    response = farm.client.delete(f"/yards/{yard_id}")

    assert get_error(response) == (409, "yardNotEmpty")


def test_deleted_yard_takes_no_new_element(farm, yard_id):
    farm.client.delete(f"/yards/{yard_id}")

    assert get_error(farm.put_element(yard_id)) == (410, "deleted")
