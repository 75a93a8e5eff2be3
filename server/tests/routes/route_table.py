"""A valid request for each route, and who can send it. `{name}` is an id from `populate_farm`."""

from typing import NamedTuple
from urllib.parse import parse_qsl, urlsplit

from tests.farm_client import BIN_DEFAULTS, ELEMENT_DEFAULTS

MEMBERS = ("owner", "editor", "viewer")
EDITORS = ("owner", "editor")
OWNER = ("owner",)

# The error on the owner's oldest farm and on an extra one, after the subscription lapses.
NEVER_BLOCKED = {"oldest": None, "extra": None}
FREE_WRITE = {"oldest": None, "extra": "farmReadOnly"}
PAID_READ = {"oldest": "subscriptionRequired", "extra": "subscriptionRequired"}
PAID_WRITE = {"oldest": "subscriptionRequired", "extra": "farmReadOnly"}

NAME = {"name": "East"}
YARD = {"id": "{new}", **NAME}
GRAIN_TYPE = {"id": "{new}", "name": "Flax", "defaultTestWeight": 56}
ELEMENT = {"yardId": "{yard}", **ELEMENT_DEFAULTS}
BIN = {"id": "{new}", "layoutElementId": "{element}", **BIN_DEFAULTS}
ENTRY = {"id": "{new}", "occurredAt": "2024-09-01T18:00:00Z"}
LOAD = {**ENTRY, "direction": "in", "grainType": "wheat", "bushels": 100}
CORRECTION = {**ENTRY, "bushels": 900}
ADJUSTMENT = {**ENTRY, "kind": "setMoisture", "moisturePct": 13}
TRANSFER = {**ENTRY, "destinationBinId": "{empty_bin}", "bushels": 100}
INVITATION = {"farmId": "{farm}", "email": "new@example.com", "role": "viewer"}


class Route(NamedTuple):
    request_line: str
    roles: tuple = ()
    reason_after_lapse: dict = NEVER_BLOCKED
    body: dict | None = None

    def __str__(self):
        return self.request_line

    def match_endpoint(self, app, ids):
        """Return the Flask endpoint and its path parameters."""
        method, url = self.request_line.format_map(ids).split()
        return app.url_map.bind("").match(urlsplit(url).path, method)

    def get_operation_id(self, app, ids):
        return app.view_functions[self.match_endpoint(app, ids)[0]].__name__

    def build_query(self, ids):
        return dict(parse_qsl(urlsplit(self.request_line.format_map(ids)).query))

    def build_body(self, ids):
        return self.body and {
            name: value.format_map(ids) if isinstance(value, str) else value
            for name, value in self.body.items()
        }

    def send_request(self, client, ids):
        method, url = self.request_line.format_map(ids).split()
        return client.open(url, method=method, json=self.build_body(ids), buffered=True)


FARM_ROUTES = [
    Route("GET /farms/{farm}/snapshot", MEMBERS, NEVER_BLOCKED),
    Route("PATCH /farms/{farm}", EDITORS, FREE_WRITE, NAME),
    Route("DELETE /farms/{farm}", OWNER, NEVER_BLOCKED),
    Route("POST /farms/{farm}/yards", EDITORS, FREE_WRITE, YARD),
    Route("PATCH /yards/{yard}", EDITORS, FREE_WRITE, NAME),
    Route("DELETE /yards/{yard}", EDITORS, FREE_WRITE),
    Route("PUT /layout-elements/{element}", EDITORS, FREE_WRITE, ELEMENT),
    Route("PATCH /layout-elements/{element}", EDITORS, FREE_WRITE, {"x": 20}),
    Route("DELETE /layout-elements/{element}", EDITORS, FREE_WRITE),
    Route("POST /yards/{yard}/bins", EDITORS, FREE_WRITE, BIN),
    Route("PATCH /bins/{bin}", EDITORS, FREE_WRITE, NAME),
    Route("POST /bins/{bin}/adjustments", EDITORS, FREE_WRITE, ADJUSTMENT),
    Route("GET /bins/{bin}/history?cursor={load}", MEMBERS, NEVER_BLOCKED),
    Route("POST /bins/{bin}/truckloads", EDITORS, PAID_WRITE, LOAD),
    Route("POST /bins/{bin}/transfers", EDITORS, PAID_WRITE, TRANSFER),
    Route("GET /farms/{farm}/truckloads?binId={bin}&cursor={load}", MEMBERS, PAID_READ),
    Route("GET /truckloads/{load}", MEMBERS, NEVER_BLOCKED),
    Route("POST /truckloads/{load}/void", EDITORS, PAID_WRITE, {"voidReason": "Logged twice"}),
    Route("POST /truckloads/{load}/correct", EDITORS, PAID_WRITE, CORRECTION),
    Route("GET /farms/{farm}/exports/truckloads?timeZone=UTC&binId={bin}", MEMBERS, NEVER_BLOCKED),
    Route("GET /farms/{farm}/exports/inventory?timeZone=UTC", MEMBERS, NEVER_BLOCKED),
    Route("GET /farms/{farm}/grain-types", MEMBERS, NEVER_BLOCKED),
    Route("POST /farms/{farm}/grain-types", EDITORS, FREE_WRITE, GRAIN_TYPE),
    Route("PATCH /farms/{farm}/grain-types/{grain}", EDITORS, FREE_WRITE, {"dryLimitPct": 16}),
    Route("DELETE /farms/{farm}/grain-types/{grain}", EDITORS, FREE_WRITE),
    Route("PATCH /farms/{farm}/members/{member}", OWNER, FREE_WRITE, {"role": "viewer"}),
    Route("DELETE /farms/{farm}/members/{member}", OWNER, NEVER_BLOCKED),
    Route("POST /invitations", OWNER, FREE_WRITE, INVITATION),
    Route("GET /farms/{farm}/invitations", OWNER, NEVER_BLOCKED),
    Route("DELETE /invitations/{invitation}", OWNER, NEVER_BLOCKED),
]

# These need a session, but no role on a farm.
USER_ROUTES = [
    Route("GET /me"),
    Route("PATCH /me", body={"displayName": "Ann"}),
    Route("DELETE /me"),
    Route("POST /auth/sign-out"),
    Route("POST /subscription/verify", body={"platform": "ios", "receipt": "dev:1"}),
    Route("GET /farms"),
    Route("POST /farms", body={"id": "{new}", **NAME}),
    Route("GET /invitations"),
    Route("GET /invitations/{received_invitation}"),
    Route("POST /invitations/{received_invitation}/accept"),
    Route("POST /invitations/{received_invitation}/decline"),
]

PUBLIC_PATH_PREFIXES = ("/health", "/auth/request", "/auth/verify", "/join/", "/tutorials")
