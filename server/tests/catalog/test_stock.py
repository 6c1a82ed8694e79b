from uuid import UUID

import pytest

from kaizhang.access.transactions import open_store_transaction
from kaizhang.catalog.models import StockEntryType
from kaizhang.catalog.products import load_products
from kaizhang.catalog.stock import StockChange, change_stock
from tests.support.api_client import get_error
from tests.support.catalog import build_adjustment, create_product, get_stock
from tests.support.concurrency import run_concurrently
from tests.support.statements import record_statements


def list_history(owner, product):
    entries = owner.get(f"/products/{product['id']}/stock-entries")["items"]
    return [(entry["type"], entry["change"], entry["stock"]) for entry in entries]


def sell_one_of_each(runtime, owner, products):
    """Return the statements that `change_stock` executed."""
    product_ids = [UUID(product["id"]) for product in products]
    with open_store_transaction(runtime, owner.store_id) as transaction:
        rows = load_products(transaction, product_ids)
        with record_statements(runtime) as statements:
            change_stock(transaction, [StockChange(rows[each], -1000) for each in product_ids], StockEntryType.SALE)
            transaction.session.flush()
    return statements


@pytest.mark.parametrize(
    ("adjustment_type", "qty", "expected_change", "expected_stock"),
    [
        ("receipt", "2.5", "2.5", "12.5"),
        ("count", "7", "-3", "7"),
        ("count", "0", "-10", "0"),
        ("waste", "11", "-11", "-1"),
    ],
)
def test_adjustment_appends_an_entry(owner, adjustment_type, qty, expected_change, expected_stock):
    product = create_product(owner, stock="10")

    owner.post("/stock-adjustments", build_adjustment(adjustment_type, product, qty))

    assert get_stock(owner, product) == expected_stock
    assert list_history(owner, product) == [(adjustment_type, expected_change, expected_stock), ("initial", "10", "10")]


def test_entry_records_the_staff_member_and_the_reason(owner):
    product = create_product(owner, stock="10")

    owner.post("/stock-adjustments", {**build_adjustment("waste", product, "1"), "reason": "碰伤"})

    entry = owner.get(f"/products/{product['id']}/stock-entries")["items"][0]
    assert (entry["staffName"], entry["reason"]) == (owner.staff["name"], "碰伤")


def test_receipt_sets_the_products_cost(owner):
    product = create_product(owner, stock="10", costCents=300)

    owner.post("/stock-adjustments", build_adjustment("receipt", product, "5", unitCostCents=350))

    assert owner.get(f"/products/{product['id']}")["costCents"] == 350


def test_receipt_starts_tracking_an_untracked_product(owner):
    product = create_product(owner)

    owner.post("/stock-adjustments", build_adjustment("receipt", product, "5"))

    assert (get_stock(owner, product), list_history(owner, product)) == ("5", [("receipt", "5", "5")])


def test_concurrent_repeats_of_a_receipt_add_stock_once(owner):
    product = create_product(owner, stock="10")
    body = build_adjustment("receipt", product, "5")

    run_concurrently([lambda: owner.post("/stock-adjustments", body)] * 6)

    assert get_stock(owner, product) == "15"


def test_refused_line_leaves_the_other_lines_unapplied(owner):
    tracked, untracked = create_product(owner, stock="10"), create_product(owner)
    body = build_adjustment("waste", tracked, "1")
    body["lines"].append({"productId": untracked["id"], "qty": "1"})

    response = owner.request("POST", "/stock-adjustments", body)

    assert (get_error(response), get_stock(owner, tracked)) == ((409, "stock_not_tracked"), "10")


@pytest.mark.parametrize(("adjustment_type", "qty"), [("receipt", "0"), ("waste", "-1"), ("count", "100000")])
def test_quantity_out_of_range_is_refused(owner, adjustment_type, qty):
    body = build_adjustment(adjustment_type, create_product(owner, stock="10"), qty)

    assert get_error(owner.request("POST", "/stock-adjustments", body)) == (422, "invalid_input")


def test_product_update_cannot_change_tracked_stock(owner):
    product = create_product(owner, stock="10")

    response = owner.request("PATCH", f"/products/{product['id']}", {"stock": "99"})

    assert (get_error(response), get_stock(owner, product)) == ((409, "stock_already_tracked"), "10")


def test_stopping_and_restarting_tracking_keeps_the_entries_summing_to_the_stock(owner):
    product = create_product(owner, stock="10")

    owner.patch(f"/products/{product['id']}", {"stock": None})
    owner.patch(f"/products/{product['id']}", {"stock": "4"})

    assert list_history(owner, product) == [
        ("initial", "4", "4"),
        ("tracking_stopped", "-10", "0"),
        ("initial", "10", "10"),
    ]


def test_change_stock_accumulates_repeats_and_skips_untracked_products(owner, runtime):
    tracked, untracked = create_product(owner, stock="1"), create_product(owner)

    sell_one_of_each(runtime, owner, [tracked, untracked, tracked])

    assert (get_stock(owner, tracked), get_stock(owner, untracked)) == ("-1", None)


def test_change_stock_executes_two_statements_for_any_number_of_products(owner, runtime):
    products = [create_product(owner, stock="10") for _ in range(5)]

    assert len(sell_one_of_each(runtime, owner, products)) == 2
