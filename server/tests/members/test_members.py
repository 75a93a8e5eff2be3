import pytest

from tests.farm_client import create_farm, get_error, get_invalid_field


@pytest.fixture
def editor(farm, join_farm):
    return join_farm(farm, "editor")


@pytest.fixture
def editor_etag(editor):
    return editor.poll_snapshot().headers["ETag"]


def test_role_change_returns_the_member(farm, editor):
    response = farm.client.patch(editor.member_url, json={"role": "viewer"})

    assert response.json["role"] == "viewer"
    assert response.json in farm.get_snapshot()["members"]


def test_role_change_reaches_the_next_poll(farm, editor, editor_etag):
    farm.client.patch(editor.member_url, json={"role": "viewer"})

    assert editor.poll_snapshot(editor_etag).json["permissions"]["role"] == "viewer"


def test_removal_reaches_the_next_poll(farm, editor, editor_etag):
    farm.client.delete(editor.member_url)

    assert get_error(editor.poll_snapshot(editor_etag)) == (404, "notFound")


@pytest.mark.parametrize("role", ["editor", "viewer"])
def test_collaborator_can_leave(farm, join_farm, role):
    member = join_farm(farm, role)

    response = member.client.delete(member.member_url)

    assert (response.status_code, member.get_json("/farms")) == (204, [])


def test_collaborator_can_leave_a_read_only_farm(farm, join_farm, set_subscription):
    member = join_farm(create_farm(farm.client), "viewer")
    set_subscription(farm.client, is_active=False)

    response = member.client.delete(member.member_url)

    assert response.status_code == 204


def test_removed_member_keeps_their_name_on_their_loads(farm, editor, bin_id):
    editor.client.patch("/me", json={"displayName": "Ann"})
    load_id = editor.create_load(bin_id)

    farm.client.delete(editor.member_url)

    assert farm.get_load(load_id)["loggedByName"] == "Ann"


def test_owner_cannot_leave(farm):
    response = farm.client.delete(farm.member_url)

    assert get_error(response) == (409, "ownerImmutable")


def test_owner_cannot_change_their_own_role(farm):
    response = farm.client.patch(farm.member_url, json={"role": "viewer"})

    assert get_error(response) == (409, "ownerImmutable")


def test_collaborator_cannot_be_made_an_owner(farm, editor):
    response = farm.client.patch(editor.member_url, json={"role": "owner"})

    assert get_invalid_field(response) == "role"
