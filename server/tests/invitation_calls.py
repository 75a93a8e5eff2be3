from tests.farm_client import get_accepted_json


def post_invitation(farm, **fields):
    body = {"farmId": farm.id, "email": "ann@example.com", "role": "editor", **fields}
    return farm.client.post("/invitations", json=body)


def create_invitation(farm, **fields):
    return get_accepted_json(post_invitation(farm, **fields))["id"]
