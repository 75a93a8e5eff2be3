import pytest

from tests.farm_client import (
    ELEMENT_DEFAULTS,
    create_farm,
    generate_id,
    get_error,
    get_invalid_field,
    pick_fields,
)


@pytest.fixture
def element_id(farm, yard_id):
    return farm.create_element(yard_id)


def test_last_write_wins(farm, yard_id, element_id):
    expected = {"kind": "shed", "x": 20.5, "rotation": 90, "width": 12, "text": "Shop"}

    farm.put_element(yard_id, element_id, **expected)

    [element] = farm.get_snapshot()["layoutElements"]
    assert pick_fields(element, expected) == expected


def test_move_sent_twice_does_not_undo_a_later_move(farm, yard_id, element_id):
    move = {
        "json": {**ELEMENT_DEFAULTS, "yardId": yard_id, "x": 20},
        "headers": {"Idempotency-Key": generate_id()},
    }
    farm.client.put(f"/layout-elements/{element_id}", **move)
    farm.put_element(yard_id, element_id, x=30)

    farm.client.put(f"/layout-elements/{element_id}", **move)

    assert [element["x"] for element in farm.get_snapshot()["layoutElements"]] == [30]


def test_late_move_does_not_restore_a_deleted_element(farm, yard_id, element_id):
    farm.client.delete(f"/layout-elements/{element_id}")

    response = farm.put_element(yard_id, element_id, x=20)

    assert get_error(response) == (410, "deleted")
    assert farm.get_snapshot()["layoutElements"] == []


def test_move_of_a_bin_keeps_its_kind_and_footprint(farm, yard_id, bin_id):
    element = farm.get_bin_element(bin_id)

    response = farm.put_element(yard_id, element["id"], x=40, kind="shed", width=1)

    assert response.json == element | {"x": 40}


def test_element_cannot_change_yards(farm, element_id):
    response = farm.put_element(farm.create_yard(), element_id)

    assert get_invalid_field(response) == "yardId"


def test_element_cannot_be_overwritten_through_another_farms_yard(element_id, sign_in):
    other_farm = create_farm(sign_in("other@example.com"))

    response = other_farm.put_element(other_farm.create_yard(), element_id)

    assert get_error(response) == (404, "notFound")


@pytest.mark.parametrize(
    ("field", "value"),
    [("x", -0.5), ("y", 1000.5), ("rotation", 360), ("width", 0), ("text", "a" * 61)],
)
def test_invalid_element_names_its_field(farm, yard_id, field, value):
    response = farm.put_element(yard_id, **{field: value})

    assert get_invalid_field(response) == field


def test_deleting_an_element_deletes_its_bin(farm, bin_id):
    farm.delete_bin(bin_id)

    assert farm.get_snapshot()["bins"] == []
    assert get_error(farm.post_load(bin_id)) == (410, "deleted")


def test_bin_that_holds_grain_cannot_be_deleted(farm, bin_id):
    farm.create_load(bin_id, bushels=0.1)

    assert get_error(farm.delete_bin(bin_id)) == (409, "binNotEmpty")


def test_update_keeps_the_omitted_fields(farm, yard_id):
    appearance = {"kind": "shed", "width": 20, "text": "Chemical store"}
    element_id = farm.create_element(yard_id, **appearance)

    element = farm.client.patch(f"/layout-elements/{element_id}", json={"x": 40}).json

    expected = {**appearance, "x": 40}
    assert pick_fields(element, expected) == expected


def test_update_cannot_resize_a_bin(farm, bin_id):
    element = farm.get_bin_element(bin_id)

    response = farm.client.patch(f"/layout-elements/{element['id']}", json={"width": 50})

    assert response.json == element


def test_deletion_of_a_placeholder_keeps_a_bin_that_was_set_up_since(farm, bin_id):
    element_id = farm.get_bin_element(bin_id)["id"]

    response = farm.client.delete(f"/layout-elements/{element_id}?keepsBin=true")

    assert get_error(response) == (409, "elementHasBin")
