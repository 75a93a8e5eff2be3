from datetime import timedelta

import pytest
from sqlalchemy import select, update

from binstead.auth.models import SessionTokenRecord
from tests.farm_client import get_error


@pytest.fixture
def age_tokens(session):
    def age_tokens(days):
        last_used_at = SessionTokenRecord.last_used_at - timedelta(days=days)
        session.execute(update(SessionTokenRecord).values(last_used_at=last_used_at))
        session.commit()

    return age_tokens


def test_token_identifies_its_user(sign_in):
    sign_in("bob@example.com")
    ann = sign_in("ann@example.com")

    response = ann.get("/me")

    assert response.json == ann.user


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a=b", "Basic YTpi"])
def test_invalid_authorization_is_refused(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")


def test_token_is_not_stored_as_issued(sign_in, session):
    token = sign_in().environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")

    stored_value = session.scalars(select(SessionTokenRecord.token_hash)).one()

    assert token.encode() not in stored_value


def test_sign_out_revokes_only_its_own_token(sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.post("/auth/sign-out")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_token_expires_after_ninety_days_without_use(sign_in, age_tokens):
    ann = sign_in()

    age_tokens(days=90)

    assert ann.get("/me").status_code == 401


def test_use_renews_a_token(sign_in, age_tokens):
    ann = sign_in()
    age_tokens(days=89)

    ann.get("/me")
    age_tokens(days=89)

    assert ann.get("/me").status_code == 200
