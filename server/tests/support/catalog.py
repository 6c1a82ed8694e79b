from uuid import uuid4


def create_product(owner, **fields):
    return owner.post("/products", {"name": "红富士苹果", "priceCents": 1250, **fields})


def create_category(owner, name="水果"):
    return owner.post("/categories", {"name": name})


def get_stock(client, product):
    return client.get(f"/products/{product['id']}")["stock"]


def build_adjustment(adjustment_type, product, qty, **line_fields):
    line = {"productId": product["id"], "qty": qty, **line_fields}
    return {"clientRef": str(uuid4()), "type": adjustment_type, "lines": [line]}
