from typing import Annotated

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.core.paging import PageQuery
from kaizhang.shifts import handover
from kaizhang.shifts.schemas import HandoverInput, OpenShiftOutput, ShiftOutput, ShiftPage

router = APIRouter(prefix="/shifts", tags=["shifts"])


@router.get("/current")
def get_open_shift(access: ReadAccess) -> OpenShiftOutput:
    with access.read() as transaction:
        return handover.load_open_shift(transaction)


@router.post("", status_code=201)
def create_handover(body: HandoverInput, access: WriteAccess) -> ShiftOutput:
    with access.write() as transaction:
        return ShiftOutput.model_validate(handover.hand_over_shift(transaction, body))


@router.get("")
def list_shifts(query: Annotated[PageQuery, Query()], access: ReadAccess) -> ShiftPage:
    """The owner sees every handover, and a clerk their own."""
    with access.read() as transaction:
        rows, next_cursor = handover.list_shifts(transaction, query)
        return ShiftPage.model_validate({"items": rows, "next_cursor": next_cursor})
