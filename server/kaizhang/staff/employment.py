"""Listing, adding, changing and deactivating a store's staff."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from kaizhang.access.transactions import StoreTransaction
from kaizhang.auth.sign_ins import revoke_staff_sign_ins
from kaizhang.core.errors import NotFoundError
from kaizhang.core.models import generate_id
from kaizhang.core.paging import PageQuery, fetch_page
from kaizhang.staff.errors import DuplicateStaffPhoneError, OwnerImmutableError, PhoneActiveElsewhereError
from kaizhang.staff.models import Permission, Role, Staff
from kaizhang.staff.schemas import StaffInput, StaffPatch


def list_staff(
    transaction: StoreTransaction, query: PageQuery, *, include_inactive: bool
) -> tuple[list[Staff], str | None]:
    """A clerk who deleted their account has neither phone column, and is never listed."""
    phone = Staff.phone if include_inactive else Staff.active_phone
    statement = select(Staff).where(Staff.store_id == transaction.store.id, phone.is_not(None))
    return fetch_page(transaction.session, statement, query, [Staff.id], descending=False)


def add_clerk(transaction: StoreTransaction, body: StaffInput) -> Staff:
    session = transaction.session
    existing = session.scalar(select(Staff).where(Staff.store_id == transaction.store.id, Staff.phone == body.phone))
    if existing is not None:
        raise DuplicateStaffPhoneError(existing.id)
    clerk = Staff(
        id=generate_id(),
        store_id=transaction.store.id,
        name=body.name,
        phone=body.phone,
        role=Role.CLERK,
        permissions=list(body.permissions),
        created_at=transaction.now,
    )
    session.add(clerk)
    activate_staff(session, clerk)
    transaction.publish("staff")
    return clerk


def update_staff(transaction: StoreTransaction, staff_id: UUID, body: StaffPatch) -> Staff:
    staff = transaction.get_row(Staff, staff_id)
    # Deleting an account clears this row from another store's transaction.
    transaction.session.refresh(staff, with_for_update=True)
    if staff.phone is None:
        raise NotFoundError("Staff", staff_id)
    if body.name is not None:
        staff.name = body.name
    if body.permissions is not None:
        if staff.is_owner and set(body.permissions) != set(Permission):
            raise OwnerImmutableError
        staff.permissions = list(body.permissions)
    if body.active is True:
        activate_staff(transaction.session, staff)
    elif body.active is False:
        deactivate_clerk(transaction, staff)
    transaction.publish("staff")
    return staff


def activate_staff(session: Session, staff: Staff) -> None:
    """Stores share no lock, so the unique index on `active_phone` decides which of two gets the phone."""
    phone = staff.active_phone = staff.phone
    try:
        session.flush()
    except IntegrityError as error:
        raise PhoneActiveElsewhereError(str(phone)) from error


def deactivate_clerk(transaction: StoreTransaction, staff: Staff) -> None:
    if staff.is_owner:
        raise OwnerImmutableError
    staff.active_phone = None
    revoke_staff_sign_ins(transaction.session, staff.id)
    transaction.publish("staff")
