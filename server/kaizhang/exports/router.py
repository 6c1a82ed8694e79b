from typing import Annotated

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess
from kaizhang.exports.member_sheets import build_ledger_sheets, build_member_sheets
from kaizhang.exports.order_sheets import build_order_sheets
from kaizhang.exports.product_sheets import build_product_sheets
from kaizhang.exports.responses import WorkbookResponse, build_workbook_response
from kaizhang.exports.schemas import ExportQuery, PeriodExportQuery

router = APIRouter(prefix="/exports", tags=["exports"], default_response_class=WorkbookResponse)


@router.get("/products")
async def export_products(query: Annotated[ExportQuery, Query()], access: ReadAccess) -> WorkbookResponse:
    return await build_workbook_response(access, "products", build_product_sheets(access.store_id), query.language)


@router.get("/members")
async def export_members(query: Annotated[ExportQuery, Query()], access: ReadAccess) -> WorkbookResponse:
    return await build_workbook_response(access, "members", build_member_sheets(access.store_id), query.language)


@router.get("/ledger")
async def export_ledger(query: Annotated[PeriodExportQuery, Query()], access: ReadAccess) -> WorkbookResponse:
    return await build_workbook_response(access, "ledger", build_ledger_sheets(access.store_id, query), query.language)


@router.get("/orders")
async def export_orders(query: Annotated[PeriodExportQuery, Query()], access: ReadAccess) -> WorkbookResponse:
    return await build_workbook_response(access, "orders", build_order_sheets(access.store_id, query), query.language)
