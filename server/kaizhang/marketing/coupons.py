from datetime import date
from uuid import UUID

from sqlalchemy import select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.core.models import generate_id
from kaizhang.core.outputs import build_output
from kaizhang.core.paging import fetch_page
from kaizhang.marketing.errors import CouponNotIssuingError, CouponQuantityExceededError, CouponTotalBelowIssuedError
from kaizhang.marketing.models import Coupon, CouponState
from kaizhang.marketing.schemas import CouponInput, CouponOutput, CouponPatch, PromotionQuery


def list_coupons(transaction: StoreTransaction, query: PromotionQuery) -> tuple[list[Coupon], str | None]:
    statement = select(Coupon).where(Coupon.store_id == transaction.store.id)
    if query.current:
        statement = statement.where(Coupon.valid_to >= transaction.today)
    return fetch_page(transaction.session, statement, query, [Coupon.valid_to, Coupon.id])


def create_coupon(transaction: StoreTransaction, body: CouponInput) -> Coupon:
    coupon = Coupon(
        id=generate_id(),
        store_id=transaction.store.id,
        stopped=False,
        issued_count=0,
        redeemed_count=0,
        **body.model_dump(),
    )
    transaction.session.add(coupon)
    transaction.publish("marketing")
    return coupon


def update_coupon(transaction: StoreTransaction, coupon_id: UUID, body: CouponPatch) -> Coupon:
    coupon = transaction.get_row(Coupon, coupon_id)
    if body.total_qty is not None and body.total_qty < coupon.issued_count:
        raise CouponTotalBelowIssuedError(body.total_qty, coupon.issued_count)
    for name, value in body.get_changes(frozenset({"points_cost"})).items():
        setattr(coupon, name, value)
    transaction.publish("marketing", "members")
    return coupon


def reserve_quantity(transaction: StoreTransaction, coupon: Coupon, requested_count: int) -> None:
    """Count `requested_count` coupons as issued, or refuse them all."""
    state = coupon.get_state(transaction.today)
    if state in (CouponState.STOPPED, CouponState.EXPIRED):
        raise CouponNotIssuingError(coupon, state)
    remaining_count = coupon.total_qty - coupon.issued_count
    if requested_count > remaining_count:
        raise CouponQuantityExceededError(remaining_count, requested_count)
    coupon.issued_count += requested_count
    transaction.publish("marketing")


def build_coupon_output(coupon: Coupon, today: date) -> CouponOutput:
    return build_output(CouponOutput, coupon, state=coupon.get_state(today))
