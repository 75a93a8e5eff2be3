"""Fixtures for tests that need a farm."""

from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import event

from binstead.auth.models import UserRecord
from binstead.members.models import MembershipRecord
from tests.farm_client import FarmClient, create_farm


@pytest.fixture
def set_subscription(session):
    def set_subscription(client, *, is_active):
        user = session.get_one(UserRecord, UUID(client.user["id"]))
        user.subscription_expires_at = datetime.now(UTC) + timedelta(days=30 if is_active else -1)
        session.commit()

    return set_subscription


@pytest.fixture
def farm(sign_in, set_subscription):
    """The FarmClient of Sam, a subscribed owner."""
    owner = sign_in()
    owner.patch("/me", json={"displayName": "Sam"})
    set_subscription(owner, is_active=True)
    return create_farm(owner)


@pytest.fixture
def yard_id(farm):
    return farm.create_yard()


@pytest.fixture
def bin_id(farm, yard_id):
    """An empty bin of 10,000 bu named "Bin 1"."""
    return farm.create_bin(yard_id)


@pytest.fixture
def other_bin_id(farm, yard_id, bin_id):
    """An empty bin of 10,000 bu named "Bin 2"."""
    return farm.create_bin(yard_id, name="Bin 2")


@pytest.fixture
def join_farm(session, sign_in):
    """Add an unsubscribed member to a farm, and return that member's FarmClient."""

    def join_farm(farm, role):
        member = sign_in(f"{role}@example.com")
        user_id = UUID(member.user["id"])
        session.add(MembershipRecord(farm_id=UUID(farm.id), user_id=user_id, role=role))
        session.commit()
        return FarmClient(member, farm.id)

    return join_farm


@pytest.fixture
def record_statements(engine):
    """A context manager whose value collects the SQL statements executed inside it."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(statement, **_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement, named=True)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record_statements
