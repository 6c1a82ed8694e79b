from tests.support.api_client import generate_client_ref


def create_product(owner, price_cents=1250, **fields):
    return owner.post("/products", {"name": "红富士苹果", "priceCents": price_cents, **fields})


def create_category(owner, name="水果"):
    return owner.post("/categories", {"name": name})


def get_stock(client, product):
    return client.get(f"/products/{product['id']}")["stock"]


def build_adjustment(adjustment_type, product, qty, **line_fields):
    line = {"productId": product["id"], "qty": qty, **line_fields}
    return {"clientRef": generate_client_ref(), "type": adjustment_type, "lines": [line]}
