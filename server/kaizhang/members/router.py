from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.access.idempotency import hash_request, run_once
from kaizhang.access.transactions import OWNER
from kaizhang.core.paging import PageQuery
from kaizhang.members import adjustments, balance_returns, cards, coupon_router, ledger, lookup, profiles, search
from kaizhang.members.outputs import build_card_output, build_detail_output, build_member_output
from kaizhang.members.schemas import (
    BalanceReturnInput,
    BalanceReturnOutput,
    CreatedRowOutput,
    LedgerEntryPage,
    MemberCardOutput,
    MemberCardPatch,
    MemberCountsOutput,
    MemberDetailOutput,
    MemberInput,
    MemberPage,
    MemberQuery,
    MemberTotalsOutput,
    OpeningInput,
    PointsAdjustmentInput,
)
from kaizhang.staff.models import Permission

router = APIRouter(tags=["members"])
router.include_router(coupon_router.router)


@router.get("/members")
def list_members(query: Annotated[MemberQuery, Query()], access: ReadAccess) -> MemberPage:
    with access.read() as transaction:
        rows, next_cursor = search.list_members(transaction, query)
        return MemberPage(items=[build_member_output(row, transaction.today) for row in rows], next_cursor=next_cursor)


@router.get("/members/counts")
def get_member_counts(access: ReadAccess) -> MemberCountsOutput:
    with access.read() as transaction:
        return search.count_members(transaction)


@router.post("/members", status_code=201)
def create_member(body: MemberInput, access: WriteAccess) -> MemberDetailOutput:
    with access.write() as transaction:
        return build_detail_output(transaction, profiles.create_member(transaction, body))


@router.get("/members/{member_id}")
def get_member(member_id: UUID, access: ReadAccess) -> MemberDetailOutput:
    with access.read() as transaction:
        return build_detail_output(transaction, lookup.get_member(transaction, member_id, include_erased=True))


@router.get("/members/{member_id}/ledger")
def list_ledger_entries(member_id: UUID, query: Annotated[PageQuery, Query()], access: ReadAccess) -> LedgerEntryPage:
    with access.read() as transaction:
        rows, next_cursor = ledger.list_entries(transaction, member_id, query)
        return LedgerEntryPage.model_validate({"items": rows, "next_cursor": next_cursor})


@router.post("/members/{member_id}/points-adjustments", status_code=201)
def adjust_points(member_id: UUID, body: PointsAdjustmentInput, access: WriteAccess) -> MemberTotalsOutput:
    with access.write(Permission.ADJUST_POINTS) as transaction:

        def write() -> MemberTotalsOutput:
            member = adjustments.change_points(transaction, member_id, body.points_delta, body.reason)
            return MemberTotalsOutput.model_validate(member)

        return run_once(transaction, body.client_ref, hash_request(body, member_id), MemberTotalsOutput, write)


@router.post("/members/{member_id}/openings", status_code=201)
def record_opening(member_id: UUID, body: OpeningInput, access: WriteAccess) -> MemberTotalsOutput:
    """Add the balance, points and visits that remain on a paper card."""
    with access.write(OWNER) as transaction:

        def write() -> MemberTotalsOutput:
            return MemberTotalsOutput.model_validate(adjustments.record_opening(transaction, member_id, body))

        return run_once(transaction, body.client_ref, hash_request(body, member_id), MemberTotalsOutput, write)


@router.post("/members/{member_id}/balance-returns", status_code=201)
def return_balance(member_id: UUID, body: BalanceReturnInput, access: WriteAccess) -> BalanceReturnOutput:
    with access.write(OWNER) as transaction:

        def write() -> CreatedRowOutput:
            return CreatedRowOutput.model_validate(balance_returns.return_balance(transaction, member_id, body))

        # Only the id is stored, because the full output names the member.
        created = run_once(transaction, body.client_ref, hash_request(body, member_id), CreatedRowOutput, write)
        return balance_returns.load_return_output(transaction, created.id)


@router.get("/balance-returns/{balance_return_id}")
def get_balance_return(balance_return_id: UUID, access: ReadAccess) -> BalanceReturnOutput:
    with access.read() as transaction:
        return balance_returns.load_return_output(transaction, balance_return_id)


@router.patch("/member-cards/{card_id}")
def extend_card(card_id: UUID, body: MemberCardPatch, access: WriteAccess) -> MemberCardOutput:
    with access.write(OWNER) as transaction:
        return build_card_output(cards.extend_card(transaction, card_id, body.expires_at), transaction.today)
