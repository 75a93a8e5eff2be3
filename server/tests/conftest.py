"""Fixtures for all server tests. Each process has one application and one migrated database."""

import os
from contextlib import ExitStack

import pytest
from sqlalchemy import make_url
from sqlalchemy.orm import Session

from binstead.app import create_app
from binstead.database import Base, db
from binstead.settings import Settings
from dev.database import prepare_database
from dev.receipt_verifier import DevReceiptVerifier
from tests.mail_fakes import FakeMailer

pytest_plugins = ["tests.farm_fixtures"]


def get_test_database_url():
    """Return TEST_DATABASE_URL, with the id of the pytest-xdist worker appended to its database."""
    url = make_url(os.environ.get("TEST_DATABASE_URL") or "postgresql:///binstead_test")
    if worker_id := os.environ.get("PYTEST_XDIST_WORKER"):
        url = url.set(database=f"{url.database}_{worker_id}")
    return url.render_as_string(hide_password=False)


TEST_SETTINGS = Settings(
    database_url=get_test_database_url(),
    secret_key="secret-key-that-only-the-tests-use",
    public_url="https://binstead.example.com",
)


def pytest_sessionstart():
    try:
        prepare_database(TEST_SETTINGS.database_url, reset=True)
    except SystemExit as error:
        raise pytest.UsageError(f"{error} TEST_DATABASE_URL selects the server.") from None


@pytest.fixture(scope="session")
def shared_app():
    app = create_app(TEST_SETTINGS, FakeMailer(), DevReceiptVerifier())
    app.testing = True
    return app


@pytest.fixture(scope="session")
def engine(shared_app):
    with shared_app.app_context():
        engine = db.engine
    yield engine
    engine.dispose()


@pytest.fixture
def settings():
    """This test's settings. Assign to a field to change it."""
    return TEST_SETTINGS.model_copy()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def receipt_verifier():
    """Override this fixture to give the application another verifier."""
    return DevReceiptVerifier()


@pytest.fixture
def app(shared_app, engine, settings, mailer, receipt_verifier):
    """The application, with empty tables and this test's dependencies."""
    # On tables this small, DELETE is many times faster than TRUNCATE.
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    with engine.begin() as connection:
        connection.exec_driver_sql(";".join(statements))
    shared_app.extensions.update(
        settings=settings, mailer=mailer, receipt_verifier=receipt_verifier
    )
    return shared_app


@pytest.fixture
def register_app(app):
    """Return a test's own application, and close its database connections after the test."""

    def register_app(other_app):
        with other_app.app_context():
            stack.callback(db.engine.dispose)
        return other_app

    with ExitStack() as stack:
        yield register_app


@pytest.fixture
def session(app, engine):
    """A database session that is separate from the sessions of requests."""
    with Session(engine) as session:
        yield session


@pytest.fixture
def client(app):
    """A signed-out client."""
    return app.test_client()


@pytest.fixture
def sign_in(app, mailer):
    """Sign in through the real routes, and return a client whose `user` is the User JSON."""

    def sign_in(email="owner@example.com"):
        client = app.test_client()
        client.post("/auth/request", json={"email": email})
        credentials = {"email": email, "code": mailer.get_last_code()}
        body = client.post("/auth/verify", json=credentials).json
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {body['token']}"
        client.user = body["user"]
        return client

    return sign_in
