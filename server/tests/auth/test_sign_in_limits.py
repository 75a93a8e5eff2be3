from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from binstead.auth.models import SignInCodeRecord
from tests.concurrency import run_concurrently
from tests.farm_client import get_error


@pytest.fixture
def fail_twenty_times(request_code, submit_wrong_code):
    def fail_twenty_times():
        for _ in range(5):
            request_code()
            for _ in range(4):
                submit_wrong_code()

    return fail_twenty_times


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(
    request_code, submit_wrong_code, verify_code, failure_count, expected_status
):
    request_code()
    for _ in range(failure_count):
        submit_wrong_code()

    response = verify_code()

    assert response.status_code == expected_status


def test_concurrent_guesses_get_five_attempts(request_code, submit_wrong_code, settings, session):
    settings.failures_per_email_limit = 6
    request_code()

    responses = run_concurrently([submit_wrong_code] * 12)

    assert {response.status_code for response in responses} == {400}
    assert session.get(SignInCodeRecord, "ann@example.com").attempt_count == 5


def test_twenty_failures_block_the_right_code(fail_twenty_times, verify_code):
    fail_twenty_times()

    response = verify_code()

    assert get_error(response) == (429, "rateLimited")


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 204)])
def test_twenty_failures_block_new_codes_for_a_day(
    fail_twenty_times, request_code, time_machine, hours, expected_status
):
    fail_twenty_times()
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=hours))

    response = request_code()

    assert response.status_code == expected_status


def test_concurrent_requests_get_five_codes(request_code, mailer):
    responses = run_concurrently([request_code] * 12)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}
    assert len(mailer.messages) == 5


def test_refusal_says_when_to_retry(request_code, settings, time_machine):
    settings.codes_per_email_limit = 1
    time_machine.move_to(datetime(2027, 9, 1, tzinfo=UTC), tick=False)
    request_code()
    time_machine.shift(timedelta(minutes=5))

    response = request_code()

    assert (response.json["retryAfterSeconds"], response.headers["Retry-After"]) == (600, "600")


def test_code_limit_resets_after_fifteen_minutes(request_code, settings, time_machine):
    settings.codes_per_email_limit = 1
    request_code()
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=15))

    statuses = [request_code().status_code, request_code().status_code]

    assert statuses == [204, 429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_address_limit_spans_emails(
    request_code, settings, first_address, second_address, expected_status
):
    settings.sign_in_requests_per_address_limit = 1
    request_code("ann@example.com", first_address)

    response = request_code("bob@example.com", second_address)

    assert response.status_code == expected_status
