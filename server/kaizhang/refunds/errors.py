from uuid import UUID

from kaizhang.core.errors import RuleViolationError
from kaizhang.core.quantities import format_thousandths


class OrderNotRefundableError(RuleViolationError):
    code = "order_not_refundable"

    def __init__(self, order_id: UUID, status: str) -> None:
        super().__init__(
            f"Order {order_id} has status {status}, not paid or partially_refunded",
            {"orderId": order_id, "status": status},
        )


class NothingToRefundError(RuleViolationError):
    code = "nothing_to_refund"

    def __init__(self, order_id: UUID) -> None:
        super().__init__(f"Order {order_id} has no money, lines or visits left to refund", {"orderId": order_id})


class RefundExceedsPaidError(RuleViolationError):
    code = "refund_exceeds_paid"

    def __init__(self, amount_cents: int, refundable_cents: int) -> None:
        super().__init__(
            f"amountCents {amount_cents} exceeds the {refundable_cents} that remains paid",
            {"amountCents": amount_cents, "refundableCents": refundable_cents},
        )


class RefundExceedsSoldError(RuleViolationError):
    code = "refund_exceeds_sold"

    def __init__(self, order_line_id: UUID, name: str, refundable_thousandths: int) -> None:
        refundable_qty = format_thousandths(refundable_thousandths)
        super().__init__(
            f"qty exceeds the {refundable_qty} of line {order_line_id} that has not been refunded",
            {"orderLineId": order_line_id, "name": name, "refundableQty": refundable_qty},
        )


class PartialTopupRefundError(RuleViolationError):
    code = "partial_topup_refund"

    def __init__(self, amount_cents: int, refundable_cents: int) -> None:
        super().__init__(
            f"A top-up is refunded whole, but amountCents {amount_cents} is below {refundable_cents}",
            {"amountCents": amount_cents, "refundableCents": refundable_cents},
        )


class TopupAlreadySpentError(RuleViolationError):
    code = "topup_already_spent"

    def __init__(self, paid_balance_cents: int, price_cents: int, bonus_balance_cents: int, bonus_cents: int) -> None:
        super().__init__(
            f"The balance's paid part {paid_balance_cents} and bonus part {bonus_balance_cents} do not cover "
            f"the top-up's price {price_cents} and bonus {bonus_cents}",
            {"balanceCents": paid_balance_cents + bonus_balance_cents, "creditCents": price_cents + bonus_cents},
        )
