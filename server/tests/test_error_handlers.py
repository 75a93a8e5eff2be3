import pytest

from binstead.app import MAX_REQUEST_BYTES
from tests.farm_client import get_error, get_invalid_field


@pytest.mark.parametrize(
    "body",
    ['{"email": ', "[]", '"text"', b"\xff\xfe\xfd", "[" * 100_000],
    ids=["truncated", "array", "string", "not-utf-8", "deeply-nested"],
)
def test_body_that_is_not_a_json_object_is_malformed(client, body):
    response = client.post("/auth/request", data=body, content_type="application/json")

    assert get_error(response) == (400, "malformedRequest")


def test_oversized_body_is_refused(client):
    response = client.post("/auth/request", json={"email": "a" * MAX_REQUEST_BYTES})

    assert get_error(response) == (413, "requestTooLarge")


def test_unknown_path_is_not_found(client):
    response = client.get("/silos")

    assert get_error(response) == (404, "notFound")


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.delete("/health")

    assert get_error(response) == (405, "methodNotAllowed")
    assert "GET" in response.allow


@pytest.mark.parametrize(
    "display_name",
    ["  ", "a" * 61, "Ann\0", "Ann\ud83c", 7, None],
    ids=["blank", "too-long", "nul", "lone-surrogate", "number", "null"],
)
def test_invalid_text_names_its_field(sign_in, display_name):
    response = sign_in().patch("/me", json={"displayName": display_name})

    assert get_invalid_field(response) == "displayName"


@pytest.mark.parametrize("key", ["emial", "\ud83c"], ids=["misspelled", "lone-surrogate"])
def test_unknown_field_is_refused(client, key):
    response = client.post("/auth/request", json={"email": "ann@example.com", key: 1})

    assert get_error(response) == (422, "invalidField")


def test_error_omits_the_details_that_do_not_apply(client):
    response = client.get("/me")

    assert response.json.keys() == {"reason", "message"}


def test_unhandled_exception_does_not_reach_the_client(app, client, mailer, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    mailer.messages = None

    response = client.post("/auth/request", json={"email": "ann@example.com"})

    assert get_error(response) == (500, "internalError")
    assert "NoneType" not in response.text
