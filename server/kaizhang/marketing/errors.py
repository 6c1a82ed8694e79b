from uuid import UUID

from kaizhang.core.errors import InvalidInputError, RuleViolationError
from kaizhang.marketing.models import Coupon, CouponState


class CardPlanRetiredError(RuleViolationError):
    code = "card_plan_retired"

    def __init__(self, plan_id: UUID) -> None:
        super().__init__(f"Card plan {plan_id} is retired")


class MissingPlanTermError(InvalidInputError):
    def __init__(self, plan_type: str, term: str) -> None:
        super().__init__(f"A card plan of type '{plan_type}' requires {term}")


class CouponNotIssuingError(RuleViolationError):
    code = "coupon_not_issuing"

    def __init__(self, coupon: Coupon, state: CouponState) -> None:
        super().__init__(f"Coupon {coupon.id} cannot be issued in state '{state}'", {"state": state})


class CouponQuantityExceededError(RuleViolationError):
    code = "coupon_quantity_exceeded"

    def __init__(self, remaining_count: int, requested_count: int) -> None:
        super().__init__(
            f"{requested_count} coupons were requested, but {remaining_count} of totalQty remain",
            {"remainingCount": remaining_count, "requestedCount": requested_count},
        )


class CouponTotalBelowIssuedError(RuleViolationError):
    code = "coupon_total_below_issued"

    def __init__(self, total_qty: int, issued_count: int) -> None:
        super().__init__(
            f"totalQty {total_qty} is below the {issued_count} coupons already issued", {"issuedCount": issued_count}
        )
