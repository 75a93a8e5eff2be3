"""Checks the stored stock against a reference replay that shares no code with the server."""

from fractions import Fraction
from math import floor

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.farm_client import create_farm

BUSHELS = st.sampled_from([100, 200.1, 300.1]) | st.integers(1, 9000).map(lambda n: n / 10)
MOISTURE = st.integers(0, 400).map(lambda n: n / 10)
STEPS = st.fixed_dictionaries(
    {
        "action": st.sampled_from(
            ["in", "out", "void", "correct", "transfer", "included", "setStock", "setMoisture"]
        )
        | st.just("in"),
        "bin_index": st.integers(0, 1),
        "load_index": st.integers(0, 30),
        "grain_type": st.sampled_from(["wheat", "wheat", "wheat", "corn"]),
        "values": st.fixed_dictionaries({"bushels": BUSHELS, "moisturePct": MOISTURE | st.none()}),
    }
)


def send_step(farm, bin_ids, *, action, bin_index, load_index, grain_type, values):
    bin_id = bin_ids[bin_index]
    bushels, moisture_pct = values["bushels"], values["moisturePct"]
    match action:
        case "in" | "out":
            farm.post_load(bin_id, direction=action, grainType=grain_type, **values)
        case "included":
            farm.post_load(bin_id, occurredAt="2020-01-01T00:00:00Z", isIncludedInAdjustment=True)
        case "void":
            farm.void_load(pick_load_id(farm, bin_id, load_index))
        case "correct":
            farm.correct_load(pick_load_id(farm, bin_id, load_index), **values)
        case "transfer":
            other_bin_id = bin_ids[1 - bin_index]
            farm.post_transfer(
                bin_id, other_bin_id, bushels=bushels, targetMoisturePct=moisture_pct
            )
        case "setStock":
            farm.create_set_stock(
                bin_id, currentBu=bushels, grainType=grain_type, moisturePct=moisture_pct
            )
        case "setMoisture":
            farm.post_adjustment(bin_id, kind=action, moisturePct=moisture_pct)


def pick_load_id(farm, bin_id, load_index):
    loads = [entry for entry in farm.get_history(bin_id)["items"] if "direction" in entry]
    return loads[load_index % len(loads)]["id"]


def parse_fraction(number):
    return None if number is None else Fraction(str(number))


def blend_moisture(bushels, moisture, load_bushels, load_moisture):
    if moisture is None or load_moisture is None:
        return load_moisture if moisture is None else moisture
    average = (bushels * moisture + load_bushels * load_moisture) / (bushels + load_bushels)
    return Fraction(floor(average * 10_000 + Fraction(1, 2)), 10_000)


def replay_entries(entries):
    bushels, grain_type, moisture = 0, None, None
    for entry in entries:
        load_bushels = parse_fraction(entry.get("bushels"))
        entry_moisture = parse_fraction(entry["moisturePct"])
        match entry["kind"]:
            case "loadIn":
                moisture = blend_moisture(bushels, moisture, load_bushels, entry_moisture)
                bushels, grain_type = bushels + load_bushels, entry["grainType"]
            case "loadOut":
                bushels -= load_bushels
            case "setStock":
                bushels, grain_type = parse_fraction(entry["resultingBu"]), entry["grainType"]
                moisture = entry_moisture
            case "setMoisture":
                moisture = entry_moisture
        if bushels == 0:
            grain_type, moisture = None, None
    return bushels, grain_type, moisture


# Each example creates its own farm, so examples can share the signed-in owner.
@settings(
    max_examples=15,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(steps=st.lists(STEPS, min_size=15, max_size=30))
def test_stored_stock_equals_the_replay_of_the_ledger(farm, steps):
    farm = create_farm(farm.client)
    bin_ids = [farm.create_bin(ratedCapacityBu=2500) for _ in range(2)]
    for bin_id in bin_ids:
        farm.create_load(bin_id, bushels=300.1, moisturePct=20)

    for step in steps:
        send_step(farm, bin_ids, **step)

    for stored in farm.get_snapshot()["bins"]:
        entries = reversed(farm.get_history(stored["id"])["items"])
        assert replay_entries(entry for entry in entries if entry["affectsStock"]) == (
            parse_fraction(stored["currentBu"]),
            stored["grainType"],
            parse_fraction(stored["moisturePct"]),
        )
