from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from kaizhang.catalog.barcodes import normalize_barcode
from kaizhang.catalog.models import MAX_PLU, MAX_REASON_LENGTH, MAX_UNIT_LENGTH, StockEntryType
from kaizhang.core.paging import Page, PageQuery
from kaizhang.core.schemas import (
    MAX_NAME_LENGTH,
    Cents,
    InputModel,
    Name,
    OutputModel,
    PatchModel,
    QuantityOutput,
    SignedQuantity,
)

MAX_CATEGORY_COUNT = 1000
MAX_ADJUSTMENT_LINE_COUNT = 500
MAX_FEED_PAGE_SIZE = 1000


def _check_not_negative(thousandths: int) -> int:
    if thousandths < 0:
        raise ValueError("must be at least 0")
    return thousandths


Barcode = Annotated[str, StringConstraints(max_length=200), AfterValidator(normalize_barcode)]
Plu = Annotated[int, Field(strict=True, ge=1, le=MAX_PLU)]
Unit = Annotated[str, StringConstraints(min_length=1, max_length=MAX_UNIT_LENGTH)]
PhotoUrl = Annotated[str, StringConstraints(pattern=r"^/uploads/[0-9a-f]{32}/[0-9a-f]{32}\.webp$")]
UnsignedQuantity = Annotated[SignedQuantity, AfterValidator(_check_not_negative)]


class CategoryInput(InputModel):
    name: Name


class CategoryOrderInput(InputModel):
    category_ids: list[UUID] = Field(max_length=MAX_CATEGORY_COUNT)


class CategoryOutput(OutputModel):
    id: UUID
    name: str
    sort: int


class CategoryPage(Page[CategoryOutput]):
    pass


class ProductInput(InputModel):
    client_ref: UUID | None = None
    name: Name
    price_cents: Cents
    category_id: UUID | None = None
    cost_cents: Cents | None = None
    barcode: Barcode | None = None
    plu: Plu | None = None
    unit: Unit | None = Field(None, description="Defaults to kg for a weighed product, and otherwise to 件.")
    weighed: bool = False
    is_service: bool = False
    stock_thousandths: SignedQuantity | None = Field(None, alias="stock")
    low_stock_threshold_thousandths: UnsignedQuantity | None = Field(None, alias="lowStockThreshold")
    photo_url: PhotoUrl | None = None


class ProductPatch(PatchModel):
    name: Name | None = None
    price_cents: Cents | None = None
    category_id: UUID | None = None
    cost_cents: Cents | None = None
    barcode: Barcode | None = None
    plu: Plu | None = None
    unit: Unit | None = None
    weighed: bool | None = None
    is_service: bool | None = None
    stock_thousandths: SignedQuantity | None = Field(
        None, alias="stock", description="A quantity starts tracking the product's stock, and null stops it."
    )
    low_stock_threshold_thousandths: UnsignedQuantity | None = Field(None, alias="lowStockThreshold")
    photo_url: PhotoUrl | None = None
    archived: bool | None = None


class ProductOutput(OutputModel):
    id: UUID
    category_id: UUID | None
    name: str
    pinyin_initials: str
    price_cents: int
    cost_cents: int | None = Field(description="Always null for a clerk.")
    barcode: str | None
    plu: int | None
    unit: str
    weighed: bool
    is_service: bool
    stock_thousandths: QuantityOutput | None = Field(alias="stock")
    low_stock_threshold_thousandths: QuantityOutput | None = Field(alias="lowStockThreshold")
    photo_url: str | None
    archived: bool


class ProductQuery(PageQuery):
    search: str | None = Field(None, max_length=MAX_NAME_LENGTH)
    category_id: UUID | None = None
    low_stock: bool = False
    archived: bool = False


class ProductPage(Page[ProductOutput]):
    pass


class CatalogQuery(PageQuery):
    since_version: int = Field(0, ge=0, lt=2**63)
    limit: int = Field(MAX_FEED_PAGE_SIZE, ge=1, le=MAX_FEED_PAGE_SIZE)


class CatalogChanges(Page[ProductOutput]):
    version: int = Field(description="On the last page, the `sinceVersion` of the next request.")
    categories: list[CategoryOutput] = Field(description="Every category, changed or not.")


class StockAdjustmentLine(InputModel):
    product_id: UUID
    qty_thousandths: UnsignedQuantity = Field(alias="qty", description="Received, counted or written off.")
    unit_cost_cents: Cents | None = Field(None, description="On a receipt, becomes the product's cost.")


class StockAdjustmentInput(InputModel):
    client_ref: UUID
    type: Literal["receipt", "count", "waste"]
    reason: str | None = Field(None, max_length=MAX_REASON_LENGTH)
    lines: list[StockAdjustmentLine] = Field(min_length=1, max_length=MAX_ADJUSTMENT_LINE_COUNT)

    @model_validator(mode="after")
    def check_lines(self) -> Self:
        if len({line.product_id for line in self.lines}) < len(self.lines):
            raise ValueError("lines must not repeat a productId")
        if self.type != "count" and any(line.qty_thousandths == 0 for line in self.lines):
            raise ValueError(f"qty must be greater than 0 when type is {self.type}")
        if self.type != "receipt" and any(line.unit_cost_cents is not None for line in self.lines):
            raise ValueError("unitCostCents requires type receipt")
        return self


class StockAdjustmentOutput(OutputModel):
    products: list[ProductOutput]


class StockEntryOutput(OutputModel):
    id: UUID
    type: StockEntryType
    change_thousandths: QuantityOutput = Field(alias="change")
    stock_thousandths: QuantityOutput = Field(alias="stock")
    unit_cost_cents: int | None
    reason: str | None
    order_id: UUID | None
    staff_name: str | None = None
    created_at: datetime


class StockEntryPage(Page[StockEntryOutput]):
    pass
