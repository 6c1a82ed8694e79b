from typing import Annotated

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess
from kaizhang.access.transactions import OWNER
from kaizhang.order_search import coupon_sales, listing
from kaizhang.order_search.schemas import CouponSalesOutput, OrderListQuery, OrderPage

router = APIRouter(tags=["orders"])


@router.get("/orders")
def list_orders(query: Annotated[OrderListQuery, Query()], access: ReadAccess) -> OrderPage:
    with access.read() as transaction:
        return listing.list_orders(transaction, query)


@router.get("/coupon-sales")
def get_coupon_sales(access: ReadAccess) -> CouponSalesOutput:
    with access.read(OWNER) as transaction:
        return CouponSalesOutput(month_sales_cents=coupon_sales.sum_month_sales_cents(transaction))
