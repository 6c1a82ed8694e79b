from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT
from kaizhang.orders.models import Order, Payment, PaymentMethod

CENTS_PER_YUAN = 100


def earns_points(order: Order, payment: Payment) -> bool:
    return order.member is not None and order.kind.is_revenue and payment.method is not PaymentMethod.STORED_VALUE


def calculate_points(order: Order, eligible_cents: int) -> int:
    """Return the whole points for `eligible_cents` at the rate that applied when `order` was paid."""
    return eligible_cents * order.points_per_yuan_thousandths // (CENTS_PER_YUAN * THOUSANDTHS_PER_UNIT)
