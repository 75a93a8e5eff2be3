import pytest

from tests.farm_client import create_farm, get_error


@pytest.fixture
def extra_farm(farm, set_subscription):
    """The owner's second farm, after the subscription lapsed."""
    extra_farm = create_farm(farm.client, name="Coulee Acres")
    set_subscription(farm.client, is_active=False)
    return extra_farm


@pytest.fixture
def lapsed_load_id(farm, bin_id, set_subscription):
    """A load that was logged before the owner's subscription lapsed."""
    load_id = farm.create_load(bin_id)
    set_subscription(farm.client, is_active=False)
    return load_id


def test_owners_subscription_unlocks_loads_for_an_editor(farm, bin_id, join_farm):
    assert join_farm(farm, "editor").post_load(bin_id).status_code == 201


def test_editors_subscription_unlocks_loads_for_that_editor_only(
    farm, bin_id, join_farm, set_subscription
):
    editor = join_farm(farm, "editor")

    set_subscription(farm.client, is_active=False)
    set_subscription(editor.client, is_active=True)

    assert editor.post_load(bin_id).status_code == 201
    assert get_error(farm.post_load(bin_id)) == (402, "subscriptionRequired")


def test_paid_features_expire_with_the_later_subscription(farm, join_farm, set_subscription):
    editor = join_farm(farm, "editor")
    set_subscription(editor.client, is_active=False)

    permissions = editor.get_snapshot()["permissions"]

    assert permissions["paidFeaturesExpireAt"] == farm.get_json("/me")["subscriptionExpiresAt"]


def test_past_loads_stay_readable_after_a_lapse(farm, bin_id, lapsed_load_id):
    assert farm.get_history(bin_id)["items"] == [farm.get_load(lapsed_load_id)]


@pytest.mark.parametrize("export_name", ["truckloads", "inventory"])
def test_export_needs_no_subscription(farm, lapsed_load_id, export_name):
    response = farm.client.get(f"{farm.url}/exports/{export_name}?timeZone=UTC")

    assert "Bin 1,wheat,1000" in response.text


def test_lapse_makes_all_but_the_oldest_farm_read_only(extra_farm):
    farms = extra_farm.get_json("/farms")

    assert [farm["permissions"]["isReadOnly"] for farm in farms] == [False, True]


def test_read_only_farm_rejects_even_a_subscribed_editor(extra_farm, join_farm, set_subscription):
    editor = join_farm(extra_farm, "editor")
    set_subscription(editor.client, is_active=True)

    assert get_error(editor.post_yard()) == (402, "farmReadOnly")


def test_deleting_the_oldest_farm_makes_the_next_editable(farm, extra_farm):
    farm.client.delete(farm.url)

    assert extra_farm.post_yard().status_code == 201
