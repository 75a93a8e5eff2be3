from functools import partial

import pytest

from binstead.farms.resources import LIMITS
from tests.concurrency import run_concurrently
from tests.farm_client import generate_id, get_error, pick_fields


def get_revision(response):
    return int(response.headers["Farm-Revision"])


def test_write_answers_with_the_next_revision(farm):
    revision_before = farm.get_snapshot()["revision"]

    response = farm.post_yard()

    assert get_revision(response) == farm.get_snapshot()["revision"] == revision_before + 1


def test_retry_returns_the_stored_response_and_revision(farm, bin_id):
    post_load = partial(farm.post_load, bin_id, id=generate_id(), key=generate_id())
    first = post_load()
    farm.create_load(bin_id, bushels=9000)

    retry = post_load()

    assert (retry.status_code, retry.json) == (201, first.json)
    assert get_revision(retry) == get_revision(first)


def test_retry_does_not_increment_the_revision(farm):
    key = generate_id()
    first = farm.post_yard(key=key)

    farm.post_yard(key=key)

    assert farm.get_snapshot()["revision"] == get_revision(first)


def test_retried_deletion_succeeds_again(farm):
    headers = {"Idempotency-Key": generate_id()}
    farm.client.delete(farm.url, headers=headers)

    assert farm.client.delete(farm.url, headers=headers).status_code == 204


def test_retry_succeeds_after_the_member_is_removed(farm, bin_id, join_farm):
    editor = join_farm(farm, "editor")
    post_load = partial(editor.post_load, bin_id, key=generate_id())
    post_load()
    farm.client.delete(editor.member_url)

    assert post_load().status_code == 201


def test_key_of_a_rejected_write_can_be_retried(farm, bin_id):
    post_load_out = partial(farm.post_load, bin_id, direction="out", key=generate_id())
    post_load_out()
    farm.create_load(bin_id)

    assert post_load_out().status_code == 201


def test_key_is_not_shared_between_users(farm, bin_id, join_farm):
    key = generate_id()
    farm.create_load(bin_id, key=key)

    response = join_farm(farm, "viewer").post_load(bin_id, key=key)

    assert get_error(response) == (403, "roleForbidden")


def test_key_reused_on_another_route_does_not_skip_that_write(farm, bin_id):
    key = generate_id()
    load_id = farm.create_load(bin_id, key=key)

    farm.void_load(load_id, key=key)

    assert farm.get_bushels(bin_id) == 0


def test_key_must_be_a_uuid(farm):
    assert get_error(farm.post_yard(key="first")) == (400, "malformedRequest")


@pytest.mark.parametrize("method_name", ["post_yard", "post_bin", "post_grain_type"])
def test_existing_id_with_a_new_key_is_a_duplicate(farm, method_name):
    post_resource = partial(getattr(farm, method_name), id=generate_id())
    post_resource()

    assert get_error(post_resource()) == (409, "duplicateId")


def test_concurrent_writers_that_send_every_load_twice_leave_the_exact_total(farm, bin_id):
    def send_loads(load_ids):
        for load_id in load_ids:
            farm.create_load(bin_id, id=load_id, key=load_id, bushels=100.1)

    writers = [partial(send_loads, [generate_id() for _ in range(10)]) for _ in range(4)]

    run_concurrently(writers * 2)

    assert farm.get_bushels(bin_id) == 4004
    assert len(farm.get_history(bin_id)["items"]) == 40


@pytest.mark.parametrize("limit_name", LIMITS)
def test_resource_past_its_limit_is_refused(farm, yard_id, bin_id, monkeypatch, limit_name):
    monkeypatch.setitem(LIMITS, limit_name, 1)
    post_resource = {
        "yards": farm.post_yard,
        "bins": farm.post_bin,
        "layoutElements": partial(farm.put_element, yard_id),
        "grainTypes": farm.post_grain_type,
    }[limit_name]

    response = post_resource()

    expected = {"reason": "limitExceeded", "limitName": limit_name, "limit": 1}
    assert pick_fields(response.json, expected) == expected


def test_deleted_resource_does_not_count_toward_its_limit(farm, yard_id, monkeypatch):
    monkeypatch.setitem(LIMITS, "yards", 1)
    farm.client.delete(f"/yards/{yard_id}")

    assert farm.post_yard().status_code == 201
