"""Creates a demo store's categories and products."""

from pathlib import Path

from dev.demo.client import DemoClient, Resource
from dev.demo.stores import DemoProduct
from kaizhang.catalog.models import WEIGHT_UNITS

PICTURE_DIRECTORY = Path(__file__).parent / "pictures"
COST_PCT = 62


def create_catalog(owner: DemoClient, products: list[DemoProduct]) -> list[Resource]:
    category_names = dict.fromkeys(product.category for product in products)
    category_ids = {name: owner.post("/categories", name=name)["id"] for name in category_names}
    return [
        create_product(owner, product, category_ids[product.category], number)
        for number, product in enumerate(products, start=1)
    ]


def create_product(owner: DemoClient, product: DemoProduct, category_id: str, number: int) -> Resource:
    picture = (PICTURE_DIRECTORY / f"{ord(product.emoji):x}.webp").read_bytes()
    is_weighed = product.unit in WEIGHT_UNITS
    return owner.post(
        "/products",
        name=product.name,
        categoryId=category_id,
        priceCents=product.price_cents,
        costCents=product.price_cents * COST_PCT // 100,
        unit=product.unit,
        weighed=is_weighed,
        isService=product.is_service,
        stock=product.stock,
        lowStockThreshold="10" if product.stock else None,
        barcode=_build_barcode(number) if product.stock and not is_weighed else None,
        plu=122 + number if is_weighed else None,
        photoUrl=owner.send_request("POST", "/uploads", files={"file": ("picture.webp", picture)})["url"],
    )


def _build_barcode(number: int) -> str:
    """Return an EAN-13 code: 6901234500018 for 1."""
    digits = f"69012345{number:04d}"
    weighted_sum = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(digits))
    return f"{digits}{-weighted_sum % 10}"
