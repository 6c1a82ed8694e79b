from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.core.paging import PageQuery
from kaizhang.staff import employment
from kaizhang.staff.schemas import StaffInput, StaffNamePage, StaffOutput, StaffPage, StaffPatch

router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
def list_staff(query: Annotated[PageQuery, Query()], access: ReadAccess) -> StaffPage:
    with access.read(OWNER) as transaction:
        rows, next_cursor = employment.list_staff(transaction, query, include_inactive=True)
        return StaffPage.model_validate({"items": rows, "next_cursor": next_cursor})


@router.get("/names")
def list_staff_names(query: Annotated[PageQuery, Query()], access: ReadAccess) -> StaffNamePage:
    """The active staff, for choosing who performed a service."""
    with access.read() as transaction:
        rows, next_cursor = employment.list_staff(transaction, query, include_inactive=False)
        return StaffNamePage.model_validate({"items": rows, "next_cursor": next_cursor})


@router.post("", status_code=201)
def create_staff(body: StaffInput, access: WriteAccess) -> StaffOutput:
    with access.write(OWNER) as transaction:
        return StaffOutput.model_validate(employment.add_clerk(transaction, body))


@router.patch("/{staff_id}")
def update_staff(staff_id: UUID, body: StaffPatch, access: WriteAccess) -> StaffOutput:
    with access.write(OWNER) as transaction:
        return StaffOutput.model_validate(employment.update_staff(transaction, staff_id, body))


@router.post("/leave", status_code=204)
def leave_store(access: WriteAccess) -> None:
    with access.write() as transaction:
        employment.deactivate_clerk(transaction, transaction.staff)
