from kaizhang.catalog.models import WEIGHT_UNITS, Product
from kaizhang.core.errors import InvalidInputError, RuleViolationError


def _describe_product(product: Product) -> dict[str, object]:
    return {"productId": product.id, "name": product.name, "archived": product.archived}


class DuplicateBarcodeError(RuleViolationError):
    code = "duplicate_barcode"

    def __init__(self, product: Product) -> None:
        super().__init__(f"Product {product.id} already has barcode {product.barcode}", _describe_product(product))


class DuplicatePluError(RuleViolationError):
    code = "duplicate_plu"

    def __init__(self, product: Product) -> None:
        super().__init__(f"Product {product.id} already has plu {product.plu}", _describe_product(product))


class DuplicateCategoryError(RuleViolationError):
    code = "duplicate_category"

    def __init__(self, name: str) -> None:
        super().__init__(f"A category named {name!r} already exists", {"name": name})


class CategoryLimitError(RuleViolationError):
    code = "category_limit"

    def __init__(self, limit: int) -> None:
        super().__init__(f"A store has at most {limit} categories", {"limit": limit})


class CategoryOrderMismatchError(RuleViolationError):
    code = "category_order_mismatch"

    def __init__(self) -> None:
        super().__init__("categoryIds must list each of the store's categories exactly once")


class InvalidWeightUnitError(InvalidInputError):
    code = "invalid_weight_unit"

    def __init__(self, unit: str) -> None:
        super().__init__(f"unit of a weighed product must be one of {WEIGHT_UNITS}, not {unit!r}", {"unit": unit})


class StockAlreadyTrackedError(RuleViolationError):
    code = "stock_already_tracked"

    def __init__(self, product: Product) -> None:
        message = f"Stock of product {product.id} is tracked; change it with POST /stock-adjustments"
        super().__init__(message, _describe_product(product))


class StockNotTrackedError(RuleViolationError):
    code = "stock_not_tracked"

    def __init__(self, product: Product) -> None:
        super().__init__(f"Stock of product {product.id} is not tracked", _describe_product(product))
