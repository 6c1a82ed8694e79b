"""An owner's deletion removes the whole store. A clerk's removes only their identity."""

from sqlalchemy import exists, select, update

from kaizhang.access.dependencies import StoreAccess
from kaizhang.access.transactions import StaffTransaction
from kaizhang.account_deletion.errors import ProviderMoneyUnresolvedError
from kaizhang.auth.sms_codes import consume_sms_code
from kaizhang.payments.models import ProviderCharge
from kaizhang.refunds.models import RefundPart, RefundStatus
from kaizhang.staff.employment import deactivate_clerk
from kaizhang.staff.models import Staff

# Shown in the app in place of the clerk's name on their past orders.
DELETED_STAFF_NAME = "已注销"


def delete_account(access: StoreAccess, code: str) -> None:
    with access.read() as transaction:
        phone = str(transaction.staff.phone)
        # Also checked here, so that a refusal does not use up the code.
        if transaction.staff.is_owner:
            _check_provider_money_resolved(transaction)
    consume_sms_code(access.runtime, phone, code)
    with access.write() as transaction:
        if transaction.staff.is_owner:
            _mark_store_deleted(transaction)
        else:
            deactivate_clerk(transaction, transaction.staff)
        _erase_staff_identity(transaction, phone)


def _erase_staff_identity(transaction: StaffTransaction, phone: str) -> None:
    """Covers former stores too, without their locks: `update_staff` locks the row that it may reactivate."""
    statement = update(Staff).where(Staff.phone == phone, Staff.active_phone.is_(None))
    transaction.session.execute(statement.values(phone=None, name=DELETED_STAFF_NAME))


def _mark_store_deleted(transaction: StaffTransaction) -> None:
    """Close the store and free its staff's numbers. Removing the rows of a large store outlasts a request."""
    _check_provider_money_resolved(transaction)
    staff = transaction.session.scalars(select(Staff).where(Staff.store_id == transaction.store.id)).all()
    for staff_member in staff:
        staff_member.phone = staff_member.active_phone = None
        staff_member.name = DELETED_STAFF_NAME
    transaction.store.deleted_at = transaction.now
    transaction.publish("staff")


def _check_provider_money_resolved(transaction: StaffTransaction) -> None:
    """Deleting these rows would stop the jobs that return a customer's money."""
    store_id = transaction.store.id
    # A payment that shows as failed is still checked while a debit may arrive or has yet to be returned.
    has_open_charge = exists().where(ProviderCharge.store_id == store_id, ProviderCharge.next_check_at.is_not(None))
    has_open_refund = exists().where(RefundPart.store_id == store_id, RefundPart.status == RefundStatus.PENDING)
    if transaction.session.scalar(select(has_open_charge | has_open_refund)):
        raise ProviderMoneyUnresolvedError
