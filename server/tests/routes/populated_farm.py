from tests.farm_client import generate_id, get_accepted_json
from tests.invitation_calls import create_invitation


def populate_farm(farm, sign_in):
    """Add one resource of each kind to `farm`, and return their ids. `yard` holds no grain."""
    member = sign_in(f"{generate_id()}@example.com")
    member.post(f"/invitations/{create_invitation(farm, email=member.user['email'])}/accept")
    yard_id, bin_id = farm.create_yard(), farm.create_bin()
    return {
        "new": generate_id(),
        "farm": farm.id,
        "yard": yard_id,
        "element": farm.create_element(yard_id),
        "bin": bin_id,
        "empty_bin": farm.create_bin(yard_id),
        "load": farm.create_load(bin_id, moisturePct=20),
        "grain": get_accepted_json(farm.post_grain_type())["id"],
        "member": member.user["id"],
        "invitation": create_invitation(farm),
    }
