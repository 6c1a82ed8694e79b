from sqlalchemy import func, select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.clock import get_day_start
from kaizhang.members.models import MemberCoupon
from kaizhang.orders.models import Order, OrderStatus


def sum_month_sales_cents(transaction: StoreTransaction) -> int:
    """Sum the paid totals, less refunds, of the orders that redeemed a coupon this month."""
    statement = (
        select(func.sum(Order.total_cents - Order.refunded_cents))
        .join_from(MemberCoupon, Order, Order.id == MemberCoupon.redeemed_order_id)
        .where(
            MemberCoupon.store_id == transaction.store.id,
            MemberCoupon.redeemed_at >= get_day_start(transaction.today.replace(day=1)),
            Order.status != OrderStatus.PENDING,
        )
    )
    return int(transaction.session.scalar(statement) or 0)
