import io
import json
from uuid import uuid4

import pytest
from openpyxl import Workbook

from kaizhang.imports import importing
from tests.support.api_client import get_error
from tests.support.catalog import create_category, create_product
from tests.support.concurrency import run_concurrently
from tests.support.imports import build_csv, import_file, post_import, read_fixture

PRODUCTS = read_fixture("products-utf8.csv")
MEMBERS = read_fixture("members.xlsx")


def list_values(client, path, field):
    return sorted(item[field] for item in client.get(path)["items"])


def select_fields(result, *fields):
    return tuple(result[field] for field in fields)


def test_product_import_creates_products_and_categories(owner):
    import_file(owner, "products", PRODUCTS)

    assert list_values(owner, "/catalog", "priceCents") == [200, 598, 1990, 128_800]
    assert [category["name"] for category in owner.get("/categories")["items"]] == ["饮料", "食品", "水果"]


def test_product_import_uses_an_existing_category(owner):
    category = create_category(owner, "水果")

    import_file(owner, "products", PRODUCTS)

    assert owner.get("/products", search="hfs")["items"][0]["categoryId"] == category["id"]


def test_imported_stock_has_an_initial_entry(owner):
    import_file(owner, "products", PRODUCTS)

    product = owner.get("/products", search="苹果")["items"][0]
    entries = owner.get(f"/products/{product['id']}/stock-entries")["items"]
    assert [(entry["type"], entry["change"]) for entry in entries] == [("initial", "86.5")]


def test_dry_run_reports_control_totals(owner):
    result = import_file(owner, "members", MEMBERS, dryRun=True)

    assert select_fields(result, "rowCount", "totalBalanceCents", "totalBonusCents", "totalPoints") == (
        3,
        141_057,
        6000,
        135,
    )


def test_dry_run_writes_nothing(owner):
    import_file(owner, "products", PRODUCTS, dryRun=True)

    assert owner.get("/catalog") == {"version": 0, "categories": [], "items": [], "nextCursor": None}


def test_opening_balance_is_a_ledger_entry_of_its_own_type(owner):
    import_file(owner, "members", MEMBERS)

    member = owner.get("/members", search="00012345")["items"][0]
    entries = owner.get(f"/members/{member['id']}/ledger")["items"]
    assert [select_fields(entry, "type", "amountCents", "pointsDelta") for entry in entries] == [
        ("opening", 36_000, 120)
    ]


def test_valid_rows_are_written_and_invalid_rows_are_reported(owner):
    result = import_file(owner, "products", build_csv("名称,条码,售价(元)", "甲,6.90123E+12,1", "乙,,2"))

    assert list_values(owner, "/products", "name") == ["乙"]
    assert result["errors"] == [
        {"row": 2, "column": "条码", "field": "barcode", "code": "scientific_notation", "value": "6.90123E+12"}
    ]


def test_same_products_in_another_file_format_are_not_duplicated(owner):
    import_file(owner, "products", PRODUCTS)

    result = import_file(owner, "products", read_fixture("products.xls"))

    assert select_fields(result, "acceptedRowCount", "existingRowCount") == (0, 4)


def test_plu_of_an_existing_product_is_a_row_error(owner):
    create_product(owner, plu=7)

    result = import_file(owner, "products", build_csv("名称,售价,称编码", "香蕉,1,7"))

    assert [error["code"] for error in result["errors"]] == ["duplicate_plu"]


def test_concurrent_imports_of_one_file_add_each_balance_once(owner):
    run_concurrently([lambda: import_file(owner, "members", MEMBERS)] * 2)

    assert list_values(owner, "/members", "balanceCents") == [7, 36_000, 105_050]


def test_balance_is_not_merged_into_an_existing_member(owner):
    owner.post("/members", {"name": "王芳", "phone": "13800000001"})

    result = import_file(owner, "members", build_csv("姓名,手机号,余额", "王芳,13800000001,50"))

    assert [error["code"] for error in result["errors"]] == ["already_exists"]
    assert list_values(owner, "/members", "balanceCents") == [0]


def test_repeated_file_adds_no_balance_after_the_members_phone_changed(owner):
    content = build_csv("姓名,手机号,余额", "王芳,13800000001,50")
    import_file(owner, "members", content)
    owner.patch(f"/members/{owner.get('/members')['items'][0]['id']}", {"phone": "13900000002"})

    import_file(owner, "members", content)

    assert list_values(owner, "/members", "balanceCents") == [5000]


def test_repeated_client_ref_returns_the_first_result(owner):
    client_ref = str(uuid4())

    first, second = (import_file(owner, "members", MEMBERS, clientRef=client_ref) for _ in range(2))

    assert (second, first["acceptedRowCount"]) == (first, 3)


def test_rows_of_every_batch_are_written_and_share_their_category(owner, monkeypatch):
    monkeypatch.setattr(importing, "INSERT_BATCH_SIZE", 2)

    import_file(owner, "products", build_csv("名称,售价,分类", *(f"商品{yuan},{yuan},水果" for yuan in range(1, 6))))

    assert list_values(owner, "/products", "priceCents") == [100, 200, 300, 400, 500]
    assert list_values(owner, "/categories", "name") == ["水果"]


def test_import_that_is_refused_in_a_later_batch_writes_no_row(owner, monkeypatch):
    monkeypatch.setattr(importing, "INSERT_BATCH_SIZE", 600)
    content = build_csv("名称,售价,分类", *(f"商品{index},1,分类{index}" for index in range(1001)))

    post_import(owner, "products", content)

    assert owner.get("/products")["items"] == []


def test_refused_import_writes_no_row(owner):
    content = build_csv("名称,售价,分类", *(f"商品{index},1,分类{index}" for index in range(1001)))

    response = post_import(owner, "products", content)

    assert (get_error(response), owner.get("/catalog")["version"]) == ((409, "category_limit"), 0)


def test_unknown_headers_are_refused_with_the_columns_to_map(owner):
    response = post_import(owner, "products", build_csv("东西,多少钱", "苹果,5"), dryRun=True)

    details = response.json()["details"]
    assert (get_error(response), details["missingFields"]) == ((422, "import_columns_missing"), ["name", "price"])
    assert details["layout"]["columns"] == [
        {"header": "东西", "samples": ["苹果"]},
        {"header": "多少钱", "samples": ["5"]},
    ]


def test_mapping_replaces_the_match_by_header(owner):
    content = build_csv("名称,售价,会员价", "苹果,5,4")

    import_file(owner, "products", content, mapping=json.dumps({"name": 0, "price": 2}))

    assert list_values(owner, "/products", "priceCents") == [400]


@pytest.mark.parametrize("mapping", [{"name": 0, "price": 99}, {"name": 0, "price": -1}, {"colour": 0}])
def test_invalid_mapping_is_refused(owner, mapping):
    response = post_import(owner, "products", PRODUCTS, mapping=json.dumps(mapping))

    assert get_error(response) == (422, "import_mapping_invalid")


REFUSED_FILES = {
    "empty": (b"", (422, "import_file_empty")),
    "header only": (build_csv("名称,售价"), (422, "import_file_empty")),
    "image": (b"\x89PNG\r\n\x1a\n" + bytes(range(255, 0, -1)), (422, "import_file_unreadable")),
    "truncated workbook": (MEMBERS[:2000], (422, "import_file_unreadable")),
    "member file": (MEMBERS, (422, "import_columns_missing")),
    "password": (read_fixture("password-protected.xlsx"), (422, "import_file_password_protected")),
    "50,001 rows": (build_csv("名称,售价", *["甲,1"] * 50_001), (413, "import_row_limit")),
    "21 MB": (bytes(21 * 1024 * 1024), (413, "too_large")),
}


@pytest.mark.parametrize("case", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(owner, case):
    content, expected_error = REFUSED_FILES[case]

    assert get_error(post_import(owner, "products", content)) == expected_error


@pytest.mark.parametrize("stray_cell", ["Z1048576", "XFD1048576"])
def test_workbook_that_expands_beyond_the_memory_limit_is_refused(owner, stray_cell):
    workbook = Workbook()
    workbook.active["A1"] = "名称"
    workbook.active[stray_cell] = "stray cell"
    content = io.BytesIO()
    workbook.save(content)

    assert get_error(post_import(owner, "products", content.getvalue())) == (413, "import_resource_limit")
