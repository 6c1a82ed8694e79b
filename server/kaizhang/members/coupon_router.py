"""The coupon routes that involve members. `marketing` has those that define coupons."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.access.idempotency import hash_request, run_once
from kaizhang.access.transactions import OWNER
from kaizhang.marketing.models import Coupon
from kaizhang.members import coupon_issues
from kaizhang.members.coupon_schemas import (
    CouponExchangeInput,
    CouponIssueInput,
    CouponIssueOutput,
    CouponIssueQuery,
    IssuedCouponPage,
    RecipientCountOutput,
)
from kaizhang.members.schemas import MemberFilter, MemberTotalsOutput
from kaizhang.members.search import count_rows

router = APIRouter()


@router.post("/coupons/{coupon_id}/issues", status_code=201)
def issue_coupon(coupon_id: UUID, body: CouponIssueInput, access: WriteAccess) -> CouponIssueOutput:
    with access.write(OWNER) as transaction:

        def write() -> CouponIssueOutput:
            return CouponIssueOutput(issued_count=coupon_issues.issue_coupon(transaction, coupon_id, body))

        return run_once(transaction, body.client_ref, hash_request(body, coupon_id), CouponIssueOutput, write)


@router.get("/coupons/{coupon_id}/issues")
def list_issued_coupons(
    coupon_id: UUID, query: Annotated[CouponIssueQuery, Query()], access: ReadAccess
) -> IssuedCouponPage:
    with access.read(OWNER) as transaction:
        return coupon_issues.list_issued_coupons(transaction, coupon_id, query)


@router.get("/coupons/{coupon_id}/recipient-count")
def count_coupon_recipients(
    coupon_id: UUID, access: ReadAccess, member_filter: Annotated[MemberFilter, Query(alias="filter")]
) -> RecipientCountOutput:
    """The number of coupons that an issue to `filter` would take."""
    with access.read(OWNER) as transaction:
        recipients = coupon_issues.select_recipients(transaction, transaction.get_row(Coupon, coupon_id), member_filter)
        return RecipientCountOutput(recipient_count=count_rows(transaction, recipients))


@router.post("/members/{member_id}/coupon-exchanges", status_code=201)
def exchange_points(member_id: UUID, body: CouponExchangeInput, access: WriteAccess) -> MemberTotalsOutput:
    with access.write() as transaction:

        def write() -> MemberTotalsOutput:
            member = coupon_issues.exchange_points(transaction, member_id, body.coupon_id)
            return MemberTotalsOutput.model_validate(member)

        return run_once(transaction, body.client_ref, hash_request(body, member_id), MemberTotalsOutput, write)
