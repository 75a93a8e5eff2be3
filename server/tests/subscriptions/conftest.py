import pytest

from tests.subscriptions.api_calls import send_receipt
from tests.subscriptions.fake_verifier import NOW, FakeVerifier


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def receipt_verifier():
    verifier = FakeVerifier()
    verifier.set_purchase()
    return verifier


@pytest.fixture
def buyer(sign_in):
    return sign_in("buyer@example.com")


@pytest.fixture
def other_user(sign_in):
    return sign_in("other@example.com")


@pytest.fixture
def subscriber(buyer):
    send_receipt(buyer)
    return buyer


@pytest.fixture
def run_refresh(app, time_machine):
    """Move the clock to `at` and run the scheduled command."""

    def run_refresh(at):
        time_machine.move_to(at, tick=False)
        return app.test_cli_runner().invoke(args="refresh-subscriptions", catch_exceptions=False)

    return run_refresh
