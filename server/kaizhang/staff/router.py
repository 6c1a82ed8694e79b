from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from kaizhang.access.dependencies import ReadAccess, WriteAccess
from kaizhang.access.transactions import OWNER
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.staff import employment
from kaizhang.staff.models import Staff
from kaizhang.staff.schemas import StaffInput, StaffNamePage, StaffOutput, StaffPage, StaffPatch

router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
def list_staff(query: Annotated[PageQuery, Query()], access: ReadAccess) -> StaffPage:
    with access.read(OWNER) as transaction:
        statement = select(Staff).where(Staff.store_id == access.store_id, Staff.phone.is_not(None))
        rows, next_cursor = fetch_page(transaction.session, statement, query, [Staff.id], descending=False)
        return StaffPage.model_validate({"items": rows, "next_cursor": next_cursor})


@router.get("/names")
def list_staff_names(query: Annotated[PageQuery, Query()], access: ReadAccess) -> StaffNamePage:
    """The active staff, for choosing who performed a service."""
    with access.read() as transaction:
        statement = select(Staff).where(Staff.store_id == access.store_id, Staff.active_phone.is_not(None))
        rows, next_cursor = fetch_page(transaction.session, statement, query, [Staff.id], descending=False)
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
