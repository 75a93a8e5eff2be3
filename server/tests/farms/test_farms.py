from functools import partial

from tests.concurrency import run_concurrently
from tests.farm_client import create_farm, get_error, post_farm


def list_names(client):
    return [farm["name"] for farm in client.get("/farms").json]


def test_creator_owns_the_new_farm(sign_in):
    owner = sign_in()

    create_farm(owner, name="  North Place ")

    [farm] = owner.get("/farms").json
    assert (farm["name"], farm["ownerId"]) == ("North Place", owner.user["id"])
    assert farm["permissions"]["role"] == "owner"


def test_farms_are_listed_oldest_first(farm):
    create_farm(farm.client, name="Coulee Acres")

    assert list_names(farm.client) == ["North Place", "Coulee Acres"]


def test_second_farm_requires_a_subscription(sign_in):
    farm = create_farm(sign_in())

    response = post_farm(farm.client)

    assert get_error(response) == (402, "farmLimitReached")


def test_concurrent_requests_create_only_one_free_farm(sign_in):
    owner = sign_in()

    responses = run_concurrently([partial(post_farm, owner)] * 6)

    assert sorted(response.status_code for response in responses) == [201] + [402] * 5


def test_membership_does_not_count_toward_the_limit(farm, join_farm):
    editor = join_farm(farm, "editor")

    assert post_farm(editor.client).status_code == 201


def test_deleted_farm_does_not_count_toward_the_limit(sign_in):
    farm = create_farm(sign_in())
    farm.client.delete(farm.url)

    assert post_farm(farm.client).status_code == 201


def test_retried_creation_returns_the_same_farm(sign_in):
    farm = create_farm(sign_in())

    response = post_farm(farm.client, id=farm.id)

    assert (response.status_code, response.json["id"]) == (201, farm.id)


def test_id_of_another_owners_farm_is_a_duplicate(farm, sign_in):
    response = post_farm(sign_in("other@example.com"), id=farm.id)

    assert get_error(response) == (409, "duplicateId")


def test_editor_renames_the_farm(farm, join_farm):
    join_farm(farm, "editor").client.patch(farm.url, json={"name": "South Place"})

    assert list_names(farm.client) == ["South Place"]


def test_deleted_farm_is_hidden_from_its_members(farm, join_farm):
    editor = join_farm(farm, "editor")

    farm.client.delete(farm.url)

    assert list_names(editor.client) == []
    assert get_error(editor.post_yard()) == (404, "notFound")
