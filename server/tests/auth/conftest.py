import pytest


@pytest.fixture
def request_code(app):
    def request_code(email="ann@example.com", address="192.0.2.1"):
        return app.test_client().post(
            "/auth/request", json={"email": email}, environ_base={"REMOTE_ADDR": address}
        )

    return request_code


@pytest.fixture
def verify_code(app, mailer):
    """Submit `code`, by default the one that was emailed last."""

    def verify_code(code=None, email="ann@example.com"):
        body = {"email": email, "code": code or mailer.get_last_code()}
        return app.test_client().post("/auth/verify", json=body)

    return verify_code


@pytest.fixture
def submit_wrong_code(verify_code, mailer):
    def submit_wrong_code():
        return verify_code(f"{(int(mailer.get_last_code()) + 1) % 1_000_000:06}")

    return submit_wrong_code
