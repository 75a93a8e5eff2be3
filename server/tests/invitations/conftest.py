from datetime import UTC, datetime, timedelta

import pytest

from tests.invitation_calls import create_invitation


@pytest.fixture
def invitee(sign_in):
    return sign_in("ann@example.com")


@pytest.fixture
def invitation_id(farm):
    """A pending invitation for `invitee` to be an editor of `farm`."""
    return create_invitation(farm)


@pytest.fixture
def invitation_url(invitation_id):
    return f"/invitations/{invitation_id}"


@pytest.fixture
def close_invitation(farm, invitee, invitation_url, time_machine):
    """Bring the pending invitation to another status, as users would."""
    actions = {
        "accepted": lambda: invitee.post(f"{invitation_url}/accept"),
        "declined": lambda: invitee.post(f"{invitation_url}/decline"),
        "revoked": lambda: farm.client.delete(invitation_url),
        "expired": lambda: time_machine.move_to(datetime.now(UTC) + timedelta(days=7)),
    }
    return lambda status: actions[status]()
