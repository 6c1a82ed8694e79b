from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.shifts.handover import hand_over_shift, load_open_shift
from kaizhang.shifts.models import Shift
from kaizhang.shifts.schemas import HandoverInput, OpenShiftOutput, ShiftOutput, ShiftPage

router = APIRouter(prefix="/shifts", tags=["shifts"])


@router.get("/current")
def get_open_shift(access: ReadAccess) -> OpenShiftOutput:
    with access.read() as transaction:
        return load_open_shift(transaction)


@router.post("", status_code=201)
def create_handover(body: HandoverInput, access: WriteAccess) -> ShiftOutput:
    with access.write() as transaction:
        return ShiftOutput.model_validate(hand_over_shift(transaction, body))


@router.get("")
def list_shifts(query: Annotated[PageQuery, Query()], access: ReadAccess) -> ShiftPage:
    """The owner sees every handover, and a clerk their own."""
    with access.read() as transaction:
        statement = select(Shift).where(Shift.store_id == access.store_id).options(joinedload(Shift.staff))
        if not transaction.staff.is_owner:
            statement = statement.where(Shift.staff_id == transaction.staff.id)
        rows, next_cursor = fetch_page(transaction.session, statement, query, [Shift.id])
        return ShiftPage.model_validate({"items": rows, "next_cursor": next_cursor})
