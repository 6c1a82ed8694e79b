from uuid import UUID

from kaizhang.core.errors import PermissionDeniedError, RuleViolationError
from kaizhang.members.models import Member


class MemberNotSettledError(RuleViolationError):
    code = "member_not_settled"

    def __init__(self, member: Member) -> None:
        super().__init__(
            f"Member {member.id} has balanceCents {member.balance_cents} and debtCents {member.debt_cents}",
            {"balanceCents": member.balance_cents, "debtCents": member.debt_cents},
        )


class MemberHasOpenOrderError(RuleViolationError):
    code = "member_has_open_order"

    def __init__(self, member: Member, order_number: str) -> None:
        super().__init__(
            f"Order {order_number} of member {member.id} is pending or has a pending refund", {"number": order_number}
        )


class PhoneChangeDeniedError(PermissionDeniedError):
    code = "member_phone_change_denied"

    def __init__(self, member_id: UUID) -> None:
        super().__init__(f"Member {member_id} has a balance or a card, so only the owner changes phone or cardNumber")
