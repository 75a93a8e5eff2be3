from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr

from tests.concurrency import run_concurrently
from tests.farm_client import get_error, get_invalid_field


def test_first_sign_in_creates_an_account_without_a_name(request_code, verify_code):
    request_code()

    user = verify_code().json["user"]

    assert (user["email"], user["displayName"]) == ("ann@example.com", None)
    assert (user["subscriptionActive"], user["subscriptionExpiresAt"]) == (False, None)


def test_email_case_and_outer_spaces_do_not_make_another_account(sign_in):
    first_user = sign_in("ann@example.com").user

    second_user = sign_in("  Ann@Example.COM ").user

    assert second_user == first_user


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ann",
        "ann@example",
        "ann@example.com\nBcc: b@example.com",
        "=?utf-8?q?bob?=@example.com",
    ],
)
def test_invalid_email_is_refused(request_code, email):
    response = request_code(email)

    assert get_invalid_field(response) == "email"


def test_known_and_unknown_emails_get_the_same_response(sign_in, request_code):
    sign_in("known@example.com")

    responses = [request_code("known@example.com"), request_code("unknown@example.com")]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_wrong_code_is_refused(request_code, submit_wrong_code):
    request_code()

    response = submit_wrong_code()

    assert get_error(response) == (400, "codeExpired")


def test_code_works_only_for_its_email(request_code, verify_code):
    request_code("ann@example.com")

    response = verify_code(email="bob@example.com")

    assert response.json["reason"] == "codeExpired"


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(request_code, verify_code, time_machine, minutes, expected_status):
    request_code()
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=minutes))

    response = verify_code()

    assert response.status_code == expected_status


def test_code_works_once_under_concurrent_requests(request_code, verify_code):
    request_code()

    responses = run_concurrently([verify_code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_new_code_replaces_the_previous_one(request_code, verify_code, monkeypatch):
    numbers = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    request_code()

    request_code()

    assert (verify_code("000001").status_code, verify_code("000002").status_code) == (400, 200)


def test_stored_code_is_useless_without_the_secret_key(request_code, verify_code, settings):
    request_code()
    settings.secret_key = SecretStr("another-key")

    response = verify_code()

    assert response.status_code == 400


def test_mail_outage_is_reported(request_code, mailer):
    mailer.is_available = False

    response = request_code()

    assert get_error(response) == (503, "mailUnavailable")


def test_failed_resend_keeps_the_delivered_code(request_code, verify_code, mailer):
    request_code()
    mailer.is_available = False

    request_code()

    assert verify_code().status_code == 200


def test_retry_after_a_mail_outage_signs_in(request_code, verify_code, mailer):
    mailer.is_available = False
    request_code()
    mailer.is_available = True

    request_code()

    assert verify_code().status_code == 200
