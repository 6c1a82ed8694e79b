"""Giving coupons to members, and listing who holds or has redeemed them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, insert, select
from sqlalchemy.orm import joinedload

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.errors import NotFoundError
from kaizhang.core.models import generate_id
from kaizhang.core.outputs import build_output
from kaizhang.core.paging import fetch_page
from kaizhang.marketing.coupons import reserve_quantity
from kaizhang.marketing.models import Coupon
from kaizhang.members.adjustments import change_points
from kaizhang.members.coupon_schemas import CouponIssueInput, CouponIssueQuery, IssuedCouponOutput, IssuedCouponPage
from kaizhang.members.errors import CouponNotExchangeableError
from kaizhang.members.models import Member, MemberCoupon
from kaizhang.members.schemas import MemberFilter
from kaizhang.members.search import select_members


def select_recipients(transaction: StoreTransaction, coupon: Coupon, member_filter: MemberFilter) -> Select[Member]:
    """Select the members in `member_filter` who do not hold `coupon` unused."""
    holder_ids = select(MemberCoupon.member_id).where(
        MemberCoupon.coupon_id == coupon.id, MemberCoupon.redeemed_at.is_(None)
    )
    return select_members(transaction, member_filter).where(Member.id.not_in(holder_ids))


def issue_coupon(transaction: StoreTransaction, coupon_id: UUID, body: CouponIssueInput) -> int:
    """Give one coupon to each recipient, or to none if too few remain. Return the number issued."""
    coupon = transaction.get_row(Coupon, coupon_id)
    chosen_ids = set(body.member_ids or [])
    if body.filter is None:
        recipients = select_members(transaction).where(Member.id.in_(chosen_ids))
    else:
        recipients = select_recipients(transaction, coupon, body.filter)
    member_ids = set(transaction.session.scalars(recipients.with_only_columns(Member.id)))
    if missing_ids := chosen_ids - member_ids:
        raise NotFoundError("Member", min(missing_ids))
    _insert_member_coupons(transaction, coupon, member_ids)
    return len(member_ids)


def exchange_points(transaction: StoreTransaction, member_id: UUID, coupon_id: UUID) -> Member:
    coupon = transaction.get_row(Coupon, coupon_id)
    if coupon.points_cost is None:
        raise CouponNotExchangeableError(coupon_id)
    member = change_points(transaction, member_id, -coupon.points_cost, reason=coupon.name)
    _insert_member_coupons(transaction, coupon, [member.id])
    return member


def _insert_member_coupons(transaction: StoreTransaction, coupon: Coupon, member_ids: Collection[UUID]) -> None:
    reserve_quantity(transaction, coupon, len(member_ids))
    shared_values = {"store_id": coupon.store_id, "coupon_id": coupon.id, "issued_at": transaction.now}
    rows = [{"id": generate_id(), "member_id": member_id, **shared_values} for member_id in member_ids]
    if rows:
        transaction.session.execute(insert(MemberCoupon), rows)
    transaction.publish("members")


def list_issued_coupons(transaction: StoreTransaction, coupon_id: UUID, query: CouponIssueQuery) -> IssuedCouponPage:
    coupon = transaction.get_row(Coupon, coupon_id)
    statement = (
        select(MemberCoupon)
        .options(joinedload(MemberCoupon.member, innerjoin=True))
        .where(
            MemberCoupon.coupon_id == coupon.id,
            MemberCoupon.redeemed_at.is_not(None) if query.redeemed else MemberCoupon.redeemed_at.is_(None),
        )
    )
    sort_columns = [MemberCoupon.redeemed_at, MemberCoupon.id] if query.redeemed else [MemberCoupon.id]
    rows, next_cursor = fetch_page(transaction.session, statement, query, sort_columns)
    items = [
        build_output(IssuedCouponOutput, row, member_name=row.member.name, masked_phone=row.member.masked_phone)
        for row in rows
    ]
    return IssuedCouponPage(items=items, next_cursor=next_cursor)
