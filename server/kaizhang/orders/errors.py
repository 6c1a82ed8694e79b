from uuid import UUID

from kaizhang.core.errors import InvalidInputError, RuleViolationError
from kaizhang.core.schemas import MAX_AMOUNT_CENTS


class AmountLimitExceededError(InvalidInputError):
    code = "amount_limit_exceeded"

    def __init__(self, subtotal_cents: int) -> None:
        super().__init__(
            f"subtotalCents {subtotal_cents} exceeds the amount limit of {MAX_AMOUNT_CENTS}",
            {"subtotalCents": subtotal_cents, "maxCents": MAX_AMOUNT_CENTS},
        )


class InconsistentAmountsError(InvalidInputError):
    """The amounts of a queued sale do not add up."""

    code = "inconsistent_amounts"


class CouponMinSpendNotMetError(RuleViolationError):
    code = "coupon_min_spend_not_met"

    def __init__(self, subtotal_cents: int, min_spend_cents: int) -> None:
        super().__init__(
            f"subtotalCents {subtotal_cents} is below the coupon's minSpendCents {min_spend_cents}",
            {"subtotalCents": subtotal_cents, "minSpendCents": min_spend_cents},
        )


class PriceChangedError(RuleViolationError):
    code = "price_changed"

    def __init__(self, expected_cents: int, total_cents: int) -> None:
        super().__init__(
            f"The request expects a total of {expected_cents}, but the server's total is {total_cents}",
            {"expectedCents": expected_cents, "totalCents": total_cents},
        )


class ProductArchivedError(RuleViolationError):
    code = "product_archived"

    def __init__(self, product_id: UUID, name: str) -> None:
        super().__init__(f"Product {product_id} is archived", {"productId": product_id, "name": name})


class MemberRequiredError(RuleViolationError):
    code = "member_required"

    def __init__(self) -> None:
        super().__init__(
            "Stored value, on-account, a coupon, a visit card and every kind other than sale require a memberId"
        )


class PlanTypeMismatchError(RuleViolationError):
    code = "plan_type_mismatch"

    def __init__(self, plan_type: str, kind: str) -> None:
        super().__init__(
            f"A plan of type {plan_type} cannot be sold in an order of kind {kind}", {"type": plan_type, "kind": kind}
        )


class SettlementPendingError(RuleViolationError):
    code = "settlement_pending"

    def __init__(self, order_id: UUID) -> None:
        super().__init__(
            f"The member's debt settlement {order_id} is pending; pay or cancel it first", {"orderId": order_id}
        )


class OrderNotPendingError(RuleViolationError):
    code = "order_not_pending"

    def __init__(self, order_id: UUID, status: str) -> None:
        super().__init__(f"Order {order_id} has status {status}, not pending", {"orderId": order_id, "status": status})


class PaymentExceedsDueError(RuleViolationError):
    code = "payment_exceeds_due"

    def __init__(self, amount_cents: int, due_cents: int) -> None:
        super().__init__(
            f"amountCents {amount_cents} exceeds the {due_cents} that no succeeded or unresolved payment covers",
            {"amountCents": amount_cents, "dueCents": due_cents},
        )


class SecondPaymentBelowDueError(RuleViolationError):
    code = "second_payment_below_due"

    def __init__(self, amount_cents: int, due_cents: int) -> None:
        super().__init__(
            f"An order has at most 2 payments, so amountCents {amount_cents} must equal the remainder {due_cents}",
            {"amountCents": amount_cents, "dueCents": due_cents},
        )


class PaymentMethodNotAllowedError(RuleViolationError):
    code = "payment_method_not_allowed"

    def __init__(self, method: str, kind: str) -> None:
        super().__init__(f"Method {method} cannot pay an order of kind {kind}", {"method": method, "kind": kind})


class ExternalPaymentsDisabledError(RuleViolationError):
    code = "external_payments_disabled"

    def __init__(self) -> None:
        super().__init__("Method external requires the store setting externalPaymentsEnabled")
