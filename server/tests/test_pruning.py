from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from binstead.auth.models import RateLimitCounterRecord, SessionTokenRecord, SignInCodeRecord
from binstead.invitations.models import InvitationRecord
from tests.invitation_calls import create_invitation

RECORD_TYPES = [SignInCodeRecord, SessionTokenRecord, RateLimitCounterRecord, InvitationRecord]


def count_rows(session):
    return [session.scalar(select(func.count()).select_from(table)) for table in RECORD_TYPES]


@pytest.fixture(autouse=True)
def rows_of_every_type(farm):
    create_invitation(farm)
    farm.client.post("/auth/request", json={"email": "ann@example.com"})


def test_live_rows_are_kept(app, session):
    row_counts = count_rows(session)

    result = app.test_cli_runner().invoke(args="prune")

    assert (result.exit_code, count_rows(session)) == (0, row_counts)


def test_expired_rows_are_deleted(app, session, time_machine):
    session.execute(update(SessionTokenRecord).values(last_used_at=func.now() - timedelta(days=90)))
    session.commit()
    time_machine.move_to(datetime.now(UTC) + timedelta(days=37))

    app.test_cli_runner().invoke(args="prune")

    assert count_rows(session) == [0, 0, 0, 0]
