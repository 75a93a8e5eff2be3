import logging
from io import StringIO
from uuid import UUID

import pytest
from sqlalchemy import text

from binstead.app import create_app
from binstead.database import db
from binstead.logs import LOG_FORMAT, LogFormatter, register_request_logging

RECEIPT = "secret-purchase-token"


def fail_in_sql():
    db.session.execute(text("SELECT CAST(:receipt AS integer)"), {"receipt": RECEIPT})


@pytest.fixture
def client(register_app, settings, mailer, receipt_verifier, caplog):
    caplog.set_level(logging.INFO, logger="binstead")
    logged_app = create_app(settings, mailer, receipt_verifier)
    logged_app.add_url_rule("/fail", view_func=fail_in_sql)
    register_request_logging(logged_app)
    return register_app(logged_app).test_client()


@pytest.fixture
def log():
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(LogFormatter(LOG_FORMAT))
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def test_log_line_has_the_request_id_of_the_response(client, log):
    request_id = client.get("/health").headers["X-Request-Id"]

    assert f"[{request_id}] binstead.logs: GET /health 200" in log.getvalue()


def test_path_cannot_add_a_log_line(client, log):
    client.get("/first%0Asecond")

    assert len(log.getvalue().splitlines()) == 1


def test_sign_in_logs_no_code_token_or_email(client, log, mailer, monkeypatch):
    # A random request id can contain the code's six digits.
    monkeypatch.setattr("binstead.logs.uuid4", lambda: UUID("a" * 32))
    client.post("/auth/request", json={"email": "ann@example.com"})
    credentials = {"email": "ann@example.com", "code": mailer.get_last_code()}
    token = client.post("/auth/verify", json=credentials).json["token"]

    client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert "GET /me 200" in log.getvalue()
    assert [value for value in (*credentials.values(), token) if value in log.getvalue()] == []


def test_traceback_has_types_and_frames_but_no_sql_parameter(client, log):
    client.get("/fail")

    assert "in fail_in_sql" in log.getvalue()
    assert "Caused by psycopg.errors.InvalidTextRepresentation" in log.getvalue()
    assert RECEIPT not in log.getvalue()
