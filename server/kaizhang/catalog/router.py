from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.access.idempotency import hash_request, run_once
from kaizhang.access.transactions import OWNER
from kaizhang.catalog import categories, products, queries, stock_adjustments
from kaizhang.catalog.models import Category, Product
from kaizhang.catalog.schemas import (
    CatalogChanges,
    CatalogQuery,
    CategoryInput,
    CategoryOrderInput,
    CategoryOutput,
    CategoryPage,
    ProductInput,
    ProductOutput,
    ProductPage,
    ProductPatch,
    ProductQuery,
    StockAdjustmentInput,
    StockAdjustmentOutput,
    StockEntryPage,
)
from kaizhang.core.paging import PageQuery

router = APIRouter(tags=["catalog"])


def _build_category_page(rows: list[Category]) -> CategoryPage:
    return CategoryPage(items=[CategoryOutput.model_validate(row) for row in rows], next_cursor=None)


@router.get("/catalog")
def get_catalog_changes(query: Annotated[CatalogQuery, Query()], access: ReadAccess) -> CatalogChanges:
    with access.read() as transaction:
        return queries.get_catalog_changes(transaction, query)


@router.get("/categories")
def list_categories(access: ReadAccess) -> CategoryPage:
    with access.read() as transaction:
        return _build_category_page(categories.list_categories(transaction))


@router.post("/categories", status_code=201)
def create_category(body: CategoryInput, access: WriteAccess) -> CategoryOutput:
    with access.write(OWNER) as transaction:
        return CategoryOutput.model_validate(categories.create_category(transaction, body.name))


@router.put("/category-order")
def reorder_categories(body: CategoryOrderInput, access: WriteAccess) -> CategoryPage:
    with access.write(OWNER) as transaction:
        return _build_category_page(categories.reorder_categories(transaction, body.category_ids))


@router.patch("/categories/{category_id}")
def rename_category(category_id: UUID, body: CategoryInput, access: WriteAccess) -> CategoryOutput:
    with access.write(OWNER) as transaction:
        return CategoryOutput.model_validate(categories.rename_category(transaction, category_id, body.name))


@router.delete("/categories/{category_id}", status_code=204)
def delete_category(category_id: UUID, access: WriteAccess) -> None:
    with access.write(OWNER) as transaction:
        categories.delete_category(transaction, category_id)


@router.get("/products")
def list_products(query: Annotated[ProductQuery, Query()], access: ReadAccess) -> ProductPage:
    with access.read() as transaction:
        return queries.list_products(transaction, query)


@router.post("/products", status_code=201)
def create_product(body: ProductInput, access: WriteAccess) -> ProductOutput:
    with access.write(OWNER) as transaction:

        def write() -> ProductOutput:
            return ProductOutput.model_validate(products.create_product(transaction, body))

        return run_once(transaction, body.client_ref, hash_request(body), ProductOutput, write)


@router.get("/products/{product_id}")
def get_product(product_id: UUID, access: ReadAccess) -> ProductOutput:
    with access.read() as transaction:
        return queries.build_product_output(transaction, transaction.get_row(Product, product_id))


@router.patch("/products/{product_id}")
def update_product(product_id: UUID, body: ProductPatch, access: WriteAccess) -> ProductOutput:
    with access.write(OWNER) as transaction:
        return ProductOutput.model_validate(products.update_product(transaction, product_id, body))


@router.get("/products/{product_id}/stock-entries")
def list_stock_entries(product_id: UUID, query: Annotated[PageQuery, Query()], access: ReadAccess) -> StockEntryPage:
    with access.read(OWNER) as transaction:
        return stock_adjustments.list_stock_entries(transaction, product_id, query)


@router.post("/stock-adjustments", status_code=201)
def adjust_stock(body: StockAdjustmentInput, access: WriteAccess) -> StockAdjustmentOutput:
    with access.write(OWNER) as transaction:

        def write() -> StockAdjustmentOutput:
            adjusted_products = stock_adjustments.adjust_stock(transaction, body)
            return StockAdjustmentOutput(products=[ProductOutput.model_validate(each) for each in adjusted_products])

        return run_once(transaction, body.client_ref, hash_request(body), StockAdjustmentOutput, write)
