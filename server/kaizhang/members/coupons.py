"""Redeeming a member's coupon on an order, and giving it back."""

from uuid import UUID

from sqlalchemy.orm import joinedload

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.errors import NotFoundError
from kaizhang.members.errors import (
    CouponExpiredError,
    CouponNotStartedError,
    CouponOfOtherMemberError,
    CouponRedeemedError,
)
from kaizhang.members.models import Member, MemberCoupon


def _get_member_coupon(transaction: StoreTransaction, member_coupon_id: UUID) -> MemberCoupon:
    options = [joinedload(MemberCoupon.coupon, innerjoin=True)]
    member_coupon = transaction.session.get(MemberCoupon, member_coupon_id, options=options)
    if member_coupon is None or member_coupon.store_id != transaction.store.id:
        raise NotFoundError("MemberCoupon", member_coupon_id)
    return member_coupon


def get_usable_coupon(transaction: StoreTransaction, member: Member, member_coupon_id: UUID) -> MemberCoupon:
    """Check the coupon's holder, status and dates. Pricing checks its minimum spend."""
    member_coupon = _get_member_coupon(transaction, member_coupon_id)
    coupon = member_coupon.coupon
    if member_coupon.member_id != member.id:
        raise CouponOfOtherMemberError(member_coupon_id, member.id)
    if member_coupon.redeemed_at is not None:
        raise CouponRedeemedError(member_coupon_id)
    if transaction.today < coupon.valid_from:
        raise CouponNotStartedError(coupon.valid_from)
    if transaction.today > coupon.valid_to:
        raise CouponExpiredError(coupon.valid_to)
    return member_coupon


def redeem_coupon(
    transaction: StoreTransaction,
    member_coupon: MemberCoupon,
    *,
    order_id: UUID,
    order_number: str,
    order_total_cents: int,
) -> None:
    member_coupon.redeemed_at = transaction.now
    member_coupon.redeemed_order_id = order_id
    member_coupon.redeemed_order_number = order_number
    member_coupon.redeemed_order_total_cents = order_total_cents
    member_coupon.coupon.redeemed_count += 1
    transaction.publish("members", "marketing")


def release_coupon(transaction: StoreTransaction, member_coupon_id: UUID) -> None:
    """Undo `redeem_coupon`, whatever the date."""
    member_coupon = _get_member_coupon(transaction, member_coupon_id)
    member_coupon.redeemed_at = None
    member_coupon.redeemed_order_id = None
    member_coupon.redeemed_order_number = None
    member_coupon.redeemed_order_total_cents = None
    member_coupon.coupon.redeemed_count -= 1
    transaction.publish("members", "marketing")


def is_coupon_returnable(transaction: StoreTransaction, member_coupon_id: UUID) -> bool:
    return transaction.today <= _get_member_coupon(transaction, member_coupon_id).coupon.valid_to
