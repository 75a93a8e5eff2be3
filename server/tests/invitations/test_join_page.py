import pytest

UNKNOWN_ID = "0b6f5c1e-6a55-4d0c-9d55-1f0c7a3e2b11"


def test_page_opens_the_invitation_in_the_app(client, invitation_id):
    page = client.get(f"/join/{invitation_id}").text

    assert "Sam invited you to join North Place" in page
    assert f'href="binstead://invitations/{invitation_id}"' in page


def test_page_shows_no_email_address(client, invitation_id):
    page = client.get(f"/join/{invitation_id}").text

    assert "@example.com" not in page


def test_html_in_names_stays_text(client, farm, invitation_id):
    farm.client.patch(farm.url, json={"name": "<script>alert(1)</script>\nHill"})
    farm.client.patch("/me", json={"displayName": "<img src=x>"})

    page = client.get(f"/join/{invitation_id}").text

    assert "&lt;img src=x&gt; invited you to join &lt;script&gt;" in page
    assert "<script>" not in page


@pytest.mark.parametrize(
    ("status", "heading"),
    [
        ("accepted", "You've accepted this invitation"),
        ("declined", "You've declined this invitation"),
        ("revoked", "This invitation was withdrawn"),
        ("expired", "This invitation has expired"),
    ],
)
def test_closed_invitation_shows_only_its_status(
    client, invitation_id, close_invitation, status, heading
):
    close_invitation(status)

    page = client.get(f"/join/{invitation_id}").text

    assert heading in page
    assert "North Place" not in page


@pytest.mark.parametrize("link_id", [UNKNOWN_ID, UNKNOWN_ID[:20]], ids=["unknown", "truncated"])
def test_broken_link_gets_a_page(client, link_id):
    response = client.get(f"/join/{link_id}")

    assert response.status_code == 404
    assert "We can't find this invitation" in response.text
