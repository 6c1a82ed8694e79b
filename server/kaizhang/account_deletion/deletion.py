"""An owner's deletion removes the whole store. A clerk's removes only their identity."""

import shutil

from sqlalchemy import delete, exists, select, update

from kaizhang.access.dependencies import StoreAccess
from kaizhang.access.transactions import StaffTransaction
from kaizhang.account_deletion.errors import ProviderMoneyUnresolvedError
from kaizhang.auth.models import SignIn
from kaizhang.auth.sms_codes import consume_sms_code
from kaizhang.core.models import Base
from kaizhang.payments.models import ProviderCharge
from kaizhang.refunds.models import RefundPart, RefundStatus
from kaizhang.staff.employment import deactivate_clerk
from kaizhang.staff.models import Staff
from kaizhang.stores.models import Store
from kaizhang.uploads.storage import get_store_directory

# Shown in the app in place of the clerk's name on their past orders.
DELETED_STAFF_NAME = "已注销"


def delete_account(access: StoreAccess, code: str) -> None:
    with access.read() as transaction:
        phone = str(transaction.staff.phone)
    consume_sms_code(access.runtime, phone, code)
    with access.write() as transaction:
        is_owner = transaction.staff.is_owner
        if is_owner:
            _delete_store(transaction)
        else:
            deactivate_clerk(transaction, transaction.staff)
        _erase_staff_identity(transaction, phone)
    photo_directory = get_store_directory(access.runtime.settings.upload_directory, access.store_id)
    if is_owner and photo_directory.exists():
        shutil.rmtree(photo_directory)


def _erase_staff_identity(transaction: StaffTransaction, phone: str) -> None:
    """Covers former stores too, without their locks: `update_staff` locks the row that it may reactivate."""
    statement = update(Staff).where(Staff.phone == phone, Staff.active_phone.is_(None))
    transaction.session.execute(statement.values(phone=None, name=DELETED_STAFF_NAME))


def _delete_store(transaction: StaffTransaction) -> None:
    _check_provider_money_resolved(transaction)
    session, store_id = transaction.session, transaction.store.id
    session.execute(delete(SignIn).where(SignIn.staff_id.in_(select(Staff.id).where(Staff.store_id == store_id))))
    for table in reversed(Base.metadata.sorted_tables):
        if "store_id" in table.columns:
            session.execute(delete(table).where(table.c.store_id == store_id))
    session.execute(delete(Store).where(Store.id == store_id))
    transaction.publish("staff")


def _check_provider_money_resolved(transaction: StaffTransaction) -> None:
    """Deleting these rows would stop the jobs that return a customer's money."""
    store_id = transaction.store.id
    # A payment that shows as failed is still checked while a debit may arrive or has yet to be returned.
    has_open_charge = exists().where(ProviderCharge.store_id == store_id, ProviderCharge.next_check_at.is_not(None))
    has_open_refund = exists().where(RefundPart.store_id == store_id, RefundPart.status == RefundStatus.PENDING)
    if transaction.session.scalar(select(has_open_charge | has_open_refund)):
        raise ProviderMoneyUnresolvedError
