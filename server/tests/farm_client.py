"""Calls the routes of one farm with valid defaults, so a test states only what matters to it."""

from datetime import UTC, datetime
from uuid import uuid4

ELEMENT_DEFAULTS = {"kind": "roundBin", "x": 10, "y": 10, "rotation": 0, "width": 5, "height": 5}
BIN_DEFAULTS = {
    "name": "Bin 1",
    "shape": "roundFlat",
    "unit": "ft",
    "diameter": 30,
    "eaveHeight": 20,
    "ratedCapacityBu": 10_000,
}


def generate_id():
    return str(uuid4())


def get_error(response):
    return response.status_code, response.json.get("reason")


def get_invalid_field(response):
    assert get_error(response) == (422, "invalidField"), response.text
    return response.json["field"]


def get_accepted_json(response):
    assert response.status_code < 300, response.text
    return response.json


def pick_fields(body, names):
    return {name: body.get(name) for name in names}


def post_farm(client, **fields):
    return client.post("/farms", json={"id": generate_id(), "name": "North Place", **fields})


def create_farm(client, **fields):
    return FarmClient(client, get_accepted_json(post_farm(client, **fields))["id"])


class FarmClient:
    """A `create_` method asserts success and returns the id. Other writes return the response."""

    def __init__(self, client, farm_id):
        self.client = client
        self.id = farm_id
        self.url = f"/farms/{farm_id}"
        self.member_url = f"{self.url}/members/{client.user['id']}"

    def post_entity(self, url, key=None, **fields):
        headers = {"Idempotency-Key": key or generate_id()}
        return self.client.post(url, json={"id": generate_id(), **fields}, headers=headers)

    def post_entry(self, url, **fields):
        return self.post_entity(url, **{"occurredAt": datetime.now(UTC).isoformat(), **fields})

    def post_yard(self, **fields):
        return self.post_entity(f"{self.url}/yards", **{"name": "Home yard", **fields})

    def create_yard(self, **fields):
        return get_accepted_json(self.post_yard(**fields))["id"]

    def put_element(self, yard_id, element_id=None, **fields):
        body = {"yardId": yard_id, **ELEMENT_DEFAULTS, **fields}
        return self.client.put(f"/layout-elements/{element_id or generate_id()}", json=body)

    def create_element(self, yard_id, **fields):
        return get_accepted_json(self.put_element(yard_id, **fields))["id"]

    def post_bin(self, yard_id=None, element_id=None, **fields):
        yard_id = yard_id or self.create_yard()
        body = {"layoutElementId": element_id or self.create_element(yard_id), **BIN_DEFAULTS}
        return self.post_entity(f"/yards/{yard_id}/bins", **body | fields)

    def create_bin(self, yard_id=None, element_id=None, **fields):
        return get_accepted_json(self.post_bin(yard_id, element_id, **fields))["id"]

    def patch_bin(self, bin_id, **fields):
        return self.client.patch(f"/bins/{bin_id}", json=fields)

    def delete_bin(self, bin_id):
        return self.client.delete(f"/layout-elements/{self.get_bin_element(bin_id)['id']}")

    def post_grain_type(self, **fields):
        body = {"name": "Peas", "defaultTestWeight": 60, **fields}
        return self.post_entity(f"{self.url}/grain-types", **body)

    def post_load(self, bin_id, **fields):
        body = {"direction": "in", "grainType": "wheat", "bushels": 1000, **fields}
        return self.post_entry(f"/bins/{bin_id}/truckloads", **body)

    def create_load(self, bin_id, **fields):
        return get_accepted_json(self.post_load(bin_id, **fields))["id"]

    def void_load(self, load_id, key=None, reason="Logged twice"):
        url, headers = f"/truckloads/{load_id}/void", {"Idempotency-Key": key or generate_id()}
        return self.client.post(url, json={"voidReason": reason}, headers=headers)

    def correct_load(self, load_id, **fields):
        return self.post_entity(f"/truckloads/{load_id}/correct", **fields)

    def post_transfer(self, source_id, destination_id, **fields):
        body = {"destinationBinId": destination_id, "bushels": 400, **fields}
        return self.post_entry(f"/bins/{source_id}/transfers", **body)

    def post_adjustment(self, bin_id, **fields):
        return self.post_entry(f"/bins/{bin_id}/adjustments", **fields)

    def create_set_stock(self, bin_id, **fields):
        body = {"expectedCurrentBu": self.get_bushels(bin_id), "grainType": "wheat", **fields}
        return get_accepted_json(self.post_adjustment(bin_id, kind="setStock", **body))["id"]

    def get_json(self, url, **query):
        return get_accepted_json(self.client.get(url, query_string=query))

    def get_snapshot(self):
        return self.get_json(f"{self.url}/snapshot")

    def poll_snapshot(self, etag="", encoding="identity"):
        headers = {"If-None-Match": etag, "Accept-Encoding": encoding}
        return self.client.get(f"{self.url}/snapshot", headers=headers)

    def get_bin(self, bin_id):
        return next(item for item in self.get_snapshot()["bins"] if item["id"] == bin_id)

    def get_bushels(self, bin_id):
        return self.get_bin(bin_id)["currentBu"]

    def get_bin_element(self, bin_id):
        elements = self.get_snapshot()["layoutElements"]
        return next(element for element in elements if element["binId"] == bin_id)

    def get_load(self, load_id):
        return self.get_json(f"/truckloads/{load_id}")

    def get_log(self, **query):
        return self.get_json(f"{self.url}/truckloads", **query)

    def get_history(self, bin_id, **query):
        return self.get_json(f"/bins/{bin_id}/history", **query)
