import pytest

from tests.concurrency import run_concurrently
from tests.farm_client import get_error
from tests.invitation_calls import create_invitation

for_each_invitee_route = pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/accept"), ("POST", "/decline")]
)


def list_roles(client):
    return [farm["permissions"]["role"] for farm in client.get("/farms").json]


@pytest.mark.parametrize("role", ["editor", "viewer"])
def test_accepting_grants_the_invited_role(farm, invitee, role):
    invitation_id = create_invitation(farm, role=role)

    response = invitee.post(f"/invitations/{invitation_id}/accept")

    assert (response.json["status"], list_roles(invitee)) == ("accepted", [role])


def test_declining_grants_nothing(invitee, invitation_url):
    response = invitee.post(f"{invitation_url}/decline")

    assert (response.json["status"], list_roles(invitee)) == ("declined", [])


def test_repeated_acceptance_increments_the_revision_once(farm, invitee, invitation_url):
    revision = farm.get_snapshot()["revision"]

    responses = run_concurrently([lambda: invitee.post(f"{invitation_url}/accept")] * 3)

    assert {response.status_code for response in responses} == {200}
    assert farm.get_snapshot()["revision"] == revision + 1


def test_either_acceptance_or_concurrent_revocation_wins(farm, invitee, invitation_url):
    acceptance, revocation = run_concurrently(
        [
            lambda: invitee.post(f"{invitation_url}/accept"),
            lambda: farm.client.delete(invitation_url),
        ]
    )

    outcome = (acceptance.status_code, revocation.status_code, list_roles(invitee))
    assert outcome in [(200, 409, ["editor"]), (409, 204, [])]


def test_accepted_invitation_stays_readable(invitee, invitation_url, close_invitation):
    close_invitation("accepted")

    response = invitee.get(invitation_url)

    assert response.json["status"] == "accepted"


@pytest.mark.parametrize(("status", "action"), [("accepted", "decline"), ("declined", "accept")])
def test_answer_cannot_be_reversed(invitee, invitation_url, close_invitation, status, action):
    close_invitation(status)

    response = invitee.post(f"{invitation_url}/{action}")

    assert get_error(response) == (409, "invitationAnswered")


def test_removed_member_cannot_reuse_the_invitation(farm, invitee, invitation_url):
    invitee.post(f"{invitation_url}/accept")
    farm.client.delete(f"{farm.url}/members/{invitee.user['id']}")

    response = invitee.post(f"{invitation_url}/accept")

    assert (get_error(response), list_roles(invitee)) == ((409, "invitationAnswered"), [])


@for_each_invitee_route
@pytest.mark.parametrize(
    ("status", "reason"), [("expired", "invitationExpired"), ("revoked", "invitationRevoked")]
)
def test_closed_invitation_has_its_own_reason(
    invitee, invitation_url, close_invitation, method, suffix, status, reason
):
    close_invitation(status)

    response = invitee.open(invitation_url + suffix, method=method)

    assert get_error(response) == (409, reason)


@for_each_invitee_route
def test_another_account_is_refused(sign_in, invitation_url, method, suffix):
    response = sign_in("bob@example.com").open(invitation_url + suffix, method=method)

    assert get_error(response) == (403, "invitationWrongAccount")


@for_each_invitee_route
def test_invitation_to_a_deleted_farm_is_not_found(farm, invitee, invitation_url, method, suffix):
    farm.client.delete(farm.url)

    response = invitee.open(invitation_url + suffix, method=method)

    assert get_error(response) == (404, "notFound")
