def list_values(farm, bin_id, field):
    """Return one field of each entry, oldest first."""
    return [entry[field] for entry in reversed(farm.get_history(bin_id)["items"])]


def test_history_lists_loads_and_adjustments_in_ledger_order(farm, bin_id):
    farm.create_set_stock(bin_id, currentBu=500)
    farm.create_load(bin_id)
    farm.post_adjustment(bin_id, kind="setMoisture", moisturePct=13, occurredAt="2020-01-01T00:00Z")

    assert list_values(farm, bin_id, "kind") == ["setStock", "loadIn", "setMoisture"]


def test_void_recomputes_the_running_balance(farm, bin_id):
    load_ids = [farm.create_load(bin_id, bushels=bushels) for bushels in (100, 20, 3)]

    farm.void_load(load_ids[1])

    assert list_values(farm, bin_id, "resultingBu") == [100, 100, 103]


def test_only_entries_in_the_current_amount_affect_stock(farm, bin_id):
    farm.create_load(bin_id)
    farm.create_set_stock(bin_id, currentBu=900)
    farm.create_load(bin_id, occurredAt="2020-01-01T00:00:00Z", isIncludedInAdjustment=True)
    farm.void_load(farm.create_load(bin_id))
    farm.create_load(bin_id)

    assert list_values(farm, bin_id, "affectsStock") == [False, True, False, False, True]


def test_page_boundary_between_a_correction_and_its_original_skips_neither(farm, bin_id):
    original_id = farm.create_load(bin_id)
    replacement_id = farm.correct_load(original_id, bushels=900).json["id"]

    first_page = farm.get_history(bin_id, limit=1)
    last_page = farm.get_history(bin_id, limit=1, cursor=first_page["nextCursor"])

    entries = first_page["items"] + last_page["items"]
    assert [entry["id"] for entry in entries] == [replacement_id, original_id]
    assert last_page["nextCursor"] is None
