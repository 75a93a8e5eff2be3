from io import BytesIO, TextIOWrapper

import pytest

from dev.app import create_dev_app


@pytest.fixture
def dev_client(register_app, settings):
    dev_app = create_dev_app(settings.database_url, "http://localhost:8000")
    return register_app(dev_app).test_client()


def test_newest_message_in_the_mailbox_has_the_live_code(dev_client):
    for _ in range(6):
        dev_client.post("/auth/request", json={"email": "ann@example.com"})

    messages = dev_client.get("/dev/mailbox?email=Ann@example.com").json

    credentials = {"email": "ann@example.com", "code": messages[0]["subject"][:6]}
    assert len(messages) == 6
    assert dev_client.post("/auth/verify", json=credentials).status_code == 200


def test_browser_can_read_the_sync_headers(dev_client):
    response = dev_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert {"ETag", "Farm-Revision"} <= set(response.access_control_expose_headers)


def test_message_is_sent_when_stdout_cannot_encode_it(dev_client, monkeypatch):
    monkeypatch.setattr("sys.stdout", TextIOWrapper(BytesIO(), encoding="cp1252"))

    response = dev_client.post("/auth/request", json={"email": "michał@example.com"})

    assert response.status_code == 204
