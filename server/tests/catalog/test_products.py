from uuid import uuid4

import pytest

from tests.support.api_client import get_error
from tests.support.catalog import create_category, create_product


def post_product(client, **fields):
    return client.request("POST", "/products", {"name": "香蕉", "priceCents": 500, **fields})


def list_names(client, **params):
    return [product["name"] for product in client.get("/products", **params)["items"]]


def test_product_gets_pinyin_initials_that_follow_its_name(owner):
    product = create_product(owner, name="红富士苹果")

    renamed = owner.patch(f"/products/{product['id']}", {"name": "可乐 500ml"})

    assert (product["pinyinInitials"], renamed["pinyinInitials"]) == ("hfspg", "kl500ml")


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("012345678905", "0012345678905"),
        ("012345678906", "012345678906"),
        ("６９０ 1234500018", "6901234500018"),
        ("LH-001", "LH-001"),
    ],
)
def test_barcode_is_normalized(owner, typed, expected):
    assert create_product(owner, barcode=typed)["barcode"] == expected


def test_duplicate_barcode_is_refused_and_names_the_other_product(owner):
    existing = create_product(owner, name="燕麦片", barcode="012345678905")

    response = post_product(owner, barcode="0012345678905")

    assert get_error(response) == (409, "duplicate_barcode")
    assert response.json()["details"] == {"productId": existing["id"], "name": "燕麦片", "archived": False}


def test_update_to_another_products_barcode_is_refused(owner):
    create_product(owner, barcode="LH-001")
    product = create_product(owner)

    response = owner.request("PATCH", f"/products/{product['id']}", {"barcode": "lh-001"})

    assert get_error(response) == (409, "duplicate_barcode")


def test_two_stores_may_use_one_barcode(owner, other_owner):
    create_product(other_owner, barcode="6901234500018")

    assert post_product(owner, barcode="6901234500018").status_code == 201


def test_duplicate_plu_is_refused(owner):
    create_product(owner, plu=123)

    assert get_error(post_product(owner, plu=123)) == (409, "duplicate_plu")


@pytest.mark.parametrize(("weighed", "expected_unit"), [(True, "kg"), (False, "件")])
def test_default_unit_depends_on_the_weighed_flag(owner, weighed, expected_unit):
    assert create_product(owner, weighed=weighed)["unit"] == expected_unit


def test_weighed_product_needs_a_weight_unit(owner):
    assert get_error(post_product(owner, weighed=True, unit="盒")) == (422, "invalid_weight_unit")


def test_another_stores_category_is_not_found(owner, other_owner):
    assert get_error(post_product(owner, categoryId=create_category(other_owner)["id"])) == (404, "not_found")


def test_another_stores_photo_is_not_found(owner, other_owner):
    photo_url = f"/uploads/{other_owner.store_id.hex}/{'0' * 32}.webp"

    assert get_error(post_product(owner, photoUrl=photo_url)) == (404, "not_found")


def test_repeated_client_ref_creates_one_product(owner):
    client_ref = str(uuid4())

    first, second = (create_product(owner, clientRef=client_ref, stock="1.5") for _ in range(2))

    assert (second, list_names(owner)) == (first, ["红富士苹果"])


def test_null_clears_an_optional_field_and_omitted_fields_stay(owner):
    product = create_product(owner, barcode="LH-001", costCents=800)

    updated = owner.patch(f"/products/{product['id']}", {"barcode": None})

    assert (updated["barcode"], updated["costCents"]) == (None, 800)


def test_archived_product_is_listed_only_by_the_archived_filter(owner):
    product = create_product(owner)

    owner.patch(f"/products/{product['id']}", {"archived": True})

    assert (list_names(owner), list_names(owner, archived=True)) == ([], ["红富士苹果"])


@pytest.mark.parametrize("search", ["富士", "HFS", "012345678905", "5678"])
def test_search_matches_name_initials_and_barcode(owner, search):
    create_product(owner, name="红富士苹果", barcode="012345678905")
    create_product(owner, name="香蕉")

    assert list_names(owner, search=search) == ["红富士苹果"]


def test_low_stock_filter_lists_products_at_their_threshold_or_out_of_stock(owner):
    create_product(owner, name="at threshold", stock="5", lowStockThreshold="5")
    create_product(owner, name="above threshold", stock="5.001", lowStockThreshold="5")
    create_product(owner, name="out of stock", stock="0")
    create_product(owner, name="untracked", lowStockThreshold="5")

    assert list_names(owner, lowStock=True) == ["out of stock", "at threshold"]


@pytest.mark.parametrize("path", ["/products", "/catalog"])
def test_lists_hide_costs_from_a_clerk(owner, clerk, path):
    create_product(owner, costCents=800)

    assert [client.get(path)["items"][0]["costCents"] for client in (owner, clerk)] == [800, None]


def test_product_hides_its_cost_from_a_clerk(owner, clerk):
    product = create_product(owner, costCents=800)

    assert clerk.get(f"/products/{product['id']}")["costCents"] is None
