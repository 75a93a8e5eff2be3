import pytest

from binstead.farms import routes
from binstead.farms.snapshot import RECENT_ENTRY_COUNT, load_snapshot
from tests.concurrency import run_concurrently
from tests.farm_client import create_farm, generate_id


@pytest.fixture
def etag(farm):
    response = farm.poll_snapshot(encoding="gzip")
    assert response.content_encoding == "gzip"
    return response.headers["ETag"]


def test_unchanged_farm_is_not_modified(farm, etag):
    response = farm.poll_snapshot(etag, encoding="gzip")

    assert (response.status_code, response.data, response.headers["ETag"]) == (304, b"", etag)


def test_etag_matches_after_a_proxy_appends_its_encoding(farm, etag):
    rewritten_etag = etag.removesuffix('"') + '-gzip"'

    assert farm.poll_snapshot(rewritten_etag).status_code == 304


def test_write_changes_the_etag(farm, etag):
    farm.create_yard()

    assert farm.poll_snapshot(etag).status_code == 200


def test_lapse_changes_the_etag(farm, etag, set_subscription):
    set_subscription(farm.client, is_active=False)

    assert farm.poll_snapshot(etag).status_code == 200


def test_etag_depends_on_the_role(farm, etag, join_farm):
    assert join_farm(farm, "viewer").poll_snapshot(etag).status_code == 200


def test_members_are_listed_in_joining_order(farm, join_farm):
    join_farm(farm, "viewer")

    members = farm.get_snapshot()["members"]

    assert [(member["email"], member["displayName"], member["role"]) for member in members] == [
        ("owner@example.com", "Sam", "owner"),
        ("viewer@example.com", None, "viewer"),
    ]


def test_snapshot_omits_the_resources_of_other_farms(farm, bin_id):
    farm.create_load(bin_id)

    snapshot = create_farm(farm.client).get_snapshot()

    assert not any(snapshot[name] for name in ("yards", "layoutElements", "bins", "recentEntries"))


def test_recent_entries_are_the_last_accepted_newest_first(farm, bin_id):
    entry_ids = [farm.create_load(bin_id, bushels=1) for _ in range(RECENT_ENTRY_COUNT)]
    entry_ids.append(farm.create_set_stock(bin_id, currentBu=0, occurredAt="2020-01-01T00:00:00Z"))

    entries = farm.get_snapshot()["recentEntries"]

    assert [entry["id"] for entry in entries] == list(reversed(entry_ids[1:]))


def test_snapshot_omits_a_write_that_commits_after_its_revision_is_read(farm, monkeypatch):
    def load_snapshot_after_write(summary):
        run_concurrently([farm.create_yard])
        return load_snapshot(summary)

    monkeypatch.setattr(routes, "load_snapshot", load_snapshot_after_write)

    assert farm.get_snapshot()["yards"] == []


def test_write_after_a_poll_can_roll_back(farm, bin_id, engine):
    revision = farm.get_snapshot()["revision"]
    # With an empty pool, the write reuses the poll's connection.
    engine.dispose()
    farm.client.get(f"/farms/{generate_id()}/snapshot", headers={"If-None-Match": "stale"})

    farm.post_load(bin_id, direction="out")

    assert farm.get_snapshot()["revision"] == revision


def test_unchanged_poll_takes_one_statement(farm, etag, record_statements):
    with record_statements() as statements:
        farm.poll_snapshot(etag)

    assert len(statements) == 1


@pytest.mark.parametrize("bin_count", [0, 5])
def test_snapshot_takes_seven_statements_at_any_size(farm, record_statements, bin_count):
    for _ in range(bin_count):
        farm.create_load(farm.create_bin())

    with record_statements() as statements:
        farm.get_snapshot()

    assert len(statements) == 7
