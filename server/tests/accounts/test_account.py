import pytest
from sqlalchemy import select

from binstead.database import Base
from tests.concurrency import run_concurrently
from tests.farm_client import create_farm, generate_id, get_error
from tests.invitation_calls import create_invitation

DRIVER_NAME = "Annika Driver"


@pytest.fixture
def driver(farm, join_farm):
    editor = join_farm(farm, "editor")
    editor.client.patch("/me", json={"displayName": DRIVER_NAME})
    return editor


@pytest.fixture
def find_tables_with(session):
    """Return the names of the tables in which any of `values` occurs."""

    def find_tables_with(*values):
        return {
            name
            for name, table in Base.metadata.tables.items()
            for row in session.execute(select(table))
            if any(value in str(tuple(row)) for value in values)
        }

    return find_tables_with


def test_display_name_is_trimmed_and_saved(sign_in):
    client = sign_in()

    client.patch("/me", json={"displayName": " Ann "})

    assert client.get("/me").json["displayName"] == "Ann"


def test_rename_increments_the_revision_of_a_current_farm(farm, driver):
    revision = farm.get_snapshot()["revision"]

    driver.client.patch("/me", json={"displayName": "Ann"})

    assert farm.get_snapshot()["revision"] == revision + 1


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"displayName": "Ann"}), ("DELETE", None)])
def test_change_increments_the_revision_of_a_former_farm(farm, driver, bin_id, method, body):
    driver.create_load(bin_id)
    driver.client.delete(driver.member_url)
    revision = farm.get_snapshot()["revision"]

    driver.client.open("/me", method=method, json=body)

    assert farm.get_snapshot()["revision"] == revision + 1


def test_deletion_revokes_every_token(sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.delete("/me")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 401)


def test_deletion_removes_owned_farms_for_every_member(farm, driver):
    farm.client.delete("/me")

    assert driver.get_json("/farms") == []
    assert get_error(driver.poll_snapshot()) == (404, "notFound")


def test_deletion_erases_the_rows_of_owned_farms(farm, driver, bin_id, find_tables_with):
    driver.create_load(bin_id)
    create_invitation(farm)
    hidden_farm = create_farm(farm.client)
    farm.client.delete(hidden_farm.url)

    farm.client.delete("/me")

    assert find_tables_with(farm.id, hidden_farm.id) == set()


def test_deletion_keeps_loads_on_other_farms_without_an_author(farm, driver, bin_id):
    load_id = driver.create_load(bin_id, bushels=1200)

    driver.client.delete("/me")

    load = farm.get_load(load_id)
    assert (load["loggedBy"], load["loggedByName"], farm.get_bushels(bin_id)) == (None, None, 1200)


def test_deletion_leaves_no_personal_data(farm, driver, bin_id, find_tables_with):
    user = driver.client.user
    farm.void_load(driver.create_load(bin_id))
    farm.client.patch(
        driver.member_url, json={"role": "viewer"}, headers={"Idempotency-Key": generate_id()}
    )
    create_invitation(create_farm(farm.client), email=user["email"])
    driver.client.post("/subscription/verify", json={"platform": "ios", "receipt": "dev:1"})
    driver.client.post("/auth/request", json={"email": user["email"]})

    driver.client.delete("/me")

    assert find_tables_with(user["id"], user["email"], DRIVER_NAME) == set()


def test_deletion_leaves_no_email_on_a_former_farm(farm, driver, find_tables_with):
    farm.client.patch(
        driver.member_url, json={"role": "viewer"}, headers={"Idempotency-Key": generate_id()}
    )
    driver.client.delete(driver.member_url)

    driver.client.delete("/me")

    assert find_tables_with(driver.client.user["email"]) == set()


def test_retried_void_succeeds_after_the_author_is_deleted(farm, driver, bin_id):
    load_id, key = driver.create_load(bin_id), generate_id()
    first_body = farm.void_load(load_id, key).json
    driver.client.delete("/me")

    response = farm.void_load(load_id, key)

    assert response.json == first_body | {"loggedBy": None, "loggedByName": None}


def test_deletion_during_writes_keeps_every_accepted_load(farm, driver, bin_id):
    post_loads = [lambda: driver.post_load(bin_id, bushels=100)] * 6

    deletion, *responses = run_concurrently([lambda: driver.client.delete("/me"), *post_loads])

    statuses = [response.status_code for response in responses]
    assert deletion.status_code == 204
    assert set(statuses) <= {201, 401}
    assert farm.get_bushels(bin_id) == 100 * statuses.count(201)


def test_write_during_the_owners_deletion_is_saved_or_not_found(farm, driver, bin_id):
    post_loads = [lambda: driver.post_load(bin_id, bushels=100)] * 6

    deletion, *responses = run_concurrently([lambda: farm.client.delete("/me"), *post_loads])

    assert deletion.status_code == 204
    assert {response.status_code for response in responses} <= {201, 404}
