from tests.support.api_client import get_error
from tests.support.catalog import create_category, create_product


def list_names(client):
    return [category["name"] for category in client.get("/categories")["items"]]


def test_new_category_is_listed_last(owner):
    create_category(owner, "饮料")
    create_category(owner, "水果")

    assert list_names(owner) == ["饮料", "水果"]


def test_name_that_differs_only_in_case_is_refused(owner):
    create_category(owner, "Fruit")

    assert get_error(owner.request("POST", "/categories", {"name": "fruit"})) == (409, "duplicate_category")


def test_rename_may_change_the_case_of_the_name(owner):
    category = create_category(owner, "fruit")

    owner.patch(f"/categories/{category['id']}", {"name": "Fruit"})

    assert list_names(owner) == ["Fruit"]


def test_rename_to_another_categorys_name_is_refused(owner):
    create_category(owner, "水果")
    category = create_category(owner, "饮料")

    response = owner.request("PATCH", f"/categories/{category['id']}", {"name": "水果"})

    assert get_error(response) == (409, "duplicate_category")


def test_reorder_changes_the_listed_order(owner):
    first, second, third = (create_category(owner, name)["id"] for name in ["甲", "乙", "丙"])

    owner.put("/category-order", {"categoryIds": [third, first, second]})

    assert list_names(owner) == ["丙", "甲", "乙"]


def test_reorder_that_omits_a_category_is_refused(owner):
    category = create_category(owner, "水果")
    create_category(owner, "饮料")

    response = owner.request("PUT", "/category-order", {"categoryIds": [category["id"]]})

    assert get_error(response) == (409, "category_order_mismatch")


def test_deleting_a_category_keeps_its_products_uncategorized(owner):
    category = create_category(owner)
    product = create_product(owner, categoryId=category["id"])

    owner.delete(f"/categories/{category['id']}")

    assert (list_names(owner), owner.get(f"/products/{product['id']}")["categoryId"]) == ([], None)
