import io
from datetime import datetime

import pytest
from openpyxl import load_workbook

from kaizhang.core.clock import STORE_TIME_ZONE
from kaizhang.exports import workbooks
from kaizhang.exports.labels import LEDGER_ENTRY_TYPES
from kaizhang.members.models import LedgerEntryType
from kaizhang.orders.labels import ORDER_KINDS, ORDER_STATUSES, PAYMENT_METHODS, PAYMENT_STATUSES
from kaizhang.orders.models import OrderKind, OrderStatus, PaymentMethod, PaymentStatus
from tests.support.catalog import create_product
from tests.support.imports import build_csv, import_file, read_fixture
from tests.support.orders import build_line, create_order


def download_export(owner, kind, **params):
    response = owner.request("GET", f"/exports/{kind}", params=params)
    assert response.status_code == 200, response.text
    return response.content


def open_workbook(owner, kind, **params):
    return load_workbook(io.BytesIO(download_export(owner, kind, language="en", **params)))


def read_columns(sheet, *headers):
    header_row, *rows = sheet.values
    return [tuple(row[header_row.index(header)] for header in headers) for row in rows]


def sell_for_cash(owner, product, amount_cents, qty="1"):
    return create_order(owner, build_line(product, qty), paid={"cash": amount_cents})


def list_products(owner):
    products = [{**product, "id": None, "categoryId": None} for product in owner.get("/catalog")["items"]]
    return sorted(products, key=lambda product: product["name"])


@pytest.mark.parametrize("language", ["zh-CN", "en"])
def test_exported_products_import_into_another_store_unchanged(owner, other_owner, language):
    import_file(owner, "products", read_fixture("products.xls"))
    create_product(owner, name="大米", unit="kg", plu=12, stock="0.5", lowStockThreshold="2")
    owner.patch(f"/products/{create_product(owner, name='=剪发', isService=True)['id']}", {"archived": True})

    import_file(other_owner, "products", download_export(owner, "products", language=language))

    assert list_products(other_owner) == list_products(owner)


@pytest.mark.parametrize("language", ["zh-CN", "en"])
def test_exported_members_import_into_another_store_with_equal_totals(owner, other_owner, language):
    import_file(owner, "members", read_fixture("members.xlsx"))
    import_file(owner, "members", build_csv("姓名,欠款,积分", "老李,12.50,-5"))

    result = import_file(other_owner, "members", download_export(owner, "members", language=language))

    fields = ["acceptedRowCount", "totalBalanceCents", "totalBonusCents", "totalDebtCents", "totalPoints"]
    assert [result[field] for field in fields] == [4, 141_057, 6000, 1250, 130]


def test_exported_members_add_nothing_to_their_own_store(owner):
    import_file(owner, "members", build_csv("姓名,余额", "老李,50"))

    assert import_file(owner, "members", download_export(owner, "members"))["acceptedRowCount"] == 0


def test_barcode_keeps_its_leading_zeros(owner):
    create_product(owner, barcode="00123")

    assert read_columns(open_workbook(owner, "products")["Products"], "Barcode") == [("00123",)]


@pytest.mark.parametrize("name", ["=1+1", "{=1+1}", "https://example.com"])
def test_formula_or_link_text_stays_text(owner, name):
    create_product(owner, name=name)

    cell = open_workbook(owner, "products")["Products"]["A2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


def test_ledger_export_lists_entries_in_store_time(owner):
    import_file(owner, "members", build_csv("姓名,余额", "老李,50.05"))

    rows = read_columns(open_workbook(owner, "ledger").active, "Time", "Name", "Type", "Balance change (CNY)")

    assert rows == [(datetime.fromisoformat("2027-01-10T12:00"), "老李", "Opening", 50.05)]


def test_order_export_lists_orders_lines_and_payments(owner):
    order = sell_for_cash(owner, create_product(owner, price_cents=1000, weighed=True), 456, qty="0.456")

    workbook = open_workbook(owner, "orders")

    assert read_columns(workbook["Orders"], "Order", "Order status", "Total (CNY)") == [(order["number"], "Paid", 4.56)]
    assert read_columns(workbook["Lines"], "Product", "Quantity") == [("红富士苹果", 0.456)]
    assert read_columns(workbook["Payments"], "Method", "Amount (CNY)") == [("Cash", 4.56)]


def test_order_export_period_includes_its_last_day_in_store_time(owner, clock):
    product = create_product(owner, price_cents=100)
    for day, hour, quantity in [(10, 23, 1), (11, 0, 2), (11, 23, 3), (12, 0, 4)]:
        clock.set_time(datetime(2027, 1, day, hour, tzinfo=STORE_TIME_ZONE))
        sell_for_cash(owner, product, 100 * quantity, qty=str(quantity))

    workbook = open_workbook(owner, "orders", **{"from": "2027-01-11", "to": "2027-01-11"})

    assert read_columns(workbook["Orders"], "Total (CNY)") == [(2,), (3,)]


@pytest.mark.parametrize("kind", ["products", "members", "ledger", "orders"])
def test_export_leaves_out_other_stores(owner, other_owner, kind):
    import_file(other_owner, "members", build_csv("姓名,余额", "老李,50"))
    sell_for_cash(other_owner, create_product(other_owner), 1250)

    assert {sheet.max_row for sheet in open_workbook(owner, kind)} == {1}


def test_rows_beyond_the_sheet_limit_continue_on_another_sheet(owner, monkeypatch):
    monkeypatch.setattr(workbooks, "MAX_SHEET_ROW_COUNT", 2)
    import_file(owner, "products", read_fixture("products.xls"))

    workbook = open_workbook(owner, "products")

    assert [(sheet.title, sheet.max_row) for sheet in workbook] == [("Products", 3), ("Products 2", 3)]


@pytest.mark.parametrize(
    ("enum_type", "value_labels"),
    [
        (LedgerEntryType, LEDGER_ENTRY_TYPES),
        (OrderKind, ORDER_KINDS),
        (OrderStatus, ORDER_STATUSES),
        (PaymentMethod, PAYMENT_METHODS),
        (PaymentStatus, PAYMENT_STATUSES),
    ],
)
def test_every_exported_enum_value_has_a_label(enum_type, value_labels):
    assert set(value_labels) == set(enum_type)
