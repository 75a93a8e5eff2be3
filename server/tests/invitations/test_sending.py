import pytest

from binstead.auth.rate_limits import RateLimit
from tests.concurrency import run_concurrently
from tests.farm_client import create_farm, get_error, get_invalid_field, pick_fields
from tests.invitation_calls import create_invitation, post_invitation


def test_invitation_describes_the_farm_and_the_role(farm):
    expected = {
        "farmName": "North Place",
        "invitedByName": "Sam",
        "email": "ann@example.com",
        "role": "viewer",
        "status": "pending",
    }

    response = post_invitation(farm, email=" Ann@Example.com ", role="viewer")

    assert pick_fields(response.json, expected) == expected


def test_email_links_to_the_join_page(farm, mailer):
    invitation_id = create_invitation(farm)

    message = mailer.messages[-1]
    assert message.recipient == "ann@example.com"
    assert f"https://binstead.example.com/join/{invitation_id}" in message.body.splitlines()


def test_farm_name_stays_on_one_line_of_the_email_body(farm, mailer):
    farm.client.patch(farm.url, json={"name": "<b>Hill</b>\r\nBcc: eve@example.com"})

    create_invitation(farm)

    message = mailer.messages[-1]
    assert "<b>Hill</b> Bcc: eve@example.com" in message.body.splitlines()[0]
    assert "Hill" not in message.subject


def test_pending_invitation_is_listed_for_its_farm_and_its_invitee(farm, invitee):
    create_invitation(create_farm(farm.client), email="bob@example.com")

    invitation = post_invitation(farm).json

    assert farm.get_json(f"{farm.url}/invitations") == [invitation]
    assert invitee.get("/invitations").json == [invitation]


@pytest.mark.parametrize("status", ["accepted", "declined", "revoked", "expired"])
def test_closed_invitation_is_not_listed(farm, invitee, close_invitation, status):
    close_invitation(status)

    assert farm.get_json(f"{farm.url}/invitations") == []
    assert invitee.get("/invitations").json == []


def test_owner_cannot_invite_their_own_email(farm):
    response = post_invitation(farm, email="OWNER@example.com")

    assert get_error(response) == (409, "selfInvitation")


def test_member_cannot_be_invited(farm, close_invitation):
    close_invitation("accepted")

    response = post_invitation(farm)

    assert get_error(response) == (409, "alreadyMember")
    assert farm.get_json(f"{farm.url}/invitations") == []


def test_invitation_cannot_grant_ownership(farm):
    response = post_invitation(farm, role="owner")

    assert get_invalid_field(response) == "role"


def test_concurrent_requests_create_one_invitation(farm):
    responses = run_concurrently([lambda: post_invitation(farm)] * 3)

    assert sorted(map(get_error, responses)) == [(201, None)] + [(409, "alreadyInvited")] * 2


@pytest.mark.parametrize("status", ["declined", "revoked", "expired"])
def test_email_can_be_invited_again(farm, close_invitation, status):
    close_invitation(status)

    response = post_invitation(farm)

    assert response.status_code == 201


def test_user_sends_twenty_invitations_a_day_across_farms(farm):
    for index in range(20):
        create_invitation(farm, email=f"driver{index}@example.com")

    response = post_invitation(create_farm(farm.client))

    assert get_error(response) == (429, "rateLimited")


def test_invitation_can_be_retried_after_a_mail_outage(farm, mailer):
    mailer.is_available = False
    failed_response = post_invitation(farm)
    mailer.is_available = True

    response = post_invitation(farm)

    assert (get_error(failed_response), response.status_code) == ((503, "mailUnavailable"), 201)


def test_accepted_invitation_cannot_be_revoked(farm, invitation_url, close_invitation):
    close_invitation("accepted")

    response = farm.client.delete(invitation_url)

    assert get_error(response) == (409, "invitationAnswered")


def test_owner_deleted_after_authorization_is_signed_out(farm, monkeypatch):
    def delete_owner(rate_limit):
        run_concurrently([lambda: farm.client.delete("/me")])

    monkeypatch.setattr(RateLimit, "record_hit", delete_owner)

    assert get_error(post_invitation(farm)) == (401, "unauthenticated")
