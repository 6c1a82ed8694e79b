from tests.support.catalog import build_adjustment, create_category, create_product


def get_version(client):
    return client.get("/catalog")["version"]


def list_changes(client, since_version, field):
    return [product[field] for product in client.get("/catalog", sinceVersion=since_version)["items"]]


def test_feed_returns_only_products_changed_since_the_version(owner):
    create_product(owner, name="苹果")
    banana = create_product(owner, name="香蕉")
    version = get_version(owner)

    owner.patch(f"/products/{banana['id']}", {"priceCents": 600})

    assert list_changes(owner, version, "name") == ["香蕉"]


def test_feed_is_empty_at_the_current_version(owner):
    create_product(owner, stock="3")

    assert list_changes(owner, get_version(owner), "name") == []


def test_feed_carries_a_stock_change(owner):
    product = create_product(owner, stock="3")
    version = get_version(owner)

    owner.post("/stock-adjustments", build_adjustment("waste", product, "1"))

    assert (list_changes(owner, version, "stock"), get_version(owner)) == (["2"], version + 1)


def test_feed_carries_an_archived_product(owner):
    product = create_product(owner)
    version = get_version(owner)

    owner.patch(f"/products/{product['id']}", {"archived": True})

    assert list_changes(owner, version, "archived") == [True]


def test_feed_carries_the_products_of_a_deleted_category(owner):
    category = create_category(owner)
    create_product(owner, categoryId=category["id"])
    version = get_version(owner)

    owner.delete(f"/categories/{category['id']}")

    assert list_changes(owner, version, "categoryId") == [None]


def test_product_changed_between_pages_appears_on_a_later_page(owner):
    apple = create_product(owner, name="苹果")
    create_product(owner, name="香蕉")
    first_page = owner.get("/catalog", limit=1)

    owner.patch(f"/products/{apple['id']}", {"name": "青苹果"})

    second_page = owner.get("/catalog", cursor=first_page["nextCursor"])
    assert [product["name"] for product in second_page["items"]] == ["香蕉", "青苹果"]


def test_feed_leaves_out_other_stores(owner, other_owner):
    create_product(other_owner, categoryId=create_category(other_owner)["id"])

    assert owner.get("/catalog") == {"version": 0, "categories": [], "items": [], "nextCursor": None}
