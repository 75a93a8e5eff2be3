import pytest
from sqlalchemy import NullPool, create_engine, text

from binstead.app import create_app
from tests.farm_client import get_error

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


@pytest.fixture
def client_without_database(settings, mailer, receipt_verifier, tmp_path):
    settings.database_url = f"postgresql:///binstead?host={tmp_path}"
    return create_app(settings, mailer, receipt_verifier).test_client()


def test_unreachable_database_is_reported(client_without_database):
    response = client_without_database.post("/auth/request", json={"email": "ann@example.com"})

    assert get_error(response) == (503, "databaseUnavailable")


def test_health_needs_no_database(client_without_database):
    response = client_without_database.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_retry_succeeds_after_the_database_drops_every_connection(sign_in, engine):
    ann = sign_in()
    with create_engine(engine.url, poolclass=NullPool).connect() as connection:
        connection.execute(TERMINATE_OTHER_CONNECTIONS)

    statuses = [ann.get("/me").status_code, ann.get("/me").status_code]

    assert statuses == [503, 200]
