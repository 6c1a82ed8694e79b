from typing import Annotated

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess
from kaizhang.order_search import listing
from kaizhang.order_search.schemas import OrderListQuery, OrderPage

router = APIRouter(tags=["orders"])


@router.get("/orders")
def list_orders(query: Annotated[OrderListQuery, Query()], access: ReadAccess) -> OrderPage:
    with access.read() as transaction:
        return listing.list_orders(transaction, query)
