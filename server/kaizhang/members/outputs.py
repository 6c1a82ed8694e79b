"""Response bodies whose fields depend on the date or on related rows."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.outputs import build_output
from kaizhang.marketing.models import Coupon
from kaizhang.members.cards import count_remaining_visits, find_discount_pct
from kaizhang.members.models import Member, MemberCard, MemberCoupon
from kaizhang.members.schemas import MemberCardOutput, MemberCouponOutput, MemberDetailOutput, MemberOutput

MAX_LISTED_COUPON_COUNT = 200


def build_member_output(member: Member, today: date) -> MemberOutput:
    return build_output(
        MemberOutput,
        member,
        discount_pct=find_discount_pct(member, today),
        remaining_visits=count_remaining_visits(member, today),
    )


def build_card_output(card: MemberCard, today: date) -> MemberCardOutput:
    return build_output(MemberCardOutput, card, status=card.get_status(today))


def _build_member_coupon_output(member_coupon: MemberCoupon, today: date) -> MemberCouponOutput:
    return build_output(
        MemberCouponOutput,
        member_coupon.coupon,
        id=member_coupon.id,
        coupon_id=member_coupon.coupon_id,
        status=member_coupon.get_status(today),
        redeemed_order_id=member_coupon.redeemed_order_id,
    )


def build_detail_output(transaction: StoreTransaction, member: Member) -> MemberDetailOutput:
    today = transaction.today
    # This order puts the usable coupons first, so the limit drops only old ones.
    coupons = transaction.session.scalars(
        select(MemberCoupon)
        .join(MemberCoupon.coupon)
        .options(contains_eager(MemberCoupon.coupon))
        .where(MemberCoupon.member_id == member.id)
        .order_by(MemberCoupon.redeemed_at.is_not(None), Coupon.valid_to.desc(), MemberCoupon.id)
        .limit(MAX_LISTED_COUPON_COUNT)
    )
    return build_output(
        MemberDetailOutput,
        build_member_output(member, today),
        cards=[build_card_output(card, today) for card in member.cards],
        coupons=[_build_member_coupon_output(coupon, today) for coupon in coupons],
    )
