"""The text of an invitation, for its email and its web page."""

from binstead.dependencies import get_settings
from binstead.invitations.models import LIFETIME
from binstead.invitations.schemas import Invitation
from binstead.mail.mailer import MailMessage
from binstead.members.models import CollaboratorRole

ROLE_DESCRIPTIONS: dict[CollaboratorRole, str] = {
    "editor": "As an editor, you can change the yard layout, update bins and log loads.",
    "viewer": "As a viewer, you can see the yards and what's in each bin.",
}


def describe_invitation(invitation: Invitation) -> str:
    inviter_name = invitation.invited_by_name or "The owner"
    description = (
        f"{inviter_name} invited you to join {invitation.farm_name} on Binstead. "
        f"{ROLE_DESCRIPTIONS[invitation.role]}"
    )
    # On one line, a name cannot pass for a separate paragraph of the email.
    return " ".join(description.split())


def build_invitation_email(invitation: Invitation) -> MailMessage:
    public_url = str(get_settings().public_url).rstrip("/")
    return MailMessage(
        recipient=invitation.email,
        subject="You're invited to a farm on Binstead",
        body=(
            f"{describe_invitation(invitation)}\n\n"
            f"Open this link on your phone, and sign in as {invitation.email}:\n"
            f"{public_url}/join/{invitation.id}\n\n"
            f"The invitation expires in {LIFETIME.days} days.\n"
            "If you weren't expecting it, you can ignore this email.\n"
        ),
    )
