import pytest

from tests.farm_client import create_farm, get_error


def get_member_url(member):
    return f"{member.url}/members/{member.client.user['id']}"


def poll_snapshot(member, etag):
    return member.client.get(f"{member.url}/snapshot", headers={"If-None-Match": etag})


@pytest.fixture
def editor(farm, join_farm):
    return join_farm(farm, "editor")


@pytest.fixture
def editor_etag(editor):
    return editor.client.get(f"{editor.url}/snapshot").headers["ETag"]


def test_role_change_returns_the_member(farm, editor):
    response = farm.client.patch(get_member_url(editor), json={"role": "viewer"})

    assert response.json["role"] == "viewer"
    assert response.json in farm.get_snapshot()["members"]


def test_role_change_reaches_the_next_poll(farm, editor, editor_etag):
    farm.client.patch(get_member_url(editor), json={"role": "viewer"})

    assert poll_snapshot(editor, editor_etag).json["permissions"]["role"] == "viewer"


def test_removal_reaches_the_next_poll(farm, editor, editor_etag):
    farm.client.delete(get_member_url(editor))

    assert get_error(poll_snapshot(editor, editor_etag)) == (404, "notFound")


@pytest.mark.parametrize("role", ["editor", "viewer"])
def test_collaborator_can_leave(farm, join_farm, role):
    member = join_farm(farm, role)

    response = member.client.delete(get_member_url(member))

    assert (response.status_code, member.get_json("/farms")) == (204, [])


def test_collaborator_can_leave_a_read_only_farm(farm, join_farm, set_subscription):
    member = join_farm(create_farm(farm.client), "viewer")
    set_subscription(farm.client, is_active=False)

    response = member.client.delete(get_member_url(member))

    assert response.status_code == 204


def test_removed_member_keeps_their_name_on_their_loads(farm, editor, bin_id):
    editor.client.patch("/me", json={"displayName": "Ann"})
    load_id = editor.create_load(bin_id)

    farm.client.delete(get_member_url(editor))

    assert farm.get_load(load_id)["loggedByName"] == "Ann"


def test_owner_cannot_leave(farm):
    response = farm.client.delete(get_member_url(farm))

    assert get_error(response) == (409, "ownerImmutable")


def test_owner_cannot_change_their_own_role(farm):
    response = farm.client.patch(get_member_url(farm), json={"role": "viewer"})

    assert get_error(response) == (409, "ownerImmutable")


def test_collaborator_cannot_be_made_an_owner(farm, editor):
    response = farm.client.patch(get_member_url(editor), json={"role": "owner"})

    assert (response.status_code, response.json["field"]) == (422, "role")
