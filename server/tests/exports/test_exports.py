import codecs
import csv
from io import StringIO

import pytest

from binstead.exports import csv_format
from tests.farm_client import get_invalid_field, pick_fields

BUSHEL_COLUMNS = ["In (bu)", "Out (bu)", "Moved in (bu)", "Moved out (bu)", "Voided (bu)"]


def request_export(farm, name="truckloads", **query):
    query = {"timeZone": "America/Regina", **query}
    return farm.client.get(f"{farm.url}/exports/{name}", query_string=query)


def read_rows(farm, name="truckloads", **query):
    text = request_export(farm, name, **query).data.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def test_accents_are_utf8_after_a_byte_order_mark(farm, bin_id):
    farm.create_load(bin_id, counterparty="Côté nord")

    content = request_export(farm).data

    assert content.startswith(codecs.BOM_UTF8)
    assert "Côté nord".encode() in content


def test_time_is_local_to_the_requested_zone(farm, bin_id):
    farm.create_load(bin_id, occurredAt="2020-09-02T01:00:00Z")

    [row] = read_rows(farm)

    assert row["Date and time (America/Regina)"] == "2020-09-01 19:00"


def test_time_follows_the_locked_time_zone_rules(farm, bin_id):
    farm.create_load(bin_id, occurredAt="2026-12-01T19:00:00Z")

    [row] = read_rows(farm, timeZone="America/Vancouver")

    # System files from before 2026 give 11:00.
    assert row["Date and time (America/Vancouver)"] == "2026-12-01 12:00"


def test_load_names_its_yard(farm, bin_id):
    farm.create_load(bin_id)

    assert read_rows(farm)[0]["Yard"] == "Home yard"


@pytest.mark.parametrize(
    ("amount", "expected"), [({"bushels": 900}, ""), ({"bushels": None, "netLb": 54_000}, "60")]
)
def test_only_a_weighed_load_has_a_test_weight(farm, bin_id, amount, expected):
    farm.create_load(bin_id, testWeightLbPerBu=60, **amount)

    assert read_rows(farm)[0]["Test weight (lb/bu)"] == expected


@pytest.mark.parametrize("text", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\t=1+1"])
def test_formula_stays_text(farm, text):
    farm.create_load(farm.create_bin(name=text), note=text, ticketNo=text, counterparty=text)

    [row] = read_rows(farm)

    assert {row["Bin"], row["Note"], row["Ticket"], row["From"]} == {f"'{text.strip()}"}


def test_note_keeps_its_commas_quotes_and_line_breaks(farm, bin_id):
    note = 'Tough, "green" patches\nsecond line'
    farm.create_load(bin_id, note=note)

    assert read_rows(farm)[0]["Note"] == note


def test_moves_and_voided_loads_are_outside_the_in_and_out_sums(farm, bin_id, other_bin_id):
    farm.correct_load(farm.create_load(bin_id, bushels=1000, moisturePct=20), bushels=1200.5)
    farm.create_load(bin_id, direction="out", bushels=100)
    farm.post_transfer(bin_id, other_bin_id, bushels=850, targetMoisturePct=15)

    rows = read_rows(farm)

    sums = [sum(float(row[column] or 0) for row in rows) for column in BUSHEL_COLUMNS]
    assert sums == [1200.5, 100, 800, 850, 1000]


def test_move_names_the_other_bin(farm, bin_id, other_bin_id):
    farm.create_set_stock(bin_id, currentBu=500)
    farm.post_transfer(bin_id, other_bin_id)

    rows = read_rows(farm)

    assert {(row["Type"], row["From"], row["To"]) for row in rows} == {
        ("Moved out", "", "Bin 2"),
        ("Moved in", "Bin 1", ""),
    }


def test_weights_are_in_the_columns_of_their_unit(farm, bin_id):
    farm.create_load(bin_id, bushels=None, grossKg=40_000, tareKg=12_600, testWeightLbPerBu=60)

    [row] = read_rows(farm)

    expected = {"Gross (kg)": "40000", "Net (kg)": "27400", "Net (lb)": "", "In (bu)": "1006.8"}
    assert pick_fields(row, expected) == expected


def test_export_applies_the_log_filters(farm, bin_id, other_bin_id):
    farm.create_load(bin_id)
    farm.create_load(other_bin_id)

    assert [row["Bin"] for row in read_rows(farm, binId=other_bin_id)] == ["Bin 2"]


def test_rows_are_sent_in_chunks(farm, bin_id, monkeypatch):
    monkeypatch.setattr(csv_format, "CHUNK_LENGTH", 1)
    for _ in range(3):
        farm.create_load(bin_id)

    chunks = filter(None, request_export(farm).iter_encoded())

    assert [chunk.count(b"wheat") for chunk in chunks] == [1, 1, 1]


@pytest.mark.parametrize("time_zone", ["Regina", "America", ""])
def test_unknown_time_zone_names_its_field(farm, time_zone):
    response = request_export(farm, timeZone=time_zone)

    assert get_invalid_field(response) == "timeZone"


def test_inventory_lists_the_stock_of_each_live_bin(farm, bin_id, other_bin_id):
    farm.create_load(bin_id, bushels=1006.8, moisturePct=14.25)
    farm.delete_bin(other_bin_id)

    [row] = read_rows(farm, "inventory")

    expected = {
        "Yard": "Home yard",
        "Bin": "Bin 1",
        "Grain": "wheat",
        "Amount (bu)": "1006.8",
        "Amount (tonnes)": "27.4",
        "Moisture (%)": "14.3",
        "Room left (bu)": "8993.2",
    }
    assert pick_fields(row, expected) == expected
