from datetime import date
from uuid import UUID

from kaizhang.core.errors import RuleViolationError
from kaizhang.members.models import Member, MemberCard


class DuplicatePhoneError(RuleViolationError):
    code = "duplicate_member_phone"

    def __init__(self, member: Member) -> None:
        super().__init__(f"phone belongs to member {member.id}", {"memberId": member.id, "name": member.name})


class DuplicateCardNumberError(RuleViolationError):
    code = "duplicate_card_number"

    def __init__(self, member: Member) -> None:
        super().__init__(f"cardNumber belongs to member {member.id}", {"memberId": member.id, "name": member.name})


class MemberErasedError(RuleViolationError):
    code = "member_erased"

    def __init__(self, member_id: UUID) -> None:
        super().__init__(f"Member {member_id} was erased")


class InsufficientBalanceError(RuleViolationError):
    code = "insufficient_balance"

    def __init__(self, balance_cents: int, amount_cents: int) -> None:
        super().__init__(
            f"balanceCents {balance_cents} is below amountCents {amount_cents}",
            {"balanceCents": balance_cents, "amountCents": amount_cents},
        )


class SettlementExceedsDebtError(RuleViolationError):
    code = "settlement_exceeds_debt"

    def __init__(self, debt_cents: int, amount_cents: int) -> None:
        super().__init__(
            f"amountCents {amount_cents} exceeds debtCents {debt_cents}",
            {"debtCents": debt_cents, "amountCents": amount_cents},
        )


class InsufficientPointsError(RuleViolationError):
    code = "insufficient_points"

    def __init__(self, points: int, required_points: int) -> None:
        super().__init__(
            f"The member has {points} points, but {required_points} are required",
            {"points": points, "requiredPoints": required_points},
        )


class BalanceChangedError(RuleViolationError):
    code = "balance_changed"

    def __init__(self, balance_cents: int, expected_cents: int) -> None:
        super().__init__(
            f"The balance is {balance_cents}, but balanceCents was {expected_cents}", {"balanceCents": balance_cents}
        )


class PayoutExceedsPaidBalanceError(RuleViolationError):
    code = "payout_exceeds_paid_balance"

    def __init__(self, payout_cents: int, refundable_cents: int) -> None:
        super().__init__(
            f"payoutCents {payout_cents} exceeds the balance less its bonus part, {refundable_cents}",
            {"refundableCents": refundable_cents},
        )


class CardOfOtherMemberError(RuleViolationError):
    code = "card_of_other_member"

    def __init__(self, card_id: UUID, member_id: UUID) -> None:
        super().__init__(f"Card {card_id} does not belong to member {member_id}")


class CardCancelledError(RuleViolationError):
    code = "card_cancelled"

    def __init__(self, card: MemberCard) -> None:
        super().__init__(f"Card {card.id} is cancelled", {"name": card.name})


class CardExpiredError(RuleViolationError):
    code = "card_expired"

    def __init__(self, card: MemberCard) -> None:
        super().__init__(
            f"Card {card.id} expired after {card.expires_at}", {"name": card.name, "expiresAt": card.expires_at}
        )


class ProductNotCoveredError(RuleViolationError):
    code = "product_not_covered"

    def __init__(self, card: MemberCard, product_id: UUID | None) -> None:
        super().__init__(f"Card {card.id} does not cover productId {product_id}", {"name": card.name})


class InsufficientVisitsError(RuleViolationError):
    code = "insufficient_visits"

    def __init__(self, card: MemberCard, visit_count: int) -> None:
        super().__init__(
            f"Card {card.id} has {card.remaining_visits} visits, but {visit_count} are required",
            {"name": card.name, "remainingVisits": card.remaining_visits},
        )


class CardNotExtendedError(RuleViolationError):
    code = "card_not_extended"

    def __init__(self, card: MemberCard, expires_at: date | None) -> None:
        super().__init__(f"expiresAt {expires_at} is in the past or before the card's expiry, {card.expires_at}")


class CouponOfOtherMemberError(RuleViolationError):
    code = "coupon_of_other_member"

    def __init__(self, member_coupon_id: UUID, member_id: UUID) -> None:
        super().__init__(f"memberCouponId {member_coupon_id} does not belong to member {member_id}")


class CouponRedeemedError(RuleViolationError):
    code = "coupon_redeemed"

    def __init__(self, member_coupon_id: UUID) -> None:
        super().__init__(f"memberCouponId {member_coupon_id} is already redeemed")


class CouponNotStartedError(RuleViolationError):
    code = "coupon_not_started"

    def __init__(self, valid_from: date) -> None:
        super().__init__(f"The coupon is valid from {valid_from}", {"validFrom": valid_from})


class CouponExpiredError(RuleViolationError):
    code = "coupon_expired"

    def __init__(self, valid_to: date) -> None:
        super().__init__(f"The coupon expired after {valid_to}", {"validTo": valid_to})


class CouponNotExchangeableError(RuleViolationError):
    code = "coupon_not_exchangeable"

    def __init__(self, coupon_id: UUID) -> None:
        super().__init__(f"Coupon {coupon_id} has no pointsCost")
