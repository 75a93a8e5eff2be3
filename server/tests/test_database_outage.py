import pytest
from sqlalchemy import make_url, text

from binstead.app import create_app
from tests.farm_client import get_error

APPLICATION_NAME = "outage_test"

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :application_name"
)


@pytest.fixture
def client_without_database(settings, mailer, receipt_verifier, tmp_path):
    settings.database_url = f"postgresql:///binstead?host={tmp_path}"
    return create_app(settings, mailer, receipt_verifier).test_client()


@pytest.fixture
def client_with_own_pool(register_app, settings, mailer, receipt_verifier):
    """A client whose connections can be terminated without affecting any other test."""
    url = make_url(settings.database_url).update_query_dict({"application_name": APPLICATION_NAME})
    settings.database_url = url.render_as_string(hide_password=False)
    return register_app(create_app(settings, mailer, receipt_verifier)).test_client()


def request_code(client):
    return client.post("/auth/request", json={"email": "ann@example.com"})


def test_unreachable_database_is_reported(client_without_database):
    response = request_code(client_without_database)

    assert get_error(response) == (503, "databaseUnavailable")


def test_health_needs_no_database(client_without_database):
    response = client_without_database.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_retry_succeeds_after_the_database_drops_every_connection(client_with_own_pool, session):
    request_code(client_with_own_pool)
    session.execute(TERMINATE_CONNECTIONS, {"application_name": APPLICATION_NAME})

    statuses = [request_code(client_with_own_pool).status_code for _ in range(2)]

    assert statuses == [503, 204]
